import type { Browser, BrowserContext, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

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

/**
 * Ends a context's Firestore listeners when it closes. The emulator never notices that a page has gone: it queues a
 * message for it at every write, and once 10,000 are waiting it stalls for everyone.
 */
export function endListenersWith(context: BrowserContext): void {
  const farewells = new Set<string>();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const channelId = pathname.endsWith('/Listen/channel') && searchParams.get('SID');
    if (channelId)
      farewells.add(`${origin}${pathname}?VER=8&SID=${encodeURIComponent(channelId)}&RID=0&TYPE=terminate`);
  });
  context.on('close', () => Promise.allSettled([...farewells].map((url) => fetch(url, { method: 'POST' }))));
}

/** A blank page in a browser profile of its own, signed in as `uid`: one person's device. */
export async function newDevice(browser: Browser, uid: string, options: BrowserContextOptions = {}): Promise<Page> {
  const storageState = { cookies: [], origins: [{ origin: APP_URL, localStorage: [await browserSession(uid)] }] };
  const context = await browser.newContext({ baseURL: APP_URL, viewport: PHONE, storageState, ...options });
  endListenersWith(context);
  return context.newPage();
}
