import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** It outlasts the account, so it holds nothing: that it exists is all that a new account needs to know. */
function markOf(db: Firestore, signInHash: string): DocumentReference {
  return db.doc(`suspendedSignIns/${signInHash}`);
}

export function suspendSignIns(db: Firestore, tx: Transaction, hashes: readonly string[]): void {
  for (const hash of hashes) tx.set(markOf(db, hash), {});
}

export function liftSignIns(db: Firestore, tx: Transaction, hashes: readonly string[]): void {
  for (const hash of hashes) tx.delete(markOf(db, hash));
}

export async function isAnySuspended(db: Firestore, tx: Transaction, hashes: readonly string[]): Promise<boolean> {
  const marks = await Promise.all(hashes.map((hash) => tx.get(markOf(db, hash))));
  return marks.some(({ exists }) => exists);
}
