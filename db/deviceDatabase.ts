import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { connect } from './connection';
import type { DatabaseFile } from './localStore';

const FILE_NAME = 'wrenwire.db';

export function deviceDatabase(): DatabaseFile {
  let current: SQLiteDatabase | undefined;
  return {
    async open() {
      const sqlite = await openDatabaseAsync(FILE_NAME);
      current = sqlite;
      return connect(async (source, params) => {
        const statement = await sqlite.prepareAsync(source);
        try {
          const result = await statement.executeForRawResultAsync<object>(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      });
    },
    async destroy() {
      await current?.closeAsync();
      await deleteDatabaseAsync(FILE_NAME);
    },
  };
}
