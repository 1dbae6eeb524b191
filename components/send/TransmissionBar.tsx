import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useTransmission } from '@/hooks/send/useTransmission';
import { applyOpacity, opacities, spacing } from '@/theme/tokens';

import { OutgoingText } from './OutgoingText';
import { StopButton } from './StopButton';
import { TransmissionProgress } from './TransmissionProgress';

/** On Decode: a transmission that was started on another screen. */
export function TransmissionBar() {
  const transmission = useTransmission();
  if (transmission === null) {
    return null;
  }
  return (
    <Card style={styles.bar}>
      <View style={styles.progress}>
        <TransmissionProgress transmission={transmission} />
        <OutgoingText transmission={transmission} />
      </View>
      <StopButton size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderColor: applyOpacity('gold', opacities.outline),
  },
  progress: { flex: 1 },
});
