import type { ConversionWarning } from '@/core/adif/convertRecord';
import type {
  ImportReport,
  RecordGroup,
  SkipReason,
} from '@/core/adif/ImportPlan';
import { formatCount } from '@/core/text/formatCount';

export type ReportReason = SkipReason | ConversionWarning;

export const REASON_LABELS: Record<ReportReason, string> = {
  duplicate: 'Already in your log',
  otherMode: 'Not CW',
  missingMode: 'No mode given',
  invalidCallsign: 'Call sign missing or not valid',
  invalidDate: 'Date missing or not YYYYMMDD',
  invalidTime: 'Time missing or not HHMM',
  unsupportedBand: 'Band or frequency not within 160m to 70cm',
  wrongLength: 'A field is longer than its stated length',
  incomplete: 'Record cut short',
  frequencyDropped: 'Frequency left out: it is not in the record’s band',
  unreadableText: 'Name or notes not UTF-8: some letters show as �',
};

export function formatReportTitle({ importedCount }: ImportReport): string {
  return importedCount === 0
    ? 'No new contacts'
    : `${formatCount(importedCount, 'contact')} imported`;
}

/** Names the first records of a group that the user may want to repair. */
export function formatExamples({
  reason,
  recordCount,
  examples,
}: RecordGroup<ReportReason>): string | undefined {
  if (reason === 'duplicate' || reason === 'otherMode') {
    return undefined;
  }
  const names = examples.map(({ recordNumber, callsign }) =>
    callsign ? `${recordNumber} (${callsign})` : String(recordNumber),
  );
  const noun = recordCount === 1 ? 'Record' : 'Records';
  return `${noun} ${names.join(', ')}${recordCount > names.length ? ', …' : ''}`;
}
