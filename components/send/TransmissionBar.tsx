import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { joinSymbols } from '@/core/morse/keying';
import { useCurrentSymbolIndex } from '@/hooks/send/useCurrentSymbolIndex';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import type { Transmission } from '@/store/senderStore';
import {
  applyOpacity,
  MAX_CHROME_FONT_SCALE,
  opacities,
  spacing,
} from '@/theme/tokens';

import { NextReply, type ReplyHandlers } from './NextReply';
import { StopButton } from './StopButton';
import { TransmissionProgress } from './TransmissionProgress';

/** About half of the line on the narrowest phone. */
const VISIBLE_SENT_SYMBOL_COUNT = 10;

/** On Decode: the transmission in progress, or else the next reply of a contact. */
export function TransmissionBar(replyHandlers: ReplyHandlers) {
  const transmission = useTransmission();
  const conversation = useStore(
    useStores().sender,
    (state) => state.conversation,
  );

  if (transmission !== null) {
    return (
      <Card style={[styles.bar, styles.row]}>
        <View style={styles.progress}>
          <TransmissionProgress transmission={transmission} />
          {transmission.kind !== 'practice' && (
            <OutgoingText transmission={transmission} />
          )}
        </View>
        <StopButton size="small" />
      </Card>
    );
  }
  return conversation?.hasStarted ? (
    <Card style={styles.bar}>
      <NextReply {...replyHandlers} conversation={conversation} />
    </Card>
  ) : null;
}

/** One line of the message, in gold up to the symbol being sent. */
function OutgoingText({ transmission }: { transmission: Transmission }) {
  const { symbols } = transmission.keying;
  const currentIndex = useCurrentSymbolIndex(transmission.kind);
  const pendingIndex = currentIndex === null ? 0 : currentIndex + 1;
  const startIndex = Math.max(0, pendingIndex - VISIBLE_SENT_SYMBOL_COUNT);
  return (
    <AppText
      variant="monoCaption"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      <AppText
        variant="monoCaption"
        color="gold"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {joinSymbols(symbols.slice(startIndex, pendingIndex))}
      </AppText>
      {joinSymbols(symbols.slice(pendingIndex))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderColor: applyOpacity('gold', opacities.outline),
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  progress: { flex: 1 },
});
