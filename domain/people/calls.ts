import { z } from 'zod';

import type { Bundle } from '@/domain/bundle';
import { type DatedCursor, datedCursorSchema, idSchema, type NoInput } from '@/domain/schemas';

const MAX_HANDLE_INPUT = 100;

export const getProfileSchema = z.object({ handle: z.string().max(MAX_HANDLE_INPUT, 'That is not a handle.') });

export const otherPersonSchema = z.object({ userId: idSchema });

export const listBlockedSchema = z.object({ cursor: datedCursorSchema.nullable() });

export const listFollowsSchema = listBlockedSchema.extend({
  userId: idSchema,
  side: z.enum(['followers', 'following']),
});

export type FollowSide = z.infer<typeof listFollowsSchema>['side'];

export interface People {
  ids: string[];
  /** Holds the viewer's follow mark for each, as its `followerCount` reflects it. */
  bundle: Bundle;
}

export interface PeoplePage extends People {
  cursor: DatedCursor | null;
}

declare module '@/domain/calls' {
  interface Calls {
    /** `userId` is null when nobody has the handle. */
    getProfile: { input: z.infer<typeof getProfileSchema>; output: { userId: string | null; bundle: Bundle } };
    listFollows: { input: z.infer<typeof listFollowsSchema>; output: PeoplePage };
    listBlocked: { input: z.infer<typeof listBlockedSchema>; output: PeoplePage };
    suggestPeople: { input: NoInput; output: People };
    /** Does now what the trigger on a block would, and says whether a block remains in either direction. */
    settleBlock: { input: z.infer<typeof otherPersonSchema>; output: { blocked: boolean } };
  }
}
