import { FakeDatabaseFile } from '@/test/fakes/FakeDatabaseFile';
import { flushPromises } from '@/test/flushPromises';

import { Database } from './Database';

async function createDatabase() {
  const database = new Database(await new FakeDatabaseFile().openConnection());
  await database.run('CREATE TABLE Item (name TEXT)');
  return database;
}

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.run("INSERT INTO Item VALUES ('inside')");
    await flushPromises();
    throw new Error('work failed');
  });
}

test('a transaction commits when its work resolves', async () => {
  const database = await createDatabase();

  await database.runTransaction((transaction) =>
    transaction.run("INSERT INTO Item VALUES ('inside')"),
  );

  expect(await database.getRows('SELECT name FROM Item')).toEqual([
    { name: 'inside' },
  ]);
});

test('a rollback keeps a statement submitted during the transaction', async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    runFailingTransaction(database),
    database.run("INSERT INTO Item VALUES ('outside')"),
  ]);

  expect(await database.getRows('SELECT name FROM Item')).toEqual([
    { name: 'outside' },
  ]);
});

test('a transaction that SQLite rolled back rejects with the original error', async () => {
  const database = await createDatabase();
  await database.getRows('PRAGMA max_page_count = 2');

  const result = database.runTransaction((transaction) =>
    transaction.run('INSERT INTO Item VALUES (zeroblob(100000))'),
  );

  await expect(result).rejects.toMatchObject({ code: 'SQLITE_FULL' });
});
