import { SAMPLE_STORIES } from '@/dev/publishers/newsroom';
import { createPublishersRouter } from '@/dev/publishers/router';
import { DEV_NEWS_SOURCES, PUBLISHERS_URL } from '@/dev/publishers/sources';
import { onDemandStories } from '@/dev/publishers/stories/onDemand';
import { TOPICS } from '@/domain/topics';
import { freshWorld } from '@/tests/support/world';

import { clustersIn, feedServerForTests, readAt } from './newsWorld';

const world = freshWorld();
const server = feedServerForTests();

let base: string;
const here = (url: string) => url.replace(PUBLISHERS_URL, base);
const read = () =>
  readAt(world, world.clock.now(), ...DEV_NEWS_SOURCES.map((source) => ({ ...source, url: here(source.url) })));
const post = (path: string, order: object) =>
  fetch(`${base}/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(order),
  });

beforeEach(() => {
  base = server.serve('publishers', createPublishersRouter(world.clock, read)).url;
});

test('each sample story becomes one card, and only the first is breaking', async () => {
  await read();
  const clusters = await clustersIn(world);
  expect(clusters.map(({ summary, itemCount }) => [summary, itemCount]).sort()).toEqual(
    SAMPLE_STORIES.map(({ summary, headlines }) => [summary, Object.keys(headlines).length]).sort(),
  );
  expect(new Set(clusters.flatMap(({ topics }) => topics))).toEqual(new Set(TOPICS));

  const breaking = clusters.filter((cluster) => cluster.breaking);
  expect(breaking).toMatchObject([{ summary: SAMPLE_STORIES[0]!.summary, place: { city: 'Bristol' } }]);
  const picture = await (await fetch(here(breaking[0]!.imageUrl!))).arrayBuffer();
  // The bytes that every JPEG starts with.
  expect(Buffer.from(picture).toString('hex', 0, 3)).toBe('ffd8ff');
});

test('each story broken on demand is an event of its own', async () => {
  for (const { headlines } of onDemandStories('Bath')) {
    const [{ id }] = await (await post('break', { town: 'Bath' })).json();
    const { clusterId } = (await world.read(`newsItems/${id}`))!;
    expect(await world.read(`clusters/${clusterId}`)).toMatchObject({
      title: headlines[0],
      itemCount: 5,
      breaking: { sourceCount: 5 },
      place: { city: 'Bath' },
    });
  }
});

test('an outage makes the news unavailable, and a bad order is explained', async () => {
  await post('outage', { down: true });
  expect(await world.read('newsDesk/status')).toMatchObject({ available: false });
  const refusal = await post('articles', { title: 'Fair opens', town: 'Qqqq' });
  expect([refusal.status, await refusal.text()]).toEqual([400, 'There is no town named Qqqq.']);
});
