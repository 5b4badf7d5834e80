import { distinct } from '@/domain/collections';
import type { Subject } from '@/domain/people/lens';
import { hashtagsIn } from '@/domain/text/spans';
import { MINUTE_MS } from '@/domain/time';
import { type Topic, TOPICS } from '@/domain/topics';

export type ReelStatus = 'processing' | 'ready' | 'failed' | 'hidden' | 'removed';

/** `reels/{id}`. */
export interface Reel {
  id: string;
  authorId: string;
  videoKey: string | null;
  thumbKey: string | null;
  durationSec: number;
  /** A portrait video fills the screen; any other is shown whole. */
  portrait: boolean;
  caption: string;
  tags: string[];
  likeCount: number;
  commentCount: number;
  status: ReelStatus;
  createdAt: number;
}

export const REELS_PER_PAGE = 12;
const MAX_REEL_TAGS = 15;

/** An upload that has neither finished nor failed by then was abandoned. */
export const ABANDONED_AFTER_MS = 30 * MINUTE_MS;

export const isUnfinished = ({ status }: Reel): boolean => status === 'processing' || status === 'failed';

/** The chosen topics, then the caption's hashtags. */
export function reelTags(caption: string, topics: readonly Topic[]): string[] {
  return distinct([...topics, ...hashtagsIn(caption)]).slice(0, MAX_REEL_TAGS);
}

export function reelTopics({ tags }: Reel): Topic[] {
  return TOPICS.filter((topic) => tags.includes(topic));
}

export function reelSubject({ authorId, caption, tags }: Reel): Subject {
  return { authorId, text: [caption, ...tags].join(' #') };
}

/** `reelComments/{id}` once the server has admitted it; before that it has no `status`. */
export interface ReelComment {
  id: string;
  reelId: string;
  authorId: string;
  /** Empty unless the comment is visible. */
  text: string;
  likeCount: number;
  status: 'visible' | 'hidden' | 'removed';
  createdAt: number;
}
