import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import RootLayout from '@/app/_layout';

import { createTestApp, type TestAppOptions } from './testApp';

/** Renders as the app's first screen, with the store, sheets and toasts. Expo Router switches to fake timers here. */
export async function renderScreen(element: ReactElement, options?: TestAppOptions) {
  const store = createTestApp(options);
  await store.runtime.local.readOutbox();
  const view = renderRouter(
    { _layout: RootLayout, index: () => element, '[...elsewhere]': () => null },
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );
  await act(async () => undefined);
  return { store, currentPath: () => view.getPathnameWithParams() };
}
