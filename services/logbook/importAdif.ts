import { MAX_ADIF_IMPORT_BYTES } from '@/constants/limits';
import { AdifReader, isAdifText } from '@/core/adif/AdifReader';
import { EXPORT_TITLE } from '@/core/adif/formatAdif';
import { ImportPlan, type ImportReport } from '@/core/adif/ImportPlan';
import { createContact } from '@/core/logbook/Contact';
import type { ByteSource } from '@/core/wav/ByteSource';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { Services } from '@/services/Services';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import {
  confirmContacts,
  CONTACT_BATCH_SIZE,
  upsertContacts,
  visitAllContacts,
} from './contactRepository';
import type { TransferOptions } from './TransferOptions';

/** Holds about 40 records, which Hermes converts within one time slice. */
const CHUNK_BYTES = 8192;
/** Far longer than any logger's header. */
const PROBE_BYTES = 65_536;
/** The part of the progress bar that reading takes; writing takes the rest. */
const READ_PROGRESS_SHARE = 0.7;

export class AdifRefusalError extends Error {
  constructor(readonly reason: 'tooLarge' | 'notAdif') {
    super(
      reason === 'tooLarge'
        ? `The file exceeds ${MAX_ADIF_IMPORT_BYTES} bytes`
        : `The first ${PROBE_BYTES} bytes, read as UTF-8, contain no ADIF tag`,
    );
  }
}

/** Reports progress within one phase, then lets other work run if it is due. */
type Checkpoint = (phaseFraction: number) => Promise<void>;

/**
 * Adds the CW records of `file` to the logbook in one transaction. The file is
 * read before the transaction starts, because a live session's writes wait
 * while it is open.
 */
export async function importAdif(
  { clock, createUuid }: Pick<Services, 'clock' | 'createUuid'>,
  database: Database,
  file: ByteSource,
  { signal, onProgress }: TransferOptions = {},
): Promise<ImportReport> {
  const timeMs = clock.getTimeMs();
  const plan = new ImportPlan({
    isOwnExport: probeFile(file).startsWith(EXPORT_TITLE),
    createContact: (details) =>
      createContact(details, { id: createUuid(), sessionId: null }, timeMs),
  });
  const slicer = new TimeSlicer(clock, signal);
  const createCheckpoint =
    (start: number, end: number): Checkpoint =>
    (phaseFraction) => {
      onProgress?.(start + phaseFraction * (end - start));
      return slicer.yieldIfDue();
    };

  await visitAllContacts(database, (contacts) => {
    contacts.forEach((contact) => plan.addExistingContact(contact));
    return slicer.yieldIfDue();
  });
  await readRecords(file, plan, createCheckpoint(0, READ_PROGRESS_SHARE));
  await database.runTransaction((transaction) =>
    applyPlan(
      transaction,
      plan,
      timeMs,
      createCheckpoint(READ_PROGRESS_SHARE, 1),
    ),
  );
  return plan.getReport();
}

/** Returns the text at the start of `file`, or throws AdifRefusalError. */
function probeFile(file: ByteSource): string {
  if (file.getSizeBytes() > MAX_ADIF_IMPORT_BYTES) {
    throw new AdifRefusalError('tooLarge');
  }
  const text = new TextDecoder().decode(file.readBytes(0, PROBE_BYTES));
  if (!isAdifText(text)) {
    throw new AdifRefusalError('notAdif');
  }
  return text;
}

async function readRecords(
  file: ByteSource,
  plan: ImportPlan,
  checkpoint: Checkpoint,
): Promise<void> {
  const sizeBytes = file.getSizeBytes();
  const decoder = new TextDecoder();
  const reader = new AdifReader();
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    await checkpoint(offset / sizeBytes);
    const isLastChunk = offset + CHUNK_BYTES >= sizeBytes;
    const text = decoder.decode(file.readBytes(offset, CHUNK_BYTES), {
      stream: !isLastChunk,
    });
    for (const record of reader.read(text, isLastChunk)) {
      plan.addRecord(record, reader.header);
    }
  }
}

async function applyPlan(
  transaction: SqlExecutor,
  { newContacts, contactIdsToConfirm }: ImportPlan,
  timeMs: number,
  checkpoint: Checkpoint,
): Promise<void> {
  const writes = [
    ...splitIntoBatches(newContacts).map(
      (contacts) => () => upsertContacts(transaction, contacts),
    ),
    ...splitIntoBatches([...contactIdsToConfirm]).map(
      (contactIds) => () => confirmContacts(transaction, contactIds, timeMs),
    ),
  ];
  for (const [index, write] of writes.entries()) {
    await checkpoint(index / writes.length);
    await write();
  }
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / CONTACT_BATCH_SIZE) },
    (_, index) =>
      items.slice(index * CONTACT_BATCH_SIZE, (index + 1) * CONTACT_BATCH_SIZE),
  );
}
