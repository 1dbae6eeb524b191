import { FakeDatabaseFile } from '@/test/fakes/FakeDatabaseFile';
import { createDatabaseBytes } from '@/test/createDatabaseBytes';

import { NewerSchemaError, openDatabase } from './openDatabase';
import { MIGRATIONS } from './schema/migrations';

function openFile(file) {
  return openDatabase(() => file.openConnection());
}

test('a new database gets the current schema version', async () => {
  const database = await openFile(new FakeDatabaseFile());

  expect(await database.getRows('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('foreign keys are enforced', async () => {
  const database = await openFile(new FakeDatabaseFile());

  expect(await database.getRows('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('a newer schema is rejected without a write', async () => {
  const bytes = createDatabaseBytes(MIGRATIONS.length + 1);
  const file = new FakeDatabaseFile(bytes);

  await expect(openFile(file)).rejects.toThrow(NewerSchemaError);

  expect(file.bytes).toEqual(bytes);
});

test('a migration that failed midway runs again at the next launch', async () => {
  const file = new FakeDatabaseFile();
  file.onStatement = (sql) => {
    if (sql.startsWith('PRAGMA user_version =')) {
      throw new Error('disk I/O error');
    }
  };
  await expect(openFile(file)).rejects.toThrow('disk I/O error');

  const database = await openFile(new FakeDatabaseFile(file.bytes));

  expect(await database.getRows('SELECT * FROM Contact')).toEqual([]);
});
