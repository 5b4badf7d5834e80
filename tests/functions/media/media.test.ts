import { MAX_MEDIA_BYTES, NO_MEDIA_STORE, ORPHAN_AFTER_MS } from '@/domain/media/limits';
import { HOUR_MS } from '@/domain/time';
import { runJob } from '@/functions/src/core/run';
import { media } from '@/functions/src/media';
import { confirmUpload } from '@/functions/src/media/confirmUpload';
import { queueRemoval, removeMedia } from '@/functions/src/media/removals';
import { sweepOrphans } from '@/functions/src/media/sweepOrphans';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const stored = () => [...world.media.files.keys()];
const pending = async () => (await world.db.collection('mediaRemovals').get()).size;

test('an upload is confirmed only if it is the caller’s, there, recent, of the right sort and size', async () => {
  const confirm = (key, ctx = world.ctx) => confirmUpload(ctx, { uid: 'ada', key, kind: 'chat', content: 'image' });
  const upload = (details = {}) => world.media.add('ada', 'chat', details);

  expect(await confirm(upload({ bytes: MAX_MEDIA_BYTES.chat }))).toMatchObject({ kind: 'chat' });
  await expect(confirm(upload({ bytes: MAX_MEDIA_BYTES.chat + 1 }))).rejects.toThrow('The limit is 25 MB');
  await expect(confirm(upload({ mimeType: 'video/mp4' }))).rejects.toThrow('holds no image');
  await expect(confirm(upload(), { ...world.ctx, media: null })).rejects.toThrow(NO_MEDIA_STORE);
  for (const key of [world.media.add('bram', 'chat'), world.media.add('ada', 'story'), 'ada/chat/']) {
    await expect(confirm(key)).rejects.toMatchObject({ code: 'permission-denied' });
  }
  for (const key of ['ada/chat/missing', upload({ bytes: 0 }), upload({ uploadedAt: Date.now() - ORPHAN_AFTER_MS })]) {
    await expect(confirm(key)).rejects.toMatchObject({ code: 'not-found' });
  }
});

test('a queued removal happens only if its write commits', async () => {
  const [kept, dropped] = [world.media.add('ada', 'chat'), world.media.add('ada', 'chat')];
  queueRemoval(world.ctx, world.db.batch(), kept);
  await world.db.runTransaction(async (tx) => queueRemoval(world.ctx, tx, dropped, null));
  await world.settle();
  expect([stored(), await pending()]).toEqual([[kept], 0]);
});

test('removals wait while there is no store, and one that keeps failing holds up no other', async () => {
  const [stuck, single, kept] = ['bram', 'bram', 'adam', 'ada', 'ada'].map((uid) => world.media.add(uid, 'chat'));
  const withoutStore = { ...world.ctx, media: null };
  await removeMedia(withoutStore, stuck, single);
  await media.erase!(withoutStore, 'ada');
  await runJob(withoutStore, 'retryMediaRemovals');
  expect(stored()).toHaveLength(5);

  const remove = (key: string) =>
    key === stuck ? Promise.reject(new Error('Store is down')) : world.media.remove(key);
  await runJob({ ...world.ctx, media: { ...world.media, remove } }, 'retryMediaRemovals');
  expect(stored()).toEqual([stuck, kept]);

  await world.runJob('retryMediaRemovals');
  expect([stored(), await pending()]).toEqual([[kept], 0]);
});

test('the sweep deletes old uploads that nothing uses, and asks about each file once', async () => {
  const used = world.media.add('ada', 'chat');
  const unanswered = world.media.add('ada', 'reel');
  world.media.add('ada', 'chat');
  const chat = jest.fn(async (_ctx, key) => key === used);
  const ctx = { ...world.ctx, features: [{ usesMedia: { chat } }, { usesMedia: { chat: async () => false } }] };

  await sweepOrphans(ctx);
  expect(stored()).toHaveLength(3);

  world.clock.advance(ORPHAN_AFTER_MS + HOUR_MS);
  const young = world.media.add('ada', 'chat');
  await sweepOrphans(ctx);
  await sweepOrphans(ctx);
  expect(stored()).toEqual([used, unanswered, young]);
  expect(chat).toHaveBeenCalledTimes(2);
});
