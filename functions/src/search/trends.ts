import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { rankTrends, type TagUse, TREND_WINDOW_MS, TRENDS_EVERY_MINUTES, TRENDS_PATH } from '@/domain/search/trends';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { deleteMatching, readQuery } from '@/functions/src/core/documents';
import type { Job, ServerContext } from '@/functions/src/core/feature';

import { storedTag, sweepHashtags } from './hashtags';

/** An hour's counts are spread over this many documents, since one takes only so many writes a second. */
const SHARDS = 8;

/** What one Chirp adds to the trends. */
export interface Usage extends Pick<Chirp, 'hashtags' | 'topics'> {
  at: number;
}

const KINDS = ['hashtags', 'topics'] as const;
type Kind = (typeof KINDS)[number];

/** `trendCounts/{hour}_{shard}`: Chirps by tag and by minute of the hour. */
type HourCounts = { hour: number } & Partial<Record<Kind, Record<string, Record<string, number>>>>;

const startOfHour = (time: number): number => time - (time % HOUR_MS);
const oldestHour = (now: number): number => startOfHour(now - TREND_WINDOW_MS);

/** A document never shrinks, so a Chirp that had no room to be counted has none to be taken away either. */
export function countForTrends({ db, clock }: ServerContext, tx: Transaction, usage: Usage, by: number): void {
  const hour = startOfHour(usage.at);
  // Merging an empty map would wipe the one that is there.
  const kinds = KINDS.filter((kind) => usage[kind].length > 0);
  if (kinds.length === 0 || hour < oldestHour(clock.now())) return;

  const step = { [Math.floor((usage.at - hour) / MINUTE_MS)]: FieldValue.increment(by) };
  const counts = kinds.map((kind) => [kind, Object.fromEntries(usage[kind].map((tag) => [storedTag(tag), step]))]);
  tx.set(db.doc(`trendCounts/${hour}_${usage.at % SHARDS}`), { hour, ...Object.fromEntries(counts) }, { merge: true });
}

function* usesIn(hours: readonly HourCounts[], kind: Kind): Generator<TagUse> {
  for (const counts of hours) {
    for (const [stored, minutes] of Object.entries(counts[kind] ?? {})) {
      for (const [minute, count] of Object.entries(minutes)) {
        yield { tag: stored.slice(1), at: counts.hour + Number(minute) * MINUTE_MS, count };
      }
    }
  }
}

/** Reads counts and no Chirps, so the documents that a run reads are bounded however many were posted. */
export const updateTrends: Job = {
  everyMinutes: TRENDS_EVERY_MINUTES,
  async run({ db, clock }) {
    const now = clock.now();
    const counts = db.collection('trendCounts');
    const hours = await readQuery<HourCounts>(counts.where('hour', '>=', oldestHour(now)));
    const ranked = KINDS.map((kind) => [kind, rankTrends(usesIn(hours, kind), now)]);
    await db.doc(TRENDS_PATH).set({ ...Object.fromEntries(ranked), updatedAt: new Date(now) });

    await deleteMatching(counts.where('hour', '<', oldestHour(now)));
    await sweepHashtags(db);
  },
};
