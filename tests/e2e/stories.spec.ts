import { existsSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { addFollow } from '@/dev/harness/members';
import { addStory } from '@/dev/harness/stories';
import { pathOf } from '@/dev/media/disk';
import { storyViewPath } from '@/domain/stories/story';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { runCall, runJob } from '@/functions/src/core/run';

import { expect, expectAccessible, goOffline, test } from './fixtures';
import { button } from './locators';
import { pickFromLibrary, shareStory, storiesOf } from './storySteps';

const ring = (page: Page, name: string) => page.getByRole('link', { name });
const place = (page: Page, name: string) => page.getByRole('img', { name });
const barWidth = async (page: Page) => (await page.getByTestId('story-progress').boundingBox())?.width ?? 0;
const isPaused = (page: Page) => page.locator('video').evaluate((video: HTMLVideoElement) => video.paused);

test('check 5: a follower sees the ring of a new Story, and it is gone after 24 h and 1 min', async ({
  server,
  member,
  open,
  moveClock,
}) => {
  const [a, b] = await Promise.all([member({ displayName: 'Ada' }), member()]);
  await Promise.all([addFollow(server, a.id, b.id), addFollow(server, b.id, a.id)]);
  const [pageA, pageB] = await Promise.all([open(a), open(b)]);

  await shareStory(pageA, 'photos/harbour.jpg');
  await expect(ring(pageB, 'Ada’s Story, unseen')).toBeVisible();

  await moveClock(DAY_MS + MINUTE_MS);
  await expect(ring(pageB, 'Ada’s Story')).toBeHidden();
  await expect(ring(pageA, 'View your Story')).toBeHidden();
  expect(await runCall(server, b.id, 'getStories', { authorId: a.id })).toEqual([]);
});

test('a video Story plays on another device, lists its viewer, and can be deleted @media', async ({
  server,
  member,
  open,
}) => {
  const [a, b] = await Promise.all([member({ displayName: 'Ada' }), member({ displayName: 'Bram' })]);
  await addFollow(server, b.id, a.id);
  const [pageA, pageB] = await Promise.all([open(a), open(b)]);
  await shareStory(pageA, 'clips/balloons.mp4');

  await ring(pageB, 'Ada’s Story, unseen').click();
  await pageB.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.3);
  await pageB.mouse.move(250, 400);
  await pageB.mouse.down();
  await expect.poll(() => isPaused(pageB)).toBe(true);
  await pageB.mouse.up();
  await expect.poll(() => isPaused(pageB)).toBe(false);
  await expect(ring(pageB, 'Ada’s Story, seen')).toBeVisible();

  await ring(pageA, 'View your Story').click();
  await button(pageA, 'Pause').click();
  await button(pageA, '1 viewer').click();
  await expect(pageA.getByRole('dialog').getByText('Bram')).toBeVisible();
  await button(pageA, 'Close').click();
  await button(pageA, 'Delete Story').click();
  await button(pageA, 'Delete').click();

  await expect(ring(pageA, 'Add to your Story')).toBeVisible();
  await expect(ring(pageB, 'Ada’s Story')).toBeHidden();
  const [{ mediaKey }] = await storiesOf(server, a);
  await expect.poll(() => existsSync(pathOf(mediaKey))).toBe(false);
});

test('an expired Story leaves the saved copy offline, and its file and views are really gone @media', async ({
  server,
  member,
  open,
  moveClock,
}) => {
  const [a, b] = await Promise.all([member({ displayName: 'Ada' }), member()]);
  await addFollow(server, b.id, a.id);
  // Nearly over already, so that the job leaves the sample community's Stories alone.
  const story = await addStory({ ...server, clock: { now: () => Date.now() - DAY_MS + 5 * MINUTE_MS } }, a.id);
  const viewExists = async () => (await server.db.doc(storyViewPath(b.id, story.id)).get()).exists;
  const page = await open(b);
  await ring(page, 'Ada’s Story').click();
  const url = (await page.getByRole('img', { name: 'Story photo' }).getAttribute('src'))!;
  await expect.poll(viewExists).toBe(true);
  expect((await fetch(url)).status).toBe(200);

  await goOffline(page);
  await page.goto('/');
  await expect(ring(page, 'Ada’s Story')).toBeVisible();
  await moveClock(6 * MINUTE_MS);
  await page.clock.setFixedTime(Date.now() + 6 * MINUTE_MS);
  await expect(ring(page, 'Ada’s Story')).toBeHidden();
  expect((await fetch(url)).status).toBe(403);

  await runJob(server, 'expireStories');
  await expect.poll(() => existsSync(pathOf(story.mediaKey))).toBe(false);
  expect(await viewExists()).toBe(false);
});

test('the viewer waits for a slow photo, and answers taps, keys and a pull down @media', async ({
  server,
  member,
  open,
}) => {
  const [a, b] = await Promise.all([member({ displayName: 'Ada' }), member()]);
  await addFollow(server, b.id, a.id);
  const slow = await addStory(server, a.id);
  const second = await addStory(server, a.id, 'photos/moon.jpg');
  const viewed = async ({ id }: { id: string }) => (await server.db.doc(storyViewPath(b.id, id)).get()).exists;
  const page = await open(b, '/', { serviceWorkers: 'block' });
  let letThrough!: () => void;
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route(`**/${slow.mediaKey}?*`, (route) => held.then(() => route.continue()));

  const preloaded = page.waitForResponse((response) => response.url().includes(second.mediaKey));
  await ring(page, 'Ada’s Story').click();
  await preloaded;
  await expect(page.getByLabel('Loading the Story')).toBeVisible();
  expect([await viewed(slow), await viewed(second), await barWidth(page)]).toEqual([false, false, 0]);

  letThrough();
  await expect.poll(() => barWidth(page)).toBeGreaterThan(0);
  await page.keyboard.press('Space');
  await expect(button(page, 'Play')).toBeVisible();
  await expect.poll(() => viewed(slow)).toBe(true);
  expect(await viewed(second)).toBe(false);

  await page.mouse.click(300, 400);
  await expect(place(page, 'Story 2 of 2')).toBeVisible();
  await page.mouse.click(40, 400);
  await expect(place(page, 'Story 1 of 2')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(place(page, 'Story 2 of 2')).toBeVisible();
  await page.keyboard.press('ArrowLeft');

  await page.mouse.move(250, 300);
  await page.mouse.down();
  await page.mouse.move(250, 560, { steps: 8 });
  await page.mouse.up();
  await expect(ring(page, 'Ada’s Story')).toBeVisible();
});

test('Stories’ screens and sheets are accessible @a11y', async ({ server, member, open }) => {
  const [a, b] = await Promise.all([member({ displayName: 'Ada' }), member()]);
  await Promise.all([addFollow(server, b.id, a.id), addStory(server, a.id, 'clips/rain.mp4'), addStory(server, b.id)]);
  const page = await open(b);

  await ring(page, 'Ada’s Story').click();
  await button(page, 'Pause').click();
  await expectAccessible(page);
  await button(page, 'Story options').click();
  await expectAccessible(page);
  await button(page, `Block @${a.handle}`).click();
  await button(page, 'Block').click();
  await expect(ring(page, 'View your Story')).toBeVisible();
  await expect(ring(page, 'Ada’s Story')).toBeHidden();

  await ring(page, 'View your Story').click();
  await button(page, 'Viewers').click();
  await expect(page.getByText('No views yet')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/story/new');
  await expect(button(page, 'Take a photo')).toBeVisible();
  await expectAccessible(page);
  await pickFromLibrary(page, 'clips/waves.mp4');
  await expect(button(page, 'Share to your Story')).toBeVisible();
  await expectAccessible(page);
});
