import type { Badge } from '@/domain/people/user';

import type { ReportReason } from './report';
import type { ReportedContent, ReportTarget, ReportTargetType } from './target';

export const CASE_STATUSES = ['open', 'hidden', 'closed'] as const;

export type CaseStatus = (typeof CASE_STATUSES)[number];

/** `cases/{targetType}_{targetId}`: all the reports of one thing. */
export interface Case extends ReportTarget {
  id: string;
  authorId: string;
  status: CaseStatus;
  /** The thing as it was when reported. Null once its time is up, in a case that stays because it is hidden. */
  copy: ReportedContent | null;
  reportCount: number;
  reasons: ReportReason[];
  /** The audit entry of the latest decision, and the reason that the author was given. */
  ruling: { id: string; reason: ReportReason | null } | null;
  /** When it took its status. */
  since: number;
  /** When the copy and the reports are deleted. */
  expiresAt: number | null;
}

export const DECISIONS = {
  hide: { from: ['open', 'closed'], to: 'hidden' },
  restore: { from: ['hidden'], to: 'closed' },
  dismiss: { from: ['open'], to: 'closed' },
} as const;

export type Decision = keyof typeof DECISIONS;

export function mayDecide(decision: Decision, status: CaseStatus): boolean {
  return DECISIONS[decision].from.some((from) => from === status);
}

/** `auditLog/{id}`: one thing that staff did. Entries are never changed or deleted. */
export interface AuditEntry {
  id: string;
  action: Decision | 'suspend' | 'lift' | 'badge' | 'grant' | 'revoke';
  /** Null for the operator's command, and for a suspension that carried over. */
  staffId: string | null;
  /** Whose account or content it was. */
  userId: string;
  caseId?: string;
  targetType?: ReportTargetType;
  badge?: Badge | null;
  note: string;
  createdAt: number;
}
