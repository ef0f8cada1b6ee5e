export type SqliteValue = string | number | null;

/** One open connection. */
export interface SqliteDriver {
  /** Returns each result row as an array of column values. */
  execute(sql: string, parameters: SqliteValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  open(fileName: string): Promise<SqliteDriver>;
  delete(fileName: string): Promise<void>;
}
