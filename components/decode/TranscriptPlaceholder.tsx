import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { OpenFileButton } from '@/components/recordings/OpenFileButton';
import { MorseSymbol } from '@/components/send/MorseSymbol';
import { NO_TEXT_EXPLANATIONS } from '@/core/transcript/noTextReason';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useHasLargeText } from '@/hooks/decode/useHasLargeText';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import type { DecoderState, DecoderStatus } from '@/store/decoder/decoderState';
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

const MANUAL_GAIN_TEXT = {
  title: 'Listening with manual gain…',
  message:
    'Only a signal that passes the mark on the level bar is copied. Automatic gain is in Settings.',
};

const FOLLOWING_TEXT = {
  title: 'Waiting for this signal…',
  message:
    'Its text appears as soon as it sends. Tap it again to hear any signal.',
};

function getText(state: DecoderState, isGainAutomatic: boolean) {
  const { status, noTextReason, followedStationId } = state;
  if (status !== 'listening') {
    return TEXTS[status];
  }
  if (followedStationId !== null) {
    return FOLLOWING_TEXT;
  }
  // A manual threshold hides Morse, which the diagnosis would then deny.
  if (!isGainAutomatic && noTextReason !== 'silence') {
    return MANUAL_GAIN_TEXT;
  }
  return noTextReason ? NO_TEXT_EXPLANATIONS[noTextReason] : TEXTS.listening;
}

/** Fills the transcript while it has no text. */
export function TranscriptPlaceholder() {
  const { decoder, sender } = useStores();
  const status = useDecoder((state) => state.status);
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const [isGainAutomatic] = useSetting('autoGain');
  const { title, message } = useDecoder((state) =>
    getText(state, isGainAutomatic),
  );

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
        <View style={styles.buttons}>
          <Button
            label="Hear a sample"
            icon={hasLargeText ? undefined : 'volume-medium-outline'}
            size="small"
            variant="outline"
            onPress={playSample}
          />
          <OpenFileButton />
        </View>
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
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
