import type { NewsRef } from '@/domain/news/news';
import type { Place } from '@/domain/places/place';
import type { Topic } from '@/domain/topics';

export type ChirpStatus = 'visible' | 'hidden' | 'removed';

/** What an author appended to a Chirp, which itself never changes. */
export interface Correction {
  text: string;
  at: number;
}

/** `chirps/{id}` once the server has admitted it; before that it has no `status`. A repost has no text of its own. */
export interface Chirp {
  id: string;
  authorId: string;
  /** Empty unless the Chirp is visible. */
  text: string;
  hashtags: string[];
  /** The people whose handles it names. */
  mentionIds: string[];
  topics: Topic[];
  isReport: boolean;
  place: Place | null;
  replyToId: string | null;
  repostOfId: string | null;
  newsRef: NewsRef | null;
  correction?: Correction | null;
  /** The clusters on whose coverage pages it is: its article's, and those that it matches as a report. */
  eventIds?: string[];
  likeCount: number;
  replyCount: number;
  repostCount: number;
  /** A report's "I see it too" and "No longer true". */
  confirmCount?: number;
  disputeCount?: number;
  /** When a report's author gave the all-clear. */
  resolvedAt?: number;
  status: ChirpStatus;
  /** When its author pressed Post, which is earlier than `createdAt` if it waited in the outbox. */
  writtenAt: number;
  createdAt: number;
}

/** A row of a profile can cost five reads: a repost, its original, that one's author, and the viewer's two marks. */
export const AUTHOR_PAGE_SIZE = 9;
