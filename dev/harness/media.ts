import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';

import { saveFile } from '@/dev/media/disk';
import type { MediaKind } from '@/domain/media/media';
import type { ServerContext } from '@/functions/src/core/feature';
import { fromRoot } from '@/scripts/support/paths';

import type { MemoryMedia } from './memoryMedia';

/** The length of each clip in dev/media/samples/clips. */
export const SAMPLE_CLIP_SEC = 5;

const MIME_TYPES: Record<string, string> = { '.jpg': 'image/jpeg', '.mp4': 'video/mp4', '.m4a': 'audio/mp4' };

/** `name` is a path under dev/media/samples, such as `clips/balloons.mp4`. */
export const samplePath = (name: string): string => fromRoot('dev', 'media', 'samples', name);

/** Stores a sample as if its owner had uploaded it, in a world or on the running backend. Resolves to its key. */
export async function putSampleMedia(
  ctx: ServerContext,
  ownerId: string,
  kind: MediaKind,
  name: string,
): Promise<string> {
  const mimeType = MIME_TYPES[path.extname(name)];
  if (!mimeType) throw new Error(`${name} is not of a type that the app uploads.`);
  if (ctx.media && 'add' in ctx.media) {
    return (ctx.media as MemoryMedia).add(ownerId, kind, { mimeType, bytes: statSync(samplePath(name)).size });
  }
  return saveFile(ctx.clock, { ownerId, kind, mimeType }, createReadStream(samplePath(name)));
}
