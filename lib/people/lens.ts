import { createSelector } from '@reduxjs/toolkit';

import { createBlocksLens, type Lens } from '@/domain/people/lens';
import { selectMuteFinder } from '@/lib/mutes/mutes';
import type { RootState } from '@/lib/store/store';

import { selectBlockedIds } from './blocks';

export const NONE_LIFTED: readonly string[] = [];

/** For what someone went looking for, which a block hides and a mute does not. */
export const selectBlocksLens: (state: RootState) => Lens = createSelector([selectBlockedIds], (blocked) =>
  createBlocksLens({ blocked }),
);

/** The lens without some mutes, which the viewer has chosen to look past. */
export const selectLiftedLens: (state: RootState, liftedIds: readonly string[]) => Lens = createSelector(
  [
    (state: RootState) => selectBlocksLens(state),
    (state: RootState) => selectMuteFinder(state),
    (_: RootState, liftedIds: readonly string[]) => liftedIds,
  ],
  (isUnblocked, mutesOn, liftedIds): Lens =>
    (subject) =>
      isUnblocked(subject) && mutesOn(subject).every(({ id }) => liftedIds.includes(id)),
);

/** The one filter that every list in the app passes its items through, loaded or saved. */
export const selectLens = (state: RootState): Lens => selectLiftedLens(state, NONE_LIFTED);
