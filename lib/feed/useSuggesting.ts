import { useEffect, useEffectEvent, useState } from 'react';

import type { FeedSection } from '@/domain/feed/row';
import { selectCircle } from '@/lib/account/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';

import type { FeedPages } from './useFeedPages';

/**
 * Whether to suggest accounts, which is for someone who follows nobody. The suggestions outlast the first follow, until
 * the section changes, so that several can be followed; meanwhile Following fills as the server learns of each.
 */
export function useSuggesting(section: FeedSection, pages: FeedPages): boolean {
  const followed = useAppSelector((state) => selectCircle(state).following.length);
  const [offeredIn, setOfferedIn] = useState<FeedSection | null>(null);
  const offering = followed === 0 || offeredIn === section ? section : null;
  if (offering !== offeredIn) setOfferedIn(offering);

  const onFollowed = useEffectEvent(() => offering === 'following' && pages.refresh());
  useEffect(() => void (followed > 0 && onFollowed()), [followed]);
  return offering !== null;
}
