import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { FeedSection } from '@/domain/feed/row';
import { SECOND_MS } from '@/domain/time';
import { selectIsForeground, selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { countNewItems } from './checkFeed';
import type { FeedPages, LoadedPage } from './useFeedPages';

/** The feed asks rather than listens: a listener would cost every reader a read for every Chirp that anyone posts. */
export const CHECK_EVERY_MS = 20 * SECOND_MS;

/** How many items have arrived since the list was loaded. A list that could not be loaded is tried again instead. */
export function useNewCount(section: FeedSection, pages: FeedPages): number {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const awake = useAppSelector((state) => selectIsForeground(state) && selectIsOnline(state));
  const [found, setFound] = useState<{ since: LoadedPage; count: number }>();
  const [first] = pages.items;

  const check = useEffectEvent(async () => {
    if (!first) return;
    const count = await dispatch(countNewItems(section, first.loadedAt));
    if (count !== null) setFound({ since: first, count });
  });
  const onTick = useEffectEvent(() => (!first && pages.error ? pages.retry() : void check()));

  useEffect(() => {
    if (!focused || !awake) return;
    void check();
    const timer = setInterval(() => onTick(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [awake, focused]);

  return found && found.since === first ? found.count : 0;
}
