import type { Page } from '@playwright/test';

import { addChirp, addLike, addRepost } from '@/dev/harness/chirps';
import { RATE_LIMITS } from '@/domain/limits';
import { routes } from '@/domain/routes';
import { HOUR_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';

import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures';
import { button } from './locators';

const RED = 'rgb(241, 94, 94)';

const row = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });
const textBox = (page: Page) => page.getByRole('textbox', { name: 'Chirp text' });
const replyBox = (page: Page) => page.getByRole('textbox', { name: 'Your reply' });

async function post(page: Page, text: string) {
  await page.getByRole('link', { name: 'New Chirp' }).click();
  await textBox(page).fill(text);
  await button(page, 'Post').click();
}

async function visibleTexts({ db }: ServerContext, authorId: string) {
  const { docs } = await db.collection('chirps').where('authorId', '==', authorId).get();
  return docs.flatMap((doc) => (doc.get('status') === 'visible' ? [doc.get('text')] : [])).sort();
}

test('check 2: a posted Chirp tops the feed, and its hashtag page lists it', async ({ member, open }) => {
  const author = await member();
  const page = await open(author);
  await expect(page.getByTestId('feed-item').first()).toBeVisible();
  await post(page, '#Flood test');

  const posted = row(page, '#Flood test').filter({ hasText: author.handle });
  await expect(posted.getByRole('button', { name: 'Like, 0 likes' })).toBeInViewport();
  const tops = await page
    .getByTestId('feed-item')
    .filter({ visible: true })
    .evaluateAll((items) => items.map((item) => item.getBoundingClientRect().top));
  expect((await posted.boundingBox())!.y).toBe(Math.min(...tops));

  await posted.getByRole('link', { name: '#Flood' }).click();
  await expect(page).toHaveURL(routes.hashtag('flood'));
  await page.reload();
  await expect(posted).toBeVisible();
});

test('check 3: at 281 characters the counter turns red and Post is disabled', async ({ member, open }) => {
  const page = await open(await member(), routes.compose());
  const counter = page.getByTestId('character-counter');
  await expect(button(page, 'Post')).toBeDisabled();

  await textBox(page).fill(`${'a'.repeat(279)}👩‍🚒`);
  await expect(counter).toHaveText('280/280');
  await expect(counter).not.toHaveCSS('color', RED);
  await expect(button(page, 'Post')).toBeEnabled();

  await textBox(page).press('a');
  await expect(counter).toHaveText('281/280');
  await expect(counter).toHaveCSS('color', RED);
  await expect(button(page, 'Post')).toBeDisabled();
});

test('check 4: a deleted Chirp shows "Chirp deleted" in threads and in reposts', async ({ member, open, server }) => {
  const [author, reader] = [await member(), await member()];
  const id = await addChirp(server, { authorId: author.id, text: 'The footbridge is shut' });
  await addChirp(server, { authorId: reader.id, text: 'Since when?', replyToId: id });
  await addRepost(server, reader.id, id);
  const [own, other] = [await open(author, routes.chirp(id)), await open(reader, routes.chirp(id))];
  await expect(row(other, 'The footbridge is shut')).toBeVisible();

  await own.getByTestId('focused-chirp').getByRole('button', { name: 'More options' }).click();
  await button(own, 'Delete Chirp').click();
  await button(own, 'Delete').click();
  for (const page of [own, other]) {
    await expect(page.getByText('Chirp deleted')).toBeVisible();
    await expect(page.getByText('The footbridge is shut')).toHaveCount(0);
    await expect(row(page, 'Since when?')).toBeVisible();
  }

  await other.goto(routes.ownProfile);
  await expect(row(other, 'You reposted')).toContainText('Chirp deleted');
});

test('posts, replies and likes made offline survive a restart and arrive once', async ({ member, open, server }) => {
  const [author, reader] = [await member(), await member()];
  const id = await addChirp(server, { authorId: author.id, text: 'How is the ford?' });
  const page = await open(reader, routes.chirp(id));
  await expect(page.getByText('No replies yet')).toBeVisible();
  await goOffline(page);

  await button(page, 'Like, 0 likes').click();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
  await replyBox(page).fill('Knee deep');
  await button(page, 'Send reply').click();
  await expect(row(page, 'Knee deep')).toContainText('Will post when you’re back online');
  await button(page, 'Back').click();
  await post(page, 'Road under water');
  await expect(row(page, 'Road under water')).toContainText('Will post when you’re back online');

  await page.reload();
  await expect(row(page, 'Road under water')).toContainText('Will post when you’re back online');
  await goOnline(page);
  await expect(row(page, 'Road under water').getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
  expect(await visibleTexts(server, reader.id)).toEqual(['Knee deep', 'Road under water']);
  await expect
    .poll(async () => (await server.db.doc(`chirps/${id}`).get()).data())
    .toMatchObject({ likeCount: 1, replyCount: 1 });
});

test('an open thread shows new replies and counts, and counts the viewer once', async ({ member, open, server }) => {
  const [author, reader] = [await member(), await member()];
  const id = await addChirp(server, { authorId: author.id, text: 'Herons on the weir' });
  const page = await open(reader, routes.chirp(id));
  await button(page, 'Like, 0 likes').click();
  await button(page, 'Repost, 0 reposts').click();
  await expect
    .poll(async () => (await server.db.doc(`chirps/${id}`).get()).data())
    .toMatchObject({ likeCount: 1, repostCount: 1 });

  await addLike(server, author.id, 'chirp', id);
  await addChirp(server, { authorId: author.id, text: 'Three of them now', replyToId: id });
  await expect(row(page, 'Three of them now')).toBeVisible();
  for (const name of ['Reply, 1 reply', 'Unlike, 2 likes', 'Undo repost, 1 repost']) {
    await expect(button(page, name)).toBeVisible();
  }

  await replyBox(page).fill('避難');
  await replyBox(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await expect(replyBox(page)).toHaveValue('避難');
  await replyBox(page).press('Enter');
  await expect(button(page, 'Reply, 2 replies')).toBeVisible();
  await expect(row(page, '避難')).toHaveCount(1);
});

test('a draft comes back after a restart with its parent, topics and town', async ({ member, open, server }) => {
  const person = await member();
  const id = await addChirp(server, { authorId: (await member()).id, text: 'Is the river up?' });
  const inBath = { permissions: ['geolocation'], geolocation: { latitude: 51.38, longitude: -2.36 } };
  const page = await open(person, routes.compose({ replyTo: id }), inBath);
  await textBox(page).fill('Checking the gauge');
  await page.getByRole('checkbox', { name: 'Weather' }).click();
  await page.getByRole('switch', { name: 'Community report' }).click();
  await expect(page.getByRole('button', { name: /^Bath, .* Change town$/ })).toBeVisible();

  await page.goto(routes.compose());
  await button(page, 'Continue draft: Checking the gauge').click();
  await expect(textBox(page)).toHaveValue('Checking the gauge');
  await page.keyboard.type(' now');
  await expect(textBox(page)).toHaveValue('Checking the gauge now');
  await expect(page.getByTestId('reply-context')).toContainText('Is the river up?');
  await expect(page.getByRole('checkbox', { name: 'Weather' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Community report' })).toBeChecked();

  await button(page, 'Post').click();
  await expect(row(page, 'Checking the gauge')).toContainText('Community report · Bath');
  await expect(button(page, 'Reply, 1 reply')).toBeVisible();
  await expect(replyBox(page)).toHaveValue('');
});

test('the 31st Chirp of an hour is kept, and can be posted later', async ({ member, open, server, moveClock }) => {
  const author = await member();
  const uses = Array.from({ length: RATE_LIMITS.chirp.max }, (_, i) => ({ itemId: `c${i}`, at: Date.now() }));
  await server.db.doc(`accounts/${author.id}/allowances/chirp`).set({ uses });
  const page = await open(author);
  await post(page, 'One more thing');
  await expect(row(page, 'One more thing')).toContainText(
    /30 Chirps in an hour\. You can post again (tomorrow )?at \d\d:\d\d/,
  );
  expect(await visibleTexts(server, author.id)).toEqual([]);

  await page.reload();
  await page.getByRole('link', { name: 'Edit', exact: true }).click();
  await expect(textBox(page)).toHaveValue('One more thing');
  await button(page, 'Back').click();
  await moveClock(HOUR_MS);
  await button(page, 'Post again').click();
  await expect(row(page, 'One more thing').getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
  expect(await visibleTexts(server, author.id)).toEqual(['One more thing']);
});

test('Compose, a thread, its menus and the list pages are accessible @a11y', async ({ member, open, server }) => {
  const [author, reader] = [await member(), await member()];
  const text = `Ask @${reader.handle} about #Towpaths, or see https://example.org/map`;
  const parent = await addChirp(server, { authorId: author.id, text, topics: ['weather'], townId: 2656173 });
  const id = await addChirp(server, { authorId: author.id, text: 'Muddy', topics: ['weather'], replyToId: parent });
  const page = await open(reader, routes.chirp(id));
  await expect(row(page, '#Towpaths')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Weather' }).click();
  await row(page, '#Towpaths').getByRole('link', { name: '#Towpaths' }).click();
  await expect(page.getByRole('heading', { name: '#towpaths' })).toBeVisible();
  await expect(row(page, '#Towpaths')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'More options').click();
  await button(page, 'Copy text').hover();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /^Reply,/ }).click();
  await textBox(page).fill('Thanks @lena_s');
  const suggestion = page.getByRole('button', { name: /@lena_skies/ });
  await expect(suggestion).toBeVisible();
  await expectAccessible(page);
  await suggestion.click();
  await expect(textBox(page)).toHaveValue('Thanks @lena_skies ');
  await expect(textBox(page)).toBeFocused();
});
