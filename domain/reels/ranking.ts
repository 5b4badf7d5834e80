import { DAY_MS } from '@/domain/time';

import type { Reel } from './reel';

/** A watched Reel is not recommended again for this long. */
export const SEEN_FOR_MS = 7 * DAY_MS;

/** A like is recent on its own UTC day and the six after it. */
const RECENT_DAYS = 7;

/** What ranking needs of a ready Reel. */
export interface ReelCard extends Pick<Reel, 'id' | 'authorId' | 'tags' | 'createdAt'> {
  /** Likes that still stand, by the `likeDay` on which they were given. */
  likesByDay?: Record<string, number>;
}

/** `users/{uid}/private/reels`, which the server keeps. */
export interface ReelHistory {
  savedIds: string[];
  /** When each Reel was last watched. */
  seenAt: Record<string, number>;
}

export const likeDay = (time: number): string => `day${Math.floor(time / DAY_MS)}`;

export function recentDays(now: number): string[] {
  return Array.from({ length: RECENT_DAYS }, (_, daysAgo) => likeDay(now - daysAgo * DAY_MS));
}

/** Unseen Reels, by how many of their tags are interests or tags of saved Reels, then by recent likes, then newest first. */
export function recommend(
  cards: readonly ReelCard[],
  interests: readonly string[],
  { savedIds, seenAt }: ReelHistory,
  now: number,
): ReelCard[] {
  const saved = new Set(savedIds);
  const taste = new Set([...interests, ...cards.flatMap(({ id, tags }) => (saved.has(id) ? tags : []))]);
  const seen = new Set(Object.entries(seenAt).flatMap(([id, at]) => (now - at < SEEN_FOR_MS ? [id] : [])));
  const days = recentDays(now);
  return cards
    .filter(({ id }) => !seen.has(id))
    .map((card) => ({
      card,
      overlap: card.tags.filter((tag) => taste.has(tag)).length,
      likes: days.reduce((sum, day) => sum + (card.likesByDay?.[day] ?? 0), 0),
    }))
    .sort((a, b) => b.overlap - a.overlap || b.likes - a.likes || b.card.createdAt - a.card.createdAt)
    .map(({ card }) => card);
}
