import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

import { APP_URL } from '@/dev/addresses';
import { chromiumPath } from '@/dev/run/prerequisites';
import { browserSession } from '@/dev/signIn/logins';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** The installed Chromium, with a pretend camera and microphone, and with no host but this computer to be found. */
export function launchOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

/** A blank page in a browser profile of its own, signed in as `uid`: one person's device. */
export async function newDevice(browser: Browser, uid: string, options: BrowserContextOptions = {}): Promise<Page> {
  const storageState = { cookies: [], origins: [{ origin: APP_URL, localStorage: [await browserSession(uid)] }] };
  const context = await browser.newContext({ baseURL: APP_URL, viewport: PHONE, storageState, ...options });
  return context.newPage();
}
