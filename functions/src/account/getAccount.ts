import type { Firestore } from 'firebase-admin/firestore';

import type { AccountView, Standing } from '@/domain/account/account';
import type { User } from '@/domain/people/user';
import { noInputSchema } from '@/domain/schemas';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { readCircle } from '@/functions/src/people/circle';

export async function readAccount(db: Firestore, uid: string): Promise<AccountView | null> {
  const [user, standing, circle] = await Promise.all([
    readDoc<User>(db, `users/${uid}`),
    readDoc<Standing>(db, `accounts/${uid}`),
    readCircle(db, uid),
  ]);
  return user && standing ? { user, standing, circle } : null;
}

export const getAccount: Callable<'getAccount'> = {
  access: 'signedIn',
  input: noInputSchema,
  run: ({ db }, uid) => readAccount(db, uid),
};
