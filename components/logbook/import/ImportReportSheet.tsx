import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DisclosureRow } from '@/components/logbook/DisclosureRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import type {
  ImportReport,
  RecordGroup,
  ReportTopic,
} from '@/core/adif/ImportReport';
import { formatCount, formatInteger } from '@/core/text/formatCount';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useStores } from '@/hooks/useStores';

import {
  formatRecordName,
  formatReportTitle,
  OUTCOME_LABELS,
  SKIP_LABELS,
  WARNING_LABELS,
} from './importReportText';

/** More than fit on one line. */
const PREVIEW_CALL_COUNT = 8;

/** What the last import did with each record. */
export function ImportReportSheet() {
  const { logbook } = useStores();
  const currentReport = useStore(logbook, (state) => state.importReport);
  const report = useLastNonNull(currentReport);
  const { dismissImportReport } = logbook.getState();
  if (report === null) {
    return null;
  }

  return (
    <Sheet
      isOpen={currentReport !== null}
      onClose={dismissImportReport}
      title={formatReportTitle(report)}
    >
      <AppText color="textSecondary">
        {report.fileName} has {formatCount(report.recordCount, 'record')}.
      </AppText>
      <ReportSection title="Result" labels={OUTCOME_LABELS} report={report} />
      <ReportSection title="Skipped" labels={SKIP_LABELS} report={report} />
      <ReportSection
        title="Worth a check"
        labels={WARNING_LABELS}
        report={report}
      />
      <Button label="Done" onPress={dismissImportReport} />
    </Sheet>
  );
}

interface ReportSectionProps {
  title: string;
  labels: Partial<Record<ReportTopic, string>>;
  report: ImportReport;
}

function ReportSection({ title, labels, report }: ReportSectionProps) {
  const rows = Object.entries(labels).flatMap(([topic, label]) => {
    const group = report.groups[topic as ReportTopic];
    return group ? { label, group } : [];
  });
  return rows.length === 0 ? null : (
    <Section title={title}>
      {rows.map(({ label, group }) => (
        <DisclosureRow
          key={label}
          label={label}
          count={group.recordCount}
          preview={group.names
            .slice(0, PREVIEW_CALL_COUNT)
            .map((name) => name.callsign || `Record ${name.recordNumber}`)
            .join(', ')}
        >
          <RecordNames group={group} />
        </DisclosureRow>
      ))}
    </Section>
  );
}

function RecordNames({
  group: { names, recordCount },
}: {
  group: RecordGroup;
}) {
  const lines = [...names]
    .sort((first, second) => first.recordNumber - second.recordNumber)
    .map(formatRecordName);
  if (recordCount > names.length) {
    lines.push(`and ${formatInteger(recordCount - names.length)} more`);
  }
  return (
    <AppText selectable variant="caption" color="textSecondary">
      {lines.join('\n')}
    </AppText>
  );
}
