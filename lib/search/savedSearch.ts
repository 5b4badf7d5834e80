import Fuse from 'fuse.js';

import type { HashtagCount } from '@/domain/search/calls';
import { foldText } from '@/domain/search/fold';
import { hashtagKey, queryTerms } from '@/domain/search/terms';
import type { RootState } from '@/lib/store/store';

export type Held = RootState['entities'];

/** One slip is forgiven in a word of five letters or more. */
const FUZZINESS = 0.2;

/** The ids of the items that have every word of the query, closest first. */
function matching<Item extends { id: string }>(items: Item[], textOf: (item: Item) => string, query: string): string[] {
  const words = queryTerms(query);
  if (words.length === 0) return [];
  const texts = items.map((item) => ({ id: item.id, text: foldText(textOf(item)).replace(/['’_]/g, '') }));
  const fuse = new Fuse(texts, { keys: ['text'], threshold: FUZZINESS, ignoreLocation: true });
  return fuse.search({ $and: words.map((text) => ({ text })) }).map(({ item }) => item.id);
}

export function savedChirps({ chirps }: Held, query: string): string[] {
  return matching(Object.values(chirps), ({ text }) => text, query);
}

export function savedPeople({ users }: Held, query: string): string[] {
  const present = Object.values(users).filter(({ deleted }) => !deleted);
  return matching(present, ({ handle, displayName }) => `${handle} ${displayName}`, query);
}

export function savedNews({ clusters }: Held, query: string): string[] {
  const live = Object.values(clusters).filter(({ mergedInto }) => !mergedInto);
  return matching(live, ({ title, summary }) => `${title} ${summary}`, query);
}

export function savedHashtags({ chirps }: Held, query: string): HashtagCount[] {
  const key = hashtagKey(query);
  const counts = new Map<string, number>();
  for (const tag of Object.values(chirps).flatMap(({ hashtags }) => hashtags)) {
    if (key !== '' && hashtagKey(tag).startsWith(key)) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return [...counts].map(([tag, count]) => ({ tag, count })).sort((a, b) => b.count - a.count);
}
