import BetterSqlite from 'better-sqlite3';

import { createNodeSqlConnection } from '@/scripts/node/createNodeSqlConnection';

/** A real SQLite database held in memory, with injectable faults. */
export class FakeDatabaseFile {
  /** Makes every INSERT and UPDATE fail. */
  isDiskFull = false;
  /** Called with each SQL text before it runs; may throw or kill the app. */
  onStatement = (sql) => {};
  #sqlite = null;
  #isKilled = false;

  /** `bytes` is the content of the database file, or null for no file. */
  constructor(public bytes = null) {}

  async openConnection() {
    this.#sqlite = new BetterSqlite(
      this.bytes ? Buffer.from(this.bytes) : ':memory:',
    );
    const connection = createNodeSqlConnection(this.#sqlite);
    return {
      run: this.#injectFaults(connection.run),
      getRows: this.#injectFaults(connection.getRows),
      runScript: this.#injectFaults(connection.runScript),
      close: async () => this.#closeSqlite(),
    };
  }

  /** Keeps only committed data in `bytes`. Later statements never settle. */
  kill() {
    this.#isKilled = true;
    if (this.#sqlite?.open) {
      this.#closeSqlite();
    }
  }

  #closeSqlite() {
    if (this.#sqlite.inTransaction) {
      this.#sqlite.exec('ROLLBACK');
    }
    this.bytes = this.#sqlite.serialize();
    this.#sqlite.close();
  }

  #injectFaults(runStatement) {
    return async (sql, parameters) => {
      this.onStatement(sql);
      if (this.#isKilled) {
        return new Promise(() => {});
      }
      if (this.isDiskFull && /^\s*(INSERT|UPDATE)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      return runStatement(sql, parameters);
    };
  }
}
