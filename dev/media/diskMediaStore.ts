import { isPublicMediaKey } from '@/domain/media/media';
import type { ServerMediaStore } from '@/functions/src/core/services';

import { fileUrl, MEDIA_URL } from './addresses';
import { deleteFile, readRecord, signatureOf, storedKeys } from './disk';

/** The server's half of the stand-in. It shares a folder with the file server in `router.ts`. */
export function createDiskMediaStore(mediaUrl = MEDIA_URL): ServerMediaStore {
  return {
    describe: async (key) => (await readRecord(key))?.media ?? null,
    async urlFor(key, expiresAt) {
      const record = isPublicMediaKey(key) ? null : await readRecord(key);
      const query = record ? `?expires=${expiresAt}&signature=${signatureOf(record, expiresAt)}` : '';
      return fileUrl(key, mediaUrl) + query;
    },
    remove: deleteFile,
    async *list({ ownerId, uploadedFrom = 0, uploadedBefore = Infinity }) {
      for (const key of await storedKeys(ownerId)) {
        const media = (await readRecord(key))?.media;
        if (media && media.uploadedAt >= uploadedFrom && media.uploadedAt < uploadedBefore) yield media;
      }
    },
  };
}
