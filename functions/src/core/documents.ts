import {
  FieldPath,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { chunk, distinct, MAX_IN_VALUES } from '@/domain/collections';
import { fromStored } from '@/domain/stored';

const SWEEP_PAGE = 200;

export async function readDoc<Doc>(db: Firestore, path: string, tx?: Transaction): Promise<Doc | null> {
  const snapshot = await (tx ? tx.get(db.doc(path)) : db.doc(path).get());
  return snapshot.exists ? fromStored<Doc>(snapshot) : null;
}

/** The documents that exist among `ids`, in that order, each read once. */
export async function readDocs<Doc>(
  db: Firestore,
  collection: string,
  ids: Iterable<string | null | undefined>,
): Promise<Doc[]> {
  const refs = distinct(ids).map((id) => db.collection(collection).doc(id));
  const snapshots = refs.length ? await db.getAll(...refs) : [];
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => fromStored<Doc>(snapshot));
}

export async function readQuery<Doc>(query: Query, tx?: Transaction): Promise<Doc[]> {
  const { docs } = await (tx ? tx.get(query) : query.get());
  return docs.map((snapshot) => fromStored<Doc>(snapshot));
}

/** The query's documents that are among `ids`. It pays for those that it finds, where reading by id pays for all. */
export async function readAmong<Doc>(query: Query, ids: readonly string[]): Promise<Doc[]> {
  const queries = chunk(distinct(ids), MAX_IN_VALUES).map((group) => query.where(FieldPath.documentId(), 'in', group));
  return (await Promise.all(queries.map((each) => readQuery<Doc>(each)))).flat();
}

/** Walks a query of any size in flat memory. */
export async function* inPages(query: Query, size = SWEEP_PAGE): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(size).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < size) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(size).get());
  }
}

export async function deleteMatching(query: Query): Promise<void> {
  for await (const page of inPages(query)) {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
