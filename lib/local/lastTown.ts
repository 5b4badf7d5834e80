import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Town } from '@/domain/places/place';
import { rootReducer } from '@/lib/store/rootReducer';
import type { AppThunk } from '@/lib/store/store';

const SAVED_KEY = 'lastTown';

export interface LastTown {
  town: Town;
  /** A town that the device found follows the device; one that was picked stays. */
  source: 'device' | 'picked';
}

const slice = createSlice({
  name: 'lastTown',
  initialState: { last: null } as { last: LastTown | null },
  reducers: { townChanged: (_, { payload }: PayloadAction<LastTown>) => ({ last: payload }) },
  selectors: { selectLastTown: ({ last }) => last },
}).injectInto(rootReducer);

export const selectLastTown: (state: object) => LastTown | null = slice.selectors.selectLastTown;

export const rememberTown =
  (last: LastTown): AppThunk =>
  (dispatch, _, { local }) => {
    dispatch(slice.actions.townChanged(last));
    void local.writeValue(SAVED_KEY, last);
  };

/** The town last used on this device, which needs no connection. */
export const recallTown =
  (): AppThunk<Promise<LastTown | null>> =>
  async (dispatch, getState, { local }) => {
    const saved = await local.readValue<LastTown>(SAVED_KEY);
    if (saved && !selectLastTown(getState())) dispatch(slice.actions.townChanged(saved));
    return selectLastTown(getState());
  };
