import { markId } from '@/domain/marks';
import { DAY_MS } from '@/domain/time';

export const MUTE_KINDS = ['word', 'hashtag', 'person', 'source'] as const;

/** Mutes share the circle's 1 MiB with follows and blocks. At these caps they take under 90 kB of it. */
export const MAX_MUTES = 200;
export const MAX_MUTE_BYTES = 300;

export const MUTE_SPANS = { day: DAY_MS, week: 7 * DAY_MS, forGood: null } as const;

export type MuteKind = (typeof MUTE_KINDS)[number];
export type MuteSpan = keyof typeof MUTE_SPANS;

export interface MuteTarget {
  kind: MuteKind;
  /** A word or phrase as it was typed, a hashtag without its sign, a person's id, or a publisher's domain. */
  value: string;
}

/** `mutes/{userId}_{id}`, which also holds its `userId`. */
export interface Mute extends MuteTarget {
  id: string;
  /** Null is for good. */
  until: number | null;
}

export const mutePath = (userId: string, id: string): string => `mutes/${markId(userId, id)}`;

export const isInForce = ({ until }: Mute, now: number): boolean => until === null || now < until;
