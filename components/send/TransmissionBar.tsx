import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useTransmission } from '@/hooks/send/useTransmission';
import { applyOpacity, opacities, spacing } from '@/theme/tokens';

import { OutgoingText } from './OutgoingText';
import { StopButton } from './StopButton';
import { TransmissionProgress } from './TransmissionProgress';

/** Keeps Stop one tap away on a screen that has no sending controls. */
export function TransmissionBar() {
  const transmission = useTransmission();
  const isFocused = useIsFocused();
  if (transmission === null || !isFocused) {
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
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderColor: applyOpacity('gold', opacities.outline),
  },
  progress: { flex: 1 },
});
