import { type ServedStory, type StoryView, storyViewPath } from '@/domain/stories/story';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { SERVER_TIME } from '@/lib/firebase/documents';
import type { Courier } from '@/lib/store/appFeature';
import type { AppThunk } from '@/lib/store/store';

import { selectSeen } from './rings';
import { storiesSeen } from './storiesSlice';

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    storyView: Pick<StoryView, 'storyId' | 'viewerId'>;
  }
}

export const recordView =
  ({ id: storyId, authorId }: ServedStory): AppThunk =>
  (dispatch, getState, { outbox }) => {
    if (selectSeen(getState()).has(storyId)) return;
    dispatch(storiesSeen([storyId]));
    const viewerId = selectViewerId(getState());
    if (viewerId === authorId) return;
    const path = storyViewPath(viewerId, storyId);
    void outbox.add({ id: path, lane: path, kind: 'storyView', payload: { storyId, viewerId } });
  };

export const viewCourier: Courier<'storyView'> = {
  deliver:
    ({ id: path, payload }) =>
    (_dispatch, _getState, { documents }) =>
      documents.createOnce(path, { ...payload, viewedAt: SERVER_TIME }),
  // Most likely the Story has ended meanwhile, which is nothing to tell the viewer.
  gaveUp:
    ({ id }) =>
    (_dispatch, _getState, { outbox }) =>
      outbox.discard(id),
};
