import './emulatorEnv';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createServerContext } from '@/functions/src/context';
import type { ServerContext } from '@/functions/src/core/feature';

import { PROJECT_ID } from './addresses';
import { movableClock } from './clock/serverClock';
import { createDiskMediaStore } from './media/diskMediaStore';
import { DEV_NEWS_SOURCES } from './publishers/sources';
import { createLocalPushSender } from './push/localPushSender';

let context: ServerContext | undefined;

/** The server on the emulators, with the stand-ins handed in. */
export function devContext(): ServerContext {
  if (context) return context;
  const app = initializeApp({ projectId: PROJECT_ID });
  context = createServerContext(app, {
    clock: movableClock,
    newsSources: DEV_NEWS_SOURCES,
    media: createDiskMediaStore(),
    push: createLocalPushSender(getFirestore(app)),
  });
  return context;
}
