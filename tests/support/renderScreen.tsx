import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import RootLayout from '@/app/_layout';

import { createTestApp, type TestAppOptions } from './testApp';

/** Expo Router switches to fake timers here. */
async function renderWithStore(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  options?: TestAppOptions,
) {
  const store = createTestApp(options);
  await store.runtime.local.readOutbox();
  const view = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(async () => undefined);
  return { store, currentPath: () => view.getPathnameWithParams() };
}

/** Renders as the app's first screen, with the store, sheets and toasts. */
export function renderScreen(element: ReactElement, options?: TestAppOptions) {
  return renderWithStore({ _layout: RootLayout, index: () => element, '[...elsewhere]': () => null }, '/', options);
}

/** Opens the whole app at a path, through its own route files and layouts. */
export function renderApp(path: string, options?: TestAppOptions) {
  return renderWithStore('./app', path, options);
}
