import type { Chirp } from '@/domain/chirps/chirp';
import type { User } from '@/domain/people/user';
import { HOUR_MS } from '@/domain/time';
import { deleteMatching } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

import { catchUp, scanWindow } from './catchUp';
import { LATE_COMMIT_MS } from '@/functions/src/core/changes';
import { cutIntoParts, packJson, unpackJson } from '@/functions/src/core/packedJson';
import { emptyPool, holdAll, MAX_POOL_BYTES, type Pool, type PooledNews, trim } from './pool';

/** A commit holds 10 MiB. */
const MAX_SLICES = 9;
/** Catching up from an older pack could cost more than reading the window. */
const PACK_LASTS_MS = 6 * HOUR_MS;

/** `feedPool/0` to `feedPool/8`: the pool as gzipped JSON. */
interface Slice {
  bytes: Buffer;
  sliceCount: number;
}

interface Pack {
  packedAt: number;
  settledAt: number;
  completeFrom: number;
  posts: Chirp[];
  originals: Chirp[];
  news: PooledNews[];
  users: User[];
}

function pack(pool: Pool, packedAt: number): Buffer[] {
  const contents: Pack = {
    packedAt,
    settledAt: Math.min(...Object.values(pool.bookmarks).map(({ settledAt }) => settledAt)),
    completeFrom: pool.completeFrom,
    posts: [...pool.posts.values()],
    originals: [...pool.originals.values()],
    news: [...pool.news.values()],
    users: [...pool.users.values()],
  };
  return cutIntoParts(packJson(contents));
}

function unpack(slices: readonly Slice[], now: number): Pool | null {
  if (!slices[0]) return null;
  const contents = unpackJson<Pack>(slices.slice(0, slices[0].sliceCount).map(({ bytes }) => bytes));
  if (Math.abs(now - contents.packedAt) > PACK_LASTS_MS) return null;

  const pool = emptyPool(contents.completeFrom, contents.settledAt);
  holdAll(pool.posts, contents.posts);
  holdAll(pool.originals, contents.originals);
  holdAll(pool.news, contents.news);
  holdAll(pool.users, contents.users);
  return pool;
}

/** The pool as it is now: the latest pack, and what has changed since. */
export async function loadPool({ db, clock }: ServerContext): Promise<Pool> {
  const { docs, readTime } = await db.collection('feedPool').get();
  const slices = docs.map((doc) => doc.data() as Slice);
  const pool = unpack(slices, clock.now()) ?? (await scanWindow(db, clock.now(), readTime.toMillis() - LATE_COMMIT_MS));
  await catchUp(db, pool);
  trim(pool, clock.now());
  return pool;
}

/** The job. Its one commit replaces the whole pack, so a run that is killed or overtaken leaves a whole one. */
export async function packPool(ctx: ServerContext, maxBytes = MAX_POOL_BYTES): Promise<void> {
  const { db, clock } = ctx;
  const pool = await loadPool(ctx);
  let parts: Buffer[];
  let room = maxBytes;
  do {
    trim(pool, clock.now(), room);
    parts = pack(pool, clock.now());
    room *= 0.75;
  } while (parts.length > MAX_SLICES);

  const batch = db.batch();
  for (let index = 0; index < MAX_SLICES; index++) {
    const [ref, bytes] = [db.doc(`feedPool/${index}`), parts[index]];
    if (bytes) batch.set(ref, { bytes, sliceCount: parts.length } satisfies Slice);
    else batch.delete(ref);
  }
  await batch.commit();

  const unneededBefore = new Date(pool.bookmarks.undoneReposts.settledAt - 2 * PACK_LASTS_MS);
  await deleteMatching(db.collection('undoneReposts').where('changedAt', '<', unneededBefore));
}
