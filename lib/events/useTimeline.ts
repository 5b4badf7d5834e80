import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import { COVERAGE_PAGE, idsOfEvent } from '@/domain/events/coverage';
import { articleSubject, interleave, type Moment, shortestLane } from '@/domain/events/timeline';
import { newestFirst } from '@/domain/order';
import type { NewsCluster, NewsItem } from '@/domain/news/news';
import type { Lens } from '@/domain/people/lens';
import type { Filters } from '@/lib/chirps/lists';
import { storeChirps } from '@/lib/chirps/loading';
import { selectOwnRecentChirps, selectShownChirp } from '@/lib/chirps/selectors';
import { selectHasUncountedMark } from '@/lib/chirps/thread';
import { pageByTime } from '@/lib/firebase/pageByTime';
import { useLens } from '@/lib/mutes/useLens';
import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';
import { type LiveSource, useLivePages } from '@/lib/store/useLivePages';
import type { Pages } from '@/lib/store/usePages';

import { useWithdrawals } from './useWithdrawals';

export type TimelineFilter = 'all' | 'outlets' | 'reports' | 'chirps';

const articlesOf = (eventId: string): LiveSource<NewsItem, Moment> => ({
  query: (after) => ({
    collection: 'newsItems',
    where: [['clusterId', '==', eventId]],
    ...pageByTime('publishedAt', COVERAGE_PAGE.articles, after),
  }),
  prepare: (articles) => async () =>
    articles.map((article) => ({ id: article.id, createdAt: article.publishedAt, article })),
});

function chirpsOf(eventId: string, filter: TimelineFilter): LiveSource<Chirp, Moment> {
  const kind: Filters = filter === 'all' ? [] : [['isReport', '==', filter === 'reports']];
  return {
    query: (after) => ({
      collection: 'chirps',
      where: [['eventIds', 'array-contains', eventId], ['status', '==', 'visible'], ...kind],
      ...pageByTime('createdAt', COVERAGE_PAGE.chirps, after),
    }),
    prepare: (chirps) => async (dispatch, getState) => {
      await dispatch(storeChirps(chirps, (id) => selectHasUncountedMark(getState(), id)));
      return chirps;
    },
  };
}

function selectIsShown(state: RootState, lens: Lens, { id, article }: Moment): boolean {
  if (article) return lens(articleSubject(article));
  const chirp = selectShownChirp(state, id);
  return chirp?.status === 'visible' && lens(chirpSubject(chirp));
}

/** What the viewer has written about an event, and the server has not filed under it yet. */
function selectUnfiled(state: RootState, event: NewsCluster): Chirp[] {
  return selectOwnRecentChirps(state).filter(
    ({ newsRef, eventIds }) => newsRef && !eventIds?.length && idsOfEvent(event).includes(newsRef.clusterId),
  );
}

/** An event's articles, Chirps and reports as one live list, newest first. */
export function useTimeline(event: NewsCluster, filter: TimelineFilter): Pages<Moment> {
  const { id } = event;
  const withArticles = filter === 'all' || filter === 'outlets';
  const articles = useLivePages(useMemo(() => (withArticles ? articlesOf(id) : null), [id, withArticles]));
  const chirps = useLivePages(useMemo(() => (filter === 'outlets' ? null : chirpsOf(id, filter)), [filter, id]));
  // The lane's own listener covers only its newest page.
  useWithdrawals(useMemo(() => chirps.items.slice(COVERAGE_PAGE.chirps).map((chirp) => chirp.id), [chirps.items]));
  const lanes = [articles, chirps];
  // One lane alone would be drawn, and then torn apart by the other's rows.
  const loading = lanes.some(({ activity, items }) => activity === 'loading' && items.length === 0);
  const loaded = loading ? [] : interleave(lanes);

  const lens = useLens();
  const items = useAppSelector((state) => {
    const own = selectUnfiled(state, event).filter(
      (chirp) =>
        ['all', chirp.isReport ? 'reports' : 'chirps'].includes(filter) && !loaded.some((each) => each.id === chirp.id),
    );
    return [...own, ...loaded].filter((moment) => selectIsShown(state, lens, moment)).sort(newestFirst);
  }, shallowEqual);

  const next = shortestLane(lanes)?.lane;
  const failed = lanes.filter(({ error }) => error !== null);
  return {
    items,
    activity: loading ? 'loading' : (next?.activity ?? 'idle'),
    error: failed[0]?.error ?? null,
    hasMore: next !== undefined,
    loadMore: () => next?.loadMore(),
    refresh: () => lanes.forEach((lane) => lane.refresh()),
    retry: () => failed.forEach((lane) => lane.retry()),
  };
}
