import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MINUTE_MS } from '@/domain/time';
import { rootReducer } from '@/lib/store/rootReducer';
import type { AppThunk } from '@/lib/store/store';

/** About as long as an operating system goes on sending what a stalled connection holds. */
const LANDS_WITHIN_MS = 15 * MINUTE_MS;

const keyOf = (path: string, on: boolean): string => `${on ? 'on' : 'off'} ${path}`;

/** When each write that got no answer was made. It may still be on its way. */
const unansweredSlice = createSlice({
  name: 'unansweredMarks',
  initialState: {} as Record<string, number>,
  reducers: {
    wentUnanswered(times, { payload: { key, at } }: PayloadAction<{ key: string; at: number }>) {
      times[key] = at;
    },
  },
}).injectInto(rootReducer);

const selectUnanswered: (state: object) => Record<string, number> = unansweredSlice.selectSlice;

export const noteUnanswered =
  (path: string, on: boolean): AppThunk =>
  (dispatch, _getState, { clock }) =>
    void dispatch(unansweredSlice.actions.wentUnanswered({ key: keyOf(path, on), at: clock.now() }));

/**
 * A stalled unblock can land after the block that followed it. While that could happen to a mark just written, and the
 * person has wished nothing newer, this watches the mark and calls `onUndone` if it does.
 */
export const watchForLateWrite =
  (path: string, on: boolean, onUndone: () => void): AppThunk =>
  (_dispatch, getState, { clock, documents, subscribe }) => {
    const written = getState().outbox.find(({ lane }) => lane === path);
    function isAtRisk(): boolean {
      const opposedAt = selectUnanswered(getState())[keyOf(path, !on)] ?? -Infinity;
      const superseded = getState().outbox.some(({ id, lane }) => lane === path && id !== written?.id);
      return clock.now() - opposedAt < LANDS_WITHIN_MS && !superseded;
    }
    if (!isAtRisk()) return;

    const stopWatching = documents.watch(path, (mark) => (mark !== null) !== on && onUndone());
    const unsubscribe = subscribe(() => {
      if (isAtRisk()) return;
      unsubscribe();
      stopWatching();
    });
  };
