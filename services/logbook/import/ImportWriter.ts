import type { FileOrigin } from '@/core/adif/detectOrigin';
import {
  addToReport,
  type ImportReport,
  type ReportTopic,
} from '@/core/adif/ImportReport';
import {
  fillContact,
  hasOtherValues,
  replaceContact,
} from '@/core/adif/mergeContacts';
import type { Contact } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import type { IncomingContact, Pairing } from './matchTables';
import { addVersionIds, stageContacts } from './stagedVersions';

export interface ImportSource {
  origin: FileOrigin;
  /** When the import began, since the Unix epoch. */
  timeMs: number;
}

interface Merge {
  outcome: 'filled' | 'updated' | 'unchanged';
  merged: Contact;
}

/** Stages what each record does to the logbook, and reports it. */
export class ImportWriter {
  constructor(
    private readonly source: ImportSource,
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
      { isExported: this.source.origin === 'zerobeat' },
    );
    records.forEach((record) => this.reportRecord('added', record));
    this.onRecordsWritten(records.length);
  }

  async mergeRecords(
    transaction: SqlExecutor,
    matches: Pairing[],
  ): Promise<void> {
    const versions = { filled: [] as Contact[], updated: [] as Contact[] };
    const replacedIds: number[] = [];
    for (const match of matches) {
      const merge = this.mergeRecord(match);
      this.reportMerge(match, merge);
      if (merge.outcome !== 'unchanged') {
        versions[merge.outcome].push(merge.merged);
        replacedIds.push(match.versionId);
      }
    }
    await stageContacts(transaction, versions.filled, { isExported: false });
    await stageContacts(transaction, versions.updated, {
      isExported: this.source.origin === 'zerobeat',
    });
    const matchedIds = matches.map((match) => match.versionId);
    await addVersionIds(transaction, 'MatchedVersion', matchedIds);
    await addVersionIds(transaction, 'ReplacedVersion', replacedIds);
    this.onRecordsWritten(matches.length);
  }

  private mergeRecord({ existing, contact }: Pairing): Merge {
    const isSameContact = existing.id === contact.id;
    if (isSameContact && contact.updatedAt > existing.updatedAt) {
      return { outcome: 'updated', merged: replaceContact(existing, contact) };
    }
    // An older backup must not bring back what the user has since removed.
    const filled =
      isSameContact && this.source.origin === 'zerobeat'
        ? null
        : fillContact(existing, contact, this.source);
    return {
      outcome: filled ? 'filled' : 'unchanged',
      merged: filled ?? existing,
    };
  }

  private reportMerge(match: Pairing, { outcome, merged }: Merge): void {
    this.reportRecord(outcome, match);
    if (merged.confirmed && !match.existing.confirmed) {
      this.reportRecord('newlyConfirmed', match);
    }
    if (hasOtherValues(merged, match.contact)) {
      this.reportRecord('otherValues', match);
    }
  }

  private reportRecord(
    topic: ReportTopic,
    { recordNumber, contact: { callsign, qsoDateUtc } }: IncomingContact,
  ): void {
    addToReport(this.report, topic, { recordNumber, callsign, qsoDateUtc });
  }
}
