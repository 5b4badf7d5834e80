import { isDeepStrictEqual } from 'node:util';

import type { Chirp } from '@/domain/chirps/chirp';
import { LOCAL_RADIUS_KM, type LocalKind } from '@/domain/local/local';
import type { NewsCluster } from '@/domain/news/news';
import type { Point } from '@/domain/places/geo';
import { cellOf, cellsInside } from '@/domain/places/grid';
import type { Place } from '@/domain/places/place';
import { readDoc } from '@/functions/src/core/documents';
import type { Trigger } from '@/functions/src/core/feature';
import { townsWithin } from '@/functions/src/places/gazetteer';

export const LOCAL_INDEX = 'localIndex';

/** `localIndex/{entryId}`: where a report or a cluster is listed. It holds none of their words. */
export interface LocalEntry {
  kind: LocalKind;
  itemId: string;
  authorId: string | null;
  /** Milliseconds, kept as a number so that a cursor gives back exactly this value. */
  at: number;
  audience: string[];
}

export const entryId = (kind: LocalKind, itemId: string): string => `${kind}-${itemId}`;

type Listing = Omit<LocalEntry, 'audience'> & { place: Point };

/**
 * Names exactly the towns within the radius: most by the grid cells that lie wholly inside it, and those near its edge
 * by their ids. With cells alone, a town 51 km from a capital would read and discard all of that capital's news.
 */
function audienceOf(place: Point): string[] {
  const cells = new Set(cellsInside(place, LOCAL_RADIUS_KM));
  const atTheEdge = townsWithin(place, LOCAL_RADIUS_KM).filter((town) => !cells.has(cellOf(town)));
  return [...cells, ...atTheEdge.map(({ id }) => String(id))];
}

/** The two names by which an audience can include a town. */
export function audienceNames(town: Place): string[] {
  return [cellOf(town), String(town.townId)];
}

export function toEntry({ place, ...listing }: Listing): LocalEntry {
  return { ...listing, audience: audienceOf(place) };
}

function indexer<Doc>(
  kind: LocalKind,
  collection: string,
  listingOf: (doc: Doc) => Omit<Listing, 'kind' | 'itemId'> | null,
): Trigger<Doc> {
  return {
    collection,
    async run({ db }, { id, path, before, after }) {
      // Most writes are to counters, or to items with no place, and cost nothing here.
      if (isDeepStrictEqual(before && listingOf(before), after && listingOf(after))) return;
      const entry = db.collection(LOCAL_INDEX).doc(entryId(kind, id));
      await db.runTransaction(async (tx) => {
        const current = await readDoc<Doc>(db, path, tx);
        const listing = current && listingOf(current);
        if (listing) tx.set(entry, toEntry({ kind, itemId: id, ...listing }));
        else tx.delete(entry);
      });
    },
  };
}

export const indexReport = indexer<Chirp>('chirp', 'chirps', ({ status, isReport, place, authorId, createdAt }) =>
  status === 'visible' && isReport && place ? { place, authorId, at: createdAt } : null,
);

// By its first article: ordered by its latest, a growing story would jump over a reader's cursor and be missed.
export const indexCluster = indexer<NewsCluster>('news', 'clusters', ({ mergedInto, place, firstAt }) =>
  place && !mergedInto ? { place, authorId: null, at: firstAt } : null,
);
