import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useEndNotice } from '@/hooks/send/useEndNotice';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { SendButton } from './SendButton';
import { TransmissionProgress } from './TransmissionProgress';

export function SendFooter({ text }: { text: string }) {
  const { sender } = useStores();
  const transmission = useTransmission();
  const endNotice = useEndNotice();

  function handleSend() {
    Keyboard.dismiss();
    sender.getState().send({ kind: 'message', text });
  }

  return (
    <>
      {endNotice && <Banner {...endNotice} />}
      <View style={styles.controls}>
        {transmission && (
          <View style={styles.progress}>
            <TransmissionProgress transmission={transmission} />
          </View>
        )}
        <View style={styles.button}>
          <SendButton
            label="Send"
            accessibilityLabel="Send message"
            size="large"
            isDisabled={text.trim() === ''}
            onPress={handleSend}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 4 },
  button: { flexGrow: 1 },
});
