import type { Page } from '@playwright/test';

import { samplePath } from '@/dev/harness/media';

import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures';
import { button } from './locators';

async function signInThroughProvider(page: Page, choice: string | RegExp, from = 'Sign in') {
  const [provider] = await Promise.all([page.waitForEvent('popup'), button(page, from).click()]);
  await provider.getByRole('button', { name: choice }).click();
}

test('check 1: Continue stays disabled until a third interest is chosen', async ({ page, server }) => {
  await page.goto('/');
  await signInThroughProvider(page, 'Create a new account');
  await page.getByLabel('Display name').fill('Ada Lovelace');
  await page.getByLabel('Handle').fill('Maya');
  await expect(page.getByText('@maya is taken. Try another.')).toBeVisible();
  await page.getByLabel('Handle').fill('@Ada_L');
  await expect(page.getByText('@ada_l is available.')).toBeVisible();

  await button(page, 'Add a photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /library/i }).click(),
  ]);
  await chooser.setFiles(samplePath('checks/rotated-gps.jpg'));
  await expect(button(page, 'Change photo')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Weather' }).click();
  await page.getByRole('checkbox', { name: 'Science' }).click();
  await expect(page.getByText('Choose 1 more')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Community' }).press('Space');
  await expect(button(page, 'Continue')).toBeEnabled();
  await button(page, 'Continue').click();

  await expect(page.getByTestId('feed-item').first()).toBeVisible();
  const uid = (await server.db.doc('handles/ada_l').get()).get('uid');
  const photoKey = (await server.db.doc(`users/${uid}`).get()).get('photoKey');
  const photo = await fetch(await server.media!.urlFor(photoKey, Date.now() + 60_000));
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await photo.arrayBuffer()).includes('Exif')).toBe(false);
});

test('a refused sign-in offers a retry, and the link that was opened survives it and an offline restart', async ({
  page,
}) => {
  await page.goto('/settings');
  await signInThroughProvider(page, 'Refuse this sign-in');
  await expect(page.getByText('The sign-in service didn’t let you in.')).toBeVisible();
  await signInThroughProvider(page, /Owen Pritchard/, 'Try again');
  await expect(page).toHaveTitle('Settings · Wrenwire');

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('@owen_p')).toBeVisible();
});

test('a search opened signed out keeps every character through the sign-in @news', async ({ page }) => {
  const query = 'fish & chips + 100% #洪水';
  await page.goto(`/search?q=${encodeURIComponent(query)}`);
  await signInThroughProvider(page, /Owen Pritchard/);
  await expect(page.getByRole('searchbox')).toHaveValue(query);
});

test('Edit profile asks before losing changes, and saves them @people', async ({ member, open, server }) => {
  const person = await member();
  const page = await open(person, '/settings');
  await page.getByRole('link', { name: /Edit profile/ }).click();
  await page.getByLabel('Bio').fill('Counts swifts.');
  await page.getByLabel('Handle').fill(`${person.handle}_2`);
  await page.getByRole('button', { name: /Add your city/ }).click();
  await page.getByRole('searchbox').fill('Bath UK');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Bath\b/ })
    .first()
    .click();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page).toHaveTitle('Settings · Wrenwire');
  await page.goto(`/u/${person.handle}_2`);
  await expect(page.getByText('Counts swifts.')).toBeVisible();
  expect((await server.db.doc(`users/${person.id}/private/town`).get()).get('city')).toBe('Bath');
});

test('signing out and in as someone else leaves nothing over @people', async ({ member, open, server }) => {
  const first = await member();
  const page = await open(first);
  const compose = async (text: string) => {
    await page.getByRole('link', { name: 'New Chirp' }).click();
    await page.getByRole('textbox').fill(text);
  };
  await expect(page.getByTestId('feed-item').first()).toBeVisible();
  await goOffline(page);
  await compose('Queued by the first person');
  await button(page, 'Post').click();
  await compose('Drafted by the first person');
  await page.goto('/settings');

  await button(page, 'Sign out').click();
  await expect(page.getByText('You have 1 unsent item')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  await goOnline(page);
  await signInThroughProvider(page, /Yuki Tanaka/);

  await expect(page.getByTestId('feed-item').first()).toBeVisible();
  await page.reload();
  await page.getByRole('link', { name: 'New Chirp' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('');
  await page.getByRole('textbox').fill('Posted by the second person');
  await button(page, 'Post').click();

  // A lane goes in order, so anything left over would have arrived before this.
  const storedTexts = async () => (await server.db.collection('chirps').get()).docs.map((chirp) => chirp.get('text'));
  await expect.poll(storedTexts).toContain('Posted by the second person');
  expect(await storedTexts()).not.toContain('Queued by the first person');
  await expect(page.getByText('by the first person')).toHaveCount(0);
});

test('the account screens are accessible @a11y', async ({ page, open }) => {
  for (const [path, heading] of [
    ['/legal/terms', 'Terms of use'],
    ['/legal/privacy', 'Privacy notice'],
    ['/legal/guidelines', 'Community guidelines'],
    ['/nowhere', 'Page not found'],
    ['/', 'Wrenwire'],
  ]) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await expectAccessible(page);
  }
  await signInThroughProvider(page, 'Create a new account');
  await expect(button(page, 'Continue')).toBeVisible();
  await expectAccessible(page);

  const device = await open({ id: 'maya' }, '/settings');
  for (const name of ['Edit profile', 'Delete account']) {
    await device.getByRole('link', { name }).click();
    await expect(device.getByRole('heading', { name })).toBeVisible();
    await expectAccessible(device);
    await button(device, 'Back').click();
  }
  await expectAccessible(device);
});

test('a sheet holds the keyboard’s focus, and gives it back when Escape closes it @a11y', async ({ open }) => {
  const page = await open({ id: 'maya' }, '/settings', { reducedMotion: 'reduce' });
  await button(page, 'Sign out').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
  await expectAccessible(page);
  for (let presses = 0; presses < 6; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Sign out')).toBeFocused();
});
