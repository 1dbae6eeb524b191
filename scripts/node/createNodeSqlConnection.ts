import type BetterSqlite from 'better-sqlite3';

import type {
  SqlConnection,
  SqlValue,
} from '@/services/database/SqlConnection';

/** Real SQLite on Node, with the defaults of the phone's build. */
export function createNodeSqlConnection(
  sqlite: BetterSqlite.Database,
): SqlConnection {
  sqlite.pragma('foreign_keys = OFF');
  sqlite.pragma('temp_store = MEMORY');
  return {
    run: async (sql, parameters = []) =>
      sqlite.prepare(sql).run(parameters).changes,
    getRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      sqlite.prepare<[SqlValue[]], Row>(sql).all(parameters),
    async runScript(sql) {
      sqlite.exec(sql);
    },
    async close() {
      sqlite.close();
    },
  };
}
