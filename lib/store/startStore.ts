import { deviceDatabase } from '@/db/deviceDatabase';
import { startSession } from '@/lib/account/session';
import { askBeforeClosing } from '@/lib/device/closing';
import { opensOnFeed } from '@/lib/device/openingLink';
import { quickStorage } from '@/lib/device/quickStorage';
import { withFeedHeadStart } from '@/lib/launch/feedHeadStart';
import { keepFirstScreen } from '@/lib/launch/firstScreen';
import type { AppServices } from '@/lib/services/services';

import { type AppStore, createAppStore } from './store';
import { watchDevice } from './watchDevice';

/** The database and the session start opening at once, while React is still building the first screen. */
export function startStore(services: AppServices): AppStore {
  const firebase = opensOnFeed() ? withFeedHeadStart(services.firebase) : services.firebase;
  const store = createAppStore(
    { ...services, firebase },
    deviceDatabase(),
    async () => (await import('@/lib/features')).APP_FEATURES,
  );
  if (quickStorage) keepFirstScreen(store, quickStorage);
  askBeforeClosing(() => store.runtime.outbox.hasUnkept());
  store.dispatch(watchDevice());
  store.dispatch(startSession());
  return store;
}
