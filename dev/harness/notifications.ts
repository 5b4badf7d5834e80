import { bulkLoad } from '@/dev/bench/suite';
import type { NewsCluster } from '@/domain/news/news';
import type { ServerContext } from '@/functions/src/core/feature';

/** Just enough of `count` accounts, all interested in the weather, for a fan-out to find them. */
export function addWeatherReaders({ db }: ServerContext, count: number): Promise<void> {
  const ids = Array.from({ length: count }, (_, index) => `reader${index}`);
  return bulkLoad(
    db,
    ids.flatMap((id): [string, object][] => [
      [`users/${id}`, { handle: id, displayName: id, bio: '', interests: ['weather'], deleted: false }],
      [`accounts/${id}`, { state: 'active', pausedUntil: null }],
    ]),
  );
}

/** A weather story that has just broken, without going through the news job. */
export async function addBreakingCluster(
  { db, clock }: ServerContext,
  id: string,
  fields: Partial<Pick<NewsCluster, 'title' | 'topics' | 'formerIds'>> = {},
): Promise<void> {
  const now = new Date(clock.now());
  await db.doc(`clusters/${id}`).set({
    leadItemId: id,
    title: `Storm ${id} reaches the coast`,
    summary: '',
    url: `https://herald.example/${id}`,
    domain: 'herald.example',
    imageUrl: null,
    place: null,
    topics: ['weather'],
    publishers: ['herald.example'],
    itemCount: 5,
    firstAt: now,
    latestAt: now,
    breaking: { at: now, sourceCount: 5, spanMs: 0 },
    mergedInto: null,
    formerIds: [],
    ...fields,
  });
}
