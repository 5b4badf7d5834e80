import { isLive, type Story } from './story';

export type StoryStub = Pick<Story, 'id' | 'expiresAt'>;

/**
 * `storyRings/{viewerId}_{authorId}`: the server's note to one person that an author has Stories. It leads to no media.
 * One listener on these draws the row, however many people the viewer follows.
 */
export interface StoryRing {
  viewerId: string;
  authorId: string;
  /** Oldest first. */
  stories: StoryStub[];
}

export type RingState = 'unseen' | 'seen' | 'none';

export function ringState(ring: StoryRing | undefined, seen: ReadonlySet<string>, now: number): RingState {
  const live = ring?.stories.filter((story) => isLive(story, now)) ?? [];
  if (live.length === 0) return 'none';
  return live.every(({ id }) => seen.has(id)) ? 'seen' : 'unseen';
}

/** The authors who have a live Story: those with an unseen one first, and in each group the latest to post first. */
export function orderRings(rings: readonly StoryRing[], seen: ReadonlySet<string>, now: number): string[] {
  const latest = (ring: StoryRing): number => ring.stories.at(-1)?.expiresAt ?? 0;
  const newestFirst = [...rings].sort((a, b) => latest(b) - latest(a));
  const those = (state: RingState): StoryRing[] => newestFirst.filter((ring) => ringState(ring, seen, now) === state);
  return [...those('unseen'), ...those('seen')].map(({ authorId }) => authorId);
}
