import { costOf } from '@/dev/bench/cost';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { freshWorld } from '@/tests/support/world';

import { clustersIn, feedServerForTests, itemsIn, readAt } from './newsWorld';

const NOW = Date.parse('2027-01-05T11:05Z');
const LATER = NOW + 10 * MINUTE_MS;
const ROADS = { title: 'Two roads shut', url: 'https://example.org/p/7', date: NOW - HOUR_MS };

const world = freshWorld();
const server = feedServerForTests();
const read = (now: number, ...articles) => readAt(world, now, server.serve('feed', articles));

test('an article is stored with a card of its own', async () => {
  const xml = '<description>Until noon.</description><georss:point>51.455 -2.597</georss:point>';
  await readAt(world, NOW, { ...server.serve('feed', [{ ...ROADS, xml }]), topic: 'emergencies' });

  const [[item], [cluster]] = [await itemsIn(world), await clustersIn(world)];
  const shown = {
    title: ROADS.title,
    summary: 'Until noon.',
    url: ROADS.url,
    domain: 'example.org',
    imageUrl: null,
    topics: expect.arrayContaining(['emergencies']),
    place: { city: 'Bristol' },
  };
  expect(item).toMatchObject({
    ...shown,
    clusterId: cluster!.id,
    publishedAt: ROADS.date,
    seenAt: NOW,
    breaking: false,
  });
  expect(cluster).toMatchObject({
    ...shown,
    leadItemId: item!.id,
    publishers: ['example.org'],
    itemCount: 1,
    latestAt: ROADS.date,
    breaking: null,
    mergedInto: null,
    changedAt: expect.any(Number),
  });
  expect(await world.read('newsDesk/status')).toMatchObject({ available: true, checkedAt: NOW });
});

test('an unchanged feed is not fetched in full, and an unchanged article is not written again', async () => {
  await read(NOW, ROADS);
  expect(await costOf(() => read(LATER, ROADS))).toMatchObject({ reads: 1, writes: 2 });
  const another = { title: 'Choir wins a prize', url: 'https://example.org/choir' };
  // The new article, its card, the packed desk, the sources and the status.
  expect(await costOf(() => read(LATER, ROADS, another))).toMatchObject({ writes: 5 });
});

test('a changed headline updates its article and card, and keeps their times and other features’ fields', async () => {
  await read(NOW, { ...ROADS, xml: '<guid>one</guid>' });
  const [{ id }] = await clustersIn(world);
  await world.db.doc(`clusters/${id}`).update({ followerCount: 3 });
  await read(LATER, { ...ROADS, title: 'Five roads shut', date: LATER, xml: '<guid>two</guid>' });

  expect(await itemsIn(world)).toMatchObject([{ title: 'Five roads shut', seenAt: NOW, publishedAt: ROADS.date }]);
  expect(await clustersIn(world)).toMatchObject([{ id, title: 'Five roads shut', itemCount: 1, followerCount: 3 }]);
});

test('a link that flips to https is one article from one source', async () => {
  await read(NOW, { ...ROADS, url: 'http://example.org/p/7' });
  await read(LATER, ROADS);
  expect(await clustersIn(world)).toMatchObject([{ itemCount: 1, publishers: ['example.org'] }]);
});

test('tracking parameters and click counters make no second article', async () => {
  const links = ['?id=7&utm_source=rss', '?id=7', '?id=8'].map((query) => ({
    ...ROADS,
    url: `https://example.org/a${query}`,
  }));
  const xml = '<feedburner:origLink>https://example.org/a?id=8</feedburner:origLink>';
  await read(NOW, ...links, { ...ROADS, url: 'https://counter.example/x', xml });
  expect((await itemsIn(world)).map(({ url }) => url)).toEqual([
    'https://example.org/a?id=7',
    'https://example.org/a?id=8',
  ]);
});

test('two feeds that word one article differently do not take turns to rewrite it', async () => {
  const section = server.serve('section', [ROADS]);
  await readAt(world, NOW, section);
  await readAt(world, LATER, section, server.serve('front', [{ ...ROADS, title: 'Roads shut' }]));
  expect(await itemsIn(world)).toMatchObject([{ title: ROADS.title }]);
});

test('dates are in the source’s zone and never in the future, and old articles are left out', async () => {
  const dates = ['2027-01-05 20:00:00', 'soon', NOW + HOUR_MS, NOW - 3 * DAY_MS];
  const source = server.serve(
    'feed',
    dates.map((date, i) => ({ ...ROADS, url: `https://example.org/${i}`, date })),
  );
  await readAt(world, NOW, { ...source, timeZone: 'Asia/Tokyo' });
  expect((await itemsIn(world)).map(({ publishedAt }) => publishedAt)).toEqual([
    Date.parse('2027-01-05T11:00Z'),
    NOW,
    NOW,
  ]);
});

test('an undated article that stays in its feed for days never comes back as new', async () => {
  const undated = { ...ROADS, date: undefined };
  for (const day of [0, 3, 4, 7]) {
    await read(NOW + day * DAY_MS, undated, { title: 'Crossword', url: `https://example.org/z${day}` });
  }
  expect((await itemsIn(world))[0]).toMatchObject({ title: ROADS.title, seenAt: NOW, publishedAt: NOW });
});

test('when two clusters merge, the older id stays and the other leads to it, bringing its picture', async () => {
  const articles = [
    'Landslip buries Kelder viaduct',
    'Sleeper service derailed, passengers stranded',
    'Sleeper service derailed as landslip buries Kelder viaduct',
    'Kelder viaduct landslip: passengers stranded on derailed sleeper',
  ].map((title, i) => ({
    title,
    url: `https://outlet${i}.example/a`,
    date: NOW - (9 - i) * MINUTE_MS,
    xml: `<description>Report ${i}</description>${i === 1 ? '<media:thumbnail url="https://outlet1.example/p.jpg"/>' : ''}`,
  }));
  await read(NOW, articles[0]);
  await read(NOW + MINUTE_MS, articles[1]);
  const [older, newer] = await clustersIn(world);
  await read(LATER, ...articles);

  expect(await clustersIn(world)).toMatchObject([
    {
      id: older!.id,
      formerIds: [newer!.id],
      itemCount: 4,
      summary: 'Report 0',
      imageUrl: 'https://outlet1.example/p.jpg',
    },
    { id: newer!.id, mergedInto: older!.id },
  ]);
  expect((await itemsIn(world)).map(({ clusterId }) => clusterId)).toEqual(Array(4).fill(older!.id));
});

test('news is unavailable only while every source fails, and what was stored stays', async () => {
  const broken = server.serve('broken', (_, response) => void response.send('<html>Sorry</html>'));
  await readAt(world, NOW, broken, server.serve('feed', [ROADS]));
  expect(await world.read('newsDesk/status')).toMatchObject({ available: true });

  await readAt(
    world,
    LATER,
    broken,
    server.serve('feed', (_, response) => void response.sendStatus(503)),
  );
  expect(await world.read('newsDesk/status')).toMatchObject({ available: false, checkedAt: LATER });
  expect(await itemsIn(world)).toHaveLength(1);

  await read(LATER, ROADS);
  expect(await world.read('newsDesk/status')).toMatchObject({ available: true });
});
