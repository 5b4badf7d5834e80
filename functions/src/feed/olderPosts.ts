import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { chunk, MAX_IN_VALUES } from '@/domain/collections';
import { newestFirst, type Posted } from '@/domain/order';
import { PAGE_SIZE } from '@/domain/limits';
import { fromStored } from '@/domain/stored';
import { inPages } from '@/functions/src/core/documents';

async function* oneByOne(query: Query, perRead: number): AsyncGenerator<Chirp, undefined> {
  for await (const docs of inPages(query, perRead)) yield* docs.map((doc) => fromStored<Chirp>(doc));
}

/**
 * The authors' posts from before `before` and after `cursor`, newest first, read only as they are asked for.
 *
 * A query can name 30 authors. Taking a page from each would read hundreds of posts to show 20, so each gives its share
 * of one page, and only a query whose posts have all been used is asked again.
 */
export async function* olderPosts(
  db: Firestore,
  authorIds: readonly string[],
  before: number,
  cursor: Posted | null,
): AsyncGenerator<Chirp> {
  const groups = chunk(authorIds, MAX_IN_VALUES);
  const start = cursor && cursor.createdAt < before ? [new Date(cursor.createdAt), cursor.id] : [new Date(before)];
  const heads: { post: Chirp; rest: AsyncGenerator<Chirp, undefined> }[] = [];

  async function advance(rest: AsyncGenerator<Chirp, undefined>): Promise<void> {
    const { value: post } = await rest.next();
    if (post) heads.push({ post, rest });
  }

  const queries = groups.map((group) =>
    db
      .collection('chirps')
      .where('authorId', 'in', group)
      .where('isReply', '==', false)
      .where('status', '==', 'visible')
      .orderBy('createdAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .startAfter(...start),
  );
  await Promise.all(queries.map((query) => advance(oneByOne(query, Math.ceil(PAGE_SIZE / groups.length)))));
  for (;;) {
    const newest = heads.sort((a, b) => newestFirst(a.post, b.post)).shift();
    if (!newest) return;
    yield newest.post;
    await advance(newest.rest);
  }
}
