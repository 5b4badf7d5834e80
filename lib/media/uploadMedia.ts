import { checkSize, MAX_MEDIA_BYTES, NO_MEDIA_STORE } from '@/domain/media/limits';
import type { MediaKind } from '@/domain/media/media';
import { Refusal } from '@/domain/refusal';
import { SECOND_MS } from '@/domain/time';
import type { MediaFile, MediaStore, UploadOptions } from '@/lib/services/mediaStore';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import type { AppThunk } from '@/lib/store/store';

export const UPLOAD_NEEDS_CONNECTION = 'You’re offline. Uploads need a connection, so try again when you’re back.';
const UPLOAD_FAILED = 'The upload didn’t finish. Check your connection and try again.';

const STALLED_AFTER_MS = 60 * SECOND_MS;

/** A large file may rightly take minutes, so the limit is on standing still. */
async function uploadUnlessStalled(
  store: MediaStore,
  file: MediaFile,
  kind: MediaKind,
  { onProgress, signal }: UploadOptions,
): Promise<string> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  let watchdog = setTimeout(abort, STALLED_AFTER_MS);
  try {
    return await store.upload(file, kind, {
      signal: controller.signal,
      onProgress(share) {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, STALLED_AFTER_MS);
        onProgress?.(share);
      },
    });
  } finally {
    clearTimeout(watchdog);
    signal?.removeEventListener('abort', abort);
  }
}

/**
 * Resolves to the file's key. Uploads are never queued, so every failure is a `Refusal` that is fit to show; the file
 * stays usable, and the person can try again with it.
 */
export const uploadMedia =
  (file: MediaFile, kind: MediaKind, options: UploadOptions = {}): AppThunk<Promise<string>> =>
  async (_dispatch, getState, { media }) => {
    const failure = (): Refusal =>
      new Refusal('failed-precondition', selectIsOnline(getState()) ? UPLOAD_FAILED : UPLOAD_NEEDS_CONNECTION);

    if (!media) throw new Refusal('failed-precondition', NO_MEDIA_STORE);
    checkSize(file.bytes, MAX_MEDIA_BYTES[kind]);
    if (!selectIsOnline(getState())) throw failure();
    return uploadUnlessStalled(media, file, kind, options).catch((error: unknown) => {
      throw error instanceof Refusal ? error : failure();
    });
  };

/** For an upload that will not be used after all. If this fails, the server's sweep finds the file later. */
export const abandonUpload =
  (key: string): AppThunk =>
  (_dispatch, _getState, { media }) =>
    void media?.remove(key).catch(() => undefined);
