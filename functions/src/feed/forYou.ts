import { chirpSubject } from '@/domain/chirps/subject';
import type { ForYouCursor } from '@/domain/feed/calls';
import { FEED_WINDOW_MS, rank, rankFactors } from '@/domain/feed/ranking';
import { type FeedRow, rowKey } from '@/domain/feed/row';
import { clusterSubject } from '@/domain/feed/subject';
import { PAGE_SIZE } from '@/domain/limits';

import { isNews, type Pool, type PooledItem } from './pool';
import { firstPassing, type Reading, type Selection } from './reading';

/** How many places are fixed at a time. The cursor carries them, so any instance can serve any page. */
export const PLACED_AT_ONCE = 500;

const rowOf = (item: PooledItem): FeedRow => ({ kind: isNews(item) ? 'news' : 'chirp', id: item.id });
const keyOf = (item: PooledItem): string => rowKey(rowOf(item));
const arrivalOf = (item: PooledItem): number => (isNews(item) ? item.arrivedAt : item.createdAt);

function itemWithKey(pool: Pool, key: string): PooledItem | undefined {
  const [kind, id = ''] = key.split(':');
  return kind === 'news' ? pool.news.get(id) : pool.posts.get(id);
}

function mayShow({ lens }: Reading, item: PooledItem): boolean {
  return lens(isNews(item) ? clusterSubject(item.cluster) : chirpSubject(item));
}

/** A repost is no item of its own: it counts in its Chirp's score, so the Chirp comes once. */
function candidates(pool: Pool, rankedAt: number): PooledItem[] {
  const chirps = [...pool.posts.values()].filter(({ repostOfId }) => repostOfId === null);
  return [...chirps, ...pool.news.values()].filter(({ createdAt }) => createdAt >= rankedAt - FEED_WINDOW_MS);
}

/** The best of what other people have added since `since`, best first. */
export function newForYou(reading: Reading, since: number, limit: number): PooledItem[] {
  const { pool, viewerId, taste, now } = reading;
  const arrivals = candidates(pool, now).filter((item) => arrivalOf(item) > since && item.authorId !== viewerId);
  return firstPassing(rank(arrivals, taste, now), limit, (item) => mayShow(reading, item));
}

/** Gives the next places to the best items that have none yet. Whatever came after the ranking waits for a refresh. */
function placeMore(reading: Reading, cursor: ForYouCursor): ForYouCursor {
  const { rankedAt, order } = cursor;
  const placed = new Set(order);
  const best = firstPassing(
    rank(candidates(reading.pool, rankedAt), reading.taste, rankedAt),
    PLACED_AT_ONCE,
    (item) =>
      (cursor.position === 0 || arrivalOf(item) <= rankedAt) && !placed.has(keyOf(item)) && mayShow(reading, item),
  );
  return { ...cursor, order: [...order, ...best.map(keyOf)], partial: best.length === PLACED_AT_ONCE };
}

/** Where a list begins. Someone who asked to see what is new since `newSince` gets that first. */
export function forYouStart(reading: Reading, newSince: number | undefined): ForYouCursor {
  const leading = newSince === undefined ? [] : newForYou(reading, newSince, PAGE_SIZE);
  return { rankedAt: reading.now, order: leading.map(keyOf), position: 0, partial: true };
}

export function selectForYou(reading: Reading, from: ForYouCursor): Selection {
  const runningOut = from.partial && from.order.length - from.position <= PAGE_SIZE;
  const cursor = runningOut ? placeMore(reading, from) : from;
  const leadingAsNew = from.position === 0 ? from.order.length : 0;

  const picks: Selection['picks'] = [];
  let { position } = cursor;
  for (const key of cursor.order.slice(position)) {
    if (picks.length === PAGE_SIZE) break;
    position += 1;
    const item = itemWithKey(reading.pool, key);
    if (!item || !mayShow(reading, item)) continue;
    const row: FeedRow = { ...rowOf(item), factors: rankFactors(item, reading.taste, cursor.rankedAt) };
    picks.push({ item, row: position <= leadingAsNew ? { ...row, onTop: 'new' } : row });
  }
  const hasMore = cursor.partial || position < cursor.order.length;
  return { picks, next: hasMore ? { section: 'forYou', cursor: { ...cursor, position } } : null };
}
