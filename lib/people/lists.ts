import { useMemo } from 'react';

import type { FollowSide, PeoplePage } from '@/domain/people/calls';
import type { DatedCursor } from '@/domain/schemas';
import { receive } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';
import type { Page, PageLoader } from '@/lib/store/usePages';

import { selectBlockedIds } from './blocks';

const toPage = ({ ids, cursor }: PeoplePage): Page<string, DatedCursor> => ({ items: ids, cursor });

export const followsLoader =
  (userId: string, side: FollowSide): PageLoader<string, DatedCursor> =>
  (cursor) =>
  async (dispatch, _getState, { call }) =>
    toPage(await dispatch(receive(call('listFollows', { userId, side, cursor }))));

export const loadBlocked: PageLoader<string, DatedCursor> =
  (cursor) =>
  async (dispatch, _getState, { call }) =>
    toPage(await dispatch(receive(call('listBlocked', { cursor }))));

export const loadSuggestions: AppThunk<Promise<string[]>> = async (dispatch, _getState, { call }) =>
  (await dispatch(receive(call('suggestPeople', {})))).ids;

/** The people of a list, each once, without any who were blocked after it loaded. */
export function useUnblocked(ids: readonly string[] | undefined): string[] {
  const blockedIds = useAppSelector(selectBlockedIds);
  return useMemo(() => [...new Set(ids)].filter((id) => !blockedIds.includes(id)), [blockedIds, ids]);
}
