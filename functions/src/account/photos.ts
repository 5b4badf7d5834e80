import type { User } from '@/domain/people/user';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';
import { removeMedia } from '@/functions/src/media/removals';

/** A hidden profile's photo is still needed, since hiding can be undone. */
export async function usesPhoto({ db }: ServerContext, key: string): Promise<boolean> {
  const [uid] = key.split('/');
  const profiles = await Promise.all(
    ['users', 'hiddenProfiles'].map((collection) => readDoc<Pick<User, 'photoKey'>>(db, `${collection}/${uid}`)),
  );
  return profiles.some((profile) => profile?.photoKey === key);
}

export const removeReplacedPhoto: Trigger<User> = {
  collection: 'users',
  async run(ctx, { before, after }) {
    const key = before?.photoKey;
    if (key && key !== after?.photoKey && !(await usesPhoto(ctx, key))) await removeMedia(ctx, key);
  },
};
