import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

export function DecodeControls() {
  const { decoder, operating, sender, services } = useStores();
  const isIdle = useDecoder((state) => state.status === 'idle');
  const isEmpty = useDecoder((state) => state.lines.length === 0);
  const { start, stop, clear } = decoder.getState();

  async function toggleDecoding() {
    services.haptics.playLightImpact();
    if (isIdle) {
      await start();
    } else {
      // Either Stop must end a transmission, and its text belongs to the session.
      await sender.getState().stop();
      await stop();
    }
  }

  return (
    <View style={styles.controls}>
      <HeaderButton
        icon="megaphone-outline"
        label="Call CQ"
        onPress={operating.getState().openForCq}
      />
      <Button
        label="Clear"
        variant="outline"
        color="textSecondary"
        isDisabled={isEmpty}
        onPress={clear}
        style={styles.clearButton}
      />
      <Button
        label={isIdle ? 'Start' : 'Stop'}
        icon={isIdle ? 'play-outline' : 'stop-outline'}
        variant={isIdle ? 'solid' : 'outline'}
        onPress={toggleDecoding}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.md, minHeight: 52 },
  clearButton: { flexGrow: 1 },
  mainButton: { flexGrow: 6 },
});
