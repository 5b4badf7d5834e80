import { isDeepStrictEqual } from 'node:util';

import type { Firestore, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Chirp } from '@/domain/chirps/chirp';
import type { LocalKind } from '@/domain/local/local';
import type { NewsCluster } from '@/domain/news/news';
import type { Place } from '@/domain/places/place';
import { readChirp } from '@/functions/src/chirps/stored';
import { inPages, readDoc, readDocs, readQuery } from '@/functions/src/core/documents';
import type { Trigger } from '@/functions/src/core/feature';
import { audienceNames, LOCAL_INDEX, type LocalEntry } from '@/functions/src/local/localIndex';
import { NEWS_WINDOW_MS } from '@/functions/src/news/desk/arrivals';
import { nearestTown } from '@/functions/src/places/gazetteer';

import { fileChirp, PARALLEL_FILINGS } from './filing';
import { MATCH_MARGIN_MS, reportMatches } from './matching';

/** Local lists a story by its first article, and a story can run on long after that. */
const STORIES_SINCE_MS = NEWS_WINDOW_MS + MATCH_MARGIN_MS;
/** The most stories that a report is compared with, and reports that a story is, newest first. */
const MOST_STORIES = 150;
const MOST_REPORTS = 1000;

function listedNear(db: Firestore, kind: LocalKind, town: Place, since: number): Query {
  return db
    .collection(LOCAL_INDEX)
    .where('audience', 'array-contains-any', audienceNames(town))
    .where('kind', '==', kind)
    .where('at', '>=', since)
    .orderBy('at', 'desc')
    .select('itemId', 'at');
}

async function findStoriesFor(db: Firestore, chirpId: string): Promise<void> {
  const report = await readChirp(db, chirpId);
  if (!report?.place) return;
  const listed = listedNear(db, 'news', report.place, report.writtenAt - STORIES_SINCE_MS).limit(MOST_STORIES);
  const storyIds = (await readQuery<LocalEntry>(listed)).map(({ itemId }) => itemId);
  const stories = await readDocs<NewsCluster>(db, 'clusters', storyIds);
  const matchedIds = stories.filter((story) => reportMatches(report, story)).map(({ id }) => id);
  if (matchedIds.length > 0) await fileChirp(db, chirpId, matchedIds);
}

async function findReportsFor(db: Firestore, clusterId: string): Promise<void> {
  const story = await readDoc<NewsCluster>(db, `clusters/${clusterId}`);
  const town = story?.place && !story.mergedInto && nearestTown(story.place);
  if (!town) return;
  let compared = 0;
  for await (const page of inPages(listedNear(db, 'chirp', town, story.firstAt - MATCH_MARGIN_MS))) {
    const reportIds = page.map((entry) => String(entry.get('itemId')));
    const reports = await readDocs<Chirp>(db, 'chirps', reportIds);
    const matched = reports.filter((report) => !report.eventIds?.includes(clusterId) && reportMatches(report, story));
    await pMap(matched, ({ id }) => fileChirp(db, id, [clusterId]), PARALLEL_FILINGS);
    compared += page.length;
    if (compared >= MOST_REPORTS) return;
  }
}

/** It waits for Local's entry, so of a report and a story that arrive together at least one finds the other. */
export const matchNewlyListed: Trigger<LocalEntry> = {
  collection: LOCAL_INDEX,
  async run({ db }, { after }) {
    if (after) await (after.kind === 'chirp' ? findStoriesFor : findReportsFor)(db, after.itemId);
  },
};

const wordingOf = ({ title, summary }: NewsCluster): string[] => [title, summary];

export const matchRewordedStory: Trigger<NewsCluster> = {
  collection: 'clusters',
  async run({ db }, { id, before, after }) {
    if (before && after?.place && !isDeepStrictEqual(wordingOf(before), wordingOf(after))) await findReportsFor(db, id);
  },
};
