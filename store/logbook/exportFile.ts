import { getLogbookStatistics } from '@/services/logbook/contactStatistics';
import {
  markExportSaved,
  takeExportNumber,
} from '@/services/logbook/exportNumbers';
import {
  describeLogFile,
  writeExportFile,
  type ExportFile,
} from '@/services/logbook/writeExportFile';

import { runWithProgress, type Transfer } from './runWithProgress';
import { EXPORT_SAVED_QUESTION } from './transferMessages';
import { writeLogbook } from './writeLogbook';

/** Writes `file` and hands it to the share sheet. */
export async function exportFile(
  transfer: Transfer,
  file: ExportFile,
): Promise<void> {
  const { services, database } = transfer;
  const uri = await runWithProgress(transfer, 'export', (options) =>
    writeExportFile(services, database, { ...file, ...options }),
  );
  await services.sharing.shareFile(uri);
}

/** Exports the whole log, which alone counts as a backup. */
export async function exportLog(transfer: Transfer): Promise<void> {
  const { services, database, confirmations } = transfer;
  const exportNumber = await takeExportNumber(database);
  await exportFile(transfer, describeLogFile(services.clock.getTimeMs()));

  // The share sheet does not report whether the user cancelled it.
  const { unexportedCount } = await getLogbookStatistics(database);
  if (
    unexportedCount > 0 &&
    (await confirmations.getState().requestConfirmation(EXPORT_SAVED_QUESTION))
  ) {
    await writeLogbook(transfer, (transaction) =>
      markExportSaved(transaction, exportNumber),
    );
  }
}
