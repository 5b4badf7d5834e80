import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { RATE_LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { createStorySchema } from '@/domain/stories/calls';
import { STORY_LIFE_MS } from '@/domain/stories/story';
import { readAllowance } from '@/functions/src/core/allowance';
import type { Callable } from '@/functions/src/core/feature';
import { confirmUpload } from '@/functions/src/media/confirmUpload';

import { refreshRings } from './rings';
import { readStory, storyIdOf } from './stored';

function overLimit(retryAt: number, now: number): Refusal {
  const wait = formatDistanceStrict(retryAt, now, { roundingMethod: 'ceil' });
  const message = `You can share ${RATE_LIMITS.story.max} Stories a day. Try again in ${wait}.`;
  return new Refusal('resource-exhausted', message, retryAt);
}

export const createStory: Callable<'createStory'> = {
  access: 'writer',
  input: createStorySchema,
  async run(ctx, uid, { mediaKey, durationSec }) {
    const { db } = ctx;
    const isVideo = durationSec !== null;
    await confirmUpload(ctx, { uid, key: mediaKey, kind: 'story', content: isVideo ? 'video' : 'image' });

    const id = storyIdOf(mediaKey);
    return db.runTransaction(async (tx) => {
      const existing = await readStory(db, id, tx);
      if (existing) return { id, expiresAt: existing.expiresAt };

      const now = ctx.clock.now();
      const { retryAt, spend } = await readAllowance(ctx, tx, { uid, act: 'story', itemId: id });
      if (retryAt !== null) throw overLimit(retryAt, now);

      const expiresAt = now + STORY_LIFE_MS;
      spend();
      tx.create(db.doc(`stories/${id}`), {
        authorId: uid,
        mediaKey,
        mediaType: isVideo ? 'video' : 'photo',
        durationSec,
        status: 'visible',
        createdAt: new Date(now),
        expiresAt: new Date(expiresAt),
      });
      refreshRings(db, tx, uid);
      return { id, expiresAt };
    });
  },
};
