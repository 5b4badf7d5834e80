import { PAGE_SIZE } from '@/domain/limits';
import type { ServedStory, StoryView } from '@/domain/stories/story';
import { pageByTime } from '@/lib/firebase/pageByTime';
import { ensureUsers } from '@/lib/people/users';
import type { AppThunk } from '@/lib/store/store';
import type { PageLoader } from '@/lib/store/usePages';

import { storyDeleted } from './storiesSlice';

export const loadStories =
  (authorId: string): AppThunk<Promise<ServedStory[]>> =>
  (_dispatch, _getState, { call }) =>
    call('getStories', { authorId });

export const deleteStory =
  (storyId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    await call('deleteStory', { storyId });
    dispatch(storyDeleted(storyId));
  };

/** The latest viewer first. The cursor is the last view of the page before. */
export const viewsLoader =
  (storyId: string): PageLoader<StoryView, StoryView> =>
  (last) =>
  async (dispatch, _getState, { documents }) => {
    const items = await documents.list<StoryView>({
      collection: 'storyViews',
      where: [['storyId', '==', storyId]],
      ...pageByTime('viewedAt', PAGE_SIZE, last && { id: last.id, createdAt: last.viewedAt }),
    });
    await dispatch(ensureUsers(items.map(({ viewerId }) => viewerId)));
    return { items, cursor: items[PAGE_SIZE - 1] ?? null };
  };
