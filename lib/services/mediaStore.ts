import type { MediaKind } from '@/domain/media/media';

/** A file on the device: a `file:` URI on phones, a `blob:` one on web. */
export interface MediaFile {
  uri: string;
  mimeType: string;
  bytes: number;
}

export interface UploadOptions {
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

/** The app's half of media storage. The server's half is `ServerMediaStore`. */
export interface MediaStore {
  /** Resolves to the key, `uid/kind/random`. Rejects when there is no connection. */
  upload(file: MediaFile, kind: MediaKind, options?: UploadOptions): Promise<string>;
  /** For public kinds and the person's own files. Others' private files get their URLs from a function. */
  urlFor(key: string): Promise<string>;
  /** Only the file's owner can. Removing a file that is already gone succeeds. */
  remove(key: string): Promise<void>;
}
