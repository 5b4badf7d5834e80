import { MAX_CHARS } from '@/domain/limits';
import type { User } from '@/domain/people/user';
import { countGraphemes, firstGraphemes } from '@/domain/text/graphemes';
import { readDoc } from '@/functions/src/core/documents';
import type { Trigger } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

function isTooLong(user: User | null): user is User {
  return (
    user !== null &&
    (countGraphemes(user.displayName) > MAX_CHARS.displayName || countGraphemes(user.bio) > MAX_CHARS.bio)
  );
}

/** The app refuses text past its limits, but rules can only count bytes, so another client's is cut to size here. */
export const trimProfile: Trigger<User> = {
  collection: 'users',
  async run({ db }, { path, after }) {
    if (!isTooLong(after)) return;
    await db.runTransaction(async (tx) => {
      const user = await readDoc<User>(db, path, tx);
      if (!isTooLong(user)) return;
      const displayName = firstGraphemes(user.displayName, MAX_CHARS.displayName);
      tx.update(db.doc(path), { displayName, bio: firstGraphemes(user.bio, MAX_CHARS.bio), ...touched() });
    });
  },
};
