import { distinct } from '@/domain/collections';
import { type Notification, NOTIFICATIONS_PAGE_SIZE } from '@/domain/notifications/notification';
import type { NotifiedItems } from '@/domain/notifications/calls';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { DOCUMENT_ID, type QuerySpec, type Stop, storedTime } from '@/lib/firebase/documents';
import { receive } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';
import type { Page } from '@/lib/store/usePages';

export function newestFirst(uid: string, after?: Notification): QuerySpec {
  return {
    collection: 'notifications',
    where: [['userId', '==', uid]],
    orderBy: [
      ['createdAt', 'desc'],
      [DOCUMENT_ID, 'desc'],
    ],
    startAfter: after && [storedTime(after.createdAt), after.id],
    limit: NOTIFICATIONS_PAGE_SIZE,
  };
}

/** The entry after which the next page starts, or null if this page is the last. */
export function cursorAfter(page: readonly Notification[]): Notification | null {
  return page[NOTIFICATIONS_PAGE_SIZE - 1] ?? null;
}

export function itemsNamedBy(entries: readonly Notification[]): NotifiedItems {
  const targets = (type: Notification['targetType']): string[] =>
    distinct(entries.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId));
  return {
    users: distinct(entries.map(({ actorId }) => actorId)),
    chirps: targets('chirp'),
    clusters: targets('cluster'),
  };
}

/** Asks even for what the store holds, since a Chirp may have been deleted or hidden since. */
const loadItemsOf =
  (entries: readonly Notification[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    if (entries.length > 0) await dispatch(receive(call('getNotifiedItems', itemsNamedBy(entries))));
  };

export const loadOlder =
  (after: Notification): AppThunk<Promise<Page<Notification, Notification>>> =>
  async (dispatch, getState, { documents }) => {
    const items = await documents.list<Notification>(newestFirst(selectViewerId(getState()), after));
    await dispatch(loadItemsOf(items));
    return { items, cursor: cursorAfter(items) };
  };

/** Calls back with the newest page at each change, in order, once it is ready to draw. */
export const watchNewest =
  (onPage: (page: Notification[]) => void, onError: (error: unknown) => void): AppThunk<Stop> =>
  (dispatch, getState, { documents }) => {
    let stopped = false;
    let shown: Notification[] = [];
    let turn = Promise.resolve();

    async function show(page: Notification[]): Promise<void> {
      const isNew = (entry: Notification): boolean =>
        !shown.some(({ id, createdAt }) => id === entry.id && createdAt === entry.createdAt);
      await dispatch(loadItemsOf(page.filter(isNew)));
      shown = page;
      if (!stopped) onPage(page);
    }

    const stopWatching = documents.watchList<Notification>(
      newestFirst(selectViewerId(getState())),
      (page) => {
        turn = turn.then(() => show(page)).catch((error: unknown) => (stopped ? undefined : onError(error)));
      },
      onError,
    );
    return () => {
      stopped = true;
      stopWatching();
    };
  };

/** A failure needs no word: the entries stay unread, and are marked at the next look. */
export const markRead =
  (ids: readonly string[]): AppThunk =>
  (_dispatch, _getState, { documents }) => {
    if (ids.length === 0) return;
    const changes = Object.fromEntries(ids.map((id) => [`notifications/${id}`, { read: true }]));
    documents.update(changes).catch(() => undefined);
  };
