import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';

import { putSampleMedia, SAMPLE_CLIP_SEC } from './media';

/** Shares a sample as a Story, at the time of `ctx.clock`. */
export async function addStory(
  ctx: ServerContext,
  authorId: string,
  sample = 'photos/harbour.jpg',
): Promise<{ id: string; expiresAt: number; mediaKey: string }> {
  const mediaKey = await putSampleMedia(ctx, authorId, 'story', sample);
  const durationSec = sample.endsWith('.mp4') ? SAMPLE_CLIP_SEC : null;
  return { ...(await runCall(ctx, authorId, 'createStory', { mediaKey, durationSec })), mediaKey };
}
