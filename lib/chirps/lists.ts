import { pageByTime } from '@/lib/firebase/pageByTime';
import { useLens } from '@/lib/mutes/useLens';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { AUTHOR_PAGE_SIZE, type Chirp } from '@/domain/chirps/chirp';
import { distinct } from '@/domain/collections';
import { PAGE_SIZE } from '@/domain/limits';
import type { Topic } from '@/domain/topics';
import type { QuerySpec } from '@/lib/firebase/documents';
import { selectChirp } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';
import { type PageLoader, type Pages, usePages } from '@/lib/store/usePages';

import { storeChirps } from './loading';
import { selectIsListedChirp, selectOwnRecentChirps } from './selectors';

export type Filters = NonNullable<QuerySpec['where']>;
type Cursor = Pick<Chirp, 'id' | 'createdAt'>;

/** Which Chirps a list holds, said once for Firestore and once for those that the viewer has only just written. */
export interface ChirpSource {
  where: Filters;
  pageSize?: number;
  holds(chirp: Chirp): boolean;
}

export const byHashtag = (tag: string): ChirpSource => ({
  where: [['hashtags', 'array-contains', tag]],
  holds: ({ hashtags }) => hashtags.includes(tag),
});

export const byTopic = (topic: Topic): ChirpSource => ({
  where: [['topics', 'array-contains', topic]],
  holds: ({ topics }) => topics.includes(topic),
});

export const byAuthor = (userId: string, replies: boolean): ChirpSource => ({
  where: [
    ['authorId', '==', userId],
    ['isReply', '==', replies],
  ],
  pageSize: AUTHOR_PAGE_SIZE,
  holds: ({ authorId, replyToId }) => authorId === userId && (replyToId !== null) === replies,
});

/** Pages of ids in order of time. The id breaks ties, so that a page's edge neither repeats nor skips a Chirp. */
export const chirpPages =
  (where: Filters, direction: 'asc' | 'desc', size = PAGE_SIZE): PageLoader<string, Cursor> =>
  (cursor) =>
  async (dispatch, _getState, { documents }) => {
    const chirps = await documents.list<Chirp>({
      collection: 'chirps',
      where,
      ...pageByTime('createdAt', size, cursor, direction),
    });
    await dispatch(storeChirps(chirps));
    return { items: chirps.map(({ id }) => id), cursor: chirps[size - 1] ?? null };
  };

/** Whether one of the viewer's own belongs above what has loaded. An older one comes with its page. */
function isAhead(state: RootState, own: Chirp, [newestId = '']: readonly string[]): boolean {
  return !selectChirp(state, own.id) || own.createdAt > (selectChirp(state, newestId)?.createdAt ?? 0);
}

/** The visible Chirps of a source, newest first. Memoise `source`. */
export function useChirpList(source: ChirpSource): { pages: Pages<string>; ids: string[] } {
  const pages = usePages(
    useMemo(() => chirpPages([...source.where, ['status', '==', 'visible']], 'desc', source.pageSize), [source]),
  );
  const lens = useLens();
  const ids = useAppSelector((state) => {
    const own = selectOwnRecentChirps(state).filter(
      (chirp) => source.holds(chirp) && isAhead(state, chirp, pages.items),
    );
    return distinct([...own.map(({ id }) => id), ...pages.items]).filter((id) => selectIsListedChirp(state, id, lens));
  }, shallowEqual);
  return { pages, ids };
}
