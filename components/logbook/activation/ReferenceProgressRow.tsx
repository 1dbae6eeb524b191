import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import {
  listProgress,
  type Activation,
  type ReferenceProgress,
} from '@/core/logbook/activation';
import { formatDate } from '@/core/logbook/utcDateTime';
import { useIsTransferring } from '@/hooks/logbook/useIsTransferring';
import { useUtcDate } from '@/hooks/logbook/useUtcDate';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

interface ReferenceProgressRowProps {
  activation: Activation;
  reference: string;
  canExport: boolean;
}

/** One park or summit: its count toward the minimum, and its upload file. */
export function ReferenceProgressRow({
  activation,
  reference,
  canExport,
}: ReferenceProgressRowProps) {
  const { exportActivation } = useStores().logbook.getState();
  const isTransferring = useIsTransferring();
  const periods = listProgress(activation, reference, useUtcDate());
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <AppText variant="callsign" color="accent">
          {reference}
        </AppText>
        <Button
          label="Export"
          accessibilityLabel={`Export ${reference}`}
          icon="share-outline"
          variant="outline"
          size="small"
          isDisabled={!canExport || isTransferring}
          onPress={() => exportActivation(activation, reference)}
        />
      </View>
      {periods.map((progress) => (
        <PeriodProgress key={progress.dateUtc} progress={progress} />
      ))}
    </View>
  );
}

function PeriodProgress({ progress }: { progress: ReferenceProgress }) {
  const { programme, count, minimumCount, dateUtc } = progress;
  const isReached = count >= minimumCount;
  const scope = {
    POTA: formatDate(dateUtc),
    SOTA: 'stations',
    WWFF: 'all visits',
  }[programme];
  const label = `${programme} · ${scope}`;
  return (
    <View style={styles.period}>
      <View accessible style={styles.line}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="mono" color={isReached ? 'success' : 'textPrimary'}>
          {count} of {minimumCount}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={Math.min(1, count / minimumCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  period: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
