import { DAY_MS } from '@/domain/time';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();
const story = { authorId: 'owner', status: 'visible', expiresAt: new Date(Date.now() + DAY_MS) };
const EVERYONE = ['owner', 'friend', 'stranger', 'moderator', null];

const view = (uid: string | null, storyId = 'live', fields = {}, id = `${uid}_${storyId}`) =>
  rules
    .as(uid)
    .doc(`storyViews/${id}`)
    .set({ storyId, viewerId: uid, viewedAt: serverTimestamp(), ...fields });
const list = (uid: string | null, collection: string, field: string, value: string) =>
  rules.as(uid).collection(collection).where(field, '==', value).get();

beforeEach(() =>
  rules.given({
    'stories/live': story,
    'stories/hidden': { ...story, status: 'hidden' },
    'stories/removed': { ...story, status: 'removed' },
    'stories/expired': { ...story, expiresAt: new Date(Date.now() - DAY_MS) },
    'storyRings/friend_owner': { viewerId: 'friend', authorId: 'owner', stories: [] },
    ...Object.fromEntries(['friend', 'suspended', 'deleted', 'paused'].map((uid) => [`follows/${uid}_owner`, {}])),
  }),
);

test.each(['stories/live', 'stories/new', 'storyRounds/owner', 'mediaRemovals/owner', 'mediaSweep/cursor'])(
  '%s is the server’s alone',
  async (path) => {
    for (const uid of EVERYONE) {
      const doc = rules.as(uid).doc(path);
      await Promise.all([doc.get(), doc.set({ ...story, viewCount: 99 }), doc.delete()].map(assertFails));
    }
  },
);

test('a ring is read by its viewer, and written by nobody', async () => {
  for (const uid of EVERYONE) {
    await (uid === 'friend' ? assertSucceeds : assertFails)(list(uid, 'storyRings', 'viewerId', 'friend'));
    await assertFails(rules.as(uid).doc(`storyRings/${uid}_owner`).set({ viewerId: uid, authorId: 'owner' }));
  }
});

test('only a follower in good standing records a view, and only of a Story on show', async () => {
  for (const uid of ['stranger', 'suspended', 'deleted', 'paused', null]) await assertFails(view(uid));
  for (const storyId of ['hidden', 'removed', 'expired', 'missing']) await assertFails(view('friend', storyId));
  await assertSucceeds(rules.as('friend').doc('storyViews/friend_live').get());
  await assertSucceeds(view('friend'));
});

test.each(['owner_friend', 'friend_owner'])('the block %s stops a view', async (block) => {
  await rules.given({ [`blocks/${block}`]: {} });
  await assertFails(view('friend'));
});

test('a view can’t be forged, changed or withdrawn', async () => {
  for (const fields of [{ viewerId: 'stranger' }, { viewedAt: new Date(0) }, { count: 5 }]) {
    await assertFails(view('friend', 'live', fields));
  }
  for (const id of ['stranger_live', 'friend_again']) await assertFails(view('friend', 'live', {}, id));
  await view('friend');
  await assertFails(view('friend'));
  for (const uid of EVERYONE) await assertFails(rules.as(uid).doc('storyViews/friend_live').delete());
});

test('the author lists a Story’s viewers, and each viewer only their own views', async () => {
  await view('friend');
  for (const uid of EVERYONE) {
    await (uid === 'owner' ? assertSucceeds : assertFails)(list(uid, 'storyViews', 'storyId', 'live'));
    await (uid === 'friend' ? assertSucceeds : assertFails)(list(uid, 'storyViews', 'viewerId', 'friend'));
  }
  await assertFails(rules.as('stranger').doc('storyViews/friend_live').get());
});
