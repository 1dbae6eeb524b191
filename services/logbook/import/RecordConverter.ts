import type { ParsedRecord } from '@/core/adif/AdifReader';
import {
  convertRecord,
  type ConversionWarning,
} from '@/core/adif/convertRecord';
import { hashRecord } from '@/core/adif/hashRecord';
import {
  addToReport,
  type ImportReport,
  type ReportTopic,
} from '@/core/adif/ImportReport';
import { parseDate } from '@/core/logbook/utcDateTime';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import type { ImportSource } from './ImportWriter';
import type { IncomingContact } from './matchTables';
import { registerKeys } from './registerKeys';

interface ConvertedRecord extends IncomingContact {
  record: ParsedRecord;
  warnings: ConversionWarning[];
  hash: number;
}

/** The hexadecimal digits at the end of a UUID that hold the record number. */
const RECORD_NUMBER_DIGITS = 8;

/** Numbers the records of a file, and reports those that it skips. */
export class RecordConverter {
  private readonly timestamp: string;
  private readonly idPrefix: string;

  constructor(
    private readonly source: ImportSource,
    private readonly report: ImportReport,
    importUuid: string,
  ) {
    this.timestamp = new Date(source.timeMs).toISOString();
    this.idPrefix = importUuid.slice(0, -RECORD_NUMBER_DIGITS);
  }

  /** Returns the CW contacts of the next records, without repeated ones. */
  async convertRecords(
    transaction: SqlExecutor,
    records: ParsedRecord[],
  ): Promise<IncomingContact[]> {
    const conversions = records.flatMap(
      (record) => this.convertNext(record) ?? [],
    );
    const repeats = await this.findRepeats(transaction, conversions);
    for (const conversion of conversions) {
      const { record, recordNumber, warnings } = conversion;
      const topics = repeats.includes(conversion)
        ? ['repeated' as const]
        : warnings;
      this.reportRecord(topics, record, recordNumber);
    }
    return conversions.filter((conversion) => !repeats.includes(conversion));
  }

  /** True if the record carries the ID of a contact that the app exported. */
  hasExportedId({ contact }: IncomingContact): boolean {
    return !contact.id.startsWith(this.idPrefix);
  }

  private convertNext(record: ParsedRecord): ConvertedRecord | null {
    const recordNumber = ++this.report.recordCount;
    const conversion = convertRecord(record, {
      origin: this.source.origin,
      id: this.createId(recordNumber),
      timestamp: this.timestamp,
    });
    if ('rejectionReason' in conversion) {
      this.reportRecord([conversion.rejectionReason], record, recordNumber);
      return null;
    }
    const { contact, warnings } = conversion;
    return {
      record,
      recordNumber,
      contact,
      warnings,
      hash: hashRecord(record.fields),
    };
  }

  /** Returns the records that are identical to an earlier one. */
  private async findRepeats(
    transaction: SqlExecutor,
    records: ConvertedRecord[],
  ): Promise<ConvertedRecord[]> {
    const collisions = await registerKeys(transaction, records, (record) =>
      this.getKey(record),
    );
    const repeats = collisions.filter(
      ({ record, firstHash }) => record.hash === firstHash,
    );
    // Another logger may copy a record, ID included, to make a new contact.
    const copies = collisions
      .filter((collision) => !repeats.includes(collision))
      .map(({ record }) => record);
    for (const { contact, recordNumber } of copies) {
      contact.id = this.createId(recordNumber);
    }
    const repeatedCopies = await registerKeys(transaction, copies, (record) =>
      this.getKey(record),
    );
    return [...repeats, ...repeatedCopies].map(({ record }) => record);
  }

  /** Starts with the time, so that a file in time order appends to the index. */
  private getKey(record: ConvertedRecord): string {
    const { id, qsoDateUtc, timeOnUtc, callsign } = record.contact;
    return this.hasExportedId(record)
      ? id
      : `${qsoDateUtc}${timeOnUtc}${callsign} ${record.hash}`;
  }

  /** Ascending IDs append to their index, where random ones would rewrite it. */
  private createId(recordNumber: number): string {
    return (
      this.idPrefix +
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
