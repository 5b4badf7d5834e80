import { deviceDatabase } from '@/db/deviceDatabase';
import { startSession } from '@/lib/account/session';
import type { AppServices } from '@/lib/services/services';

import { type AppStore, createAppStore } from './store';
import { watchDevice } from './watchDevice';

/** The database and the session start opening at once, while React is still building the first screen. */
export function startStore(services: AppServices): AppStore {
  const store = createAppStore(services, deviceDatabase(), async () => (await import('@/lib/features')).APP_FEATURES);
  store.dispatch(watchDevice());
  store.dispatch(startSession());
  return store;
}
