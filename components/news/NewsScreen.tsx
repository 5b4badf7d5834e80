import { type ReactElement, useMemo } from 'react';

import { Coverage } from '@/components/events/Coverage';
import { FollowEventButton } from '@/components/events/FollowEventButton';
import { MuteGate } from '@/components/mutes/MuteGate';
import { LoadFailure } from '@/components/shell/LoadFailure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { clusterSubject } from '@/domain/feed/subject';
import { routes } from '@/domain/routes';
import { loadEvent, watchEvent } from '@/lib/events/follows';
import { selectStory } from '@/lib/news/story';
import { useAppSelector, useWatch } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

const NO_STORY = (
  <EmptyState icon="newspaper-remove" title="News not found" message="Its link may be wrong or out of date.">
    <Button small look="quiet" title="Go to Feed" href={routes.feed} />
  </EmptyState>
);

export function NewsScreen({ clusterId }: { clusterId: string }): ReactElement {
  const { value: exists, error, retry } = useLoad(useMemo(() => loadEvent(clusterId), [clusterId]));
  const story = useAppSelector((state) => selectStory(state, clusterId));
  const storyId = story?.id;
  useWatch(useMemo(() => (storyId ? watchEvent(storyId) : null), [storyId]));

  function content(): ReactElement {
    if (story) {
      return (
        <MuteGate subject={clusterSubject(story)}>
          <Coverage event={story} />
        </MuteGate>
      );
    }
    if (error) return <LoadFailure message={error} onRetry={retry} />;
    return exists === undefined ? <RowsSkeleton rows={3} /> : NO_STORY;
  }

  return (
    <Page title="News">
      <PageHeader title="News">{story && <FollowEventButton explains event={story} />}</PageHeader>
      {content()}
    </Page>
  );
}
