export interface Migration {
  version: number;
  statements: string[];
}

/** In ascending order. Each migration runs once, in its own transaction. */
export const MIGRATIONS: Migration[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE outbox_items (
        sequence_number INTEGER PRIMARY KEY,
        user_id TEXT NOT NULL,
        id TEXT NOT NULL,
        kind TEXT NOT NULL,
        ordering_key TEXT NOT NULL,
        payload TEXT NOT NULL,
        created_at TEXT NOT NULL,
        refusal TEXT,
        UNIQUE (user_id, id)
      )`,
    ],
  },
  {
    version: 2,
    statements: [
      `CREATE TABLE cached_queries (
        user_id TEXT NOT NULL,
        query_hash TEXT NOT NULL,
        query TEXT NOT NULL,
        app_version TEXT NOT NULL,
        PRIMARY KEY (user_id, query_hash)
      )`,
    ],
  },
  {
    version: 3,
    statements: [
      `CREATE TABLE form_snapshots (
        user_id TEXT NOT NULL,
        form_key TEXT NOT NULL,
        form_values TEXT NOT NULL,
        PRIMARY KEY (user_id, form_key)
      )`,
    ],
  },
  {
    version: 4,
    statements: [
      `CREATE TABLE message_histories (
        user_id TEXT NOT NULL,
        chat_key TEXT NOT NULL,
        history TEXT NOT NULL,
        PRIMARY KEY (user_id, chat_key)
      )`,
    ],
  },
  {
    version: 5,
    statements: [
      `CREATE TABLE input_owners (
        user_id TEXT PRIMARY KEY,
        phone TEXT NOT NULL
      )`,
    ],
  },
];
