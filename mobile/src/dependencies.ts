/** Small secrets, encrypted at rest. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqlValue = string | number | null;

/** Runs one SQLite statement and returns its rows, each as an array of column values. */
export type SqlExecutor = (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;

/** The settings and device services that an entry point hands to the app. */
export interface Dependencies {
  apiUrl: string;
  secureStorage: SecureStorage;
  executeSql: SqlExecutor;
}
