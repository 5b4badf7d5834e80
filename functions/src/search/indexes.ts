import type { Chirp } from '@/domain/chirps/chirp';
import type { NewsItem } from '@/domain/news/news';
import type { User } from '@/domain/people/user';
import { COUNTABLE_TAG } from '@/domain/search/calls';
import { nameTerms, textTerms } from '@/domain/search/terms';

import { countHashtags } from './hashtags';
import { type Entry, entryFor, type SearchIndex } from './searchIndex';
import { countForTrends, type Usage } from './trends';

/** A rank that sorts larger numbers first, as text. It holds any time in milliseconds. */
function largestFirst(value: number): string {
  return String(9e15 - Math.floor(value));
}

/** Newest first. A Chirp's entry is also the record of where it is counted, which keeps those counts exact. */
export const CHIRP_INDEX: SearchIndex<Chirp, Entry & { usage: Usage }> = {
  collection: 'searchChirps',
  sourceCollection: 'chirps',
  entryOf({ id, status, repostOfId, text, hashtags, topics, createdAt }) {
    if (status !== 'visible' || repostOfId) return null;
    const usage = { hashtags: hashtags.filter((tag) => COUNTABLE_TAG.test(tag)), topics, at: Math.floor(createdAt) };
    return { ...entryFor(id, largestFirst(createdAt), textTerms(text)), usage };
  },
  count: ({ db }, tx, { usage }, by) => countHashtags(db, tx, usage.hashtags, by),
  countIfRoom: (ctx, tx, { usage }, by) => countForTrends(ctx, tx, usage, by),
};

/** Newest first. Every article has an entry, so that an event is found by any outlet's wording. */
export const NEWS_INDEX: SearchIndex<NewsItem, Entry & Pick<NewsItem, 'clusterId'>> = {
  collection: 'searchNews',
  sourceCollection: 'newsItems',
  entryOf({ id, clusterId, title, summary, place, topics, publishedAt }) {
    const terms = textTerms([title, summary, place?.city, topics].flat().join('\n'));
    return { ...entryFor(id, largestFirst(publishedAt), terms), clusterId };
  },
};

/** Largest audience first, by its number of digits, so that an entry moves at 10, 100, 1,000… and at no other follow. */
export const PEOPLE_INDEX: SearchIndex<User> = {
  collection: 'searchPeople',
  sourceCollection: 'users',
  entryOf({ id, deleted, handle, displayName, followerCount }) {
    const rank = `${largestFirst(String(followerCount).length)}-${handle}`;
    return deleted ? null : entryFor(id, rank, nameTerms(`${handle} ${displayName}`));
  },
};
