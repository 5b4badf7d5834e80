import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { type Circle, EMPTY_CIRCLE } from '@/domain/people/circle';
import { readDoc } from '@/functions/src/core/documents';

export async function readCircle(db: Firestore, uid: string, tx?: Transaction): Promise<Circle> {
  return { ...EMPTY_CIRCLE, ...(await readDoc<Partial<Circle>>(db, `circles/${uid}`, tx)) };
}
