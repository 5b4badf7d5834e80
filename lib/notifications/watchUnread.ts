import { createSelector } from '@reduxjs/toolkit';

import type { Notification } from '@/domain/notifications/notification';
import type { Stop } from '@/lib/firebase/documents';
import { selectLens } from '@/lib/people/lens';
import { badgesChanged } from '@/lib/store/badgesSlice';
import type { AppThunk, RootState } from '@/lib/store/store';

import { mayShow } from './rows';
import { selectUnread, unreadChanged } from './unreadSlice';

/** One more than the badge can show. */
const MOST_COUNTED = 100;

const selectUnreadCount = createSelector(
  [(state: RootState) => selectUnread(state).entries, (state: RootState) => state.entities, selectLens],
  (entries, entities, lens) => entries.filter((entry) => mayShow(entry, entities, lens)).length,
);

/** Keeps the tab's badge right, also when a block takes entries out of sight. */
export const watchUnread =
  (uid: string): AppThunk<Stop> =>
  (dispatch, getState, { documents, subscribe }) => {
    const stopCounting = subscribe(() => {
      const count = selectUnreadCount(getState());
      if (count !== getState().badges.notifications) dispatch(badgesChanged({ notifications: count }));
    });
    const stopWatching = documents.watchList<Notification>(
      {
        collection: 'notifications',
        where: [
          ['userId', '==', uid],
          ['read', '==', false],
        ],
        orderBy: [['createdAt', 'desc']],
        limit: MOST_COUNTED,
      },
      (entries) => dispatch(unreadChanged({ entries })),
    );
    return () => {
      stopWatching();
      stopCounting();
    };
  };
