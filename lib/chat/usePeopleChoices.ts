import { useCallback } from 'react';

import { distinct } from '@/domain/collections';
import { PAGE_SIZE } from '@/domain/limits';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectBlockedIds } from '@/lib/people/blocks';
import { selectFollowingIds } from '@/lib/people/follows';
import { ensureUsers } from '@/lib/people/users';
import { findPeople } from '@/lib/search/findPeople';
import { useAppSelector } from '@/lib/store/hooks';
import { useDebounced } from '@/lib/store/useDebounced';
import { type PageLoader, type Pages, usePages } from '@/lib/store/usePages';

/** Whom the viewer follows, or once they type, whoever matches. */
export function usePeopleChoices(typed: string): Pages<string> {
  const query = useDebounced(typed.trim());
  const pages = usePages(
    useCallback<PageLoader<string, number>>(
      (cursor) => async (dispatch, getState) => {
        if (query) return { items: await dispatch(findPeople(query)), cursor: null };
        const following = selectFollowingIds(getState());
        const end = (cursor ?? 0) + PAGE_SIZE;
        const items = following.slice(cursor ?? 0, end);
        await dispatch(ensureUsers(items));
        return { items, cursor: end < following.length ? end : null };
      },
      [query],
    ),
  );
  const uid = useAppSelector(selectViewerId);
  const blockedIds = useAppSelector(selectBlockedIds);
  return { ...pages, items: distinct(pages.items).filter((id) => id !== uid && !blockedIds.includes(id)) };
}
