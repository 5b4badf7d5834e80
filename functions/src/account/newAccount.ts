import type { Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import type { User } from '@/domain/people/user';
import type { ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';
import { logAction } from '@/functions/src/moderation/audit';

export type NewProfile = Pick<User, 'handle' | 'displayName' | 'photoKey' | 'bio' | 'interests'>;

/** Writes the documents that make up an account. The transaction fails if the handle or the account exists. */
export function writeNewAccount(
  { db, clock }: ServerContext,
  tx: Transaction,
  uid: string,
  profile: NewProfile,
  state: Standing['state'] = 'active',
): void {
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
  tx.create(db.doc(`accounts/${uid}`), { state, pausedUntil: null });
  tx.create(db.doc(`circles/${uid}`), EMPTY_CIRCLE);
}

/**
 * For a sign-in whose last account was suspended. An account, unlike a refusal, shows where to appeal and gives staff
 * something to lift. Profiles are public, so it takes no name, bio or photo.
 */
export function writeSuspendedAccount(
  ctx: ServerContext,
  tx: Transaction,
  uid: string,
  { handle, interests }: NewProfile,
): void {
  writeNewAccount(ctx, tx, uid, { handle, interests, displayName: handle, bio: '', photoKey: null }, 'suspended');
  const note = 'Carried over from an earlier account with the same sign-in.';
  logAction(ctx, tx, { action: 'suspend', staffId: null, userId: uid, note });
}
