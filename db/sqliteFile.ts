import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { connect, type SqlValue } from './connection';
import type { DatabaseFile } from './localStore';

const FILE_NAME = 'wrenwire.db';

async function execute(sqlite: SQLiteDatabase, source: string, params: SqlValue[]): Promise<unknown[][]> {
  const statement = await sqlite.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<object>(params);
    return await result.getAllAsync();
  } finally {
    // A statement that failed fails here again, in vaguer words that would hide the cause.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

/** `load` gets SQLite running and takes hold of the file, without reading it. */
export function sqliteFile(): DatabaseFile & { load(): Promise<unknown> } {
  let current: SQLiteDatabase | undefined;
  const load = async (): Promise<SQLiteDatabase> => (current ??= await openDatabaseAsync(FILE_NAME));
  return {
    load,
    async open() {
      const sqlite = await load();
      return connect((source, params) => execute(sqlite, source, params));
    },
    async destroy() {
      const sqlite = current;
      current = undefined;
      await sqlite?.closeAsync();
      await deleteDatabaseAsync(FILE_NAME);
    },
  };
}
