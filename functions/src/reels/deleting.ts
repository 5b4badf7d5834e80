import type { Firestore, Query } from 'firebase-admin/firestore';

import { byIdSchema } from '@/domain/reels/calls';
import type { Reel } from '@/domain/reels/reel';
import { Refusal } from '@/domain/refusal';
import { fromStored } from '@/domain/stored';
import { deleteMatching, inPages, readDoc } from '@/functions/src/core/documents';
import type { Callable, ServerContext } from '@/functions/src/core/feature';
import { queueRemoval } from '@/functions/src/media/removals';

import { readCommentOrHoldId, takeDown, type Withheld, WITHHELD } from './takeDown';

const authorOf = async (db: Firestore, reelId: string): Promise<string | undefined> =>
  (await readDoc<Reel>(db, `reels/${reelId}`))?.authorId;

export const deleteReel: Callable<'deleteReel'> = {
  access: 'member',
  input: byIdSchema,
  async run(ctx, uid, { id }) {
    if ((await authorOf(ctx.db, id)) !== uid)
      throw new Refusal('permission-denied', 'You can delete only your own Reels.');
    return takeDown(ctx, 'reels', id, 'removed');
  },
};

export const deleteReelComment: Callable<'deleteReelComment'> = {
  access: 'member',
  input: byIdSchema,
  async run(ctx, uid, { id }) {
    const comment = await readCommentOrHoldId(ctx, id, uid);
    if (!comment) return null;
    if (comment.authorId !== uid && (await authorOf(ctx.db, comment.reelId)) !== uid) {
      throw new Refusal('permission-denied', 'You can delete only your own comments, and those on your own Reels.');
    }
    return takeDown(ctx, 'reelComments', id, 'removed');
  },
};

async function purge(ctx: ServerContext, withheld: Query): Promise<void> {
  for await (const page of inPages(withheld)) {
    const batch = ctx.db.batch();
    for (const snapshot of page) {
      const { videoKey, thumbKey } = fromStored<Withheld>(snapshot).content;
      queueRemoval(ctx, batch, videoKey, thumbKey);
      batch.delete(snapshot.ref);
    }
    await batch.commit();
  }
}

export function purgeDeletedReels(ctx: ServerContext): Promise<void> {
  return purge(ctx, ctx.db.collection(WITHHELD).where('expiresAt', '<=', new Date(ctx.clock.now())));
}

export async function eraseReels(ctx: ServerContext, uid: string): Promise<void> {
  const { db } = ctx;
  for (const kind of ['reels', 'reelComments'] as const) {
    for await (const page of inPages(db.collection(kind).where('authorId', '==', uid))) {
      await Promise.all(page.map(({ id }) => takeDown(ctx, kind, id, 'removed')));
    }
  }
  await purge(ctx, db.collection(WITHHELD).where('authorId', '==', uid));
  await deleteMatching(db.collection('saves').where('userId', '==', uid));
}
