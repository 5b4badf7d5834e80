import { newsRefOf } from '@/domain/chirps/newsRef';
import type { NewsItem, NewsRef } from '@/domain/news/news';
import type { AppThunk } from '@/lib/store/store';

import { couldBeId } from './loading';

/** The link card for an article, or null if there is no such article. A story that the app holds needs no connection. */
export const loadNewsRef =
  (newsItemId: string | undefined): AppThunk<Promise<NewsRef | null>> =>
  async (_dispatch, getState, { documents }) => {
    if (!newsItemId || !couldBeId(newsItemId)) return null;
    const cluster = Object.values(getState().entities.clusters).find(({ leadItemId }) => leadItemId === newsItemId);
    if (cluster) return newsRefOf({ ...cluster, id: newsItemId, clusterId: cluster.id });
    const item = await documents.get<NewsItem>(`newsItems/${newsItemId}`);
    return item && newsRefOf(item);
  };
