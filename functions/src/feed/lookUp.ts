import type { Firestore } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { distinct } from '@/domain/collections';
import type { User } from '@/domain/people/user';
import { readDocs } from '@/functions/src/core/documents';

import type { Pool } from './pool';

async function heldOrRead<Doc>(
  db: Firestore,
  collection: string,
  ids: readonly (string | null | undefined)[],
  held: (id: string) => Doc | undefined,
): Promise<Doc[]> {
  const wanted = distinct(ids);
  const missing = wanted.filter((id) => !held(id));
  return [...distinct(wanted.map(held)), ...(await readDocs<Doc>(db, collection, missing))];
}

/** What the reposts among `posts` point at. Only those that the pool lacks are read. */
export function lookUpOriginals(db: Firestore, pool: Pool, posts: readonly Chirp[]): Promise<Chirp[]> {
  const ids = posts.map(({ repostOfId }) => repostOfId);
  return heldOrRead(db, 'chirps', ids, (id) => pool.posts.get(id) ?? pool.originals.get(id));
}

export function lookUpUsers(db: Firestore, pool: Pool, ids: readonly (string | undefined)[]): Promise<User[]> {
  return heldOrRead(db, 'users', ids, (id) => pool.users.get(id));
}
