import type { NewsRef } from '@/domain/news/news';
import type { Town } from '@/domain/places/place';
import type { Topic } from '@/domain/topics';

/** A Chirp as the device holds it: while it is written, and then in the outbox. */
export interface ChirpDraft {
  text: string;
  topics: Topic[];
  isReport: boolean;
  town: Town | null;
  replyToId: string | null;
  newsRef: NewsRef | null;
}

export const EMPTY_DRAFT: ChirpDraft = {
  text: '',
  topics: [],
  isReport: false,
  town: null,
  replyToId: null,
  newsRef: null,
};

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    /** The entry's id is the Chirp's. */
    chirp: ChirpDraft;
    chirpDeletion: { chirpId: string };
  }
}
