import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { useCurrentSymbolIndex } from '@/hooks/send/useCurrentSymbolIndex';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import { createKeyedTone } from '@/services/sending/createKeyedTone';
import { colors, radii, spacing } from '@/theme/tokens';

import { CardHeading } from './CardHeading';
import { formatSendDuration } from './formatSendDuration';
import { MorseSymbolList } from './MorseSymbolList';

/** The height of a symbol, so that the first keystroke moves nothing. */
const PLACEHOLDER_MIN_HEIGHT = 55;

/** The dits and dahs of `text`, and how long they take to send. */
export function MorsePreview({ text }: { text: string }) {
  const settings = useStore(useStores().settings, (state) => state.values);
  const transmission = useTransmission();
  const currentIndex = useCurrentSymbolIndex('message');
  const plannedKeying = useMemo(
    () => createKeyedTone({ kind: 'message', text }, settings).createKeying(),
    [text, settings],
  );
  const keying =
    transmission?.kind === 'message' ? transmission.keying : plannedKeying;
  const isEmpty = keying.symbols.length === 0;

  return (
    <View style={styles.preview}>
      <CardHeading
        title="Morse"
        readout={formatSendDuration(keying.durationMs)}
      />
      {isEmpty ? (
        <View style={styles.placeholder}>
          <AppText variant="caption" color="textMuted">
            Dits and dahs appear as you type
          </AppText>
        </View>
      ) : (
        <MorseSymbolList symbols={keying.symbols} currentIndex={currentIndex} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: PLACEHOLDER_MIN_HEIGHT,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.sm,
  },
});
