import { caseIdOf, type Report, reportPath } from '@/domain/moderation/report';
import type { ReportTarget } from '@/domain/moderation/target';
import type { ServerContext } from '@/functions/src/core/feature';

/** Writes what the app writes. Resolves to the id of the case that the trigger will file it under. */
export async function addReport(
  { db, clock }: ServerContext,
  reporterId: string,
  target: ReportTarget,
  { reason = 'abuse', note = '' }: Partial<Pick<Report, 'reason' | 'note'>> = {},
): Promise<string> {
  const fields = { reporterId, ...target, reason, note, createdAt: new Date(clock.now()) };
  await db.doc(reportPath(reporterId, target)).set(fields, { merge: true });
  return caseIdOf(target);
}
