import type { Chirp } from '@/domain/chirps/chirp';
import type { FeedPage, FeedRequest } from '@/domain/feed/calls';
import type { NewsCluster } from '@/domain/news/news';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';
import { touched } from '@/functions/src/core/tally';

import { storedChirp } from './chirps';

export type Loadable = readonly [path: string, fields: object];

/** A Chirp or a repost, for `bulkLoad`. */
export function chirpToLoad(chirp: Partial<Chirp> & Pick<Chirp, 'id' | 'authorId'>): Loadable {
  return [`chirps/${chirp.id}`, storedChirp({ text: chirp.repostOfId ? '' : `Chirp ${chirp.id}`, ...chirp })];
}

/** A story that one outlet carries, for `bulkLoad`. */
export function clusterToLoad({
  id,
  latestAt,
  ...fields
}: Partial<NewsCluster> & Pick<NewsCluster, 'id' | 'latestAt'>): Loadable {
  const domain = 'herald.example';
  const lead = {
    leadItemId: id,
    title: `Story ${id}`,
    summary: '',
    url: `https://${domain}/${id}`,
    domain,
    imageUrl: null,
  };
  const event = {
    place: null,
    topics: [],
    publishers: [domain],
    itemCount: 1,
    breaking: null,
    mergedInto: null,
    formerIds: [],
  };
  const times = { firstAt: new Date(latestAt), latestAt: new Date(latestAt), ...touched() };
  return [`clusters/${id}`, { ...lead, ...event, ...times, ...fields }];
}

/** Every page from `request` to the end of the list. */
export async function readAllPages(ctx: ServerContext, uid: string, request: FeedRequest | null): Promise<FeedPage[]> {
  if (!request) return [];
  const page = await runCall(ctx, uid, 'readFeed', request);
  return [page, ...(await readAllPages(ctx, uid, page.next))];
}
