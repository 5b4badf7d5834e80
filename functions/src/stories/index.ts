import type { Feature } from '@/functions/src/core/feature';

import { createStory } from './createStory';
import { deleteStory, eraseStoriesOf, expireStories } from './endStories';
import { getStories } from './getStories';
import { moderatedStory } from './moderatedStory';
import { onRoundMoved, ringOnFollow, ringsOnStanding } from './rings';
import { readStory, storyIdOf } from './stored';

export const stories: Feature = {
  calls: { createStory, getStories, deleteStory },
  triggers: { onRoundMoved, ringOnFollow, ringsOnStanding },
  jobs: { expireStories: { everyMinutes: 10, run: expireStories } },
  moderated: { story: moderatedStory },
  usesMedia: { story: async ({ db }, key) => (await readStory(db, storyIdOf(key))) !== null },
  erase: eraseStoriesOf,
};
