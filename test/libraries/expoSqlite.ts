// A mock of expo-sqlite's asynchronous API on an in-memory SQLite database.
import Sqlite from 'better-sqlite3';

const cachedConnections = new Map();

export async function openDatabaseAsync(name, { useNewConnection } = {}) {
  if (useNewConnection || !cachedConnections.has(name)) {
    cachedConnections.set(name, new Sqlite(':memory:'));
  }
  const sqlite = cachedConnections.get(name);
  // Like the library, binds an explicit `undefined` as one null parameter.
  const bindStatement = (sql, parameters) =>
    sqlite.prepare(sql).bind(parameters.flat().map((value) => value ?? null));

  return {
    runAsync: async (sql, ...parameters) =>
      bindStatement(sql, parameters).run(),
    getAllAsync: async (sql, ...parameters) =>
      bindStatement(sql, parameters).all(),
    execAsync: async (sql) => void sqlite.exec(sql),
    closeAsync: async () => void sqlite.close(),
  };
}
