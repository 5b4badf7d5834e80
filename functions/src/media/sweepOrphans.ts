import pMap from 'p-map';

import { ORPHAN_AFTER_MS } from '@/domain/media/limits';
import { HOUR_MS } from '@/domain/time';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import type { StoredMedia } from '@/functions/src/core/services';

import { removeMedia } from './removals';

const CURSOR = 'mediaSweep/cursor';
/** A backlog is taken in stretches, so that a run which is cut off keeps most of its progress. */
const STRETCH_MS = 6 * HOUR_MS;

async function removeIfUnused(ctx: ServerContext, { key, kind }: StoredMedia): Promise<void> {
  const answers = await Promise.all(ctx.features.flatMap(({ usesMedia }) => usesMedia?.[kind]?.(ctx, key) ?? []));
  // A kind that no feature answers for is kept: silence is no proof that a file is unused.
  if (answers.length > 0 && !answers.includes(true)) await removeMedia(ctx, key);
}

/**
 * Deletes uploads that were never attached to anything. Each file is looked at once, when it comes of age, so the cost
 * follows new uploads. Whatever drops a key later must call `queueRemoval` or `removeMedia`.
 */
export async function sweepOrphans(ctx: ServerContext): Promise<void> {
  if (!ctx.media) return;
  const ofAge = ctx.clock.now() - ORPHAN_AFTER_MS;
  let sweptTo = (await readDoc<{ sweptTo: number }>(ctx.db, CURSOR))?.sweptTo;
  while (sweptTo === undefined || sweptTo < ofAge) {
    const uploadedBefore: number = sweptTo === undefined ? ofAge : Math.min(ofAge, sweptTo + STRETCH_MS);
    const files = ctx.media.list({ uploadedFrom: sweptTo, uploadedBefore });
    await pMap(files, (file) => removeIfUnused(ctx, file), { concurrency: 16 });
    await ctx.db.doc(CURSOR).set({ sweptTo: new Date(uploadedBefore) });
    sweptTo = uploadedBefore;
  }
}
