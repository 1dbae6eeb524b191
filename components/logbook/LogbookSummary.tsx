import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/core/text/formatCount';
import type { LogbookStatistics } from '@/services/logbook/contactStatistics';
import { spacing } from '@/theme/tokens';

import { StatisticsRow } from './StatisticsRow';

export function LogbookSummary({
  statistics,
}: {
  statistics: LogbookStatistics;
}) {
  const navigation = useNavigation();
  const { contactCount, countryCount, confirmedCount, unexportedCount } =
    statistics;
  const isAllExported = unexportedCount === 0;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="Countries by band"
        accessibilityValue={{
          text: `Contacts: ${contactCount}, countries: ${countryCount}, confirmed: ${confirmedCount}`,
        }}
        onPress={() => navigation.navigate('Countries')}
        style={styles.link}
      >
        <View style={styles.fill}>
          <StatisticsRow
            values={{
              Contacts: contactCount,
              Countries: countryCount,
              Confirmed: confirmedCount,
            }}
          />
        </View>
        <Icon name="chevron-forward" color="textMuted" size="sm" />
      </Touchable>
      <Divider />
      <View style={styles.backupStatus}>
        <Icon
          name={isAllExported ? 'shield-checkmark-outline' : 'shield-outline'}
          color={isAllExported ? 'success' : 'warning'}
          size="sm"
        />
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {isAllExported
            ? 'Every contact is exported'
            : `${formatCount(unexportedCount, 'contact')} not yet exported`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  backupStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
