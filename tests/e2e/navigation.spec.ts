import { DESKTOP } from '@/dev/harness/browser';
import { addChirp } from '@/dev/harness/chirps';
import { addFollow } from '@/dev/harness/members';
import { routes } from '@/domain/routes';

import { expect, test } from './fixtures';
import { button, shown } from './locators';

test('the sidebar, Back and Forward work from a screen that was opened by its link @a11y', async ({ member, open }) => {
  const page = await open(await member(), routes.topic('weather'), { viewport: DESKTOP });
  for (const name of ['Notifications', 'Chats', 'Feed', 'Settings']) {
    await page.getByRole('navigation').getByRole('link', { name }).click();
    await expect(page).toHaveTitle(`${name} · Wrenwire`);
  }
  // Too slow for a double tap, and still no screen is stacked on itself.
  await page.getByRole('navigation').getByRole('link', { name: 'Settings' }).click({ delay: 500 });
  for (const name of ['Feed', 'Chats', 'Notifications', 'Weather']) {
    await page.goBack();
    await expect(page).toHaveTitle(`${name} · Wrenwire`);
  }
  await page.goForward();
  await expect(page).toHaveTitle('Notifications · Wrenwire');
});

test('the keyboard comes back to where it left, and the wheel works beside the column @a11y', async ({
  member,
  open,
}) => {
  const page = await open(await member(), routes.topic('weather'), { viewport: DESKTOP });
  const address = await page.getByRole('link', { name: 'Open thread' }).first().getAttribute('href');
  const thread = page.locator(`a[href="${address}"]`);
  await thread.press('Enter');
  await expect(page).toHaveTitle('Chirp · Wrenwire');
  await button(page, 'Back').press('Enter');
  await expect(thread).toBeFocused();

  await page.mouse.move(DESKTOP.width - 40, 400);
  await page.mouse.wheel(0, 600);
  await expect(thread).not.toBeInViewport();
});

test('by touch, a Chirp’s link is copied and the Chirp is shared to a chat @chat', async ({ server, member, open }) => {
  const [viewer, friend] = await Promise.all([member(), member()]);
  await addFollow(server, viewer.id, friend.id);
  const path = routes.chirp(await addChirp(server, { authorId: friend.id, text: 'Swifts over the gasworks.' }));
  const page = await open(viewer, path, {
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const tap = (name: string) => button(page, name).tap();

  await tap('Share');
  await tap('Copy link');
  await expect(page.getByTestId('toast')).toHaveText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());

  await tap('Share');
  await tap('Share to chat');
  await page.getByRole('checkbox', { name: friend.displayName }).tap();
  await tap('Send');
  await page.getByRole('link', { name: `Sent to ${friend.displayName}` }).tap();
  await expect(page).toHaveTitle(`${friend.displayName} · Wrenwire`);
  await expect(shown(page, 'Swifts over the gasworks.')).toBeVisible();
});

test('Back returns to the same place in a feed that opened from its saved copy', async ({ member, open }) => {
  const page = await open(await member({ displayName: 'Ada King' }));
  await expect(page.getByTestId('feed-item').first()).toBeVisible();
  // With no photo, an avatar shows initials, which only CSS draws.
  const initials = page.getByRole('link', { name: 'Add to your Story' }).locator('[data-ornament]');
  expect(await initials.evaluate((letters) => getComputedStyle(letters, '::before').content)).toBe('"AK"');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('bundles'));
  await page.reload();

  const list = page.getByTestId('feed-list');
  await expect.poll(() => list.evaluate((frame) => frame.scrollHeight)).toBeGreaterThan(3000);
  await list.evaluate((frame) => frame.scrollTo(0, 1500));
  await page.getByRole('link', { name: 'Local' }).click();
  await expect(page).toHaveTitle('Local · Wrenwire');
  await page.goBack();
  await expect(page).toHaveTitle('Feed · Wrenwire');
  expect(await list.evaluate((frame) => frame.scrollTop)).toBeGreaterThan(1000);
});
