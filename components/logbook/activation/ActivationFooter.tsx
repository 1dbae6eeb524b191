import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { Activation } from '@/core/logbook/activation';
import { useActivationControls } from '@/hooks/logbook/useActivationControls';
import { spacing } from '@/theme/tokens';

export function ActivationFooter({ activation }: { activation: Activation }) {
  const navigation = useNavigation();
  const { startActivation, endActivation } = useActivationControls();

  if (!activation.isRunning) {
    return (
      <Button
        label="Resume activation"
        icon="play-outline"
        variant="outline"
        onPress={() => startActivation(activation.id, activation)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label="End"
        accessibilityLabel="End activation"
        icon="stop-outline"
        variant="outline"
        onPress={endActivation}
        style={styles.button}
      />
      <Button
        label="Log contact"
        icon="add"
        onPress={() => navigation.navigate('ContactEditor', { prefill: {} })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
