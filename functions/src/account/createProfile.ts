import { createProfileSchema } from '@/domain/account/calls';
import { isOwnMediaKey } from '@/domain/media/media';
import { Refusal } from '@/domain/refusal';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { isAnySuspended } from '@/functions/src/moderation/suspendedSignIns';

import { readAccount } from './getAccount';
import { requireFreeHandle } from './handles';
import { writeNewAccount, writeSuspendedAccount } from './newAccount';
import { signInHashesOf } from './signIns';

export const createProfile: Callable<'createProfile'> = {
  access: 'signedIn',
  input: createProfileSchema,
  async run(ctx, uid, profile) {
    if (profile.photoKey !== null && !isOwnMediaKey(profile.photoKey, uid, 'avatar')) {
      throw new Refusal('permission-denied', 'That photo isn’t one of yours.');
    }
    const signIns = await signInHashesOf(ctx, uid);
    await ctx.db.runTransaction(async (tx) => {
      // A repeat after a lost answer changes nothing, and a deleted account's token cannot bring it back.
      if (await readDoc(ctx.db, `accounts/${uid}`, tx)) return;
      // A client can unlink its provider, which would otherwise hide a suspension.
      if (signIns.length === 0) throw new Refusal('permission-denied', 'Sign out and sign in again to continue.');
      await requireFreeHandle(ctx.db, tx, profile.handle);
      if (await isAnySuspended(ctx.db, tx, signIns)) writeSuspendedAccount(ctx, tx, uid, profile);
      else writeNewAccount(ctx, tx, uid, profile);
    });
    const account = await readAccount(ctx.db, uid);
    if (!account || account.standing.state === 'deleted') {
      throw new Refusal('permission-denied', 'This account has been closed.');
    }
    return account;
  },
};
