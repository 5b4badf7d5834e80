import { markId } from '@/domain/marks';
import type { MediaType } from '@/domain/media/limits';
import { DAY_MS, SECOND_MS } from '@/domain/time';

export const STORY_LIFE_MS = DAY_MS;
export const PHOTO_SHOWN_MS = 5 * SECOND_MS;

/** `stories/{id}`. No client can read it: a function serves it, after checking the clock and the follow. */
export interface Story {
  id: string;
  authorId: string;
  mediaKey: string;
  mediaType: MediaType;
  durationSec: number | null;
  /** A removed Story has lost its file and views. Its document stays until it expires, so that a retry can't revive it. */
  status: 'visible' | 'hidden' | 'removed';
  createdAt: number;
  expiresAt: number;
}

export interface ServedStory extends Pick<Story, 'id' | 'authorId' | 'mediaType' | 'createdAt' | 'expiresAt'> {
  url: string;
  /** Only its author is told. */
  viewCount: number | null;
}

/** `storyViews/{viewerId}_{storyId}`. The viewer writes it, and only they and the Story's author can read it. */
export interface StoryView {
  id: string;
  storyId: string;
  viewerId: string;
  viewedAt: number;
}

export const storyViewPath = (viewerId: string, storyId: string): string => `storyViews/${markId(viewerId, storyId)}`;

export function isLive({ expiresAt }: Pick<Story, 'expiresAt'>, now: number): boolean {
  return now < expiresAt;
}
