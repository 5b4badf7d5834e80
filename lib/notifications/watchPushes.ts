import { notificationId } from '@/domain/notifications/notification';
import type { PushPayload } from '@/domain/notifications/push';
import { isAppPath } from '@/domain/routes';
import { goTo } from '@/lib/device/navigation';
import { onPushTapped } from '@/lib/device/notifications';
import type { Stop } from '@/lib/firebase/documents';
import { selectIsForeground, selectIsOnline } from '@/lib/store/deviceSlice';
import type { AppThunk } from '@/lib/store/store';
import { toast } from '@/lib/store/toastsSlice';

import { syncThisDevice } from './device';
import { markRead } from './entries';
import { selectUnread } from './unreadSlice';

/** A push that was already on its way can reach whoever signs in next. */
function isEntryOf(uid: string, id: unknown): id is string {
  return typeof id === 'string' && id.startsWith(notificationId(uid, ''));
}

const openTapped =
  (uid: string, { notificationId: id, path }: Record<string, unknown>): AppThunk =>
  (dispatch) => {
    if (!isEntryOf(uid, id) || !isAppPath(path)) return;
    dispatch(markRead([id]));
    goTo(path);
  };

/** The system shows no banner over the open app. Only breaking news interrupts: the rest is on the badges. */
const alertInApp =
  (uid: string, { notificationId: id, type, body, path }: PushPayload): AppThunk =>
  (dispatch, getState) => {
    if (type === 'breaking' && isEntryOf(uid, id) && !selectUnread(getState()).listInFront) {
      dispatch(toast(`Breaking: ${body}`, path));
    }
  };

/** Tokens rotate, and permission can be given in the system's settings, so the device registers at each return. */
const keepRegistered =
  (): AppThunk<Stop> =>
  (dispatch, getState, { subscribe }) => {
    let wasPresent = false;
    function check(): void {
      const present = selectIsForeground(getState()) && selectIsOnline(getState());
      if (present && !wasPresent) void dispatch(syncThisDevice());
      wasPresent = present;
    }
    check();
    return subscribe(check);
  };

export const watchPushes =
  (uid: string): AppThunk<Stop[]> =>
  (dispatch, _getState, { push }) => {
    if (!push) return [];
    return [
      dispatch(keepRegistered()),
      push.onMessage((payload) => dispatch(alertInApp(uid, payload))),
      onPushTapped((data) => dispatch(openTapped(uid, data))),
    ];
  };
