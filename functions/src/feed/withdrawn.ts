import type { Firestore } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { distinct } from '@/domain/collections';
import { canChange } from '@/domain/events/report';
import { WITHDRAWN } from '@/functions/src/chirps/withdrawal';
import { readAmong, readDocs } from '@/functions/src/core/documents';

import type { Pool } from './pool';

/**
 * Those of a page's Chirps that are deleted or hidden although the pool has them as visible. Catching up can miss a write
 * that took very long to commit, and such text must never be served. This costs one read, where the Chirps would cost 20.
 */
export async function readJustWithdrawn(db: Firestore, ids: readonly string[]): Promise<Map<string, Chirp>> {
  const copies = await readAmong<{ id: string }>(db.collection(WITHDRAWN).select(), ids);
  const chirps = await readDocs<Chirp>(
    db,
    'chirps',
    copies.map(({ id }) => id),
  );
  return new Map(chirps.filter(({ status }) => status !== 'visible').map((chirp) => [chirp.id, chirp]));
}

/** Those of a device's saved Chirps that are deleted or hidden, however long ago. */
export async function readPlaceholders(db: Firestore, pool: Pool, ids: readonly string[]): Promise<Chirp[]> {
  const doubtful = ids.filter((id) => !pool.posts.has(id));
  const withStatus = (status: string): Promise<Chirp[]> =>
    readAmong(db.collection('chirps').where('status', '==', status), doubtful);
  return (await Promise.all(['removed', 'hidden'].map(withStatus))).flat();
}

/** Those of a device's saved Chirps that may have gained a correction, answers or an all-clear, as they stand now. */
export async function readChangeable(db: Firestore, pool: Pool, ids: readonly string[]): Promise<Chirp[]> {
  const chirps = distinct(ids.map((id) => pool.posts.get(id))).filter(canChange);
  const withdrawn = await readJustWithdrawn(
    db,
    chirps.map(({ id }) => id),
  );
  return chirps.map((chirp) => withdrawn.get(chirp.id) ?? chirp);
}
