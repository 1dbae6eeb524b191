import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ButtonRow } from '@/components/learning/ButtonRow';
import { formatResponseTime } from '@/components/learning/formatResponseTime';
import { SkillRow } from '@/components/learning/progress/SkillRow';
import { Readouts } from '@/components/learning/Readouts';
import { OptionsButton } from '@/components/learning/OptionsButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import {
  getPercent,
  isPassing,
  LESSON_COUNT,
  PASS_PERCENT,
} from '@/core/learning/course';
import { scoreAnswers } from '@/core/learning/drill';
import { getOverallWpm } from '@/core/learning/learningSettings';
import {
  getMedianResponseMs,
  summarizeAnswers,
  type Answer,
} from '@/core/learning/skills';
import { useLearningSettings } from '@/hooks/learning/useLearningSettings';
import type { PlayerStore } from '@/store/learning/playerStore';
import { spacing } from '@/theme/tokens';

import { ScoreRing } from './ScoreRing';

interface LessonSummaryProps {
  lessonNumber: number;
  answers: Answer[];
  player: PlayerStore;
  onStartLesson: (lessonNumber: number) => void;
}

export function LessonSummary({
  lessonNumber,
  answers,
  player,
  onStartLesson,
}: LessonSummaryProps) {
  const navigation = useNavigation();
  const [settings] = useLearningSettings();
  const score = scoreAnswers(answers);
  const isPassed = isPassing(getPercent(score));
  const isLast = lessonNumber === LESSON_COUNT;
  const [title, advice] = getVerdict(isPassed, isLast);
  const responseMs = getMedianResponseMs(answers);
  const missedSkills = summarizeAnswers(answers)
    .filter(({ missCount }) => missCount > 0)
    .sort((first, second) => second.missCount - first.missCount);

  return (
    <Screen
      title={`Lesson ${lessonNumber}`}
      isScrollable
      actions={<OptionsButton />}
      footer={
        <ButtonRow>
          <Button
            label="Repeat"
            variant={isPassed ? 'outline' : 'solid'}
            onPress={() => onStartLesson(lessonNumber)}
          />
          <Button
            label={isLast ? 'Done' : 'Next lesson'}
            variant={isPassed ? 'solid' : 'outline'}
            onPress={
              isLast ? navigation.goBack : () => onStartLesson(lessonNumber + 1)
            }
          />
        </ButtonRow>
      }
    >
      <Card glow={isPassed ? 'gold' : 'accent'} style={styles.card}>
        <ScoreRing score={score} />
        <View style={styles.verdict}>
          <AppText role="heading" variant="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {advice}
          </AppText>
        </View>
        <Readouts
          readouts={[
            { label: 'Characters', value: `${settings.characterWpm} WPM` },
            { label: 'Overall', value: `${getOverallWpm(settings)} WPM` },
            {
              label: 'Answer time',
              value: responseMs === null ? '–' : formatResponseTime(responseMs),
            },
          ]}
        />
      </Card>
      {missedSkills.length > 0 && (
        <Section title="Hear your misses">
          {missedSkills.map((skill) => (
            <SkillRow key={skill.symbol} skill={skill} player={player} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function getVerdict(isPassed: boolean, isLast: boolean): [string, string] {
  if (!isPassed) {
    return [
      'Once more will help',
      `Move on at about ${PASS_PERCENT} %. The next round brings more of what you missed.`,
    ];
  }
  return isLast
    ? ['You know the whole code', 'Now build speed in Copy practice.']
    : ['Ready for the next one', 'A few minutes every day works best.'];
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl },
  verdict: { gap: spacing.xs },
  text: { textAlign: 'center' },
});
