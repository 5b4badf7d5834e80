import type { Page } from '@playwright/test';

import { addChirp, addLike, addRepost } from '@/dev/harness/chirps';
import { addBlock, addFollow } from '@/dev/harness/members';
import { breakStory } from '@/dev/publishers/controls';
import { routes } from '@/domain/routes';

import { expect, expectAccessible, test } from './fixtures';

const row = (page: Page, words: string | RegExp) => page.getByTestId('notification').filter({ hasText: words });

test('each kind of notification arrives live, and opens its target @people', async ({ member, open, server }) => {
  const [ada, ben, cat, dev] = await Promise.all(
    ['Ada', 'Ben', 'Cat', 'Dev'].map((displayName) => member({ displayName })),
  );
  const chirpId = await addChirp(server, { authorId: ada.id, text: 'Otters under the footbridge' });
  const page = await open(ada, routes.ownProfile);
  for (const { id } of [ben, cat, dev]) await addLike(server, id, 'chirp', chirpId);

  await page.getByLabel('Notifications, 3 unread').click();
  await expect(row(page, 'Dev and 2 others liked your Chirp').getByLabel('Unread')).toBeVisible();
  await expect(page.getByLabel(/Notifications, \d+ unread/)).toHaveCount(0);

  await addRepost(server, cat.id, chirpId);
  await addFollow(server, dev.id, ada.id);
  const replyId = await addChirp(server, { authorId: ben.id, replyToId: chirpId, text: 'Three cubs yesterday' });
  const mentionId = await addChirp(server, { authorId: cat.id, text: `Ask @${ada.handle}` });
  for (const [words, path] of [
    ['liked your Chirp', routes.chirp(chirpId)],
    ['Cat reposted your Chirp', routes.chirp(chirpId)],
    ['Dev followed you', routes.profile(dev.handle)],
    [/Ben replied to your Chirp.*Three cubs/, routes.chirp(replyId)],
    ['Cat mentioned you', routes.chirp(mentionId)],
  ] as const) {
    await row(page, words).getByRole('link').click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }

  await addBlock(server, ada.id, ben.id);
  await expect(row(page, 'Dev and Cat liked your Chirp')).toBeVisible();
  await expect(row(page, 'Ben')).toHaveCount(0);
});

test('breaking news reaches those with the interest, unless they switched it off @people', async ({
  member,
  open,
  server,
}) => {
  const [reader, sleeper] = await Promise.all([member(), member()]);
  const settings = await open(sleeper, routes.notificationSettings);
  await settings.getByRole('switch', { name: 'Breaking news' }).click();
  await expect
    .poll(async () => (await server.db.doc(`notificationSettings/${sleeper.id}`).get()).data())
    .toEqual({ breaking: false });

  const page = await open(reader, routes.notifications);
  await expect(page.getByText('No notifications yet')).toBeVisible();
  const headline = 'Meteorite fragment lands on Aberdeen observatory roof';
  await breakStory({
    topic: 'science',
    headlines: ['', ' overnight', ', say astronomers', ' at dawn', ' intact'].map((end) => headline + end),
  });
  await row(page, new RegExp(`Breaking news.*${headline}`))
    .getByRole('link')
    .click();
  await expect(page).toHaveURL(/\/news\//);

  await expect.poll(async () => (await server.db.collection('fanOuts').get()).size).toBe(0);
  expect((await server.db.collection('notifications').where('userId', '==', sleeper.id).get()).size).toBe(0);
});

test('the list and its switches are accessible @a11y', async ({ open }) => {
  const page = await open({ id: 'maya' }, routes.notifications);
  await expect(page.getByTestId('notification').first()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch', { name: 'Likes' })).toBeChecked();
  await expectAccessible(page);
});
