import type { Page } from '@playwright/test';

import { CONSOLE_URL, FUNCTIONS_URL, PROJECT_ID, SIGN_IN_PROVIDER } from '@/dev/addresses';
import { DESKTOP } from '@/dev/harness/browser';
import { addDirectChat, addMessage } from '@/dev/harness/chat';
import { addChirp } from '@/dev/harness/chirps';
import { addFollow } from '@/dev/harness/members';
import { putSampleMedia } from '@/dev/harness/media';
import { addReport } from '@/dev/harness/moderation';
import { SAMPLE_MODERATOR } from '@/dev/seed/community';
import { messageKey } from '@/domain/chat/message';
import { routes } from '@/domain/routes';
import { changeStaffRole } from '@/functions/src/moderation/role';
import { buildConsole } from '@/scripts/support/consoleBundle';

import { expect, expectAccessible, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { press } from './locators';

// `page` is the console; people's devices come from `open`.
test.use({ viewport: DESKTOP });

async function signInToConsole(page: Page, login: string, place = '') {
  await page.goto(`${CONSOLE_URL}/${place}`);
  await press(page, 'Sign in');
  await page.getByLabel('Login name').fill(login);
  await page.keyboard.press('Enter');
}

test('a reported Chirp is hidden on every device, and restored @people @a11y', async ({
  page,
  member,
  open,
  server,
}) => {
  const [author, reader] = await Promise.all([member(), member()]);
  const text = `<b>Dam gates opening</b> says ${author.handle}`;
  const chirpId = await addChirp(server, { authorId: author.id, text });
  const readers = await open(reader, routes.chirp(chirpId));
  const authors = await open(author, routes.notifications);

  await press(readers, 'More options');
  await press(readers, 'Report Chirp');
  await expect(readers.getByRole('button', { name: 'Send report' })).toBeDisabled();
  await readers.getByRole('radio', { name: 'False information' }).click();
  await readers.getByLabel('Details').fill('There is no dam.');
  await expectAccessible(readers);
  await press(readers, 'Send report');
  await expect(readers.getByText('Report sent')).toBeVisible();

  await signInToConsole(page, SAMPLE_MODERATOR.id);
  await page.getByRole('link', { name: text }).click();
  await expect(page.getByText('There is no dam.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Hide');
  await expect(readers.getByText(text)).toHaveCount(0);
  await expect(authors.getByTestId('notification')).toHaveText(/Moderators hid your Chirp.*false information/);

  await press(page, 'Restore');
  await expect(readers.getByText(text)).toBeVisible();
  await expect(authors.getByText('Moderators restored your Chirp')).toBeVisible();
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
  await expect(page.getByText(`hid a Chirp by @${author.handle}`)).toBeVisible();
  await expectAccessible(page);
});

test('a reported voice message fits the console on a phone and a tablet @people', async ({ page, member, server }) => {
  const [sender, reader] = await Promise.all([member({ displayName: 'W'.repeat(50) }), member()]);
  const conversationId = await addDirectChat(server, sender.id, reader.id);
  const mediaKey = await putSampleMedia(server, sender.id, 'chat', 'voice.m4a');
  const messageId = await addMessage(server, conversationId, sender.id, { kind: 'voice', mediaKey, durationSec: 4 });
  const targetId = messageKey({ conversationId, messageId });
  const caseId = await addReport(server, reader.id, { targetType: 'message', targetId });
  await expect.poll(async () => (await server.db.doc(`cases/${caseId}`).get()).exists).toBe(true);

  await signInToConsole(page, SAMPLE_MODERATOR.id);
  await page.getByRole('link', { name: sender.handle }).click();
  await page.getByText('Show audio').click();
  for (const width of [320, 768]) {
    await page.setViewportSize({ width, height: 800 });
    expect(await layoutFaults(page)).toEqual([]);
  }
});

test('staff give a badge and suspend, only while they have the role @people @a11y', async ({
  page,
  member,
  open,
  server,
}) => {
  const [helper, person] = await Promise.all([member(), member()]);
  await signInToConsole(page, helper.id, '#/accounts/');
  await expect(page.getByRole('alert')).toHaveText('Only staff can do this.');
  await expectAccessible(page);
  await changeStaffRole(server, 'grant', helper.handle);
  await press(page, 'Try again');

  const device = await open(person, routes.ownProfile);
  await page.getByLabel('Handle').fill(`@${person.handle.toUpperCase()}`);
  await press(page, 'Find');
  await press(page, 'Journalist');
  await expect(device.getByRole('img', { name: 'Journalist' })).toBeVisible();
  await press(page, 'Suspend account');
  await expect(device.getByRole('heading', { name: /suspended/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lift suspension' })).toBeEnabled();
  await expectAccessible(page);
  await press(page, 'Lift suspension');
  await expect(device.getByRole('heading', { name: /suspended/ })).toHaveCount(0);

  await changeStaffRole(server, 'revoke', helper.handle);
  await page.getByRole('link', { name: 'Open reports' }).click();
  await expect(page.getByRole('alert')).toHaveText('Only staff can do this.');
});

test('the console’s release entry names a missing setting, and goes to the configured provider @people', async ({
  page,
}) => {
  const folder = test.info().outputPath('console');
  await page.route(`${CONSOLE_URL}/console.js`, (route) => route.fulfill({ path: `${folder}/console.js` }));
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: FUNCTIONS_URL,
    EXPO_PUBLIC_OIDC_CLIENT_ID: SIGN_IN_PROVIDER.clientId,
    EXPO_PUBLIC_OIDC_PROVIDER_ID: SIGN_IN_PROVIDER.providerId,
  };
  await buildConsole('console/index.ts', folder, settings);
  await page.goto(CONSOLE_URL);
  await expect(page.getByRole('alert')).toContainText('missing: EXPO_PUBLIC_OIDC_ISSUER.');

  await buildConsole('console/index.ts', folder, { ...settings, EXPO_PUBLIC_OIDC_ISSUER: SIGN_IN_PROVIDER.issuer });
  await page.reload();
  await press(page, 'Sign in');
  await press(page, 'Refuse this sign-in');
  await expect(page.getByRole('alert')).toHaveText('The sign-in didn’t go through. Try again.');
});

test('deleting an account signs out every device, and leaves a placeholder @people', async ({
  member,
  open,
  server,
}) => {
  const [leaver, friend] = await Promise.all([member({ displayName: 'Lee Vingsoon' }), member()]);
  await addFollow(server, leaver.id, friend.id);
  const chirpId = await addChirp(server, { authorId: leaver.id, text: 'My last word on kingfishers' });
  await addChirp(server, { authorId: friend.id, replyToId: chirpId, text: 'Stay a while' });
  const followers = async () => (await server.db.doc(`users/${friend.id}`).get()).get('followerCount');
  await expect.poll(followers).toBe(1);

  const [phone, tablet] = await Promise.all([open(leaver, routes.deleteAccount), open(leaver, routes.notifications)]);
  await expect(tablet.getByText('Stay a while')).toBeVisible();
  await phone.getByLabel('Type your handle').fill(leaver.handle);
  await press(phone, 'Delete my account');
  for (const device of [phone, tablet]) await expect(device).toHaveURL(/sign-in/);
  await expect.poll(followers).toBe(0);
  await expect(server.auth.getUser(leaver.id)).rejects.toThrow('no user record');

  const friends = await open(friend, routes.chirp(chirpId));
  await expect(friends.getByText('Stay a while')).toBeVisible();
  await expect(friends.getByText(/deleted user/i).first()).toBeVisible();
  await expect(friends.getByText(/kingfishers|Vingsoon/)).toHaveCount(0);
});
