export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional `?` parameters and returns its rows. */
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Database {
  /** Opens the app's SQLite file, creating it if it is missing. Callers serialize all access. */
  open(): Promise<SqlExecutor>;
}
