import { checkSize, MAX_MEDIA_BYTES, NO_MEDIA_STORE, ORPHAN_AFTER_MS } from '@/domain/media/limits';
import { isOwnMediaKey, type MediaKind } from '@/domain/media/media';
import { Refusal } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';
import type { StoredMedia } from '@/functions/src/core/services';

/** Short of the sweep's age, so that a file can't be attached while the sweep is deciding to delete it. */
const ATTACH_WITHIN_MS = ORPHAN_AFTER_MS - HOUR_MS;

interface Claim {
  uid: string;
  key: string;
  kind: MediaKind;
  content: 'image' | 'video' | 'audio';
}

/** Refuses unless the file is the caller's own, has fully arrived, is what they say it is, and is within its limit. */
export async function confirmUpload(ctx: ServerContext, { uid, key, kind, content }: Claim): Promise<StoredMedia> {
  if (!ctx.media) throw new Refusal('failed-precondition', NO_MEDIA_STORE);
  if (!isOwnMediaKey(key, uid, kind)) throw new Refusal('permission-denied', 'That upload can’t be used here.');

  const file = await ctx.media.describe(key);
  if (!file || file.bytes === 0 || ctx.clock.now() - file.uploadedAt > ATTACH_WITHIN_MS) {
    throw new Refusal('not-found', 'The upload didn’t arrive. Try again.');
  }
  if (!file.mimeType.startsWith(`${content}/`)) {
    throw new Refusal('invalid-argument', `That upload holds no ${content}.`);
  }
  checkSize(file.bytes, MAX_MEDIA_BYTES[kind]);
  return file;
}
