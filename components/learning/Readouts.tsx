import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme/tokens';

export interface Readout {
  label: string;
  value: string;
  note?: string;
  needsWork?: boolean;
}

/** Figures in rows of three. */
export function Readouts({ readouts }: { readouts: Readout[] }) {
  return (
    <View style={styles.grid}>
      {readouts.map(({ label, value, note, needsWork }) => (
        <View accessible key={label} style={styles.cell}>
          <AppText variant="footnote" color="textMuted">
            {label}
          </AppText>
          <View style={styles.value}>
            <AppText
              variant="callsign"
              color={needsWork ? 'warning' : 'textPrimary'}
            >
              {value}
            </AppText>
            {needsWork && (
              <Icon name="warning-outline" color="warning" size="sm" />
            )}
          </View>
          {note ? (
            <AppText variant="footnote" color="textMuted">
              {note}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
