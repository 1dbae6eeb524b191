// Imports ADIF files, in order, into an empty logbook in memory through the
// app's own importer. Prints each report, or with --export the resulting log.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import BetterSqlite from 'better-sqlite3';

import { ENCODINGS } from '@/core/adif/encodings';
import type { ImportReport } from '@/core/adif/ImportReport';
import { createMemorySource } from '@/core/wav/ByteSource';
import { openDatabase } from '@/services/database/openDatabase';
import { exportAdif } from '@/services/logbook/exportAdif';
import { importAdif } from '@/services/logbook/importAdif';
import { systemClock } from '@/services/system/systemClock';
import { reportFailure, resolveArgumentPath } from '@/scripts/node/commandLine';
import { createNodeSqlConnection } from '@/scripts/node/createNodeSqlConnection';

const USAGE =
  'Usage: npm run check:adif -- [--export] [--encoding NAME] FILE.adi...';

function formatReport({ recordCount, groups }: ImportReport): string {
  const { added, newlyConfirmed, ...otherGroups } = groups;
  return [
    `${recordCount} records`,
    `${added?.recordCount ?? 0} imported`,
    `${newlyConfirmed?.recordCount ?? 0} newly confirmed`,
    ...Object.entries(otherGroups).map(
      ([topic, group]) => `${group.recordCount} ${topic}`,
    ),
  ].join(', ');
}

async function checkFiles(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { export: { type: 'boolean' }, encoding: { type: 'string' } },
    allowPositionals: true,
  });
  if (paths.length === 0) {
    throw new Error(USAGE);
  }
  const encoding = ENCODINGS.find((name) => name === values.encoding);
  if (values.encoding !== encoding) {
    throw new Error(
      `--encoding must be one of ${ENCODINGS.join(', ')}; got ${values.encoding}`,
    );
  }
  const services = { clock: systemClock };
  const database = await openDatabase(async () =>
    createNodeSqlConnection(new BetterSqlite(':memory:')),
  );
  const printReport = values.export ? console.error : console.log;
  for (const path of paths) {
    const file = createMemorySource(readFileSync(resolveArgumentPath(path)));
    const report = await importAdif(services, database, file, { encoding });
    printReport(`${path}: ${formatReport(report)}`);
  }
  if (values.export) {
    await exportAdif(systemClock, database, {
      writeBytes: (_offset, bytes) => process.stdout.write(bytes),
    });
  }
}

checkFiles().catch(reportFailure);
