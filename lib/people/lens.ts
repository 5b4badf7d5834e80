import { createSelector } from '@reduxjs/toolkit';

import { createLens, type Lens } from '@/domain/people/lens';
import { selectCircle, selectViewerId } from '@/lib/account/sessionSlice';
import type { RootState } from '@/lib/store/store';

import { selectBlockedIds } from './blocks';

/** The one filter that every list in the app passes its items through, loaded or saved. */
export const selectLens: (state: RootState) => Lens = createSelector(
  [selectViewerId, selectCircle, selectBlockedIds],
  (viewerId, circle, blocked) => createLens(viewerId, { ...circle, blocked }, Date.now()),
);
