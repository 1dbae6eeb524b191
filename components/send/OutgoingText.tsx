import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { joinSymbols } from '@/core/morse/keying';
import { useCurrentSymbolIndex } from '@/hooks/send/useCurrentSymbolIndex';
import type { Transmission } from '@/store/senderStore';
import { MAX_CHROME_FONT_SCALE } from '@/theme/tokens';

/** About half of the line on the narrowest phone. */
const VISIBLE_SENT_SYMBOL_COUNT = 10;

/** One line of the message, marked up to the symbol being sent. */
export function OutgoingText({ transmission }: { transmission: Transmission }) {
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
        style={styles.sent}
      >
        {joinSymbols(symbols.slice(startIndex, pendingIndex))}
      </AppText>
      {joinSymbols(symbols.slice(pendingIndex))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  sent: { textDecorationLine: 'underline' },
});
