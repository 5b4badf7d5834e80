import type { Firestore, Query } from 'firebase-admin/firestore';

/**
 * Whether any of the queries for a file's key finds a document. They all see one moment, since hiding and restoring
 * move a key from one collection to another.
 */
export async function hasHolder(db: Firestore, holders: readonly Query[]): Promise<boolean> {
  const answers = await db.runTransaction((tx) => Promise.all(holders.map((query) => tx.get(query.limit(1)))), {
    readOnly: true,
  });
  return answers.some(({ empty }) => !empty);
}
