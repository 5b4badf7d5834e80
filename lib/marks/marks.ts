import { newId } from '@/lib/device/ids';
import { SERVER_TIME } from '@/lib/firebase/documents';
import { isOfKind } from '@/lib/outbox/entry';
import type { Courier } from '@/lib/store/appFeature';
import type { AppThunk, RootState } from '@/lib/store/store';
import { toastError } from '@/lib/store/toastsSlice';

import { markWritten } from './marksSlice';
import type { MarkWish } from './wish';

/** Whether the viewer's mark is on. A wish still in the outbox wins, so a tap shows at once and a refusal undoes it. */
export function selectIsMarked(state: RootState, path: string): boolean {
  const wish = state.outbox.findLast((entry) => entry.lane === path);
  return wish && isOfKind(wish, 'mark') ? wish.payload.fields !== null : (state.marks[path]?.stored ?? false);
}

/** A server's count, put right for what the viewer has done since. Receive a count and its mark in the same bundle. */
export function selectCountWithMark(state: RootState, path: string, serverCount: number): number {
  const own = Number(selectIsMarked(state, path));
  return Math.max(own, serverCount + own - Number(state.marks[path]?.counted ?? false));
}

/** Likes, reposts, follows, blocks or saves, or undoes that. One write at a time for each target, and the last tap wins. */
export const wishMark =
  (wish: MarkWish): AppThunk =>
  (_dispatch, getState, { outbox }) => {
    // The first may be in flight already; any behind it are now out of date.
    const [, ...outdated] = getState().outbox.filter((entry) => entry.lane === wish.path);
    void outbox.add({ id: newId(), lane: wish.path, kind: 'mark', payload: wish });
    outdated.forEach(({ id }) => outbox.discard(id));
  };

export const markCourier: Courier<'mark'> = {
  deliver:
    ({ payload: { path, fields } }) =>
    async (dispatch, _getState, { documents }) => {
      await (fields ? documents.createOnce(path, { ...fields, createdAt: SERVER_TIME }) : documents.remove(path));
      dispatch(markWritten(path, fields !== null));
    },
  gaveUp:
    ({ id, payload }) =>
    (dispatch, _getState, { outbox }) => {
      outbox.discard(id);
      dispatch(toastError(payload.failure));
    },
};
