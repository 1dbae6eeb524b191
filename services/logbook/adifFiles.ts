import type { ImportReport } from '@/core/adif/ImportPlan';
import { getUtcDateTime } from '@/core/logbook/utcDateTime';
import type { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';

import { exportAdif, type ExportOptions } from './exportAdif';
import { importAdif } from './importAdif';
import type { TransferOptions } from './TransferOptions';

/** Imports the file picker's temporary copy at `uri`, then deletes it. */
export async function importPickedFile(
  services: Services,
  database: Database,
  uri: string,
  options: TransferOptions,
): Promise<ImportReport> {
  const file = services.fileStore.openForReading(uri);
  try {
    return await importAdif(services, database, file, options);
  } finally {
    file.close();
    services.fileStore.deleteFile(uri);
  }
}

/** Writes `log_YYYYMMDD.adi` and returns its URI. Leaves no partial file. */
export async function writeExportFile(
  { clock, fileStore }: Services,
  database: Database,
  options: ExportOptions,
): Promise<string> {
  const { qsoDateUtc: today } = getUtcDateTime(clock.getTimeMs());
  const uri = fileStore.getUri('exports', `log_${today}.adi`);
  const file = fileStore.createFile(uri);
  try {
    await exportAdif(clock, database, file, options).finally(() =>
      file.close(),
    );
    return uri;
  } catch (error) {
    fileStore.deleteFile(uri);
    throw error;
  }
}
