import type { Query, Transaction } from 'firebase-admin/firestore';

import { auditLogSchema, type StaffCursor, type StaffPage } from '@/domain/moderation/calls';
import type { AuditEntry } from '@/domain/moderation/case';
import type { Callable, ServerContext } from '@/functions/src/core/feature';

import { readStaffPage } from './staffPage';

/** Logs an action in the transaction that takes it, so that neither exists without the other. Returns the entry's id. */
export function logAction(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  tx: Transaction,
  entry: Omit<AuditEntry, 'id' | 'createdAt'>,
): string {
  const ref = db.collection('auditLog').doc();
  tx.create(ref, { ...entry, createdAt: new Date(clock.now()) });
  return ref.id;
}

export function readAuditPage(entries: Query, cursor: StaffCursor | null): Promise<StaffPage<AuditEntry>> {
  return readStaffPage(entries, cursor, {
    by: 'createdAt',
    direction: 'desc',
    peopleIn: ({ staffId, userId }: AuditEntry) => [staffId, userId],
  });
}

export const listAuditLog: Callable<'listAuditLog'> = {
  access: 'staff',
  input: auditLogSchema,
  run: ({ db }, _staffId, { cursor }) => readAuditPage(db.collection('auditLog'), cursor),
};
