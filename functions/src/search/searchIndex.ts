import { isDeepStrictEqual } from 'node:util';

import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';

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
  /** Adds writes to the transaction that replaces an entry, which happens once for each real change. */
  alongside?(ctx: ServerContext, tx: Transaction, was: Stored | null, is: Stored | null): void;
}

export function entryFor(sourceId: string, rank: string, terms: readonly string[]): Entry {
  return { id: `${rank}_${sourceId}`, sourceId, terms: Object.fromEntries(terms.map((term) => [term, true])) };
}

export const storedFields = ({ id, ...fields }: Entry): object => fields;

/** Makes the entry at one id what the source now calls for: there and up to date, or gone. */
function reconcile<Source, Stored extends Entry>(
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
    index.alongside?.(ctx, tx, was, is);
  });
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
