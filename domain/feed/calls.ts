import { z } from 'zod';

import type { Bundle } from '@/domain/bundle';
import { idSchema, timeSchema } from '@/domain/schemas';

import { type FeedRow, SAVED_LISTS, SAVED_ROWS } from './row';

/** More than the server can hold to rank, so no real cursor reaches it. */
const MAX_CURSOR_ITEMS = 100_000;

const forYouCursorSchema = z.object({
  rankedAt: timeSchema,
  /** The row keys of every item placed so far, served or not. */
  order: z.array(z.string().max(320)).max(MAX_CURSOR_ITEMS),
  /** How many of them have been served. */
  position: z.number().int().min(0).max(MAX_CURSOR_ITEMS),
  /** Whether items remain that `order` has not placed yet. */
  partial: z.boolean(),
});

const followingCursorSchema = z.object({
  /** The last post looked at. */
  createdAt: timeSchema,
  id: idSchema,
  /** Chirps that a repost has brought already, so that neither an earlier repost nor the Chirp itself does again. */
  reposted: z.array(idSchema).max(MAX_CURSOR_ITEMS),
});

const sharedFields = {
  /** The `loadedAt` of the list on show. What arrived after it is new, and leads the first page. */
  newSince: timeSchema.optional(),
  /**
   * Asks for no rows, but for `newCount` and those of these Chirps that are withdrawn or may have changed. As a
   * function of its own, this would need a second copy of the pool.
   */
  check: z.object({ chirpIds: z.array(idSchema).max(SAVED_LISTS.length * SAVED_ROWS) }).optional(),
};

export const readFeedSchema = z.discriminatedUnion('section', [
  z.object({ section: z.literal('forYou'), cursor: forYouCursorSchema.nullish(), ...sharedFields }),
  z.object({ section: z.literal('following'), cursor: followingCursorSchema.nullish(), ...sharedFields }),
]);

export type FeedRequest = z.infer<typeof readFeedSchema>;
export type ForYouCursor = z.infer<typeof forYouCursorSchema>;
export type FollowingCursor = z.infer<typeof followingCursorSchema>;

export interface FeedPage {
  rows: FeedRow[];
  bundle: Bundle;
  /** The request for the page after this one, or null at the end. */
  next: FeedRequest | null;
  loadedAt: number;
  /** For a `check`: other people's items since `newSince`, counted up to one more than a page. */
  newCount: number;
}

declare module '@/domain/calls' {
  interface Calls {
    readFeed: { input: FeedRequest; output: FeedPage };
  }
}
