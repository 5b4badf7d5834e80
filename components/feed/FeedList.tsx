import { useIsFocused, useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { CHIRP_ROW_HEIGHT } from '@/components/chirps/ChirpRow';
import { BreakingBanner } from '@/components/news/BreakingBanner';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { PagedList } from '@/components/shell/PagedList';
import type { ListHandle, RenderItem } from '@/components/ui/list/props';
import { Txt } from '@/components/ui/Txt';
import { type FeedRow, rowKey } from '@/domain/feed/row';
import type { Feed } from '@/lib/feed/useFeed';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

import { FeedItem } from './FeedItem';
import { NewItemsPill } from './NewItemsPill';

/** Someone who has scrolled this many points is reading, and what they look at must stay where it is. */
const READING_FROM = 120;

const renderRow: RenderItem<FeedRow> = ({ item }) => <FeedItem row={item} />;
const kindOf = ({ kind }: FeedRow): string => kind;

const END = (
  <Txt variant="small" color="faint" className="text-center">
    You’re all caught up
  </Txt>
);

interface FeedListProps {
  feed: Feed;
  /** Scrolls away with the rows. */
  top: ReactElement;
  empty: ReactElement;
}

export function FeedList({ feed, top, empty }: FeedListProps): ReactElement {
  const { edition } = feed;
  const online = useAppSelector(selectIsOnline);
  const focused = useIsFocused();
  const list = useRef<ListHandle>(null);
  const place = useRef({ edition, offset: 0, bannerHeight: 0 });
  useScrollToTop(list);

  // It waits for focus, since a phone detaches a screen that another covers, as Compose does when a Chirp is posted.
  useEffect(() => {
    if (!focused || place.current.edition === edition) return;
    place.current.edition = edition;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [edition, focused]);

  // The list holds a row that it knows in place. A new edition has new keys, so that it does start from the top.
  const keyOf = useCallback((row: FeedRow) => `${edition}:${rowKey(row)}`, [edition]);

  function makeUpForBanner({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { offset, bannerHeight } = place.current;
    place.current.bannerHeight = layout.height;
    if (offset > READING_FROM && layout.height !== bannerHeight)
      list.current?.scrollToOffset({ offset: offset + layout.height - bannerHeight, animated: false });
  }

  return (
    <>
      <View onLayout={makeUpForBanner}>
        <BreakingBanner />
        {online && <OfflineBanner unreachable={feed.unreachable} />}
      </View>
      <View className="flex-1">
        <NewItemsPill count={online ? feed.newCount : 0} onPress={feed.pages.showNew} />
        <PagedList
          ref={list}
          testID="feed-list"
          pages={feed.pages}
          items={feed.rows}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderRow}
          rowHeight={CHIRP_ROW_HEIGHT}
          ListHeaderComponent={top}
          empty={empty}
          end={END}
          onScrolledTo={(offset) => {
            place.current.offset = offset;
            if (offset > READING_FROM) feed.holdPlace();
          }}
        />
      </View>
    </>
  );
}
