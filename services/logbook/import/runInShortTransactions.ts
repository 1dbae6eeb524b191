import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { Clock } from '@/services/system/Clock';
import { TimeSlicer } from '@/services/system/TimeSlicer';

/** How long another write may wait. Shorter transactions mostly commit. */
const MAX_TRANSACTION_MS = 200;
/** Bounds the write-ahead log, however fast the steps are. */
const MAX_STEPS_PER_TRANSACTION = 50;

export interface TaskContext {
  database: Database;
  clock: Clock;
  signal?: AbortSignal;
}

/** A few milliseconds of work. Resolves to whether there is more. */
type Step = (transaction: SqlExecutor) => Promise<boolean>;

/**
 * Repeats `runStep`, and lets other work use the database in between. It
 * yields only outside a transaction, since Android may suspend its timer.
 */
export async function runInShortTransactions(
  { database, clock, signal }: TaskContext,
  runStep: Step,
): Promise<void> {
  const slicer = new TimeSlicer(clock, signal);
  let hasMore = true;
  while (hasMore) {
    hasMore = await database.runTransaction(async (transaction) => {
      const endMs = clock.getMonotonicMs() + MAX_TRANSACTION_MS;
      for (let stepCount = 1; await runStep(transaction); stepCount++) {
        if (
          stepCount === MAX_STEPS_PER_TRANSACTION ||
          clock.getMonotonicMs() >= endMs
        ) {
          return true;
        }
      }
      return false;
    });
    await slicer.yieldIfDue();
  }
}
