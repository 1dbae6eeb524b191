import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { findEntity } from '@/core/callsign/entities';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { UNKNOWN_COUNTRY } from '@/core/logbook/searchText';
import { spacing } from '@/theme/tokens';

const CONTINENT_NAMES: Record<string, string> = {
  AF: 'Africa',
  AN: 'Antarctica',
  AS: 'Asia',
  EU: 'Europe',
  NA: 'North America',
  OC: 'Oceania',
  SA: 'South America',
};

interface CountryLineProps {
  callsign: string;
  /** Overrides the call sign's country. */
  dxccCode?: number | null;
}

/** The country of `callsign`, with its continent and CQ zone if they are known. */
export function CountryLine({ callsign, dxccCode = null }: CountryLineProps) {
  const country = findEntity({ callsign, dxccCode });
  const region = lookupCountry(callsign);
  return (
    <View style={styles.line}>
      <Icon name="globe-outline" color={country ? 'accent' : 'textMuted'} />
      <View style={styles.text}>
        <AppText variant="label" color={country ? 'textPrimary' : 'textMuted'}>
          {country?.countryName ?? UNKNOWN_COUNTRY}
        </AppText>
        {region && region.dxccCode === country?.dxccCode && (
          <AppText variant="caption" color="textMuted">
            {CONTINENT_NAMES[region.continent]} · CQ zone {region.cqZone}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
