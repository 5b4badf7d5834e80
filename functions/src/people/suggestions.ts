import type { Standing } from '@/domain/account/account';
import { createLens } from '@/domain/people/lens';
import type { User } from '@/domain/people/user';
import { noInputSchema } from '@/domain/schemas';
import { readDocs, readQuery } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';

import { bundlePeople, readPeople } from './readPeople';

const CANDIDATES = 35;
const SUGGESTIONS = 10;

/** Of the most followed accounts with one of the viewer's interests, those that share the most. */
export const suggestPeople: Callable<'suggestPeople'> = {
  access: 'member',
  input: noInputSchema,
  async run({ db, clock }, uid) {
    const seen = await readPeople(db, uid, [uid]);
    const interests = seen.users[0]?.interests ?? [];
    if (interests.length === 0) return { ids: [], bundle: {} };

    const alike = db.collection('users').where('interests', 'array-contains-any', interests);
    const candidates = await readQuery<User>(alike.orderBy('followerCount', 'desc').limit(CANDIDATES));
    const lens = createLens(uid, seen.circle, clock.now());
    const shared = (user: User): number => user.interests.filter((topic) => interests.includes(topic)).length;
    const best = candidates
      .filter(
        ({ id, deleted }) => id !== uid && !deleted && !seen.circle.following.includes(id) && lens({ authorId: id }),
      )
      .sort((a, b) => shared(b) - shared(a))
      .slice(0, SUGGESTIONS);

    const ids = best.map(({ id }) => id);
    const standings = await readDocs<Standing & { id: string }>(db, 'accounts', ids);
    const active = standings.filter(({ state }) => state === 'active').map(({ id }) => id);
    return bundlePeople({ ...seen, users: best.filter(({ id }) => active.includes(id)) });
  },
};
