// Imports ADIF files, in order, into an empty logbook in memory through the
// app's own importer. Prints each report, or with --export the resulting log.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import BetterSqlite from 'better-sqlite3';

import type { ImportReport } from '@/core/adif/ImportPlan';
import { createMemorySource } from '@/core/wav/ByteSource';
import { openDatabase } from '@/services/database/openDatabase';
import { exportAdif } from '@/services/logbook/exportAdif';
import { importAdif } from '@/services/logbook/importAdif';
import { systemClock } from '@/services/system/systemClock';
import { reportFailure, resolveArgumentPath } from '@/scripts/node/commandLine';
import { createNodeSqlConnection } from '@/scripts/node/createNodeSqlConnection';

const USAGE = 'Usage: npm run check:adif -- [--export] FILE.adi...';

function formatReport(report: ImportReport): string {
  return [
    `${report.recordCount} records`,
    `${report.importedCount} imported`,
    `${report.newlyConfirmedCount} newly confirmed`,
    ...[...report.skipped, ...report.warnings].map(
      ({ recordCount, reason }) => `${recordCount} ${reason}`,
    ),
    `${report.discardedFieldNames.length} fields not kept`,
  ].join(', ');
}

async function checkFiles(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { export: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (paths.length === 0) {
    throw new Error(USAGE);
  }
  const services = { clock: systemClock, createUuid: randomUUID };
  const database = await openDatabase(async () =>
    createNodeSqlConnection(new BetterSqlite(':memory:')),
  );
  const printReport = values.export ? console.error : console.log;
  for (const path of paths) {
    const file = createMemorySource(readFileSync(resolveArgumentPath(path)));
    const report = await importAdif(services, database, file);
    printReport(`${path}: ${formatReport(report)}`);
  }
  if (values.export) {
    await exportAdif(
      systemClock,
      database,
      { writeBytes: (_offset, bytes) => process.stdout.write(bytes) },
      { ownCall: '' },
    );
  }
}

checkFiles().catch(reportFailure);
