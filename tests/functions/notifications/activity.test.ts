import { addChirp, addLike, addRepost, submitChirp } from '@/dev/harness/chirps';
import { addBlock, addFollow } from '@/dev/harness/members';
import { seededRandom } from '@/dev/harness/random';
import { addComment, addReel } from '@/dev/harness/reels';
import { followPath, likePath, repostPath } from '@/domain/marks';
import { MAX_NOTIFIED_MARKS, type Notification } from '@/domain/notifications/notification';
import { readQuery } from '@/functions/src/core/documents';
import { notify } from '@/functions/src/notifications/notify';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
let chirpId: string;

beforeEach(async () => {
  await Promise.all(['ada', 'ben', 'cat'].map((id) => world.addMember({ id, displayName: id.toUpperCase() })));
  chirpId = await addChirp(world.ctx, { authorId: 'ada', text: 'The river is up' });
});

const entries = () => readQuery<Notification>(world.db.collection('notifications'));
const summary = async () => (await entries()).map(({ userId, type, actorId }) => `${userId} ${type} ${actorId}`).sort();

async function benDoesEverything() {
  await addLike(world.ctx, 'ben', 'chirp', chirpId);
  await addRepost(world.ctx, 'ben', chirpId);
  await addFollow(world.ctx, 'ben', 'ada');
  return addChirp(world.ctx, { authorId: 'ben', replyToId: chirpId, text: 'Sandbags, @ada @cat @ben' });
}

it('tells each person once per event, however triggers arrive, and copies no text', async () => {
  const replyId = await benDoesEverything();
  await addLike(world.ctx, 'ada', 'chirp', chirpId);
  await world.settle({ chaos: seededRandom() });

  expect(await summary()).toEqual([
    'ada follow ben',
    'ada like ben',
    'ada reply ben',
    'ada repost ben',
    'cat mention ben',
  ]);
  expect(world.pushes.map(({ userId, title, body, path }) => `${userId}: ${title} ${body} ${path}`).sort()).toEqual([
    'ada: BEN followed you /u/ben',
    `ada: BEN liked your Chirp /chirp/${chirpId}`,
    `ada: BEN replied to your Chirp /chirp/${replyId}`,
    `ada: BEN reposted your Chirp /chirp/${chirpId}`,
    `cat: BEN mentioned you /chirp/${replyId}`,
  ]);
  expect(JSON.stringify(await entries())).not.toMatch(/Sandbags|river/);
});

it('notifies once for a like, repost or follow that is toggled', async () => {
  for (let round = 0; round < 6; round++) {
    for (const path of [likePath('ben', chirpId), repostPath('ben', chirpId), followPath('ben', 'ada')])
      await world.db.doc(path).delete();
    await world.collect();
    await Promise.all([
      addLike(world.ctx, 'ben', 'chirp', chirpId),
      addRepost(world.ctx, 'ben', chirpId),
      addFollow(world.ctx, 'ben', 'ada'),
    ]);
    await world.deliver(await world.collect());
  }
  expect(await summary()).toEqual(['ada follow ben', 'ada like ben', 'ada repost ben']);
  expect(world.pushes).toHaveLength(3);
});

it('waits for a Chirp to be admitted, and shows none that is still waiting', async () => {
  const id = await submitChirp(world.ctx, { authorId: 'ben', text: 'Hello @Ada' });
  const { bundle } = await world.call('ada', 'getNotifiedItems', {
    users: ['ben'],
    chirps: [id, chirpId],
    clusters: ['none'],
  });
  expect(bundle).toMatchObject({ users: [{ id: 'ben' }], chirps: [{ id: chirpId }], clusters: [] });
  await world.settle();
  expect(await summary()).toEqual(['ada mention ben']);
});

it.each([
  ['ada', 'ben'],
  ['ben', 'ada'],
])('sends nothing when %s has blocked %s, even before their circles know', async (blocker, blocked) => {
  await addBlock(world.ctx, blocker, blocked);
  await world.collect();
  await benDoesEverything();
  await world.settle();
  expect(await summary()).toEqual(['cat mention ben']);
});

it('honours each switch', async () => {
  await world.db.doc('notificationSettings/ada').set({ like: false, follow: false, reply: false, repost: true });
  await world.db.doc('notificationSettings/cat').set({ mention: false });
  await benDoesEverything();
  await world.settle();
  expect(await summary()).toEqual(['ada mention ben', 'ada repost ben']);
  expect(world.pushes).toHaveLength(2);
});

it('stops listing the likes and reposts of a Chirp that has very many', async () => {
  await world.db
    .doc(`chirps/${chirpId}`)
    .update({ likeCount: MAX_NOTIFIED_MARKS + 1, repostCount: MAX_NOTIFIED_MARKS + 1 });
  await benDoesEverything();
  await world.settle();
  expect(await summary()).toEqual(['ada follow ben', 'ada reply ben', 'cat mention ben']);
});

it('leads to the Reel from its likes, its comments and their likes', async () => {
  const reelId = await addReel(world.ctx, 'ada');
  const commentId = await addComment(world.ctx, 'ben', reelId, 'Lovely');
  await world.settle();
  await Promise.all([addLike(world.ctx, 'cat', 'reel', reelId), addLike(world.ctx, 'cat', 'comment', commentId)]);
  await world.settle();
  expect(world.pushes.map(({ userId, body, path }) => `${userId}: ${body} ${path}`).sort()).toEqual([
    `ada: commented on your Reel /reel/${reelId}`,
    `ada: liked your Reel /reel/${reelId}`,
    `ben: liked your comment /reel/${reelId}`,
  ]);
});

const message = {
  id: 'message_c1',
  type: 'message',
  userId: 'ada',
  actorId: 'ben',
  targetType: 'conversation',
  targetId: 'c1',
  path: '/chat/c1',
} as const;

it('keeps one entry for a chat, and pushes each later message once', async () => {
  for (const at of [1000.25, 1000.25, 2000.5, 1000.25]) await notify(world.ctx, { ...message, at });
  expect(await entries()).toMatchObject([{ createdAt: 2000, read: true }]);
  expect(world.pushes).toHaveLength(2);
});

it('tells a suspended person only what moderators did, and a deleted one nothing', async () => {
  for (const [userId, state] of [
    ['ada', 'suspended'],
    ['cat', 'deleted'],
  ]) {
    await world.db.doc(`accounts/${userId}`).update({ state });
    await notify(world.ctx, { ...message, userId });
    await notify(world.ctx, { ...message, userId, id: 'ruling', type: 'hidden', actorId: null });
  }
  expect(await summary()).toEqual(['ada hidden null']);
});

it('fills the list with no push service, or one that fails', async () => {
  const send = jest.fn().mockRejectedValue('The vendor is down.');
  await notify({ ...world.ctx, push: null }, message);
  await notify({ ...world.ctx, push: { send } }, { ...message, userId: 'cat' });
  expect(await summary()).toEqual(['ada message ben', 'cat message ben']);
  expect(send).toHaveBeenCalledTimes(1);
});
