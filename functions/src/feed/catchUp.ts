import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { FEED_WINDOW_MS, rankableCluster } from '@/domain/feed/ranking';
import type { NewsCluster } from '@/domain/news/news';
import type { User } from '@/domain/people/user';
import { fromStored } from '@/domain/stored';
import { inPages } from '@/functions/src/core/documents';

import { readChanges } from '@/functions/src/core/changes';
import { lookUpOriginals, lookUpUsers } from './lookUp';
import { emptyPool, holdAll, type Pool, takeChirp, takeNews, trim, WATCHED, type Watched } from './pool';
import { dropUndoneReposts } from './undoneReposts';

const SCAN_PAGE = 5000;

type Absorb = (db: Firestore, pool: Pool, docs: readonly QueryDocumentSnapshot[]) => Promise<void> | void;

/** How each collection's documents enter the pool. Each is safe to repeat. */
const ABSORB: Record<Watched, Absorb> = {
  async chirps(db, pool, docs) {
    const chirps = docs.map((doc) => fromStored<Chirp>(doc));
    for (const chirp of chirps) takeChirp(pool, chirp);
    const posts = chirps.filter(({ id }) => pool.posts.has(id));
    const originals = await lookUpOriginals(db, pool, posts);
    holdAll(pool.originals, originals);
    const authorIds = [...posts, ...originals].map(({ authorId }) => authorId);
    holdAll(pool.users, await lookUpUsers(db, pool, authorIds));
  },
  clusters(_db, pool, docs) {
    for (const doc of docs) {
      const cluster = fromStored<NewsCluster>(doc);
      takeNews(pool, { ...rankableCluster(cluster), id: doc.id, cluster, arrivedAt: doc.createTime.toMillis() });
    }
  },
  users(_db, pool, docs) {
    for (const doc of docs) if (pool.users.has(doc.id)) pool.users.set(doc.id, fromStored<User>(doc));
  },
  undoneReposts: (db, pool, docs) =>
    dropUndoneReposts(
      db,
      pool,
      docs.map(({ id }) => id),
    ),
};

/** Brings the pool up to date, and resolves to the number of changes. Run one at a time on a pool. */
export async function catchUp(db: Firestore, pool: Pool): Promise<number> {
  const changes = await Promise.all(
    WATCHED.map(async (name) => ({ name, ...(await readChanges(db.collection(name), pool.bookmarks[name])) })),
  );
  for (const { name, docs, bookmark } of changes) {
    await ABSORB[name](db, pool, docs);
    pool.bookmarks[name] = bookmark;
  }
  return changes.reduce((count, { docs }) => count + docs.length, 0);
}

/** Reads the whole window, for when there is no pack to start from. `settledAt` is a moment before the reading began. */
export async function scanWindow(db: Firestore, now: number, settledAt: number): Promise<Pool> {
  const pool = emptyPool(now - FEED_WINDOW_MS, settledAt);
  const windowStart = new Date(pool.completeFrom);
  for (const [name, time] of [
    ['chirps', 'createdAt'],
    ['clusters', 'latestAt'],
  ] as const) {
    for await (const docs of inPages(db.collection(name).where(time, '>=', windowStart).orderBy(time), SCAN_PAGE)) {
      await ABSORB[name](db, pool, docs);
      trim(pool, now);
    }
  }
  return pool;
}
