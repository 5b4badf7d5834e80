import { getStoriesSchema } from '@/domain/stories/calls';
import { HOUR_MS } from '@/domain/time';
import type { Callable } from '@/functions/src/core/feature';

import { isInAudience, readLiveStories, viewsOf } from './stored';

const URL_LIFE_MS = HOUR_MS;

export const getStories: Callable<'getStories'> = {
  access: 'member',
  input: getStoriesSchema,
  async run(ctx, uid, { authorId }) {
    const { db, clock, media } = ctx;
    if (!media || !(await isInAudience(db, uid, authorId))) return [];
    const live = await readLiveStories(ctx, authorId);
    return Promise.all(
      live.map(async ({ id, mediaKey, mediaType, createdAt, expiresAt }) => ({
        id,
        authorId,
        mediaType,
        createdAt,
        expiresAt,
        url: await media.urlFor(mediaKey, Math.min(expiresAt, clock.now() + URL_LIFE_MS)),
        viewCount: uid === authorId ? (await viewsOf(db, id).count().get()).data().count : null,
      })),
    );
  },
};
