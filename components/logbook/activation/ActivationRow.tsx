import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { formatReferences } from '@/core/logbook/references';
import { formatDate } from '@/core/logbook/utcDateTime';
import { formatCount } from '@/core/text/formatCount';
import type { ActivationSummary } from '@/services/logbook/activationRepository';
import { spacing } from '@/theme/tokens';

export function ActivationRow({ summary }: { summary: ActivationSummary }) {
  const navigation = useNavigation();
  const { id, isRunning, references, firstDateUtc, contactCount } = summary;
  return (
    <Card glow={isRunning ? 'accent' : undefined} style={styles.card}>
      <LinkRow
        title={formatReferences(references)}
        description={[
          isRunning ? 'Running' : formatDate(firstDateUtc),
          formatCount(contactCount, 'contact'),
        ].join(' · ')}
        onPress={() => navigation.navigate('Activation', { activationId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.md },
});
