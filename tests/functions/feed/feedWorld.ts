import { bulkLoad } from '@/dev/bench/suite';
import { chirpToLoad, type Loadable, readAllPages } from '@/dev/harness/feed';
import type { FeedPage, FeedRequest } from '@/domain/feed/calls';
import { MINUTE_MS } from '@/domain/time';
import { freshWorld } from '@/tests/support/world';

export const FOR_YOU = { section: 'forYou' } as const;
export const FOLLOWING = { section: 'following' } as const;

export const idsIn = (...pages: FeedPage[]) => pages.flatMap(({ rows }) => rows.map(({ id }) => id));
export const numbered = (count: number, prefix = 'c') => Array.from({ length: count }, (_, n) => `${prefix}${n}`);

/** A world whose member `viewer` reads the feeds. */
export function feedWorld() {
  const world = freshWorld();
  beforeEach(() => world.addMember({ id: 'viewer' }));

  const ago = (minutes: number) => world.clock.now() - minutes * MINUTE_MS;
  const load = (...documents: Loadable[]) => bulkLoad(world.db, documents);
  const chirp = (id: string, minutes: number, fields = {}) =>
    chirpToLoad({ id, authorId: 'ada', createdAt: ago(minutes), ...fields });
  return {
    world,
    ago,
    load,
    chirp,
    repost: (authorId: string, repostOfId: string, minutes: number) =>
      chirp(`${authorId}_${repostOfId}`, minutes, { authorId, repostOfId }),
    setCircle: (circle: object) => world.db.doc('circles/viewer').update(circle),
    page: (request: FeedRequest) => world.call('viewer', 'readFeed', request),
    pages: (request: FeedRequest | null, ctx = world.ctx) => readAllPages(ctx, 'viewer', request),
  };
}
