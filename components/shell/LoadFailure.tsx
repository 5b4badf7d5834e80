import type { ReactElement } from 'react';

import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

/** What stands in for content that could not be loaded, and of which nothing is saved. */
export function LoadFailure({ message, onRetry }: { message: string; onRetry(): void }): ReactElement {
  const online = useAppSelector(selectIsOnline);
  if (online) return <ErrorState message={message} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      color="alert"
      title="You’re offline"
      message="This will load when you’re connected again."
    />
  );
}
