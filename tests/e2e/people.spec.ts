import type { Page } from '@playwright/test';

import { addChirp } from '@/dev/harness/chirps';
import { addFollow } from '@/dev/harness/members';
import { routes } from '@/domain/routes';
import { readCircle } from '@/functions/src/people/circle';

import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures';
import { press, shown } from './locators';

test('check 10: a known handle is found in People, and Follow raises the follower count by 1', async ({
  member,
  open,
  server,
}) => {
  const [seeker, known, fan] = await Promise.all([member(), member({ displayName: 'Nia Known' }), member()]);
  await addFollow(server, fan.id, known.id);
  const storedCount = async () => (await server.db.doc(`users/${known.id}`).get()).get('followerCount');
  await expect.poll(storedCount).toBe(1);

  const page = await open(seeker, routes.search());
  await page.getByRole('searchbox').fill(known.handle.toUpperCase());
  await page.getByRole('tab', { name: 'People' }).click();
  const row = page.getByTestId('person-row').filter({ hasText: 'Nia Known' });
  await expect(row).toContainText('1 follower');

  await press(page, `Follow @${known.handle}`);
  await expect(row).toContainText('2 followers');
  await expect.poll(storedCount).toBe(2);
  await row.getByRole('link').click();
  await page.getByRole('link', { name: '2 Followers', exact: true }).click();
  await expect(shown(page, `@${seeker.handle}`)).toBeVisible();

  await press(page, 'Back');
  await press(page, `Unfollow @${known.handle}`);
  await expect(page.getByRole('link', { name: '1 Follower', exact: true })).toBeVisible();
  await expect.poll(storedCount).toBe(1);
});

test(
  'a block made offline from a feed row takes effect everywhere, for both',
  { tag: '@people' },
  async ({ member, open, server }) => {
    const [ada, troll, friend] = await Promise.all([member(), member(), member()]);
    const tag = `row${ada.id}`;
    const kindId = await addChirp(server, { authorId: friend.id, text: `Kind words #${tag}` });
    await addChirp(server, { authorId: ada.id, text: `Own words #${tag}` });
    await addChirp(server, { authorId: troll.id, text: `Rude words #${tag}` });
    await addChirp(server, { authorId: troll.id, text: 'Rude words in reply', replyToId: kindId });
    for (const [from, to] of [
      [troll, ada],
      [ada, troll],
      [ada, friend],
    ])
      await addFollow(server, from.id, to.id);
    await expect.poll(async () => (await readCircle(server.db, ada.id)).following).toHaveLength(2);

    const expectWithout = async (page: Page, words: string) => {
      await expect(shown(page, 'Kind words')).toBeVisible();
      await expect(shown(page, words)).toHaveCount(0);
    };
    const page = await open(ada);
    await page.getByRole('tab', { name: 'Following' }).click();
    await expect(shown(page, 'Rude words')).toBeVisible();
    await goOffline(page);
    await page
      .getByTestId('feed-item')
      .filter({ hasText: 'Rude words' })
      .getByRole('button', { name: 'More options' })
      .click();
    await press(page, `Block @${troll.handle}`);
    await press(page, 'Block');
    await expectWithout(page, 'Rude words');
    await page.reload();
    await page.getByRole('tab', { name: 'Following' }).click();
    await expectWithout(page, 'Rude words');

    await goOnline(page);
    await expect.poll(() => readCircle(server.db, troll.id)).toMatchObject({ following: [], blocked: [ada.id] });
    for (const path of [routes.chirp(kindId), routes.hashtag(tag), routes.search(tag)]) {
      await page.goto(path);
      await expectWithout(page, 'Rude words');
    }

    const trollPage = await open(troll, routes.search(tag));
    await expectWithout(trollPage, 'Own words');
    await trollPage.goto(routes.profile(`@${ada.handle.toUpperCase()}`));
    await expect(trollPage.getByText('This account isn’t available')).toBeVisible();
    await expect(trollPage.getByRole('button', { name: /^(Message|Follow)/ })).toHaveCount(0);

    await page.goto(routes.blocked);
    await press(page, `Unblock @${troll.handle}`);
    await press(page, 'Unblock');
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await expect(trollPage.getByRole('button', { name: `Follow @${ada.handle}`, exact: true })).toBeVisible();
  },
);

test('profiles, their lists and their sheets are accessible', { tag: '@a11y' }, async ({ member, open, server }) => {
  const [viewer, other] = await Promise.all([member(), member({ badge: 'official', bio: 'Ask @maya about #tides' })]);
  const page = await open(viewer, routes.ownProfile);
  const check = async (text: string) => {
    await expect(shown(page, text).first()).toBeVisible();
    await expectAccessible(page);
  };
  await check('No Chirps yet');
  await page.goto(routes.followers('maya'));
  await check('@tom_reyes');
  await page.goto(routes.profile(other.handle));
  await check('Official account');
  await press(page, 'More about this account');
  await check('Share profile');
  await press(page, `Block @${other.handle}`);
  await press(page, 'Block');
  await check('You blocked');
  // The block shows before it is stored, and a test's navigation overrides the browser's question about leaving.
  await expect.poll(async () => (await server.db.doc(`circles/${viewer.id}`).get()).get('blocked')).toEqual([other.id]);
  await page.goto(routes.blocked);
  await check('Unblock');
});
