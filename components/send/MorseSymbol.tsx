import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import { DAH_UNITS } from '@/core/morse/timing';
import {
  applyOpacity,
  colors,
  opacities,
  radii,
  spacing,
  type ColorName,
} from '@/theme/tokens';

const DIT_SIZE = spacing.md;
const ELEMENT_GAP = spacing.xs;
const SYMBOL_PADDING = spacing.sm;
const SYMBOL_GAP = spacing.xs;
const WORD_GAP_WIDTH = spacing.lg;

export type SymbolState = 'pending' | 'current' | 'sent';

const MARK_COLORS: Record<SymbolState, ColorName> = {
  pending: 'accent',
  current: 'gold',
  sent: 'textMuted',
};

function getElementWidths(symbol: string): number[] {
  return [...MORSE_PATTERNS[symbol]].map((element) =>
    element === '-' ? DAH_UNITS * DIT_SIZE : DIT_SIZE,
  );
}

/** Includes the gap that follows the symbol. */
export function getSymbolWidth(symbol: string): number {
  if (symbol === ' ') {
    return WORD_GAP_WIDTH;
  }
  const marksWidth = getElementWidths(symbol).reduce(
    (sum, width) => sum + ELEMENT_GAP + width,
  );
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
  const backgroundColor = colors[MARK_COLORS[state]];
  const spokenPattern = [...MORSE_PATTERNS[symbol]]
    .map((element) => (element === '-' ? 'dah' : 'dit'))
    .join(' ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${symbol}: ${spokenPattern}`}
      aria-selected={isCurrent}
      style={[styles.symbol, tileStyle]}
    >
      <View style={styles.marks}>
        {getElementWidths(symbol).map((elementWidth, index) => (
          <View
            key={index}
            style={[styles.mark, { width: elementWidth, backgroundColor }]}
          />
        ))}
      </View>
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
  marks: { flexDirection: 'row', gap: ELEMENT_GAP },
  mark: { height: DIT_SIZE, borderRadius: radii.pill },
});
