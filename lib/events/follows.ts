import { chunk, distinct, MAX_IN_VALUES } from '@/domain/collections';
import { type EventFollow, eventFollowPath, idsOfEvent } from '@/domain/events/coverage';
import type { NewsCluster } from '@/domain/news/news';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { Stop } from '@/lib/firebase/documents';
import { pageByTime } from '@/lib/firebase/pageByTime';
import { selectIsMarked, wishMark } from '@/lib/marks/marks';
import { loadStory } from '@/lib/news/story';
import { bundleReceived } from '@/lib/store/actions';
import type { AppThunk, RootState } from '@/lib/store/store';
import { attempt } from '@/lib/store/useAttempt';
import type { PageLoader } from '@/lib/store/usePages';

/** A follow can cost three reads: itself, its cluster and the one that this was merged into. */
const FOLLOWS_PAGE_SIZE = 15;

function selectFollowPaths(state: RootState, event: NewsCluster): string[] {
  return idsOfEvent(event)
    .map((id) => eventFollowPath(selectViewerId(state), id))
    .filter((path) => selectIsMarked(state, path));
}

export function selectFollowsEvent(state: RootState, event: NewsCluster): boolean {
  return selectFollowPaths(state, event).length > 0;
}

export const followEvent =
  ({ id: clusterId }: NewsCluster): AppThunk =>
  (dispatch, getState) => {
    const userId = selectViewerId(getState());
    const path = eventFollowPath(userId, clusterId);
    dispatch(wishMark({ path, fields: { userId, clusterId }, failure: 'Couldn’t follow that event.' }));
  };

/** Also ends the follows of the events that were merged into it. */
export const unfollowEvent =
  (event: NewsCluster): AppThunk =>
  (dispatch, getState) => {
    for (const path of selectFollowPaths(getState(), event))
      dispatch(wishMark({ path, fields: null, failure: 'Couldn’t unfollow that event.' }));
  };

/** Fetches the event that a link leads to, and whether the viewer follows it. Resolves to whether there is one. */
export const loadEvent =
  (linkedId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { documents }) => {
    const event = await dispatch(loadStory(linkedId));
    if (!event) return false;
    const clusterIds = idsOfEvent(event);
    const [uid, askedAt] = [selectViewerId(getState()), Date.now()];
    const queries = chunk(clusterIds, MAX_IN_VALUES).map((ids) => {
      const where = [['userId', '==', uid] as const, ['clusterId', 'in', ids] as const];
      return documents.list<EventFollow>({ collection: 'eventFollows', where });
    });
    const followed = (await Promise.all(queries)).flat().map(({ clusterId }) => clusterId);
    const marks = Object.fromEntries(clusterIds.map((id) => [eventFollowPath(uid, id), followed.includes(id)]));
    dispatch(bundleReceived({ marks }, askedAt));
    return true;
  };

/** Keeps an event up to date. When it is merged, the one that it joined is stored first, so the page never empties. */
export const watchEvent =
  (id: string): AppThunk<Stop> =>
  (dispatch, _getState, { documents }) => {
    return documents.watch<NewsCluster>(`clusters/${id}`, (cluster) => {
      if (cluster?.mergedInto) void dispatch(attempt(loadEvent(id)));
      else if (cluster) dispatch(bundleReceived({ clusters: [cluster] }));
    });
  };

/** The ids of the events that the viewer follows, latest follow first. Two follows can have become one event. */
export const loadFollowedEvents: PageLoader<string, EventFollow> =
  (after) =>
  async (dispatch, getState, { documents }) => {
    const [uid, askedAt] = [selectViewerId(getState()), Date.now()];
    const follows = await documents.list<EventFollow>({
      collection: 'eventFollows',
      where: [['userId', '==', uid]],
      ...pageByTime('createdAt', FOLLOWS_PAGE_SIZE, after),
    });
    const events = await Promise.all(follows.map(({ clusterId }) => dispatch(loadStory(clusterId))));
    const marks = Object.fromEntries(follows.map(({ clusterId }) => [eventFollowPath(uid, clusterId), true]));
    dispatch(bundleReceived({ marks }, askedAt));
    return { items: distinct(events).map(({ id }) => id), cursor: follows[FOLLOWS_PAGE_SIZE - 1] ?? null };
  };
