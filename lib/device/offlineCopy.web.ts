import { afterLaunch } from './launch';

/** Has the browser keep the app's files, so that it starts, and opens any screen, with no connection. */
export function keepAppForOffline(): void {
  // Only an export has a service worker, and only a secure page may use one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  void afterLaunch()
    .then(() => navigator.serviceWorker.register('/sw.js'))
    // It is tried again at the next start.
    .catch(() => undefined);
}
