import { addBlock, addFollow } from '@/dev/harness/members';
import { seededRandom } from '@/dev/harness/random';
import { RATE_LIMITS } from '@/domain/limits';
import { blockPath, followPath } from '@/domain/marks';
import { MAX_BLOCKED_BY_OTHERS, MAX_FOLLOWING } from '@/domain/people/limits';
import { people } from '@/functions/src/people';
import { areBlocked, readCircle } from '@/functions/src/people/circle';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const shuffledTwice = () => ({ chaos: seededRandom(), concurrency: 1 });
const ids = (count: number) => Array.from({ length: count }, (_, i) => `p${i}`);

async function standing(uid: string) {
  const [user, { following, blocked }] = await Promise.all([world.read(`users/${uid}`), readCircle(world.db, uid)]);
  return { followers: user!.followerCount, follows: user!.followingCount, following, blocked };
}
const ALONE = { followers: 0, follows: 0, following: [], blocked: [] };

beforeEach(async () => {
  await Promise.all(['ada', 'bob', 'cat'].map((id) => world.addMember({ id })));
  await world.collect();
});

test('a follow and its undoing, each delivered twice and out of order, count 0, and the next follow 1', async () => {
  await addFollow(world.ctx, 'ada', 'bob');
  const followed = await world.collect();
  await world.deliver(followed);
  await world.db.doc(followPath('ada', 'bob')).delete();
  const unfollowed = await world.collect();
  await world.deliver([...unfollowed, ...unfollowed, ...followed]);
  expect([await standing('ada'), await standing('bob')]).toEqual([ALONE, ALONE]);

  await addFollow(world.ctx, 'ada', 'bob');
  await world.settle({ chaos: seededRandom() });
  await world.deliver(unfollowed);
  expect(await standing('ada')).toEqual({ ...ALONE, follows: 1, following: ['bob'] });
  expect(await standing('bob')).toEqual({ ...ALONE, followers: 1 });
});

test('a block ends both follows and enters both circles, and nobody else’s', async () => {
  await Promise.all([
    addFollow(world.ctx, 'ada', 'bob'),
    addFollow(world.ctx, 'bob', 'ada'),
    addFollow(world.ctx, 'cat', 'bob'),
  ]);
  await world.settle();
  await addBlock(world.ctx, 'ada', 'bob');
  expect(await areBlocked(world.db, 'bob', 'ada')).toBe(true);
  await world.settle(shuffledTwice());

  expect(await standing('ada')).toEqual({ ...ALONE, blocked: ['bob'] });
  expect(await standing('bob')).toEqual({ ...ALONE, followers: 1, blocked: ['ada'] });
  expect(await standing('cat')).toEqual({ ...ALONE, follows: 1, following: ['bob'] });
});

test('of two blocks, the second to be lifted frees both, with no wait for a trigger', async () => {
  await Promise.all([addBlock(world.ctx, 'ada', 'bob'), addBlock(world.ctx, 'bob', 'ada')]);
  const late = await world.collect();
  await world.db.doc(blockPath('ada', 'bob')).delete();
  expect(await world.call('ada', 'settleBlock', { userId: 'bob' })).toEqual({ blocked: true });
  expect((await standing('ada')).blocked).toEqual(['bob']);

  await world.db.doc(blockPath('bob', 'ada')).delete();
  expect(await world.call('bob', 'settleBlock', { userId: 'ada' })).toEqual({ blocked: false });
  await world.deliver(late);
  expect([await standing('ada'), await standing('bob')]).toEqual([ALONE, ALONE]);
});

test('a burst of follows stops at the cap', async () => {
  await world.db.doc('circles/ada').update({ following: ids(MAX_FOLLOWING - 1) });
  await addFollow(world.ctx, 'ada', 'bob');
  await addFollow(world.ctx, 'ada', 'cat');
  await world.settle();
  expect((await standing('ada')).following).toHaveLength(MAX_FOLLOWING);
  expect(await world.read(followPath('ada', 'cat'))).toBeNull();
  expect(await standing('cat')).toEqual(ALONE);
});

test('someone blocked by very many can still be blocked, and still block', async () => {
  await world.db.doc('circles/bob').update({ blocked: ids(MAX_BLOCKED_BY_OTHERS) });
  await addBlock(world.ctx, 'ada', 'bob');
  await addBlock(world.ctx, 'bob', 'cat');
  await world.settle();
  expect((await standing('ada')).blocked).toEqual(['bob']);
  expect((await standing('bob')).blocked.slice(MAX_BLOCKED_BY_OTHERS)).toEqual(['cat']);
});

test('the follow past the rate limit pauses the account, and a repeated trigger is free', async () => {
  const uses = ids(RATE_LIMITS.follow.max - 1).map((itemId) => ({ itemId, at: Date.now() }));
  await world.db.doc('accounts/ada/allowances/follow').set({ uses });
  await addFollow(world.ctx, 'ada', 'bob');
  await world.settle(shuffledTwice());
  expect(await world.read('accounts/ada')).toMatchObject({ pausedUntil: null });
  await addFollow(world.ctx, 'ada', 'cat');
  await world.settle();
  expect((await world.read('accounts/ada'))!.pausedUntil).toBeGreaterThan(Date.now());
});

test('erasing an account leaves everyone’s counters and circles right, and its own circle gone', async () => {
  await Promise.all([
    addFollow(world.ctx, 'ada', 'bob'),
    addFollow(world.ctx, 'bob', 'ada'),
    addBlock(world.ctx, 'cat', 'ada'),
  ]);
  const late = await world.collect();
  await world.deliver(late);
  await people.erase!(world.ctx, 'ada');
  await people.erase!(world.ctx, 'ada');
  await world.settle(shuffledTwice());
  await world.deliver(late);

  expect([await standing('bob'), await standing('cat')]).toEqual([ALONE, ALONE]);
  expect(await world.read('circles/ada')).toBeNull();
  for (const name of ['follows', 'blocks', 'tallies']) expect((await world.db.collection(name).get()).size).toBe(0);
});
