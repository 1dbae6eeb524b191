import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/database/SqlConnection';

const DATABASE_FILE_NAME = 'zerobeat.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, {
    // Otherwise a second open shares the first one's native connection.
    useNewConnection: true,
  });
  return {
    run: async (sql, parameters = []) =>
      (await database.runAsync(sql, parameters)).changes,
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
