import { z } from 'zod';

import { MAX_VIDEO_SEC } from '@/domain/media/limits';
import { idSchema } from '@/domain/schemas';

import type { StoryStub } from './rings';
import type { ServedStory } from './story';

export const createStorySchema = z.object({
  mediaKey: z.string().max(300),
  /** Null for a photo. */
  durationSec: z
    .int()
    .min(1)
    .max(MAX_VIDEO_SEC.story, `A Story can be ${MAX_VIDEO_SEC.story} seconds at most.`)
    .nullable(),
});

export const getStoriesSchema = z.object({ authorId: idSchema });
export const deleteStorySchema = z.object({ storyId: idSchema });

declare module '@/domain/calls' {
  interface Calls {
    /** One upload makes one Story, so a repeat is harmless. */
    createStory: { input: z.infer<typeof createStorySchema>; output: StoryStub };
    /** Oldest first. Someone who may not see them gets none, just as if there were none. */
    getStories: { input: z.infer<typeof getStoriesSchema>; output: ServedStory[] };
    deleteStory: { input: z.infer<typeof deleteStorySchema>; output: null };
  }
}
