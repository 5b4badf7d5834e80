import { Directory, File, Paths } from 'expo-file-system';

import type { MediaFile, UploadOptions } from '@/lib/services/mediaStore';

/** How the app's half of the stand-in sends files, and where it keeps its own copies. */
export interface DeviceFiles {
  /** Resolves to the server's answer. */
  send(file: MediaFile, url: string, headers: Record<string, string>, options: UploadOptions): Promise<string>;
  keep(key: string, file: MediaFile): Promise<void>;
  find(key: string): string | null;
  /** With no key, forgets them all. */
  forget(key?: string): void;
}

// A folder for each key lets the copy keep its name, from whose ending iOS tells a video's format.
const folderOf = (key = ''): Directory => new Directory(Paths.document, 'media', key);

export const deviceFiles: DeviceFiles = {
  async send({ uri, bytes }, url, headers, { onProgress, signal }) {
    const { status, body } = await new File(uri).upload(url, {
      headers,
      signal,
      // A background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent / bytes),
    });
    if (status !== 201) throw new Error(`The file server answered ${status}.`);
    return body;
  },
  async keep(key, { uri }) {
    folderOf(key).create({ intermediates: true });
    await new File(uri).copy(folderOf(key));
  },
  find: (key) => (folderOf(key).exists ? (folderOf(key).list()[0]?.uri ?? null) : null),
  forget(key) {
    if (folderOf(key).exists) folderOf(key).delete();
  },
};
