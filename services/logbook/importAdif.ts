import type { Encoding } from '@/core/adif/encodings';
import type { ImportReport } from '@/core/adif/ImportReport';
import type { ByteSource } from '@/core/wav/ByteSource';
import type { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';

import { AdifFileReader } from './import/AdifFileReader';
import { convertRecords } from './import/convertRecords';
import { ImportWriter } from './import/ImportWriter';
import { RecordMatcher } from './import/RecordMatcher';
import {
  runInShortTransactions,
  type TaskContext,
} from './import/runInShortTransactions';
import { cleanUpImport, publishImport } from './import/stagedVersions';
import type { TransferOptions } from './TransferOptions';

/**
 * Merges the CW records of `file` into the logbook, all or nothing, or rejects
 * with NotAdifError or NotUtf8Error. It leaves hidden rows for cleanUpImport,
 * and must not run beside that or another import.
 */
export async function importAdif(
  { clock }: Pick<Services, 'clock'>,
  database: Database,
  file: ByteSource,
  options: TransferOptions & { encoding?: Encoding } = {},
): Promise<ImportReport> {
  const reader = new AdifFileReader(file, options.encoding);
  const context = { clock, database, signal: options.signal };
  await cleanUpImport(context);
  const report = await stageFile(context, reader, options);
  await publishImport(database);
  return report;
}

async function stageFile(
  context: TaskContext,
  reader: AdifFileReader,
  { onProgress }: TransferOptions,
): Promise<ImportReport> {
  const { origin } = reader;
  const report: ImportReport = { recordCount: 0, groups: {} };
  let unwrittenCount = 0;

  /** A record that waits for its match is half done. */
  function reportProgress(writtenCount: number): void {
    unwrittenCount -= writtenCount;
    const unwrittenFraction = unwrittenCount / Math.max(1, report.recordCount);
    onProgress?.(reader.getProgress() * (1 - unwrittenFraction / 2));
  }

  const rows = await context.database.getRows('SELECT 1 FROM Contact LIMIT 1');
  const matcher = new RecordMatcher(
    context,
    new ImportWriter(origin, report, reportProgress),
    rows.length === 0,
  );
  await runInShortTransactions(context, async (transaction) => {
    const batch = reader.readBatch();
    const records = await convertRecords(transaction, batch, origin, report);
    unwrittenCount += records.length;
    await matcher.matchRecords(transaction, records);
    return reader.hasMore();
  });
  await matcher.finish();
  return report;
}
