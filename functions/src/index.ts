import { initializeApp } from 'firebase-admin/app';

import { systemClock } from '@/domain/time';

import { createServerContext } from './context';
import { toCloudFunctions } from './core/cloudFunctions';
import { NEWS_SOURCES } from './news/sources';

// Wrenwire names no media or push vendor: docs/deploying.md says how to hand an adapter in here.
export const wrenwire = toCloudFunctions(
  createServerContext(initializeApp(), { clock: systemClock, newsSources: NEWS_SOURCES, media: null, push: null }),
);
