import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { distinct } from '@/domain/collections';
import { blockPath } from '@/domain/marks';
import { withChanges } from '@/domain/people/circle';
import type { User } from '@/domain/people/user';
import { selectCircle, selectViewerId } from '@/lib/account/sessionSlice';
import { newId } from '@/lib/device/ids';
import { selectIsMarked } from '@/lib/marks/marks';
import type { MarkWish } from '@/lib/marks/wish';
import { isOfKind } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { selectUser } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    /** A mark that stays in the outbox until the circle shows it, so that no restart can fall between the two. */
    block: MarkWish & { userId: string };
  }
}

/** The outbox changes at every like. A list of ids that comes out the same keeps its identity, so no list redraws. */
export const KEEP_EQUAL_IDS = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

const selectBlockWishes = createSelector(
  [selectOutbox],
  (outbox) =>
    new Map(
      outbox
        .filter((entry) => isOfKind(entry, 'block'))
        .map(({ payload }) => [payload.userId, payload.fields !== null]),
    ),
);

/** Everyone with a block between them and the viewer, whoever made it. */
export const selectBlockedIds: (state: RootState) => string[] = createSelector(
  [selectCircle, selectBlockWishes],
  ({ blocked }, wishes) =>
    // An unblock waits for the server, since the other person may have a block of their own.
    withChanges(
      blocked,
      [...wishes].filter(([, on]) => on),
    ),
  KEEP_EQUAL_IDS,
);

export const selectIsBlocked = (state: RootState, userId: string): boolean => selectBlockedIds(state).includes(userId);

/** Whether the viewer's own block is on. It is known once their profile or the Blocked list has loaded. */
export function selectHasBlocked(state: RootState, userId: string): boolean {
  return selectBlockWishes(state).get(userId) ?? selectIsMarked(state, blockPath(selectViewerId(state), userId));
}

/** The Blocked list as it has loaded, put right for the blocks and unblocks that are still on their way. */
export function selectOwnBlocks(state: RootState, loadedIds: readonly string[]): string[] {
  const newer = selectBlockedIds(state).filter((id) => !loadedIds.includes(id) && selectUser(state, id));
  return distinct([...newer, ...loadedIds]).filter((id) => selectHasBlocked(state, id));
}

export const selectIsUnblocking = (state: RootState, userId: string): boolean =>
  selectBlockWishes(state).get(userId) === false;

export const setBlocked =
  ({ id: userId, handle }: Pick<User, 'id' | 'handle'>, on: boolean): AppThunk =>
  (_dispatch, getState, { outbox }) => {
    const blockerId = selectViewerId(getState());
    const path = blockPath(blockerId, userId);
    const fields = on ? { blockerId, blockedId: userId } : null;
    const failure = `Couldn’t ${on ? 'block' : 'unblock'} @${handle}.`;
    void outbox.add({ id: newId(), lane: path, kind: 'block', payload: { path, fields, failure, userId } });
  };
