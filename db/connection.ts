import { sql } from 'drizzle-orm/sql/sql';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import bundled from '@/drizzle/migrations';

export type Database = SqliteRemoteDatabase;
export type SqlValue = string | number | null;

/** Runs one statement, and resolves to its rows as arrays of values. */
export type Execute = (statement: string, params: SqlValue[]) => Promise<unknown[][]>;

const scripts: Record<string, string> = bundled.migrations;

/** SQLite's `user_version` counts the migrations applied. Each one commits together with its count. */
async function migrate(db: Database): Promise<void> {
  const [[applied = 0] = []] = await db.values<[number]>(sql`PRAGMA user_version`);
  for (const [index, script] of [...Object.values(scripts).entries()].slice(applied)) {
    await db.transaction(async (tx) => {
      for (const statement of script.split('--> statement-breakpoint')) await tx.run(sql.raw(statement));
      await tx.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
}

/** Drizzle's own Expo driver is synchronous, which a browser cannot be, so both platforms use its proxy driver. */
export async function connect(execute: Execute): Promise<Database> {
  const db = drizzle(async (statement, params: SqlValue[]) => ({ rows: await execute(statement, params) }));
  await migrate(db);
  return db;
}
