import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { RATE_LIMITS } from '@/domain/limits';
import { NO_MEDIA_STORE } from '@/domain/media/limits';
import { byIdSchema, finishReelSchema, startReelSchema } from '@/domain/reels/calls';
import { ABANDONED_AFTER_MS, isUnfinished, type Reel, reelTags } from '@/domain/reels/reel';
import { Refusal } from '@/domain/refusal';
import { readAllowance } from '@/functions/src/core/allowance';
import { inPages, readDoc } from '@/functions/src/core/documents';
import type { Callable, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';
import { confirmUpload } from '@/functions/src/media/confirmUpload';

import { getReel } from './lists';

/** `abandonAt` is there only while the Reel is processing. */
type Upload = Reel & { abandonAt?: number };

async function readOwn(db: Firestore, tx: Transaction, uid: string, id: string): Promise<Reel | null> {
  const reel = await readDoc<Reel>(db, `reels/${id}`, tx);
  if (reel && reel.authorId !== uid) throw new Refusal('permission-denied', 'That Reel isn’t yours.');
  return reel;
}

/** Makes the Reel, as processing, before any byte is sent. Calling it again is the retry, and is free. */
export const startReel: Callable<'startReel'> = {
  access: 'writer',
  input: startReelSchema,
  async run(ctx, uid, { id, caption, topics, durationSec, portrait }) {
    const { db, clock } = ctx;
    if (!ctx.media) throw new Refusal('failed-precondition', NO_MEDIA_STORE);
    const ref = db.doc(`reels/${id}`);
    const attempt = {
      caption,
      tags: reelTags(caption, topics),
      durationSec,
      portrait,
      status: 'processing',
      abandonAt: new Date(clock.now() + ABANDONED_AFTER_MS),
    };

    await db.runTransaction(async (tx) => {
      const existing = await readOwn(db, tx, uid, id);
      if (existing) {
        if (isUnfinished(existing)) tx.update(ref, attempt);
        return;
      }
      const { retryAt, spend } = await readAllowance(ctx, tx, { uid, act: 'reel', itemId: id });
      if (retryAt !== null)
        throw new Refusal('resource-exhausted', `You can post ${RATE_LIMITS.reel.max} Reels a day.`, retryAt);
      spend();
      tx.create(ref, {
        ...attempt,
        authorId: uid,
        videoKey: null,
        thumbKey: null,
        likeCount: 0,
        commentCount: 0,
        createdAt: new Date(clock.now()),
      });
    });
    return getReel.run(ctx, uid, { id });
  },
};

/** A slow upload may have been given up on meanwhile, so a failed Reel can still finish. */
export const finishReel: Callable<'finishReel'> = {
  access: 'writer',
  input: finishReelSchema,
  async run(ctx, uid, { id, videoKey, thumbKey }) {
    const { db, clock } = ctx;
    await Promise.all([
      confirmUpload(ctx, { uid, key: videoKey, kind: 'reel', content: 'video' }),
      confirmUpload(ctx, { uid, key: thumbKey, kind: 'thumb', content: 'image' }),
    ]);
    await db.runTransaction(async (tx) => {
      const reel = await readOwn(db, tx, uid, id);
      if (!reel || reel.status === 'removed') throw new Refusal('not-found', 'That Reel has been deleted.');
      if (!isUnfinished(reel)) return;
      tx.update(db.doc(`reels/${id}`), {
        videoKey,
        thumbKey,
        status: 'ready',
        createdAt: new Date(clock.now()),
        abandonAt: FieldValue.delete(),
        ...touched(),
      });
    });
    return getReel.run(ctx, uid, { id });
  },
};

function failIf(db: Firestore, id: string, applies: (reel: Upload) => boolean): Promise<null> {
  return db.runTransaction(async (tx) => {
    const reel = await readDoc<Upload>(db, `reels/${id}`, tx);
    if (reel?.status === 'processing' && applies(reel))
      tx.update(db.doc(`reels/${id}`), { status: 'failed', abandonAt: FieldValue.delete() });
    return null;
  });
}

export const failReel: Callable<'failReel'> = {
  access: 'member',
  input: byIdSchema,
  run: ({ db }, uid, { id }) => failIf(db, id, ({ authorId }) => authorId === uid),
};

export async function failAbandonedReels({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  for await (const page of inPages(db.collection('reels').where('abandonAt', '<=', new Date(now)))) {
    for (const { id } of page) await failIf(db, id, ({ abandonAt = Infinity }) => abandonAt <= now);
  }
}
