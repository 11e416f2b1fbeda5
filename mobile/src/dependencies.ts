/** Small secrets, encrypted at rest. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqlValue = string | number | null;

/** Runs one SQLite statement and returns its rows, each as an array of column values. */
export type SqlExecutor = (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;

export interface PdfDocument {
  html: string;
  fileName: string;
  /** The page margin on iOS. Android reads it from the `@page` rule in `html`. */
  marginPt: number;
}

/** The settings and device services that an entry point hands to the app. */
export interface Dependencies {
  apiUrl: string;
  secureStorage: SecureStorage;
  executeSql: SqlExecutor;
  /** Renders the document on A4 pages and opens the share sheet. */
  sharePdf: (document: PdfDocument) => Promise<void>;
}
