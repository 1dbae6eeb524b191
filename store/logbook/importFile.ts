import type { Encoding } from '@/core/adif/encodings';
import type { ImportReport } from '@/core/adif/ImportReport';
import type { ExternalFile } from '@/services/files/ExternalFile';
import { NotUtf8Error } from '@/services/logbook/import/AdifFileReader';
import { cleanUpImport } from '@/services/logbook/import/stagedVersions';
import { importAdif } from '@/services/logbook/importAdif';
import { CancellationError } from '@/services/system/TimeSlicer';

import { runWithProgress, type Transfer } from './runWithProgress';
import { refreshLogbook } from './writeLogbook';

/** Imports `file`, asking for its encoding if that is not UTF-8, and closes it. */
export async function importFile(
  transfer: Transfer,
  file: ExternalFile,
): Promise<void> {
  try {
    const report = await runImport(transfer, file).catch(async (error) => {
      if (!(error instanceof NotUtf8Error)) {
        throw error;
      }
      return runImport(
        transfer,
        file,
        await askEncoding(transfer, file, error),
      );
    });
    transfer.store.setState({
      importReport: { ...report, fileName: file.name },
    });
    await refreshLogbook(transfer);
  } finally {
    file.close();
    scheduleCleanUp(transfer);
  }
}

/** Removes, in the background, the hidden rows that the last import left. */
export function scheduleCleanUp({
  database,
  services,
  stagingQueue,
}: Omit<Transfer, 'signal'>): void {
  // After a failure they stay hidden, and the next import or launch tries again.
  stagingQueue
    .enqueue(() => cleanUpImport({ database, clock: services.clock }))
    .catch(() => undefined);
}

function runImport(
  transfer: Transfer,
  file: ExternalFile,
  encoding?: Encoding,
): Promise<ImportReport> {
  const { services, database, stagingQueue } = transfer;
  return runWithProgress(transfer, 'import', (options) =>
    stagingQueue.enqueue(() =>
      importAdif(services, database, file, { ...options, encoding }),
    ),
  );
}

function askEncoding(
  { store }: Transfer,
  file: ExternalFile,
  { previews }: NotUtf8Error,
): Promise<Encoding> {
  return new Promise((resolve, reject) => {
    function chooseEncoding(encoding: Encoding | null): void {
      store.setState({ encodingQuestion: null });
      if (encoding === null) {
        reject(new CancellationError());
      } else {
        resolve(encoding);
      }
    }
    store.setState({
      encodingQuestion: { fileName: file.name, previews, chooseEncoding },
    });
  });
}
