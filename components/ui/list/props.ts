import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** A list asks for more once its end is within this many screens. */
export const SCREENS_BEFORE_END = 2;

export interface ListHandle {
  scrollToOffset(to: { offset: number; animated?: boolean }): void;
  /** `viewPosition` runs from 0, for the top of the list's frame, to 1. */
  scrollToIndex(to: { index: number; viewPosition: number }): unknown;
}

export type RenderItem<Item> = (row: { item: Item; index: number }) => ReactElement | null;

type AsInFlashList = 'extraData' | 'getItemType' | 'maintainVisibleContentPosition' | 'testID';

export interface ListProps<Item> extends Pick<FlashListProps<Item>, AsInFlashList> {
  ref?: Ref<ListHandle>;
  data: readonly Item[];
  keyExtractor(item: Item): string;
  renderItem: RenderItem<Item>;
  /** A typical row's. A browser leaves this much room for one that it has not drawn yet. */
  rowHeight?: number;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement;
  ListFooterComponent?: ReactElement | null;
  /** Pull to refresh, which browsers don't have. */
  pull?: { refreshing: boolean; onRefresh(): void } | null;
  onScrolledTo?(offset: number): void;
  onEndReached?(): void;
}
