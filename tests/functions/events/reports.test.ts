import { bulkLoad } from '@/dev/bench/suite';
import { addChirp, addLike, addRepost } from '@/dev/harness/chirps';
import { addVote } from '@/dev/harness/events';
import { addBlock } from '@/dev/harness/members';
import { addWeatherReaders } from '@/dev/harness/notifications';
import { seededRandom } from '@/dev/harness/random';
import { BRISTOL_ID } from '@/dev/seed/chirps/sample';
import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import { type Vote, votePath, votesFor } from '@/domain/events/report';
import { MINUTE_MS } from '@/domain/time';
import { moderatedChirp } from '@/functions/src/chirps/withdrawal';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const OTHERS = ['ben', 'cleo', 'dev', 'eve'];

const read = async () => (await world.read<Chirp>('chirps/report'))!;
const correct = (text = 'It is Mill Road', uid = 'ada') => world.call(uid, 'correctChirp', { chirpId: 'report', text });
const resolve = (uid = 'ada', chirpId = 'report') => world.call(uid, 'resolveReport', { chirpId });
const pushed = (type: string) => world.pushes.flatMap((push) => (push.type === type ? push.userId : [])).sort();

beforeEach(async () => {
  await Promise.all(['ada', ...OTHERS].map((id) => world.addMember({ id })));
  await addChirp(world.ctx, { id: 'report', authorId: 'ada', text: 'Mill Lane is shut', townId: BRISTOL_ID });
});

it('keeps the totals exact as answers are given, changed and taken back', async () => {
  const chaos = seededRandom();
  for (let round = 0; round < 3; round++) {
    const votes = OTHERS.map(() => chaos.pick<Vote | null>(['confirm', 'dispute', null]));
    for (const [i, uid] of OTHERS.entries())
      await (votes[i] ? addVote(world.ctx, uid, 'report', votes[i]) : world.db.doc(votePath(uid, 'report')).delete());
    await world.settle({ chaos });
    for (const vote of ['confirm', 'dispute'] as const)
      expect(votesFor(await read(), vote)).toBe(votes.filter((each) => each === vote).length);
  }
});

it('tells those who confirmed or reposted of the all-clear, once each', async () => {
  const { ctx } = world;
  await Promise.all([addVote(ctx, 'ben', 'report', 'confirm'), addVote(ctx, 'dev', 'report', 'dispute')]);
  await Promise.all([addRepost(ctx, 'ben', 'report'), addRepost(ctx, 'cleo', 'report')]);
  await addLike(ctx, 'eve', 'chirp', 'report');
  await world.settle();
  expect(await resolve()).toEqual(await resolve());
  await world.settle({ chaos: seededRandom(), concurrency: 1 });
  expect(pushed('resolved')).toEqual(['ben', 'cleo']);
});

it('tells those who liked, replied or reposted of a correction, once each and not across a block', async () => {
  const { ctx } = world;
  await Promise.all(['ada', 'ben', 'eve'].map((uid) => addLike(ctx, uid, 'chirp', 'report')));
  await Promise.all(['ben', 'cleo'].map((authorId) => addChirp(ctx, { authorId, text: 'Oh', replyToId: 'report' })));
  await Promise.all(['ben', 'dev'].map((uid) => addRepost(ctx, uid, 'report')));
  await addBlock(ctx, 'eve', 'ada');
  await world.settle();
  expect(await correct('  It is Mill Road\n')).toEqual(await correct());
  await world.settle({ chaos: seededRandom(), concurrency: 1 });
  expect(pushed('correction')).toEqual(['ben', 'cleo', 'dev']);
  expect(JSON.stringify(world.pushes)).not.toContain('Mill');
  expect(await read()).toMatchObject({ text: 'Mill Lane is shut', correction: { text: 'It is Mill Road' } });
});

it('finishes telling a crowd although the triggers were lost', async () => {
  const readers = Array.from({ length: 120 }, (_, i) => `reader${i}`);
  await addWeatherReaders(world.ctx, readers.length);
  await bulkLoad(
    world.db,
    readers.map((userId) => [`likes/${userId}_report`, { userId, targetId: 'report' }]),
  );
  await correct();
  world.clock.advance(5 * MINUTE_MS);
  await world.runJob('resumeFanOuts');
  expect(pushed('correction')).toEqual(readers.sort());
});

it('refuses what is not the author’s to add', async () => {
  await expect(correct('Not mine', 'ben')).rejects.toThrow('Only its author');
  await expect(resolve('ben')).rejects.toThrow('Only its author');
  await expect(resolve('ada', await addChirp(world.ctx, { authorId: 'ada', text: 'Hi' }))).rejects.toThrow('report');
  await expect(correct(' \n')).rejects.toThrow('Write the correction');
  await expect(correct('a'.repeat(281))).rejects.toThrow('at most 280');
  await correct('👩‍🚒'.repeat(280));
  await expect(correct()).rejects.toThrow('already has a correction');
  await world.call('ada', 'deleteChirp', { chirpId: 'report' });
  await expect(resolve()).rejects.toThrow('no longer there');
});

it('treats a correction as part of the Chirp for mutes, moderators, hiding and deleting', async () => {
  const staffCopy = async () => (await moderatedChirp.capture(world.ctx, 'report', 'ben'))?.text;
  const { correction } = await correct();
  expect(chirpSubject(await read()).text).toContain('Mill Road');
  expect(await staffCopy()).toBe('Mill Lane is shut\n\nCorrection: It is Mill Road');

  await moderatedChirp.hide(world.ctx, 'report');
  expect(JSON.stringify(await read())).not.toContain('Mill');
  await expect(correct()).rejects.toThrow('no longer there');
  await moderatedChirp.restore(world.ctx, 'report');
  expect(await read()).toMatchObject({ correction });

  await world.call('ada', 'deleteChirp', { chirpId: 'report' });
  expect(JSON.stringify(await read())).not.toContain('Mill');
  expect(await staffCopy()).toContain('Mill Road');
});
