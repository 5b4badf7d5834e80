import { watchAccount } from './account/session';
import { chat } from './chat/feature';
import { chirps } from './chirps/feature';
import { events } from './events/feature';
import { feed } from './feed/feature';
import { mutes } from './mutes/feature';
import { news } from './news/feature';
import { notifications } from './notifications/feature';
import { people } from './people/feature';
import { reels } from './reels/feature';
import { stories } from './stories/feature';
import { markCourier } from './marks/marks';
import { keepTakingBack, takeBackCourier } from './outbox/takeBack';
import type { AppFeature } from './store/appFeature';

/** Loaded after launch, or sooner if there is something to send. */
export const APP_FEATURES: readonly AppFeature[] = [
  { watch: watchAccount, couriers: { mark: markCourier } },
  { watch: keepTakingBack, couriers: { takeBack: takeBackCourier } },
  chat,
  chirps,
  events,
  feed,
  mutes,
  news,
  notifications,
  people,
  reels,
  stories,
];
