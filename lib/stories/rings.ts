import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { orderRings, type RingState, ringState } from '@/domain/stories/rings';
import { selectFollowingIds } from '@/lib/people/follows';
import { selectLens } from '@/lib/people/lens';
import { useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

import { selectAllRings, selectSeenIds } from './storiesSlice';

export const selectSeen = createSelector([selectSeenIds], (ids): ReadonlySet<string> => new Set(ids));

/** The server removes a ring after an unfollow or a block. This does so at once, and offline. */
const selectFollowedRings = createSelector([selectAllRings, selectFollowingIds, selectLens], (rings, following, lens) =>
  rings.filter(({ authorId }) => following.includes(authorId) && lens({ authorId })),
);

/** The followed people who have a ring now, in the row's order. It follows the clock, so expiry needs no connection. */
export function useRingOrder(): string[] {
  const rings = useAppSelector(selectFollowedRings);
  const seen = useAppSelector(selectSeen);
  const joined = useNow((now) => orderRings(rings, seen, now).join());
  return useMemo(() => (joined ? joined.split(',') : []), [joined]);
}

export function useRingState(authorId: string): RingState {
  const ring = useAppSelector((state) => selectAllRings(state).find((each) => each.authorId === authorId));
  const seen = useAppSelector(selectSeen);
  return useNow((now) => ringState(ring, seen, now));
}
