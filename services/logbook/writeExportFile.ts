import {
  formatUploadName,
  formatUploadRecords,
} from '@/core/adif/formatActivation';
import type { Activation } from '@/core/logbook/activation';
import { getUtcDateTime } from '@/core/logbook/utcDateTime';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { Services } from '@/services/Services';

import { exportAdif, type ExportContent } from './exportAdif';
import type { TransferOptions } from './TransferOptions';

export interface ExportFile extends ExportContent {
  name: string;
}

/** The whole log, or the contacts that `searchQuery` finds. */
export function describeLogFile(timeMs: number, searchQuery = ''): ExportFile {
  const { qsoDateUtc } = getUtcDateTime(timeMs);
  return {
    name: `log_${qsoDateUtc}${searchQuery && '_search'}.adi`,
    selection: { searchQuery },
  };
}

/** The upload for one park or summit of `activation`. */
export function describeUploadFile(
  activation: Activation,
  reference: string,
): ExportFile {
  return {
    name: formatUploadName(activation, reference),
    selection: { activationId: activation.id },
    title: `Zerobeat activation of ${reference}`,
    formatRecords: (contact) =>
      contact.ownReferences.includes(reference)
        ? formatUploadRecords(contact, reference)
        : '',
  };
}

/** Returns the URI of the written file. Leaves no partial file. */
export async function writeExportFile(
  { clock, fileStore }: Services,
  executor: SqlExecutor,
  options: ExportFile & TransferOptions,
): Promise<string> {
  const uri = fileStore.getUri('exports', options.name);
  const file = fileStore.createFile(uri);
  try {
    await exportAdif(clock, executor, file, options).finally(() =>
      file.close(),
    );
    return uri;
  } catch (error) {
    fileStore.deleteFile(uri);
    throw error;
  }
}
