import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MorseSymbol } from '@/components/send/MorseSymbol';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useHasLargeText } from '@/hooks/decode/useHasLargeText';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { useStores } from '@/hooks/useStores';
import type { DecoderStatus } from '@/store/decoder/decoderState';
import { spacing } from '@/theme/tokens';

const TEXTS: Record<DecoderStatus, { title: string; message: string }> = {
  idle: {
    title: 'Ready to copy',
    message: 'Hold the phone near a radio’s speaker and tap Start.',
  },
  starting: { title: 'Starting…', message: 'Opening the audio input.' },
  listening: {
    title: 'Listening…',
    message:
      'Speed and tone are found for you. To pick one of several signals, tap it in the waterfall.',
  },
  paused: {
    title: 'Paused',
    message: 'Text appears here when decoding resumes.',
  },
  sample: {
    title: 'Playing a sample…',
    message: 'Tap any underlined word to see what it means.',
  },
};

/** Fills the transcript while it has no text. */
export function TranscriptPlaceholder() {
  const { decoder, sender } = useStores();
  const status = useDecoder((state) => state.status);
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { title, message } = TEXTS[status];

  async function playSample() {
    await sender.getState().stop();
    await decoder.getState().playSample();
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {status === 'idle' && !isCompact && !hasLargeText && (
        <View aria-hidden style={styles.morse}>
          <MorseSymbol symbol="C" state="pending" />
          <MorseSymbol symbol="Q" state="pending" />
        </View>
      )}
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {status === 'idle' && (
        <Button
          label="Hear a sample"
          icon={hasLargeText ? undefined : 'volume-medium-outline'}
          size={hasLargeText ? 'small' : 'medium'}
          variant="outline"
          onPress={playSample}
          style={styles.button}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  morse: { flexDirection: 'row', marginBottom: spacing.xs },
  text: { maxWidth: 280, textAlign: 'center' },
  button: { marginTop: spacing.sm },
});
