import type { Transaction } from 'firebase-admin/firestore';

import type { User } from '@/domain/people/user';
import { readDoc } from '@/functions/src/core/documents';
import type { Moderated, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

/** `hiddenProfiles/{uid}`. While it exists, the rules refuse the owner's edits. */
type HiddenProfile = Pick<User, 'displayName' | 'bio' | 'photoKey'>;

export const hiddenProfilePath = (uid: string): string => `hiddenProfiles/${uid}`;

const hideablePart = ({ displayName, bio, photoKey }: HiddenProfile): HiddenProfile => ({ displayName, bio, photoKey });

async function readProfile(
  { db }: ServerContext,
  uid: string,
  tx?: Transaction,
): Promise<{ user: User | null; hidden: HiddenProfile | null }> {
  const user = await readDoc<User>(db, `users/${uid}`, tx);
  return { user: user?.deleted ? null : user, hidden: await readDoc(db, hiddenProfilePath(uid), tx) };
}

/** Hiding a profile takes down its name, bio and photo. The account goes on under its handle. */
export const moderatedProfile: Moderated = {
  async capture(ctx, uid) {
    const { user, hidden } = await readProfile(ctx, uid);
    if (!user) return null;
    const { displayName, bio, photoKey } = hidden ?? user;
    return {
      authorId: uid,
      text: `${displayName} (@${user.handle})\n${bio}`.trim(),
      media: photoKey ? { key: photoKey, type: 'image' } : null,
      createdAt: user.createdAt,
      context: [],
    };
  },

  hide: (ctx, uid) =>
    ctx.db.runTransaction(async (tx) => {
      const { user, hidden } = await readProfile(ctx, uid, tx);
      if (!user || hidden) return;
      tx.create(ctx.db.doc(hiddenProfilePath(uid)), hideablePart(user));
      tx.update(ctx.db.doc(`users/${uid}`), { displayName: user.handle, bio: '', photoKey: null, ...touched() });
    }),

  restore: (ctx, uid) =>
    ctx.db.runTransaction(async (tx) => {
      const { user, hidden } = await readProfile(ctx, uid, tx);
      if (user && hidden) tx.update(ctx.db.doc(`users/${uid}`), { ...hideablePart(hidden), ...touched() });
      tx.delete(ctx.db.doc(hiddenProfilePath(uid)));
    }),
};
