import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '@/lib/store/rootReducer';

/** The time that mutes are judged at. It moves only when one ends, so lists don't filter again at every tick. */
const muteClockSlice = createSlice({
  name: 'muteClock',
  initialState: { now: Date.now() },
  reducers: { muteEnded: (clock, { payload }: PayloadAction<number>) => void (clock.now = payload) },
}).injectInto(rootReducer);

export const { muteEnded } = muteClockSlice.actions;
export const selectMuteClock = (state: object): number => muteClockSlice.selectSlice(state).now;
