import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { blockPath } from '@/domain/marks';
import { type Circle, EMPTY_CIRCLE } from '@/domain/people/circle';
import { createLens, type Lens } from '@/domain/people/lens';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

export async function readCircle(db: Firestore, uid: string, tx?: Transaction): Promise<Circle> {
  return { ...EMPTY_CIRCLE, ...(await readDoc<Partial<Circle>>(db, `circles/${uid}`, tx)) };
}

/** Whether either has blocked the other. It reads the blocks themselves, so it does not wait for a circle to catch up. */
export async function areBlocked(db: Firestore, a: string, b: string, tx?: Transaction): Promise<boolean> {
  const blocks = await (tx ?? db).getAll(db.doc(blockPath(a, b)), db.doc(blockPath(b, a)));
  return blocks.some(({ exists }) => exists);
}

export async function readLens({ db, clock }: ServerContext, uid: string): Promise<Lens> {
  return createLens(uid, await readCircle(db, uid), clock.now());
}
