import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { withoutRepeats } from '@/domain/feed/row';
import type { LocalCursor } from '@/domain/local/calls';
import { isLocalTo, type LocalFilter, type LocalRow } from '@/domain/local/local';
import { bearingOf, distanceKm } from '@/domain/places/geo';
import type { Town } from '@/domain/places/place';
import { selectOwnRecentChirps, selectShownChirp } from '@/lib/chirps/selectors';
import { selectListedRows } from '@/lib/feed/rows';
import { restoreSavedList } from '@/lib/feed/savedFeed';
import { rowsReplaced, selectSavedList } from '@/lib/feed/savedRowsSlice';
import { receive, selectCluster } from '@/lib/store/entities';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';
import { type PageLoader, type Pages, usePages } from '@/lib/store/usePages';

/** A row, and where it lies from the centre of the reader's town. */
export interface LocalItem extends LocalRow {
  km: number;
  bearing: number;
}

interface LocalItems {
  pages: Pages<LocalRow>;
  items: LocalItem[];
  newsAvailable: boolean;
}

/** The viewer's own new reports go on top until the server lists them. */
function selectItems(state: RootState, rows: readonly LocalRow[], town: Town, filter: LocalFilter): LocalItem[] {
  const unlisted = selectOwnRecentChirps(state).filter((own) => !rows.some(({ id }) => id === own.id));
  const all = withoutRepeats([...unlisted.map(({ id }): LocalRow => ({ kind: 'chirp', id })), ...rows]);
  return selectListedRows(state, all).flatMap(({ kind, id }) => {
    const place = (kind === 'news' ? selectCluster(state, id) : selectShownChirp(state, id))?.place;
    const wanted = (filter === 'all' || filter === kind) && isLocalTo(town, place);
    return wanted ? [{ kind, id, km: distanceKm(town, place), bearing: bearingOf(town, place) }] : [];
  });
}

function areSameItems(some: LocalItem[], others: LocalItem[]): boolean {
  return some.length === others.length && some.every((item, i) => shallowEqual(item, others[i]));
}

/** What is near a town. The device's saved copy stands in until the server has answered. */
export function useLocalItems(town: Town, filter: LocalFilter): LocalItems {
  const dispatch = useAppDispatch();
  const [newsAvailable, setNewsAvailable] = useState(true);
  const { townId } = town;

  const loader = useCallback<PageLoader<LocalRow, LocalCursor>>(
    (cursor) =>
      async (_dispatch, _getState, { call }) => {
        const page = await dispatch(receive(call('getLocal', { townId, filter, cursor })));
        setNewsAvailable(page.newsAvailable);
        return page;
      },
    [dispatch, filter, townId],
  );
  const pages = usePages(loader);
  const answered = pages.items.length > 0 || (pages.activity === 'idle' && pages.error === null);

  useEffect(() => void dispatch(restoreSavedList('local')), [dispatch]);
  useEffect(() => {
    if (answered && filter === 'all') dispatch(rowsReplaced({ list: 'local', rows: pages.items }));
  }, [answered, dispatch, filter, pages.items]);

  const items = useAppSelector(
    (state) => selectItems(state, answered ? pages.items : selectSavedList(state, 'local').rows, town, filter),
    areSameItems,
  );
  return { pages, items, newsAvailable };
}
