import { randomBytes } from 'node:crypto';

import { savePath } from '@/domain/marks';
import type { ReelForm } from '@/domain/reels/calls';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';

import { putSampleMedia, SAMPLE_CLIP_SEC } from './media';

const someId = (): string => randomBytes(10).toString('hex');

/** Posts one of the sample clips as a Reel, at the time of `ctx.clock`. */
export async function addReel(
  ctx: ServerContext,
  authorId: string,
  { clip = 'waves', caption = '', topics = [] }: Partial<ReelForm> & { clip?: string } = {},
): Promise<string> {
  const id = someId();
  await runCall(ctx, authorId, 'startReel', { id, caption, topics, durationSec: SAMPLE_CLIP_SEC, portrait: true });
  const videoKey = await putSampleMedia(ctx, authorId, 'reel', `clips/${clip}.mp4`);
  const thumbKey = await putSampleMedia(ctx, authorId, 'thumb', `clips/${clip}.jpg`);
  await runCall(ctx, authorId, 'finishReel', { id, videoKey, thumbKey });
  return id;
}

/** Writes what the app writes. The triggers admit it. */
export async function addComment(
  { db, clock }: ServerContext,
  authorId: string,
  reelId: string,
  text: string,
): Promise<string> {
  const id = someId();
  await db.doc(`reelComments/${id}`).set({ reelId, authorId, text, createdAt: new Date(clock.now()) });
  return id;
}

export async function addSave({ db, clock }: ServerContext, userId: string, reelId: string): Promise<void> {
  await db.doc(savePath(userId, reelId)).set({ userId, reelId, createdAt: new Date(clock.now()) });
}
