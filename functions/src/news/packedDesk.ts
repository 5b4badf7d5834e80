import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { cutIntoParts, packJson, unpackJson } from '@/functions/src/core/packedJson';

import { type DeskState, NewsDesk } from './desk/desk';

const PARTS = 'newsWindow';

interface Part {
  revision: number;
  bytes: Buffer;
}

/** The desk, and what is stored of it: gzipped JSON, cut into `newsWindow/0`, `newsWindow/1` and so on. */
export interface PackedDesk {
  desk: NewsDesk;
  revision: number;
  partCount: number;
}

export async function loadDesk(db: Firestore): Promise<PackedDesk> {
  // One query sees one moment, so the parts belong together.
  const { docs } = await db.collection(PARTS).get();
  const parts = docs.sort((a, b) => Number(a.id) - Number(b.id)).map((part) => part.data() as Part);
  if (!parts[0]) return { desk: new NewsDesk(), revision: 0, partCount: 0 };
  const state = unpackJson<DeskState>(parts.map(({ bytes }) => bytes));
  return { desk: new NewsDesk(state), revision: parts[0].revision, partCount: parts.length };
}

/**
 * Stores the desk and the writes of `alongside` as one commit. If another run has stored its own since this one was
 * loaded, nothing is written and the result is null.
 */
export function saveDesk(
  db: Firestore,
  loaded: PackedDesk,
  alongside: (tx: Transaction) => void,
): Promise<PackedDesk | null> {
  const parts = cutIntoParts(packJson(loaded.desk.state()));
  const revision = loaded.revision + 1;
  return db.runTransaction(async (tx) => {
    const [head] = await tx.getAll(db.doc(`${PARTS}/0`), { fieldMask: ['revision'] });
    if ((head?.get('revision') ?? 0) !== loaded.revision) return null;

    parts.forEach((bytes, index) => tx.set(db.doc(`${PARTS}/${index}`), { revision, bytes } satisfies Part));
    for (let index = parts.length; index < loaded.partCount; index++) tx.delete(db.doc(`${PARTS}/${index}`));
    alongside(tx);
    return { desk: loaded.desk, revision, partCount: parts.length };
  });
}
