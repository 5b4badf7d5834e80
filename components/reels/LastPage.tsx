import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { passThrough } from '@/components/ui/passThrough';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { routes } from '@/domain/routes';
import type { Pages } from '@/lib/store/usePages';

const LOADING = (
  <View className="flex-1 justify-end bg-card p-4">
    <Skeleton>
      <View className="gap-3">
        <Bone className="h-10 w-10 rounded-full" />
        <Bone className="h-3 w-3/4 rounded-md" />
        <Bone className="h-3 w-1/2 rounded-md" />
      </View>
    </Skeleton>
  </View>
);

interface LastPageProps {
  pages: Pages<string>;
  source: 'link' | 'recommended' | 'rewatch';
  onRewatch(): void;
}

function LastPageMessage({ pages, source, onRewatch }: LastPageProps): ReactElement {
  if (pages.error !== null) return <LoadFailure message={pages.error} onRetry={pages.retry} />;
  const record = <Button small look="quiet" icon="video-plus-outline" title="Post a Reel" href={routes.newReel()} />;
  if (pages.items.length === 0 && source === 'link') {
    return (
      <EmptyState
        icon="movie-off-outline"
        color="soft"
        title="This Reel isn’t available"
        message="It may have been deleted or hidden."
      >
        <Button small title="Watch other Reels" href={routes.reels} />
      </EmptyState>
    );
  }
  if (pages.items.length === 0 && source === 'rewatch') {
    return (
      <EmptyState icon="movie-open-outline" title="No Reels yet" message="Yours could be the first.">
        {record}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="check-circle-outline"
      color="good"
      title="You’re all caught up"
      message="There’s nothing that you haven’t seen this week."
    >
      <Button small icon="replay" title="Watch again" onPress={onRewatch} />
      {record}
    </EmptyState>
  );
}

/** What follows the last Reel that has loaded. */
export function LastPage(props: LastPageProps): ReactElement {
  const { activity, hasMore, error } = props.pages;
  if (error === null && (activity !== 'idle' || hasMore)) return LOADING;
  return (
    <View className="flex-1 justify-center bg-page" style={passThrough.self}>
      <LastPageMessage {...props} />
    </View>
  );
}
