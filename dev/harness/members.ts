import { randomBytes } from 'node:crypto';

import { createLogin } from '@/dev/signIn/logins';
import { blockPath, followPath } from '@/domain/marks';
import type { User } from '@/domain/people/user';
import { type NewProfile, writeNewAccount } from '@/functions/src/account/newAccount';
import type { ServerContext } from '@/functions/src/core/feature';

export type Member = NewProfile & Pick<User, 'id'>;
export type MemberDetails = Partial<Member & Pick<User, 'badge'>>;

/** Makes an onboarded account with a login. Whatever is not given is made up, and unique. */
export async function addMember(ctx: ServerContext, details: MemberDetails = {}): Promise<Member> {
  const { id = `u${randomBytes(6).toString('hex')}`, badge, ...given } = details;
  const profile: NewProfile = {
    handle: id.toLowerCase(),
    displayName: id,
    photoKey: null,
    bio: '',
    interests: ['weather', 'community', 'science'],
    ...given,
  };
  await createLogin(ctx, id);
  await ctx.db.runTransaction(async (tx) => {
    writeNewAccount(ctx, tx, id, profile);
    if (badge) tx.update(ctx.db.doc(`users/${id}`), { badge });
  });
  return { id, ...profile };
}

/** Writes what the app writes. The triggers do the rest. */
export async function addFollow({ db, clock }: ServerContext, followerId: string, followeeId: string): Promise<void> {
  await db.doc(followPath(followerId, followeeId)).set({ followerId, followeeId, createdAt: new Date(clock.now()) });
}

export async function addBlock({ db, clock }: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  await db.doc(blockPath(blockerId, blockedId)).set({ blockerId, blockedId, createdAt: new Date(clock.now()) });
}
