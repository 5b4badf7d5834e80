import { eq } from 'drizzle-orm/sql/expressions/conditions';

import type { Database } from './connection';
import { outbox, savedItems, savedValues } from './schema';

export type OutboxRow = Omit<typeof outbox.$inferSelect, 'seq'>;

export interface DatabaseFile {
  open(): Promise<Database>;
  destroy(): Promise<void>;
  /** For a file that browser tabs share: it has passed to this one, or another has asked for it to be wiped. */
  watch?(listeners: { onAvailable(): void; onWipeDue(): void }): void;
}

/**
 * The device's storage. Calls take effect in the order they were made, and none rejects: the app must stay usable when
 * the disk is full or another browser tab holds the database. Reads then find nothing, and writes resolve to false.
 */
export interface LocalStore {
  /** Says whose data is kept from now on, first wiping anyone else's. */
  claim(ownerId: string): Promise<boolean>;
  /** Deletes everything, and keeps nothing more until the next claim. */
  wipe(): Promise<boolean>;
  readValue<Value>(key: string): Promise<Value | null>;
  /** Null removes the value. */
  writeValue(key: string, value: unknown): Promise<boolean>;
  readList<Item>(list: string): Promise<Item[]>;
  /** Replaces the list; an empty one removes it. */
  writeList(list: string, items: readonly unknown[]): Promise<boolean>;
  clearLists(): Promise<boolean>;
  readOutbox(): Promise<OutboxRow[]>;
  /** Adds a row at the end, or updates it in its place. */
  writeOutbox(row: OutboxRow): Promise<boolean>;
  removeOutbox(id: string): Promise<boolean>;
}

const OWNER_KEY = 'owner';

function isCorruption(error: unknown): boolean {
  // SQLite keeps no checksums, so damage inside a row shows only as JSON that cannot be parsed.
  if (error instanceof SyntaxError) return true;
  return error instanceof Error && (/malformed|not a database/i.test(error.message) || isCorruption(error.cause));
}

async function valueOf<Value>(db: Database, key: string): Promise<Value | null> {
  const [row] = await db.select().from(savedValues).where(eq(savedValues.key, key));
  return row ? (row.body as Value) : null;
}

async function emptyTables(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    for (const table of [outbox, savedItems, savedValues]) await tx.delete(table);
  });
}

/**
 * `onReset` is told when a corrupt file had to be replaced by an empty one, and `onAvailable` when a file that was out
 * of reach at the start no longer is.
 */
export function createLocalStore(file: DatabaseFile, onReset: () => void, onAvailable?: () => void): LocalStore {
  let database: Database | null = null;
  let queue: Promise<unknown> = Promise.resolve();
  /** Undefined until the first claim, and null after a wipe. */
  let owner: string | null | undefined;
  let ownerIsChecked = false;

  function destroyFile(): Promise<void> {
    database = null;
    ownerIsChecked = false;
    return file.destroy();
  }

  /** Rejects until the file is known to be the owner's, so a claim that failed shows them nothing of anyone else's. */
  async function connection(): Promise<Database> {
    if (owner === null) throw new Error('Nothing is kept between a wipe and the next claim.');
    database ??= await file.open();
    if (owner === undefined || ownerIsChecked) return database;

    const lastOwner = await valueOf(database, OWNER_KEY);
    if (lastOwner !== owner) {
      await (lastOwner === null ? emptyTables(database) : destroyFile());
      database ??= await file.open();
      await database.insert(savedValues).values({ key: OWNER_KEY, body: owner });
    }
    ownerIsChecked = true;
    return database;
  }

  // One at a time, since all statements share one connection and so would share a transaction.
  function inTurn<Result>(work: () => Promise<Result>, fallback: Result): Promise<Result> {
    const result = queue.then(work).catch(() => fallback);
    queue = result;
    return result;
  }

  const run = <Result>(work: (db: Database) => Promise<Result>, fallback: Result): Promise<Result> =>
    inTurn(async () => {
      try {
        return await work(await connection());
      } catch (error) {
        // Drizzle's own message quotes the statement's values, which are people's words, so only its cause is read.
        if (!isCorruption(error instanceof Error ? (error.cause ?? error) : error)) throw error;
        await destroyFile();
        onReset();
        return work(await connection());
      }
    }, fallback);

  // Deleting rows would leave their bytes in the file, and needs room that a full disk doesn't have.
  const wipe = (): Promise<boolean> =>
    inTurn(async () => {
      owner = null;
      await destroyFile();
      return true;
    }, false);

  file.watch?.({ onAvailable: () => onAvailable?.(), onWipeDue: () => void wipe() });

  const write = (work: (db: Database) => PromiseLike<unknown>): Promise<boolean> =>
    run(async (db) => {
      await work(db);
      return true;
    }, false);

  return {
    claim(ownerId) {
      queue = queue.then(() => {
        owner = ownerId;
        ownerIsChecked = false;
      });
      return run(async () => true, false);
    },
    wipe,

    readValue: <Value>(key: string) => run((db) => valueOf<Value>(db, key), null),
    writeValue: (key, body) =>
      write((db) =>
        body === null
          ? db.delete(savedValues).where(eq(savedValues.key, key))
          : db.insert(savedValues).values({ key, body }).onConflictDoUpdate({ target: savedValues.key, set: { body } }),
      ),

    readList: <Item>(list: string) =>
      run(async (db) => {
        const rows = await db.select().from(savedItems).where(eq(savedItems.list, list)).orderBy(savedItems.position);
        return rows.map(({ body }) => body as Item);
      }, []),
    writeList: (list, items) =>
      write((db) =>
        db.transaction(async (tx) => {
          await tx.delete(savedItems).where(eq(savedItems.list, list));
          if (items.length > 0)
            await tx.insert(savedItems).values(items.map((body, position) => ({ list, position, body })));
        }),
      ),
    clearLists: () => write((db) => db.delete(savedItems)),

    readOutbox: () =>
      run(async (db) => (await db.select().from(outbox).orderBy(outbox.seq)).map(({ seq, ...row }) => row), []),
    writeOutbox: (row) =>
      write((db) => db.insert(outbox).values(row).onConflictDoUpdate({ target: outbox.id, set: row })),
    removeOutbox: (id) => write((db) => db.delete(outbox).where(eq(outbox.id, id))),
  };
}
