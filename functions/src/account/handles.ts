import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { changeHandleSchema } from '@/domain/account/calls';
import { handleProblem, handleTaken, normalizeHandle } from '@/domain/account/handle';
import type { User } from '@/domain/people/user';
import { Refusal } from '@/domain/refusal';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

/** Who has a handle, however it was typed. */
export async function ownerOfHandle(db: Firestore, typed: string): Promise<string | null> {
  const handle = normalizeHandle(typed);
  const claim = handleProblem(handle) ? null : await readDoc<{ uid: string }>(db, `handles/${handle}`);
  return claim?.uid ?? null;
}

/** Read inside the transaction that claims it, so that of two people racing for a handle exactly one gets it. */
export async function requireFreeHandle(db: Firestore, tx: Transaction, handle: string): Promise<void> {
  if (await readDoc(db, `handles/${handle}`, tx)) throw new Refusal('already-exists', handleTaken(handle));
}

export const changeHandle: Callable<'changeHandle'> = {
  access: 'writer',
  input: changeHandleSchema,
  run: ({ db }, uid, { handle }) =>
    db.runTransaction(async (tx) => {
      const user = await readDoc<User>(db, `users/${uid}`, tx);
      if (!user || user.deleted || user.handle === handle) return null;
      await requireFreeHandle(db, tx, handle);
      tx.create(db.doc(`handles/${handle}`), { uid });
      tx.delete(db.doc(`handles/${user.handle}`));
      tx.update(db.doc(`users/${uid}`), { handle, ...touched() });
      return null;
    }),
};
