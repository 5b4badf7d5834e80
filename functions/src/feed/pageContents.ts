import type { Chirp } from '@/domain/chirps/chirp';
import { chirpMarks } from '@/domain/chirps/marks';
import { distinct } from '@/domain/collections';
import { newestBreaking } from '@/domain/feed/banner';
import type { FeedPage } from '@/domain/feed/calls';
import { type Like, likePath, markId } from '@/domain/marks';
import { readAmong, readDocs } from '@/functions/src/core/documents';

import { lookUpUsers } from './lookUp';
import { isNews } from './pool';
import type { Reading, Selection } from './reading';
import { readJustWithdrawn } from './withdrawn';

/** The viewer's likes and reposts. The pool rules most reposts out; the rest are read, as one may just have been undone. */
async function readPooledMarks(
  { db, pool, viewerId }: Reading,
  chirps: readonly Chirp[],
): Promise<Record<string, boolean>> {
  const markOn = ({ id }: Chirp): string => markId(viewerId, id);
  const mayBeReposted = (chirp: Chirp): boolean =>
    pool.posts.has(markOn(chirp)) || (chirp.createdAt < pool.completeFrom && chirp.repostCount > 0);
  const [likes, reposts] = await Promise.all([
    readAmong<Like>(db.collection('likes'), chirps.map(markOn)),
    readDocs<Chirp>(db, 'chirps', chirps.filter(mayBeReposted).map(markOn)),
  ]);
  const existing = [
    ...likes.map(({ targetId }) => likePath(viewerId, targetId)),
    ...reposts.map(({ id }) => `chirps/${id}`),
  ];
  return chirpMarks(
    viewerId,
    chirps.map(({ id }) => id),
    existing,
  );
}

/** The rows, with all that it takes to draw them. */
export async function pageContents(
  reading: Reading,
  picks: Selection['picks'],
): Promise<Pick<FeedPage, 'rows' | 'bundle'>> {
  const { db, pool, lens } = reading;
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
    readJustWithdrawn(db, visibleIds),
    readPooledMarks(reading, chirps),
    lookUpUsers(db, pool, peopleIds),
  ]);
  return {
    rows: rows.filter(({ kind, id }) => kind === 'news' || !withdrawn.has(id)),
    bundle: { chirps: chirps.map((chirp) => withdrawn.get(chirp.id) ?? chirp), clusters, users, marks },
  };
}
