import type { NewsCluster, NewsItem } from '@/domain/news/news';
import { bundleReceived } from '@/lib/store/actions';
import { selectCluster } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';

/** The cluster that a link leads to, through any merges. */
export function selectStory(state: RootState, id: string): NewsCluster | undefined {
  const cluster = selectCluster(state, id);
  return cluster?.mergedInto ? selectStory(state, cluster.mergedInto) : cluster;
}

/** Fetches and stores what `selectStory` needs. Resolves to null when there is no such story. */
export const loadStory =
  (id: string): AppThunk<Promise<NewsCluster | null>> =>
  async (dispatch, _getState, { documents }) => {
    // The id comes from a link, and a slash in it would name another document.
    const cluster = await documents.get<NewsCluster>(`clusters/${encodeURIComponent(id)}`);
    if (!cluster) return null;
    const story = cluster.mergedInto ? await dispatch(loadStory(cluster.mergedInto)) : cluster;
    dispatch(bundleReceived({ clusters: [cluster] }));
    return story;
  };

export const loadArticle =
  (id: string): AppThunk<Promise<NewsItem | null>> =>
  (_dispatch, _getState, { documents }) =>
    documents.get<NewsItem>(`newsItems/${id}`);
