import '@/global.css';

import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { Provider } from 'react-redux';

import type { AppStore } from '@/lib/store/store';
import { useFontsReady } from '@/lib/theme/fonts';

export type RouteFiles = ComponentProps<typeof ExpoRoot>['context'];

export function AppRoot({ store, routeFiles }: { store: AppStore; routeFiles: RouteFiles }): ReactElement | null {
  const fontsReady = useFontsReady();
  useEffect(() => {
    if (fontsReady) hideSplash();
  }, [fontsReady]);

  if (!fontsReady) return null;
  return (
    <Provider store={store}>
      <ExpoRoot context={routeFiles} />
    </Provider>
  );
}
