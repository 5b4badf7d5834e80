import { distinct } from '@/domain/collections';
import type { Case } from '@/domain/moderation/case';
import { caseIdOf, type Report } from '@/domain/moderation/report';
import type { ReportedContent } from '@/domain/moderation/target';
import { pauseIfOverLimit } from '@/functions/src/core/allowance';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';

import { plugInFor } from './plugIns';
import { newExpiry } from './retention';

function hasChanged(earlier: ReportedContent | null | undefined, now: ReportedContent): boolean {
  return earlier?.text !== now.text || earlier.media?.key !== now.media?.key;
}

/** A new reporter reopens a closed case. The same one does so only if the thing has changed, as a profile can. */
function addToCase(ctx: ServerContext, reportPath: string, copy: ReportedContent): Promise<void> {
  const { db, clock } = ctx;
  return db.runTransaction(async (tx) => {
    const report = await readDoc<Report>(db, reportPath, tx);
    if (!report) return;
    const caseRef = db.doc(`cases/${caseIdOf(report)}`);
    const known = await readDoc<Case>(db, caseRef.path, tx);
    const isNew = report.caseId === undefined;
    const opens = (!known || known.status === 'closed') && (isNew || hasChanged(known?.copy, copy));
    if (!isNew && !opens) return;

    const fields = {
      targetType: report.targetType,
      targetId: report.targetId,
      authorId: copy.authorId,
      reportCount: (known?.reportCount ?? 0) + Number(isNew),
      reasons: distinct([...(known?.reasons ?? []), report.reason]),
      expiresAt: newExpiry(ctx),
      ...(opens && { status: 'open', copy, ruling: null, since: new Date(clock.now()) }),
    };
    tx.set(caseRef, fields, { mergeFields: Object.keys(fields) });
    tx.update(db.doc(reportPath), { caseId: caseRef.id });
  });
}

export const fileReport: Trigger<Report> = {
  collection: 'reports',
  async run(ctx, { id, path, before, after }) {
    // Only the reporter's own writes move the time.
    if (!after || after.createdAt === before?.createdAt) return;
    const { reporterId, targetType, targetId, createdAt } = after;
    await pauseIfOverLimit(ctx, { uid: reporterId, act: 'report', itemId: `${id}@${createdAt}` });

    const copy = await plugInFor(ctx, targetType).capture(ctx, targetId, reporterId);
    if (copy && copy.authorId !== reporterId) await addToCase(ctx, path, copy);
    else if (!(await readDoc<Report>(ctx.db, path))?.caseId) await ctx.db.doc(path).delete();
  },
};
