import { bulkLoad } from '@/dev/bench/suite';
import { addChirp, addRepost, storedChirp } from '@/dev/harness/chirps';
import { seededRandom } from '@/dev/harness/random';
import { type Trends, TRENDS_PATH } from '@/domain/search/trends';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { chirps } from '@/functions/src/chirps';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();

async function scores(kind: 'hashtags' | 'topics' = 'hashtags') {
  await world.runJob('updateTrends');
  return (await world.read<Trends>(TRENDS_PATH))![kind].map(({ tag, score }) => [tag, score]);
}

beforeEach(() => world.addMember({ id: 'ada' }));

test('the top 20 are those that counting every Chirp gives, though each trigger comes twice', async () => {
  const random = seededRandom();
  const posts = Array.from({ length: 45 }, () => ({
    tag: `t${10 + random.below(35)}`,
    hoursAgo: random.below(26) + 0.5,
  }));
  await bulkLoad(
    world.db,
    posts.map(({ tag, hoursAgo }, i) => [
      `chirps/c${i}`,
      storedChirp({
        authorId: 'ada',
        text: `#${tag} #${tag.toUpperCase()}`,
        createdAt: Date.now() - hoursAgo * HOUR_MS,
      }),
    ]),
  );
  await world.settle({ chaos: random, concurrency: 1 });

  const within = (tag: string, hours: number) =>
    posts.filter((post) => post.tag === tag && post.hoursAgo < hours).length;
  const counted = [...new Set(posts.map(({ tag }) => tag))]
    .sort()
    .map((tag) => [tag, within(tag, 6) * 2 + within(tag, 24)] as const);
  expect(await scores()).toEqual(
    counted
      .filter(([, score]) => score > 0)
      .sort((a, b) => b[1] - a[1])
      .slice(0, 20),
  );
});

test('a Chirp scores 3 for six hours, 1 until a day has passed, and then its counts are dropped', async () => {
  await addChirp(world.ctx, { authorId: 'ada', text: '#flood', topics: ['weather'] });
  await world.settle();
  const seen = [];
  for (const step of [
    6 * HOUR_MS - 2 * MINUTE_MS,
    2 * MINUTE_MS,
    18 * HOUR_MS - 2 * MINUTE_MS,
    2 * MINUTE_MS,
    HOUR_MS,
  ]) {
    world.clock.advance(step);
    seen.push([...(await scores()), ...(await scores('topics'))].join(' '));
  }
  expect(seen).toEqual(['flood,3 weather,3', 'flood,1 weather,1', 'flood,1 weather,1', '', '']);
  expect((await world.db.collection('trendCounts').get()).size).toBe(0);
});

test('removed, hidden and reposted Chirps add nothing, and restored ones count again', async () => {
  const [kept, removed, hidden] = await Promise.all(
    [1, 2, 3].map(() => addChirp(world.ctx, { authorId: 'ada', text: '#flood' })),
  );
  await world.settle();
  await addRepost(world.ctx, 'ada', kept);
  await world.call('ada', 'deleteChirp', { chirpId: removed });
  await chirps.moderated!.chirp!.hide(world.ctx, hidden);
  await world.settle();
  expect(await scores()).toEqual([['flood', 3]]);

  await chirps.moderated!.chirp!.restore(world.ctx, hidden);
  await world.settle({ chaos: seededRandom() });
  expect(await scores()).toEqual([['flood', 6]]);
});

test('a Chirp that the hour has no room to count is still found, and its deletion takes nothing away', async () => {
  await addChirp(world.ctx, { authorId: 'ada', text: '#flood', id: 'first' });
  await world.settle();
  const [counts] = (await world.db.collection('trendCounts').get()).docs;
  await counts.ref.update({ filler: 'x'.repeat(2 ** 20 - 1000) });

  // The same moment puts it in the same document.
  const { createdAt } = (await world.read('chirps/first'))!;
  const tags = Array.from({ length: 60 }, (_, i) => `#tag${i}`).join(' ');
  await world.db.doc('chirps/late').set(storedChirp({ authorId: 'ada', text: `Sandbags #flood ${tags}`, createdAt }));
  await world.settle();
  expect((await world.call('ada', 'searchChirps', { query: 'sandbags', cursor: null })).ids).toEqual(['late']);
  expect(await scores()).toEqual([['flood', 3]]);

  await world.call('ada', 'deleteChirp', { chirpId: 'late' });
  await world.settle();
  expect(await scores()).toEqual([['flood', 3]]);
});
