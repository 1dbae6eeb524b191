import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/learning/ButtonRow';
import { SoundTile } from '@/components/learning/SoundTile';
import { SymbolText } from '@/components/learning/SymbolText';
import { spellText, voicePattern } from '@/core/learning/symbolNames';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import type { LessonStore } from '@/store/learning/lessonStore';
import type { PlayerStore } from '@/store/learning/playerStore';
import { fontSizes, spacing } from '@/theme/tokens';

interface MissReviewProps {
  lesson: LessonStore;
  player: PlayerStore;
  isCompact: boolean;
}

/** What was played beside what the learner chose. Each plays when pressed. */
export function MissReview({ lesson, player, isCompact }: MissReviewProps) {
  const { question, chosenSymbols, playComparison, showNextQuestion } =
    useStore(lesson);
  const hasLargeTiles = !isCompact && chosenSymbols.length === 1;
  const sides = [
    { title: 'It was', symbols: question.symbols, color: 'accent' },
    { title: 'You chose', symbols: chosenSymbols, color: 'error' },
  ] as const;
  const isMissed = (index: number) =>
    question.symbols[index] !== chosenSymbols[index];

  return (
    <>
      <View style={styles.sides}>
        {sides.map(({ title, symbols, color }) => (
          <SoundTile
            key={title}
            player={player}
            text={symbols.join('')}
            label={`${title} ${spellText(symbols.join(''))}`}
            style={[styles.side, hasLargeTiles && styles.roomySide]}
          >
            <AppText variant="caption" color="textSecondary">
              {title}
            </AppText>
            <View style={styles.symbols}>
              {symbols.map((symbol, index) => (
                <SymbolText
                  key={index}
                  symbol={symbol}
                  fontSize={(hasLargeTiles ? 2 : 1) * fontSizes.xxl}
                  color={isMissed(index) ? color : 'textMuted'}
                />
              ))}
            </View>
            {hasLargeTiles && (
              <AppText
                variant="caption"
                color="textMuted"
                style={styles.rhythm}
              >
                {voicePattern(MORSE_PATTERNS[symbols[0]])}
              </AppText>
            )}
          </SoundTile>
        ))}
      </View>
      <ButtonRow>
        <Button
          label="Hear both"
          variant="outline"
          size="small"
          onPress={playComparison}
        />
        <Button label="Next" size="small" onPress={showNextQuestion} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: spacing.sm },
  side: { flex: 1 },
  roomySide: { paddingVertical: spacing.md },
  symbols: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rhythm: { textAlign: 'center' },
});
