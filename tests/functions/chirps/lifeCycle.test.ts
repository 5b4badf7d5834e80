import { costOf } from '@/dev/bench/cost';
import { addChirp, addLike, addRepost } from '@/dev/harness/chirps';
import { seededRandom } from '@/dev/harness/random';
import type { Chirp } from '@/domain/chirps/chirp';
import { contentOf, NO_CONTENT } from '@/domain/chirps/content';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { bundleChirps } from '@/functions/src/chirps/bundle';
import { countLikes } from '@/functions/src/chirps/counters';
import { eraseChirps } from '@/functions/src/chirps/erase';
import { moderatedChirp } from '@/functions/src/chirps/withdrawal';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const TEXT = 'Dam gates opening, @bea #Flood';
const read = async (id = 'dam') => (await world.read<Chirp>(`chirps/${id}`))!;
const remove = (uid: string, chirpId = 'dam') => world.call(uid, 'deleteChirp', { chirpId });

beforeEach(async () => {
  await Promise.all(['ada', 'bea', 'cyd'].map((id) => world.addMember({ id })));
  await addChirp(world.ctx, { id: 'dam', authorId: 'ada', text: TEXT, topics: ['weather'], townId: 2656173 });
});

async function engage(uid: string) {
  await addLike(world.ctx, uid, 'chirp', 'dam');
  await addRepost(world.ctx, uid, 'dam');
  return addChirp(world.ctx, { authorId: uid, text: 'Which gates?', replyToId: 'dam' });
}

describe('counters', () => {
  test('stay exact when events come twice, shuffled and late', async () => {
    const [reply] = await Promise.all(['bea', 'cyd'].map(engage));
    const early = await world.collect();
    await world.deliver(early, { chaos: seededRandom() });
    expect(await read()).toMatchObject({ likeCount: 2, repostCount: 2, replyCount: 2 });

    await Promise.all(['likes/bea_dam', 'chirps/bea_dam'].map((path) => world.db.doc(path).delete()));
    await remove('bea', reply);
    await world.deliver([...(await world.collect()), ...early], { chaos: seededRandom(), concurrency: 1 });
    expect(await read()).toMatchObject({ likeCount: 1, repostCount: 1, replyCount: 1 });
  });

  test('count the likes of Reels and comments', async () => {
    for (const [type, path] of [
      ['reel', 'reels/reel'],
      ['comment', 'reelComments/comment'],
    ] as const) {
      await world.db.doc(path).set({ likeCount: 0 });
      await addLike(world.ctx, 'bea', type, type);
      await countLikes.run(world.ctx, { id: `bea_${type}`, path: `likes/bea_${type}`, before: null, after: null });
      expect(await world.read(path)).toMatchObject({ likeCount: 1 });
    }
  });
});

test('only its author deletes a Chirp, and staff can see it for one more day', async () => {
  await expect(remove('bea')).rejects.toMatchObject({ code: 'permission-denied' });
  await remove('ada');
  await remove('ada');
  expect(await read()).toMatchObject({ ...NO_CONTENT, status: 'removed' });

  world.clock.advance(DAY_MS - MINUTE_MS);
  await world.runJob('sweepChirps');
  expect(await moderatedChirp.capture(world.ctx, 'dam', 'bea')).toMatchObject({ authorId: 'ada', text: TEXT });
  world.clock.advance(MINUTE_MS);
  expect(await moderatedChirp.capture(world.ctx, 'dam', 'bea')).toBeNull();
  await world.runJob('sweepChirps');
  expect(await world.read('withdrawnChirps/dam')).toBeNull();
});

test('a hidden Chirp comes back whole, with its counts, however long it was hidden', async () => {
  const reply = await engage('bea');
  await world.settle();
  expect((await moderatedChirp.capture(world.ctx, reply, 'ada'))!.context).toEqual([{ authorId: 'ada', text: TEXT }]);
  const content = contentOf(await read());
  await moderatedChirp.hide(world.ctx, 'dam');
  await moderatedChirp.hide(world.ctx, 'dam');
  expect(await read()).toMatchObject({ ...NO_CONTENT, status: 'hidden' });

  world.clock.advance(30 * DAY_MS);
  await world.runJob('sweepChirps');
  await moderatedChirp.restore(world.ctx, 'dam');
  expect(await read()).toMatchObject({ ...content, status: 'visible', likeCount: 1, replyCount: 1, repostCount: 1 });
});

test('a Chirp deleted while hidden stays deleted', async () => {
  await moderatedChirp.hide(world.ctx, 'dam');
  await remove('ada');
  await moderatedChirp.restore(world.ctx, 'dam');
  expect(await read()).toMatchObject({ status: 'removed', text: '' });
  expect(await moderatedChirp.capture(world.ctx, 'dam', 'bea')).toMatchObject({ text: TEXT });
});

test('erasing a person leaves placeholders, and everyone’s counters right', async () => {
  const [reply] = await Promise.all(['bea', 'cyd'].map(engage));
  const hidden = await addChirp(world.ctx, { authorId: 'bea', text: 'Rude' });
  await moderatedChirp.hide(world.ctx, hidden);
  await world.settle();
  await eraseChirps(world.ctx, 'bea');
  await eraseChirps(world.ctx, 'bea');
  await world.settle();

  expect(await read()).toMatchObject({ likeCount: 1, repostCount: 1, replyCount: 1, mentionIds: [] });
  for (const id of [reply, hidden]) expect(await read(id)).toMatchObject({ status: 'removed', text: '' });
  for (const path of ['likes/bea_dam', 'chirps/bea_dam', `withdrawnChirps/${hidden}`]) {
    expect(await world.read(path)).toBeNull();
  }
});

test('a repost’s bundle holds its original, both authors and the viewer’s marks', async () => {
  const repost = await read(await addRepost(world.ctx, 'bea', 'dam'));
  await addLike(world.ctx, 'cyd', 'chirp', 'dam');
  const { result, reads } = await costOf(() => bundleChirps(world.ctx, 'cyd', [repost]));
  expect(result).toMatchObject({ chirps: [{ id: 'bea_dam' }, { id: 'dam' }], users: [{ id: 'bea' }, { id: 'ada' }] });
  expect(result.marks).toEqual({ 'likes/cyd_dam': true, 'chirps/cyd_dam': false });
  expect(reads).toBe(5);
});
