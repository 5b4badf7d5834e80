import type { CallName, CallOutput } from '@/domain/calls';
import { Refusal } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time';

import { requireAccess } from './access';
import { readDoc } from './documents';
import type { Callable, Change, Feature, Job, ServerContext, Trigger } from './feature';

export const JOB_TIMEOUT_MS = 9 * MINUTE_MS;

export function callsOf(features: readonly Feature[]): NonNullable<Feature['calls']> {
  return Object.fromEntries(features.flatMap((feature) => Object.entries(feature.calls ?? {})));
}

export function triggersOf(features: readonly Feature[]): Trigger[] {
  return features.flatMap((feature) => Object.values(feature.triggers ?? {}));
}

export function jobsOf(features: readonly Feature[]): Record<string, Job> {
  return Object.fromEntries(features.flatMap((feature) => Object.entries(feature.jobs ?? {})));
}

/** JSON can carry half of a surrogate pair, but Firestore fails any request that holds one. Each becomes U+FFFD. */
function wellFormed<Value>(value: Value): Value {
  if (typeof value === 'string') return value.toWellFormed() as Value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(wellFormed) as Value;
  return Object.fromEntries(Object.entries(value).map(([name, field]) => [name, wellFormed(field)])) as Value;
}

export async function runCall<Name extends CallName>(
  ctx: ServerContext,
  uid: string,
  name: Name,
  data: unknown,
): Promise<CallOutput<Name>> {
  const callable: Callable<Name> | undefined = callsOf(ctx.features)[name];
  if (!callable) throw new Error(`No feature answers ${name}.`);
  await requireAccess(ctx, uid, callable.access);
  const parsed = callable.input.safeParse(data);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    const field = issue?.path.join('.');
    // Our own messages are whole sentences for people; zod's defaults need the field's name to make sense.
    const message = issue?.message ?? 'Invalid input';
    throw new Refusal('invalid-argument', field && !message.endsWith('.') ? `${field}: ${message}` : message);
  }
  return callable.run(ctx, uid, wellFormed(parsed.data));
}

/** Runs every feature's handler for a write. One that fails stops no other, and has the event delivered again. */
export async function runTriggers(ctx: ServerContext, collection: string, change: Change<unknown>): Promise<void> {
  const triggers = triggersOf(ctx.features).filter((trigger) => trigger.collection === collection);
  const outcomes = await Promise.allSettled(triggers.map((trigger) => trigger.run(ctx, change)));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

export async function runJob(ctx: ServerContext, name: string): Promise<void> {
  const job = jobsOf(ctx.features)[name];
  if (!job) throw new Error(`There is no job named ${name}.`);
  if (!job.exclusive) return job.run(ctx);

  // The lease lasts as long as a run can, so the one that a killed run leaves behind lapses by itself.
  const lease = ctx.db.doc(`jobLeases/${name}`);
  const acquired = await ctx.db.runTransaction(async (tx) => {
    const held = await readDoc<{ takenAt: number }>(ctx.db, lease.path, tx);
    if (held && Math.abs(ctx.clock.now() - held.takenAt) < JOB_TIMEOUT_MS) return false;
    tx.set(lease, { takenAt: new Date(ctx.clock.now()) });
    return true;
  });
  if (acquired) await job.run(ctx).finally(() => lease.delete());
}
