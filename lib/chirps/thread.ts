import { useLens } from '@/lib/mutes/useLens';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Chirp, ChirpStatus } from '@/domain/chirps/chirp';
import { chirpMarkPaths } from '@/domain/chirps/marks';
import { type ChirpDocument, isAdmitted } from '@/domain/chirps/submission';
import { distinct } from '@/domain/collections';
import { PAGE_SIZE } from '@/domain/limits';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { Stop } from '@/lib/firebase/documents';
import { selectIsMarked } from '@/lib/marks/marks';
import { useAppSelector, useWatch } from '@/lib/store/hooks';
import type { AppThunk, RootState } from '@/lib/store/store';
import { type PageLoader, type Pages, usePages } from '@/lib/store/usePages';

import { chirpPages, type Filters } from './lists';
import { fetchChirp, storeChirps } from './loading';
import { selectMayShowChirp, selectOwnRecentChirps, selectShownChirp } from './selectors';

/** Few enough that the Chirp that was opened is still on screen below them. */
const ANCESTORS_AT_A_TIME = 3;
const EVERY_STATUS: ChirpStatus[] = ['visible', 'hidden', 'removed'];

const repliesTo = (chirpId: string): Filters => [
  ['replyToId', '==', chirpId],
  ['status', 'in', EVERY_STATUS],
];

/** Whether the viewer has a like or repost that the stored counts don't show yet, and so a new count might. */
export function selectHasUncountedMark(state: RootState, chirpId: string): boolean {
  return chirpMarkPaths(selectViewerId(state), chirpId).some(
    (path) => state.marks[path]?.counted !== selectIsMarked(state, path),
  );
}

/** Keeps a Chirp and its newest replies up to date. `onReplies` gets their ids, oldest first, once they are stored. */
export const watchThread =
  (chirpId: string, onReplies: (ids: string[]) => void): AppThunk<Stop> =>
  (dispatch, getState, { documents }) => {
    let stored = Promise.resolve();
    // One at a time, so that an older snapshot never lands on a newer one. After a failure, what is shown stays.
    function store(chirps: Chirp[], then?: () => void): void {
      stored = stored
        .then(() => dispatch(storeChirps(chirps, (id) => selectHasUncountedMark(getState(), id))))
        .then(then, () => undefined);
    }

    const stops = [
      documents.watch<ChirpDocument>(`chirps/${chirpId}`, (chirp) => isAdmitted(chirp) && store([chirp])),
      documents.watchList<Chirp>(
        { collection: 'chirps', where: repliesTo(chirpId), orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE },
        (replies) => store(replies, () => onReplies(replies.map(({ id }) => id).reverse())),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  };

/** A Chirp's replies, oldest first. While more are to be loaded, the viewer's new ones go on top, where they are seen. */
export function useReplies(chirpId: string): { pages: Pages<string>; ids: string[] } {
  const pages = usePages(useMemo(() => chirpPages(repliesTo(chirpId), 'asc'), [chirpId]));
  const [newest, setNewest] = useState<string[]>([]);
  useWatch(useMemo(() => watchThread(chirpId, (ids) => setNewest((seen) => distinct([...seen, ...ids]))), [chirpId]));

  const lens = useLens();
  const ids = useAppSelector((state) => {
    const own = selectOwnRecentChirps(state).flatMap(({ id, replyToId }) => (replyToId === chirpId ? [id] : []));
    const arrived = pages.activity === 'loading' ? [] : newest;
    const all = pages.hasMore ? [...own, ...pages.items] : [...pages.items, ...arrived, ...own.reverse()];
    return distinct(all).filter((id) => selectMayShowChirp(state, id, lens));
  }, shallowEqual);
  return { pages, ids };
}

const ancestorPages =
  (parentId: string): PageLoader<string, string> =>
  (cursor) =>
  async (dispatch, _getState, { documents }) => {
    const chirps: Chirp[] = [];
    let nextId: string | null = cursor ?? parentId;
    while (nextId && chirps.length < ANCESTORS_AT_A_TIME) {
      const chirp = await fetchChirp(documents, nextId);
      if (chirp) chirps.push(chirp);
      nextId = chirp?.replyToId ?? null;
    }
    await dispatch(storeChirps(chirps));
    return { items: chirps.map(({ id }) => id), cursor: nextId };
  };

function selectLineage(state: RootState, id: string | null, depth: number): string[] {
  const chirp = id && depth > 0 ? selectShownChirp(state, id) : undefined;
  return chirp ? [...selectLineage(state, chirp.replyToId, depth - 1), chirp.id] : [];
}

/** What a reply answers, oldest first. Those that the store holds show at once, also offline. */
export function useAncestors(parentId: string): { pages: Pages<string>; ids: string[] } {
  const pages = usePages(useMemo(() => ancestorPages(parentId), [parentId]));
  const depth = Math.max(ANCESTORS_AT_A_TIME, pages.items.length);
  return { pages, ids: useAppSelector((state) => selectLineage(state, parentId, depth), shallowEqual) };
}
