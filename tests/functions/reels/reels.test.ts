import { addLike } from '@/dev/harness/chirps';
import { addBlock } from '@/dev/harness/members';
import { seededRandom } from '@/dev/harness/random';
import { addComment, addReel, addSave } from '@/dev/harness/reels';
import { ABANDONED_AFTER_MS } from '@/domain/reels/reel';
import { DAY_MS } from '@/domain/time';
import { runCall } from '@/functions/src/core/run';
import { reels } from '@/functions/src/reels';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
beforeEach(() => Promise.all(['ada', 'bea', 'cyd'].map((id) => world.addMember({ id }))));

const start = (fields = {}, uid = 'ada') =>
  world.call(uid, 'startReel', {
    id: 'r1',
    caption: 'High tide #Flood',
    topics: ['weather'],
    durationSec: 5,
    portrait: true,
    ...fields,
  });
const uploaded = (uid = 'ada') => ({
  id: 'r1',
  videoKey: world.media.add(uid, 'reel'),
  thumbKey: world.media.add(uid, 'thumb'),
});
const recommended = async (rewatch = false) =>
  (await world.call('bea', 'recommendReels', { served: [], rewatch })).items;
const shownTo = async (uid: string) => (await world.call(uid, 'getAuthorReels', { id: 'ada', cursor: null })).items;

describe('uploading', () => {
  test('a Reel is processing, and only its author’s, until the store confirms the upload', async () => {
    await start();
    await expect(
      world.call('ada', 'finishReel', { ...uploaded(), videoKey: 'ada/reel/neverSent' }),
    ).rejects.toMatchObject({ code: 'not-found' });
    await expect(world.call('ada', 'finishReel', uploaded('bea'))).rejects.toMatchObject({ code: 'permission-denied' });
    await expect(world.call('bea', 'finishReel', uploaded('bea'))).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await world.read('reels/r1')).toMatchObject({ status: 'processing', tags: ['weather', 'flood'] });
    expect([await shownTo('ada'), await shownTo('bea'), await recommended()]).toEqual([['r1'], [], []]);

    await world.call('ada', 'finishReel', uploaded());
    expect([await shownTo('bea'), await recommended()]).toEqual([['r1'], ['r1']]);
  });

  test('an abandoned upload fails and keeps its caption, and a late failure cannot undo a ready Reel', async () => {
    await start();
    await world.runJob('failAbandonedReels');
    await world.call('bea', 'failReel', { id: 'r1' });
    expect(await world.read('reels/r1')).toMatchObject({ status: 'processing' });
    world.clock.advance(ABANDONED_AFTER_MS);
    await world.runJob('failAbandonedReels');
    expect(await world.read('reels/r1')).toMatchObject({ status: 'failed', caption: 'High tide #Flood' });

    await start();
    await world.call('ada', 'finishReel', uploaded());
    await world.call('ada', 'failReel', { id: 'r1' });
    await start({ caption: 'Edited' });
    expect(await world.read('reels/r1')).toMatchObject({ status: 'ready', caption: 'High tide #Flood' });
  });

  test('61 seconds and the 11th in a day are refused, while a retry is free', async () => {
    await expect(start({ durationSec: 61 })).rejects.toThrow('at most 60 seconds');
    for (let count = 1; count <= 10; count++) await start({ id: `r${count}` });
    await world.call('ada', 'deleteReel', { id: 'r2' });
    await start({ id: 'r1' });
    await expect(start({ id: 'r11' })).rejects.toMatchObject({
      code: 'resource-exhausted',
      retryAt: expect.any(Number),
    });
    world.clock.advance(DAY_MS);
    await start({ id: 'r11' });
  });
});

describe('recommendations', () => {
  test('follow interests, saves and recent likes, and leave out what was seen this week or blocked', async () => {
    const { ctx } = world;
    const interesting = await addReel(ctx, 'ada', { topics: ['weather'] });
    const likeSaved = await addReel(ctx, 'ada', { caption: '#robots #waving' });
    const liked = await addReel(ctx, 'cyd');
    const likedLongAgo = await addReel(ctx, 'ada');
    await addLike(ctx, 'ada', 'reel', liked);
    for (const uid of ['ada', 'cyd'])
      await addLike({ ...ctx, clock: { now: () => Date.now() - 9 * DAY_MS } }, uid, 'reel', likedLongAgo);
    await world.runJob('packReels');
    await world.settle();
    expect(await recommended()).toEqual([interesting, liked, likedLongAgo, likeSaved]);

    await addSave(ctx, 'bea', likeSaved);
    await addBlock(ctx, 'cyd', 'bea');
    await world.settle();
    await world.call('bea', 'markReelSeen', { id: interesting });
    expect(await recommended()).toEqual([likeSaved, likedLongAgo]);
    expect((await runCall({ ...ctx }, 'bea', 'recommendReels', { served: [], rewatch: false })).items).toEqual([
      likeSaved,
      likedLongAgo,
    ]);
    expect((await world.call('bea', 'getSavedReels', { cursor: null })).items).toEqual([likeSaved]);
    expect(await recommended(true)).toContain(interesting);
    world.clock.advance(7 * DAY_MS);
    expect(await recommended()).toContain(interesting);
  });

  test('pages neither repeat nor skip', async () => {
    const posted = [];
    for (let count = 0; count < 14; count++) {
      world.clock.advance(DAY_MS);
      posted.unshift(await addReel(world.ctx, 'ada'));
    }
    const first = await world.call('bea', 'recommendReels', { served: [], rewatch: false });
    const second = await world.call('bea', 'recommendReels', { served: first.cursor, rewatch: false });
    expect([...first.items, ...second.items, second.cursor]).toEqual([...posted, null]);

    const { items, cursor } = await world.call('bea', 'getAuthorReels', { id: 'ada', cursor: null });
    expect([...items, ...(await world.call('bea', 'getAuthorReels', { id: 'ada', cursor })).items]).toEqual(posted);
  });
});

test('comments are counted exactly, and deleted by their author or the Reel’s', async () => {
  const id = await addReel(world.ctx, 'ada');
  const [kept, rude, regretted] = await Promise.all(
    ['Lovely', 'Rude', 'Oops', 'a'.repeat(301)].map((text) => addComment(world.ctx, 'bea', id, text)),
  );
  await world.settle({ chaos: seededRandom(), concurrency: 1 });
  await expect(world.call('cyd', 'deleteReelComment', { id: kept })).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await world.call('ada', 'deleteReelComment', { id: rude });
  await world.call('bea', 'deleteReelComment', { id: regretted });
  await world.settle({ chaos: seededRandom(), concurrency: 1 });

  expect(await world.read(`reels/${id}`)).toMatchObject({ commentCount: 1 });
  expect((await world.call('cyd', 'getReelComments', { id, cursor: null })).items).toMatchObject([
    { id: kept, text: 'Lovely' },
  ]);
  expect(await reels.moderated.comment.capture(world.ctx, rude, 'cyd')).toMatchObject({
    authorId: 'bea',
    text: 'Rude',
  });
});

test('hiding can be undone; deleting cannot, and its files go after a day', async () => {
  const { ctx } = world;
  const { hide, restore, capture } = reels.moderated.reel;
  const id = await addReel(ctx, 'ada', { caption: 'Dam gates opening' });
  const { videoKey } = await world.read(`reels/${id}`);
  await hide(ctx, id);
  await hide(ctx, id);
  await start({ id });
  expect(await world.read(`reels/${id}`)).toMatchObject({ status: 'hidden', caption: '', videoKey: null });
  expect([await recommended(), await reels.usesMedia.reel(ctx, videoKey)]).toEqual([[], true]);
  await restore(ctx, id);
  expect(await world.read(`reels/${id}`)).toMatchObject({ status: 'ready', caption: 'Dam gates opening', videoKey });
  expect(await recommended()).toEqual([id]);

  await world.call('ada', 'deleteReel', { id });
  await restore(ctx, id);
  expect([await recommended(), await shownTo('ada')]).toEqual([[], []]);
  expect(await capture(ctx, id, 'bea')).toMatchObject({ text: 'Dam gates opening', media: { key: videoKey } });
  world.clock.advance(DAY_MS);
  await world.runJob('purgeDeletedReels');
  await world.settle();
  expect([world.media.files.size, await capture(ctx, id, 'bea')]).toEqual([0, null]);
});
