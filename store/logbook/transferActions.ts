import {
  importPickedFile,
  writeExportFile,
} from '@/services/logbook/adifFiles';
import { markContactsExported } from '@/services/logbook/contactRepository';
import { getLogbookStatistics } from '@/services/logbook/contactStatistics';
import type { TransferOptions } from '@/services/logbook/TransferOptions';
import { CancellationError } from '@/services/system/TimeSlicer';
import { increaseRevision } from '@/store/increaseRevision';
import type { Notice } from '@/store/noticeStore';
import { roundProgress } from '@/store/roundProgress';
import type { StoreContext } from '@/store/StoreContext';

import type {
  LogbookStore,
  TransferActions,
  TransferKind,
} from './logbookState';
import {
  describeExportFailure,
  describeImportFailure,
  EXPORT_SAVED_QUESTION,
} from './transferMessages';

interface Transfer extends StoreContext {
  store: LogbookStore;
  signal: AbortSignal;
}

export function createTransferActions(
  context: StoreContext,
  store: LogbookStore,
): TransferActions {
  let controller: AbortController | null = null;

  async function runExclusively(
    run: (transfer: Transfer) => Promise<void>,
    describeFailure: (error: unknown) => Notice,
  ): Promise<void> {
    if (controller !== null) {
      return;
    }
    controller = new AbortController();
    try {
      await run({ ...context, store, signal: controller.signal });
    } catch (error) {
      if (!(error instanceof CancellationError)) {
        context.notices.getState().showNotice(describeFailure(error));
      }
    } finally {
      controller = null;
    }
  }

  return {
    importLog: () => runExclusively(importLog, describeImportFailure),
    exportLog: () => runExclusively(exportLog, describeExportFailure),
    cancelTransfer: () => controller?.abort(),
  };
}

async function importLog(transfer: Transfer): Promise<void> {
  const { services, database, store } = transfer;
  const file = await services.filePicker.pickFile('any');
  if (file === null) {
    return;
  }
  const report = await runWithProgress(transfer, 'import', (options) =>
    importPickedFile(services, database, file.uri, options),
  );
  store.setState({ importReport: { ...report, fileName: file.name } });
  increaseRevision(store);
}

async function exportLog(transfer: Transfer): Promise<void> {
  const { services, database, settings, confirmations, store } = transfer;
  const exportTimeMs = services.clock.getTimeMs();
  const { ownCall } = settings.getState().values;
  const uri = await runWithProgress(transfer, 'export', (options) =>
    writeExportFile(services, database, { ...options, ownCall }),
  );
  await services.sharing.shareFile(uri);

  // The share sheet does not report whether the user cancelled it.
  const { unexportedCount } = await getLogbookStatistics(database);
  if (
    unexportedCount > 0 &&
    (await confirmations.getState().requestConfirmation(EXPORT_SAVED_QUESTION))
  ) {
    await markContactsExported(database, exportTimeMs);
    increaseRevision(store);
  }
}

async function runWithProgress<Result>(
  { services, store, signal }: Transfer,
  kind: TransferKind,
  run: (options: TransferOptions) => Promise<Result>,
): Promise<Result> {
  function onProgress(fraction: number): void {
    const progress = roundProgress(fraction);
    if (progress !== store.getState().activeTransfer?.progress) {
      store.setState({ activeTransfer: { kind, progress } });
    }
  }

  onProgress(0);
  services.keepAwake.activate('logbook');
  try {
    return await run({ signal, onProgress });
  } finally {
    services.keepAwake.deactivate('logbook');
    store.setState({ activeTransfer: null });
  }
}
