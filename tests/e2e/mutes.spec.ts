import type { Page } from '@playwright/test';

import { bulkLoad } from '@/dev/bench/suite';
import { addDirectChat, addMessage } from '@/dev/harness/chat';
import { addChirp } from '@/dev/harness/chirps';
import { chirpToLoad } from '@/dev/harness/feed';
import { addFollow, type Member } from '@/dev/harness/members';
import { addMute } from '@/dev/harness/mutes';
import { breakStory } from '@/dev/publishers/controls';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';
import { readCircle } from '@/functions/src/people/circle';

import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures';
import { press, shown } from './locators';

const rowWith = (page: Page, hasText: string) => page.getByTestId('feed-item').filter({ hasText });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function follow(server: ServerContext, reader: Member, author: Member) {
  await addFollow(server, reader.id, author.id);
  await expect.poll(async () => (await readCircle(server.db, reader.id)).following).toContain(author.id);
}

test('“Why am I seeing this?” gives the real factors, and its shortcuts work @events @a11y', async ({
  server,
  member,
  open,
}) => {
  const [reader, author] = [await member({ interests: ['business', 'sports', 'science', 'politics'] }), await member()];
  await follow(server, reader, author);
  const [id, text] = [`${author.id}why`, 'The night market is back on Friday'];
  const createdAt = server.clock.now() - 3 * HOUR_MS;
  await bulkLoad(server.db, [
    chirpToLoad({ id, authorId: author.id, text, topics: ['business'], likeCount: 40, repostCount: 7, createdAt }),
  ]);
  const page = await open(reader);
  async function askWhy() {
    await rowWith(page, text).getByRole('button', { name: 'More options' }).click();
    await press(page, 'Why am I seeing this?');
  }

  await askWhy();
  await expect(page.getByTestId('factor-recency')).toHaveText(/3 hours old.*×0\.70\d$/);
  await expect(page.getByTestId('factor-engagement')).toHaveText(/40 likes and 7 reposts.*×5\.01$/);
  await expect(page.getByTestId('factor-interest')).toHaveText(/interested in Business.*×1\.5$/);
  await expect(page.getByTestId('factor-follow')).toHaveText(/You follow @.*×2$/);
  await expect(page.getByTestId('score')).toHaveText('10.6');
  await expectAccessible(page);

  await press(page, 'Drop Business');
  await expect(shown(page, 'Dropped Business')).toBeVisible();
  expect((await server.db.doc(`users/${reader.id}`).get()).get('interests')).toEqual(['sports', 'science', 'politics']);
  await askWhy();
  await press(page, `Unfollow @${author.handle}`);
  await expect.poll(async () => (await readCircle(server.db, reader.id)).following).toEqual([]);
  await askWhy();
  await press(page, `Mute @${author.handle}`);
  await page.getByRole('radio', { name: 'A week' }).click();
  await expectAccessible(page);
  await press(page, 'Mute');
  await expect(rowWith(page, text)).toBeHidden();
  // It would lead other tests' feeds.
  await runCall(server, author.id, 'deleteChirp', { chirpId: id });
});

test('a word muted offline hides whole words at once, outlasts a restart and ends on time @events @a11y', async ({
  server,
  member,
  open,
  moveClock,
}) => {
  const [reader, author] = [await member(), await member()];
  await follow(server, reader, author);
  for (const text of ['Train delayed', 'Rain again']) await addChirp(server, { authorId: author.id, text });
  const page = await open(reader);
  async function expectOnlyTheTrain() {
    await page.goto('/');
    await openTab(page, 'Following');
    await expect(rowWith(page, 'Train delayed')).toBeVisible();
    await expect(rowWith(page, 'Rain again')).toBeHidden();
  }
  await openTab(page, 'Following');
  await expect(rowWith(page, 'Rain again')).toBeVisible();

  await goOffline(page);
  await openTab(page, 'Profile');
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('link', { name: 'Mutes' }).click();
  await press(page, 'Add a mute');
  await page.getByLabel('Word or phrase').fill('rain');
  await page.getByRole('radio', { name: 'A day' }).click();
  await expectAccessible(page);
  await press(page, 'Mute');
  await expect(page.getByTestId('mute')).toContainText('“rain”Muted until');
  await expectAccessible(page);
  await expectOnlyTheTrain();

  await goOnline(page);
  await expect.poll(async () => (await readCircle(server.db, reader.id)).mutes).toBeDefined();
  await expectOnlyTheTrain();
  await page.goto(`/u/${author.handle}`);
  await expect(shown(page, 'Train delayed')).toBeVisible();
  await expect(shown(page, 'Rain again')).toBeHidden();
  await moveClock(DAY_MS);
  await expect(shown(page, 'Rain again')).toBeVisible();
});

test('what is muted can be opened on purpose, and a message is folded rather than lost @events @a11y', async ({
  server,
  member,
  open,
}) => {
  const [reader, loud, friend] = [await member(), await member(), await member()];
  const tag = `finale${reader.id}`;
  await addMute(server, reader.id, 'hashtag', tag);
  const chirpId = await addChirp(server, { authorId: loud.id, text: 'Another hot take' });
  await addChirp(server, { authorId: friend.id, text: `What an ending #${tag}` });
  const chatId = await addDirectChat(server, friend.id, reader.id);
  await addMessage(server, chatId, friend.id, 'Did you watch it?');
  const page = await open(reader, `/u/${loud.handle}`);
  async function expectBehindShow(notice: string, text: string) {
    await expect(page.getByTestId('muted')).toContainText(notice);
    await expect(shown(page, text)).toBeHidden();
    await expectAccessible(page);
    await press(page, 'Show');
    await expect(shown(page, text)).toBeVisible();
  }

  await press(page, 'More about this account');
  await press(page, `Mute @${loud.handle}`);
  await press(page, 'Mute');
  await expectBehindShow(`You muted @${loud.handle}`, 'Another hot take');
  await expect
    .poll(async () => (await server.db.collection('mutes').where('userId', '==', reader.id).get()).size)
    .toBe(2);
  await page.goto(`/chirp/${chirpId}`);
  await expectBehindShow('From someone you muted', 'Another hot take');
  await page.goto(`/tag/${tag}`);
  await expectBehindShow('You muted this hashtag', 'What an ending');

  await page.goto('/chats');
  await expect(page.getByTestId('chat-row')).toContainText('Did you watch it?');
  await addMessage(server, chatId, friend.id, `The butler did it #${tag}`);
  await expect(shown(page, `${friend.displayName}: Muted message`)).toBeVisible();
  await expect(page.getByTestId('chat-row')).toContainText('Muted message');
  await page.getByTestId('chat-row').click();
  await expectBehindShow('Has a hashtag you muted', 'The butler did it');
});

test('a source is muted by a pasted link, and its story stays in another outlet’s words @events', async ({
  member,
  open,
}) => {
  const headlines = ['Zanzibar clove harvest smashes record', 'Record clove harvest reported in Zanzibar'];
  const [first, second] = await breakStory({ headlines, summary: 'Growers expect prices to fall.' });
  const page = await open(await member(), '/settings/mutes');
  await press(page, 'Add a mute');
  await openTab(page, 'Source');
  await page.getByLabel('Web address or link').fill(first.url);
  await press(page, 'Mute');
  await press(page, 'Add a mute');
  await openTab(page, 'Person');
  await page.getByLabel('Name or handle').fill('@tom');
  await page.getByTestId('person-row').first().click();
  await press(page, 'Mute');
  await expect(page.getByTestId('mute')).toContainText(['@tom', first.domain]);
  await page.getByTestId('mute').first().click();
  await press(page, 'Unmute');
  await expect(page.getByTestId('mute')).toHaveCount(1);

  await page.goto('/search?q=zanzibar');
  await openTab(page, 'News');
  const card = page.getByRole('article').filter({ hasText: second.domain });
  await expect(card).toContainText(second.title);
  await expect(shown(page, first.title)).toBeHidden();
  await card.getByRole('link').click();
  await expect(page.getByTestId('news-article')).toHaveCount(1);
  for (const text of [first.title, first.domain]) await expect(shown(page, text)).toBeHidden();
  await page.goBack();
  await card.getByRole('button', { name: 'More about this story' }).click();
  await press(page, `Mute ${second.domain}`);
  await press(page, 'Mute');
  await expect(shown(page, 'No matches in News')).toBeVisible();
});
