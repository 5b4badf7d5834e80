import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { distinct } from '@/domain/collections';
import type { StoryRing, StoryStub } from '@/domain/stories/rings';
import { rootReducer } from '@/lib/store/rootReducer';

interface StoriesState {
  rings: StoryRing[];
  seenIds: string[];
  /** Stories that have left their ring, so that an open viewer drops them too. */
  goneIds: string[];
}

const initialState: StoriesState = { rings: [], seenIds: [], goneIds: [] };

export const storyIdsIn = (rings: StoryRing[]): string[] => rings.flatMap(({ stories }) => stories.map(({ id }) => id));

const storiesSlice = createSlice({
  name: 'stories',
  initialState,
  reducers: {
    ringsChanged(state, { payload: rings }: PayloadAction<StoryRing[]>) {
      const present = new Set(storyIdsIn(rings));
      state.goneIds = [...state.goneIds, ...storyIdsIn(state.rings)].filter((id) => !present.has(id));
      state.rings = rings;
    },
    storiesSeen(state, { payload: ids }: PayloadAction<string[]>) {
      state.seenIds = distinct([...state.seenIds, ...ids]);
    },
    storyShared(state, { payload: { authorId, story } }: PayloadAction<{ authorId: string; story: StoryStub }>) {
      const ring = state.rings.find((each) => each.authorId === authorId);
      if (!ring) state.rings.push({ viewerId: authorId, authorId, stories: [story] });
      else if (!ring.stories.some(({ id }) => id === story.id)) ring.stories.push(story);
    },
    storyDeleted(state, { payload: storyId }: PayloadAction<string>) {
      state.goneIds.push(storyId);
      for (const ring of state.rings) ring.stories = ring.stories.filter(({ id }) => id !== storyId);
    },
  },
}).injectInto(rootReducer);

export const { ringsChanged, storiesSeen, storyShared, storyDeleted } = storiesSlice.actions;

export const selectAllRings = (state: object): StoryRing[] => storiesSlice.selectSlice(state).rings;
export const selectSeenIds = (state: object): string[] => storiesSlice.selectSlice(state).seenIds;
export const selectGoneIds = (state: object): string[] => storiesSlice.selectSlice(state).goneIds;
