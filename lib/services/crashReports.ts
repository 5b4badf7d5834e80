type Reporter = typeof import('./sentry');

let reporter: Promise<Reporter | undefined> | undefined;

/** Starts Sentry, once. Without a DSN its code is never loaded; with one it loads beside the first screen, not before. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  reporter ??= import('./sentry').then(
    (loaded) => {
      loaded.initSentry(dsn);
      return loaded;
    },
    // A browser that is offline cannot fetch it, and the app does not depend on it.
    () => undefined,
  );
}

export function reportCrash(error: unknown): void {
  void reporter?.then((loaded) => loaded?.captureException(error));
}
