import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import {
  getMarksWidth,
  getSpokenPattern,
  MorseMarks,
} from '@/components/MorseMarks';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import {
  applyOpacity,
  colors,
  opacities,
  radii,
  spacing,
  type ColorName,
} from '@/theme/tokens';

const SYMBOL_PADDING = spacing.sm;
const SYMBOL_GAP = spacing.xs;
const WORD_GAP_WIDTH = spacing.lg;

export type SymbolState = 'pending' | 'current' | 'sent';

const MARK_COLORS: Record<SymbolState, ColorName> = {
  pending: 'accent',
  current: 'gold',
  sent: 'textMuted',
};

/** Includes the gap that follows the symbol. */
export function getSymbolWidth(symbol: string): number {
  if (symbol === ' ') {
    return WORD_GAP_WIDTH;
  }
  const marksWidth = getMarksWidth(MORSE_PATTERNS[symbol]);
  return marksWidth + 2 * SYMBOL_PADDING + SYMBOL_GAP;
}

interface MorseSymbolProps {
  symbol: string;
  state: SymbolState;
}

/** One character, drawn as dits and dahs over its name. */
export const MorseSymbol = memo(function MorseSymbol({
  symbol,
  state,
}: MorseSymbolProps) {
  const isCurrent = state === 'current';
  const tileStyle = [
    styles.tile,
    isCurrent && styles.current,
    { width: getSymbolWidth(symbol) - SYMBOL_GAP },
  ];
  if (symbol === ' ') {
    return <View style={tileStyle} />;
  }
  const pattern = MORSE_PATTERNS[symbol];
  return (
    <View
      accessible
      role="img"
      aria-label={`${symbol}: ${getSpokenPattern(pattern)}`}
      aria-selected={isCurrent}
      style={[styles.symbol, tileStyle]}
    >
      <MorseMarks pattern={pattern} color={MARK_COLORS[state]} />
      <AppText
        variant="monoCaption"
        color={isCurrent ? 'gold' : 'textSecondary'}
      >
        {symbol}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { marginRight: SYMBOL_GAP, borderRadius: radii.sm },
  symbol: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.recessed,
    borderWidth: 1,
    borderColor: colors.border,
  },
  current: {
    backgroundColor: applyOpacity('gold', opacities.tint),
    borderColor: applyOpacity('gold', opacities.outline),
  },
});
