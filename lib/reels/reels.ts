import { savePath } from '@/domain/marks';
import type { Reel } from '@/domain/reels/reel';
import type { DatedCursor } from '@/domain/schemas';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectIsMarked, wishMark } from '@/lib/marks/marks';
import { selectIsBlocked } from '@/lib/people/blocks';
import { bundleReceived } from '@/lib/store/actions';
import { receive, selectReel } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';
import type { PageLoader } from '@/lib/store/usePages';

export const recommendedReels =
  (rewatch: boolean): PageLoader<string, string[]> =>
  (served) =>
  (dispatch, _getState, { call }) =>
    dispatch(receive(call('recommendReels', { served: served ?? [], rewatch })));

/** A Reel that a link led to, and then the recommended ones. Empty if that Reel can't be watched. */
export const reelsStartingAt =
  (id: string): PageLoader<string, string[]> =>
  (served) =>
  async (dispatch, getState) => {
    if (served) return dispatch(recommendedReels(false)(served));
    await dispatch(loadReel(id));
    return selectIsWatchable(getState(), id) ? { items: [id], cursor: [id] } : { items: [], cursor: null };
  };

export const reelsBy =
  (authorId: string): PageLoader<string, DatedCursor> =>
  (cursor) =>
  (dispatch, _getState, { call }) =>
    dispatch(receive(call('getAuthorReels', { id: authorId, cursor })));

export const savedReels: PageLoader<string, DatedCursor> =
  (cursor) =>
  (dispatch, _getState, { call }) =>
    dispatch(receive(call('getSavedReels', { cursor })));

export const amendReel =
  (id: string, change: (reel: Reel) => Partial<Reel>): AppThunk =>
  (dispatch, getState) => {
    const reel = selectReel(getState(), id);
    if (reel) dispatch(bundleReceived({ reels: [{ ...reel, ...change(reel) }] }));
  };

const forgetReel = (id: string): AppThunk => amendReel(id, () => ({ status: 'removed' }));

export const loadReel =
  (id: string): AppThunk<Promise<Reel | null>> =>
  async (dispatch, _getState, { call }) => {
    const [reel] = (await dispatch(receive(call('getReel', { id })))).bundle.reels ?? [];
    if (!reel) dispatch(forgetReel(id));
    return reel ?? null;
  };

export const deleteReel =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    await call('deleteReel', { id });
    dispatch(forgetReel(id));
  };

/** If this fails, the worst that follows is that the Reel is recommended again. */
export const markSeen =
  (id: string): AppThunk =>
  (_dispatch, _getState, { call }) =>
    void call('markReelSeen', { id }).catch(() => undefined);

export function selectIsListed(state: RootState, id: string): boolean {
  const reel = selectReel(state, id);
  return reel !== undefined && reel.status !== 'removed' && !selectIsBlocked(state, reel.authorId);
}

export function selectIsWatchable(state: RootState, id: string): boolean {
  return selectIsListed(state, id) && selectReel(state, id)?.status === 'ready';
}

export function selectIsSaved(state: RootState, reelId: string): boolean {
  return selectIsMarked(state, savePath(selectViewerId(state), reelId));
}

export const setSaved =
  (reelId: string, saved: boolean): AppThunk =>
  (dispatch, getState) => {
    const userId = selectViewerId(getState());
    const wish = saved
      ? { fields: { userId, reelId }, failure: 'Couldn’t save that Reel.' }
      : { fields: null, failure: 'Couldn’t remove that Reel from Saved.' };
    dispatch(wishMark({ path: savePath(userId, reelId), ...wish }));
  };
