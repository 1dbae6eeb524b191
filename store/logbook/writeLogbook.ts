import type { SqlExecutor } from '@/services/database/SqlConnection';
import {
  getActivation,
  getRunningActivation,
} from '@/services/logbook/activationRepository';

import type { LogbookContext } from './logbookState';

/** The first item of the key of every query that reads the logbook. */
export const LOGBOOK_QUERY_KEY = 'logbook';

/** Runs `write` in a transaction, then updates all that shows the logbook. */
export async function writeLogbook(
  context: LogbookContext,
  write: (transaction: SqlExecutor, timeMs: number) => Promise<void>,
): Promise<void> {
  await context.database.runTransaction((transaction) =>
    write(transaction, context.services.clock.getTimeMs()),
  );
  await refreshLogbook(context);
}

/** Never rejects, so that a write that succeeded is not reported as failed. */
export async function refreshLogbook({
  database,
  notices,
  queryClient,
  store,
}: LogbookContext): Promise<void> {
  try {
    const running = await getRunningActivation(database);
    store.setState({
      activation: running && (await getActivation(database, running.id)),
    });
  } catch {
    notices.getState().showNotice({
      kind: 'error',
      title: 'The logbook could not be read',
      message: 'Close Zerobeat and open it again.',
    });
  }
  queryClient.invalidateQueries({ queryKey: [LOGBOOK_QUERY_KEY] });
}
