import { addChirp, type ChirpDetails, submitChirp } from '@/dev/harness/chirps';
import { addBlock } from '@/dev/harness/members';
import { seededRandom } from '@/dev/harness/random';
import type { Chirp } from '@/domain/chirps/chirp';
import type { RefusedSubmission } from '@/domain/chirps/submission';
import { RATE_LIMITS } from '@/domain/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
beforeEach(() => Promise.all(['ada', 'bea'].map((id) => world.addMember({ id }))));

const read = async (id: string) => (await world.read<Chirp & RefusedSubmission>(`chirps/${id}`))!;

async function post(details: Partial<ChirpDetails> = {}) {
  const id = await submitChirp(world.ctx, { authorId: 'ada', text: 'Hello', ...details });
  await world.settle();
  return read(id);
}

async function useUp(act: 'chirp' | 'repost', leaving: number) {
  const at = world.clock.now();
  const uses = Array.from({ length: RATE_LIMITS[act].max - leaving }, (_, i) => ({ itemId: `earlier${i}`, at }));
  await world.db.doc(`accounts/ada/allowances/${act}`).set({ uses });
  return at;
}

test('admission derives the tags, mentions, place, link card and times', async () => {
  const card = { clusterId: 'k', title: 'Weir shut', url: 'https://a.example/1', domain: 'a.example', imageUrl: null };
  await world.db.doc('newsItems/n1').set({ ...card, summary: 'Not copied' });
  await world.collect();
  const text = ' #Flood at the weir,\r\n@Bea and @nobody ';
  const chirp = await post({ text, townId: 2656173, newsItemId: 'n1', topics: ['weather'], waitedMs: 5 * MINUTE_MS });

  expect(chirp).toMatchObject({
    status: 'visible',
    text: '#Flood at the weir,\n@Bea and @nobody',
    hashtags: ['flood'],
    mentionIds: ['bea'],
    topics: ['weather'],
    isReport: true,
    place: { townId: 2656173, city: 'Bath' },
    likeCount: 0,
  });
  expect(chirp.newsRef).toEqual({ id: 'n1', ...card });
  expect(chirp.createdAt - chirp.writtenAt).toBe(5 * MINUTE_MS);
});

test('a joined emoji is one character of the 280', async () => {
  const text = `${'a'.repeat(279)}👩‍🚒`;
  expect((await post({ text })).status).toBe('visible');
  expect((await post({ text: `${text}a` })).refusal.message).toMatch(/at most 280/);
});

test('a refusal names its cause, keeps no text, and is swept after a day', async () => {
  const refused = [await post({ text: ' \u200b\n' }), await post({ townId: 1 }), await post({ newsItemId: 'gone' })];
  expect(refused.map(({ refusal }) => refusal.message)).toEqual(
    [/Write something/, /town/, /article/].map((cause) => expect.stringMatching(cause)),
  );
  expect(Object.keys(refused[1]).sort()).toEqual(['authorId', 'id', 'refusal', 'refusedAt']);

  await world.runJob('sweepChirps');
  expect(await read(refused[0].id)).not.toBeNull();
  world.clock.advance(DAY_MS);
  await world.runJob('sweepChirps');
  expect((await world.db.collection('chirps').get()).size).toBe(0);
});

test('a reply is refused if a block or a delete came first', async () => {
  const replyToId = await addChirp(world.ctx, { authorId: 'bea', text: 'Parent' });
  await addBlock(world.ctx, 'bea', 'ada');
  expect((await post({ replyToId })).refusal.code).toBe('permission-denied');
  await world.call('bea', 'deleteChirp', { chirpId: replyToId });
  expect((await post({ authorId: 'bea', replyToId })).refusal.code).toBe('not-found');
  expect((await read(replyToId)).replyCount).toBe(0);
});

test('parallel posts cannot pass the limit, deleting refunds nothing, and the window rolls on', async () => {
  const firstAt = await useUp('chirp', 2);
  const ids = await Promise.all(['a', 'b', 'c'].map((text) => submitChirp(world.ctx, { authorId: 'ada', text })));
  const events = await world.collect();
  await world.deliver(events, { chaos: seededRandom() });

  const outcomes = await Promise.all(ids.map(read));
  const [visible, refused] = [outcomes.filter(({ status }) => status), outcomes.filter(({ refusal }) => refusal)];
  expect(visible).toHaveLength(2);
  expect(refused).toMatchObject([{ refusal: { code: 'resource-exhausted', retryAt: firstAt + HOUR_MS } }]);

  await world.call('ada', 'deleteChirp', { chirpId: visible[0].id });
  expect((await post()).refusal.code).toBe('resource-exhausted');

  world.clock.advance(HOUR_MS);
  await world.deliver(events);
  expect((await read(refused[0].id)).status).toBeUndefined();
  expect((await read(visible[0].id)).status).toBe('removed');
  expect((await post()).status).toBe('visible');
});

test('a repost is admitted outside the Chirp limit, and too many pause the account', async () => {
  await Promise.all([useUp('chirp', 0), useUp('repost', 0)]);
  const id = await addChirp(world.ctx, { authorId: 'bea', text: 'Pass it on' });
  await world.db.doc(`chirps/ada_${id}`).set({ authorId: 'ada', repostOfId: id, createdAt: new Date() });
  await world.settle();
  expect(await read(`ada_${id}`)).toMatchObject({ status: 'visible', repostOfId: id, text: '' });
  expect((await read(id)).repostCount).toBe(1);
  expect((await world.read('accounts/ada'))!.pausedUntil).toBeGreaterThan(world.clock.now());
});

test('undoing a repost and making it again uses the limit twice, and a repeated trigger does not', async () => {
  await useUp('repost', 1);
  const id = await addChirp(world.ctx, { authorId: 'bea', text: 'Pass it on' });
  const repost = world.db.doc(`chirps/ada_${id}`);
  await repost.set({ authorId: 'ada', repostOfId: id, createdAt: new Date(1) });
  await world.settle({ chaos: seededRandom(), concurrency: 1 });
  expect((await world.read('accounts/ada'))!.pausedUntil).toBeNull();

  await repost.delete();
  await world.settle();
  await repost.set({ authorId: 'ada', repostOfId: id, createdAt: new Date(2) });
  await world.settle();
  expect((await world.read('accounts/ada'))!.pausedUntil).toBeGreaterThan(world.clock.now());
});

test('a submission is dropped if its account was deleted meanwhile', async () => {
  await world.db.doc('accounts/ada').update({ state: 'deleted' });
  expect(await post()).toBeNull();
});
