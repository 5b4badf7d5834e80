import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  disableNetwork,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type Transaction,
  where,
} from 'firebase/firestore';

import { Refusal } from '@/domain/refusal';
import { fromStored, timestampParts } from '@/domain/stored';

import type { Documents, Fields, QuerySpec, StoredTime } from './documents';
import { keepListening } from './keepListening';
import { REQUEST_TIMEOUT_MS, withTimeout } from './timeout';

// Without this, a listener is not told when a result from the cache is confirmed by the server.
const WITH_METADATA = { includeMetadataChanges: true };

function encode(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(encode);
  if (!('storedTime' in value)) return encodeFields(value as Fields);
  const { storedTime } = value as StoredTime;
  return storedTime === 'server' ? serverTimestamp() : new Timestamp(...timestampParts(storedTime));
}

function encodeFields(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, encode(value)]));
}

function toQuery(db: Firestore, spec: QuerySpec): Query {
  return query(
    collection(db, spec.collection),
    ...(spec.where ?? []).map(([field, op, value]) => where(field, op, encode(value))),
    ...(spec.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(spec.startAfter ? [startAfter(...spec.startAfter.map(encode))] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

function toDoc<Doc>(snapshot: DocumentSnapshot): Doc | null {
  return snapshot.exists() ? fromStored<Doc>(snapshot) : null;
}

function translate(error: unknown): unknown {
  const { code } = error as { code?: string };
  if (code === 'permission-denied') return new Refusal(code, 'That isn’t available to you.');
  if (code === 'not-found') return new Refusal(code, 'That no longer exists.');
  return error;
}

export function createFirestoreDocuments(app: FirebaseApp, timeoutMs = REQUEST_TIMEOUT_MS): Documents {
  const db = getFirestore(app);
  let connected = Promise.resolve();

  async function request<Result>(send: () => Promise<Result>): Promise<Result> {
    try {
      return await withTimeout(connected.then(send), timeoutMs);
    } catch (error) {
      throw translate(error);
    }
  }

  // `setDoc` never settles offline, and lands later out of order. A transaction with no read is one commit that fails.
  function commit(write: (tx: Transaction) => void): Promise<void> {
    // The SDK sends one commit at a time. One that timed out behind a stalled one must not go out after all.
    let wanted = true;
    async function writeIfWanted(tx: Transaction): Promise<void> {
      if (!wanted) throw new Error('The write was given up on.');
      write(tx);
    }
    return request(() => runTransaction(db, writeIfWanted, { maxAttempts: 1 })).finally(() => (wanted = false));
  }

  const documents: Documents = {
    get: async (path) => toDoc(await request(() => getDocFromServer(doc(db, path)))),

    list: async <Doc>(spec: QuerySpec) =>
      (await request(() => getDocsFromServer(toQuery(db, spec)))).docs.map(fromStored<Doc>),

    watch: (path, onDoc, onError) =>
      keepListening(
        (emit, fail) =>
          onSnapshot(doc(db, path), WITH_METADATA, {
            next: (snapshot) => snapshot.metadata.fromCache || emit(toDoc(snapshot)),
            error: (error) => fail(translate(error)),
          }),
        onDoc,
        onError,
      ),

    watchList: (spec, onDocs, onError) =>
      keepListening(
        (emit, fail) =>
          onSnapshot(toQuery(db, spec), WITH_METADATA, {
            next: ({ metadata, docs }) => metadata.fromCache || emit(docs.map((snapshot) => fromStored(snapshot))),
            error: (error) => fail(translate(error)),
          }),
        onDocs,
        onError,
      ),

    async createOnce(path, fields) {
      try {
        await commit((tx) => tx.set(doc(db, path), encodeFields(fields)));
      } catch (error) {
        // To a create-only rule, a repeat looks like an update.
        if (!(error instanceof Refusal && (await documents.get(path)))) throw error;
      }
    },

    merge: (path, fields) => commit((tx) => tx.set(doc(db, path), encodeFields(fields), { merge: true })),

    update: (fieldsByPath) =>
      commit((tx) => {
        for (const [path, fields] of Object.entries(fieldsByPath)) tx.update(doc(db, path), encodeFields(fields));
      }),

    remove: (path) => commit((tx) => tx.delete(doc(db, path))),

    reconnect() {
      connected = connected.then(() => disableNetwork(db)).then(() => enableNetwork(db));
      return connected;
    },
  };
  return documents;
}
