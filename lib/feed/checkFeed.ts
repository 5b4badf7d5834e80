import { type FeedSection, SAVED_LISTS } from '@/domain/feed/row';
import { receive, selectChirp } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';

import { selectSavedList } from './savedRowsSlice';

/**
 * Learns which saved Chirps have been deleted or hidden, and resolves to how many items are new since `newSince`.
 * Nobody is waiting for it, so a failure resolves to null and is left to the next check.
 */
export const checkFeed =
  (section: FeedSection, newSince?: number): AppThunk<Promise<number | null>> =>
  (dispatch, getState, { call }) => {
    const state = getState();
    const chirpIds = SAVED_LISTS.flatMap((list) => selectSavedList(state, list).rows)
      .filter(({ kind, id }) => kind === 'chirp' && selectChirp(state, id)?.status === 'visible')
      .map(({ id }) => id);
    return dispatch(receive(call('readFeed', { section, newSince, check: { chirpIds } }))).then(
      ({ newCount }) => newCount,
      () => null,
    );
  };
