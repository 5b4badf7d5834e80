import { MAX_BYTES_PER_CHAR, MAX_CHARS } from '@/domain/limits';
import { TOPICS, MIN_INTERESTS } from '@/domain/topics';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();
const edit = (uid: string | null, fields: object, target = uid) =>
  rules
    .as(uid)
    .doc(`users/${target}`)
    .update({ changedAt: serverTimestamp(), ...fields });
const bath = { townId: 2656173, city: 'Bath', region: 'England', country: 'United Kingdom', lat: 51.38, lng: -2.36 };

describe('profiles', () => {
  test('anyone signed in can read one, and nobody can list them', async () => {
    await assertSucceeds(rules.as('stranger').doc('users/owner').get());
    await assertFails(rules.as(null).doc('users/owner').get());
    await assertFails(rules.as('stranger').collection('users').get());
  });

  test('only an owner in good standing edits one', async () => {
    await assertSucceeds(
      edit('owner', { displayName: 'Ada', bio: 'Hello', interests: [...TOPICS], photoKey: 'owner/avatar/a1' }),
    );
    for (const uid of ['stranger', 'moderator', null]) await assertFails(edit(uid, { bio: 'Hello' }, 'owner'));
    for (const uid of ['suspended', 'deleted', 'paused']) await assertFails(edit(uid, { bio: 'Hello' }));
    await assertFails(rules.as('owner').doc('users/owner').delete());
    await assertFails(rules.as('newcomer').doc('users/newcomer').set({ handle: 'newcomer' }));
  });

  test.each([
    { followerCount: 1000 },
    { followingCount: 1 },
    { handle: 'another' },
    { badge: 'official' },
    { deleted: true },
    { role: 'moderator' },
    { plan: 'paid' },
    { photoKey: 'stranger/avatar/a1' },
    { photoKey: 'owner/chat/a1' },
    { displayName: '  ' },
    { bio: 7 },
    { changedAt: new Date(0) },
    { interests: TOPICS.slice(0, MIN_INTERESTS - 1) },
    { interests: ['weather', 'weather', 'weather'] },
    { interests: ['weather', 'sports', 'gossip'] },
  ])('the owner cannot write %j', (fields) => assertFails(edit('owner', fields)));

  test.each(['displayName', 'bio'] as const)('%s has the byte cap of its limit', async (field) => {
    const longest = 'a'.repeat(MAX_CHARS[field] * MAX_BYTES_PER_CHAR);
    await assertSucceeds(edit('owner', { [field]: longest }));
    await assertFails(edit('owner', { [field]: `${longest}a` }));
  });

  test('a profile that staff hid cannot be edited', async () => {
    await rules.given({ 'hiddenProfiles/owner': { bio: 'Abuse' } });
    await assertFails(edit('owner', { bio: 'Abuse' }));
  });
});

test('a town is its owner’s alone', async () => {
  const townAs = (uid: string | null) => rules.as(uid).doc('users/owner/private/town');
  await assertSucceeds(townAs('owner').set(bath));
  await assertSucceeds(townAs('owner').get());
  await assertFails(townAs('owner').set({ ...bath, plan: 'paid' }));
  for (const uid of ['stranger', null]) {
    await assertFails(townAs(uid).get());
    await assertFails(townAs(uid).set(bath));
    await assertFails(townAs(uid).delete());
  }
  await assertSucceeds(townAs('owner').delete());
});

test.each(['accounts/owner', 'circles/owner'])('only its person reads %s', async (path) => {
  await assertSucceeds(rules.as('owner').doc(path).get());
  for (const uid of ['stranger', null]) await assertFails(rules.as(uid).doc(path).get());
});

test('a handle can be looked up during onboarding, but not signed out', async () => {
  await assertSucceeds(rules.as('newcomer').doc('handles/ada').get());
  await assertFails(rules.as(null).doc('handles/ada').get());
});

test.each([
  ['handles/ada', { uid: 'owner' }],
  ['accounts/owner', { state: 'active', pausedUntil: null, plan: 'paid' }],
  ['accounts/owner/allowances/chirp', { uses: [] }],
  ['circles/owner', { following: [], blocked: [] }],
  ['staff/owner', { role: 'moderator' }],
  ['subscriptions/owner', { plan: 'paid' }],
  ['tallies/owner', { counters: [] }],
  ['jobLeases/readNews', { takenAt: new Date() }],
])('only the server writes %s', async (path, fields) => {
  for (const uid of ['owner', 'moderator', null]) {
    await assertFails(rules.as(uid).doc(path).set(fields));
    await assertFails(rules.as(uid).doc(path).delete());
  }
});
