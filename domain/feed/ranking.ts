import type { NewsCluster } from '@/domain/news/news';
import { newestFirst } from '@/domain/order';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';

/** For you takes its items from this long ago. */
export const FEED_WINDOW_MS = 48 * HOUR_MS;
export const HALF_LIFE_MS = 6 * HOUR_MS;
export const INTEREST_BOOST = 1.5;
export const FOLLOW_BOOST = 2;
export const LIKES_PER_REPOST = 2;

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

/** What was true of an item and its viewer when it was ranked. Counts and tastes move on, so the explanation needs it. */
export interface RankFacts extends Pick<Rankable, 'likeCount' | 'repostCount'> {
  at: number;
  ageMs: number;
  /** Those of its topics that were among the viewer's interests. */
  interests: Topic[];
  followed: boolean;
}

/** Why an item stands where it does. A boost that does not apply is 1. */
export interface RankFactors {
  recency: number;
  engagement: number;
  interest: number;
  follow: number;
  /** The product of the four. */
  score: number;
  facts: RankFacts;
}

export function rankFactors(item: Rankable, taste: Taste, now: number): RankFactors {
  const facts: RankFacts = {
    at: now,
    ageMs: Math.max(0, now - item.createdAt),
    likeCount: item.likeCount,
    repostCount: item.repostCount,
    interests: item.topics.filter((topic) => taste.interests.has(topic)),
    followed: item.authorId !== null && taste.following.has(item.authorId),
  };
  const recency = 0.5 ** (facts.ageMs / HALF_LIFE_MS);
  const engagement = 1 + Math.log(1 + facts.likeCount + LIKES_PER_REPOST * facts.repostCount);
  const interest = facts.interests.length > 0 ? INTEREST_BOOST : 1;
  const follow = facts.followed ? FOLLOW_BOOST : 1;
  return { recency, engagement, interest, follow, score: recency * engagement * interest * follow, facts };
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
