import type { ConversionWarning, RejectionReason } from './convertRecord';

/** What a record did to the logbook. */
export type ImportOutcome = 'added' | 'filled' | 'updated' | 'unchanged';
/** `repeated` is a record that is identical to an earlier one of the file. */
export type SkipReason = RejectionReason | 'repeated';
export type ImportWarning = ConversionWarning | 'otherValues';

/** Each record has one outcome or skip reason, and any number of the others. */
export type ReportTopic =
  ImportOutcome | SkipReason | ImportWarning | 'newlyConfirmed';

/** Lets the user find a record in the file. */
export interface RecordName {
  recordNumber: number;
  callsign: string;
  /** YYYYMMDD, or null if the record has no valid date. */
  qsoDateUtc: string | null;
}

export interface RecordGroup {
  recordCount: number;
  /** At most MAX_NAMED_RECORDS, so that a report does not grow with the file. */
  names: RecordName[];
}

export interface ImportReport {
  recordCount: number;
  groups: Partial<Record<ReportTopic, RecordGroup>>;
}

const MAX_NAMED_RECORDS = 200;
const MAX_NAMED_CALL_LENGTH = 20;

export function addToReport(
  report: ImportReport,
  topic: ReportTopic,
  recordNumber: number,
  { callsign, qsoDateUtc }: Omit<RecordName, 'recordNumber'>,
): void {
  const group = (report.groups[topic] ??= { recordCount: 0, names: [] });
  group.recordCount++;
  if (group.names.length < MAX_NAMED_RECORDS) {
    group.names.push({
      recordNumber,
      callsign: callsign.trim().slice(0, MAX_NAMED_CALL_LENGTH),
      qsoDateUtc,
    });
  }
}

export function countRecords(report: ImportReport, topic: ReportTopic): number {
  return report.groups[topic]?.recordCount ?? 0;
}
