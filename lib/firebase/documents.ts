import type { WhereFilterOp } from 'firebase/firestore';

export type Stop = () => void;

/** Stands for a Firestore timestamp in fields, filters and cursors. It is plain data, so the outbox can keep it. */
export interface StoredTime {
  storedTime: number | 'server';
}

export const SERVER_TIME: StoredTime = { storedTime: 'server' };

/** Times read from documents keep their microseconds as a fraction, so this gives back the exact timestamp. */
export function storedTime(ms: number): StoredTime {
  return { storedTime: ms };
}

/** The field name that stands for a document's id in filters and orders. */
export const DOCUMENT_ID = '__name__';

export interface QuerySpec {
  collection: string;
  where?: readonly (readonly [field: string, op: WhereFilterOp, value: unknown])[];
  orderBy?: readonly (readonly [field: string, direction: 'asc' | 'desc'])[];
  /** One value for each `orderBy` field. */
  startAfter?: readonly unknown[];
  limit?: number;
}

export type Fields = Record<string, unknown>;

/**
 * Firestore, as the app uses it. Documents come back with their `id` and with times in milliseconds.
 *
 * Only the server's answers count: nothing is read from the SDK's cache or left in its queue, so offline every call
 * rejects soon, and what must survive goes through the outbox. A request that the rules deny rejects with a `Refusal`.
 * A write that got no answer may still land, but never over a later one.
 */
export interface Documents {
  get<Doc>(path: string): Promise<Doc | null>;
  list<Doc>(query: QuerySpec): Promise<Doc[]>;
  /** After an error a listener starts again with backoff, unless the error is a `Refusal`. */
  watch<Doc>(path: string, onDoc: (doc: Doc | null) => void, onError?: (error: unknown) => void): Stop;
  watchList<Doc>(query: QuerySpec, onDocs: (docs: Doc[]) => void, onError?: (error: unknown) => void): Stop;
  /** For create-only documents. Finding it already there, after a lost acknowledgement, is success. */
  createOnce(path: string, fields: Fields): Promise<void>;
  /** Creates the document, or merges the fields into it. */
  merge(path: string, fields: Fields): Promise<void>;
  /** Merges the fields that `change` makes of the document, if any, as long as nothing else has written it meanwhile. */
  revise<Doc>(path: string, change: (doc: Doc | null) => Fields | null): Promise<void>;
  /** Updates existing documents, by path, in one commit. */
  update(fieldsByPath: Record<string, Fields>): Promise<void>;
  remove(path: string): Promise<void>;
  /** Opens the listeners' stream anew. On phones it can die unnoticed in the background. */
  reconnect(): Promise<void>;
}
