import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { describeFailure } from '@/domain/refusal';

import { selectIsOnline } from './deviceSlice';
import { useAppDispatch, useAppSelector } from './hooks';
import type { AppThunk } from './store';

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null after the last page. A page may be short, even empty, and still have one. */
  cursor: Cursor | null;
}

export type PageLoader<Item, Cursor> = (cursor: Cursor | null) => AppThunk<Promise<Page<Item, Cursor>>>;

/** A list as `PagedList` draws it. */
export interface Pages<Item> {
  items: readonly Item[];
  activity: 'loading' | 'refreshing' | 'paging' | 'idle';
  /** Why the latest load failed, as a sentence. */
  error: string | null;
  hasMore: boolean;
  loadMore(): void;
  refresh(): void;
  /** Repeats the load that failed. */
  retry(): void;
}

interface Progress<Item, Cursor> extends Page<Item, Cursor>, Pick<Pages<Item>, 'activity' | 'error'> {
  loader: PageLoader<Item, Cursor>;
  /** The cursor of the latest request. */
  askedWith: Cursor | null;
}

function starting<Item, Cursor>(loader: PageLoader<Item, Cursor>): Progress<Item, Cursor> {
  return { loader, items: [], cursor: null, askedWith: null, activity: 'loading', error: null };
}

/**
 * Loads a list page by page. A new `loader` starts it again, so memoise it. A late answer never replaces a newer one,
 * and a load that failed is repeated when the connection returns.
 */
export function usePages<Item, Cursor>(loader: PageLoader<Item, Cursor>): Pages<Item> {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const [progress, setProgress] = useState(() => starting(loader));
  const latestRequest = useRef(0);
  if (progress.loader !== loader) setProgress(starting(loader));

  const load = useCallback(
    async (askedWith: Cursor | null, activity: Pages<Item>['activity']): Promise<void> => {
      const request = ++latestRequest.current;
      const update = (change: (old: Progress<Item, Cursor>) => Partial<Progress<Item, Cursor>>): void => {
        if (request === latestRequest.current)
          setProgress((old) => (old.loader === loader ? { ...old, ...change(old) } : old));
      };
      update(() => ({ activity, askedWith, error: null }));
      try {
        const { items, cursor } = await dispatch(loader(askedWith));
        update((old) => ({ activity: 'idle', cursor, items: askedWith === null ? items : [...old.items, ...items] }));
      } catch (error) {
        update(() => ({ activity: 'idle', error: describeFailure(error) }));
      }
    },
    [dispatch, loader],
  );

  useEffect(() => void load(null, 'loading'), [load]);

  const pages = useMemo<Pages<Item>>(() => {
    const { items, activity, error, cursor, askedWith } = progress;
    return {
      items,
      activity,
      error,
      hasMore: cursor !== null,
      loadMore: () => void (cursor !== null && activity === 'idle' && load(cursor, 'paging')),
      refresh: () => void load(null, 'refreshing'),
      retry: () => void load(askedWith, askedWith === null ? 'loading' : 'paging'),
    };
  }, [load, progress]);

  const wasOnline = useRef(online);
  useEffect(() => {
    if (pages.activity !== 'idle' && online) return;
    if (online && !wasOnline.current && pages.error) pages.retry();
    wasOnline.current = online;
  }, [online, pages]);

  return pages;
}

export interface Loaded<Value> extends Pick<Pages<Value>, 'error' | 'refresh' | 'retry'> {
  /** Undefined until the first answer. */
  value: Value | undefined;
}

/** Loads one thing, with the guarantees of `usePages`. Memoise `thunk`. */
export function useLoad<Value>(thunk: AppThunk<Promise<Value>>): Loaded<Value> {
  const loader = useCallback<PageLoader<Value, never>>(
    () => async (dispatch) => ({ items: [await dispatch(thunk)], cursor: null }),
    [thunk],
  );
  const { items, error, refresh, retry } = usePages(loader);
  return { value: items[0], error, refresh, retry };
}
