import type { User } from '@/domain/people/user';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';
import { removeMedia } from '@/functions/src/media/removals';

/** A hidden profile's photo is still needed, since hiding can be undone. */
export async function usesPhoto({ db }: ServerContext, key: string): Promise<boolean> {
  const [uid] = key.split('/');
  // Both at one moment, since hiding and restoring move the key from one to the other.
  const profiles = await db.getAll(db.doc(`users/${uid}`), db.doc(`hiddenProfiles/${uid}`));
  return profiles.some((profile) => profile.get('photoKey') === key);
}

export const removeReplacedPhoto: Trigger<User> = {
  collection: 'users',
  async run(ctx, { before, after }) {
    const key = before?.photoKey;
    if (key && key !== after?.photoKey && !(await usesPhoto(ctx, key))) await removeMedia(ctx, key);
  },
};
