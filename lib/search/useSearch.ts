import { useCallback } from 'react';

import type { HashtagCount } from '@/domain/search/calls';
import { restoreSavedFeed } from '@/lib/feed/savedFeed';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { receive } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';
import { type Page, type PageLoader, type Pages, usePages } from '@/lib/store/usePages';

import { type Held, savedChirps, savedHashtags, savedNews, savedPeople } from './savedSearch';

/** How one tab finds its results: on the server, or among what the device holds. */
interface Finder<Item, Cursor> {
  online(query: string, cursor: Cursor | null): AppThunk<Promise<Page<Item, Cursor>>>;
  offline(held: Held, query: string): Item[];
}

const idsFrom =
  (name: 'searchChirps' | 'searchPeople' | 'searchNews'): Finder<string, string>['online'] =>
  (query, cursor) =>
  async (dispatch, _getState, { call }) => {
    const page = await dispatch(receive(call(name, { query, cursor })));
    return { items: page.ids, cursor: page.cursor };
  };

export const CHIRP_FINDER = { online: idsFrom('searchChirps'), offline: savedChirps };
export const PEOPLE_FINDER = { online: idsFrom('searchPeople'), offline: savedPeople };
export const NEWS_FINDER = { online: idsFrom('searchNews'), offline: savedNews };
export const HASHTAG_FINDER: Finder<HashtagCount, HashtagCount> = {
  online:
    (query, cursor) =>
    (_dispatch, _getState, { call }) =>
      call('searchHashtags', { query, cursor }),
  offline: savedHashtags,
};

export function useSearch<Item, Cursor>(finder: Finder<Item, Cursor>, query: string): Pages<Item> {
  const online = useAppSelector(selectIsOnline);
  const loader = useCallback<PageLoader<Item, Cursor>>(
    (cursor) => async (dispatch, getState) => {
      if (online) return dispatch(finder.online(query, cursor));
      await dispatch(restoreSavedFeed());
      return { items: finder.offline(getState().entities, query), cursor: null };
    },
    [finder, online, query],
  );
  return usePages(loader);
}
