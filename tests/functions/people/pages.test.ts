import { bulkLoad } from '@/dev/bench/suite';
import { addBlock, addFollow } from '@/dev/harness/members';
import { storedFollowers } from '@/dev/harness/people';
import { blockPath, followPath } from '@/domain/marks';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();

beforeEach(() => Promise.all(['ada', 'bob', 'cat'].map((id) => world.addMember({ id }))));

test('a profile is found by its handle however that is typed, and by nothing else', async () => {
  for (const handle of ['bob', '@BOB', ' ＠Ｂｏｂ '])
    expect((await world.call('ada', 'getProfile', { handle })).userId).toBe('bob');
  for (const handle of ['', 'nobody', 'a/b', '__x__', '..'])
    expect((await world.call('ada', 'getProfile', { handle })).userId).toBeNull();
});

test('a profile says whether its count includes the viewer yet', async () => {
  const seen = async () => {
    const { users, marks } = (await world.call('ada', 'getProfile', { handle: 'bob' })).bundle;
    return [users![0].followerCount, marks![followPath('ada', 'bob')]];
  };
  await addFollow(world.ctx, 'ada', 'bob');
  expect(await seen()).toEqual([0, false]);
  await world.settle();
  expect(await seen()).toEqual([1, true]);
});

test('followers page without repeats or gaps, even when the last of a page has gone', async () => {
  await bulkLoad(world.db, storedFollowers('bob', 30));
  const first = await world.call('ada', 'listFollows', { userId: 'bob', side: 'followers', cursor: null });
  await world.db.doc(followPath(first.ids.at(-1)!, 'bob')).delete();
  const second = await world.call('ada', 'listFollows', { userId: 'bob', side: 'followers', cursor: first.cursor });
  expect([first.ids.length, second.ids.length, second.cursor]).toEqual([20, 10, null]);
  expect(new Set([...first.ids, ...second.ids]).size).toBe(30);
  expect(
    (await world.call('ada', 'listFollows', { userId: first.ids[0], side: 'following', cursor: null })).ids,
  ).toEqual(['bob']);
});

test('a block hides each from the other’s lists, and only its maker sees it', async () => {
  await Promise.all([
    addFollow(world.ctx, 'ada', 'cat'),
    addFollow(world.ctx, 'bob', 'cat'),
    addBlock(world.ctx, 'ada', 'bob'),
  ]);
  await world.settle();
  const followers = async (uid: string, userId = 'cat') =>
    (await world.call(uid, 'listFollows', { userId, side: 'followers', cursor: null })).ids.sort();
  const blocked = async (uid: string) => (await world.call(uid, 'listBlocked', { cursor: null })).ids;

  expect([await followers('ada'), await followers('bob'), await followers('cat')]).toEqual([
    ['ada'],
    ['bob'],
    ['ada', 'bob'],
  ]);
  await expect(followers('bob', 'ada')).rejects.toMatchObject({ code: 'permission-denied' });
  expect([await blocked('ada'), await blocked('bob'), await blocked('cat')]).toEqual([['bob'], [], []]);
  expect((await world.call('ada', 'getProfile', { handle: 'bob' })).bundle.marks![blockPath('ada', 'bob')]).toBe(true);
  expect((await world.call('bob', 'getProfile', { handle: 'ada' })).bundle.marks![blockPath('bob', 'ada')]).toBe(false);
});

test('suggestions share the viewer’s interests, and are not followed, blocked or suspended', async () => {
  await world.addMember({ id: 'near', interests: ['weather', 'science', 'sports'] });
  await world.addMember({ id: 'far', interests: ['weather', 'politics', 'sports'] });
  await world.addMember({ id: 'unlike', interests: ['business', 'politics', 'sports'] });
  await world.addMember({ id: 'banned' });
  await world.db.doc('accounts/banned').update({ state: 'suspended' });
  await Promise.all([
    addFollow(world.ctx, 'ada', 'bob'),
    addFollow(world.ctx, 'bob', 'far'),
    addBlock(world.ctx, 'cat', 'ada'),
  ]);
  await world.settle();
  expect((await world.call('ada', 'suggestPeople', {})).ids).toEqual(['near', 'far']);
});
