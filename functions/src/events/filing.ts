import { isDeepStrictEqual } from 'node:util';

import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Chirp } from '@/domain/chirps/chirp';
import { distinct } from '@/domain/collections';
import type { NewsCluster, NewsItem } from '@/domain/news/news';
import { readChirp } from '@/functions/src/chirps/stored';
import { inPages, readDoc } from '@/functions/src/core/documents';
import type { Trigger } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

export const PARALLEL_FILINGS = { concurrency: 20 };

/** The cluster that an id stands for now. */
export async function readEvent(db: Firestore, id: string, tx?: Transaction): Promise<NewsCluster | null> {
  const cluster = await readDoc<NewsCluster>(db, `clusters/${id}`, tx);
  return cluster?.mergedInto ? readEvent(db, cluster.mergedInto, tx) : cluster;
}

/**
 * Brings a Chirp's `eventIds` up to date with where its article is now and with any merges, and adds `matchedIds`.
 * All is read in the transaction, so a move or merge is either seen here or finds the Chirp afterwards.
 */
export function fileChirp(db: Firestore, id: string, matchedIds: readonly string[] = []): Promise<void> {
  return db.runTransaction(async (tx) => {
    const chirp = await readChirp(db, id, tx);
    if (chirp?.status !== 'visible' || chirp.replyToId) return;

    const { newsRef, eventIds: filed = [] } = chirp;
    const article = newsRef && (await readDoc<NewsItem>(db, `newsItems/${newsRef.id}`, tx));
    const moved = article && article.clusterId !== newsRef.clusterId;
    const kept = moved ? filed.filter((each) => each !== newsRef.clusterId) : filed;
    const wanted = distinct([...kept, article?.clusterId, ...matchedIds]);
    const events = await Promise.all(wanted.map((each) => readEvent(db, each, tx)));
    const eventIds = distinct(events.map((event) => event?.id));
    if (!moved && isDeepStrictEqual(eventIds, filed)) return;
    const link = moved ? { 'newsRef.clusterId': article.clusterId } : {};
    tx.update(db.doc(`chirps/${id}`), { eventIds, ...link, ...touched() });
  });
}

/** Filing takes a Chirp out of `misfiled`, so a run that is cut short goes on where it stopped. */
async function refile(misfiled: Query): Promise<void> {
  for await (const page of inPages(misfiled.select()))
    await pMap(page, ({ id }) => fileChirp(misfiled.firestore, id), PARALLEL_FILINGS);
}

/** For a Chirp about an article, when it is admitted or restored. */
export const fileLinkedChirp: Trigger<Partial<Chirp>> = {
  collection: 'chirps',
  async run({ db }, { id, before, after }) {
    const appeared = after?.status === 'visible' && before?.status !== 'visible';
    // A report's event can have been merged while it was hidden.
    if (appeared && (after.newsRef || after.eventIds?.length)) await fileChirp(db, id);
  },
};

export const refileAfterMove: Trigger<NewsItem> = {
  collection: 'newsItems',
  async run({ db }, { id, before, after }) {
    if (!before || !after || before.clusterId === after.clusterId) return;
    const linked = db.collection('chirps').where('newsRef.id', '==', id);
    await refile(linked.where('newsRef.clusterId', '==', before.clusterId));
  },
};

export const refileAfterMerge: Trigger<NewsCluster> = {
  collection: 'clusters',
  async run({ db }, { id, before, after }) {
    if (after?.mergedInto && !before?.mergedInto)
      await refile(db.collection('chirps').where('eventIds', 'array-contains', id));
  },
};
