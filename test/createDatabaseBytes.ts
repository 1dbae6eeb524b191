import BetterSqlite from 'better-sqlite3';

/** Returns the content of an empty SQLite file with `schemaVersion`. */
export function createDatabaseBytes(schemaVersion) {
  const sqlite = new BetterSqlite(':memory:');
  sqlite.pragma(`user_version = ${schemaVersion}`);
  return sqlite.serialize();
}
