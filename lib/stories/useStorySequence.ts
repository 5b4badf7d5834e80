import { useState } from 'react';

import { isLive, type ServedStory } from '@/domain/stories/story';
import { selectBlocksLens } from '@/lib/people/lens';
import { useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

import { selectSeen } from './rings';
import { selectGoneIds } from './storiesSlice';

interface StorySequence {
  /** Those that may still be shown: one that expires, is deleted or is blocked drops out even while on screen. */
  stories: ServedStory[];
  /** Into `stories`; -1 when the current one has dropped out and none follows it. */
  index: number;
  /** Goes up whenever a Story that has already played must start from its beginning. */
  rewinds: number;
  moveTo(story: ServedStory): void;
}

/** A place among one author's Stories, which starts at the first unseen. */
export function useStorySequence(served: readonly ServedStory[] = []): StorySequence {
  const seen = useAppSelector(selectSeen);
  const goneIds = useAppSelector(selectGoneIds);
  const lens = useAppSelector(selectBlocksLens);
  const [place, setPlace] = useState<ServedStory>();
  const [rewinds, setRewinds] = useState(0);
  const current = place ?? served.find(({ id }) => !seen.has(id)) ?? served[0];
  if (current !== place) setPlace(current);

  // They are in order of age, so the expired ones are the first few.
  const expired = useNow((now) => served.filter((story) => !isLive(story, now)).length);
  const stories = served.slice(expired).filter(({ id, authorId }) => !goneIds.includes(id) && lens({ authorId }));
  const exact = stories.findIndex(({ id }) => id === current?.id);
  const index = exact >= 0 ? exact : stories.findIndex(({ createdAt }) => current && createdAt >= current.createdAt);

  function moveTo(story: ServedStory): void {
    if (stories.indexOf(story) <= index) setRewinds(rewinds + 1);
    setPlace(story);
  }

  return { stories, index, rewinds, moveTo };
}
