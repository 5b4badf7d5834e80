import type { Auth } from 'firebase/auth';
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
import { createFence, fencePath, needsFence } from './writeFence';

// Without this, a listener is not told when a result from the cache is confirmed by the server.
const WITH_METADATA = { includeMetadataChanges: true };

/** How often a commit is made again because what it had read changed under it. */
const MAX_CONFLICTS = 3;

/** Ends a transaction that has only read, for which the SDK would otherwise still send a commit. */
const NOTHING_TO_WRITE = new Error('There is nothing to write.');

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

function isConflict(error: unknown): boolean {
  return ['failed-precondition', 'already-exists', 'aborted'].includes((error as { code?: string }).code ?? '');
}

export function createFirestoreDocuments(auth: Auth, timeoutMs = REQUEST_TIMEOUT_MS): Documents {
  const db = getFirestore(auth.app);
  let connected = Promise.resolve();

  async function request<Result>(send: () => Promise<Result>): Promise<Result> {
    try {
      return await withTimeout(connected.then(send), timeoutMs);
    } catch (error) {
      throw translate(error);
    }
  }

  /**
   * `setDoc` never settles offline, and lands later out of order; a transaction is one commit that fails. Firestore takes
   * it only if the document at `readPath` is still as it was read.
   */
  function transact(
    readPath: string | null,
    write: (tx: Transaction, read: DocumentSnapshot | null) => void,
  ): Promise<void> {
    // The SDK sends one commit at a time. One that timed out behind a stalled one must not go out after all.
    let wanted = true;
    async function writeIfWanted(tx: Transaction): Promise<void> {
      const read = readPath === null ? null : await tx.get(doc(db, readPath));
      if (!wanted) throw new Error('The write was given up on.');
      write(tx, read);
    }
    // The SDK's own retries would also repeat a commit that got no answer, and so hide it from the fence.
    const send = (conflicts = 0): Promise<void> =>
      runTransaction(db, writeIfWanted, { maxAttempts: 1 }).catch((error: unknown) => {
        if (isConflict(error) && conflicts < MAX_CONFLICTS) return send(conflicts + 1);
        throw error;
      });
    return request(() => send()).finally(() => (wanted = false));
  }

  const fenced = createFence((uid) =>
    transact(null, (tx) => tx.set(doc(db, fencePath(uid)), { movedAt: serverTimestamp() })),
  );

  async function commit(paths: string[], write: (tx: Transaction) => void): Promise<void> {
    if (!paths.some(needsFence)) return transact(null, write);
    // The outbox starts from the saved account, which can be before the session is restored.
    await request(() => auth.authStateReady());
    const uid = auth.currentUser?.uid;
    return uid ? fenced(uid, () => transact(fencePath(uid), write)) : transact(null, write);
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
        await commit([path], (tx) => tx.set(doc(db, path), encodeFields(fields)));
      } catch (error) {
        // To a create-only rule, a repeat looks like an update.
        if (!(error instanceof Refusal && (await documents.get(path)))) throw error;
      }
    },

    merge: (path, fields) => commit([path], (tx) => tx.set(doc(db, path), encodeFields(fields), { merge: true })),

    revise: (path, change) =>
      transact(path, (tx, read) => {
        const fields = change(read && toDoc(read));
        if (!fields) throw NOTHING_TO_WRITE;
        tx.set(doc(db, path), encodeFields(fields), { merge: true });
      }).catch((error: unknown) => {
        if (error !== NOTHING_TO_WRITE) throw error;
      }),

    update: (fieldsByPath) =>
      commit(Object.keys(fieldsByPath), (tx) => {
        for (const [path, fields] of Object.entries(fieldsByPath)) tx.update(doc(db, path), encodeFields(fields));
      }),

    remove: (path) => commit([path], (tx) => tx.delete(doc(db, path))),

    reconnect() {
      connected = connected.then(() => disableNetwork(db)).then(() => enableNetwork(db));
      return connected;
    },
  };
  return documents;
}
