import { z } from 'zod';

import type { Standing } from '@/domain/account/account';
import { BADGES, type User } from '@/domain/people/user';
import { idSchema, type NoInput, textSchema, timeSchema } from '@/domain/schemas';

import { type AuditEntry, type Case, CASE_STATUSES } from './case';
import { MAX_NOTE_CHARS, type Report, REPORT_REASONS } from './report';

const cursorSchema = z.object({ at: timeSchema, id: idSchema });
const noteSchema = textSchema(MAX_NOTE_CHARS);

export type StaffCursor = z.infer<typeof cursorSchema>;

export const auditLogSchema = z.object({ cursor: cursorSchema.nullable() });
export const listCasesSchema = auditLogSchema.extend({ status: z.enum(CASE_STATUSES) });
export const caseSchema = z.object({ caseId: idSchema });
export const decideCaseSchema = caseSchema.extend({
  decision: z.enum(['hide', 'restore', 'dismiss']),
  /** What the author is told, when hiding. */
  reason: z.enum(REPORT_REASONS).nullable(),
  note: noteSchema,
});
export const findAccountSchema = z.object({ handle: z.string().max(100) });
export const setSuspendedSchema = z.object({ userId: idSchema, suspended: z.boolean(), note: noteSchema });
export const setBadgeSchema = z.object({ userId: idSchema, badge: z.enum(BADGES).nullable() });

/** A page of a console list, with the people that it names. */
export interface StaffPage<Item> {
  items: Item[];
  users: User[];
  cursor: StaffCursor | null;
}

export interface AccountRecord {
  user: User;
  state: Standing['state'];
  isStaff: boolean;
  /** What staff have done to the account and its content, newest first. */
  history: StaffPage<AuditEntry>;
}

export interface CaseFile {
  case: Case;
  /** The newest ones. */
  reports: Report[];
  users: User[];
  author: AccountRecord;
  /** Null if there is no file, or it has since been deleted. */
  mediaUrl: string | null;
}

declare module '@/domain/calls' {
  interface Calls {
    getStaffProfile: { input: NoInput; output: User | null };
    listCases: { input: z.infer<typeof listCasesSchema>; output: StaffPage<Case> };
    getCase: { input: z.infer<typeof caseSchema>; output: CaseFile };
    decideCase: { input: z.infer<typeof decideCaseSchema>; output: null };
    findAccount: { input: z.infer<typeof findAccountSchema>; output: AccountRecord };
    setSuspended: { input: z.infer<typeof setSuspendedSchema>; output: null };
    setBadge: { input: z.infer<typeof setBadgeSchema>; output: null };
    listAuditLog: { input: z.infer<typeof auditLogSchema>; output: StaffPage<AuditEntry> };
  }
}
