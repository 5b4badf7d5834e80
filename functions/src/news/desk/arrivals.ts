import { byPublication } from '@/domain/news/order';
import type { NewsSource } from '@/domain/news/source';
import { HOUR_MS } from '@/domain/time';
import type { FeedEntry } from '@/functions/src/news/feed/parseFeed';

import { articleIdOf, digest, withoutTracking } from './identity';

/** Older articles are not taken in, and an event that has been quiet for this long is closed. */
export const NEWS_WINDOW_MS = 48 * HOUR_MS;
const MAX_ARRIVALS_PER_SOURCE = 2000;

export interface Reading {
  source: NewsSource;
  entries: FeedEntry[];
  /** Whether the source was also read a short while ago, so that what is new in it was only just published. */
  watched: boolean;
}

/** A feed's entry on its way to the desk. */
export interface Arrival extends Omit<FeedEntry, 'originalUrl'> {
  id: string;
  source: NewsSource;
  sourceKey: string;
  /** Changes when the publisher edits something that readers see. */
  fingerprint: string;
  publishedAt: number;
  /** False when `publishedAt` is a guess that may be days out. */
  timed: boolean;
}

function newestFirst({ source, entries, watched }: Reading, now: number): Arrival[] {
  const sourceKey = digest(source.url);
  return entries
    .filter(({ publishedAt }) => (publishedAt ?? now) > now - NEWS_WINDOW_MS)
    .map(({ originalUrl, ...entry }) => ({
      ...entry,
      id: articleIdOf(originalUrl ?? entry.url),
      url: withoutTracking(originalUrl ?? entry.url),
      source,
      sourceKey,
      // A picture's query often holds a signature that is new on every request.
      fingerprint: digest(entry.title, entry.summary, entry.imageUrl?.split('?')[0], entry.point),
      publishedAt: Math.min(entry.publishedAt ?? now, now),
      timed: watched || entry.publishedAt !== null,
    }))
    .sort((a, b) => b.publishedAt - a.publishedAt)
    .slice(0, MAX_ARRIVALS_PER_SOURCE);
}

/** The recent articles, oldest first. One that is listed twice comes from its first source, in its newest version. */
export function toArrivals(readings: readonly Reading[], now: number): Arrival[] {
  const byId = new Map<string, Arrival>();
  for (const arrival of readings.flatMap((reading) => newestFirst(reading, now))) {
    if (!byId.has(arrival.id)) byId.set(arrival.id, arrival);
  }
  return [...byId.values()].sort(byPublication);
}
