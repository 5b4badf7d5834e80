import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import type { FollowingCursor } from '@/domain/feed/calls';
import { newestFirst } from '@/domain/order';
import { PAGE_SIZE } from '@/domain/limits';

import { lookUpOriginals } from './lookUp';
import { olderPosts } from './olderPosts';
import { firstPassing, type Reading, type Selection } from './reading';

/** Posts that must be read cost the same whether shown or skipped, so after this many a page ends short. */
const MAX_POSTS_READ = 1.5 * PAGE_SIZE;

function pooledPosts({ pool, viewerId, taste }: Reading): Chirp[] {
  return [...pool.posts.values()]
    .filter(({ authorId }) => authorId === viewerId || taste.following.has(authorId))
    .filter(({ createdAt }) => createdAt >= pool.completeFrom)
    .sort(newestFirst);
}

/** The posts after `cursor`: from memory as far back as that is complete, and then from the database. */
async function* postsAfter(reading: Reading, cursor: FollowingCursor | null): AsyncGenerator<Chirp> {
  const { db, pool, viewerId, taste } = reading;
  const { completeFrom } = pool;
  yield* pooledPosts(reading).filter((post) => !cursor || newestFirst(cursor, post) < 0);
  yield* olderPosts(db, [viewerId, ...taste.following], completeFrom, cursor);
}

/** `chirp` is the post itself, or what it reposts. A repost of a deleted Chirp stays, as a placeholder. */
function mayShow({ lens }: Reading, post: Chirp, chirp: Chirp): boolean {
  return chirp.status !== 'hidden' && lens({ authorId: post.authorId }) && lens(chirpSubject(chirp));
}

/** Other people's posts since `since`, one for each Chirp. */
export function newInFollowing(reading: Reading, since: number, limit: number): Chirp[] {
  const arrivals = pooledPosts(reading).filter((post) => post.createdAt > since && post.authorId !== reading.viewerId);
  const byChirp = new Map(arrivals.map((post) => [post.repostOfId ?? post.id, post]));
  return firstPassing(byChirp.values(), limit, (post) => {
    const chirp = post.repostOfId ? reading.pool.originals.get(post.repostOfId) : post;
    return chirp !== undefined && mayShow(reading, post, chirp);
  });
}

/** Newest first. A Chirp comes once, at its newest repost. */
export async function selectFollowing(reading: Reading, cursor: FollowingCursor | null): Promise<Selection> {
  const { db, pool } = reading;
  const reposted = new Set(cursor?.reposted);
  const picks: Selection['picks'] = [];
  let postsRead = 0;

  for await (const post of postsAfter(reading, cursor)) {
    const { id, authorId, repostOfId, createdAt } = post;
    if (!reposted.has(repostOfId ?? id)) {
      const [chirp] = repostOfId ? await lookUpOriginals(db, pool, [post]) : [post];
      if (chirp && mayShow(reading, post, chirp)) {
        picks.push({
          item: chirp,
          row: { kind: 'chirp', id: chirp.id, ...(repostOfId && { repostedById: authorId }) },
        });
        reposted.add(chirp.id);
      }
    }
    // No repost is older than its Chirp, so the cursor can forget one that it has passed.
    reposted.delete(id);

    if (createdAt < pool.completeFrom) postsRead += 1;
    if (picks.length === PAGE_SIZE || postsRead === MAX_POSTS_READ)
      return { picks, next: { section: 'following', cursor: { id, createdAt, reposted: [...reposted] } } };
  }
  return { picks, next: null };
}
