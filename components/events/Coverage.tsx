import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { NewsHeader } from '@/components/news/NewsHeader';
import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { milestonesIn } from '@/domain/events/timeline';
import type { NewsCluster } from '@/domain/news/news';
import { routes } from '@/domain/routes';
import { type TimelineFilter, useTimeline } from '@/lib/events/useTimeline';
import { useRetoldStory } from '@/lib/mutes/useRetoldStory';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

import { CoverageFacts } from './CoverageFacts';
import { TimelineRow } from './TimelineRow';

const FILTERS: { value: TimelineFilter; title: string }[] = [
  { value: 'all', title: 'All' },
  { value: 'outlets', title: 'Outlets' },
  { value: 'reports', title: 'Reports' },
  { value: 'chirps', title: 'Chirps' },
];

const NO_ARTICLES = <EmptyState icon="newspaper-variant-outline" title="No articles to show" />;

const EMPTY: Record<TimelineFilter, ReactElement> = {
  all: NO_ARTICLES,
  outlets: NO_ARTICLES,
  reports: (
    <EmptyState
      icon="map-marker-radius"
      color="alert"
      title="No reports from nearby"
      message="Community reports show here when their place, time and words match this event."
    >
      <Button small look="quiet" title="Report something" href={routes.compose({ report: '1' })} />
    </EmptyState>
  ),
  chirps: <EmptyState icon="feather" title="No Chirps yet" message="Chirps about any of its articles show here." />,
};

const BEGINNING = (
  <View className="min-h-24 flex-row gap-[26px] pb-8 pl-[30px] pr-4 pt-2">
    <View className="mt-1 h-3 w-3 rounded-full border-2 border-faint" />
    <View className="flex-1 gap-0.5">
      <Txt variant="row" weight="strong" color="soft">
        Where it began
      </Txt>
      <Txt variant="small" color="faint">
        Community reports are matched to this event by place, time and words. They are people’s own accounts.
      </Txt>
    </View>
  </View>
);

function TimelineHeading({ failed }: { failed: boolean }): ReactElement {
  const live = useAppSelector(selectIsOnline) && !failed;
  return (
    <View className="mt-2 flex-row items-center gap-1.5">
      <Txt variant="name" role="heading" aria-level={2} className="flex-1">
        Timeline
      </Txt>
      {live && <View className="h-2 w-2 rounded-full bg-good" />}
      <Txt variant="small" color="soft">
        {live ? 'Live · newest first' : 'Newest first'}
      </Txt>
    </View>
  );
}

/** One event: the story, and below it all that outlets and people have said of it. */
export function Coverage({ event }: { event: NewsCluster }): ReactElement {
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const headerHeight = useRef(Infinity);
  const [pastHeader, setPastHeader] = useState(false);
  const story = useRetoldStory(event);
  const pages = useTimeline(event, filter);
  const milestones = milestonesIn(pages.items, event);
  const rows = pages.items.map((moment, index) => ({
    moment,
    milestone: milestones.get(moment) ?? null,
    opensDay: !isSameDay(moment.createdAt, pages.items[index - 1]?.createdAt ?? 0),
    isLatest: index === 0,
  }));

  return (
    <PagedList
      testID="timeline"
      pages={pages}
      items={rows}
      keyExtractor={({ moment }) => `${moment.article ? 'article' : 'chirp'} ${moment.id}`}
      getItemType={({ moment }) => (moment.article ? 'article' : 'chirp')}
      renderItem={({ item }) => <TimelineRow {...item} />}
      skeleton={<RowsSkeleton rows={6} />}
      empty={EMPTY[filter]}
      end={filter === 'all' ? BEGINNING : undefined}
      onScrolledTo={(offset) => setPastHeader(offset > headerHeight.current)}
      // Holding the rows in place while the story is being read would scroll it away at each arrival.
      maintainVisibleContentPosition={{ disabled: !pastHeader }}
      ListHeaderComponent={
        <View
          className="gap-3 px-4"
          onLayout={({ nativeEvent }) => void (headerHeight.current = nativeEvent.layout.height)}
        >
          <NewsHeader story={story} />
          <CoverageFacts event={event} />
          <TimelineHeading failed={pages.error !== null} />
          <SegmentedControl<TimelineFilter>
            label="What to show"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
    />
  );
}
