import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Chirp, ChirpStatus } from '@/domain/chirps/chirp';
import { chunk } from '@/domain/collections';
import { WITHDRAWALS_PER_LISTENER } from '@/domain/events/coverage';
import { loadChirp } from '@/lib/chirps/loading';
import { DOCUMENT_ID, type QuerySpec, type Stop } from '@/lib/firebase/documents';
import { bundleReceived } from '@/lib/store/actions';
import { selectChirp } from '@/lib/store/entities';
import { useAppDispatch } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';

const WITHDRAWN: ChirpStatus[] = ['hidden', 'removed'];

/** It asks only for those that are withdrawn, so it costs one read to start and none for a like. */
const watchWithdrawn =
  (ids: string[]): AppThunk<Stop> =>
  (dispatch, getState, { documents }) => {
    const query: QuerySpec = {
      collection: 'chirps',
      where: [
        [DOCUMENT_ID, 'in', ids],
        ['status', 'in', WITHDRAWN],
      ],
    };
    return documents.watchList<Chirp>(query, (chirps) => {
      if (chirps.length > 0) dispatch(bundleReceived({ chirps }));
      const restoredIds = ids.filter(
        (id) => selectChirp(getState(), id)?.status === 'hidden' && !chirps.some((chirp) => chirp.id === id),
      );
      // After a failure the row stays out until the listener next answers.
      for (const id of restoredIds) dispatch(loadChirp(id)).catch(() => undefined);
    });
  };

/** Returns a function that sets which ids are listened for. Full listeners are left running as the list grows. */
function createCover(listen: (ids: string[]) => Stop): (wanted: readonly string[]) => void {
  const listeners = new Map<string[], Stop>();
  return (wanted) => {
    const uncovered = (): string[] => {
      const covered = new Set([...listeners.keys()].flat());
      return wanted.filter((id) => !covered.has(id));
    };
    const grown = uncovered().length > 0;
    for (const [ids, stop] of listeners) {
      const hasRoom = ids.length < WITHDRAWALS_PER_LISTENER;
      if (ids.some((id) => wanted.includes(id)) && !(grown && hasRoom)) continue;
      listeners.delete(ids);
      stop();
    }
    for (const ids of chunk(uncovered(), WITHDRAWALS_PER_LISTENER)) listeners.set(ids, listen(ids));
  };
}

/** Tells the store when any of these Chirps is deleted, hidden or restored, while the screen is in front. Memoise `ids`. */
export function useWithdrawals(ids: readonly string[]): void {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const [cover] = useState(() => createCover((some) => dispatch(watchWithdrawn(some))));
  useEffect(() => cover(focused ? ids : []), [cover, focused, ids]);
  useEffect(() => () => cover([]), [cover]);
}
