import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChirpRow } from '@/components/chirps/ChirpRow';
import { NewsCard } from '@/components/news/NewsCard';
import { PagedList } from '@/components/shell/PagedList';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Txt } from '@/components/ui/Txt';
import { rowKey } from '@/domain/feed/row';
import { describeDistance, type LocalFilter } from '@/domain/local/local';
import type { Town } from '@/domain/places/place';
import { routes } from '@/domain/routes';
import { type LocalItem, useLocalItems } from '@/lib/local/useLocalItems';

import { LocalHeader } from './LocalHeader';
import { openTownPicker } from './openTownPicker';
import { TownCard } from './TownCard';

const FILTERS = [
  { value: 'all', title: 'All' },
  { value: 'chirp', title: 'Reports' },
  { value: 'news', title: 'News' },
] as const;

const NOTHING: Record<LocalFilter, string> = { all: 'All quiet', chirp: 'No reports', news: 'No news' };

function renderItem({ item: { kind, id, km } }: { item: LocalItem }): ReactElement {
  const shared = { note: describeDistance(km), testID: 'local-item' };
  return kind === 'news' ? <NewsCard clusterId={id} {...shared} /> : <ChirpRow chirpId={id} {...shared} />;
}

function NothingNear({ town, filter }: { town: Town; filter: LocalFilter }): ReactElement {
  return (
    <EmptyState
      icon="map-marker-radius-outline"
      title={`${NOTHING[filter]} around ${town.city}`}
      message="Seen something? Let your neighbours know."
    >
      <Button small title="Write a report" href={routes.compose({ report: '1' })} />
      <Button small look="quiet" title="Try another town" onPress={() => openTownPicker()} />
    </EmptyState>
  );
}

export function LocalList({ town }: { town: Town }): ReactElement {
  const [filter, setFilter] = useState<LocalFilter>('all');
  const { pages, items, newsAvailable } = useLocalItems(town, filter);
  const header = (
    <View className="gap-3 border-b border-line px-4 pb-3">
      <TownCard town={town} items={items} />
      <SegmentedControl<LocalFilter> label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      {!newsAvailable && filter !== 'chirp' && <Notice tone="warning" message="News temporarily unavailable" />}
    </View>
  );
  return (
    <>
      <LocalHeader>
        <RefreshButton pages={pages} />
      </LocalHeader>
      <PagedList
        pages={pages}
        items={items}
        keyExtractor={rowKey}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        // Rows arrive above only when the reader asked for them, and holding the old rows still would hide them.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        empty={<NothingNear town={town} filter={filter} />}
        end={
          <Txt variant="small" color="faint" className="px-4 text-center">
            That’s everything around {town.city}
          </Txt>
        }
      />
    </>
  );
}
