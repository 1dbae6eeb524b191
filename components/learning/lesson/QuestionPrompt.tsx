import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import {
  getHighlightStyle,
  KEY_SURFACE,
} from '@/components/learning/surfaceStyles';
import { SymbolText } from '@/components/learning/SymbolText';
import { Touchable } from '@/components/Touchable';
import type { Question } from '@/core/learning/drill';
import { getSymbolName } from '@/core/learning/symbolNames';
import {
  QUESTION_SOUND_ID,
  type LessonStore,
} from '@/store/learning/lessonStore';
import type { PlayerStore } from '@/store/learning/playerStore';
import { radii, spacing } from '@/theme/tokens';

const SLOT_SIZES = { compact: 48, group: 76, single: 128 };

interface QuestionPromptProps {
  lesson: LessonStore;
  player: PlayerStore;
  isCompact: boolean;
}

/** One slot for each symbol of the question, filled by the learner's answer. */
export function QuestionPrompt({
  lesson,
  player,
  isCompact,
}: QuestionPromptProps) {
  const { phase, question, chosenSymbols, playQuestion, undoKey } =
    useStore(lesson);
  const isPlaying = useStore(
    player,
    (state) => state.soundId === QUESTION_SOUND_ID,
  );
  const { symbols, isIntroduction } = question;
  const regularSize = symbols.length === 1 ? 'single' : 'group';
  const size = SLOT_SIZES[isCompact ? 'compact' : regularSize];
  const isCorrect = phase === 'correct';
  const shownSymbols = isIntroduction ? symbols : chosenSymbols;

  return (
    <>
      <AppText
        variant="label"
        color={isCorrect ? 'success' : 'textSecondary'}
        style={styles.instruction}
      >
        {isCorrect ? 'Correct' : getInstruction(question)}
      </AppText>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={playQuestion}
        style={styles.row}
      >
        {symbols.map((_, index) => (
          <View
            key={index}
            style={[
              styles.slot,
              { width: size, height: size },
              isPlaying && getHighlightStyle('accent'),
              isCorrect && getHighlightStyle('success'),
            ]}
          >
            {shownSymbols[index] ? (
              <SymbolText
                symbol={shownSymbols[index]}
                fontSize={0.6 * size}
                color={isCorrect ? 'success' : 'textPrimary'}
              />
            ) : (
              <Icon
                name={isPlaying ? 'volume-high-outline' : 'ear-outline'}
                color={isPlaying ? 'accent' : 'textMuted'}
                size="xl"
              />
            )}
          </View>
        ))}
      </Touchable>
      <View style={styles.row}>
        <Button
          label="Play again"
          icon="play-outline"
          variant="outline"
          size="small"
          onPress={playQuestion}
        />
        {symbols.length > 1 && (
          <Button
            label="Undo"
            variant="outline"
            size="small"
            isDisabled={isCorrect || chosenSymbols.length === 0}
            onPress={undoKey}
          />
        )}
      </View>
    </>
  );
}

function getInstruction({ symbols, isIntroduction }: Question): string {
  if (isIntroduction) {
    return `This sound is ${getSymbolName(symbols[0])}. Tap it on the keypad.`;
  }
  return symbols.length === 1
    ? 'What did you hear?'
    : `Tap the ${symbols.length} sounds in order.`;
}

const styles = StyleSheet.create({
  instruction: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  slot: { ...KEY_SURFACE, borderRadius: radii.lg },
});
