import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { formatCount } from '@/core/text/formatCount';
import type { LogbookStatistics } from '@/services/logbook/contactStatistics';
import { spacing } from '@/theme/tokens';

import { StatisticsRow } from './StatisticsRow';

export function LogbookSummary({
  statistics,
}: {
  statistics: LogbookStatistics;
}) {
  const { unexportedCount } = statistics;
  const isAllExported = unexportedCount === 0;
  return (
    <Card style={styles.card}>
      <StatisticsRow
        values={{
          Contacts: statistics.contactCount,
          Countries: statistics.countryCount,
          Confirmed: statistics.confirmedCount,
        }}
      />
      <Divider />
      <View style={styles.backupStatus}>
        <Icon
          name={isAllExported ? 'shield-checkmark-outline' : 'shield-outline'}
          color={isAllExported ? 'success' : 'warning'}
          size="sm"
        />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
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
  text: { flex: 1 },
});
