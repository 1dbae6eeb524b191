import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { OptionsButton } from '@/components/learning/OptionsButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { CardHeading } from '@/components/send/CardHeading';
import {
  LESSON_ANSWER_COUNT,
  scoreAnswers,
  type Question,
} from '@/core/learning/drill';
import type { Answer } from '@/core/learning/skills';
import { useStores } from '@/hooks/useStores';
import { createLessonStore } from '@/store/learning/lessonStore';
import type { PlayerStore } from '@/store/learning/playerStore';
import { spacing } from '@/theme/tokens';

import { Keypad } from './Keypad';
import { LessonSummary } from './LessonSummary';
import { MissReview } from './MissReview';
import { QuestionPrompt } from './QuestionPrompt';

/** Fits a question and a miss alike, so that the card does not jump. */
const CARD_HEIGHT = 280;
/** Above the keypad: the card, the count and the progress bar. */
const MIN_REGULAR_HEIGHT = CARD_HEIGHT + 56;

interface LessonViewProps {
  lessonNumber: number;
  history: Answer[];
  player: PlayerStore;
  onStartLesson: (lessonNumber: number) => void;
}

/** One round of a lesson, from its introduction to its summary. */
export function LessonView({
  lessonNumber,
  history,
  player,
  onStartLesson,
}: LessonViewProps) {
  const stores = useStores();
  const [isCompact, setIsCompact] = useState(false);
  const [lesson] = useState(() =>
    createLessonStore(stores, player, lessonNumber, history),
  );
  const { phase, question, answers, open, close, pressKey } = useStore(lesson);
  useFocusEffect(
    useCallback(() => {
      open();
      return close;
    }, [open, close]),
  );

  if (phase === 'finished') {
    return (
      <LessonSummary
        lessonNumber={lessonNumber}
        answers={answers}
        player={player}
        onStartLesson={onStartLesson}
      />
    );
  }
  const Content = phase === 'missed' ? MissReview : QuestionPrompt;
  return (
    <Screen title={`Lesson ${lessonNumber}`} actions={<OptionsButton />}>
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) =>
          setIsCompact(nativeEvent.layout.height < MIN_REGULAR_HEIGHT)
        }
        contentContainerStyle={styles.content}
      >
        {!isCompact && (
          <CardHeading
            title={getStageTitle(question, answers)}
            readout={`${answers.length} of ${LESSON_ANSWER_COUNT}`}
          />
        )}
        <ProgressBar
          label="Lesson progress"
          fraction={answers.length / LESSON_ANSWER_COUNT}
        />
        <View style={styles.stage}>
          <Card
            glow="accent"
            style={[styles.card, isCompact && styles.compact]}
          >
            <Content lesson={lesson} player={player} isCompact={isCompact} />
          </Card>
        </View>
      </ScrollView>
      <Keypad
        lessonNumber={lessonNumber}
        hintedSymbol={question.isIntroduction ? question.symbols[0] : null}
        onPress={pressKey}
      />
    </Screen>
  );
}

function getStageTitle(question: Question, answers: Answer[]): string {
  if (question.isIntroduction) {
    return 'New character';
  }
  const { correctCount } = scoreAnswers(answers);
  return correctCount === 0 ? 'Now by ear' : `${correctCount} right`;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  stage: { flexGrow: 1, justifyContent: 'center' },
  card: { minHeight: CARD_HEIGHT, justifyContent: 'center', gap: spacing.lg },
  compact: {
    flexGrow: 1,
    minHeight: 0,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
