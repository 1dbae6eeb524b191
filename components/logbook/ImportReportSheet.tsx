import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import type { RecordGroup } from '@/core/adif/ImportPlan';
import { formatInteger } from '@/core/text/formatCount';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import {
  formatExamples,
  formatReportTitle,
  REASON_LABELS,
  type ReportReason,
} from './importReportText';

/** What the last import added, skipped and left out. */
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
      <Section title={report.fileName}>
        <CountRow label="Records in the file" count={report.recordCount} />
        <CountRow label="Added to your log" count={report.importedCount} />
        {report.newlyConfirmedCount > 0 && (
          <CountRow label="Now confirmed" count={report.newlyConfirmedCount} />
        )}
      </Section>
      <GroupSection title="Skipped" groups={report.skipped} />
      <GroupSection title="Imported, but check" groups={report.warnings} />
      {report.discardedFieldNames.length > 0 && (
        <Section title="Fields not kept">
          <AppText variant="caption" color="textSecondary">
            Keep your original file if you need these.
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {report.discardedFieldNames.join(', ')}
          </AppText>
        </Section>
      )}
      <Button label="Done" onPress={dismissImportReport} />
    </Sheet>
  );
}

interface GroupSectionProps {
  title: string;
  groups: RecordGroup<ReportReason>[];
}

function GroupSection({ title, groups }: GroupSectionProps) {
  return groups.length === 0 ? null : (
    <Section title={title}>
      {groups.map((group) => (
        <CountRow
          key={group.reason}
          label={REASON_LABELS[group.reason]}
          detail={formatExamples(group)}
          count={group.recordCount}
        />
      ))}
    </Section>
  );
}

interface CountRowProps {
  label: string;
  detail?: string;
  count: number;
}

function CountRow({ label, detail, count }: CountRowProps) {
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      accessibilityHint={detail}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {detail && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant="mono">{formatInteger(count)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
