import { FieldPath, FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { PAGE_SIZE } from '@/domain/limits';
import { type HashtagCount, searchHashtagsSchema } from '@/domain/search/calls';
import { hashtagKey, hashtagPrefixes } from '@/domain/search/terms';
import { inPages, readQuery } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { readLens } from '@/functions/src/people/circle';

/** How many spellings of the very tag that was typed (#cafe, #café) go ahead of the longer tags. */
const MAX_EXACT = 5;

/** A tag as a document id or field name. A bare one could be `__name__`, which Firestore reserves. */
export const storedTag = (tag: string): string => `#${tag}`;

export function countHashtags(db: Firestore, tx: Transaction, tags: readonly string[], by: number): void {
  for (const tag of tags) {
    const fields = { tag, key: hashtagKey(tag), prefixes: hashtagPrefixes(tag), count: FieldValue.increment(by) };
    tx.set(db.collection('hashtags').doc(storedTag(tag)), fields, { merge: true });
  }
}

/** Forgets the tags that no visible Chirp carries any more. */
export async function sweepHashtags(db: Firestore): Promise<void> {
  for await (const page of inPages(db.collection('hashtags').where('count', '==', 0))) {
    await db.runTransaction(async (tx) => {
      const fresh = await tx.getAll(...page.map(({ ref }) => ref));
      fresh.filter((doc) => doc.get('count') === 0).forEach(({ ref }) => tx.delete(ref));
    });
  }
}

/** The tag that was typed, then those that begin with it, most used first. */
export const searchHashtags: Callable<'searchHashtags'> = {
  access: 'member',
  input: searchHashtagsSchema,
  async run(ctx, uid, { query, cursor }) {
    const key = hashtagKey(query);
    if (key === '') return { items: [], cursor: null };

    const hashtags = ctx.db.collection('hashtags').select('tag', 'count');
    const mostUsed = hashtags
      .where('prefixes', 'array-contains', key)
      .orderBy('count', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .limit(PAGE_SIZE);
    const [lens, exact, page] = await Promise.all([
      readLens(ctx, uid),
      readQuery<HashtagCount>(hashtags.where('key', '==', key).limit(MAX_EXACT)),
      readQuery<HashtagCount>(cursor ? mostUsed.startAfter(cursor.count, storedTag(cursor.tag)) : mostUsed),
    ]);

    const ahead = cursor ? [] : exact.sort((a, b) => b.count - a.count);
    const rest = page.filter(({ tag }) => !exact.some((other) => other.tag === tag));
    const items = [...ahead, ...rest]
      .filter(({ tag, count }) => count > 0 && lens({ text: `#${tag}` }))
      .map(({ tag, count }) => ({ tag, count }));
    return { items, cursor: page[PAGE_SIZE - 1] ?? null };
  },
};
