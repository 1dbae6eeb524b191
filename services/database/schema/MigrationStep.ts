import type { SqlConnection } from '@/services/database/SqlConnection';

/** Runs inside the transaction of its migration. */
export type MigrationStep = (
  transaction: Omit<SqlConnection, 'close'>,
) => Promise<void>;
