import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import type { CountryProgress } from '@/core/logbook/countryProgress';
import { colors, spacing } from '@/theme/tokens';

/** A country, and the bands on which it is worked and confirmed. */
export function CountryRow({ country }: { country: CountryProgress }) {
  const { countryName, isConfirmed, slots } = country;
  const label = [
    `${countryName} ${describeStatus(isConfirmed)}`,
    ...slots.map((slot) => `${slot.band} ${describeStatus(slot.isConfirmed)}`),
  ].join(', ');
  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.title}>
        <AppText variant="label" style={styles.name}>
          {countryName}
        </AppText>
        {isConfirmed && (
          <Icon name="checkmark-circle-outline" color="success" />
        )}
      </View>
      <View style={styles.bands}>
        {slots.map((slot) => (
          <Badge
            key={slot.band}
            label={`${slot.band}${slot.isConfirmed ? ' ✓' : ''}`}
            color={slot.isConfirmed ? 'success' : 'textSecondary'}
          />
        ))}
      </View>
    </View>
  );
}

function describeStatus(isConfirmed: boolean): string {
  return isConfirmed ? 'confirmed' : 'worked';
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  bands: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
