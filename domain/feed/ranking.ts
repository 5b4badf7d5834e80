import type { NewsCluster } from '@/domain/news/news';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';

import { newestFirst } from './order';

/** For you takes its items from this long ago. */
export const FEED_WINDOW_MS = 48 * HOUR_MS;
export const HALF_LIFE_MS = 6 * HOUR_MS;
export const INTEREST_BOOST = 1.5;
export const FOLLOW_BOOST = 2;
const LIKES_PER_REPOST = 2;

/** What the ranking looks at. A Chirp is one as it stands. */
export interface Rankable {
  authorId: string | null;
  topics: readonly Topic[];
  likeCount: number;
  repostCount: number;
  createdAt: number;
}

export interface Taste {
  interests: ReadonlySet<Topic>;
  following: ReadonlySet<string>;
}

/** Why an item stands where it does. A boost that does not apply is 1. */
export interface RankFactors {
  recency: number;
  engagement: number;
  interest: number;
  follow: number;
  /** The product of the four. */
  score: number;
}

export function rankFactors(item: Rankable, taste: Taste, now: number): RankFactors {
  const recency = 0.5 ** (Math.max(0, now - item.createdAt) / HALF_LIFE_MS);
  const engagement = 1 + Math.log(1 + item.likeCount + LIKES_PER_REPOST * item.repostCount);
  const interest = item.topics.some((topic) => taste.interests.has(topic)) ? INTEREST_BOOST : 1;
  const follow = item.authorId !== null && taste.following.has(item.authorId) ? FOLLOW_BOOST : 1;
  return { recency, engagement, interest, follow, score: recency * engagement * interest * follow };
}

/** An event is one item, as recent as its newest article. It has no author, likes or reposts. */
export function rankableCluster({ topics, latestAt }: NewsCluster): Rankable {
  return { authorId: null, topics, likeCount: 0, repostCount: 0, createdAt: latestAt };
}

/** Highest score first. Equal scores go newest first, and then by id. */
export function rank<Item extends Rankable & { id: string }>(
  items: readonly Item[],
  taste: Taste,
  now: number,
): Item[] {
  return items
    .map((item) => ({ item, score: rankFactors(item, taste, now).score }))
    .sort((a, b) => b.score - a.score || newestFirst(a.item, b.item))
    .map(({ item }) => item);
}
