import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { spacing } from '@/theme/tokens';

import { UNKNOWN_COUNTRY } from './contactText';

const CONTINENT_NAMES: Record<string, string> = {
  AF: 'Africa',
  AN: 'Antarctica',
  AS: 'Asia',
  EU: 'Europe',
  NA: 'North America',
  OC: 'Oceania',
  SA: 'South America',
};

/** The country, continent and CQ zone of `callsign`. */
export function CountryLine({ callsign }: { callsign: string }) {
  const country = lookupCountry(callsign);
  return (
    <View style={styles.line}>
      <Icon name="globe-outline" color={country ? 'accent' : 'textMuted'} />
      <View style={styles.text}>
        <AppText variant="label" color={country ? 'textPrimary' : 'textMuted'}>
          {country?.countryName ?? UNKNOWN_COUNTRY}
        </AppText>
        {country && (
          <AppText variant="caption" color="textMuted">
            {CONTINENT_NAMES[country.continent]} · CQ zone {country.cqZone}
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
