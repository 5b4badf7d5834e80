import { useCallback, useRef } from 'react';

import type { FeedPage, FeedRequest } from '@/domain/feed/calls';
import type { FeedSection } from '@/domain/feed/row';
import { deliveredChirpsForgotten } from '@/lib/chirps/ownChirpsSlice';
import { receive } from '@/lib/store/entities';
import { type PageLoader, type Pages, usePages } from '@/lib/store/usePages';

export interface LoadedPage extends Pick<FeedPage, 'rows' | 'loadedAt'> {
  /** Whether it answers a refresh that the reader asked for. */
  refreshed: boolean;
}

export interface FeedPages extends Pages<LoadedPage> {
  /** A refresh that puts what has arrived since the last one first. */
  showNew(): void;
}

/** A section's pages, as the server gave them. */
export function useFeedPages(section: FeedSection): FeedPages {
  // It outlasts its request, so that trying again after a failure repeats it.
  const wantedRefresh = useRef<FeedRequest | null>(null);

  const loader = useCallback<PageLoader<LoadedPage, FeedRequest>>(
    (cursor) =>
      async (dispatch, _getState, { call }) => {
        if (cursor || wantedRefresh.current?.section !== section) wantedRefresh.current = null;
        const refresh = wantedRefresh.current;
        const { rows, loadedAt, next } = await dispatch(receive(call('readFeed', cursor ?? refresh ?? { section })));
        if (refresh) dispatch(deliveredChirpsForgotten());
        return { items: [{ rows, loadedAt, refreshed: refresh !== null }], cursor: next };
      },
    [section],
  );
  const pages = usePages(loader);

  function refreshWith(request: FeedRequest): void {
    wantedRefresh.current = request;
    pages.refresh();
  }

  return {
    ...pages,
    refresh: () => refreshWith({ section }),
    showNew: () => refreshWith({ section, newSince: pages.items[0]?.loadedAt }),
  };
}
