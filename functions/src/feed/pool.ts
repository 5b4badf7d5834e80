import type { Chirp } from '@/domain/chirps/chirp';
import { FEED_WINDOW_MS, rank, type Rankable, type Taste } from '@/domain/feed/ranking';
import type { NewsCluster } from '@/domain/news/news';
import type { User } from '@/domain/people/user';

import type { Bookmark } from '@/functions/src/core/changes';

/** What an instance may spend on the pool, by `sizeOf`: about 50,000 items of the usual length. */
export const MAX_POOL_BYTES = 64_000_000;
/** An item's fields but for its text, with its share of the authors. */
const ITEM_BYTES = 1000;

const NO_TASTE: Taste = { interests: new Set(), following: new Set() };

export const WATCHED = ['chirps', 'clusters', 'users', 'undoneReposts'] as const;

export type Watched = (typeof WATCHED)[number];

export interface PooledNews extends Rankable {
  id: string;
  cluster: NewsCluster;
  /** When Wrenwire first had it, which can be well after it was published. */
  arrivedAt: number;
}

export type PooledItem = Chirp | PooledNews;

/** All that the feeds need of the last 48 hours. It is the same for every viewer. */
export interface Pool {
  /** Visible reposts, and visible Chirps that are not replies. */
  posts: Map<string, Chirp>;
  /** What those reposts point at, of any age and status. */
  originals: Map<string, Chirp>;
  news: Map<string, PooledNews>;
  /** The authors of the posts and originals. */
  users: Map<string, User>;
  /** No post made at or after this time is missing. */
  completeFrom: number;
  bookmarks: Record<Watched, Bookmark>;
}

export function emptyPool(completeFrom: number, settledAt: number): Pool {
  const bookmark = { settledAt };
  return {
    posts: new Map(),
    originals: new Map(),
    news: new Map(),
    users: new Map(),
    completeFrom,
    bookmarks: { chirps: bookmark, clusters: bookmark, users: bookmark, undoneReposts: bookmark },
  };
}

export function isNews(item: PooledItem): item is PooledNews {
  return 'cluster' in item;
}

export function holdAll<Item extends { id: string }>(held: Map<string, Item>, items: readonly Item[]): void {
  for (const item of items) held.set(item.id, item);
}

export function takeChirp(pool: Pool, chirp: Chirp): void {
  const belongs = chirp.status === 'visible' && chirp.replyToId === null;
  if (belongs) pool.posts.set(chirp.id, chirp);
  else pool.posts.delete(chirp.id);
  if (pool.originals.has(chirp.id)) pool.originals.set(chirp.id, chirp);
}

export function takeNews(pool: Pool, news: PooledNews): void {
  if (news.cluster.mergedInto === null) pool.news.set(news.id, news);
  else pool.news.delete(news.id);
}

function sizeOf(item: PooledItem): number {
  const { length } = isNews(item) ? item.cluster.title + item.cluster.summary : item.text;
  return ITEM_BYTES + 2 * length;
}

function keepOnly(held: Map<string, unknown>, ids: readonly (string | null)[]): void {
  const wanted = new Set(ids);
  for (const id of held.keys()) if (!wanted.has(id)) held.delete(id);
}

/**
 * Drops what has left the window, and past `maxBytes` what scores lowest without boosts. Decay multiplies all items
 * alike, so only a change can lift a dropped item again, and a change brings it back.
 */
export function trim(pool: Pool, now: number, maxBytes = MAX_POOL_BYTES): void {
  const windowStart = now - FEED_WINDOW_MS;
  pool.completeFrom = Math.max(pool.completeFrom, windowStart);
  let bytes = 0;
  for (const item of rank([...pool.posts.values(), ...pool.news.values()], NO_TASTE, now)) {
    if (item.createdAt >= windowStart) bytes += sizeOf(item);
    if (item.createdAt >= windowStart && bytes <= maxBytes) continue;
    if (isNews(item)) {
      pool.news.delete(item.id);
    } else {
      pool.posts.delete(item.id);
      pool.completeFrom = Math.max(pool.completeFrom, item.createdAt + 1);
    }
  }
  const posts = [...pool.posts.values()];
  keepOnly(
    pool.originals,
    posts.map(({ repostOfId }) => repostOfId),
  );
  keepOnly(
    pool.users,
    [...posts, ...pool.originals.values()].map(({ authorId }) => authorId),
  );
}
