import { eventFollowPath } from '@/domain/events/coverage';
import { type Vote, votePath } from '@/domain/events/report';
import type { NewsCluster, NewsItem } from '@/domain/news/news';
import type { ServerContext } from '@/functions/src/core/feature';

import { clusterToLoad, type Loadable } from './feed';

export const FLOOD = {
  title: 'Tidal surge floods Bristol harbourside as quayside homes are evacuated',
  summary: 'Crews are pumping water from basements along the quay after the highest tide in forty years.',
  place: { city: 'Bristol', country: 'United Kingdom', lat: 51.455, lng: -2.597 },
};

/** A story that has just begun, by default `FLOOD`, without going through the news job. */
export async function addEvent(
  { db, clock }: ServerContext,
  id: string,
  fields: Partial<NewsCluster> = {},
): Promise<void> {
  const [path, cluster] = clusterToLoad({ id, latestAt: clock.now(), ...FLOOD, ...fields });
  await db.doc(path).set(cluster);
}

/** An article, for `bulkLoad`. */
export function articleToLoad({
  id,
  publishedAt = Date.now(),
  ...fields
}: Partial<NewsItem> & Pick<NewsItem, 'id' | 'clusterId'>): Loadable {
  const body = { title: `Article ${id}`, summary: '', url: `https://herald.example/${id}`, imageUrl: null };
  const times = { publishedAt: new Date(publishedAt), seenAt: new Date(publishedAt) };
  return [
    `newsItems/${id}`,
    { ...body, domain: 'herald.example', place: null, topics: [], breaking: false, ...times, ...fields },
  ];
}

/** The totals follow by trigger. */
export async function addVote(
  { db, clock }: ServerContext,
  userId: string,
  chirpId: string,
  vote: Vote,
): Promise<void> {
  await db.doc(votePath(userId, chirpId)).set({ userId, chirpId, vote, createdAt: new Date(clock.now()) });
}

export async function addEventFollow({ db, clock }: ServerContext, userId: string, clusterId: string): Promise<void> {
  await db.doc(eventFollowPath(userId, clusterId)).set({ userId, clusterId, createdAt: new Date(clock.now()) });
}
