import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { type FeedRow, type FeedSection, withoutRepeats } from '@/domain/feed/row';
import { selectOwnNewChirpIds } from '@/lib/chirps/selectors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';

import { selectListedRows } from './rows';
import { restoreSavedList } from './savedFeed';
import { rowsLoaded, rowsReplaced, selectSavedList } from './savedRowsSlice';
import { type FeedPages, useFeedPages } from './useFeedPages';
import { useNewCount } from './useNewCount';

export interface Feed {
  rows: readonly FeedRow[];
  pages: FeedPages;
  /** Changes when the list starts over, and should be read from the top. */
  edition: string;
  newCount: number;
  /** The server did not answer, so the rows are the saved ones. */
  unreachable: boolean;
  /** Says that the reader has scrolled, so that the server's first answer must not replace the saved rows under them. */
  holdPlace(): void;
}

/** The viewer's new Chirps as rows, and a number that rises with each one posted. */
function useOwnRows(section: FeedSection): { own: FeedRow[]; posted: number } {
  const ids = useAppSelector(selectOwnNewChirpIds);
  const [seen, setSeen] = useState({ ids, posted: 0 });
  if (ids !== seen.ids) setSeen({ ids, posted: seen.posted + ids.filter((id) => !seen.ids.includes(id)).length });
  const onTop = section === 'forYou' ? 'own' : undefined;
  return { own: useMemo(() => ids.map((id) => ({ kind: 'chirp', id, onTop })), [ids, onTop]), posted: seen.posted };
}

/** Stays true while the first page is tried again, or the banner would blink and shift the list at every try. */
function useFailedToStart({ items, error }: FeedPages): boolean {
  const [hadFailed, setHadFailed] = useState(false);
  const failed = items.length === 0 && (hadFailed || error !== null);
  if (failed !== hadFailed) setHadFailed(failed);
  return failed;
}

/** A section as it is drawn: the viewer's new Chirps, then the server's rows, or the saved ones until those come. */
export function useFeed(section: FeedSection): Feed {
  const dispatch = useAppDispatch();
  const pages = useFeedPages(section);
  const arrivedSince = useNewCount(section, pages);
  const saved = useAppSelector((state) => selectSavedList(state, section));
  const { own, posted } = useOwnRows(section);
  const [first] = pages.items;

  const [held, setHeld] = useState<{ section: FeedSection; rows: FeedRow[] }>();
  if (held && (held.section !== section || first?.refreshed)) setHeld(undefined);
  const earlier = first ? held?.rows : saved.rows;

  const loaded = useMemo(() => pages.items.flatMap(({ rows }) => rows), [pages.items]);
  const all = useMemo(() => withoutRepeats([...own, ...(earlier ?? []), ...loaded]), [earlier, loaded, own]);
  const selectRows = useCallback((state: RootState) => selectListedRows(state, all), [all]);
  const rows = useAppSelector(selectRows, shallowEqual);

  useEffect(() => void dispatch(restoreSavedList(section)), [dispatch, section]);
  // Once the whole list has come, a saved row that it lacks is out of date, such as one by someone since unfollowed.
  const keep = first && !pages.hasMore ? rowsReplaced : rowsLoaded;
  useEffect(
    () => void dispatch(keep({ list: section, rows: [...own, ...loaded] })),
    [dispatch, keep, loaded, own, section],
  );

  const heldBack = held && first ? withoutRepeats([...held.rows, ...first.rows]).length - held.rows.length : 0;
  const failedToStart = useFailedToStart(pages);
  const unreachable = failedToStart && rows.length > 0;
  // The saved copy stands in for a first page that failed, so that is no error until it turns out to be empty.
  const covered = pages.error !== null && failedToStart && (unreachable || !saved.restored);
  return {
    rows,
    pages: covered ? { ...pages, activity: 'loading', error: null } : pages,
    edition: `${section}:${earlier ? 'saved' : first?.loadedAt}:${posted}`,
    newCount: heldBack + arrivedSince,
    unreachable,
    holdPlace: () => void (!first && !held && saved.rows.length > 0 && setHeld({ section, rows: saved.rows })),
  };
}
