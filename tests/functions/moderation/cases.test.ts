import { addChirp, addLike } from '@/dev/harness/chirps';
import { addReport } from '@/dev/harness/moderation';
import { seededRandom } from '@/dev/harness/random';
import { PAGE_SIZE, RATE_LIMITS } from '@/domain/limits';
import type { Decision } from '@/domain/moderation/case';
import { REPORTS_KEPT_DAYS } from '@/domain/moderation/report';
import { REPORT_TARGET_TYPES } from '@/domain/moderation/target';
import { DAY_MS } from '@/domain/time';
import { plugInFor } from '@/functions/src/moderation/plugIns';
import { changeStaffRole } from '@/functions/src/moderation/role';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const TEXT = 'Dam gates opening';
const chirp = { targetType: 'chirp', targetId: 'dam' } as const;
const profile = { targetType: 'user', targetId: 'ada' } as const;
const caseId = 'chirp_dam';

beforeEach(async () => {
  await Promise.all(['ada', 'ben', 'mod', 'mod2'].map((id) => world.addMember({ id })));
  for (const handle of ['mod', 'mod2']) await changeStaffRole(world.ctx, 'grant', handle);
  const replyToId = await addChirp(world.ctx, { authorId: 'ben', text: 'Any news?' });
  await addChirp(world.ctx, { id: 'dam', authorId: 'ada', text: TEXT, replyToId });
  await world.collect();
});

async function report(...args: Parameters<typeof addReport> extends [unknown, ...infer Rest] ? Rest : never) {
  await addReport(world.ctx, ...args);
  await world.settle();
}
const decide = (decision: Decision, staffId = 'mod', id = caseId) =>
  world.call(staffId, 'decideCase', { caseId: id, decision, reason: 'false_info', note: '' });
const listed = async (status: 'open' | 'hidden' | 'closed') =>
  (await world.call('mod', 'listCases', { status, cursor: null })).items;
const toldAda = () =>
  world.pushes.filter(({ userId, type }) => userId === 'ada' && type !== 'like').map(({ title }) => title);

it('gathers reports into one case, in context, and counts each person once', async () => {
  await addReport(world.ctx, 'ben', chirp, { reason: 'spam', note: '<b>Again</b>' });
  await addReport(world.ctx, 'mod2', chirp);
  await world.settle({ chaos: seededRandom(), concurrency: 2 });
  await report('mod2', chirp);

  expect(await listed('open')).toMatchObject([{ id: caseId, authorId: 'ada', reportCount: 2 }]);
  const file = await world.call('mod', 'getCase', { caseId });
  expect(file.case.copy).toMatchObject({ text: TEXT, context: [{ authorId: 'ben', text: 'Any news?' }] });
  expect(file.reports.map(({ note }) => note)).toEqual(['', '<b>Again</b>']);
});

it('takes a report of a Chirp that was deleted meanwhile, and keeps the copy for the stated time', async () => {
  await world.call('ada', 'deleteChirp', { chirpId: 'dam' });
  await report('ben', chirp);
  world.clock.advance((REPORTS_KEPT_DAYS - 1) * DAY_MS);
  await world.runJob('expireCases');
  expect(await listed('open')).toMatchObject([{ copy: { text: TEXT } }]);

  world.clock.advance(DAY_MS);
  await world.runJob('expireCases');
  expect([await world.read(`cases/${caseId}`), await world.read(`reports/ben_${caseId}`)]).toEqual([null, null]);
});

it('hides at once, tells the author, and lets a second moderator read and restore it with its counts', async () => {
  await addLike(world.ctx, 'ben', 'chirp', 'dam');
  await report('ben', chirp);
  await decide('hide');
  await decide('hide');
  expect(await world.read('chirps/dam')).toMatchObject({ status: 'hidden', text: '' });
  await world.settle();
  await expect(decide('dismiss', 'mod2')).rejects.toThrow('This case is now hidden');
  expect((await world.call('mod2', 'getCase', { caseId })).case.copy?.text).toBe(TEXT);

  await decide('restore', 'mod2');
  await world.settle();
  expect(await world.read('chirps/dam')).toMatchObject({ status: 'visible', text: TEXT, likeCount: 1 });
  expect(toldAda()).toEqual(['Moderators hid your Chirp', 'Moderators restored your Chirp']);
  const { history } = await world.call('mod', 'findAccount', { handle: ' @Ada ' });
  expect(history.items.map(({ staffId, action }) => `${staffId} ${action}`)).toEqual(['mod2 restore', 'mod hide']);
});

it('finishes a decision whose call was cut off, and lets no late trigger undo a later one', async () => {
  await report('ben', chirp);
  jest.spyOn(plugInFor(world.ctx, 'chirp'), 'hide').mockRejectedValueOnce(new Error('Killed'));
  await expect(decide('hide')).rejects.toThrow('Killed');
  const hiding = await world.collect();
  await world.deliver(hiding);
  expect(await world.read('chirps/dam')).toMatchObject({ status: 'hidden' });

  await decide('restore');
  await world.deliver(hiding);
  expect(await world.read('chirps/dam')).toMatchObject({ status: 'visible' });
});

it('can still restore what is hidden after its copy has expired', async () => {
  await report('ben', chirp);
  await decide('hide');
  world.clock.advance(REPORTS_KEPT_DAYS * DAY_MS);
  await world.runJob('expireCases');
  expect(await listed('hidden')).toMatchObject([{ copy: null }]);
  await decide('restore');
  expect(await world.read('chirps/dam')).toMatchObject({ text: TEXT });
});

it('reopens a dismissed case for a new reporter or new content, but not for a repeat', async () => {
  await report('ben', profile);
  await decide('dismiss', 'mod', 'user_ada');
  await report('ben', profile);
  expect(await listed('open')).toEqual([]);

  await world.db.doc('users/ada').update({ bio: 'Worse now' });
  await report('ben', profile);
  expect(await listed('open')).toMatchObject([{ reportCount: 1, copy: { text: 'ada (@ada)\nWorse now' } }]);

  await decide('dismiss', 'mod', 'user_ada');
  await report('mod2', profile);
  expect(await listed('open')).toMatchObject([{ reportCount: 2 }]);
  expect(toldAda()).toEqual([]);
});

it('hides a profile’s name, bio and photo, and keeps the photo for its return', async () => {
  const shown = { displayName: 'Rude name', bio: 'Rude bio', photoKey: world.media.add('ada', 'avatar') };
  await world.db.doc('users/ada').update(shown);
  await report('ben', profile);
  await decide('hide', 'mod', 'user_ada');
  await world.settle();
  expect(await world.read('users/ada')).toMatchObject({ displayName: 'ada', bio: '', photoKey: null });

  world.clock.advance(7 * DAY_MS);
  await world.runJob('sweepOrphanedMedia');
  expect((await world.call('mod', 'getCase', { caseId: 'user_ada' })).mediaUrl).toContain(shown.photoKey);
  await decide('restore', 'mod', 'user_ada');
  expect(await world.read('users/ada')).toMatchObject(shown);
});

it('drops reports of one’s own things, and of nothing, of every type', async () => {
  for (const targetType of REPORT_TARGET_TYPES) {
    for (const targetId of ['nothing', 'no_thing', 'a_', 'a___b__'])
      await addReport(world.ctx, 'ben', { targetType, targetId });
  }
  await report('ada', chirp);
  expect(await listed('open')).toEqual([]);
  expect((await world.db.collection('reports').get()).size).toBe(0);
});

it('pauses someone who reports too much', async () => {
  const uses = Array.from({ length: RATE_LIMITS.report.max }, (_, index) => ({
    itemId: `r${index}`,
    at: world.clock.now(),
  }));
  await world.db.doc('accounts/ben/allowances/report').set({ uses });
  await report('ben', chirp);
  expect(await world.read('accounts/ben')).toMatchObject({ pausedUntil: uses[0].at + RATE_LIMITS.report.windowMs });
});

it('pages through cases that opened in the same moment', async () => {
  const ids = Array.from({ length: PAGE_SIZE + 3 }, (_, index) => `chirp_${100 + index}`);
  await Promise.all(
    ids.map((id) => world.db.doc(`cases/${id}`).set({ status: 'open', authorId: 'ada', since: new Date(5000) })),
  );
  const first = await world.call('mod', 'listCases', { status: 'open', cursor: null });
  const second = await world.call('mod', 'listCases', { status: 'open', cursor: first.cursor });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.cursor).toBeNull();
});
