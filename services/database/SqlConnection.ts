export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement; resolves to the number of rows that it changed. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  /** Runs one query; resolves to its rows. */
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One raw SQLite connection. Application code uses Database instead. */
export interface SqlConnection extends SqlExecutor {
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
