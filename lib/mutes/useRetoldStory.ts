import { tellerOf } from '@/domain/feed/subject';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import type { NewsCluster, NewsItem } from '@/domain/news/news';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { rootReducer } from '@/lib/store/rootReducer';
import type { AppThunk } from '@/lib/store/store';

import { useLens } from './useLens';

/** For each story that a muted outlet leads, the article that is shown instead. */
const retellingsSlice = createSlice({
  name: 'retellings',
  initialState: {} as Record<string, NewsItem>,
  reducers: { found: (articles, { payload }: PayloadAction<NewsItem>) => void (articles[payload.clusterId] = payload) },
}).injectInto(rootReducer);

const selectRetelling = (state: object, id: string): NewsItem | undefined => retellingsSlice.selectSlice(state)[id];

const loadRetelling =
  (clusterId: string, domain: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { documents }) => {
    const where = [
      ['clusterId', '==', clusterId],
      ['domain', '==', domain],
    ] as const;
    // After a failure the card keeps its plain wording, and still opens the story.
    const [article] = await documents.list<NewsItem>({ collection: 'newsItems', where, limit: 1 }).catch(() => []);
    if (article) dispatch(retellingsSlice.actions.found(article));
  };

/** A story as it is drawn: if the viewer has muted its lead outlet, in the name and words of the next one to carry it. */
export function useRetoldStory<Story extends NewsCluster | undefined>(story: Story): Story {
  const dispatch = useAppDispatch();
  const lens = useLens();
  const teller = story && tellerOf(story, lens);
  const domain = teller === story?.domain ? undefined : teller;
  const id = story?.id ?? '';
  const article = useAppSelector((state) => selectRetelling(state, id));
  const wanted = useAppSelector((state) => selectIsOnline(state) && article?.domain !== domain && domain);
  useEffect(() => void (wanted && dispatch(loadRetelling(id, wanted))), [dispatch, id, wanted]);

  if (!domain) return story;
  const plain = { ...story, domain, title: `A story from ${domain}`, summary: '', imageUrl: null };
  if (article?.domain !== domain) return { ...plain, url: `https://${domain}` };
  const { title, summary, imageUrl, url } = article;
  const wording = lens({ text: `${title}\n${summary}` }) && { title, summary, imageUrl };
  return { ...plain, ...wording, url, leadItemId: article.id };
}
