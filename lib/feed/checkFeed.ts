import { receiveUnmarked } from '@/lib/chirps/loading';
import { FEED_WINDOW_MS } from '@/domain/feed/ranking';
import { type FeedSection, SAVED_LISTS } from '@/domain/feed/row';
import { selectChirp } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';

import { selectSavedList } from './savedRowsSlice';

function selectSavedChirpIds(state: RootState, postedAfter: number): string[] {
  return SAVED_LISTS.flatMap((list) => selectSavedList(state, list).rows)
    .flatMap(({ kind, id }) => (kind === 'chirp' && selectChirp(state, id)) || [])
    .filter(({ status, createdAt }) => status === 'visible' && createdAt > postedAfter)
    .map(({ id }) => id);
}

/** Nobody is waiting for a check, so a failure resolves to null and is left to the next one. */
const check =
  (section: FeedSection, postedAfter: number, newSince?: number): AppThunk<Promise<number | null>> =>
  (dispatch, getState, { call }) => {
    const chirpIds = selectSavedChirpIds(getState(), postedAfter);
    return dispatch(receiveUnmarked(call('readFeed', { section, newSince, check: { chirpIds } }))).then(
      ({ newCount }) => newCount,
      () => null,
    );
  };

/** Learns which of the saved Chirps have been deleted or hidden. */
export const checkSavedChirps = (): AppThunk<Promise<unknown>> => check('forYou', 0);

/** How many items are new. It also checks the recent saved Chirps, which the server can do from memory. */
export const countNewItems = (section: FeedSection, since: number): AppThunk<Promise<number | null>> =>
  check(section, since - FEED_WINDOW_MS, since);
