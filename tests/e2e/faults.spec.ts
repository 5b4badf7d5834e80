import type { Page } from '@playwright/test';

import { APP_URL, FUNCTIONS_URL } from '@/dev/addresses';
import { browserSession } from '@/dev/signIn/logins';
import { routes } from '@/domain/routes';
import type { ServerContext } from '@/functions/src/core/feature';

import { expect, goOffline, goOnline, test } from './fixtures';

const DRAFT_UNSAVED = 'Couldn’t save that on this device. It will be gone if you leave.';
const POST_UNSAVED = 'Couldn’t save that on this device. Keep Wrenwire open until it’s sent.';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const textBox = (page: Page) => page.getByRole('textbox', { name: 'Chirp text' });
const expectFeed = (page: Page) => expect(page.getByTestId('feed-item').first()).toBeVisible();
const expectWaiting = (page: Page, text: string) =>
  expect(page.getByRole('article').filter({ hasText: text })).toContainText('Will post when you’re back online');

async function draft(page: Page, text: string) {
  await page.getByRole('link', { name: 'New Chirp' }).click();
  await textBox(page).fill(text);
}

async function post(page: Page, text: string) {
  await draft(page, text);
  await button(page, 'Post').click();
}

/** Leaves the page offline, with a Chirp that is known to be in its database. */
async function queue(page: Page, text: string) {
  await expectFeed(page);
  await goOffline(page);
  await post(page, text);
  await expectWaiting(page, text);
  await expect.poll(() => storedBytes(page)).toContain(`chirpschirp{"text":"${text}"`);
}

function expectPosted({ db }: ServerContext, authorId: string, texts: string[]) {
  const own = db.collection('chirps').where('authorId', '==', authorId);
  const inOrder = async () =>
    (await own.get()).docs
      .sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis())
      .map((chirp) => chirp.get('status') && chirp.get('text'));
  return expect.poll(inOrder).toEqual(texts);
}

async function secondTab(first: Page, path = '/') {
  const page = await first.context().newPage();
  await page.goto(path);
  return page;
}

/** Closes the app, and leaves the page on its origin, where its storage can be reached. */
async function leaveApp(page: Page) {
  await page.goto('/favicon.svg');
}

/** Every file of the origin's private file system, as text. With `ruin`, what follows that offset is then overwritten. */
function storedBytes(page: Page, ruin: { from: number } | null = null) {
  return page.evaluate(async (damage) => {
    let all = '';
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'directory') {
        for await (const child of handle.values()) handles.push(child);
        continue;
      }
      // A file that is being written cannot be read just then.
      let buffer;
      while (!buffer) buffer = await (await handle.getFile()).arrayBuffer().catch(() => null);
      const text = new TextDecoder('latin1').decode(buffer);
      all += text;
      const start = text.indexOf('SQLite format 3');
      if (!damage || start < 0) continue;
      const writable = await handle.createWritable();
      await writable.write(new Uint8Array(buffer).fill(0xa5, start + damage.from));
      await writable.close();
    }
    return all;
  }, ruin);
}

for (const [part, from] of Object.entries({ header: 0, tables: 8192 })) {
  test(`a database with its ${part} ruined is replaced, and the person is told @faults`, async ({
    member,
    open,
    server,
  }) => {
    const person = await member();
    const page = await open(person);
    await expectFeed(page);
    await expect.poll(() => storedBytes(page)).toContain(person.id);
    await leaveApp(page);
    await expect(() => storedBytes(page, { from })).toPass();

    await page.goto('/');
    await expect(page.getByText('Saved items on this device were damaged')).toBeVisible();
    await queue(page, 'After the damage');
    await page.reload();
    await expectWaiting(page, 'After the damage');
    await goOnline(page);
    await expectPosted(server, person.id, ['After the damage']);
  });
}

test('a full device says what it could not save, still posts, and saves again given room @faults', async ({
  member,
  open,
  server,
}) => {
  const person = await member();
  const page = await open(person);
  await queue(page, 'Saved in time');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize: 1 });

  await draft(page, 'No room for this');
  await expect(page.getByText(DRAFT_UNSAVED)).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByText(POST_UNSAVED)).toBeVisible();
  await goOnline(page);
  await expectPosted(server, person.id, ['Saved in time', 'No room for this']);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: APP_URL });
  await devTools.detach();
  await queue(page, 'Room again');
  await page.reload();
  await expectWaiting(page, 'Room again');
  await goOnline(page);
  await expectPosted(server, person.id, ['Saved in time', 'No room for this', 'Room again']);
});

test('a second tab works without the database, and takes it over when the first closes @faults', async ({
  member,
  open,
  server,
}) => {
  const person = await member();
  const first = await open(person);
  await expectFeed(first);
  const second = await secondTab(first);
  await draft(second, 'From the second tab');
  await expect(second.getByText(DRAFT_UNSAVED)).toBeVisible();
  await button(second, 'Post').click();
  await expect(second.getByText('Chirp posted')).toBeVisible();

  await queue(first, 'Left by the first tab');
  await post(second, 'Held in memory');
  await expect(second.getByText(POST_UNSAVED)).toBeVisible();
  await first.close();
  await expectWaiting(second, 'Left by the first tab');
  await expect.poll(() => storedBytes(second)).toContain('Held in memory');

  await second.reload();
  await goOnline(second);
  await expectPosted(server, person.id, ['From the second tab', 'Left by the first tab', 'Held in memory']);
});

test('the database is there after reloads in quick succession @faults', async ({ member, open }) => {
  const page = await open(await member());
  await queue(page, 'Through every reload');
  for (const until of ['commit', 'load', 'worker', 'load', 'worker'] as const) {
    if (until === 'worker') await Promise.all([page.waitForEvent('worker'), page.reload({ waitUntil: 'commit' })]);
    else await page.reload({ waitUntil: until });
  }
  await expectWaiting(page, 'Through every reload');
});

for (const holder of ['listening', 'deaf']) {
  test(`signing out wipes the database that a ${holder} tab holds @faults`, async ({ member, open }) => {
    const person = await member();
    const first = await open(person, '/favicon.svg');
    // As a tab that the browser has frozen, and closes without waking.
    if (holder === 'deaf')
      await first.addInitScript(() => addEventListener('storage', (event) => event.stopImmediatePropagation()));
    await first.goto(routes.compose());
    await textBox(first).fill('A private thought');
    await expect.poll(() => storedBytes(first)).toContain('A private thought');

    const second = await secondTab(first, '/settings');
    await button(second, 'Sign out').click();
    await second.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(second).toHaveURL('/sign-in');
    await (holder === 'deaf' ? first.close() : expect(first).toHaveURL(/sign-in/));
    await expect.poll(() => storedBytes(second)).not.toMatch(new RegExp(`A private thought|${person.id}`));
    expect(await second.evaluate(() => JSON.stringify(localStorage))).not.toContain(person.id);
  });
}

test('an expired token is renewed, and a session that cannot be keeps what is unsent @faults', async ({
  member,
  open,
  server,
}) => {
  const person = await member();
  const page = await open(person, '/favicon.svg', { serviceWorkers: 'block' });
  // The emulators take a token of any age, so the refusal that production would give is made here.
  let expired = true;
  page.on('request', (request) => request.url().includes('securetoken') && (expired = false));
  await page.route(`${FUNCTIONS_URL}/*`, (route) =>
    expired ? route.fulfill({ status: 401, json: { error: { status: 'UNAUTHENTICATED' } } }) : route.continue(),
  );
  await page.goto('/');
  await expectFeed(page);
  expect(expired).toBe(false);

  await page.route(/:commit/, (route) =>
    route.fulfill({ status: 401, json: { error: { status: 'UNAUTHENTICATED', message: 'Expired' } } }),
  );
  await draft(page, 'Written as the session ended');
  await server.auth.updateUser(person.id, { disabled: true });
  await button(page, 'Post').click();
  await expect(page.getByText('Sign in again to send what’s waiting.')).toBeVisible();
  await expect(page).toHaveURL(/sign-in/);

  await page.unroute(/:commit/);
  await server.auth.updateUser(person.id, { disabled: false });
  await page.evaluate(({ name, value }) => localStorage.setItem(name, value), await browserSession(person.id));
  await page.goto('/');
  await expectPosted(server, person.id, ['Written as the session ended']);
});
