import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import type { Bundle } from '@/domain/bundle';
import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import { distinct } from '@/domain/collections';
import { clusterSubject } from '@/domain/feed/subject';
import { PAGE_SIZE } from '@/domain/limits';
import type { LocalPage, LocalRequest } from '@/domain/local/calls';
import { isLocalTo, LOCAL_PAGE_READS, type LocalKind } from '@/domain/local/local';
import type { NewsCluster, NewsDeskStatus } from '@/domain/news/news';
import { createLens } from '@/domain/people/lens';
import type { Town } from '@/domain/places/place';
import { Refusal } from '@/domain/refusal';
import { bundleChirps } from '@/functions/src/chirps/bundle';
import { readDoc, readDocs, readQuery } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import { readCircle } from '@/functions/src/people/circle';
import { townById } from '@/functions/src/places/gazetteer';

import { audienceNames, LOCAL_INDEX, type LocalEntry } from './localIndex';

/** The account, the circle and the desk's status, then each entry and its item. */
const READS_BEFORE_AUTHORS = 3 + 2 * PAGE_SIZE;
/** A report's author, and the viewer's like and repost of it. */
const MOST_READS_PER_REPORT = 3;
/** Marks are found by two queries, and each costs a read even if it finds none. */
const MARK_QUERIES = 2;

type KeyedEntry = Omit<LocalEntry, 'audience'> & { id: string };

function readEntries(db: Firestore, town: Town, { filter, cursor }: LocalRequest): Promise<KeyedEntry[]> {
  const near = db.collection(LOCAL_INDEX).where('audience', 'array-contains-any', audienceNames(town));
  const newestFirst = (filter === 'all' ? near : near.where('kind', '==', filter))
    .orderBy('at', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .select('kind', 'itemId', 'authorId', 'at')
    .limit(PAGE_SIZE);
  return readQuery<KeyedEntry>(cursor ? newestFirst.startAfter(cursor.at, cursor.key) : newestFirst);
}

/** Bundles reports from the first on, never taking more at once than the reads left would cover at worst. */
async function bundleWithinBudget(
  ctx: ServerContext,
  uid: string,
  reports: Chirp[],
): Promise<Bundle & { chirps: Chirp[] }> {
  const bundle: Required<Pick<Bundle, 'chirps' | 'users' | 'marks'>> = { chirps: [], users: [], marks: {} };
  let readsLeft = LOCAL_PAGE_READS - READS_BEFORE_AUTHORS;
  while (bundle.chirps.length < reports.length && readsLeft >= MOST_READS_PER_REPORT) {
    const next = reports.slice(bundle.chirps.length).slice(0, Math.floor(readsLeft / MOST_READS_PER_REPORT));
    const { users = [], marks = {} } = await bundleChirps(ctx, uid, next);
    const authors = distinct(next.map(({ authorId }) => authorId));
    readsLeft -= authors.length + Object.values(marks).filter(Boolean).length + MARK_QUERIES;
    bundle.chirps.push(...next);
    bundle.users.push(...users);
    Object.assign(bundle.marks, marks);
  }
  return bundle;
}

export async function getLocal(ctx: ServerContext, uid: string, request: LocalRequest): Promise<LocalPage> {
  const { db, clock } = ctx;
  const town = townById(request.townId);
  if (!town) throw new Refusal('not-found', 'Wrenwire doesn’t know that town. Choose another.');

  const [entries, circle, status] = await Promise.all([
    readEntries(db, town, request),
    readCircle(db, uid),
    readDoc<NewsDeskStatus>(db, 'newsDesk/status'),
  ]);
  const lens = createLens(uid, circle, clock.now());
  const idsOf = (wanted: LocalKind): string[] =>
    entries.filter(({ kind, authorId }) => kind === wanted && lens({ authorId })).map(({ itemId }) => itemId);
  const [chirps, stories] = await Promise.all([
    readDocs<Chirp>(db, 'chirps', idsOf('chirp')),
    readDocs<NewsCluster>(db, 'clusters', idsOf('news')),
  ]);

  // The index trails its items by a trigger, so the items themselves have the last word.
  const reports = chirps.filter((chirp) => chirp.status === 'visible' && lens(chirpSubject(chirp)));
  const clusters = stories.filter((cluster) => !cluster.mergedInto && lens(clusterSubject(cluster)));
  const bundle = { ...(await bundleWithinBudget(ctx, uid, reports)), clusters };

  const leftOut = reports[bundle.chirps.length];
  const end = entries.findIndex(({ kind, itemId }) => kind === 'chirp' && itemId === leftOut?.id);
  const served = leftOut ? entries.slice(0, end) : entries;
  const last = served.at(-1);
  return {
    items: served.flatMap(({ kind, itemId }) => {
      const item = (kind === 'chirp' ? reports : clusters).find(({ id }) => id === itemId);
      return isLocalTo(town, item?.place) ? [{ kind, id: itemId }] : [];
    }),
    cursor: last && (leftOut || entries.length === PAGE_SIZE) ? { at: last.at, key: last.id } : null,
    bundle,
    newsAvailable: status?.available ?? true,
  };
}
