import type { Transaction } from 'firebase-admin/firestore';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { isUnknownUser } from '@/functions/src/account/signIns';
import { readQuery } from '@/functions/src/core/documents';
import type { Job, ServerContext, Trigger } from '@/functions/src/core/feature';

/** Triggers that were under way can still write about the person, so the pass that counts is one made this much later. */
export const LAST_PASS_AFTER_MS = HOUR_MS;
const RETRY_AFTER_MS = 10 * MINUTE_MS;
const ACCOUNTS_PER_RUN = 50;

/** `deletions/{uid}` exists until a pass that began at or after its `dueAt` has run to its end. */
export function queueErasure({ db, clock }: ServerContext, tx: Transaction, uid: string): void {
  tx.set(db.doc(`deletions/${uid}`), { dueAt: new Date(clock.now() + LAST_PASS_AFTER_MS) });
}

export async function deleteSignIn({ auth }: ServerContext, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!isUnknownUser(error)) throw error;
  }
}

async function deletePrivateData({ db }: ServerContext, uid: string): Promise<void> {
  for (const parent of [`users/${uid}`, `accounts/${uid}`]) {
    for (const collection of await db.doc(parent).listCollections()) await db.recursiveDelete(collection);
  }
}

/** Runs every task, even after one has failed, and then reports the failures. */
async function runAll(tasks: (() => Promise<unknown>)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const task of tasks) await task().catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, `Erasure is unfinished: ${failures.join('; ')}`);
}

function eraseEverything(ctx: ServerContext, uid: string): Promise<void> {
  const steps = [deleteSignIn, ...ctx.features.flatMap(({ erase }) => erase ?? []), deletePrivateData];
  return runAll(steps.map((step) => () => step(ctx, uid)));
}

export const eraseAtOnce: Trigger = {
  collection: 'deletions',
  async run(ctx, { id, before, after }) {
    if (after && !before) await eraseEverything(ctx, id);
  },
};

async function finishErasure(ctx: ServerContext, uid: string): Promise<void> {
  const deletion = ctx.db.doc(`deletions/${uid}`);
  // Sent to the back first, so that an account that fails or outlasts a run holds up no other.
  await deletion.set({ dueAt: new Date(ctx.clock.now() + RETRY_AFTER_MS) });
  await eraseEverything(ctx, uid);
  await deletion.delete();
}

export const finishDeletions: Job = {
  everyMinutes: 10,
  exclusive: true,
  async run(ctx) {
    const due = ctx.db.collection('deletions').where('dueAt', '<=', new Date(ctx.clock.now())).limit(ACCOUNTS_PER_RUN);
    await runAll((await readQuery<{ id: string }>(due)).map((deletion) => () => finishErasure(ctx, deletion.id)));
  },
};
