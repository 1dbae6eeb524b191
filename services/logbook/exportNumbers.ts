import type { SqlExecutor } from '@/services/database/SqlConnection';

/** Numbers an export that starts now. Later changes belong to the next one. */
export async function takeExportNumber(executor: SqlExecutor): Promise<number> {
  const [{ exportNumber }] = await executor.getRows<{ exportNumber: number }>(
    'SELECT nextExportNumber AS exportNumber FROM LogbookState',
  );
  await executor.run('UPDATE LogbookState SET nextExportNumber = ?', [
    exportNumber + 1,
  ]);
  return exportNumber;
}

/** Makes the contacts that the export holds count as exported. */
export async function markExportSaved(
  executor: SqlExecutor,
  exportNumber: number,
): Promise<void> {
  await executor.run('UPDATE LogbookState SET savedExportNumber = ?', [
    exportNumber,
  ]);
}
