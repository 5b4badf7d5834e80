import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { Refusal } from '@/domain/refusal';
import { deleteStorySchema } from '@/domain/stories/calls';
import { deleteMatching, inPages } from '@/functions/src/core/documents';
import type { Callable, ServerContext } from '@/functions/src/core/feature';
import { queueRemoval } from '@/functions/src/media/removals';

import { refreshRings } from './rings';
import { readStory, viewsOf } from './stored';

/** The status changes first: from then on the rules accept no new view, so none is left behind. */
async function takeDown(ctx: ServerContext, storyId: string): Promise<void> {
  const { db } = ctx;
  await db.runTransaction(async (tx) => {
    const story = await readStory(db, storyId, tx);
    if (!story || story.status === 'removed') return;
    tx.update(db.doc(`stories/${storyId}`), { status: 'removed' });
    queueRemoval(ctx, tx, story.mediaKey);
    refreshRings(db, tx, story.authorId);
  });
  await deleteMatching(viewsOf(db, storyId));
}

/** Each document goes last, so a run that is cut off leaves the next one something to find. */
async function eraseMatching(ctx: ServerContext, stories: Query): Promise<void> {
  for await (const page of inPages(stories)) {
    await pMap(page, ({ id, ref }) => takeDown(ctx, id).then(() => ref.delete()), { concurrency: 16 });
  }
}

export const deleteStory: Callable<'deleteStory'> = {
  access: 'member',
  input: deleteStorySchema,
  async run(ctx, uid, { storyId }) {
    const story = await readStory(ctx.db, storyId);
    if (!story) return null;
    if (story.authorId !== uid) throw new Refusal('permission-denied', 'You can only delete your own Story.');
    await takeDown(ctx, storyId);
    return null;
  },
};

export function expireStories(ctx: ServerContext): Promise<void> {
  return eraseMatching(ctx, ctx.db.collection('stories').where('expiresAt', '<=', new Date(ctx.clock.now())));
}

export async function eraseStoriesOf(ctx: ServerContext, uid: string): Promise<void> {
  await eraseMatching(ctx, ctx.db.collection('stories').where('authorId', '==', uid));
  await deleteMatching(ctx.db.collection('storyViews').where('viewerId', '==', uid));
  await deleteMatching(ctx.db.collection('storyRings').where('viewerId', '==', uid));
}
