import { readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { openDatabase } from '@/services/database/openDatabase';

import { FakeDatabaseFile } from './fakes/FakeDatabaseFile';

const SCHEMA_1_BYTES = readFileSync(
  path.join(__dirname, 'fixtures/release-1.0.0/zerobeat.db'),
);

/** Returns the version, the schema and every row of a database file. */
function dumpDatabase(bytes) {
  const sqlite = new Sqlite(Buffer.from(bytes));
  const objects = sqlite
    .prepare('SELECT type, name, sql FROM sqlite_schema')
    .all();
  return {
    version: sqlite.pragma('user_version', { simple: true }),
    objects,
    rows: objects
      .filter(({ type }) => type === 'table')
      .map(({ name }) => sqlite.prepare(`SELECT * FROM ${name}`).all()),
  };
}

async function countMigrationStatements() {
  const file = new FakeDatabaseFile(SCHEMA_1_BYTES);
  file.onStatement = jest.fn();
  await openDatabase(() => file.openConnection());
  return file.onStatement.mock.calls.length;
}

/** Resolves to the file's bytes after a kill before statement `killIndex`. */
function killMigration(killIndex) {
  const file = new FakeDatabaseFile(SCHEMA_1_BYTES);
  let statementIndex = 0;
  return new Promise((resolve) => {
    file.onStatement = () => {
      if (statementIndex++ === killIndex) {
        file.kill();
        resolve(file.bytes);
      }
    };
    openDatabase(() => file.openConnection());
  });
}

test('a migration that is killed at any statement changes nothing', async () => {
  const statementCount = await countMigrationStatements();

  for (let killIndex = 0; killIndex < statementCount; killIndex++) {
    expect(dumpDatabase(await killMigration(killIndex))).toEqual(
      dumpDatabase(SCHEMA_1_BYTES),
    );
  }
});

test('a migration that meets a full disk changes nothing', async () => {
  const file = new FakeDatabaseFile(SCHEMA_1_BYTES);
  async function openFullConnection() {
    const connection = await file.openConnection();
    // SQLite raises the limit to the present size, so the file cannot grow.
    await connection.runScript('PRAGMA max_page_count = 1');
    return connection;
  }

  await expect(openDatabase(openFullConnection)).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });

  expect(dumpDatabase(file.bytes)).toEqual(dumpDatabase(SCHEMA_1_BYTES));
});
