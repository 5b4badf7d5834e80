import { type ReactElement, useEffect, useRef } from 'react';

import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { List } from '@/components/ui/list';
import type { ListProps } from '@/components/ui/list/props';
import { Notice } from '@/components/ui/Notice';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { markLaunched } from '@/lib/device/launch';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';
import type { Pages } from '@/lib/store/usePages';

import { LoadFailure } from './LoadFailure';
import { OfflineBanner } from './OfflineBanner';

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  pages: Omit<Pages<unknown>, 'items'>;
  /** The rows to draw: the pages' items, after the lens and with whatever is still in the outbox. */
  items: readonly Item[];
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Shown under the last row once there is no more. */
  end?: ReactElement;
}

/** Every list: skeleton, empty, error and offline states, paging and pull to refresh. */
export function PagedList<Item>({
  pages,
  items,
  empty,
  skeleton = <RowsSkeleton />,
  end,
  ...props
}: PagedListProps<Item>): ReactElement {
  const online = useAppSelector(selectIsOnline);
  const { activity, error, hasMore, loadMore, refresh, retry } = pages;
  const hasItems = items.length > 0;

  // The list reports its end once for each length, and a page can add no rows, so go on until one does.
  const lengthAtEnd = useRef(0);
  useEffect(() => {
    const stillAtEnd = !hasItems || items.length === lengthAtEnd.current;
    if (stillAtEnd && hasMore && !error && activity === 'idle') loadMore();
  }, [activity, error, hasItems, hasMore, items.length, loadMore]);

  useEffect(() => {
    if (hasItems || activity === 'idle') markLaunched();
  }, [activity, hasItems]);

  const waitingOrEmpty = activity === 'loading' || hasMore ? skeleton : empty;
  const footer = hasMore ? !error && <Spinner label="Loading more" /> : end;
  return (
    <Box className="flex-1">
      {hasItems && <OfflineBanner />}
      {hasItems && online && error !== null && (
        <Notice
          tone="error"
          message={error}
          className="mx-4 mb-2"
          action={<Button small look="text" title="Try again" onPress={retry} />}
        />
      )}
      <List
        data={items}
        onEndReached={() => {
          lengthAtEnd.current = items.length;
          if (!error) loadMore();
        }}
        pull={{ refreshing: activity === 'refreshing', onRefresh: refresh }}
        ListEmptyComponent={error === null ? waitingOrEmpty : <LoadFailure message={error} onRetry={retry} />}
        ListFooterComponent={hasItems ? <Box className="min-h-24 justify-center">{footer}</Box> : null}
        {...props}
      />
    </Box>
  );
}
