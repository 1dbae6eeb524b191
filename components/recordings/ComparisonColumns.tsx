import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/tokens';

/** At normal text size, a narrower window breaks call signs across lines. */
const MIN_TWO_COLUMN_WIDTH = 260;

/** False if large text leaves room for only one column. */
export function useHasTwoColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH;
}

interface ComparisonColumnsProps {
  original: ReactNode;
  corrected: ReactNode;
}

export function ComparisonColumns({
  original,
  corrected,
}: ComparisonColumnsProps) {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{original}</View>
      <View style={styles.column}>{corrected}</View>
    </View>
  );
}

const LABELS = {
  original: { children: 'Original', color: 'textMuted' },
  corrected: { children: 'Corrected', color: 'success' },
} as const;

export function TranscriptLabel({ kind }: { kind: keyof typeof LABELS }) {
  return <AppText role="heading" variant="overline" {...LABELS[kind]} />;
}

/** With one column, each row has these labels instead. */
export function ColumnHeadings() {
  return (
    useHasTwoColumns() && (
      <View style={styles.headings}>
        <ComparisonColumns
          original={<TranscriptLabel kind="original" />}
          corrected={<TranscriptLabel kind="corrected" />}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  headings: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  column: { flex: 1 },
});
