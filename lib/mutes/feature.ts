import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { isInForce, mutePath } from '@/domain/mutes/mute';
import { SECOND_MS } from '@/domain/time';
import { amendAccount } from '@/lib/account/session';
import { selectCircle, selectViewerId } from '@/lib/account/sessionSlice';
import { type Stop, storedTime } from '@/lib/firebase/documents';
import type { AppFeature, Courier } from '@/lib/store/appFeature';
import type { AppThunk } from '@/lib/store/store';
import { toastError } from '@/lib/store/toastsSlice';

import { muteEnded } from './muteClockSlice';
import { selectMutes } from './mutes';

/** It looks at the clock rather than setting one long timer, since timers stand still while a device sleeps. */
export const ENDS_CHECKED_EVERY_MS = 2 * SECOND_MS;

const REFUSED = 'Couldn’t save that change to your mutes.';
const UNSENT = 'Couldn’t reach Wrenwire. Your mutes hold on this device, and will be sent later.';

const muteCourier: Courier<'mute'> = {
  deliver:
    ({ payload: { id, mute } }) =>
    async (dispatch, getState, { call, documents }) => {
      const userId = selectViewerId(getState());
      const path = mutePath(userId, id);
      const fields = mute && {
        userId,
        kind: mute.kind,
        value: mute.value,
        until: mute.until && storedTime(mute.until),
      };
      await (fields ? documents.merge(path, fields) : documents.remove(path));
      await call('settleMute', { id });
      if (selectViewerId(getState()) !== userId) return;

      const circle = selectCircle(getState());
      const { [id]: _replaced, ...others } = circle.mutes ?? {};
      dispatch(amendAccount({ circle: { ...circle, mutes: mute ? { ...others, [id]: mute } : others } }));
    },
  gaveUp:
    ({ id, state }) =>
    (dispatch, _getState, { outbox }) => {
      if (state === 'refused') outbox.discard(id);
      dispatch(toastError(state === 'refused' ? REFUSED : UNSENT));
    },
};

const endMutesOnTime =
  (): AppThunk<Stop> =>
  (dispatch, getState, { clock, subscribe }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function schedule(): void {
      if (selectMutes(getState()).some(({ until }) => until !== null))
        timer ??= setTimeout(check, ENDS_CHECKED_EVERY_MS);
    }

    function check(): void {
      timer = undefined;
      const now = clock.now();
      if (selectMutes(getState()).some((mute) => !isInForce(mute, now))) dispatch(muteEnded(now));
      schedule();
    }

    check();
    const unsubscribe = subscribe(schedule);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  };

export const mutes: AppFeature = {
  couriers: { mute: muteCourier },
  watch:
    () =>
    (dispatch, getState, { outbox }) => {
      // No screen offers a Retry for these, so each start is one.
      const unsent = selectOutbox(getState()).find(({ kind }) => kind === 'mute');
      if (unsent) outbox.retry(unsent.id);
      return dispatch(endMutesOnTime());
    },
};
