import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const PAGE_SIZE = 20;

/** Text limits, in graphemes as `countGraphemes` counts them. */
export const MAX_CHARS = {
  chirp: 280,
  bio: 160,
  displayName: 50,
  caption: 300,
  comment: 300,
  message: 4000,
  groupName: 60,
} as const;

/** One grapheme can be any length, so text also has a byte cap: this many bytes for each grapheme of its limit. */
export const MAX_BYTES_PER_CHAR = 36;

export interface RateLimit {
  max: number;
  windowMs: number;
}

/** Rolling windows. The first four refuse the item; past any other, the account's writes pause. */
export const RATE_LIMITS = {
  chirp: { max: 30, windowMs: HOUR_MS },
  story: { max: 20, windowMs: DAY_MS },
  reel: { max: 10, windowMs: DAY_MS },
  newsPush: { max: 3, windowMs: DAY_MS },
  like: { max: 600, windowMs: HOUR_MS },
  repost: { max: 200, windowMs: HOUR_MS },
  message: { max: 300, windowMs: 5 * MINUTE_MS },
  follow: { max: 400, windowMs: HOUR_MS },
  comment: { max: 120, windowMs: HOUR_MS },
  report: { max: 60, windowMs: HOUR_MS },
} as const satisfies Record<string, RateLimit>;

export type RateLimitedAct = keyof typeof RATE_LIMITS;

/** Attempts made while online, after which a queued item shows as failed. */
export const MAX_SEND_FAILURES = 3;

/** How long staff can still see what was deleted, for a report that was begun before it went. */
export const DELETED_COPY_KEPT_MS = DAY_MS;
