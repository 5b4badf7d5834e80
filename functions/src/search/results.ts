import type { Firestore } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import { distinct } from '@/domain/collections';
import { clusterSubject } from '@/domain/feed/subject';
import { PAGE_SIZE } from '@/domain/limits';
import type { NewsCluster } from '@/domain/news/news';
import { searchSchema } from '@/domain/search/calls';
import { ownerOfHandle } from '@/functions/src/account/handles';
import { bundleChirps } from '@/functions/src/chirps/bundle';
import { readDocs } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { readLens } from '@/functions/src/people/circle';
import { bundlePeople, listable, readPeople } from '@/functions/src/people/readPeople';

import { CHIRP_INDEX, NEWS_INDEX, PEOPLE_INDEX } from './indexes';
import { type Entry, findEntries } from './searchIndex';

/** A Chirp costs up to five reads (entry, Chirp, author, like and repost), and a page may cost 80. */
const CHIRPS_PER_PAGE = 15;

/** An article costs up to three: its entry, its cluster, and the cluster that this was merged into. */
const ARTICLES_PER_PAGE = 25;

const SEARCH_CALL = { access: 'member', input: searchSchema } as const;

const sourceIds = (entries: readonly Entry[]): string[] => entries.map(({ sourceId }) => sourceId);

export const searchChirps: Callable<'searchChirps'> = {
  ...SEARCH_CALL,
  async run(ctx, uid, request) {
    const [lens, { entries, cursor }] = await Promise.all([
      readLens(ctx, uid),
      findEntries(ctx.db, CHIRP_INDEX, request, CHIRPS_PER_PAGE),
    ]);
    // The index follows by trigger, so the Chirp itself has the last word on whether it is still there.
    const found = await readDocs<Chirp>(ctx.db, 'chirps', sourceIds(entries));
    const chirps = found.filter((chirp) => chirp.status === 'visible' && lens(chirpSubject(chirp)));
    return { ids: chirps.map(({ id }) => id), bundle: await bundleChirps(ctx, uid, chirps), cursor };
  },
};

export const searchPeople: Callable<'searchPeople'> = {
  ...SEARCH_CALL,
  async run({ db }, uid, request) {
    const [exactId, { entries, cursor }] = await Promise.all([
      ownerOfHandle(db, request.query),
      findEntries(db, PEOPLE_INDEX, request, PAGE_SIZE),
    ]);
    const others = sourceIds(entries).filter((id) => id !== exactId);
    const seen = await readPeople(db, uid, request.cursor ? others : [exactId, ...others]);
    return { ...bundlePeople(listable(seen)), cursor };
  },
};

/** Just after a merge, an entry can still name the cluster that its article has left. */
async function readLiveClusters(db: Firestore, ids: readonly string[]): Promise<NewsCluster[]> {
  const named = await readDocs<NewsCluster>(db, 'clusters', ids);
  const successorIds = distinct(named.map(({ mergedInto }) => mergedInto)).filter((id) => !ids.includes(id));
  const known = [...named, ...(await readDocs<NewsCluster>(db, 'clusters', successorIds))];
  return distinct(named.map(({ id, mergedInto }) => known.find((cluster) => cluster.id === (mergedInto ?? id))));
}

export const searchNews: Callable<'searchNews'> = {
  ...SEARCH_CALL,
  async run(ctx, uid, request) {
    const [lens, { entries, cursor }] = await Promise.all([
      readLens(ctx, uid),
      findEntries(ctx.db, NEWS_INDEX, request, ARTICLES_PER_PAGE),
    ]);
    const clusterIds = entries.map(({ clusterId }) => clusterId);
    const clusters = (await readLiveClusters(ctx.db, clusterIds)).filter((cluster) => lens(clusterSubject(cluster)));
    return { ids: clusters.map(({ id }) => id), bundle: { clusters }, cursor };
  },
};
