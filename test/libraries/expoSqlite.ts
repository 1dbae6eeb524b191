// A mock of expo-sqlite's asynchronous API on an in-memory SQLite database.
import Sqlite from 'better-sqlite3';

const cachedConnections = new Map();

export const sqliteDisk = { isFull: false };

export async function openDatabaseAsync(name, { useNewConnection } = {}) {
  if (useNewConnection || !cachedConnections.has(name)) {
    const connection = new Sqlite(':memory:');
    connection.pragma('foreign_keys = OFF');
    cachedConnections.set(name, connection);
  }
  const sqlite = cachedConnections.get(name);

  function bindStatement(sql, parameters) {
    const statement = sqlite.prepare(sql);
    if (sqliteDisk.isFull && !statement.readonly) {
      // SQLITE_FULL can roll the whole transaction back.
      if (sqlite.inTransaction) {
        sqlite.exec('ROLLBACK');
      }
      throw new Error('Error code 13: database or disk is full');
    }
    // Like the library, binds an explicit `undefined` as one null parameter.
    return statement.bind(parameters.flat().map((value) => value ?? null));
  }

  return {
    runAsync: async (sql, ...parameters) =>
      bindStatement(sql, parameters).run(),
    getAllAsync: async (sql, ...parameters) =>
      bindStatement(sql, parameters).all(),
    execAsync: async (sql) => void sqlite.exec(sql),
    closeAsync: async () => void sqlite.close(),
  };
}
