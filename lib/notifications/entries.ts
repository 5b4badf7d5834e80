import type { Notification } from '@/domain/notifications/notification';
import { itemsNamedBy } from '@/domain/notifications/namedItems';
import { receiveUnmarked } from '@/lib/chirps/loading';
import type { AppThunk } from '@/lib/store/store';
import type { LiveSource } from '@/lib/store/useLivePages';

import { newestFirst } from './newestFirst';

/** Asks even for items that the store holds, since a Chirp may have been corrected, deleted or hidden since. */
export const entriesOf = (uid: string): LiveSource<Notification, Notification> => ({
  query: (after) => newestFirst(uid, after),
  prepare:
    (entries, previous) =>
    async (dispatch, _getState, { call }) => {
      const added = entries.filter(
        (entry) => !previous.some(({ id, createdAt }) => id === entry.id && createdAt === entry.createdAt),
      );
      if (added.length > 0) await dispatch(receiveUnmarked(call('getNotifiedItems', itemsNamedBy(added))));
      return entries;
    },
});

/** A failure needs no word: the entries stay unread, and are marked at the next look. */
export const markRead =
  (ids: readonly string[]): AppThunk =>
  (_dispatch, _getState, { documents }) => {
    if (ids.length === 0) return;
    const changes = Object.fromEntries(ids.map((id) => [`notifications/${id}`, { read: true }]));
    documents.update(changes).catch(() => undefined);
  };
