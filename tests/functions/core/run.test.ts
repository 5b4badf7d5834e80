import { z } from 'zod';

import { RATE_LIMITS } from '@/domain/limits';
import { pauseIfOverLimit } from '@/functions/src/core/allowance';
import { JOB_TIMEOUT_MS, runCall, runJob, runTriggers } from '@/functions/src/core/run';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const withFeature = (feature: object) => ({ ...world.ctx, features: [feature] });

async function accessOf(uid: string) {
  const levels = ['signedIn', 'member', 'writer', 'staff'];
  const ctx = withFeature({
    calls: Object.fromEntries(levels.map((access) => [access, { access, input: z.null(), run: async () => access }])),
  });
  const outcomes = await Promise.allSettled(levels.map((level) => runCall(ctx, uid, level, null)));
  return outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
}

test('access follows the account’s state and role as they are now', async () => {
  expect(await accessOf('ada')).toEqual(['signedIn']);
  await world.addMember({ id: 'ada' });
  expect(await accessOf('ada')).toEqual(['signedIn', 'member', 'writer']);
  await world.db.doc('staff/ada').set({ role: 'moderator' });
  expect(await accessOf('ada')).toEqual(['signedIn', 'member', 'writer', 'staff']);
  await world.db.doc('accounts/ada').update({ state: 'suspended' });
  expect(await accessOf('ada')).toEqual(['signedIn']);
});

test('passing a generous limit pauses writes until the window has room, and a repeated item is free', async () => {
  const { max, windowMs } = RATE_LIMITS.report;
  await world.addMember({ id: 'ada' });
  const use = (item: number) => pauseIfOverLimit(world.ctx, { uid: 'ada', act: 'report', itemId: `r${item}` });
  for (let item = 0; item < max; item++) await use(item);
  await use(0);
  expect(await accessOf('ada')).toContain('writer');
  await use(max);
  expect(await accessOf('ada')).toEqual(['signedIn', 'member']);
  world.clock.advance(windowMs);
  expect(await accessOf('ada')).toContain('writer');
});

test('a trigger that fails stops no other, and fails the event', async () => {
  const healthy = { collection: 'owls', run: jest.fn(async () => undefined) };
  const ctx = withFeature({
    triggers: { broken: { collection: 'owls', run: () => Promise.reject(new Error('down')) }, healthy },
  });
  await expect(runTriggers(ctx, 'owls', {})).rejects.toThrow('down');
  expect(healthy.run).toHaveBeenCalledTimes(1);
});

test('an exclusive job skips a run while another holds it, until a killed run’s lease lapses', async () => {
  const run = jest.fn(async () => undefined);
  const ctx = withFeature({ jobs: { sweep: { everyMinutes: 5, exclusive: true, run } } });
  await new Promise((started) => {
    run.mockImplementationOnce(() => new Promise(() => started(null)));
    void runJob(ctx, 'sweep');
  });
  await runJob(ctx, 'sweep');
  expect(run).toHaveBeenCalledTimes(1);
  world.clock.advance(JOB_TIMEOUT_MS);
  await runJob(ctx, 'sweep');
  await runJob(ctx, 'sweep');
  expect(run).toHaveBeenCalledTimes(3);
});
