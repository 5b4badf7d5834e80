import { followPath } from '@/domain/marks';
import { type Story, storyViewPath } from '@/domain/stories/story';
import type { Moderated, ServerContext } from '@/functions/src/core/feature';

import { refreshRings } from './rings';
import { readStory } from './stored';

function changeStatus({ db }: ServerContext, id: string, from: Story['status'], to: Story['status']): Promise<void> {
  return db.runTransaction(async (tx) => {
    const story = await readStory(db, id, tx);
    if (story?.status !== from) return;
    tx.update(db.doc(`stories/${id}`), { status: to });
    refreshRings(db, tx, story.authorId);
  });
}

export const moderatedStory: Moderated = {
  async capture({ db }, storyId, reporterId) {
    const story = await readStory(db, storyId);
    if (!story) return null;
    const { authorId, mediaKey, mediaType, status, createdAt } = story;
    // A view counts too, because people often block straight after reporting, and that ends the follow.
    const proofs = [followPath(reporterId, authorId), storyViewPath(reporterId, storyId)];
    if (!(await db.getAll(...proofs.map((path) => db.doc(path)))).some(({ exists }) => exists)) return null;

    const type = mediaType === 'photo' ? 'image' : 'video';
    return { authorId, text: '', media: status === 'removed' ? null : { key: mediaKey, type }, createdAt, context: [] };
  },
  hide: (ctx, storyId) => changeStatus(ctx, storyId, 'visible', 'hidden'),
  restore: (ctx, storyId) => changeStatus(ctx, storyId, 'hidden', 'visible'),
};
