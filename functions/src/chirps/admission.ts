import type { Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { CANNOT_REPLY, type ChirpDocument, isWaiting, type Submission } from '@/domain/chirps/submission';
import { RATE_LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { pauseIfOverLimit, readAllowance } from '@/functions/src/core/allowance';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';
import { areBlocked } from '@/functions/src/people/circle';

import { deriveContent } from './deriveContent';
import { admittedDocument, type ChirpFields, readChirp, refusedDocument } from './stored';

async function checkReply({ db }: ServerContext, tx: Transaction, authorId: string, parentId: string): Promise<void> {
  // Read outside the transaction, which would otherwise hold up every like of a busy Chirp.
  const parent = await readChirp(db, parentId);
  if (parent?.status !== 'visible') throw new Refusal('not-found', 'The Chirp you replied to is no longer there.');
  if (await areBlocked(db, authorId, parent.authorId, tx)) throw new Refusal('permission-denied', CANNOT_REPLY);
}

/** Spends one of the author's Chirps for the hour, or throws a `Refusal` before anything is written. */
async function accept(ctx: ServerContext, tx: Transaction, id: string, submission: Submission): Promise<ChirpFields> {
  const { authorId, replyToId, waitedMs } = submission;
  const content = await deriveContent(ctx.db, submission);
  if (replyToId) await checkReply(ctx, tx, authorId, replyToId);

  const { retryAt, spend } = await readAllowance(ctx, tx, { uid: authorId, act: 'chirp', itemId: id });
  if (retryAt !== null) {
    throw new Refusal('resource-exhausted', `You’ve posted ${RATE_LIMITS.chirp.max} Chirps in an hour.`, retryAt);
  }
  spend();
  const createdAt = ctx.clock.now();
  return { ...content, authorId, replyToId, createdAt, writtenAt: Math.max(0, createdAt - waitedMs) };
}

async function verdictOn(ctx: ServerContext, tx: Transaction, id: string, submission: Submission): Promise<object> {
  try {
    return admittedDocument(await accept(ctx, tx, id, submission));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return refusedDocument(submission.authorId, error, ctx.clock.now());
  }
}

/** Replaces what an owner wrote with a Chirp or with a refusal. Either is final, so a second delivery does nothing. */
function admit(ctx: ServerContext, id: string): Promise<void> {
  const ref = ctx.db.doc(`chirps/${id}`);
  return ctx.db.runTransaction(async (tx) => {
    const waiting = await readDoc<ChirpDocument>(ctx.db, ref.path, tx);
    if (!isWaiting(waiting)) return;

    const { authorId } = waiting;
    const standing = await readDoc<Standing>(ctx.db, `accounts/${authorId}`, tx);
    if (standing?.state !== 'active') {
      tx.delete(ref);
    } else if ('repostOfId' in waiting) {
      tx.set(ref, admittedDocument({ authorId, repostOfId: waiting.repostOfId, createdAt: ctx.clock.now() }));
    } else {
      tx.set(ref, await verdictOn(ctx, tx, id, waiting));
    }
  });
}

export const admitChirps: Trigger<ChirpDocument & { createdAt?: number }> = {
  collection: 'chirps',
  async run(ctx, { id, after }) {
    if (!isWaiting(after)) return;
    await admit(ctx, id);
    if (!('repostOfId' in after)) return;
    // Reposting the same Chirp again puts it back on top of Following, so it is a new use.
    await pauseIfOverLimit(ctx, { uid: after.authorId, act: 'repost', itemId: `${id}@${after.createdAt}` });
  },
};
