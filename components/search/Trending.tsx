import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { classes } from '@/components/ui/classes';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import type { Trend } from '@/domain/search/trends';
import { useTrends } from '@/lib/search/useTrends';

import { HashtagRow } from './HashtagRow';
import { TopicRail } from './TopicRail';

const BAR_HEIGHT = { min: 4, max: 26 };

const NOTHING_TRENDING = (
  <EmptyState icon="pound" title="Nothing is trending yet" message="Hashtags from the last day’s Chirps show here.">
    <Button small title="Write a Chirp" href={routes.compose()} />
  </EmptyState>
);

/** When in the day a tag was used. The bar for now is the bright one. */
function DayBars({ activity }: Pick<Trend, 'activity'>): ReactElement {
  const peak = Math.max(1, ...activity);
  return (
    <View aria-hidden className="flex-row items-end gap-[3px]">
      {activity.map((count, period) => {
        const busyFill = period === activity.length - 1 ? 'bg-link' : 'bg-link/45';
        const height = Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * count) / peak);
        return (
          <View
            key={period}
            className={classes('w-1 rounded-full', count > 0 ? busyFill : 'bg-line')}
            style={{ height }}
          />
        );
      })}
    </View>
  );
}

function renderTrend({ item, index }: { item: Trend; index: number }): ReactElement {
  const place = (
    <Txt variant="heading" color={index < 3 ? 'link' : 'faint'} className="min-w-6 text-center">
      {index + 1}
    </Txt>
  );
  return <HashtagRow tag={item.tag} count={item.count24h} start={place} end={<DayBars activity={item.activity} />} />;
}

/** What Search shows before anything is typed. */
export function Trending(): ReactElement {
  const { hashtags, topics, pages } = useTrends();
  const header = (
    <View className="gap-3 pb-1 pt-3">
      <SectionHeading title="Trending topics" className="px-4" />
      <TopicRail trends={topics} />
      <SectionHeading title="Trending hashtags" className="mt-4 px-4">
        <Txt variant="meta" color="faint">
          Last 24 hours
        </Txt>
      </SectionHeading>
    </View>
  );
  return (
    <PagedList
      pages={pages}
      items={hashtags}
      keyExtractor={({ tag }) => tag}
      renderItem={renderTrend}
      skeleton={<RowsSkeleton lines={1} />}
      empty={NOTHING_TRENDING}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={<SuggestedPeople />}
    />
  );
}
