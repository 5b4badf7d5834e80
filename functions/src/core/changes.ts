import {
  type CollectionReference,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { SECOND_MS } from '@/domain/time';

/** `changedAt` is stamped before its write commits, so a write can appear behind one with a later stamp, by this much. */
export const LATE_COMMIT_MS = 3 * SECOND_MS;

/** How far a collection's changes have been read. */
export interface Bookmark {
  /** Every change stamped up to here has been seen. */
  settledAt: number;
  /** The stamps of those seen after it, by document. */
  recent?: ReadonlyMap<string, Timestamp>;
}

function stampsIn({ docs }: QuerySnapshot): [string, Timestamp][] {
  return docs.map((doc) => [doc.id, doc.get('changedAt') as Timestamp]);
}

/**
 * The documents that have changed since `bookmark`. Reading the last seconds again on every request would cost each
 * change many times over, so they are only counted, and read again when the count shows that one was missed.
 */
export async function readChanges(
  collection: CollectionReference,
  bookmark: Bookmark,
): Promise<{ docs: QueryDocumentSnapshot[]; bookmark: Bookmark }> {
  const after = (stamp: Timestamp): Query => collection.where('changedAt', '>', stamp);
  const settled = Timestamp.fromMillis(bookmark.settledAt);
  const seen = [...(bookmark.recent ?? [])];
  const newest = seen.reduce((latest, [, stamp]) => (stamp > latest ? stamp : latest), settled);

  let snapshot = await after(newest).get();
  let stamps = [...new Map([...seen, ...stampsIn(snapshot)])];
  if (seen.length > 0) {
    const { count } = (await after(settled).where('changedAt', '<=', newest).count().get()).data();
    if (count > stamps.filter(([, stamp]) => stamp <= newest).length) {
      snapshot = await after(settled).get();
      stamps = stampsIn(snapshot);
    }
  }

  const settledAt = Math.max(bookmark.settledAt, snapshot.readTime.toMillis() - LATE_COMMIT_MS);
  const recent = new Map(stamps.filter(([, stamp]) => stamp > Timestamp.fromMillis(settledAt)));
  return { docs: snapshot.docs, bookmark: { settledAt, recent } };
}
