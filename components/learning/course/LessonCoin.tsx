import { StyleSheet, View } from 'react-native';

import {
  getHighlightStyle,
  KEY_SURFACE,
} from '@/components/learning/surfaceStyles';
import { SymbolText } from '@/components/learning/SymbolText';
import { getNewSymbols, isPassing } from '@/core/learning/course';
import type { Progress } from '@/core/learning/Progress';
import { createGlow, radii, type ColorName } from '@/theme/tokens';

interface LessonCoinProps {
  lessonNumber: number;
  progress: Progress;
  diameter: number;
}

/** A lesson's new symbols: cyan if it is next, and gold once it is passed. */
export function LessonCoin({
  lessonNumber,
  progress,
  diameter,
}: LessonCoinProps) {
  const isSuggested = lessonNumber === progress.suggestedLessonNumber;
  const isPassed = isPassing(progress.bestPercents.get(lessonNumber));
  const highlightColor: ColorName = isSuggested ? 'accent' : 'gold';
  const isHighlighted = isSuggested || isPassed;
  return (
    <View
      style={[
        styles.coin,
        { width: diameter, height: diameter },
        isHighlighted && getHighlightStyle(highlightColor),
        isSuggested && styles.glow,
      ]}
    >
      {getNewSymbols(lessonNumber).map((symbol) => (
        <SymbolText
          key={symbol}
          symbol={symbol}
          fontSize={0.42 * diameter}
          color={isHighlighted ? highlightColor : 'textMuted'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  coin: {
    ...KEY_SURFACE,
    flexDirection: 'row',
    gap: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  glow: { boxShadow: createGlow('accent') },
});
