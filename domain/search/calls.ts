import { z } from 'zod';

import type { Bundle } from '@/domain/bundle';
import { idSchema } from '@/domain/schemas';

import { isTooLong, QUERY_TOO_LONG } from './query';

const querySchema = z.string().refine((query) => !isTooLong(query), QUERY_TOO_LONG);

export const searchSchema = z.object({ query: querySchema, cursor: idSchema.nullable() });

export type SearchRequest = z.infer<typeof searchSchema>;

export interface SearchPage {
  ids: string[];
  bundle: Bundle;
  /** Null after the last page. A page may be short, even empty, and still have one. */
  cursor: string | null;
}

/** A tag that fits in a document id. One made of ligatures can outgrow that when it is normalised. */
export const COUNTABLE_TAG = /^[^/\p{Cs}]{1,300}$/u;

const hashtagCountSchema = z.object({ tag: z.string().regex(COUNTABLE_TAG), count: z.number().int() });

/** A hashtag, and how many visible Chirps carry it. */
export type HashtagCount = z.infer<typeof hashtagCountSchema>;

export const searchHashtagsSchema = z.object({ query: querySchema, cursor: hashtagCountSchema.nullable() });

declare module '@/domain/calls' {
  interface Calls {
    searchChirps: { input: SearchRequest; output: SearchPage };
    searchPeople: { input: SearchRequest; output: SearchPage };
    /** The ids are clusters'. One whose articles span two pages is on both. */
    searchNews: { input: SearchRequest; output: SearchPage };
    searchHashtags: {
      input: z.infer<typeof searchHashtagsSchema>;
      output: { items: HashtagCount[]; cursor: HashtagCount | null };
    };
  }
}
