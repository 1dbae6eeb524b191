import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatInteger } from '@/core/text/formatCount';
import { spacing } from '@/theme/tokens';

interface StatisticsRowProps {
  /** Values by label. Counts are drawn as readouts, and text smaller. */
  values: Record<string, number | string>;
}

export function StatisticsRow({ values }: StatisticsRowProps) {
  const entries = Object.entries(values);
  // Equal columns, until large text makes one wider and wraps the rest.
  const columnStyle = {
    minWidth: `${Math.floor(100 / entries.length)}%`,
  } as const;
  return (
    <View style={styles.row}>
      {entries.map(([label, value]) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.column, columnStyle]}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          {typeof value === 'number' ? (
            <AppText variant="readout">{formatInteger(value)}</AppText>
          ) : (
            <AppText variant="mono">{value}</AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
});
