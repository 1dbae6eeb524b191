import type { FileOrigin } from '@/core/adif/detectOrigin';
import { addToReport, type ImportReport } from '@/core/adif/ImportReport';
import {
  hasOtherValues,
  isRestoredBy,
  mergeContacts,
  type Merge,
} from '@/core/adif/mergeContacts';
import type { Contact } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import type { IncomingContact, Pairing } from './matchTables';
import { addVersionIds, stageContacts } from './stagedVersions';

/** Stages what each record does to the logbook, and reports it. */
export class ImportWriter {
  constructor(
    private readonly origin: FileOrigin,
    private readonly report: ImportReport,
    private readonly onRecordsWritten: (recordCount: number) => void,
  ) {}

  async addRecords(
    transaction: SqlExecutor,
    records: IncomingContact[],
  ): Promise<void> {
    await stageContacts(
      transaction,
      records.map((record) => record.contact),
      { isExported: this.origin === 'zerobeat' },
    );
    for (const { recordNumber, contact } of records) {
      addToReport(this.report, 'added', recordNumber, contact);
    }
    this.onRecordsWritten(records.length);
  }

  async mergeRecords(
    transaction: SqlExecutor,
    matches: Pairing[],
  ): Promise<void> {
    const { origin } = this;
    const exportedContacts: Contact[] = [];
    const unexportedContacts: Contact[] = [];
    const replacedIds: number[] = [];
    for (const match of matches) {
      const { existing, contact, fallbackId } = match;
      const isReexported = fallbackId !== undefined;
      const merge = mergeContacts(existing, contact, { origin, isReexported });
      this.reportMerge(match, merge);
      if (merge.outcome !== 'unchanged') {
        const isExported =
          origin === 'zerobeat' && isRestoredBy(merge.merged, contact);
        (isExported ? exportedContacts : unexportedContacts).push(merge.merged);
        replacedIds.push(match.versionId);
      }
    }
    await stageContacts(transaction, exportedContacts, { isExported: true });
    await stageContacts(transaction, unexportedContacts, { isExported: false });
    const matchedIds = matches.map((match) => match.versionId);
    await addVersionIds(transaction, 'MatchedVersion', matchedIds);
    await addVersionIds(transaction, 'ReplacedVersion', replacedIds);
    this.onRecordsWritten(matches.length);
  }

  private reportMerge(
    { recordNumber, contact, existing }: Pairing,
    { outcome, merged }: Merge,
  ): void {
    addToReport(this.report, outcome, recordNumber, contact);
    if (merged.confirmed && !existing.confirmed) {
      addToReport(this.report, 'newlyConfirmed', recordNumber, contact);
    }
    if (hasOtherValues(merged, contact)) {
      addToReport(this.report, 'otherValues', recordNumber, contact);
    }
  }
}
