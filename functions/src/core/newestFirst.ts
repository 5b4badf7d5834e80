import { FieldPath, type Query, Timestamp } from 'firebase-admin/firestore';

import type { DatedCursor } from '@/domain/schemas';
import { timestampParts } from '@/domain/stored';

import { readQuery } from './documents';

/** One page of a query, newest first. The cursor is null after the last. */
export async function readNewestFirst<Doc extends DatedCursor>(
  query: Query,
  after: DatedCursor | null,
  size: number,
): Promise<{ docs: Doc[]; cursor: DatedCursor | null }> {
  const ordered = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc').limit(size);
  const docs = await readQuery<Doc>(
    after ? ordered.startAfter(new Timestamp(...timestampParts(after.createdAt)), after.id) : ordered,
  );
  const last = docs[size - 1];
  return { docs, cursor: last ? { id: last.id, createdAt: last.createdAt } : null };
}
