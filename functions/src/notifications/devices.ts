import { createHash } from 'node:crypto';

import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { deviceSchema } from '@/domain/notifications/calls';
import { readDoc, readQuery } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';

export const MAX_DEVICES = 10;

/** `pushTokens/{hash of the token}`, so a device has one owner at a time. */
interface PushToken {
  userId: string;
  token: string;
}

function tokenRef(db: Firestore, token: string): DocumentReference {
  return db.collection('pushTokens').doc(createHash('sha256').update(token).digest('hex'));
}

export function devicesOf(db: Firestore, userId: string): Query {
  return db.collection('pushTokens').where('userId', '==', userId).orderBy('seenAt', 'desc');
}

/** For a PushSender: where to reach a person. */
export async function pushTokensOf(db: Firestore, userId: string): Promise<string[]> {
  return (await readQuery<PushToken>(devicesOf(db, userId))).map(({ token }) => token);
}

export const registerDevice: Callable<'registerDevice'> = {
  // Someone who has no profile yet gets no pushes, but must still end those of the device's last user.
  access: 'signedIn',
  input: deviceSchema,
  async run({ db, clock }, userId, { token }) {
    const standing = await readDoc<Standing>(db, `accounts/${userId}`);
    if (!standing || standing.state === 'deleted') {
      await tokenRef(db, token).delete();
      return null;
    }
    await tokenRef(db, token).set({ userId, token, seenAt: new Date(clock.now()) });
    const surplus = (await pushTokensOf(db, userId)).slice(MAX_DEVICES);
    await Promise.all(surplus.map((oldToken) => tokenRef(db, oldToken).delete()));
    return null;
  },
};

export const forgetDevice: Callable<'forgetDevice'> = {
  access: 'signedIn',
  input: deviceSchema,
  run: ({ db }, userId, { token }) =>
    db.runTransaction(async (tx) => {
      const ref = tokenRef(db, token);
      if ((await readDoc<PushToken>(db, ref.path, tx))?.userId === userId) tx.delete(ref);
      return null;
    }),
};
