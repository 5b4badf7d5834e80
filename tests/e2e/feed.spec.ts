import type { Page } from '@playwright/test';

import { bulkLoad } from '@/dev/bench/suite';
import { addChirp } from '@/dev/harness/chirps';
import { chirpToLoad } from '@/dev/harness/feed';
import { breakStory, publishArticle } from '@/dev/publishers/controls';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';

import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures';

const OFFLINE = 'Offline — showing saved items';

const rowsOf = (page: Page) => page.getByTestId('feed-item');
const rowWith = (page: Page, hasText: string) => rowsOf(page).filter({ hasText });
const topOf = async (page: Page, text: string) => Math.round((await rowWith(page, text).boundingBox())!.y);
const showFollowing = (page: Page) => page.getByRole('tab', { name: 'Following' }).click();
const setFollowing = (server: ServerContext, reader: { id: string }, ...authors: { id: string }[]) =>
  server.db.doc(`circles/${reader.id}`).update({ following: authors.map(({ id }) => id) });

/** "Entry 1." and onward, newest first, too old to turn up in other tests' For you. */
function addDiary(server: ServerContext, { id: authorId }: { id: string }, length: number) {
  const newest = server.clock.now() - 3 * 86_400_000;
  const entry = (n: number) =>
    chirpToLoad({ id: `${authorId}n${n}`, authorId, text: `Entry ${n}.`, createdAt: newest - n * 60_000 });
  return bulkLoad(
    server.db,
    Array.from({ length }, (_, n) => entry(n + 1)),
  );
}

async function followDiary(server: ServerContext, reader: { id: string }, author: { id: string }, length: number) {
  await setFollowing(server, reader, author);
  await addDiary(server, author, length);
}

/** Scrolls a little, and resolves to the numbers of the entries that are then on screen, in the page's order. */
function scrollOn(page: Page) {
  return page.getByTestId('feed-list').evaluate(async (list) => {
    list.scrollTop += 250;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    return [...list.querySelectorAll('[data-testid=feed-item]')]
      .map((row) => ({ top: row.getBoundingClientRect().top, entry: Number(/Entry (\d+)/.exec(row.textContent)?.[1]) }))
      .filter(({ top }) => top > -200 && top < innerHeight)
      .map(({ entry }) => entry);
  });
}

/** Coming back to the tab checks for changes at once, where staying would take 20 seconds. */
async function leaveAndReturn(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
}

async function readDownTo(page: Page, last: number) {
  await expect(rowWith(page, 'Entry 1.')).toBeVisible();
  const screens: number[][] = [];
  await expect.poll(async () => screens[screens.push(await scrollOn(page)) - 1], { intervals: [50] }).toContain(last);
  return screens;
}

test('paging repeats and skips nothing, and new items raise a pill without moving the list', async ({
  server,
  member,
  open,
}) => {
  const [reader, author] = [await member(), await member()];
  await followDiary(server, reader, author, 44);
  const page = await open(reader);
  await showFollowing(page);
  for (const entries of await readDownTo(page, 38)) expect(entries).toEqual(entries.map((_, n) => entries[0] + n));

  const before = await topOf(page, 'Entry 35.');
  for (let n = 1; n <= 5; n++) await addChirp(server, { authorId: author.id, text: `Fresh ${n}` });
  await leaveAndReturn(page);
  const pill = page.getByRole('button', { name: '5 new' });
  await expect(pill).toBeVisible();
  expect(await topOf(page, 'Entry 35.')).toBe(before);

  await pill.click();
  await expect(rowWith(page, 'Fresh 5')).toBeInViewport();
  await expect(pill).toBeHidden();

  await readDownTo(page, 10);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(rowWith(page, 'Fresh 5')).toBeInViewport();
});

test('the Tab key goes through a long list in order, and keeps its place when the list is scrolled away @a11y', async ({
  server,
  member,
  open,
}) => {
  const [reader, author] = [await member(), await member()];
  await followDiary(server, reader, author, 30);
  const page = await open(reader);
  await showFollowing(page);
  const focusedEntry = () =>
    page.evaluate(() => Number(/Entry (\d+)/.exec(document.activeElement!.closest('[role=article]')!.textContent)![1]));

  await rowWith(page, 'Entry 1.').getByRole('button', { name: 'More options' }).focus();
  for (let entry = 2; entry <= 30; entry++) {
    await expect(rowWith(page, `Entry ${entry}.`)).toBeAttached();
    await page.keyboard.press('Tab');
    expect(await focusedEntry()).toBe(entry);
    await rowWith(page, `Entry ${entry}.`).getByRole('button', { name: 'More options' }).focus();
  }

  await page.getByTestId('feed-list').evaluate((list) => list.scrollTo(0, 0));
  await expect(rowWith(page, 'Entry 1.')).toBeInViewport();
  expect(await focusedEntry()).toBe(30);
});

test('a restart in airplane mode shows the saved feed, with its likes and without a blocked author', async ({
  server,
  member,
  open,
}) => {
  const [reader, friend, pest] = [await member(), await member(), await member()];
  await setFollowing(server, reader, friend, pest);
  await bulkLoad(server.db, [
    chirpToLoad({
      id: friend.id,
      authorId: friend.id,
      text: 'The towpath is open again',
      topics: ['weather'],
      likeCount: 60,
    }),
    chirpToLoad({
      id: pest.id,
      authorId: pest.id,
      text: 'Buy my miracle umbrella',
      topics: ['weather'],
      likeCount: 60,
    }),
  ]);
  const page = await open(reader);
  await rowWith(page, 'towpath is open').getByRole('button', { name: /^Like/ }).click();
  await rowWith(page, 'miracle umbrella').getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: `Block @${pest.handle}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(rowWith(page, 'miracle umbrella')).toHaveCount(0);
  await expect.poll(async () => (await server.db.doc(`circles/${reader.id}`).get()).get('blocked')).toEqual([pest.id]);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(rowWith(page, 'towpath is open').getByRole('button', { name: 'Unlike, 61 likes' })).toBeVisible();
  await expect(rowWith(page, 'miracle umbrella')).toHaveCount(0);
  await goOnline(page);
  await expect(page.getByText(OFFLINE)).toBeHidden();

  // A delete on another device reaches the saved copy too. It also keeps these two off the top of other tests' feeds.
  for (const { id } of [friend, pest]) await runCall(server, id, 'deleteChirp', { chirpId: id });
  await leaveAndReturn(page);
  await expect(rowWith(page, 'towpath is open')).toHaveCount(0);
});

test('someone who follows nobody gets suggestions and still a post, and following fills Following @a11y', async ({
  server,
  member,
  open,
}) => {
  const page = await open(await member());
  const suggested = page.getByTestId('suggested-person');
  await expect(suggested.first()).toBeVisible();
  await expect(page.getByTestId('breaking-banner')).toBeVisible();
  await expect(rowsOf(page).first()).toBeInViewport({ ratio: 0.75 });
  await expectAccessible(page);

  await showFollowing(page);
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  // Other tests' people are suggested too, and not all of them have posted.
  const follow = suggested.first().getByRole('button', { name: /^Follow/ });
  const handle = (await follow.getAttribute('aria-label')).split('@')[1];
  await addDiary(server, { id: (await server.db.doc(`handles/${handle}`).get()).get('uid') }, 1);
  await follow.click();
  await expect(rowsOf(page).first()).toBeVisible();
  await expect(suggested.first()).toBeVisible();
});

test('a story opens with its source, and can be Chirped about @news @a11y', async ({ server, member, open }) => {
  const article = await publishArticle({
    title: 'Clockmaker restores the Ludlow carillon',
    summary: 'It had been silent since 1961.',
  });
  const page = await open(
    await member(),
    `/news/${(await server.db.doc(`newsItems/${article.id}`).get()).get('clusterId')}`,
  );
  await expect(page.getByText('It had been silent since 1961.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open source' })).toHaveAttribute('href', article.url);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Chirp about this' }).click();
  await page.getByRole('textbox').fill('I heard it this morning');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rowWith(page, 'I heard it this morning')).toContainText(article.title);
});

test('the Breaking banner arrives live without moving the list, and stays dismissed @news', async ({
  server,
  member,
  open,
}) => {
  const reader = await member();
  await addDiary(server, reader, 16);
  const page = await open(reader);
  const banner = page.getByTestId('breaking-banner');
  const dismiss = page.getByRole('button', { name: 'Dismiss breaking news' });
  await dismiss.click();
  await showFollowing(page);
  await readDownTo(page, 12);
  const before = await topOf(page, 'Entry 10.');

  const headlines = ['Runaway airship', 'Airship', 'Drifting airship', 'Unmanned airship', 'Giant airship'].map(
    (what) => `${what} snags on Inverness castle turret`,
  );
  await breakStory({ headlines, town: 'Inverness' });
  await expect(banner).toContainText(headlines[0]);
  await expect.poll(() => topOf(page, 'Entry 10.')).toBe(before);

  await banner.getByRole('link').click();
  await expect(page.getByTestId('news-article')).toHaveCount(5);
  await page.goBack();
  await expect.poll(() => topOf(page, 'Entry 10.')).toBe(before);
  await dismiss.click();
  await expect(banner).toBeHidden();
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(rowWith(page, 'Entry 1.')).toBeInViewport();
  await page.reload();
  await expect(rowsOf(page).first()).toBeVisible();
  await expect(banner.getByText(headlines[0])).toBeHidden();
});
