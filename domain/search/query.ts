import { type Topic, TOPICS } from '@/domain/topics';

import { hashtagKey, queryTerms } from './terms';

export const SEARCH_TABS = ['chirps', 'people', 'news', 'hashtags'] as const;

export type SearchTab = (typeof SEARCH_TABS)[number];

const MAX_QUERY_LENGTH = 200;

/** Each term is one filter, and Firestore allows 100 filters and orders in a query. */
const MAX_QUERY_TERMS = 60;

export const QUERY_TOO_LONG = 'That search is too long. Try a few words from it.';

export const isTooLong = (query: string): boolean =>
  query.length > MAX_QUERY_LENGTH || queryTerms(query).length > MAX_QUERY_TERMS;

const MIN_TOPIC_LETTERS = 3;

export function topicNamedBy(query: string): Topic | undefined {
  const key = hashtagKey(query);
  return TOPICS.find((topic) => key.length >= MIN_TOPIC_LETTERS && topic.startsWith(key));
}

/** The tab that was chosen, or until then the one that the query's first sign asks for. */
export function tabFor(query: string, chosen: string): SearchTab {
  const bySign: Record<string, SearchTab> = { '@': 'people', '#': 'hashtags' };
  return SEARCH_TABS.find((tab) => tab === chosen) ?? bySign[query.normalize('NFKC').charAt(0)] ?? 'chirps';
}
