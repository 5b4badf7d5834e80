import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '@/lib/theme/tokens';

import { type ListProps, SCREENS_BEFORE_END } from './props';

/** A scrolling list of any length, which draws only the rows on or near the screen. */
export function List<Item>({ ref, rowHeight, pull, onScrolledTo, ...props }: ListProps<Item>): ReactElement {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={SCREENS_BEFORE_END}
      onScroll={onScrolledTo && (({ nativeEvent }) => onScrolledTo(nativeEvent.contentOffset.y))}
      refreshControl={
        pull ? (
          <RefreshControl
            {...pull}
            tintColor={colors.link}
            colors={[colors.link]}
            progressBackgroundColor={colors.raised}
          />
        ) : undefined
      }
      {...props}
    />
  );
}
