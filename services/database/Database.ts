import { SerialQueue } from '@/services/system/SerialQueue';

import type { SqlConnection, SqlExecutor, SqlValue } from './SqlConnection';

/**
 * Serializes all access to the connection, so that a transaction never
 * captures an unrelated statement.
 */
export class Database implements SqlExecutor {
  private readonly queue = new SerialQueue();

  constructor(private readonly connection: SqlConnection) {}

  run(sql: string, parameters?: SqlValue[]): Promise<number> {
    return this.queue.enqueue(() => this.connection.run(sql, parameters));
  }

  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.queue.enqueue(() =>
      this.connection.getRows<Row>(sql, parameters),
    );
  }

  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must
   * use only its argument: a call on this Database would deadlock.
   */
  runTransaction<Result>(
    work: (transaction: Omit<SqlConnection, 'close'>) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.enqueue(async () => {
      await this.connection.runScript('BEGIN IMMEDIATE');
      try {
        const result = await work(this.connection);
        await this.connection.runScript('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL the transaction may already be rolled back, in
        // which case ROLLBACK fails and must not replace the original error.
        await this.connection.runScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
