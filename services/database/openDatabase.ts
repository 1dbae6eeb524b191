import { Database } from './Database';
import { MIGRATIONS } from './schema/migrations';
import type { SqlConnection } from './SqlConnection';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(
      `Database schema version is ${schemaVersion}; this release supports up to ${MIGRATIONS.length}`,
    );
  }
}

/**
 * In WAL mode a commit is one sequential write, and the default
 * `synchronous = FULL` makes it survive a power loss.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
`;

/**
 * Opens the database and migrates it to the current schema. A file that is
 * damaged or has a newer schema is closed again without any write.
 */
export async function openDatabase(
  openConnection: () => Promise<SqlConnection>,
): Promise<Database> {
  const connection = await openConnection();
  try {
    const schemaVersion = await readSchemaVersion(connection);
    if (schemaVersion > MIGRATIONS.length) {
      throw new NewerSchemaError(schemaVersion);
    }
    await connection.runScript(CONNECTION_PRAGMAS);
    const database = new Database(connection);
    await migrateSchema(database, schemaVersion);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row.user_version;
}

async function migrateSchema(
  database: Database,
  fromVersion: number,
): Promise<void> {
  for (let version = fromVersion; version < MIGRATIONS.length; version++) {
    await database.runTransaction(async (transaction) => {
      for (const runStep of MIGRATIONS[version]) {
        await runStep(transaction);
      }
      await transaction.runScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
