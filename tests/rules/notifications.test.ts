import { NOTIFICATION_SWITCHES } from '@/domain/notifications/kinds';
import { assertFails, assertSucceeds, rulesUnderTest } from '@/tests/support/rules';

const rules = rulesUnderTest();
const ENTRY = 'notifications/owner_follow_friend';
const entry = { userId: 'owner', type: 'follow', actorId: 'friend', read: false };
const listOf = (reader: string | null, uid: string) =>
  rules.as(reader).collection('notifications').where('userId', '==', uid).get();

beforeEach(() => rules.given({ [ENTRY]: entry }));

it('lets only its owner read an entry and mark it read', async () => {
  for (const uid of ['friend', 'moderator', null]) {
    await assertFails(listOf(uid, 'owner'));
    await assertFails(rules.as(uid).doc(ENTRY).get());
    await assertFails(rules.as(uid).doc(ENTRY).update({ read: true }));
  }
  for (const uid of ['suspended', 'deleted']) await assertFails(listOf(uid, uid));
  await assertSucceeds(listOf('owner', 'owner'));
  await assertSucceeds(rules.as('owner').doc(ENTRY).update({ read: true }));
});

it('leaves everything else about an entry to the server', async () => {
  const own = rules.as('owner').doc(ENTRY);
  for (const change of [{ read: 'yes' }, { read: true, type: 'breaking' }, { read: true, userId: 'friend' }])
    await assertFails(own.update(change));
  await assertFails(own.delete());
  for (const uid of ['owner', 'friend']) await assertFails(rules.as(uid).doc('notifications/owner_forged').set(entry));
});

it('takes every switch, from its owner alone', async () => {
  const settings = (uid: string | null, of = 'owner') => rules.as(uid).doc(`notificationSettings/${of}`);
  await assertSucceeds(settings('owner').set(Object.fromEntries(NOTIFICATION_SWITCHES.map((name) => [name, false]))));
  await assertSucceeds(settings('owner').update({ like: true }));
  await assertSucceeds(settings('owner').get());
  for (const change of [{ like: 'no' }, { hidden: false }]) await assertFails(settings('owner').update(change));
  for (const uid of ['stranger', null]) {
    await assertFails(settings(uid).get());
    await assertFails(settings(uid).update({ like: false }));
  }
  await assertFails(settings('deleted', 'deleted').set({ like: false }));
});

it.each(['pushTokens/a', 'fanOuts/a', 'announcements/a', 'accounts/owner/allowances/newsPush'])(
  'closes %s',
  async (path) => {
    await rules.given({ [path]: { userId: 'owner' } });
    for (const uid of ['owner', 'stranger', null]) {
      await assertFails(rules.as(uid).doc(path).get());
      await assertFails(rules.as(uid).doc(path).set({ userId: uid }));
    }
  },
);
