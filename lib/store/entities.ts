import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { Bundle } from '@/domain/bundle';
import type { Chirp } from '@/domain/chirps/chirp';
import { ownValue } from '@/domain/collections';
import type { NewsCluster } from '@/domain/news/news';
import type { User } from '@/domain/people/user';
import type { Reel } from '@/domain/reels/reel';

import { bundleReceived } from './actions';
import type { AppThunk, RootState } from './store';

function byId<Item extends { id: string }>(
  pick: (bundle: Bundle) => Item[] | undefined,
): Reducer<Record<string, Item>> {
  return (items = {}, action) => {
    if (!bundleReceived.match(action)) return items;
    // An unchanged item keeps its identity, so that its rows don't draw again.
    const changed = (pick(action.payload) ?? []).filter(
      (item) => JSON.stringify(item) !== JSON.stringify(items[item.id]),
    );
    return changed.length > 0 ? { ...items, ...Object.fromEntries(changed.map((item) => [item.id, item])) } : items;
  };
}

/** Each item is stored once, so a like, delete or block shows on every screen at once. */
export const entitiesReducer = combineReducers({
  users: byId((bundle) => bundle.users),
  chirps: byId((bundle) => bundle.chirps),
  clusters: byId((bundle) => bundle.clusters),
  reels: byId((bundle) => bundle.reels),
});

export const selectUser = (state: RootState, id: string): User | undefined => ownValue(state.entities.users, id);
export const selectChirp = (state: RootState, id: string): Chirp | undefined => ownValue(state.entities.chirps, id);
export const selectCluster = (state: RootState, id: string): NewsCluster | undefined =>
  ownValue(state.entities.clusters, id);
export const selectReel = (state: RootState, id: string): Reel | undefined => ownValue(state.entities.reels, id);

/** Stores the bundle of an answer that has just been asked for: `dispatch(receive(call('name', input)))`. */
export const receive =
  <Answer extends { bundle: Bundle }>(request: Promise<Answer>): AppThunk<Promise<Answer>> =>
  async (dispatch) => {
    const askedAt = Date.now();
    const answer = await request;
    dispatch(bundleReceived(answer.bundle, askedAt));
    return answer;
  };

/** Stores a bundle from the saved copy, without replacing anything that the server has already sent. */
export const restoreBundle =
  (saved: Bundle): AppThunk =>
  (dispatch, getState) => {
    const { entities, marks } = getState();
    dispatch(
      bundleReceived({
        users: saved.users?.filter(({ id }) => !ownValue(entities.users, id)),
        chirps: saved.chirps?.filter(({ id }) => !ownValue(entities.chirps, id)),
        clusters: saved.clusters?.filter(({ id }) => !ownValue(entities.clusters, id)),
        reels: saved.reels?.filter(({ id }) => !ownValue(entities.reels, id)),
        marks: Object.fromEntries(Object.entries(saved.marks ?? {}).filter(([path]) => !marks[path])),
      }),
    );
  };
