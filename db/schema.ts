import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RefusalReason } from '@/domain/refusal';

/** What the person has done that the server has not yet taken. `seq` keeps the order. */
export const outbox = sqliteTable('outbox', {
  seq: integer('seq').primaryKey({ autoIncrement: true }),
  id: text('id').notNull().unique(),
  lane: text('lane').notNull(),
  kind: text('kind').notNull(),
  payload: text('payload', { mode: 'json' }).notNull(),
  state: text('state', { enum: ['sending', 'failed', 'refused'] }).notNull(),
  failures: integer('failures').notNull(),
  refusal: text('refusal', { mode: 'json' }).$type<RefusalReason>(),
  queuedAt: integer('queued_at').notNull(),
});

/** Copies of server lists, to show offline: the feed, and each chat's newest messages. */
export const savedItems = sqliteTable(
  'saved_items',
  {
    list: text('list').notNull(),
    position: integer('position').notNull(),
    body: text('body', { mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.list, table.position] })],
);

/** Single values: whose data this is, their account, drafts and choices. */
export const savedValues = sqliteTable('saved_values', {
  key: text('key').primaryKey(),
  body: text('body', { mode: 'json' }).notNull(),
});
