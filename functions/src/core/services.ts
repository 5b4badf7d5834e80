import type { MediaKind } from '@/domain/media/media';
import type { NewsSource } from '@/domain/news/source';
import type { PushPayload } from '@/domain/notifications/push';
import type { Clock } from '@/domain/time';

export interface StoredMedia {
  key: string;
  kind: MediaKind;
  bytes: number;
  mimeType: string;
  uploadedAt: number;
}

/** The server's half of the MediaStore. */
export interface ServerMediaStore {
  /** Null until the whole file has arrived. */
  describe(key: string): Promise<StoredMedia | null>;
  /** A URL that anyone holding it can load until `expiresAt`. */
  urlFor(key: string, expiresAt: number): Promise<string>;
  /** Removing a file that is already gone succeeds. */
  remove(key: string): Promise<void>;
  list(filter: { ownerId?: string; uploadedFrom?: number; uploadedBefore?: number }): AsyncIterable<StoredMedia>;
}

/** The server's half of the PushService. */
export interface PushSender {
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** What an entry hands to the functions. */
export interface ServerServices {
  clock: Clock;
  newsSources: readonly NewsSource[];
  /** Without one, nothing can be uploaded and pending deletions wait. */
  media: ServerMediaStore | null;
  /** Without one, the in-app list still fills. */
  push: PushSender | null;
}
