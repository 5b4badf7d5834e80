import { createLogin } from '@/dev/signIn/logins';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const profile = (fields = {}) => ({
  handle: 'ada',
  displayName: 'Ada',
  bio: '',
  interests: ['weather', 'sports', 'science'],
  photoKey: null,
  ...fields,
});

beforeEach(() => Promise.all(['u1', 'u2', 'u3'].map((uid) => createLogin(world.ctx, uid))));

test('onboarding stores the clean form of what was typed', async () => {
  expect(await world.call('u1', 'getAccount', {})).toBeNull();
  const account = await world.call(
    'u1',
    'createProfile',
    profile({ handle: ' ＠Ada_L ', displayName: '  Ada \n Lovelace ' }),
  );
  expect(account.user).toMatchObject({
    id: 'u1',
    handle: 'ada_l',
    displayName: 'Ada Lovelace',
    followerCount: 0,
    badge: null,
  });
  expect(await world.call('u1', 'getAccount', {})).toEqual(account);
});

test.each([
  [{ handle: 'ab' }, 'Use 3 to 20 characters.'],
  [{ handle: 'a'.repeat(21) }, 'Use 3 to 20 characters.'],
  [{ handle: 'josé' }, 'Use only the letters a–z, digits and underscores.'],
  [{ handle: '__ada__' }, 'That handle is reserved. Try another.'],
  [{ displayName: ' \u200b ' }, 'Enter the name that people will see.'],
  [{ bio: 'a'.repeat(161) }, 'Use at most 160 characters.'],
  [{ interests: ['weather', 'sports', 'sports'] }, 'Choose at least 3 interests.'],
  [{ photoKey: 'u2/avatar/a1' }, 'That photo isn’t one of yours.'],
])('%j is refused with its reason', async (fields, message) => {
  await expect(world.call('u1', 'createProfile', profile(fields))).rejects.toMatchObject({ message });
  expect(await world.read('accounts/u1')).toBeNull();
});

test('a line end counts once, however it was pasted', async () => {
  const { user } = await world.call('u1', 'createProfile', profile({ bio: `${'a'.repeat(80)}\r\n${'b'.repeat(79)}` }));
  expect(user.bio).toHaveLength(160);
});

test('of people racing for a handle, exactly one gets it', async () => {
  const outcomes = await Promise.allSettled(
    ['u1', 'u2', 'u3'].map((uid) => world.call(uid, 'createProfile', profile())),
  );
  const winners = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value.user.id] : []));
  expect(winners).toEqual([(await world.read('handles/ada'))!.uid]);
  expect(outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason.code] : []))).toEqual([
    'already-exists',
    'already-exists',
  ]);
});

test('repeating onboarding changes nothing, and cannot bring a deleted account back', async () => {
  await world.call('u1', 'createProfile', profile());
  expect((await world.call('u1', 'createProfile', profile({ handle: 'other' }))).user.handle).toBe('ada');
  await world.db.doc('accounts/u1').update({ state: 'deleted' });
  await expect(world.call('u1', 'createProfile', profile())).rejects.toMatchObject({ code: 'permission-denied' });
});

test('changing a handle frees the old one, and cannot take another person’s', async () => {
  const [ada] = await Promise.all([world.addMember({ handle: 'ada' }), world.addMember({ handle: 'bea' })]);
  await expect(world.call(ada.id, 'changeHandle', { handle: '@Bea' })).rejects.toMatchObject({
    code: 'already-exists',
  });
  await world.call(ada.id, 'changeHandle', { handle: 'countess' });
  expect(await world.read('handles/ada')).toBeNull();
  expect(await world.read('handles/countess')).toMatchObject({ uid: ada.id });
  expect(await world.read(`users/${ada.id}`)).toMatchObject({ handle: 'countess' });
});

test('text that passed the byte cap but not its limit is cut, and a replaced photo is deleted', async () => {
  const [first, second] = [world.media.add('u1', 'avatar'), world.media.add('u1', 'avatar')];
  await world.addMember({ id: 'u1', handle: 'ada', photoKey: first });
  await world.settle();
  await world.db.doc('users/u1').update({ bio: '👩‍🚒'.repeat(200), photoKey: second });
  await world.settle();
  expect(await world.read('users/u1')).toMatchObject({ bio: '👩‍🚒'.repeat(160) });
  expect([...world.media.files.keys()]).toEqual([second]);
});
