import { FieldPath, type Query, Timestamp } from 'firebase-admin/firestore';

import { timestampParts } from '@/domain/stored';

import { readQuery } from './documents';

interface Dated {
  id: string;
  createdAt: number;
}

/** One page of a query, newest first. The cursor is null after the last. */
export async function readNewestFirst<Doc extends Dated>(
  query: Query,
  after: Dated | null,
  size: number,
): Promise<{ docs: Doc[]; cursor: Dated | null }> {
  const ordered = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc').limit(size);
  const docs = await readQuery<Doc>(
    after ? ordered.startAfter(new Timestamp(...timestampParts(after.createdAt)), after.id) : ordered,
  );
  const last = docs[size - 1];
  return { docs, cursor: last ? { id: last.id, createdAt: last.createdAt } : null };
}
