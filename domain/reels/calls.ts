import { z } from 'zod';

import type { Bundle } from '@/domain/bundle';
import { MAX_CHARS } from '@/domain/limits';
import { MAX_VIDEO_SEC } from '@/domain/media/limits';
import { type DatedCursor, datedCursorSchema, plainIdSchema, textSchema, topicSchema } from '@/domain/schemas';
import { TOPICS } from '@/domain/topics';

import type { ReelComment } from './reel';

/** One sitting ends after this many Reels. */
export const MAX_SERVED_REELS = 2000;

export const byIdSchema = z.object({ id: plainIdSchema });

const reelFormSchema = z.object({
  caption: textSchema(MAX_CHARS.caption),
  topics: z.array(topicSchema).max(TOPICS.length),
});
export const startReelSchema = reelFormSchema.extend({
  id: plainIdSchema,
  portrait: z.boolean(),
  durationSec: z.int().min(1).max(MAX_VIDEO_SEC.reel, `A Reel can be at most ${MAX_VIDEO_SEC.reel} seconds long.`),
});
export const finishReelSchema = byIdSchema.extend({ videoKey: z.string(), thumbKey: z.string() });

/** `served` is the cursor: the Reels already dealt with in this sitting. `rewatch` lets seen ones back in. */
export const recommendReelsSchema = z.object({
  served: z.array(plainIdSchema).max(MAX_SERVED_REELS),
  rewatch: z.boolean(),
});

const cursorSchema = datedCursorSchema.nullable();
export const pageOfSchema = byIdSchema.extend({ cursor: cursorSchema });
export const savedReelsSchema = z.object({ cursor: cursorSchema });

export type ReelForm = z.infer<typeof reelFormSchema>;

export interface ReelPage<Cursor = DatedCursor, Item = string> {
  items: Item[];
  cursor: Cursor | null;
  bundle: Bundle;
}

type ById = z.infer<typeof byIdSchema>;

declare module '@/domain/calls' {
  interface Calls {
    startReel: { input: z.infer<typeof startReelSchema>; output: { bundle: Bundle } };
    finishReel: { input: z.infer<typeof finishReelSchema>; output: { bundle: Bundle } };
    failReel: { input: ById; output: null };
    deleteReel: { input: ById; output: null };
    getReel: { input: ById; output: { bundle: Bundle } };
    markReelSeen: { input: ById; output: null };
    recommendReels: { input: z.infer<typeof recommendReelsSchema>; output: ReelPage<string[]> };
    getAuthorReels: { input: z.infer<typeof pageOfSchema>; output: ReelPage };
    getSavedReels: { input: z.infer<typeof savedReelsSchema>; output: ReelPage };
    getReelComments: { input: z.infer<typeof pageOfSchema>; output: ReelPage<DatedCursor, ReelComment> };
    deleteReelComment: { input: ById; output: null };
  }
}
