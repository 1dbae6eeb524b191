import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { useCurrentSymbolIndex } from '@/hooks/send/useCurrentSymbolIndex';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import {
  createKeyedTone,
  type TextRequest,
} from '@/services/sending/createKeyedTone';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { CardHeading } from './CardHeading';
import { formatSendDuration } from './formatSendDuration';
import { MorseSymbolList } from './MorseSymbolList';

/** The dits and dahs of `text`, and how long they take to send. */
export function MorsePreview({ kind, text }: TextRequest) {
  const settings = useStore(useStores().settings, (state) => state.values);
  const transmission = useTransmission();
  const currentIndex = useCurrentSymbolIndex(kind);
  const plannedTone = useMemo(
    () => createKeyedTone({ kind, text }, settings),
    [kind, text, settings],
  );
  const { keying } = transmission?.kind === kind ? transmission : plannedTone;

  if (keying.symbols.length === 0) {
    return (
      <View style={styles.preview}>
        <CardHeading title="Morse" />
        <View style={styles.placeholder}>
          <AppText variant="caption" color="textMuted">
            The dits and dahs appear as you type.
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.preview}>
      <CardHeading
        title="Morse"
        readout={formatSendDuration(keying.durationMs)}
      />
      <MorseSymbolList symbols={keying.symbols} currentIndex={currentIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
  placeholder: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
  },
});
