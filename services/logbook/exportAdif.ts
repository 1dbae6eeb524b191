import { ADIF_HEADER, formatRecords } from '@/core/adif/formatAdif';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { WritableFile } from '@/services/files/FileStore';
import type { Clock } from '@/services/system/Clock';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import { visitAllContacts } from './contactRepository';
import { getLogbookStatistics } from './contactStatistics';
import type { TransferOptions } from './TransferOptions';

export interface ExportOptions extends TransferOptions {
  ownCall: string;
}

/** Writes the whole logbook to the empty `file`, oldest contact first. */
export async function exportAdif(
  clock: Clock,
  executor: SqlExecutor,
  file: Pick<WritableFile, 'writeBytes'>,
  { ownCall, signal, onProgress }: ExportOptions,
): Promise<void> {
  const { contactCount } = await getLogbookStatistics(executor);
  const slicer = new TimeSlicer(clock, signal);
  let offset = 0;
  let writtenCount = 0;

  function appendText(text: string): void {
    const bytes = new TextEncoder().encode(text);
    file.writeBytes(offset, bytes);
    offset += bytes.length;
  }

  appendText(ADIF_HEADER);
  await visitAllContacts(executor, (contacts) => {
    appendText(formatRecords(contacts, ownCall));
    writtenCount += contacts.length;
    onProgress?.(Math.min(1, writtenCount / contactCount));
    return slicer.yieldIfDue();
  });
}
