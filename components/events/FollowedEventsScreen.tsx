import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MuteGate } from '@/components/mutes/MuteGate';
import { NewsFacts } from '@/components/news/NewsFacts';
import { SourceLine } from '@/components/news/SourceLine';
import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { distinct } from '@/domain/collections';
import { clusterSubject } from '@/domain/feed/subject';
import { routes } from '@/domain/routes';
import { loadFollowedEvents } from '@/lib/events/follows';
import { useRetoldStory } from '@/lib/mutes/useRetoldStory';
import { selectStory } from '@/lib/news/story';
import { useAppSelector } from '@/lib/store/hooks';
import { usePages } from '@/lib/store/usePages';

import { FollowEventButton } from './FollowEventButton';

const NONE = (
  <EmptyState
    icon="timeline-clock-outline"
    color="mint"
    title="You follow no events"
    message="Open a news story and press Follow to hear of new articles, community reports and all-clears."
  >
    <Button small look="quiet" title="Go to Feed" href={routes.feed} />
  </EmptyState>
);

/** It stays after Unfollow until the list is opened again, so that a slip can be undone. */
function FollowedEvent({ id }: { id: string }): ReactElement | null {
  const event = useRetoldStory(useAppSelector((state) => selectStory(state, id)));
  if (!event) return null;
  return (
    <Card testID="followed-event" className="mx-4 my-1.5 px-4 pb-2 pt-3">
      <MuteGate compact key={id} subject={clusterSubject(event)}>
        <Tap href={routes.news(event.id)} className="min-h-11 gap-1">
          <SourceLine domain={event.domain} time={event.latestAt} />
          <Txt variant="control" directionOf={event.title} numberOfLines={4}>
            {event.title}
          </Txt>
        </Tap>
      </MuteGate>
      <View className="mt-1 flex-row items-center gap-2">
        <View className="flex-1">
          <NewsFacts cluster={event} />
        </View>
        <FollowEventButton event={event} />
      </View>
    </Card>
  );
}

const renderEvent = ({ item }: { item: string }): ReactElement => <FollowedEvent id={item} />;

export function FollowedEventsScreen(): ReactElement {
  const pages = usePages(loadFollowedEvents);
  return (
    <Page title="Followed events">
      <PageHeader title="Followed events" subtitle="Only you can see this list" backTo={routes.settings} />
      <PagedList
        pages={pages}
        items={distinct(pages.items)}
        keyExtractor={String}
        renderItem={renderEvent}
        empty={NONE}
      />
    </Page>
  );
}
