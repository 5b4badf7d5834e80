import type { Page } from '@playwright/test';
import { startOfMinute } from 'date-fns/startOfMinute';

import { addReel } from '@/dev/harness/reels';
import { RATE_LIMITS } from '@/domain/limits';
import { reportPath } from '@/domain/moderation/report';

import { expect, expectAccessible, test } from './fixtures';
import { button, press } from './locators';
import { pickFromLibrary } from './storySteps';

const current = (page: Page) => page.getByTestId('reel');
const sourceOf = (page: Page) => current(page).locator('video').getAttribute('src');
const playingSources = (page: Page) =>
  page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.filter((video) => !video.paused && video.currentTime > 0).map((video) => video.src),
    );
const expectOnlyCurrentPlays = async (page: Page) =>
  expect.poll(() => playingSources(page)).toEqual([await sourceOf(page)]);

async function turn(page: Page, how: () => Promise<void>) {
  const before = await sourceOf(page);
  await how();
  await expect.poll(() => sourceOf(page)).not.toBe(before);
  await expectOnlyCurrentPlays(page);
}

test('check 9: a 75 s video is rejected before any upload', async ({ member, open, server }) => {
  const person = await member();
  const page = await open(person, '/reels');
  const uploads: string[] = [];
  page.on(
    'request',
    (request) => request.method() !== 'GET' && request.url().includes('/media') && uploads.push(request.url()),
  );
  await page.getByRole('link', { name: 'Record a Reel' }).click();
  await pickFromLibrary(page, 'checks/long-75s.mp4');

  await expect(page.getByText('That video is 75 seconds long. The limit is 60 seconds')).toBeVisible();
  await expect(button(page, 'Post Reel')).toBeDisabled();
  expect(uploads).toEqual([]);
  expect((await server.db.collection('reels').where('authorId', '==', person.id).get()).size).toBe(0);
});

test('the day’s last Reel fails, is retried, plays on another device, and is reported and deleted @media', async ({
  member,
  open,
  server,
}) => {
  const [ada, bea] = await Promise.all([member(), member()]);
  const uses = Array.from({ length: RATE_LIMITS.reel.max - 1 }, (_, n) => ({
    itemId: `earlier${n}`,
    at: startOfMinute(Date.now()).getTime(),
  }));
  await server.db.doc(`accounts/${ada.id}/allowances/reel`).set({ uses });
  const page = await open(ada, '/reel/new');
  await pickFromLibrary(page, 'clips/robot.mp4');
  await page.getByLabel('Caption').fill('It waves #robots');
  await page.getByRole('checkbox', { name: 'Technology' }).click();
  await page.route('**/media/**', (route) => route.abort());
  await button(page, 'Post Reel').click();
  await expect(page.getByText('The upload didn’t finish.')).toBeVisible();
  await page.unroute('**/media/**');

  await page.goto('/profile');
  await page.getByRole('tablist', { name: 'Posts' }).getByRole('tab', { name: 'Reels' }).click();
  await page.getByRole('link', { name: 'Upload failed. Retry' }).click();
  await expect(page.getByLabel('Caption')).toHaveValue('It waves #robots');
  await pickFromLibrary(page, 'clips/robot.mp4');
  await button(page, 'Retry upload').click();
  await expect(current(page)).toContainText('It waves');

  const other = await open(bea, page.url());
  await expectOnlyCurrentPlays(other);
  expect(await sourceOf(other)).toContain(`${ada.id}/reel/`);

  const targetId = page.url().split('/').at(-1)!;
  await press(other, 'More about this Reel');
  await press(other, 'Report Reel');
  await other.getByRole('radio', { name: 'Spam' }).click();
  await press(other, 'Send report');
  await expect(other.getByText('Report sent')).toBeVisible();
  const report = await server.db.doc(reportPath(bea.id, { targetType: 'reel', targetId })).get();
  expect(report.get('reason')).toBe('spam');

  for (const name of ['More about this Reel', 'Delete Reel', 'Delete']) await press(page, name);
  await expect(page.getByText('Reel deleted')).toBeVisible();
  await expect(page.getByText('It waves')).toHaveCount(0);
  expect((await server.db.doc(`reels/${targetId}`).get()).get('status')).toBe('removed');

  // Deleting one gives no room for another.
  await page.getByRole('link', { name: 'Record a Reel' }).click();
  await pickFromLibrary(page, 'clips/robot.mp4');
  await press(page, 'Post Reel');
  await expect(page.getByText(/10 Reels a day\. You can post again tomorrow at \d\d:\d\d/)).toBeVisible();
  await expect(button(page, 'Post Reel')).toBeEnabled();
});

test('keys, the wheel and a swipe turn the pages, up to "caught up" and a rewatch @media', async ({ member, open }) => {
  const page = await open(await member(), '/reels');
  await expectOnlyCurrentPlays(page);
  const first = await sourceOf(page);
  await turn(page, () => page.keyboard.press('ArrowDown'));
  await page.mouse.move(180, 500);
  await turn(page, () => page.mouse.wheel(0, 120));

  // A swipe that is held past halfway plays the next Reel alone. Taken back, it leaves the first one playing.
  const held = await sourceOf(page);
  await page.mouse.move(180, 560);
  await page.mouse.down();
  await page.mouse.move(180, 20, { steps: 18 });
  await expect.poll(() => playingSources(page)).toEqual([expect.not.stringContaining(held!)]);
  await page.mouse.move(180, 550, { steps: 6 });
  await page.mouse.move(180, 551, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => playingSources(page)).toEqual([held]);

  await turn(page, async () => {
    await page.mouse.move(180, 500);
    await page.mouse.down();
    await page.mouse.move(180, 150, { steps: 6 });
    await page.mouse.up();
  });
  await expect(page.locator('video')).toHaveCount(3);

  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect.poll(() => playingSources(page)).toEqual([]);
  await page.goto('/reels');
  expect(await sourceOf(page)).not.toBe(first);

  await expect(async () => {
    await page.keyboard.press('ArrowDown');
    await expect(page.getByText('You’re all caught up')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await button(page, 'Watch again').click();
  expect(await sourceOf(page)).toBe(first);
});

test('a Reel is liked by double tap, commented on, saved and followed @media @a11y', async ({
  member,
  open,
  server,
}) => {
  const [ada, bea] = await Promise.all([member(), member()]);
  const id = await addReel(server, ada.id, { caption: 'Slack water' });
  const stored = async (field: string) => (await server.db.doc(`reels/${id}`).get()).get(field);
  const page = await open(bea, `/reel/${id}`);
  await expectOnlyCurrentPlays(page);
  await page.mouse.dblclick(180, 350);
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, `Follow @${ada.handle}`).click();
  await page.mouse.click(180, 350);
  await expect.poll(() => playingSources(page)).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Comments, 0').click();
  await page.getByLabel('Add a comment').fill('So calm');
  await page.keyboard.press('Enter');
  await expect.poll(() => Promise.all([stored('likeCount'), stored('commentCount')])).toEqual([1, 1]);
  await button(page, 'Like comment, 0 likes').click();
  await expect(button(page, 'Unlike comment, 1 like')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'More about this comment').click();
  await button(page, 'Delete comment').click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect.poll(() => stored('commentCount')).toBe(0);

  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByRole('link', { name: 'Reel, 5s, 1 like: Slack water' })).toBeVisible();
  await expectAccessible(page);
  await page.goto('/reel/new');
  await pickFromLibrary(page, 'clips/robot.mp4');
  await expect(button(page, 'Post Reel')).toBeEnabled();
  await expectAccessible(page);
});
