import { MAX_MUTE_BYTES, MAX_MUTES, MUTE_KINDS } from '@/domain/mutes/mute';
import { assertFails, assertSucceeds, rulesUnderTest } from '@/tests/support/rules';

const rules = rulesUnderTest();
const PATH = 'mutes/owner_m1';
const mute = (fields = {}) => ({ userId: 'owner', kind: 'word', value: 'rain', until: null, ...fields });
const own = (path = PATH) => rules.as('owner').doc(path);

test.each(MUTE_KINDS)('the owner makes, reads, changes and removes a %s mute', async (kind) => {
  await assertSucceeds(own().set(mute({ kind })));
  await assertSucceeds(own().get());
  await assertSucceeds(own().update({ until: new Date() }));
  await assertSucceeds(own().delete());
});

test.each(['friend', 'moderator', null])('%s can do none of that, even when it names them', async (uid) => {
  const db = rules.as(uid);
  await assertFails(db.doc(PATH).set(mute()));
  await assertFails(db.doc(PATH).set(mute({ userId: uid })));
  await rules.given({ [PATH]: mute({ kind: 'person', value: 'friend' }) });
  await assertFails(db.doc(PATH).get());
  await assertFails(db.doc('circles/owner').get());
  await assertFails(db.collection('mutes').where('value', '==', 'friend').get());
  await assertFails(db.doc(PATH).update({ until: new Date(0) }));
  await assertFails(db.doc(PATH).delete());
});

test('forged and malformed ones are refused', async () => {
  for (const fields of [
    { userId: 'friend' },
    { kind: 'topic' },
    { value: '' },
    { value: 7 },
    { kind: 'person', value: 'a/b' },
    { until: 'tomorrow' },
    { role: 'moderator' },
  ]) {
    await assertFails(own().set(mute(fields)));
  }
  for (const path of ['mutes/owner', 'mutes/owner_a_b', 'mutes/owner_a.b']) await assertFails(own(path).set(mute()));
  await assertFails(own('circles/owner').update({ mutes: {} }));
});

test('a paused member can mute, and whoever is no active member cannot', async () => {
  const make = (userId: string) => rules.as(userId).doc(`mutes/${userId}_m1`).set(mute({ userId }));
  await assertSucceeds(make('paused'));
  for (const uid of ['suspended', 'deleted', 'newcomer']) await assertFails(make(uid));
});

test('the caps are those in domain/, and a full list can still be changed', async () => {
  const holding = (count: number) =>
    rules.given({ 'circles/owner': { mutes: { ...Array.from({ length: count }, () => ({})) } } });
  await assertFails(own().set(mute({ value: 'é'.repeat(MAX_MUTE_BYTES / 2) + 'a' })));
  await holding(MAX_MUTES - 1);
  await assertSucceeds(own().set(mute({ value: 'é'.repeat(MAX_MUTE_BYTES / 2) })));
  await holding(MAX_MUTES);
  await assertFails(own('mutes/owner_m2').set(mute()));
  await assertSucceeds(own().set(mute()));
});

test('an id cannot be a name that every JavaScript object has', async () => {
  for (const name of Object.getOwnPropertyNames(Object.prototype))
    await assertFails(own(`mutes/owner_${name}`).set(mute()));
});
