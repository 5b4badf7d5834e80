import { createLens } from '@/domain/people/lens';
import type { User } from '@/domain/people/user';
import { MAX_SERVED_REELS, recommendReelsSchema } from '@/domain/reels/calls';
import { recommend } from '@/domain/reels/ranking';
import { type Reel, REELS_PER_PAGE } from '@/domain/reels/reel';
import { readDoc, readDocs } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { readCircle } from '@/functions/src/people/circle';

import { readCards } from './catalog';
import { readHistory } from './history';
import { present } from './lists';

export const recommendReels: Callable<'recommendReels'> = {
  access: 'member',
  input: recommendReelsSchema,
  async run(ctx, uid, { served, rewatch }) {
    const { db, clock } = ctx;
    const [cards, user, history, circle] = await Promise.all([
      readCards(ctx),
      readDoc<User>(db, `users/${uid}`),
      readHistory(db, uid),
      readCircle(db, uid),
    ]);
    const lens = createLens(uid, circle, clock.now());
    const dealtWith = new Set(served);
    const waiting = recommend(cards, user?.interests ?? [], rewatch ? { ...history, seenAt: {} } : history, clock.now())
      .filter(({ id, authorId }) => !dealtWith.has(id) && lens({ authorId }))
      .map(({ id }) => id);

    const next = waiting.slice(0, REELS_PER_PAGE);
    const cursor = [...served, ...next];
    const hasMore = waiting.length > next.length && cursor.length <= MAX_SERVED_REELS;
    return {
      ...(await present(db, uid, lens, await readDocs<Reel>(db, 'reels', next))),
      cursor: hasMore ? cursor : null,
    };
  },
};
