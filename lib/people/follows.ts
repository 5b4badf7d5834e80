import { createSelector } from '@reduxjs/toolkit';

import { followPath } from '@/domain/marks';
import { withChanges } from '@/domain/people/circle';
import { MAX_FOLLOWING } from '@/domain/people/limits';
import { selectCircle, selectViewer, selectViewerId } from '@/lib/account/sessionSlice';
import { wishMark } from '@/lib/marks/marks';
import { isOfKind } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { selectUser } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';
import { toastError } from '@/lib/store/toastsSlice';

import { KEEP_EQUAL_IDS, selectBlockedIds } from './blocks';
import { followeeOf, selectFollows } from './followsSlice';

/** Whom the viewer follows: the circle, with whatever this device has done since. */
export const selectFollowingIds: (state: RootState) => string[] = createSelector(
  [selectCircle, (state: RootState) => selectFollows(state).unconfirmed, selectOutbox, selectBlockedIds],
  ({ following }, unconfirmed, outbox, blockedIds) => {
    const wishes = outbox.flatMap((entry) => {
      const id = followeeOf(entry.lane);
      return id && isOfKind(entry, 'mark') ? [[id, entry.payload.fields !== null] as const] : [];
    });
    const endedByBlocks = blockedIds.map((id) => [id, false] as const);
    return withChanges(following, [...Object.entries(unconfirmed), ...wishes, ...endedByBlocks]);
  },
  KEEP_EQUAL_IDS,
);

export const selectIsFollowing = (state: RootState, userId: string): boolean =>
  selectFollowingIds(state).includes(userId);

/** A person's followers, counting the viewer from the moment they tap Follow. */
export function selectFollowerCount(state: RootState, userId: string): number {
  const viewer = selectViewer(state);
  if (viewer?.id === userId) return viewer.followerCount;
  const others =
    selectFollows(state).otherFollowers[userId] ??
    (selectUser(state, userId)?.followerCount ?? 0) - Number(selectCircle(state).following.includes(userId));
  return Math.max(0, others) + Number(selectIsFollowing(state, userId));
}

export const setFollowing =
  (followeeId: string, on: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (on && selectFollowingIds(state).length >= MAX_FOLLOWING) {
      dispatch(toastError(`You can follow up to ${MAX_FOLLOWING} accounts. Unfollow one to make room.`));
      return;
    }
    const followerId = selectViewerId(state);
    const handle = selectUser(state, followeeId)?.handle;
    dispatch(
      wishMark({
        path: followPath(followerId, followeeId),
        fields: on ? { followerId, followeeId } : null,
        failure: `Couldn’t ${on ? 'follow' : 'unfollow'} ${handle ? `@${handle}` : 'that account'}.`,
      }),
    );
  };
