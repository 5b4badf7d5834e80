import { MAX_BYTES_PER_CHAR, MAX_CHARS } from '@/domain/limits';
import { LIKE_TARGETS } from '@/domain/marks';
import { TOPICS } from '@/domain/topics';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();
const MAX_BYTES = MAX_CHARS.chirp * MAX_BYTES_PER_CHAR;

const write = (uid: string | null, path: string, fields: object) =>
  rules
    .as(uid)
    .doc(path)
    .set({ createdAt: serverTimestamp(), ...fields });
const submission = (fields = {}) => ({
  authorId: 'owner',
  text: 'Hello',
  topics: [],
  isReport: false,
  townId: null,
  replyToId: null,
  newsItemId: null,
  waitedMs: 0,
  ...fields,
});
const repost = (uid: string, id: string, fields = {}) =>
  write(uid, `chirps/${uid}_${id}`, { authorId: uid, repostOfId: id, ...fields });
const like = (uid: string, targetType: string, targetId: string, fields = {}) =>
  write(uid, `likes/${uid}_${targetId}`, { userId: uid, targetType, targetId, ...fields });

beforeEach(() =>
  rules.given({
    'chirps/chirp': { authorId: 'friend', status: 'visible', text: 'Hi', likeCount: 0 },
    'chirps/hidden': { authorId: 'friend', status: 'hidden' },
    'chirps/waiting': { authorId: 'friend', text: 'Not yet' },
    'reels/reel': { authorId: 'friend', status: 'ready' },
    'reels/processing': { authorId: 'friend', status: 'processing' },
    'reelComments/comment': { authorId: 'friend', status: 'visible' },
    'withdrawnChirps/hidden': { authorId: 'friend', content: { text: 'Secret' } },
  }),
);

describe('Chirps', () => {
  test('only an active member submits one, and only as themselves', async () => {
    const fullest = { text: 'a'.repeat(MAX_BYTES), topics: TOPICS, isReport: true, townId: 7, replyToId: 'chirp' };
    await assertSucceeds(write('owner', 'chirps/a', submission({ ...fullest, newsItemId: 'n1' })));
    for (const uid of ['stranger', null]) await assertFails(write(uid, 'chirps/b', submission()));
    for (const uid of ['suspended', 'deleted', 'paused', 'newcomer']) {
      await assertFails(write(uid, 'chirps/b', submission({ authorId: uid })));
    }
    await assertFails(write('owner', 'chirps/stranger_chirp', submission()));
  });

  test('forged and malformed fields are refused', async () => {
    for (const forged of [
      { status: 'visible' },
      { likeCount: 9 },
      { hashtags: ['trending'] },
      { role: 'moderator' },
      { promoted: true },
      { place: { lat: 1, lng: 2 } },
      { createdAt: new Date(0) },
      { text: '' },
      { text: 7 },
      { text: 'a'.repeat(MAX_BYTES + 1) },
      { topics: ['gossip'] },
      { isReport: true },
      { townId: 7 },
      { replyToId: 'missing' },
      { newsItemId: 'a/b' },
      { waitedMs: -1 },
    ]) {
      await assertFails(write('owner', 'chirps/a', submission(forged)));
    }
  });

  test('a submission is its author’s alone until it is admitted', async () => {
    await assertSucceeds(rules.as('friend').doc('chirps/waiting').get());
    await assertFails(rules.as('stranger').doc('chirps/waiting').get());
    await assertFails(rules.as('stranger').collection('chirps').where('authorId', '==', 'friend').get());
    await assertSucceeds(rules.as('stranger').collection('chirps').where('status', '==', 'visible').get());
    for (const id of ['chirp', 'hidden', 'missing']) {
      await assertSucceeds(rules.as('stranger').doc(`chirps/${id}`).get());
      await assertFails(rules.as(null).doc(`chirps/${id}`).get());
    }
  });

  test('nobody edits or erases one, or reaches the server’s copy', async () => {
    for (const uid of ['friend', 'stranger', 'moderator', null]) {
      await assertFails(rules.as(uid).doc('chirps/chirp').update({ text: 'Changed' }));
      await assertFails(rules.as(uid).doc('chirps/chirp').update({ likeCount: 5 }));
      await assertFails(rules.as(uid).doc('chirps/waiting').update({ status: 'visible' }));
      await assertFails(rules.as(uid).doc('chirps/chirp').delete());
      await assertFails(rules.as(uid).doc('withdrawnChirps/hidden').get());
      await assertFails(rules.as(uid).doc('withdrawnChirps/hidden').delete());
    }
  });

  test('a Chirp whose id is someone’s uid is not theirs to erase', async () => {
    await rules.given({ 'chirps/stranger': { authorId: 'friend', status: 'visible' } });
    await assertFails(rules.as('stranger').doc('chirps/stranger').delete());
  });
});

describe('reposts and likes', () => {
  test('a repost is made once and undone by its owner alone', async () => {
    await assertFails(repost('owner', 'chirp', { status: 'visible' }));
    await assertFails(repost('owner', 'chirp', { authorId: 'stranger' }));
    await assertFails(write('owner', 'chirps/again', { authorId: 'owner', repostOfId: 'chirp' }));
    await assertSucceeds(repost('owner', 'chirp'));
    await assertFails(repost('owner', 'chirp'));
    for (const uid of ['stranger', null]) await assertFails(rules.as(uid).doc('chirps/owner_chirp').delete());
    await assertSucceeds(rules.as('owner').doc('chirps/owner_chirp').delete());
  });

  test.each(Object.keys(LIKE_TARGETS))('a like of a %s is its owner’s alone', async (type) => {
    const path = `likes/owner_${type}`;
    await assertFails(like('owner', type, type, { likeCount: 9 }));
    await assertFails(like('suspended', type, type));
    for (const uid of ['stranger', null]) {
      await assertFails(write(uid, path, { userId: 'owner', targetType: type, targetId: type }));
    }
    await assertSucceeds(like('owner', type, type));
    for (const uid of ['stranger', null]) {
      await assertFails(rules.as(uid).doc(path).get());
      await assertFails(rules.as(uid).collection('likes').where('userId', '==', 'owner').get());
      await assertFails(rules.as(uid).doc(path).delete());
    }
    await assertSucceeds(rules.as('owner').collection('likes').where('userId', '==', 'owner').get());
    await assertSucceeds(rules.as('owner').doc(path).delete());
  });

  test('only what is shown can be liked or reposted', async () => {
    for (const id of ['hidden', 'waiting', 'missing']) {
      await assertFails(like('owner', 'chirp', id));
      await assertFails(repost('owner', id));
    }
    await assertFails(like('owner', 'reel', 'processing'));
    await assertFails(like('owner', 'reel', 'chirp'));
    await assertFails(like('owner', 'user', 'friend'));
  });
});

test.each(['friend_owner', 'owner_friend'])('the block %s stops likes, replies and reposts', async (block) => {
  await rules.given({ [`blocks/${block}`]: {} });
  for (const type of Object.keys(LIKE_TARGETS)) await assertFails(like('owner', type, type));
  await assertFails(repost('owner', 'chirp'));
  await assertFails(write('owner', 'chirps/a', submission({ replyToId: 'chirp' })));
  await assertSucceeds(like('stranger', 'chirp', 'chirp'));
});
