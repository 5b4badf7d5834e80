import { useCallback, useMemo, useState } from 'react';

import { newestFirst, type Posted } from '@/domain/order';
import { describeFailure } from '@/domain/refusal';
import type { QuerySpec, Stop } from '@/lib/firebase/documents';

import { selectIsOnline } from './deviceSlice';
import { useAppSelector, useWatch } from './hooks';
import type { AppThunk } from './store';
import { type Page, type PageLoader, type Pages, usePages } from './usePages';

export interface LiveSource<Doc, Item extends Posted> {
  /** One page, newest first. It needs a `limit`. */
  query(after?: Item): QuerySpec;
  /** Loads what it takes to draw a page. `previous` is the listener's last one, which has been prepared already. */
  prepare(docs: Doc[], previous: Doc[]): AppThunk<Promise<Item[]>>;
}

/** All that the listener has brought, and the item after which the older pages start. */
type Recent<Item> = Page<Item, Item>;

function joined<Item extends Posted>(newer: readonly Item[], older: readonly Item[]): Item[] {
  const ids = new Set(newer.map(({ id }) => id));
  return [...newer, ...older.filter(({ id }) => !ids.has(id))];
}

/** A page that does not reach back to what is held may have a gap behind it, so the list starts again from it. */
export function withNewestPage<Item extends Posted>(held: Recent<Item> | null, page: Page<Item, Item>): Recent<Item> {
  const { cursor: last } = page;
  if (!last || !held?.items[0] || newestFirst(last, held.items[0]) < 0) return page;
  // Items can also arrive with old dates, as when two events merge. If the page ends in one, more may be behind it.
  const olderPagesCoverIt = held.cursor !== null && newestFirst(held.cursor, last) < 0;
  if (!olderPagesCoverIt && !held.items.some(({ id }) => id === last.id)) return page;
  const pushedOut = held.items.filter((item) => newestFirst(last, item) < 0);
  return { ...held, items: joined(page.items, pushedOut) };
}

const pageOf = <Item>(items: Item[], { limit = 0 }: QuerySpec): Page<Item, Item> => ({
  items,
  cursor: items[limit - 1] ?? null,
});

/** Calls back with the newest page at each change, in order, once it is ready to draw. */
const watchNewest =
  <Doc, Item extends Posted>(
    { query, prepare }: LiveSource<Doc, Item>,
    onPage: (page: Page<Item, Item>) => void,
    onError: (error: unknown) => void,
  ): AppThunk<Stop> =>
  (dispatch, _getState, { documents }) => {
    let stopped = false;
    let shown: Doc[] = [];
    let turn = Promise.resolve();

    async function show(docs: Doc[]): Promise<void> {
      const items = await dispatch(prepare(docs, shown));
      shown = docs;
      if (!stopped) onPage(pageOf(items, query()));
    }

    function onDocs(docs: Doc[]): void {
      turn = turn.then(() => show(docs)).catch((error: unknown) => (stopped ? undefined : onError(error)));
    }

    const stopWatching = documents.watchList(query(), onDocs, onError);
    return () => {
      stopped = true;
      stopWatching();
    };
  };

interface Heard<Item> {
  source: unknown;
  recent: Recent<Item> | null;
  failure: string | null;
}

/** A list, newest first: its first page live, and the rest as they are scrolled to. Memoise `source`; null is empty. */
export function useLivePages<Doc, Item extends Posted>(source: LiveSource<Doc, Item> | null): Pages<Item> {
  const online = useAppSelector(selectIsOnline);
  const [heard, setHeard] = useState<Heard<Item>>({ source, recent: null, failure: null });

  function newWatch(): AppThunk<Stop> | null {
    const update = (change: (old: Heard<Item>) => Partial<Heard<Item>>): void =>
      setHeard((old) => (old.source === source ? { ...old, ...change(old) } : old));
    return (
      source &&
      watchNewest(
        source,
        (page) => update(({ recent }) => ({ recent: withNewestPage(recent, page), failure: null })),
        (error) => update(() => ({ failure: describeFailure(error) })),
      )
    );
  }
  const [watch, setWatch] = useState(newWatch);
  if (heard.source !== source) {
    setHeard({ source, recent: null, failure: null });
    setWatch(newWatch);
  }
  useWatch(online ? watch : null);

  function restart(): void {
    setHeard((old) => ({ ...old, failure: null }));
    setWatch(newWatch);
  }

  const { recent, failure } = heard;
  const anchor = recent?.cursor ?? null;
  const older = usePages(
    useCallback<PageLoader<Item, Item>>(
      (after) =>
        async (dispatch, _getState, { documents }) => {
          if (!after || !source) return { items: [], cursor: anchor };
          const query = source.query(after);
          return pageOf(await dispatch(source.prepare(await documents.list<Doc>(query), [])), query);
        },
      [anchor, source],
    ),
  );
  const items = useMemo(() => joined(recent?.items ?? [], older.items), [older.items, recent]);

  const waiting = source !== null && !recent;
  const error = failure ?? (waiting && !online ? describeFailure(null) : null);
  return {
    ...older,
    items,
    hasMore: older.activity === 'loading' ? anchor !== null : older.hasMore,
    activity: waiting && !error ? 'loading' : older.activity,
    error: error ?? older.error,
    refresh: restart,
    retry: error ? restart : older.retry,
  };
}
