import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { connect } from '@/db/connection';
import type { DatabaseFile } from '@/db/localStore';

export interface MemoryDatabase extends DatabaseFile {
  /** While set, every statement fails with this message, as SQLite's does on a full disk or a damaged file. */
  fault: string | null;
}

/** Real SQLite, in memory. Opening it again is a restart: the data is still there. */
export function memoryDatabase(): MemoryDatabase {
  let sqlite: SqlJsDatabase | undefined;
  const file: MemoryDatabase = {
    fault: null,
    async open() {
      const { Database } = await initSqlJs();
      const opened = (sqlite ??= new Database());
      return connect(async (statement, params) => {
        if (file.fault) throw new Error(file.fault);
        return opened.exec(statement, params)[0]?.values ?? [];
      });
    },
    async destroy() {
      sqlite = undefined;
      file.fault = null;
    },
  };
  return file;
}
