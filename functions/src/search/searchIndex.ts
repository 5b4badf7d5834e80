import { isDeepStrictEqual } from 'node:util';

import { FieldPath, type Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import type { SearchRequest } from '@/domain/search/calls';
import { queryTerms } from '@/domain/search/terms';
import { readDoc, readQuery } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';

/** What an index holds of one document. */
export interface Entry {
  /** Results come in the order of this id, so it starts with the entry's rank. */
  id: string;
  sourceId: string;
  /**
   * A map, not a list: Firestore takes one `array-contains` in a query, but intersects any number of equality filters
   * by itself, in id order. A search for several words therefore reads only the entries that have them all.
   */
  terms: Record<string, true>;
}

export interface SearchIndex<Source, Stored extends Entry = Entry> {
  collection: string;
  sourceCollection: string;
  /** Null for what must not be found. */
  entryOf(source: Source): Stored | null;
  /** Moves counters in the transaction that adds an entry (by 1) or removes it (by -1), so once for each real change. */
  count?(ctx: ServerContext, tx: Transaction, entry: Stored, by: number): void;
  /** The same, for counts in a document that can fill up. The entry is then stored without them. */
  countIfRoom?(ctx: ServerContext, tx: Transaction, entry: Stored, by: number): void;
}

export function entryFor(sourceId: string, rank: string, terms: readonly string[]): Entry {
  return { id: `${rank}_${sourceId}`, sourceId, terms: Object.fromEntries(terms.map((term) => [term, true])) };
}

export const storedFields = ({ id, ...fields }: Entry): object => fields;

/** Makes the entry at one id what the source now calls for: there and up to date, or gone. */
function replaceEntry<Source, Stored extends Entry>(
  ctx: ServerContext,
  index: SearchIndex<Source, Stored>,
  { id, sourceId }: Entry,
): Promise<void> {
  const ref = ctx.db.collection(index.collection).doc(id);
  return ctx.db.runTransaction(async (tx) => {
    const [source, was] = await Promise.all([
      readDoc<Source>(ctx.db, `${index.sourceCollection}/${sourceId}`, tx),
      readDoc<Stored>(ctx.db, ref.path, tx),
    ]);
    const current = source ? index.entryOf(source) : null;
    const is = current?.id === id ? current : null;
    if (isDeepStrictEqual(was, is)) return;

    if (is) tx.set(ref, storedFields(is));
    else tx.delete(ref);
    for (const count of [index.count, index.countIfRoom]) {
      if (was) count?.(ctx, tx, was, -1);
      if (is) count?.(ctx, tx, is, 1);
    }
  });
}

async function reconcile<Source, Stored extends Entry>(
  ctx: ServerContext,
  index: SearchIndex<Source, Stored>,
  entry: Entry,
): Promise<void> {
  try {
    await replaceEntry(ctx, index, entry);
  } catch (error) {
    // This is how Firestore refuses to grow a document past 1 MiB, and it would refuse every retry too.
    if (!index.countIfRoom || (error as { code?: number }).code !== GrpcStatus.INVALID_ARGUMENT) throw error;
    warn('A count had no room, and was left out.', String(error));
    await replaceEntry(ctx, { ...index, countIfRoom: undefined }, entry);
  }
}

/** Keeps an index in step with its source. A write that leaves the entry as it was, such as a like, costs nothing. */
export function indexing<Source, Stored extends Entry>(index: SearchIndex<Source, Stored>): Trigger<Source> {
  return {
    collection: index.sourceCollection,
    async run(ctx, { before, after }) {
      const [was, is] = [before, after].map((source) => (source ? index.entryOf(source) : null));
      if (isDeepStrictEqual(was, is)) return;
      // Every id that an entry has ever had is named by some event, so the order of their arrival doesn't matter.
      if (is) await reconcile(ctx, index, is);
      if (was && was.id !== is?.id) await reconcile(ctx, index, was);
    },
  };
}

/** The next `limit` entries that have every term of the query. */
export async function findEntries<Source, Stored extends Entry>(
  db: Firestore,
  index: SearchIndex<Source, Stored>,
  { query, cursor }: SearchRequest,
  limit: number,
): Promise<{ entries: Stored[]; cursor: string | null }> {
  const terms = queryTerms(query);
  if (terms.length === 0) return { entries: [], cursor: null };

  const matching = terms.reduce(
    (narrowed, term) => narrowed.where(new FieldPath('terms', term), '==', true),
    db.collection(index.collection).orderBy(FieldPath.documentId()).limit(limit),
  );
  const entries = await readQuery<Stored>(cursor ? matching.startAfter(cursor) : matching);
  return { entries, cursor: entries[limit - 1]?.id ?? null };
}
