import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { type FeedRow, type SavedList, SAVED_ROWS, withoutRepeats } from '@/domain/feed/row';
import { rootReducer } from '@/lib/store/rootReducer';

interface SavedRows {
  /** What the device should keep: the latest list, and after it what is left of earlier ones. */
  rows: FeedRow[];
  /** Whether the device's copy has been read. Until then it must not be written over. */
  restored: boolean;
}

type ListRows = PayloadAction<{ list: SavedList; rows: readonly FeedRow[] }>;

const UNREAD: SavedRows = { rows: [], restored: false };
const initialState: Record<SavedList, SavedRows> = { forYou: UNREAD, following: UNREAD, local: UNREAD };

/** Once saved, a row sinks under later lists, so it is no longer on top for being new. */
function atRest(row: FeedRow): FeedRow {
  const { onTop, ...rest } = row;
  return onTop === 'new' ? rest : row;
}

function latestOf(newer: readonly FeedRow[], older: readonly FeedRow[]): FeedRow[] {
  return withoutRepeats([...newer, ...older.map(atRest)]).slice(0, SAVED_ROWS);
}

const savedRowsSlice = createSlice({
  name: 'savedRows',
  initialState,
  reducers: {
    rowsLoaded(saved, { payload: { list, rows } }: ListRows) {
      const earlier = current(saved[list].rows);
      const latest = latestOf(rows, earlier);
      // Pages beyond those that are saved change nothing.
      if (!shallowEqual(latest, earlier)) saved[list].rows = latest;
    },
    /** For a list whose earlier rows no longer belong, such as another town's. */
    rowsReplaced(saved, { payload: { list, rows } }: ListRows) {
      saved[list] = { rows: latestOf(rows, []), restored: true };
    },
    rowsRestored(saved, { payload: { list, rows } }: ListRows) {
      if (!saved[list].restored) saved[list] = { rows: latestOf(saved[list].rows, rows), restored: true };
    },
  },
}).injectInto(rootReducer);

export const { rowsLoaded, rowsReplaced, rowsRestored } = savedRowsSlice.actions;
export const selectSavedList = (state: object, list: SavedList): SavedRows => savedRowsSlice.selectSlice(state)[list];
