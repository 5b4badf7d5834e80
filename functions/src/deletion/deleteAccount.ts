import type { Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { DELETED_USER_NAME, type User } from '@/domain/people/user';
import { noInputSchema } from '@/domain/schemas';
import { signInHashesOf } from '@/functions/src/account/signIns';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';
import { suspendSignIns } from '@/functions/src/moderation/suspendedSignIns';

import { deleteSignIn, queueErasure } from './erasure';

/** The document stays, so that what remains of the person's has a name to show, and their counters can wind down. */
function emptyProfile({ db }: ServerContext, tx: Transaction, { id, handle }: User): void {
  tx.delete(db.doc(`handles/${handle}`));
  tx.update(db.doc(`users/${id}`), {
    handle: '',
    displayName: DELETED_USER_NAME,
    photoKey: null,
    bio: '',
    interests: [],
    badge: null,
    deleted: true,
    ...touched(),
  });
}

export const deleteAccount: Callable<'deleteAccount'> = {
  // A suspended person, and one who never finished onboarding, may leave too.
  access: 'signedIn',
  input: noInputSchema,
  async run(ctx, uid) {
    await ctx.db.runTransaction(async (tx) => {
      const user = await readDoc<User>(ctx.db, `users/${uid}`, tx);
      if (user?.deleted) return;
      const standing = await readDoc<Standing>(ctx.db, `accounts/${uid}`, tx);
      // The last chance to mark a sign-in that the suspension did not, such as one linked since.
      if (standing?.state === 'suspended') suspendSignIns(ctx.db, tx, await signInHashesOf(ctx, uid));
      if (user) emptyProfile(ctx, tx, user);
      tx.set(ctx.db.doc(`accounts/${uid}`), { state: 'deleted', pausedUntil: null });
      queueErasure(ctx, tx, uid);
    });
    await deleteSignIn(ctx, uid);
    return null;
  },
};
