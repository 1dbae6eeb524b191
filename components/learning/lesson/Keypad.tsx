import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  getHighlightStyle,
  KEY_SURFACE,
} from '@/components/learning/surfaceStyles';
import { SymbolText } from '@/components/learning/SymbolText';
import { Touchable } from '@/components/Touchable';
import { clamp } from '@/core/dsp/statistics';
import { getLessonSymbols } from '@/core/learning/course';
import { getSymbolName } from '@/core/learning/symbolNames';
import { LETTERS, MORSE_PATTERNS } from '@/core/morse/alphabet';
import { fontSizes, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

/** Letters, digits, punctuation, prosigns: where the eye looks for them. */
const KEY_ORDER = [...new Set([...LETTERS, ...Object.keys(MORSE_PATTERNS)])];
const MAX_KEY_HEIGHT = 136;
const WINDOW_HEIGHT_FRACTION = 0.4;
/** The gap between keys lies inside their touch targets. */
const KEY_INSET = 3;

interface KeypadProps {
  lessonNumber: number;
  /** The key that an introduction asks for. */
  hintedSymbol: string | null;
  onPress: (symbol: string) => void;
}

export const Keypad = memo(function Keypad({
  lessonNumber,
  hintedSymbol,
  onPress,
}: KeypadProps) {
  const window = useWindowDimensions();
  const lessonSymbols = getLessonSymbols(lessonNumber);
  const symbols = KEY_ORDER.filter((symbol) => lessonSymbols.includes(symbol));
  const columnCount =
    symbols.length <= 3 ? symbols.length : Math.ceil(Math.sqrt(symbols.length));
  const rowCount = Math.ceil(symbols.length / columnCount);
  const keySize = {
    width: `${Math.floor(1000 / columnCount) / 10}%`,
    height: clamp(
      (WINDOW_HEIGHT_FRACTION * window.height) / rowCount,
      TOUCH_TARGET_SIZE,
      MAX_KEY_HEIGHT,
    ),
  } as const;
  const paddingHorizontal = Math.min(
    spacing.lg - KEY_INSET,
    (window.width - columnCount * (TOUCH_TARGET_SIZE + 1)) / 2,
  );

  return (
    <View style={[styles.keypad, { paddingHorizontal }]}>
      {symbols.map((symbol) => (
        <Touchable
          key={symbol}
          aria-label={getSymbolName(symbol)}
          onPress={() => onPress(symbol)}
          style={keySize}
        >
          <View
            style={[
              styles.face,
              symbol === hintedSymbol && getHighlightStyle('accent'),
            ]}
          >
            <SymbolText
              symbol={symbol}
              fontSize={columnCount <= 4 ? fontSizes.xxl : fontSizes.xl}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
  face: { ...KEY_SURFACE, flex: 1, margin: KEY_INSET },
});
