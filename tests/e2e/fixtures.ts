import '@/dev/emulatorEnv';

import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';

import { setClockOffset } from '@/dev/clock/serverClock';
import { devContext } from '@/dev/devContext';
import { newDevice } from '@/dev/harness/browser';
import { addMember, type Member, type MemberDetails } from '@/dev/harness/members';
import type { ServerContext } from '@/functions/src/core/feature';

export { expect };

interface Fixtures {
  /** The running backend, for arranging data and for `runCall` and `runJob`. Its triggers fire by themselves. */
  server: ServerContext;
  member(details?: MemberDetails): Promise<Member>;
  /** Opens the app on a device of its own, signed in. An uncaught error on that page fails the test. */
  open(person: { id: string }, path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** Sets the clock of the server and of every open page ahead, until the test ends. */
  moveClock(aheadMs: number): Promise<void>;
  devices: Page[];
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: ({}, use) => use(devContext()),
  member: ({ server }, use) => use((details) => addMember(server, details)),

  devices: async ({ browser: _browser }, use) => {
    const pages: Page[] = [];
    await use(pages);
    await Promise.all(pages.map((page) => page.context().close()));
  },

  open: async ({ browser, devices }, use) => {
    const errors: Error[] = [];
    await use(async ({ id }, path = '/', options = {}) => {
      // On a busy computer a sheet can slide away between the press and the release of a click.
      const page = await newDevice(browser, id, { reducedMotion: 'reduce', ...options });
      devices.push(page.on('pageerror', (error) => errors.push(error)));
      await page.goto(path);
      return page;
    });
    expect(errors).toEqual([]);
  },

  moveClock: async ({ devices }, use) => {
    await use(async (aheadMs) => {
      setClockOffset(aheadMs);
      await Promise.all(devices.filter((page) => !page.isClosed()).map((page) => page.evaluate('syncDevClock()')));
    });
    setClockOffset(0);
  },
});

/** Airplane mode, once the browser has its copy of the app, as a phone always has. `page.reload()` is then a restart. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate<AxeResults['violations']>(
    `axe.run({ resultTypes: ['violations'] }).then((found) => found.violations)`,
  );
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(grave.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)))
    .toEqual([]);
}
