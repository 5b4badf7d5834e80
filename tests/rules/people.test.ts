import { MAX_BLOCKED, MAX_FOLLOWING } from '@/domain/people/limits';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();
const ids = (count: number) => Array.from({ length: count }, (_, i) => `p${i}`);

const follow = (from: string, to: string) => ({ followerId: from, followeeId: to, createdAt: serverTimestamp() });
const block = (from: string, to: string) => ({ blockerId: from, blockedId: to, createdAt: serverTimestamp() });

describe.each([
  { name: 'follows', tie: follow, list: 'following', cap: MAX_FOLLOWING, target: 'followeeId' },
  { name: 'blocks', tie: block, list: 'blocked', cap: MAX_BLOCKED, target: 'blockedId' },
])('$name', ({ name, tie, list, cap, target }) => {
  const path = `${name}/owner_friend`;
  const make = (from: string, to: string) => rules.as(from).doc(`${name}/${from}_${to}`).set(tie(from, to));

  test('the owner makes, reads and removes one, and cannot change it', async () => {
    await assertSucceeds(make('owner', 'friend'));
    await assertSucceeds(rules.as('owner').doc(path).get());
    await assertFails(rules.as('owner').doc(path).update({ createdAt: serverTimestamp() }));
    await assertSucceeds(rules.as('owner').doc(path).delete());
  });

  test.each(['friend', 'stranger', null])('%s can do none of that, nor learn whether it exists', async (uid) => {
    const db = rules.as(uid);
    await assertFails(db.doc(path).get());
    await assertFails(db.doc(path).set(tie('owner', 'friend')));
    await make('owner', 'friend');
    await assertFails(db.doc(path).get());
    await assertFails(db.collection(name).where(target, '==', 'friend').get());
    await assertFails(db.doc(path).delete());
  });

  test('forged fields are refused', async () => {
    const own = rules.as('owner').doc(path);
    await assertFails(own.set(tie('owner', 'stranger')));
    await assertFails(own.set(tie('stranger', 'friend')));
    await assertFails(own.set({ ...tie('owner', 'friend'), createdAt: new Date(0) }));
    await assertFails(own.set({ ...tie('owner', 'friend'), followerCount: 9 }));
  });

  test('its target is somebody else who exists, and its maker an active member', async () => {
    for (const to of ['owner', 'nobody', 'deleted']) await assertFails(make('owner', to));
    for (const from of ['suspended', 'deleted', 'newcomer']) await assertFails(make(from, 'friend'));
  });

  test('the cap is the one in domain/', async () => {
    await rules.given({ 'circles/owner': { [list]: ids(cap - 1) } });
    await assertSucceeds(make('owner', 'friend'));
    await rules.given({ 'circles/owner': { [list]: ids(cap) } });
    await assertFails(make('owner', 'stranger'));
  });
});

test('a block stops follows both ways at once, and can be returned', async () => {
  await rules.as('owner').doc('blocks/owner_friend').set(block('owner', 'friend'));
  await assertFails(rules.as('friend').doc('follows/friend_owner').set(follow('friend', 'owner')));
  await assertFails(rules.as('owner').doc('follows/owner_friend').set(follow('owner', 'friend')));
  await assertSucceeds(rules.as('friend').doc('blocks/friend_owner').set(block('friend', 'owner')));
});

test('someone whose writes are paused can block but not follow', async () => {
  await assertFails(rules.as('paused').doc('follows/paused_friend').set(follow('paused', 'friend')));
  await assertSucceeds(rules.as('paused').doc('blocks/paused_friend').set(block('paused', 'friend')));
});
