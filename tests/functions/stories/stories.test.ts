import { bulkLoad } from '@/dev/bench/suite';
import { addBlock, addFollow } from '@/dev/harness/members';
import { addStory } from '@/dev/harness/stories';
import { followPath } from '@/domain/marks';
import { storyViewPath } from '@/domain/stories/story';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { stories } from '@/functions/src/stories';
import { moderatedStory } from '@/functions/src/stories/moderatedStory';
import { FOLLOWERS_PER_STEP, onRoundMoved } from '@/functions/src/stories/rings';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();

beforeEach(async () => {
  await Promise.all(['ada', 'fan', 'stranger'].map((id) => world.addMember({ id })));
  await addFollow(world.ctx, 'fan', 'ada');
});

const served = (uid: string) => world.call(uid, 'getStories', { authorId: 'ada' });
const count = async (collection: string) => (await world.db.collection(collection).count().get()).data().count;
const view = (viewerId: string, storyId: string) =>
  world.db.doc(storyViewPath(viewerId, storyId)).set({ storyId, viewerId, viewedAt: new Date() });

/** The ids that a person is served at once, checked against their ring once the triggers have run. */
async function onShowTo(uid: string) {
  const ids = (await served(uid)).map(({ id }) => id);
  await world.settle();
  expect((await world.read(`storyRings/${uid}_ada`))?.stories.map(({ id }) => id) ?? []).toEqual(ids);
  return ids;
}

test('only followers and the author get a Story, and only the author its count of views', async () => {
  const { id } = await addStory(world.ctx, 'ada', 'clips/rain.mp4');
  await view('fan', id);
  expect([await onShowTo('ada'), await onShowTo('fan'), await onShowTo('stranger')]).toEqual([[id], [id], []]);
  expect(await served('ada')).toMatchObject([{ mediaType: 'video', viewCount: 1 }]);
  expect(await served('fan')).toMatchObject([{ viewCount: null }]);
});

test('a follow brings live Stories, and an unfollow or a block takes them away at once', async () => {
  const { id } = await addStory(world.ctx, 'ada');
  await world.settle();
  await addFollow(world.ctx, 'stranger', 'ada');
  expect(await onShowTo('stranger')).toEqual([id]);
  await world.db.doc(followPath('stranger', 'ada')).delete();
  expect(await onShowTo('stranger')).toEqual([]);
  await addBlock(world.ctx, 'ada', 'fan');
  expect(await onShowTo('fan')).toEqual([]);
});

test('neither a Story nor its URL outlasts 24 hours, whether or not the job has run', async () => {
  const { expiresAt } = await addStory(world.ctx, 'ada');
  world.clock.advance(DAY_MS - MINUTE_MS);
  await world.runJob('expireStories');
  const [story] = await served('fan');
  expect([story.expiresAt - story.createdAt, story.url]).toEqual([DAY_MS, expect.stringContaining(`=${expiresAt}`)]);
  world.clock.advance(MINUTE_MS);
  expect([await served('fan'), await served('ada')]).toEqual([[], []]);
});

test('expiry deletes the views, rings and file, and asks a failing store again', async () => {
  await view('fan', (await addStory(world.ctx, 'ada')).id);
  await world.settle();
  world.clock.advance(DAY_MS);
  jest.spyOn(world.media, 'remove').mockRejectedValueOnce(new Error('Store is down'));
  await world.runJob('expireStories');
  await world.settle();
  expect(await Promise.all(['stories', 'storyViews', 'storyRings', 'storyRounds'].map(count))).toEqual([0, 0, 0, 0]);
  expect(world.media.files.size).toBe(1);
  await world.runJob('retryMediaRemovals');
  expect(world.media.files.size).toBe(0);
});

test('only its author deletes a Story, and a late retry does not bring it back', async () => {
  const { id: storyId, mediaKey } = await addStory(world.ctx, 'ada');
  await view('fan', storyId);
  await expect(world.call('fan', 'deleteStory', { storyId })).rejects.toMatchObject({ code: 'permission-denied' });
  await world.call('ada', 'deleteStory', { storyId });
  await world.call('ada', 'createStory', { mediaKey, durationSec: null });
  expect([await onShowTo('fan'), await count('storyViews'), world.media.files.size]).toEqual([[], 0, 0]);
});

test('20 a day: a retry is free, deleting refunds nothing, and the window rolls', async () => {
  const first = await addStory(world.ctx, 'ada');
  world.clock.advance(2 * HOUR_MS);
  for (let made = 1; made < 20; made++) await addStory(world.ctx, 'ada');
  expect(await world.call('ada', 'createStory', { mediaKey: first.mediaKey, durationSec: null })).toMatchObject({
    id: first.id,
  });
  await world.call('ada', 'deleteStory', { storyId: first.id });
  await expect(addStory(world.ctx, 'ada')).rejects.toThrow('20 Stories a day. Try again in 22 hours.');
  world.clock.advance(22 * HOUR_MS);
  await addStory(world.ctx, 'ada');
  expect(await served('fan')).toHaveLength(20);
});

test('a long video, a video passed off as a photo, and another person’s file are refused', async () => {
  const create = (mediaKey, durationSec) => world.call('ada', 'createStory', { mediaKey, durationSec });
  const video = world.media.add('ada', 'story', { mimeType: 'video/mp4' });
  await expect(create(video, 16)).rejects.toThrow('15 seconds at most');
  await expect(create(video, null)).rejects.toThrow('holds no image');
  await expect(create(world.media.add('fan', 'story'), null)).rejects.toMatchObject({ code: 'permission-denied' });

  expect(await stories.usesMedia!.story!(world.ctx, video)).toBe(false);
  await create(video, 15);
  expect(await stories.usesMedia!.story!(world.ctx, video)).toBe(true);
});

test('a large audience is told in steps, and a change in mid-round reaches all of it', async () => {
  const followers = Array.from({ length: FOLLOWERS_PER_STEP + 5 }, (_, index) => `f${index}`);
  await bulkLoad(
    world.db,
    followers.map((id) => [followPath(id, 'ada'), { followerId: id, followeeId: 'ada' }]),
  );
  const step = () =>
    onRoundMoved.run(world.ctx, { id: 'ada', path: 'storyRounds/ada', before: null, after: { after: null } });

  await addStory(world.ctx, 'ada');
  await step();
  expect(await count('storyRings')).toBe(FOLLOWERS_PER_STEP + 1);
  await addStory(world.ctx, 'ada');
  for (let event = 0; event < 3; event++) await step();

  const { docs } = await world.db.collection('storyRings').get();
  expect(docs.filter((ring) => ring.get('stories').length === 2)).toHaveLength(followers.length + 2);
  expect(await count('storyRounds')).toBe(0);
});

test('rings come out right when events arrive twice and out of order', async () => {
  const first = await addStory(world.ctx, 'ada');
  await addFollow(world.ctx, 'stranger', 'ada');
  const late = await world.collect();
  const second = await addStory(world.ctx, 'ada');
  await world.call('ada', 'deleteStory', { storyId: first.id });
  await world.db.doc(followPath('stranger', 'ada')).delete();
  await world.settle();
  await world.deliver([...late, ...late], { concurrency: 1 });
  expect([await onShowTo('fan'), await onShowTo('stranger')]).toEqual([[second.id], []]);
});

test('hiding and suspending take a Story off show, and can be undone unless it was deleted', async () => {
  const { id } = await addStory(world.ctx, 'ada');
  await moderatedStory.hide(world.ctx, id);
  expect(await onShowTo('fan')).toEqual([]);
  await moderatedStory.restore(world.ctx, id);
  expect(await onShowTo('fan')).toEqual([id]);

  await world.db.doc('accounts/ada').update({ state: 'suspended' });
  expect(await onShowTo('fan')).toEqual([]);
  await world.db.doc('accounts/ada').update({ state: 'active' });
  expect(await onShowTo('fan')).toEqual([id]);

  await moderatedStory.hide(world.ctx, id);
  await world.call('ada', 'deleteStory', { storyId: id });
  await moderatedStory.restore(world.ctx, id);
  expect(await onShowTo('fan')).toEqual([]);
});

test('a report needs a follow or a view', async () => {
  const { id, mediaKey } = await addStory(world.ctx, 'ada');
  const capture = (uid: string) => moderatedStory.capture(world.ctx, id, uid);
  expect(await capture('fan')).toMatchObject({ authorId: 'ada', media: { key: mediaKey, type: 'image' } });
  expect(await capture('stranger')).toBeNull();
  await view('stranger', id);
  expect(await capture('stranger')).toEqual(await capture('fan'));
});

test('erasing an account takes its Stories, their views and its own views, and nobody else’s', async () => {
  const [own, others] = await Promise.all([addStory(world.ctx, 'ada'), addStory(world.ctx, 'fan')]);
  await Promise.all([view('fan', own.id), view('ada', others.id), view('stranger', others.id)]);
  await world.settle();
  await stories.erase!(world.ctx, 'ada');
  expect([await onShowTo('fan'), await count('stories'), await count('storyViews')]).toEqual([[], 1, 1]);
  expect([...world.media.files.keys()]).toEqual([others.mediaKey]);
});
