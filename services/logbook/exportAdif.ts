import { formatContact, formatHeader } from '@/core/adif/formatAdif';
import type { Contact } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { WritableFile } from '@/services/files/FileStore';
import type { Clock } from '@/services/system/Clock';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import {
  CONTACT_BATCH_SIZE,
  convertToContact,
  type ContactRow,
} from './contactRows';
import { countContacts } from './contactStatistics';
import { createCondition, type ContactSelection } from './listContacts';
import type { TransferOptions } from './TransferOptions';

/** Which contacts a file holds, and how. By default, a backup of the whole log. */
export interface ExportContent {
  selection?: ContactSelection;
  title?: string;
  formatRecords?: (contact: Contact) => string;
}

/** Writes the selected contacts to the empty `file`, oldest first. */
export async function exportAdif(
  clock: Clock,
  executor: SqlExecutor,
  file: Pick<WritableFile, 'writeBytes'>,
  options: ExportContent & TransferOptions = {},
): Promise<void> {
  const { selection = {}, formatRecords = formatContact } = options;
  const contactCount = await countContacts(executor, selection);
  const slicer = new TimeSlicer(clock, options.signal);
  let offset = 0;
  let writtenCount = 0;

  function appendText(text: string): void {
    const bytes = new TextEncoder().encode(text);
    file.writeBytes(offset, bytes);
    offset += bytes.length;
  }

  appendText(formatHeader(options.title));
  await visitContacts(executor, selection, (contacts) => {
    appendText(contacts.map(formatRecords).join(''));
    writtenCount += contacts.length;
    options.onProgress?.(Math.min(1, writtenCount / contactCount));
    return slicer.yieldIfDue();
  });
}

/** Passes the selected contacts to `visitBatch`, oldest first, in linear time. */
export async function visitContacts(
  executor: SqlExecutor,
  selection: ContactSelection,
  visitBatch: (contacts: Contact[]) => Promise<void>,
): Promise<void> {
  const condition = createCondition(selection);
  let cursor = [Number.MIN_SAFE_INTEGER, 0];
  for (;;) {
    const rows = await executor.getRows<ContactRow>(
      `SELECT * FROM Contact
       WHERE (startTimeMs, versionId) > (?, ?) AND ${condition.sql}
       ORDER BY startTimeMs, versionId LIMIT ${CONTACT_BATCH_SIZE}`,
      [...cursor, ...condition.parameters],
    );
    if (rows.length === 0) {
      return;
    }
    await visitBatch(rows.map(convertToContact));
    const { startTimeMs, versionId } = rows[rows.length - 1];
    cursor = [startTimeMs, versionId];
  }
}
