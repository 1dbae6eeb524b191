import type { ParsedRecord } from '@/core/adif/AdifReader';
import { convertRecord } from '@/core/adif/convertRecord';
import { createRecordKey } from '@/core/adif/createRecordKey';
import {
  addToReport,
  type ImportReport,
  type ReportTopic,
} from '@/core/adif/ImportReport';
import { parseDate } from '@/core/logbook/utcDateTime';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import type { ImportSource } from './ImportWriter';
import { registerKeys, type IncomingContact } from './matchTables';

/** The hexadecimal digits at the end of a UUID that hold the record number. */
const RECORD_NUMBER_DIGITS = 8;

/** Numbers the records of a file, and reports those that it skips. */
export class RecordConverter {
  private readonly timestamp: string;

  constructor(
    private readonly source: ImportSource,
    private readonly report: ImportReport,
    private readonly importUuid: string,
  ) {
    this.timestamp = new Date(source.timeMs).toISOString();
  }

  /** Returns the CW contacts of the next records, without repeated ones. */
  async convertRecords(
    transaction: SqlExecutor,
    records: ParsedRecord[],
  ): Promise<IncomingContact[]> {
    const conversions = records.flatMap((record) => {
      const recordNumber = ++this.report.recordCount;
      const conversion = convertRecord(record, {
        origin: this.source.origin,
        id: this.createId(recordNumber),
        timestamp: this.timestamp,
      });
      if ('rejectionReason' in conversion) {
        this.reportRecord([conversion.rejectionReason], record, recordNumber);
        return [];
      }
      const { contact, warnings } = conversion;
      return { record, recordNumber, contact, warnings };
    });

    const areFirst = await registerKeys(
      transaction,
      conversions.map(({ record }) => createRecordKey(record.fields)),
    );
    conversions.forEach(({ record, recordNumber, warnings }, index) =>
      this.reportRecord(
        areFirst[index] ? warnings : ['repeated'],
        record,
        recordNumber,
      ),
    );
    const incoming = conversions
      .filter((_, index) => areFirst[index])
      .map(({ recordNumber, contact }) => ({ recordNumber, contact }));
    await this.replaceReusedIds(transaction, incoming);
    return incoming;
  }

  /** True if the record carries the ID of a contact that the app exported. */
  hasExportedId({ recordNumber, contact }: IncomingContact): boolean {
    return contact.id !== this.createId(recordNumber);
  }

  /** Another logger may copy a record, ID included, to make a new contact. */
  private async replaceReusedIds(
    transaction: SqlExecutor,
    records: IncomingContact[],
  ): Promise<void> {
    const exported = records.filter((record) => this.hasExportedId(record));
    const areFirst = await registerKeys(
      transaction,
      exported.map((record) => record.contact.id),
    );
    exported.forEach(({ recordNumber, contact }, index) => {
      if (!areFirst[index]) {
        contact.id = this.createId(recordNumber);
      }
    });
  }

  /** Ascending IDs append to their index, where random ones would rewrite it. */
  private createId(recordNumber: number): string {
    return (
      this.importUuid.slice(0, -RECORD_NUMBER_DIGITS) +
      recordNumber.toString(16).padStart(RECORD_NUMBER_DIGITS, '0')
    );
  }

  private reportRecord(
    topics: ReportTopic[],
    { fields: { CALL = '', QSO_DATE = '' } }: ParsedRecord,
    recordNumber: number,
  ): void {
    for (const topic of topics) {
      addToReport(this.report, topic, {
        recordNumber,
        callsign: CALL,
        qsoDateUtc: parseDate(QSO_DATE),
      });
    }
  }
}
