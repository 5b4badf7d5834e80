import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { account } from './account';
import { chat } from './chat';
import { chirps } from './chirps';
import { deletion } from './deletion';
import { events } from './events';
import { feed } from './feed';
import { local } from './local';
import { media } from './media';
import { moderation } from './moderation';
import { mutes } from './mutes';
import { news } from './news';
import { notifications } from './notifications';
import { people } from './people';
import { reels } from './reels';
import { search } from './search';
import { stories } from './stories';
import type { Feature, ServerContext } from './core/feature';
import type { ServerServices } from './core/services';

export const FEATURES: readonly Feature[] = [
  account,
  chat,
  chirps,
  deletion,
  events,
  feed,
  local,
  media,
  moderation,
  mutes,
  news,
  notifications,
  people,
  reels,
  search,
  stories,
];

export function createServerContext(app: App, services: ServerServices): ServerContext {
  return {
    ...services,
    db: getFirestore(app),
    auth: getAuth(app),
    features: FEATURES,
  };
}
