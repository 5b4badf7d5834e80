import { randomBytes } from 'node:crypto';

import type { MediaKind } from '@/domain/media/media';
import type { Clock } from '@/domain/time';
import type { ServerMediaStore, StoredMedia } from '@/functions/src/core/services';

export interface MemoryMedia extends ServerMediaStore {
  files: Map<string, StoredMedia>;
  /** Acts as if the owner had uploaded a file, and returns its key. */
  add(ownerId: string, kind: MediaKind, details?: Partial<StoredMedia>): string;
}

export function createMemoryMedia(clock: Clock): MemoryMedia {
  const files = new Map<string, StoredMedia>();
  return {
    files,
    add(ownerId, kind, details) {
      const key = `${ownerId}/${kind}/${randomBytes(8).toString('hex')}`;
      const mimeType = kind === 'reel' ? 'video/mp4' : 'image/jpeg';
      files.set(key, { key, kind, mimeType, bytes: 1000, uploadedAt: clock.now(), ...details });
      return key;
    },
    describe: async (key) => files.get(key) ?? null,
    urlFor: async (key, expiresAt) => `https://media.example/${key}?expires=${expiresAt}`,
    remove: async (key) => void files.delete(key),
    async *list({ ownerId, uploadedFrom = 0, uploadedBefore = Infinity }) {
      yield* [...files.values()].filter(
        ({ key, uploadedAt }) =>
          (!ownerId || key.startsWith(`${ownerId}/`)) && uploadedAt >= uploadedFrom && uploadedAt < uploadedBefore,
      );
    },
  };
}
