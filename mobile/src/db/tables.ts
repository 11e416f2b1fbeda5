import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Keys and constraints are declared in migrations.ts. These definitions only type the queries.

export const outboxItems = sqliteTable('outbox_items', {
  sequenceNumber: integer('sequence_number').primaryKey(),
  userId: text('user_id').notNull(),
  id: text('id').notNull(),
  kind: text('kind').notNull(),
  orderingKey: text('ordering_key').notNull(),
  payload: text('payload', { mode: 'json' }).notNull(),
  createdAt: text('created_at').notNull(),
  refusal: text('refusal', { mode: 'json' }),
});

export const cachedQueries = sqliteTable('cached_queries', {
  userId: text('user_id').notNull(),
  queryHash: text('query_hash').notNull(),
  query: text('query', { mode: 'json' }).notNull(),
  appVersion: text('app_version').notNull(),
});

export const formSnapshots = sqliteTable('form_snapshots', {
  userId: text('user_id').notNull(),
  formKey: text('form_key').notNull(),
  formValues: text('form_values', { mode: 'json' }).notNull(),
});

export const messageHistories = sqliteTable('message_histories', {
  userId: text('user_id').notNull(),
  chatKey: text('chat_key').notNull(),
  history: text('history', { mode: 'json' }).notNull(),
});

/** The users whose session expired while they had unsent input. */
export const inputOwners = sqliteTable('input_owners', {
  userId: text('user_id').notNull(),
  phone: text('phone').notNull(),
});

/** Copies of server data. They are erased when a session ends for any reason. */
export const CACHE_TABLES = [cachedQueries, messageHistories];

/** Input that exists only on this device. It outlives an expired session, but not a sign-out. */
export const UNSENT_INPUT_TABLES = [outboxItems, formSnapshots, inputOwners];
