import type { Page } from '@playwright/test';

import { bulkLoad } from '@/dev/bench/suite';
import { addChirp } from '@/dev/harness/chirps';
import { addEvent, articleToLoad } from '@/dev/harness/events';
import { chirpToLoad } from '@/dev/harness/feed';
import { addBlock } from '@/dev/harness/members';
import { breakStory, publishArticle } from '@/dev/publishers/controls';
import { COVERAGE_PAGE } from '@/domain/events/coverage';
import { routes } from '@/domain/routes';
import { MINUTE_MS } from '@/domain/time';
import { moderatedChirp } from '@/functions/src/chirps/withdrawal';
import { runCall } from '@/functions/src/core/run';

import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures';
import { button } from './locators';

const IN_CARLISLE = { permissions: ['geolocation'], geolocation: { latitude: 54.895, longitude: -2.938 } };
const TALL = { viewport: { width: 390, height: 1400 } };
const SIGHTING = 'The Eden is over the embankment and Warwick Road is flooded';
const HEADLINES = [
  'River Eden bursts embankment and floods Carlisle terraces',
  'Carlisle terraces flooded as Eden embankment bursts',
  'Eden embankment bursts, flooding terraces in Carlisle',
  'Burst Eden embankment floods Carlisle terraces overnight',
  'Terraces flooded in Carlisle after Eden bursts embankment',
];

const row = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });
const moment = (page: Page, text: string) => page.getByTestId('moment').filter({ hasText: text });
const entry = (page: Page, text: string) => page.getByTestId('notification').filter({ hasText: text });

async function scrollTo(page: Page, text: string) {
  await page.getByTestId('timeline').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByTestId('timeline').getByText(text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
}

test('a flood, from the first report to the all-clear @events', async ({ member, open }) => {
  test.slow();
  const author = await open(await member(), routes.local, IN_CARLISLE);
  await test.step('a report is written offline', async () => {
    await expect(author.getByText('All quiet around Carlisle')).toBeVisible();
    await goOffline(author);
    await author.getByRole('link', { name: 'Report something' }).click();
    await expect(author.getByRole('button', { name: /^Carlisle, .* Change town$/ })).toBeVisible();
    await author.getByRole('textbox', { name: 'Chirp text' }).fill(SIGHTING);
    await button(author, 'Post').click();
    await expect(row(author, SIGHTING)).toContainText('Will post when you’re back online');
    // Only this device's clock moves, so that no news from the future is left for other tests.
    await author.clock.setSystemTime(Date.now() + 12 * MINUTE_MS);
    await goOnline(author);
    await expect(button(author, 'Mark resolved')).toBeVisible();
    await author.clock.setSystemTime(Date.now());
  });

  await row(author, SIGHTING).getByText(SIGHTING).click();
  await expect(author).toHaveURL(/\/chirp\//);
  const neighbour = await open(await member(), routes.local, { ...IN_CARLISLE, ...TALL });
  const reposter = await open(await member(), new URL(author.url()).pathname);
  await test.step('a neighbour confirms it, and someone reposts it', async () => {
    await expect(row(neighbour, SIGHTING)).toContainText(/Written .*\d\d:\d\d · posted .*\d\d:\d\d/);
    await neighbour.getByRole('checkbox', { name: 'I see it too, 0 people' }).click();
    await expect(neighbour.getByRole('checkbox', { name: 'I see it too, 1 person' })).toBeChecked();
    await button(reposter, 'Repost, 0 reposts').click();
    await expect(row(author, SIGHTING)).toContainText('1 saw it too');
    await expect(button(author, 'Repost, 1 repost')).toBeVisible();
  });

  await test.step('five outlets carry it, and the banner leads to both', async () => {
    await button(neighbour, 'Back').click();
    await breakStory({ headlines: HEADLINES, town: 'Carlisle, UK' });
    await neighbour.getByTestId('breaking-banner').getByText(HEADLINES[0]).click();
    await expect(neighbour.getByTestId('coverage-facts')).toContainText(/5 outlets in 4 min.*First of 5 outlets/);
    await button(neighbour, 'Follow this event').click();
    await scrollTo(neighbour, 'Where it began');
    await expect(moment(neighbour, HEADLINES[0])).toContainText('First outlet');
    await expect(moment(neighbour, SIGHTING)).toContainText('Community report · Carlisle');
    await expect(neighbour.getByRole('checkbox', { name: 'I see it too, 1 person' })).toBeChecked();
  });

  await test.step('a correction reaches the reposter', async () => {
    await reposter.goto(routes.notifications);
    await button(author, 'More options').click();
    await button(author, 'Add a correction').click();
    await author.getByRole('textbox', { name: 'Correction' }).fill('It is Victoria Place that is flooded');
    await button(author, 'Add correction').click();
    await expect(entry(reposter, 'corrected a Chirp')).toContainText('Correction: It is Victoria Place');
    await expect(moment(neighbour, SIGHTING).getByTestId('correction')).toContainText('Victoria Place');
  });

  await test.step('the all-clear reaches both', async () => {
    const title = 'Carlisle terraces dry out after Eden embankment flood';
    await publishArticle({ title, town: 'Carlisle, UK' });
    await button(author, 'Mark resolved').click();
    await button(author, 'Give the all-clear').click();
    await expect(entry(reposter, 'gave the all-clear')).toHaveCount(1);
    await expect(moment(neighbour, SIGHTING)).toContainText(/Resolved report.*All clear.*1 saw it too/);

    await neighbour.goto(routes.notifications);
    await expect(entry(neighbour, 'gave the all-clear')).toHaveCount(1);
    await expect(entry(neighbour, 'New on an event you follow')).toContainText(/1 all-clear.*1 article/);
    await reposter.goto(routes.ownProfile);
    await expect(row(reposter, 'You reposted')).toContainText(/Victoria Place.*All clear/);
  });
});

test('a timeline is live, drops what is blocked, hidden or deleted, and pages to its start @events', async ({
  server,
  member,
  open,
}) => {
  const [reader, writer, foe] = await Promise.all([member(), member(), member()]);
  await addEvent(server, 'regatta', { title: 'Regatta under way', place: null });
  const legs = Array.from({ length: 14 }, (_, i) => ({
    id: `leg${i}`,
    publishedAt: Date.now() - (20 - i) * MINUTE_MS,
  }));
  await bulkLoad(
    server.db,
    legs.map((leg) => articleToLoad({ ...leg, clusterId: 'regatta' })),
  );
  const page = await open(reader, routes.news('regatta'), TALL);
  await expect(moment(page, 'Article leg13')).toBeVisible();

  const say = (authorId: string, text: string) => addChirp(server, { authorId, text, newsItemId: 'leg3' });
  const [hidden, chirpId] = await Promise.all([say(writer.id, 'Ahoy one'), say(writer.id, 'Ahoy two')]);
  await say(foe.id, 'Ahoy three');
  await expect(moment(page, 'Ahoy')).toHaveCount(3);
  await expect(page.getByRole('heading', { name: 'Regatta under way' })).toBeInViewport();
  await moderatedChirp.hide(server, hidden);
  await runCall(server, writer.id, 'deleteChirp', { chirpId });
  await addBlock(server, foe.id, reader.id);
  await expect(moment(page, 'Ahoy')).toHaveCount(0);

  await scrollTo(page, 'Where it began');
  const topOfFirst = async () => (await moment(page, 'Article leg0').boundingBox())?.y;
  const before = await topOfFirst();
  await bulkLoad(server.db, [articleToLoad({ id: 'finish', clusterId: 'regatta' })]);
  await server.db.doc('clusters/regatta').update({ title: 'Regatta over' });
  await expect(page.getByRole('heading', { name: 'Regatta over' })).toBeAttached();
  await expect.poll(topOfFirst).toBe(before);

  await test.step('also beyond its newest page', async () => {
    const cheers = Array.from({ length: COVERAGE_PAGE.chirps + 2 }, (_, i) => `cheer${i}`);
    const fields = { authorId: writer.id, eventIds: ['regatta'] };
    await bulkLoad(
      server.db,
      cheers.map((id, i) => chirpToLoad({ ...fields, id, text: id, createdAt: Date.now() - (30 + i) * MINUTE_MS })),
    );
    const [older, oldest] = cheers.slice(-2);
    await scrollTo(page, oldest);
    await expect(moment(page, older)).toBeVisible();
    await moderatedChirp.hide(server, older);
    await runCall(server, writer.id, 'deleteChirp', { chirpId: oldest });
    for (const text of [older, oldest]) await expect(moment(page, text)).toHaveCount(0);
    await moderatedChirp.restore(server, older);
    await expect(moment(page, older)).toBeVisible();
  });
});

test('the coverage page, followed events and the authors’ sheets are accessible @a11y', async ({ server, open }) => {
  const [floodId] = (await server.db.doc('chirps/firstSighting').get()).get('eventIds');
  const page = await open({ id: 'maya' }, routes.news(floodId));
  await expect(page.getByTestId('moment').first()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await scrollTo(page, 'Rest centre is open');
  await expectAccessible(page);

  await button(page, 'Mark resolved').click();
  await expect(button(page, 'Give the all-clear')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Not yet').click();
  await row(page, 'Rest centre is open').getByRole('button', { name: 'More options' }).click();
  await button(page, 'Add a correction').click();
  await page.getByRole('textbox', { name: 'Correction' }).fill('a'.repeat(281));
  await expect(button(page, 'Add correction')).toBeDisabled();
  await expectAccessible(page);

  await page.goto(routes.followedEvents);
  await expect(page.getByTestId('followed-event')).toContainText('Tidal surge floods Bristol');
  await expectAccessible(page);
});
