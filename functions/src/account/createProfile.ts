import { createProfileSchema } from '@/domain/account/calls';
import { isOwnMediaKey } from '@/domain/media/media';
import { Refusal } from '@/domain/refusal';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';

import { readAccount } from './getAccount';
import { requireFreeHandle } from './handles';
import { writeNewAccount } from './newAccount';

export const createProfile: Callable<'createProfile'> = {
  access: 'signedIn',
  input: createProfileSchema,
  async run(ctx, uid, profile) {
    if (profile.photoKey !== null && !isOwnMediaKey(profile.photoKey, uid, 'avatar')) {
      throw new Refusal('permission-denied', 'That photo isn’t one of yours.');
    }
    await ctx.db.runTransaction(async (tx) => {
      // A repeat after a lost answer changes nothing, and a deleted account's token cannot bring it back.
      if (await readDoc(ctx.db, `accounts/${uid}`, tx)) return;
      await requireFreeHandle(ctx.db, tx, profile.handle);
      writeNewAccount(ctx, tx, uid, profile);
    });
    const account = await readAccount(ctx.db, uid);
    if (account?.standing.state !== 'active') throw new Refusal('permission-denied', 'This account has been closed.');
    return account;
  },
};
