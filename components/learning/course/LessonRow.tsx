import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { getNewSymbols, isPassing } from '@/core/learning/course';
import type { Progress } from '@/core/learning/Progress';
import { spellText } from '@/core/learning/symbolNames';
import { spacing } from '@/theme/tokens';

import { LessonCoin } from './LessonCoin';
import { PathLink } from './PathLink';

const COIN_DIAMETER = 64;

interface LessonRowProps {
  lessonNumber: number;
  progress: Progress;
  onPress: () => void;
}

export function LessonRow({ lessonNumber, progress, onPress }: LessonRowProps) {
  const { bestPercents, suggestedLessonNumber } = progress;
  const percent = bestPercents.get(lessonNumber);
  const isSuggested = lessonNumber === suggestedLessonNumber;
  const isPassed = isPassing(percent);
  const status = isPassed ? 'Passed' : isSuggested && 'Up next';
  const score = percent !== undefined && `Best ${percent} %`;
  const names = spellText(getNewSymbols(lessonNumber).join(''));
  const title = `Lesson ${lessonNumber}`;

  return (
    <View>
      {lessonNumber > 1 && (
        <PathLink
          direction="column"
          isHighlighted={isPassing(bestPercents.get(lessonNumber - 1))}
        />
      )}
      <Touchable
        aria-label={[title, names, status, score].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <AppText
          variant="label"
          color={isSuggested ? 'textPrimary' : 'textMuted'}
          style={styles.title}
        >
          {title}
        </AppText>
        <LessonCoin
          lessonNumber={lessonNumber}
          progress={progress}
          diameter={COIN_DIAMETER}
        />
        <View style={styles.status}>
          {status && (
            <AppText variant="label" color={isPassed ? 'gold' : 'accent'}>
              {status}
            </AppText>
          )}
          {score && (
            <AppText variant="caption" color="textMuted">
              {score}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1, textAlign: 'right' },
  status: { flex: 1 },
});
