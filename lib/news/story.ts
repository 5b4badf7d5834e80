import { PAGE_SIZE } from '@/domain/limits';
import type { NewsCluster, NewsItem } from '@/domain/news/news';
import { DOCUMENT_ID, storedTime } from '@/lib/firebase/documents';
import { bundleReceived } from '@/lib/store/actions';
import { selectCluster } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';
import type { PageLoader } from '@/lib/store/usePages';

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

/** A story's articles, first to be published first. The first page also brings the story itself up to date. */
export const loadArticles =
  (id: string): PageLoader<NewsItem, NewsItem> =>
  (last) =>
  async (dispatch, _getState, { documents }) => {
    const clusterId = last?.clusterId ?? (await dispatch(loadStory(id)))?.id;
    if (!clusterId) return { items: [], cursor: null };
    const items = await documents.list<NewsItem>({
      collection: 'newsItems',
      where: [['clusterId', '==', clusterId]],
      orderBy: [
        ['publishedAt', 'asc'],
        [DOCUMENT_ID, 'asc'],
      ],
      startAfter: last ? [storedTime(last.publishedAt), last.id] : undefined,
      limit: PAGE_SIZE,
    });
    return { items, cursor: items[PAGE_SIZE - 1] ?? null };
  };
