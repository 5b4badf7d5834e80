import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { chunk, distinct, MAX_IN_VALUES } from '@/domain/collections';
import type { User } from '@/domain/people/user';
import { readDocs, readQuery } from '@/functions/src/core/documents';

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

/** The query's documents that are among `ids`. It pays for those that it finds, where reading by id pays for all. */
export async function readAmong<Doc>(query: Query, ids: readonly string[]): Promise<Doc[]> {
  const queries = chunk(distinct(ids), MAX_IN_VALUES).map((group) => query.where(FieldPath.documentId(), 'in', group));
  return (await Promise.all(queries.map((each) => readQuery<Doc>(each)))).flat();
}
