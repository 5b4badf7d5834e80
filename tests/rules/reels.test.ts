import { MAX_BYTES_PER_CHAR, MAX_CHARS } from '@/domain/limits';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();
beforeEach(() =>
  rules.given({
    'reels/reel': { authorId: 'friend', status: 'ready' },
    'reels/hidden': { authorId: 'friend', status: 'hidden' },
  }),
);

const comment = (uid: string | null, fields = {}, id = 'c1') =>
  rules
    .as(uid)
    .doc(`reelComments/${id}`)
    .set({ reelId: 'reel', authorId: uid, text: 'Lovely', createdAt: serverTimestamp(), ...fields });
const save = (uid: string | null, userId = uid, reelId = 'reel') =>
  rules.as(uid).doc(`saves/${userId}_${reelId}`).set({ userId, reelId, createdAt: serverTimestamp() });

test.each(['reels/reel', 'reels/new', 'reelCatalog/pack', 'withheldReels/reels_hidden', 'users/friend/private/reels'])(
  '%s is the server’s alone',
  async (path) => {
    for (const uid of ['friend', 'stranger', null]) {
      await assertFails(rules.as(uid).doc(path).get());
      await assertFails(rules.as(uid).doc(path).set({ authorId: uid, status: 'ready', likeCount: 9 }, { merge: true }));
      await assertFails(rules.as(uid).doc(path).delete());
    }
  },
);

test('a comment is written once, by its author, within the byte cap', async () => {
  const longest = 'a'.repeat(MAX_CHARS.comment * MAX_BYTES_PER_CHAR);
  for (const forged of [
    { authorId: 'friend' },
    { status: 'visible' },
    { likeCount: 9 },
    { createdAt: new Date(0) },
    { text: '' },
    { text: `${longest}a` },
    { reelId: 'hidden' },
    { reelId: 'none' },
  ]) {
    await assertFails(comment('owner', forged));
  }
  for (const uid of ['suspended', 'deleted', 'paused', null]) await assertFails(comment(uid));
  await assertSucceeds(comment('owner', { text: longest }));
  await assertFails(comment('owner'));
  await assertFails(rules.as('owner').doc('reelComments/c1').delete());
  await assertSucceeds(rules.as('owner').doc('reelComments/c1').get());
  for (const uid of ['stranger', null]) await assertFails(rules.as(uid).doc('reelComments/c1').get());
});

test('saves are their owner’s alone', async () => {
  await assertFails(save('owner', 'owner', 'hidden'));
  for (const uid of ['stranger', null]) await assertFails(save(uid, 'owner'));
  await assertSucceeds(save('owner'));
  for (const uid of ['friend', null]) {
    await assertFails(rules.as(uid).doc('saves/owner_reel').get());
    await assertFails(rules.as(uid).collection('saves').where('reelId', '==', 'reel').get());
    await assertFails(rules.as(uid).doc('saves/owner_reel').delete());
  }
  await assertSucceeds(rules.as('owner').doc('saves/owner_reel').delete());
});

test('a blocked person can neither comment nor save', async () => {
  await rules.given({ 'blocks/friend_owner': { blockerId: 'friend', blockedId: 'owner' } });
  await assertFails(comment('owner'));
  await assertFails(save('owner'));
});
