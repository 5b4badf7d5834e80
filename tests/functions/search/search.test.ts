import fc from 'fast-check';

import { costOf } from '@/dev/bench/cost';
import { bulkLoad } from '@/dev/bench/suite';
import { addChirp, addRepost, storedChirp, submitChirp } from '@/dev/harness/chirps';
import { addBlock } from '@/dev/harness/members';
import { storedUser } from '@/dev/harness/people';
import { seededRandom } from '@/dev/harness/random';
import { searchAll, storedEvent } from '@/dev/harness/search';
import { chirps } from '@/functions/src/chirps';
import { runTriggers } from '@/functions/src/core/run';
import { search } from '@/functions/src/search';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const findChirps = (query: string) => searchAll(world, 'ada', 'searchChirps', query);
const findPeople = (query: string) => searchAll(world, 'ada', 'searchPeople', query);
const findNews = (query: string) => searchAll(world, 'ada', 'searchNews', query);
const findTags = async (query: string) => (await world.call('ada', 'searchHashtags', { query, cursor: null })).items;

/** Runs search's triggers alone. */
async function index(events?: Awaited<ReturnType<typeof world.collect>>) {
  for (const { collection, change } of events ?? (await world.collect())) {
    await runTriggers({ ...world.ctx, features: [search] }, collection, change);
  }
}

beforeEach(() => Promise.all(['ada', 'bob', 'troll'].map((id) => world.addMember({ id }))));

test('paging through any query gives what a scan of every Chirp gives, newest first', async () => {
  const random = seededRandom();
  const words = ['tide', 'road', 'bath', 'shut', 'ferry', '洪水', 'constructor'];
  const written = Array.from({ length: 56 }, (_, i) => ({
    id: `c${100 + i}`,
    authorId: i < 20 ? 'troll' : 'bob',
    words: words.filter((_word, rank) => random.next() < 0.9 / (1 + rank / 2)),
    createdAt: Date.UTC(2027, 0, 1) - Math.floor(i / 4),
  }));
  await addBlock(world.ctx, 'troll', 'ada');
  await world.settle();
  await bulkLoad(
    world.db,
    written.map(({ id, words: has, ...chirp }) => [
      `chirps/${id}`,
      storedChirp({ ...chirp, text: random.shuffle(has).join(' ') }),
    ]),
  );
  await index();

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(words, { minLength: 1, maxLength: 3 }), async (query) => {
      const scanned = written.filter(
        (chirp) => chirp.authorId === 'bob' && query.every((word) => chirp.words.includes(word)),
      );
      expect(await findChirps(query.join(' ').toUpperCase())).toEqual(scanned.map(({ id }) => id));
    }),
    { numRuns: 10, examples: [[['tide']], [['constructor']]] },
  );
});

test('Chinese and Korean Chirps are found once they are admitted, and reposts add nothing', async () => {
  const chinese = await submitChirp(world.ctx, { authorId: 'bob', text: '河边发生洪水了' });
  const korean = await submitChirp(world.ctx, { authorId: 'bob', text: '홍수가 났다' });
  await world.settle();
  await addRepost(world.ctx, 'ada', korean);
  await world.settle();
  expect([await findChirps('洪水'), await findChirps('河'), await findChirps('홍수')]).toEqual([
    [chinese],
    [chinese],
    [korean],
  ]);
});

test('hidden and deleted text leaves the index, and restored text returns', async () => {
  const id = await addChirp(world.ctx, { authorId: 'bob', text: 'Secret #plan' });
  await world.settle();
  await chirps.moderated!.chirp!.hide(world.ctx, id);
  expect(await findChirps('secret')).toEqual([]);
  await world.settle();
  expect(await findTags('pl')).toEqual([]);

  await chirps.moderated!.chirp!.restore(world.ctx, id);
  const restored = await world.collect();
  await index(restored);
  expect([await findChirps('secret'), await findTags('pl')]).toEqual([[id], [{ tag: 'plan', count: 1 }]]);

  await world.call('bob', 'deleteChirp', { chirpId: id });
  await world.settle();
  await index(restored);
  await world.runJob('updateTrends');
  for (const name of ['searchChirps', 'hashtags']) expect((await world.db.collection(name).get()).size).toBe(0);
});

test('a write that changes only counters costs the index nothing', async () => {
  const id = await addChirp(world.ctx, { authorId: 'bob', text: 'Popular #post' });
  await index();
  await world.db.doc(`chirps/${id}`).update({ likeCount: 7 });
  await world.db.doc('users/bob').update({ followerCount: 7 });
  const events = await world.collect();
  expect(await costOf(() => index(events))).toMatchObject({ reads: 0, writes: 0 });
});

test('people: the exact handle first, then larger audiences; not the blocked, deleted or renamed', async () => {
  const small = Array.from({ length: 22 }, (_, i) => `sam${10 + i}`);
  await bulkLoad(world.db, [
    ...small.map((id) => storedUser(id)),
    storedUser('star', { displayName: 'Zoë Sámson', followerCount: 500 }),
  ]);
  await world.addMember({ id: 'sam' });
  await addBlock(world.ctx, 'ada', 'troll');
  await world.settle();
  expect(await findPeople('@SAM')).toEqual(['sam', 'star', ...small]);
  expect([await findPeople('samson zoe'), await findPeople('troll')]).toEqual([['star'], []]);

  await world.db.doc('users/star').update({ handle: 'comet', displayName: 'Comet' });
  const renamed = await world.collect();
  await world.db.doc('users/star').update({ handle: 'nova', displayName: 'Nova' });
  await world.db.doc('users/sam').update({ deleted: true });
  await index([...(await world.collect()), ...renamed]);
  expect([await findPeople('sam'), await findPeople('comet'), await findPeople('nov')]).toEqual([small, [], ['star']]);
});

test('news: any outlet’s wording finds the event, once, also across a merge', async () => {
  await bulkLoad(world.db, [
    ...storedEvent('tide', ['Harbour floods', 'Surge swamps the harbour']),
    ...storedEvent('quay', ['Harbour quay shut'], Date.now() + 99),
  ]);
  await index();
  expect([await findNews('swamps surge'), await findNews('harbour')]).toEqual([['tide'], ['quay', 'tide']]);
  await world.db.doc('clusters/quay').update({ mergedInto: 'tide' });
  expect([await findNews('quay'), await findNews('harbour')]).toEqual([['tide'], ['tide']]);
});

test('news: an article follows its edits, and is found by its town and topics', async () => {
  await bulkLoad(world.db, storedEvent('gale', ['Gale due']));
  await index();
  const edit = { title: 'Gale arrives', place: { city: 'Cádiz' }, topics: ['weather'], publishedAt: new Date(0) };
  await world.db.doc('newsItems/galea0').update(edit);
  await index();
  expect([await findNews('due'), await findNews('cadiz weather arrives')]).toEqual([[], ['gale']]);
});

test('hashtags: the one typed first, then the most used, over pages', async () => {
  const rare = Array.from({ length: 22 }, (_, i) => `#rain${i}`);
  for (const text of ['#rain #Rainbow', '#rainbow #brain', rare.join(' ')])
    await addChirp(world.ctx, { authorId: 'bob', text });
  await index();
  const first = await world.call('ada', 'searchHashtags', { query: '#RAIN', cursor: null });
  const second = await world.call('ada', 'searchHashtags', { query: '#RAIN', cursor: first.cursor });
  expect(first.items.slice(0, 2)).toEqual([
    { tag: 'rain', count: 1 },
    { tag: 'rainbow', count: 2 },
  ]);
  expect([...first.items.slice(2), ...second.items].map(({ tag }) => `#${tag}`).sort()).toEqual(rare.sort());
});

test('awkward tags break nothing, signs alone find nothing, and a huge query is refused', async () => {
  const id = await addChirp(world.ctx, { authorId: 'bob', text: `odd #__proto__ #${'ﷺ'.repeat(50)}` });
  await index();
  expect([await findChirps('odd'), await findTags('#__pro')]).toEqual([[id], [{ tag: '__proto__', count: 1 }]]);
  expect([await findChirps('/.`*'), await findPeople('@'), await findTags('#')]).toEqual([[], [], []]);
  const manyPairs = String.fromCodePoint(...Array.from({ length: 150 }, (_, i) => 0x4e00 + i));
  await expect(findChirps(manyPairs)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining('too long'),
  });
  expect(await findChirps(manyPairs.slice(0, 61))).toEqual([]);
});
