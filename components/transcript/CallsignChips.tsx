import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { UNKNOWN_COUNTRY } from '@/components/logbook/contactText';
import { Touchable } from '@/components/Touchable';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { useWorkedStatus } from '@/hooks/logbook/useWorkedStatus';
import { colors, MAX_CHROME_FONT_SCALE, radii, spacing } from '@/theme/tokens';

import { WORKED_STATUS_BADGES } from './workedStatusBadges';

interface CallsignChipsProps {
  callsigns: readonly string[];
  onPress: (callsign: string) => void;
}

/** One row of chips, which scrolls out to the edges of a padded screen. */
export function CallsignChips({ callsigns, onPress }: CallsignChipsProps) {
  if (callsigns.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={callsigns}
      keyExtractor={(callsign) => callsign}
      renderItem={({ item }) => (
        <CallsignChip callsign={item} onPress={() => onPress(item)} />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

interface CallsignChipProps {
  callsign: string;
  onPress: () => void;
}

function CallsignChip({ callsign, onPress }: CallsignChipProps) {
  const workedStatus = useWorkedStatus(callsign);
  const badge = workedStatus && WORKED_STATUS_BADGES[workedStatus];
  const countryName = lookupCountry(callsign)?.countryName ?? UNKNOWN_COUNTRY;
  return (
    <Touchable
      aria-label={[callsign, countryName, badge?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.chip}
    >
      <View style={styles.heading}>
        <AppText
          variant="callsign"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {callsign}
        </AppText>
        {badge && (
          <AppText
            variant="footnote"
            color={badge.color}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {badge.label}
          </AppText>
        )}
      </View>
      <AppText
        variant="footnote"
        color="textMuted"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {countryName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
