import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { formatDate } from '@/core/logbook/utcDateTime';
import type { CallsignStatistics } from '@/services/logbook/contactStatistics';
import { fontSizes, MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens';

import { CountryLine } from './CountryLine';
import { StatisticsRow } from './StatisticsRow';

/** At the largest size, a longer call sign wraps on a small phone. */
const MAX_LARGE_CALLSIGN_LENGTH = 10;

interface CallsignSummaryProps {
  callsign: string;
  statistics: CallsignStatistics;
}

export function CallsignSummary({
  callsign,
  statistics,
}: CallsignSummaryProps) {
  const { contactCount, confirmedCount, firstDateUtc, lastDateUtc, bands } =
    statistics;
  return (
    <Card glow="accent">
      <View>
        <AppText
          variant="readout"
          color="accent"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={
            callsign.length <= MAX_LARGE_CALLSIGN_LENGTH && styles.largeCallsign
          }
        >
          {callsign}
        </AppText>
        <CountryLine callsign={callsign} dxccCode={statistics.dxccCode} />
      </View>
      <Divider />
      <StatisticsRow
        values={{ Contacts: contactCount, Confirmed: confirmedCount }}
      />
      {firstDateUtc && lastDateUtc && (
        <StatisticsRow
          values={{
            'First contact': formatDate(firstDateUtc),
            'Last contact': formatDate(lastDateUtc),
          }}
        />
      )}
      {bands.length > 0 && (
        <View
          accessible
          aria-label={`Bands worked: ${bands.join(', ')}`}
          style={styles.bands}
        >
          <AppText variant="caption" color="textMuted">
            Bands worked
          </AppText>
          <View style={styles.badges}>
            {bands.map((band) => (
              <Badge key={band} label={band} color="accent" />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  largeCallsign: { fontSize: fontSizes.xxl },
  bands: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
