import type { ReportTarget } from './target';

/** firestore/moderation.rules repeats the reasons and the note's limit. */
export const REPORT_REASONS = ['spam', 'abuse', 'false_info', 'other'] as const;
export const MAX_NOTE_CHARS = 500;

/** How long reports, and the staff-only copy of what they are about, outlast the latest report or decision. */
export const REPORTS_KEPT_DAYS = 90;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  false_info: 'False information',
  other: 'Other',
};

/** `reports/{reporterId}_{caseId}`: one person's word on one thing. No client can read it. */
export interface Report extends ReportTarget {
  id: string;
  reporterId: string;
  reason: ReportReason;
  note: string;
  createdAt: number;
  /** Set by the server once the report counts in its case. */
  caseId?: string;
}

export function caseIdOf({ targetType, targetId }: ReportTarget): string {
  return `${targetType}_${targetId}`;
}

export function reportPath(reporterId: string, target: ReportTarget): string {
  return `reports/${reporterId}_${caseIdOf(target)}`;
}
