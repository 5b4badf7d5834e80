import { createSelector } from '@reduxjs/toolkit';

import type { ReelComment } from '@/domain/reels/reel';
import type { DatedCursor } from '@/domain/schemas';
import { tidyText } from '@/domain/text/graphemes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { newId } from '@/lib/device/ids';
import { SERVER_TIME } from '@/lib/firebase/documents';
import { isOfKind, type OutboxEntry } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { takeBack } from '@/lib/outbox/takeBack';
import { selectLens } from '@/lib/people/lens';
import type { Courier } from '@/lib/store/appFeature';
import { receive } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';
import { toastError } from '@/lib/store/toastsSlice';
import type { PageLoader } from '@/lib/store/usePages';

import { amendReel } from './reels';
import { commentChanged, selectReelsState } from './reelsSlice';

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    reelComment: Pick<ReelComment, 'reelId' | 'authorId' | 'text'>;
  }
}

export interface ShownComment extends ReelComment {
  /** Set while it is in the outbox. */
  delivery?: OutboxEntry['state'];
}

function asComment({ id, payload, queuedAt }: OutboxEntry<'reelComment'>): ReelComment {
  return { ...payload, id, likeCount: 0, status: 'visible', createdAt: queuedAt };
}

const moveCount = (reelId: string, by: number): AppThunk =>
  amendReel(reelId, ({ commentCount }) => ({ commentCount: Math.max(0, commentCount + by) }));

export const commentsOn =
  (reelId: string): PageLoader<ReelComment, DatedCursor> =>
  (cursor) =>
  (dispatch, _getState, { call }) =>
    dispatch(receive(call('getReelComments', { id: reelId, cursor })));

/** The loaded comments, put right for what this device has queued, posted and deleted since. Newest first. */
export const selectComments = createSelector(
  [
    selectOutbox,
    (state: RootState) => selectReelsState(state).changedComments,
    selectLens,
    (_: RootState, reelId: string) => reelId,
    (_: RootState, _reelId: string, loaded: readonly ReelComment[]) => loaded,
  ],
  (outbox, changed, lens, reelId, loaded): ShownComment[] => {
    const queued = outbox
      .filter((entry) => isOfKind(entry, 'reelComment'))
      .map((entry) => ({ ...asComment(entry), delivery: entry.state }));
    const byId = new Map([...queued, ...Object.values(changed), ...loaded].map((comment) => [comment.id, comment]));
    return [...byId.values()]
      .filter((comment) => comment.reelId === reelId && changed[comment.id]?.status !== 'removed' && lens(comment))
      .sort((a, b) => b.createdAt - a.createdAt);
  },
);

export const postComment =
  (reelId: string, text: string): AppThunk =>
  (_dispatch, getState, { outbox }) => {
    const payload = { reelId, authorId: selectViewerId(getState()), text: tidyText(text) };
    void outbox.add({ id: newId(), lane: `reel:${reelId}`, kind: 'reelComment', payload });
  };

export const deleteComment =
  (comment: ShownComment): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    if (comment.delivery) return dispatch(takeBack(comment.id, { commentId: comment.id }));
    await call('deleteReelComment', { id: comment.id });
    dispatch(commentChanged({ ...comment, status: 'removed' }));
    dispatch(moveCount(comment.reelId, -1));
  };

export const commentCourier: Courier<'reelComment'> = {
  deliver:
    (entry) =>
    async (dispatch, _getState, { documents }) => {
      await documents.createOnce(`reelComments/${entry.id}`, { ...entry.payload, createdAt: SERVER_TIME });
      dispatch(commentChanged(asComment(entry)));
      dispatch(moveCount(entry.payload.reelId, 1));
    },
  gaveUp: () => (dispatch) => void dispatch(toastError('Your comment wasn’t posted. It’s still under the Reel.')),
};
