import {
  describeLogFile,
  describeUploadFile,
  type ExportFile,
} from '@/services/logbook/writeExportFile';
import { SerialQueue } from '@/services/system/SerialQueue';
import { CancellationError } from '@/services/system/TimeSlicer';

import { exportFile, exportLog } from './exportFile';
import { importFile, scheduleCleanUp } from './importFile';
import type {
  LogbookContext,
  TransferActions,
  TransferKind,
} from './logbookState';
import type { Transfer } from './runWithProgress';
import { describeFailure } from './transferMessages';

type RunTransfer = (transfer: Transfer) => Promise<void>;

/** Also removes, in the background, what an import left when the app was killed. */
export function createTransferActions(
  context: LogbookContext,
): TransferActions {
  const { notices, services } = context;
  const transferQueue = new SerialQueue();
  const stagingQueue = new SerialQueue();
  let controller: AbortController | null = null;
  let pendingCount = 0;
  scheduleCleanUp({ ...context, stagingQueue });

  function enqueueTransfer(kind: TransferKind, run: RunTransfer) {
    pendingCount++;
    return transferQueue.enqueue(async () => {
      controller = new AbortController();
      try {
        await run({ ...context, stagingQueue, signal: controller.signal });
      } catch (error) {
        if (!(error instanceof CancellationError)) {
          notices.getState().showNotice(describeFailure(kind, error));
        }
      } finally {
        pendingCount--;
      }
    });
  }

  /** Ignores a second tap. */
  async function startIfIdle(kind: TransferKind, run: RunTransfer) {
    if (pendingCount === 0) {
      await enqueueTransfer(kind, run);
    }
  }

  const startExport = (file: ExportFile) =>
    startIfIdle('export', (transfer) => exportFile(transfer, file));

  return {
    importLog: () => startIfIdle('import', importPickedFile),
    importFile: (file) =>
      enqueueTransfer('import', (transfer) => importFile(transfer, file)),
    exportLog: () => startIfIdle('export', exportLog),
    exportSearchResult: (searchQuery) =>
      startExport(describeLogFile(services.clock.getTimeMs(), searchQuery)),
    exportActivation: (activation, reference) =>
      startExport(describeUploadFile(activation, reference)),
    cancelTransfer: () => controller?.abort(),
  };
}

async function importPickedFile(transfer: Transfer): Promise<void> {
  const file = await transfer.services.filePicker.pickFile('any');
  if (file !== null) {
    await importFile(transfer, file);
  }
}
