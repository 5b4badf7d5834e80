import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { readDoc } from './documents';

/** A counter: a document's path and a field. A counted document is never deleted, only emptied. */
export interface Counter {
  path: string;
  field: string;
}

/**
 * Spread into every server write that changes how a Chirp, cluster, Reel or user is shown or ranked. Instances that
 * keep those in memory ask only for what changed since they last looked.
 */
export function touched(): { changedAt: FieldValue } {
  return { changedAt: FieldValue.serverTimestamp() };
}

function missingFrom(counters: Counter[], others: Counter[]): Counter[] {
  return counters.filter(({ path, field }) => !others.some((other) => other.path === path && other.field === field));
}

/**
 * Makes the document at `sourcePath` count exactly once in each of `countersOf(source)`, and in none once it is gone.
 *
 * A marker records where it is counted now, so events may come twice or in any order. Counters are incremented without
 * being read, which keeps parallel calls from contending. `alongside` adds writes to the same transaction, when
 * something changed. Resolves to whether it did. Each source has one marker, so it must have one caller.
 */
export function syncTally<Source>(
  db: Firestore,
  sourcePath: string,
  countersOf: (source: Source) => Counter[],
  alongside?: (tx: Transaction, source: Source | null) => void,
): Promise<boolean> {
  const marker = db.collection('tallies').doc(sourcePath.replaceAll('/', ':'));
  return db.runTransaction(async (tx) => {
    const source = await readDoc<Source>(db, sourcePath, tx);
    const counted = (await readDoc<{ counters: Counter[] }>(db, marker.path, tx))?.counters ?? [];
    const wanted = source ? countersOf(source) : [];
    const steps = [
      ...missingFrom(wanted, counted).map((counter) => ({ ...counter, by: 1 })),
      ...missingFrom(counted, wanted).map((counter) => ({ ...counter, by: -1 })),
    ];
    if (steps.length === 0) return false;

    for (const { path, field, by } of steps)
      tx.update(db.doc(path), { [field]: FieldValue.increment(by), ...touched() });
    if (wanted.length > 0) tx.set(marker, { counters: wanted });
    else tx.delete(marker);
    alongside?.(tx, source);
    return true;
  });
}
