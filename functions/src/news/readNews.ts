import pMap from 'p-map';

import type { NewsSource } from '@/domain/news/source';
import { MINUTE_MS } from '@/domain/time';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

import { type Reading, toArrivals } from './desk/arrivals';
import { fetchFeed, NO_VALIDATORS, type Validators } from './feed/fetchFeed';
import { storeArrivals } from './storeArrivals';

export const READ_EVERY_MINUTES = 2;
export const SOURCES_AT_ONCE = 12;
const WATCHED_WITHIN_MS = 15 * MINUTE_MS;

/** One row of `newsDesk/sources`, which is also where an operator sees why a source fails. */
interface SourceRecord {
  url: string;
  validators: Validators;
  /** When it last answered well, in milliseconds. */
  readAt: number | null;
  error: string | null;
}

async function readSource(
  source: NewsSource,
  last: SourceRecord | undefined,
  now: number,
): Promise<Reading & { record: SourceRecord }> {
  const { url } = source;
  const { validators: known = NO_VALIDATORS, readAt = null } = last ?? {};
  const watched = readAt !== null && now - readAt <= WATCHED_WITHIN_MS;
  try {
    const { entries, validators } = await fetchFeed(source, known);
    return { source, entries, watched, record: { url, validators, readAt: now, error: null } };
  } catch (error) {
    return {
      source,
      entries: [],
      watched,
      record: { url, validators: known, readAt, error: String(error).slice(0, 200) },
    };
  }
}

export async function readNews({ db, clock, newsSources }: ServerContext): Promise<void> {
  const last = (await readDoc<{ sources: SourceRecord[] }>(db, 'newsDesk/sources'))?.sources ?? [];
  const lastByUrl = new Map(last.map((record) => [record.url, record]));
  const readings = await pMap(newsSources, (source) => readSource(source, lastByUrl.get(source.url), clock.now()), {
    concurrency: SOURCES_AT_ONCE,
  });
  const now = clock.now();
  await storeArrivals(db, toArrivals(readings, now), now);

  // Validators are saved last: saved any sooner, a killed run's articles would be "not modified" ever after.
  const sources = readings.map(({ record }) => record);
  await db
    .batch()
    .set(db.doc('newsDesk/sources'), { sources })
    .set(db.doc('newsDesk/status'), {
      available: sources.some(({ error }) => error === null),
      checkedAt: new Date(now),
    })
    .commit();
}
