import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { startTransition } from 'react';

import { keepAppForOffline } from '@/lib/device/offlineCopy';
import type { AppServices } from '@/lib/services/services';
import { startStore } from '@/lib/store/startStore';

import { AppRoot, type RouteFiles } from './AppRoot';
import { MessageScreen } from './MessageScreen';

/** Runs the app on the services that an entry hands in. */
export function startApp(services: AppServices, routeFiles: RouteFiles): void {
  // On web the provider's pop-up returns to this same page, only to pass its answer to the window that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;

  void preventAutoHideAsync();
  const store = startStore(services);
  keepAppForOffline();
  // As a transition, the first render yields between steps, so the session's requests move on meanwhile.
  startTransition(() => registerRootComponent(() => <AppRoot store={store} routeFiles={routeFiles} />));
}

export function showSetupProblem(problem: string): void {
  registerRootComponent(() => (
    <MessageScreen icon="cog-off-outline" color="alert" title="Wrenwire isn’t set up yet" message={problem} />
  ));
}
