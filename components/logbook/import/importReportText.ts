import {
  countRecords,
  type ImportOutcome,
  type ImportReport,
  type ImportWarning,
  type RecordName,
  type SkipReason,
} from '@/core/adif/ImportReport';
import { formatDate } from '@/core/logbook/utcDateTime';
import { formatCount } from '@/core/text/formatCount';

export const OUTCOME_LABELS: Record<ImportOutcome | 'newlyConfirmed', string> =
  {
    added: 'Added to your log',
    filled: 'Empty fields filled in',
    newlyConfirmed: 'Now confirmed',
    updated: 'Updated to a newer version',
    unchanged: 'Already in your log, left as it was',
  };

export const SKIP_LABELS: Record<SkipReason, string> = {
  otherMode: 'Not CW',
  repeated: 'Identical to an earlier record',
  missingMode: 'No mode given',
  invalidCallsign: 'Call sign missing or not valid',
  invalidDate: 'Date missing or not YYYYMMDD',
  invalidTime: 'Time missing or not HHMM',
  wrongLength: 'Call, date, time, band or mode longer than its stated length',
  incomplete: 'Record cut short',
};

export const WARNING_LABELS: Record<ImportWarning, string> = {
  otherValues:
    'The file has another report, name, place or note; yours was kept',
  unusualCallsign: 'Unusual call sign',
  frequencyOutOfBand: 'Frequency unreadable or not in the record’s band',
  lengthCorrected: 'A field longer than its stated length was read whole',
};

export function formatReportTitle(report: ImportReport): string {
  const addedCount = countRecords(report, 'added');
  const changedCount =
    countRecords(report, 'filled') + countRecords(report, 'updated');
  if (addedCount > 0) {
    return `${formatCount(addedCount, 'contact')} imported`;
  }
  return changedCount > 0
    ? `${formatCount(changedCount, 'contact')} updated`
    : 'No new contacts';
}

/** `Record 12 · K1ABC · 8 Jan 2027`. */
export function formatRecordName(name: RecordName): string {
  const { recordNumber, callsign, qsoDateUtc } = name;
  return [
    `Record ${recordNumber}`,
    callsign,
    qsoDateUtc && formatDate(qsoDateUtc),
  ]
    .filter(Boolean)
    .join(' · ');
}
