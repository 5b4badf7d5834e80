import { addDirectChat, addMessage } from '@/dev/harness/chat';
import { addChirp, addRepost, submitChirp } from '@/dev/harness/chirps';
import { addFollow } from '@/dev/harness/members';
import { addMute } from '@/dev/harness/mutes';
import { addBreakingCluster } from '@/dev/harness/notifications';
import { seededRandom } from '@/dev/harness/random';
import { addComment, addReel } from '@/dev/harness/reels';
import { searchAll } from '@/dev/harness/search';
import { MAX_MUTES, mutePath } from '@/domain/mutes/mute';
import type { Circle } from '@/domain/people/circle';
import { DAY_MS } from '@/domain/time';
import { feedWorld, FOLLOWING, FOR_YOU, idsIn } from '@/tests/functions/feed/feedWorld';

const BRISTOL = 2654675;
const { world, page, setCircle } = feedWorld();
const heldMutes = async () => Object.values((await world.read<Circle>('circles/viewer'))?.mutes ?? {});
const pushed = () => world.pushes.filter(({ userId }) => userId === 'viewer');

beforeEach(() => Promise.all(['ada', 'pest'].map((id) => world.addMember({ id }))));

test('the circle follows the documents, however their triggers arrive', async () => {
  const doc = (id: string) => world.db.doc(mutePath('viewer', id));
  for (const id of 'ab') await doc(id).set({ userId: 'viewer', kind: 'word', value: id, until: null });
  await doc('a').update({ until: new Date(5000) });
  await doc('b').delete();
  await world.settle({ chaos: seededRandom() });
  expect(await heldMutes()).toEqual([{ id: 'a', kind: 'word', value: 'a', until: 5000 }]);
});

test('one that got past the cap is removed', async () => {
  await setCircle({ mutes: { ...Array.from({ length: MAX_MUTES }, () => ({})) } });
  const id = await addMute(world.ctx, 'viewer', 'word', 'rain');
  expect(await world.read(mutePath('viewer', id))).toBeNull();
  expect(await heldMutes()).toHaveLength(MAX_MUTES);
});

test('both feeds, their counts of new items, search and Local heed a mute until it ends', async () => {
  const { ctx } = world;
  await addFollow(ctx, 'viewer', 'ada');
  await addMute(ctx, 'viewer', 'word', 'rain', DAY_MS);
  await addMute(ctx, 'viewer', 'person', 'pest', DAY_MS);
  const newSince = world.clock.now() - 1;
  for (const [id, authorId, text] of [
    ['own', 'viewer', 'Rain today'],
    ['pests', 'pest', 'Sun today'],
    ['rain', 'ada', 'Rain again today'],
    ['train', 'ada', 'Train delayed today'],
  ]) {
    await addChirp(ctx, { id, authorId, text, townId: BRISTOL });
  }
  await addRepost(ctx, 'ada', 'pests');
  await world.settle();

  const lists = async () =>
    [
      idsIn(await page(FOR_YOU)),
      idsIn(await page(FOLLOWING)),
      await searchAll(world, 'viewer', 'searchChirps', 'today'),
      (await world.call('viewer', 'getLocal', { townId: BRISTOL, filter: 'all', cursor: null })).items.map(
        ({ id }) => id,
      ),
    ].map((ids) => ids.sort().join());
  expect(await lists()).toEqual(Array(4).fill('own,train'));
  for (const section of [FOR_YOU, FOLLOWING])
    expect((await page({ ...section, newSince, check: { chirpIds: [] } })).newCount).toBe(1);

  world.clock.advance(DAY_MS);
  expect(await lists()).toEqual(Array(4).fill('own,pests,rain,train'));
});

test('Reels, comments, hashtags and suggestions heed them, and a Reel can still be asked for', async () => {
  const { ctx, call } = world;
  await addMute(ctx, 'viewer', 'hashtag', 'rain');
  await addMute(ctx, 'viewer', 'person', 'pest');
  const [dry, pests] = [await addReel(ctx, 'ada'), await addReel(ctx, 'pest')];
  await addReel(ctx, 'ada', { caption: 'More #Rain' });
  await addChirp(ctx, { authorId: 'ada', text: '#rain and a #rainbow' });
  for (const text of ['#rain', 'Lovely']) await addComment(ctx, 'ada', dry, text);
  await world.settle();

  expect((await call('viewer', 'recommendReels', { served: [], rewatch: false })).items).toEqual([dry]);
  expect((await call('viewer', 'getReelComments', { id: dry, cursor: null })).items).toMatchObject([
    { text: 'Lovely' },
  ]);
  expect((await call('viewer', 'searchHashtags', { query: 'rai', cursor: null })).items).toMatchObject([
    { tag: 'rainbow' },
  ]);
  expect((await call('viewer', 'suggestPeople', {})).ids).toEqual(['ada']);
  expect((await call('viewer', 'getReel', { id: pests })).bundle.reels).toHaveLength(1);
  expect(await searchAll(world, 'viewer', 'searchPeople', 'pest')).toEqual(['pest']);
});

test('nothing muted is pushed', async () => {
  const { ctx } = world;
  await addMute(ctx, 'viewer', 'word', 'rain');
  await addMute(ctx, 'viewer', 'person', 'pest');
  await addFollow(ctx, 'pest', 'viewer');
  await addMessage(ctx, await addDirectChat(ctx, 'pest', 'viewer'), 'pest', 'Hello');
  await addBreakingCluster(ctx, 'wet', { title: 'Rain shuts roads' });
  await submitChirp(ctx, { authorId: 'ada', text: '@viewer Rain again' });
  await submitChirp(ctx, { id: 'train', authorId: 'ada', text: '@viewer Train delayed' });
  await world.settle();
  expect(pushed()).toMatchObject([{ path: '/chirp/train' }]);
});

test('breaking news that a muted outlet leads is pushed without its headline', async () => {
  await addMute(world.ctx, 'viewer', 'source', 'a.example');
  await addBreakingCluster(world.ctx, 'n', {
    title: 'Chaos',
    domain: 'a.example',
    publishers: ['a.example', 'b.example'],
  });
  await world.settle();
  expect(pushed()).toMatchObject([{ path: '/news/n', body: expect.not.stringContaining('Chaos') }]);
  expect(world.pushes).toContainEqual(expect.objectContaining({ userId: 'ada', body: 'Chaos' }));
});

test('only the rows that lead because they are new say so', async () => {
  await addChirp(world.ctx, { id: 'old', authorId: 'ada', text: 'Old', topics: ['weather'] });
  const { loadedAt } = await page(FOR_YOU);
  world.clock.advance(1000);
  await addChirp(world.ctx, { id: 'fresh', authorId: 'ada', text: 'Fresh' });
  const marks = async (newSince?: number) =>
    (await page({ ...FOR_YOU, newSince })).rows.map(({ id, onTop }) => onTop ?? id);
  expect(await marks(loadedAt)).toEqual(['new', 'old']);
  expect(await marks()).toEqual(['old', 'fresh']);
});
