import { SIGN_IN_PROVIDER } from '@/dev/addresses';
import { LAST_PASS_AFTER_MS } from '@/functions/src/deletion/erasure';
import { everyDocument } from '@/tests/functions/deletion/everyDocument';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const SUBJECT = 'subject-of-ada';

const onboard = (uid: string) =>
  world.call(uid, 'createProfile', {
    handle: uid,
    displayName: 'Ada',
    bio: 'Back again',
    interests: ['weather', 'sports', 'science'],
    photoKey: world.media.add(uid, 'avatar'),
  });

/** Firebase gives an identity a new uid each time that it signs in with no user. */
const signIn = (uid: string, subject = SUBJECT, providerId: string = SIGN_IN_PROVIDER.providerId) =>
  world.ctx.auth.importUsers([{ uid, providerData: [{ uid: subject, providerId }] }]);

async function signUp(...identity: Parameters<typeof signIn>) {
  await signIn(...identity);
  return (await onboard(identity[0])).standing.state;
}

const suspend = (userId: string, suspended = true) =>
  world.call('mod', 'setSuspended', { userId, suspended, note: '' });
const leave = (uid: string) => world.call(uid, 'deleteAccount', {});
const marks = async () => (await everyDocument(world.db)).filter(({ kind }) => kind === 'suspendedSignIns');

beforeEach(async () => {
  await world.addMember({ id: 'mod' });
  await world.db.doc('staff/mod').set({ role: 'moderator' });
  await signUp('first');
});

it('carries a suspension to each new account of the same sign-in, with a bare profile', async () => {
  await suspend('first');
  await leave('first');
  expect(await signUp('second')).toBe('suspended');
  await expect(world.call('second', 'changeHandle', { handle: 'free' })).rejects.toThrow('suspended');

  await onboard('second');
  expect(await world.call('mod', 'findAccount', { handle: 'second' })).toMatchObject({
    state: 'suspended',
    user: { displayName: 'second', bio: '', photoKey: null },
    history: { items: [{ action: 'suspend', staffId: null, note: expect.stringContaining('Carried over') }] },
  });

  await leave('second');
  expect(await signUp('third')).toBe('suspended');
});

it('keeps only a hash through the erasure, which catches nobody else', async () => {
  await suspend('first');
  await leave('first');
  await world.settle();
  world.clock.advance(LAST_PASS_AFTER_MS);
  await world.runJob('finishDeletions');

  expect(await marks()).toMatchObject([{ text: expect.stringMatching(/^suspendedsignins\/[0-9a-f]{64} \{\}$/) }]);
  expect(JSON.stringify(await everyDocument(world.db))).not.toContain(SUBJECT);
  expect(await signUp('bea', 'subject-of-bea')).toBe('active');
  expect(await signUp('cyd', SUBJECT, 'oidc.elsewhere')).toBe('active');
});

it('forgets the sign-in once staff lift the suspension from the new account', async () => {
  await suspend('first');
  await leave('first');
  await signUp('second');
  await suspend('second', false);
  expect(await marks()).toEqual([]);
  await leave('second');
  expect(await signUp('third')).toBe('active');
});

it('keeps nothing of someone who leaves in good standing', async () => {
  await leave('first');
  expect(await marks()).toEqual([]);
  expect(await signUp('second')).toBe('active');
});

it('holds for a suspension that was stored without its mark', async () => {
  await world.db.doc('accounts/first').update({ state: 'suspended' });
  await leave('first');
  expect(await signUp('second')).toBe('suspended');
});

it('holds when only the Firebase user is deleted', async () => {
  await suspend('first');
  await world.ctx.auth.deleteUser('first');
  expect(await signUp('second')).toBe('suspended');
});

it('makes no account for a token whose provider was unlinked, or whose user is gone', async () => {
  await signIn('unlinked', 'subject-of-bea');
  await world.ctx.auth.updateUser('unlinked', { providersToUnlink: [SIGN_IN_PROVIDER.providerId] });
  for (const uid of ['unlinked', 'gone']) {
    await expect(onboard(uid)).rejects.toThrow('sign in again');
    expect(await world.read(`accounts/${uid}`)).toBeNull();
  }
});
