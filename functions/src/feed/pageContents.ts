import { distinct } from '@/domain/collections';
import { newestBreaking } from '@/domain/feed/banner';
import type { FeedPage } from '@/domain/feed/calls';
import { readChirpMarks } from '@/functions/src/chirps/bundle';

import { lookUpUsers, readWithdrawn } from './lookUp';
import { isNews } from './pool';
import type { Reading, Selection } from './reading';

/** The rows, with all that it takes to draw them. */
export async function pageContents(
  { db, pool, viewerId, lens }: Reading,
  picks: Selection['picks'],
): Promise<Pick<FeedPage, 'rows' | 'bundle'>> {
  const rows = picks.map(({ row }) => row);
  // The banner's story comes too, so that it is drawn with the rows and doesn't push them down a moment later.
  const breaking = newestBreaking(
    [...pool.news.values()].map(({ cluster }) => cluster),
    lens,
  );
  const clusters = distinct([...picks.map(({ item }) => (isNews(item) ? item.cluster : null)), breaking]);
  const chirps = picks.flatMap(({ item }) => (isNews(item) ? [] : item));
  const visibleIds = chirps.filter(({ status }) => status === 'visible').map(({ id }) => id);
  const peopleIds = [...chirps.map(({ authorId }) => authorId), ...rows.map(({ repostedById }) => repostedById)];

  const [withdrawn, marks, users] = await Promise.all([
    // Catching up can miss a write that took very long to commit, and withdrawn text must never be served.
    readWithdrawn(db, visibleIds),
    readChirpMarks(
      db,
      viewerId,
      chirps.map(({ id }) => id),
    ),
    lookUpUsers(db, pool, peopleIds),
  ]);
  return {
    rows: rows.filter(({ kind, id }) => kind === 'news' || !withdrawn.has(id)),
    bundle: { chirps: chirps.map((chirp) => withdrawn.get(chirp.id) ?? chirp), clusters, users, marks },
  };
}
