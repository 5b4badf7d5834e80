import { createSelector } from '@reduxjs/toolkit';

import { distinct } from '@/domain/collections';
import { createMuteFinder, isSameTarget, type MuteFinder } from '@/domain/mutes/matching';
import { isInForce, MAX_MUTES, type Mute, MUTE_SPANS, type MuteSpan, type MuteTarget } from '@/domain/mutes/mute';
import { routes } from '@/domain/routes';
import { selectCircle, selectViewerId } from '@/lib/account/sessionSlice';
import { newId } from '@/lib/device/ids';
import { isOfKind } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { KEEP_EQUAL_IDS } from '@/lib/people/blocks';
import type { AppThunk, RootState } from '@/lib/store/store';
import { toast, toastError } from '@/lib/store/toastsSlice';

import { selectMuteClock } from './muteClockSlice';
import { selectTargetName, SPAN_WORDS } from './wording';

/** That a mute should be as given, or (for null) gone. It stays in the outbox until the circle shows it. */
interface MuteWish {
  id: string;
  mute: Mute | null;
}

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    mute: MuteWish;
  }
}

/** The circle's mutes, with whatever this device has done since. Some may have ended. */
const selectKnownMutes = createSelector([selectCircle, selectOutbox], ({ mutes = {} }, outbox) => {
  const wishes = outbox
    .filter((entry) => isOfKind(entry, 'mute'))
    .map(({ payload }) => [payload.id, payload.mute] as const);
  return distinct(new Map([...Object.entries(mutes), ...wishes]).values());
});

/** The mutes in force. */
export const selectMutes: (state: RootState) => Mute[] = createSelector(
  [selectKnownMutes, (state: RootState) => selectMuteClock(state)],
  (mutes, now) => mutes.filter((mute) => isInForce(mute, now)),
  KEEP_EQUAL_IDS,
);

export const selectMuteFinder: (state: RootState) => MuteFinder = createSelector(
  [selectViewerId, selectMutes],
  createMuteFinder,
);

/** One at most, unless two devices muted the same thing while apart. */
export const selectMutesOf = (state: RootState, target: MuteTarget): Mute[] =>
  selectMutes(state).filter((mute) => isSameTarget(mute, target));

const wish =
  (payload: MuteWish): AppThunk =>
  (_dispatch, _getState, { outbox }) =>
    // One lane for all, so that a removal has made room before the mute that needs it is sent.
    void outbox.add({ id: newId(), lane: 'mutes', kind: 'mute', payload });

/** Mutes from now, or changes how long a mute lasts. Returns false, and says why, if there is no room for it. */
export const setMute =
  (target: MuteTarget, span: MuteSpan): AppThunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const inForce = selectMutes(getState());
    const [current, ...doubles] = selectMutesOf(getState(), target);
    if (!current && inForce.length >= MAX_MUTES) {
      dispatch(toastError(`You can have up to ${MAX_MUTES} mutes. Remove one to make room.`));
      return false;
    }
    // An ended mute counts toward the cap until Firestore clears it away, so a new one takes its document.
    const id = (current ?? selectKnownMutes(getState()).find((mute) => !inForce.includes(mute)))?.id ?? newId();
    const lasts = MUTE_SPANS[span];
    dispatch(wish({ id, mute: { id, kind: target.kind, value: target.value, until: lasts && clock.now() + lasts } }));
    doubles.forEach((double) => dispatch(wish({ id: double.id, mute: null })));
    dispatch(toast(`Muted ${selectTargetName(getState(), target)} ${SPAN_WORDS[span]}`, routes.mutes));
    return true;
  };

export const unmute =
  (target: MuteTarget): AppThunk =>
  (dispatch, getState) => {
    selectMutesOf(getState(), target).forEach(({ id }) => dispatch(wish({ id, mute: null })));
    dispatch(toast(`Unmuted ${selectTargetName(getState(), target)}`));
  };
