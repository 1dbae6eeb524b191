import type BetterSqlite from 'better-sqlite3';

import type {
  SqlConnection,
  SqlValue,
} from '@/services/database/SqlConnection';

const MAX_CACHED_STATEMENTS = 64;

/** Real SQLite on Node, with the defaults of the phone's build. */
export function createNodeSqlConnection(
  sqlite: BetterSqlite.Database,
): SqlConnection {
  sqlite.pragma('foreign_keys = OFF');
  sqlite.pragma('temp_store = MEMORY');
  const statements = new Map<string, BetterSqlite.Statement<[SqlValue[]]>>();

  // better-sqlite3 cannot finalize a statement, and is meant to reuse them.
  function getStatement(sql: string) {
    if (statements.size === MAX_CACHED_STATEMENTS) {
      statements.clear();
    }
    const statement = statements.get(sql) ?? sqlite.prepare<[SqlValue[]]>(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    run: async (sql, parameters = []) =>
      getStatement(sql).run(parameters).changes,
    getRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      getStatement(sql).all(parameters) as Row[],
    async runScript(sql) {
      sqlite.exec(sql);
    },
    async close() {
      sqlite.close();
    },
  };
}
