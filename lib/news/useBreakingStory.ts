import { useEffect, useMemo, useState } from 'react';

import { distinct } from '@/domain/collections';
import { newestBreaking } from '@/domain/feed/banner';
import { isStillBreaking } from '@/domain/news/breaking';
import type { NewsCluster } from '@/domain/news/news';
import { afterLaunch } from '@/lib/device/launch';
import type { QuerySpec, Stop } from '@/lib/firebase/documents';
import { listenOnceLoaded } from '@/lib/firebase/keepListening';
import { selectLens } from '@/lib/people/lens';
import { bundleReceived } from '@/lib/store/actions';
import { useAppDispatch, useAppSelector, useWatch } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';
import { useNow } from '@/lib/store/useNow';

import { dismissBreaking, recallDismissals, selectDismissals } from './dismissals';

/** More than one, since the lens may rule out the newest. */
const LATEST_BREAKING: QuerySpec = { collection: 'clusters', orderBy: [['breaking.at', 'desc']], limit: 3 };

const watchBreaking =
  (onIds: (ids: string[]) => void): AppThunk<Stop> =>
  (dispatch, _getState, { documents }) =>
    listenOnceLoaded(afterLaunch, () =>
      documents.watchList<NewsCluster>(LATEST_BREAKING, (clusters) => {
        dispatch(bundleReceived({ clusters }));
        onIds(clusters.map(({ id }) => id));
      }),
    );

/** The banner's story, live. Dismissing it lasts through restarts and merges, and brings no older story back. */
export function useBreakingStory(): { story: NewsCluster; dismiss(): void } | null {
  const [liveIds, setLiveIds] = useState<string[]>();
  useWatch(useMemo(() => watchBreaking(setLiveIds), []));
  const clusters = useAppSelector((state) => state.entities.clusters);
  const lens = useAppSelector(selectLens);
  const dispatch = useAppDispatch();
  const dismissed = useAppSelector(selectDismissals);
  useEffect(() => void dispatch(recallDismissals()), [dispatch]);

  // Until the listener answers, the stories that came with the feed will do.
  const story = newestBreaking(liveIds ? distinct(liveIds.map((id) => clusters[id])) : Object.values(clusters), lens);
  const current = useNow((now) => isStillBreaking(story?.breaking ?? null, now));
  if (!story || !current || !dismissed) return null;
  if ([story.id, ...story.formerIds].some((id) => dismissed.includes(id))) return null;
  return { story, dismiss: () => dispatch(dismissBreaking(story.id)) };
}
