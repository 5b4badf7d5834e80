import { decideCaseSchema } from '@/domain/moderation/calls';
import { type Case, DECISIONS, mayDecide } from '@/domain/moderation/case';
import { Refusal } from '@/domain/refusal';
import { routes } from '@/domain/routes';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable, ServerContext, Trigger } from '@/functions/src/core/feature';
import { notify } from '@/functions/src/notifications/notify';

import { logAction } from './audit';
import { requireCase } from './cases';
import { plugInFor } from './plugIns';
import { newExpiry } from './retention';

/** Makes the content match its case. It looks again afterwards, since another moderator may have decided meanwhile. */
async function enforce(ctx: ServerContext, caseId: string, alreadyHidden?: boolean): Promise<void> {
  const current = await readDoc<Case>(ctx.db, `cases/${caseId}`);
  const hidden = current?.status === 'hidden';
  if (!current || hidden === alreadyHidden) return;
  await plugInFor(ctx, current.targetType)[hidden ? 'hide' : 'restore'](ctx, current.targetId);
  await enforce(ctx, caseId, hidden);
}

function pathOfRestored({ targetType, targetId }: Case): string {
  if (targetType === 'chirp') return routes.chirp(targetId);
  if (targetType === 'reel') return routes.reel(targetId);
  return targetType === 'message' ? routes.chats : routes.ownProfile;
}

function tellAuthor(ctx: ServerContext, decided: Case): Promise<void> {
  const hidden = decided.status === 'hidden';
  return notify(ctx, {
    id: `ruling_${decided.ruling?.id}`,
    userId: decided.authorId,
    type: hidden ? 'hidden' : 'restored',
    targetType: decided.targetType,
    targetId: decided.targetId,
    path: hidden ? routes.guidelines : pathOfRestored(decided),
    reason: decided.ruling?.reason,
    at: decided.since,
  });
}

export const decideCase: Callable<'decideCase'> = {
  access: 'staff',
  input: decideCaseSchema,
  async run(ctx, staffId, { caseId, decision, reason, note }) {
    await ctx.db.runTransaction(async (tx) => {
      const { status, authorId, targetType } = await requireCase(ctx, caseId, tx);
      const { to } = DECISIONS[decision];
      if (status === to) return;
      if (!mayDecide(decision, status)) {
        throw new Refusal('failed-precondition', `This case is now ${status}. Look at it again before you decide.`);
      }
      const id = logAction(ctx, tx, { action: decision, staffId, userId: authorId, caseId, targetType, note });
      tx.update(ctx.db.doc(`cases/${caseId}`), {
        status: to,
        ruling: { id, reason: decision === 'hide' ? reason : null },
        since: new Date(ctx.clock.now()),
        expiresAt: newExpiry(ctx),
      });
    });
    if (decision !== 'dismiss') await enforce(ctx, caseId);
    return null;
  },
};

/** Tells the author, and finishes a decision whose call was cut off after recording it. */
export const followUpDecision: Trigger<Case> = {
  collection: 'cases',
  async run(ctx, { id, before, after }) {
    if (!after || (before?.status === 'hidden') === (after.status === 'hidden')) return;
    await enforce(ctx, id);
    await tellAuthor(ctx, after);
  },
};
