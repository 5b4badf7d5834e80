import type { Transaction } from 'firebase-admin/firestore';

import { EMPTY_CIRCLE } from '@/domain/people/circle';
import type { User } from '@/domain/people/user';
import type { ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

export type NewProfile = Pick<User, 'handle' | 'displayName' | 'photoKey' | 'bio' | 'interests'>;

/** Writes the documents that make up an account. The transaction fails if the handle or the account exists. */
export function writeNewAccount({ db, clock }: ServerContext, tx: Transaction, uid: string, profile: NewProfile): void {
  const createdAt = new Date(clock.now());
  tx.create(db.doc(`handles/${profile.handle}`), { uid });
  tx.create(db.doc(`users/${uid}`), {
    ...profile,
    badge: null,
    followerCount: 0,
    followingCount: 0,
    deleted: false,
    createdAt,
    ...touched(),
  });
  tx.create(db.doc(`accounts/${uid}`), { state: 'active', pausedUntil: null });
  tx.create(db.doc(`circles/${uid}`), EMPTY_CIRCLE);
}
