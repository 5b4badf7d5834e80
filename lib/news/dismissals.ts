import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { distinct } from '@/domain/collections';
import { rootReducer } from '@/lib/store/rootReducer';
import type { AppThunk } from '@/lib/store/store';

const SAVED_KEY = 'dismissedBreaking';
const DISMISSALS_KEPT = 20;

const slice = createSlice({
  name: 'dismissals',
  initialState: { ids: null } as { ids: string[] | null },
  reducers: {
    dismissalsAdded: ({ ids }, { payload }: PayloadAction<string[]>) => ({
      ids: distinct([...payload, ...(ids ?? [])]).slice(0, DISMISSALS_KEPT),
    }),
  },
}).injectInto(rootReducer);

export const { dismissalsAdded } = slice.actions;

/** The breaking stories whose banner was dismissed on this device, or null until that is known. */
export const selectDismissals = (state: object): string[] | null => slice.selectSlice(state).ids;

export const recallDismissals =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { local }) =>
    void dispatch(dismissalsAdded((await local.readValue<string[]>(SAVED_KEY)) ?? []));

export const dismissBreaking =
  (clusterId: string): AppThunk =>
  (dispatch, getState, { local }) => {
    dispatch(dismissalsAdded([clusterId]));
    void local.writeValue(SAVED_KEY, selectDismissals(getState()));
  };
