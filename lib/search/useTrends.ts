import { useMemo } from 'react';

import { type Trends, TRENDS_PATH } from '@/domain/search/trends';
import { selectLens } from '@/lib/people/lens';
import { useAppSelector } from '@/lib/store/hooks';
import { type PageLoader, type Pages, usePages } from '@/lib/store/usePages';
import { useSavedValue } from '@/lib/store/useSavedValue';

const SAVED_KEY = 'trends';

const loadTrends: PageLoader<Trends, never> =
  () =>
  async (_dispatch, _getState, { documents, local }) => {
    const trends = await documents.get<Trends>(TRENDS_PATH);
    void local.writeValue(SAVED_KEY, trends);
    return { items: trends ? [trends] : [], cursor: null };
  };

/** The latest trends. The saved ones stand in until they come, and offline. */
export function useTrends(): Pick<Trends, 'hashtags' | 'topics'> & { pages: Pages<Trends> } {
  const [saved] = useSavedValue<Trends>(SAVED_KEY);
  const pages = usePages(loadTrends);
  const lens = useAppSelector(selectLens);
  const trends = pages.items[0] ?? saved;
  const hashtags = useMemo(() => trends?.hashtags.filter(({ tag }) => lens({ text: `#${tag}` })) ?? [], [lens, trends]);
  return { hashtags, topics: trends?.topics ?? [], pages };
}
