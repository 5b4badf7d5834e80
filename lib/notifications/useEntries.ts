import { useCallback, useMemo, useState } from 'react';

import type { Notification } from '@/domain/notifications/notification';
import { describeFailure } from '@/domain/refusal';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector, useWatch } from '@/lib/store/hooks';
import { type PageLoader, type Pages, usePages } from '@/lib/store/usePages';

import { cursorAfter, loadOlder, watchNewest } from './entries';

/** All that the listener has brought, and the entry after which the older pages start. */
interface Recent {
  entries: readonly Notification[];
  anchor: Notification | null;
}

function joined(newer: readonly Notification[], older: readonly Notification[]): Notification[] {
  const ids = new Set(newer.map(({ id }) => id));
  return [...newer, ...older.filter(({ id }) => !ids.has(id))];
}

/** A page that does not reach back to what is held may have a gap behind it, so the list starts again from it. */
export function withNewestPage(held: Recent | null, page: readonly Notification[]): Recent {
  const last = cursorAfter(page);
  const connects = held?.entries.some(({ id, createdAt }) => id === last?.id && createdAt === last.createdAt);
  return held && connects ? { ...held, entries: joined(page, held.entries) } : { entries: page, anchor: last };
}

/** The viewer's entries, newest first: the first page live, and the rest as they are scrolled to. */
export function useEntries(): Pages<Notification> {
  const online = useAppSelector(selectIsOnline);
  const [recent, setRecent] = useState<Recent | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const newWatch = (): ReturnType<typeof watchNewest> =>
    watchNewest(
      (page) => {
        setRecent((held) => withNewestPage(held, page));
        setFailure(null);
      },
      (error) => setFailure(describeFailure(error)),
    );
  const [watch, setWatch] = useState(newWatch);
  useWatch(online ? watch : null);

  function restart(): void {
    setFailure(null);
    setWatch(newWatch);
  }

  const anchor = recent?.anchor ?? null;
  const older = usePages(
    useCallback<PageLoader<Notification, Notification>>(
      (after) => (after ? loadOlder(after) : async () => ({ items: [], cursor: anchor })),
      [anchor],
    ),
  );
  const items = useMemo(() => joined(recent?.entries ?? [], older.items), [older.items, recent]);

  const error = failure ?? (recent || online ? null : describeFailure(null));
  return {
    ...older,
    items,
    activity: recent || error ? older.activity : 'loading',
    error: error ?? older.error,
    refresh: restart,
    retry: error ? restart : older.retry,
  };
}
