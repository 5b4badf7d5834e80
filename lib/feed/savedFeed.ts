import { shallowEqual } from 'react-redux';

import type { Bundle } from '@/domain/bundle';
import { type FeedRow, SAVED_LISTS, type SavedList, withoutRepeats } from '@/domain/feed/row';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { Stop } from '@/lib/firebase/documents';
import { delayedSave } from '@/lib/store/delayedSave';
import { restoreBundle } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';

import { selectListedRows, selectRowBundle } from './rows';
import { rowsRestored, selectSavedList } from './savedRowsSlice';

interface SavedItem {
  row: FeedRow;
  bundle: Bundle;
}

const storageKey = (list: SavedList): string => `feed:${list}`;

function joined(bundles: readonly Bundle[]): Bundle {
  return {
    users: bundles.flatMap(({ users = [] }) => users),
    chirps: bundles.flatMap(({ chirps = [] }) => chirps),
    clusters: bundles.flatMap(({ clusters = [] }) => clusters),
    marks: Object.fromEntries(bundles.flatMap(({ marks = {} }) => Object.entries(marks))),
  };
}

/** The store keeps an unchanged thing's identity, so these tell cheaply whether an item has changed. */
function partsOf({ row, bundle: { users = [], chirps = [], clusters = [], marks = {} } }: SavedItem): unknown[] {
  return [row, ...users, ...chirps, ...clusters, ...Object.keys(marks), ...Object.values(marks)];
}

export const restoreSavedList =
  (list: SavedList): AppThunk<Promise<void>> =>
  async (dispatch, getState, { local }) => {
    if (selectSavedList(getState(), list).restored) return;
    const viewerId = selectViewerId(getState());
    const saved = await local.readList<SavedItem>(storageKey(list));
    // One person's feed must not reach whoever signed in while it was being read.
    if (selectViewerId(getState()) !== viewerId) return;
    dispatch(restoreBundle(joined(saved.map(({ bundle }) => bundle))));
    dispatch(rowsRestored({ list, rows: saved.map(({ row }) => row) }));
  };

/** The rows saved on this device that may be shown, each once, with what they need put back in the store. */
export const restoreSavedFeed = (): AppThunk<Promise<FeedRow[]>> => async (dispatch, getState) => {
  await Promise.all(SAVED_LISTS.map((list) => dispatch(restoreSavedList(list))));
  const rows = SAVED_LISTS.flatMap((list) => selectSavedList(getState(), list).rows);
  return withoutRepeats(selectListedRows(getState(), rows));
};

/** Writes the saved copy again whenever the store's differs, so it follows likes, deletes and blocks on any screen. */
export const keepFeedSaved =
  (): AppThunk<Stop> =>
  (_dispatch, getState, { local, subscribe }) => {
    const written = new Map<SavedList, unknown[]>();

    function save(list: SavedList): void {
      const state = getState();
      const { rows, restored } = selectSavedList(state, list);
      if (!restored) return;
      const items = selectListedRows(state, rows).map((row): SavedItem => ({
        row,
        bundle: selectRowBundle(state, row),
      }));
      const parts = items.flatMap(partsOf);
      if (!shallowEqual(parts, written.get(list))) void local.writeList(storageKey(list), items);
      written.set(list, parts);
    }

    const saveAll = (): void => SAVED_LISTS.forEach(save);
    const saving = delayedSave(saveAll);
    saveAll();
    const unsubscribe = subscribe(saving.request);
    return () => {
      unsubscribe();
      saving.cancel();
    };
  };
