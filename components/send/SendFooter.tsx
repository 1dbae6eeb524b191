import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useEndNotice } from '@/hooks/send/useEndNotice';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import type { TextRequest } from '@/services/sending/createKeyedTone';
import { spacing } from '@/theme/tokens';

import { SendButton } from './SendButton';
import { TransmissionProgress } from './TransmissionProgress';

const BUTTONS = {
  message: { label: 'Send', accessibilityLabel: 'Send message' },
  practice: { label: 'Play', icon: 'play-outline' },
} as const;

export function SendFooter({ kind, text }: TextRequest) {
  const { sender } = useStores();
  const transmission = useTransmission();
  const endNotice = useEndNotice();

  function handleSend() {
    Keyboard.dismiss();
    sender.getState().send({ kind, text });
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
            {...BUTTONS[kind]}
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
