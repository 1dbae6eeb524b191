import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { LessonRow } from '@/components/learning/course/LessonRow';
import { WithProgress } from '@/components/learning/WithProgress';
import { Screen } from '@/components/Screen';
import { LESSON_COUNT, PASS_PERCENT } from '@/core/learning/course';
import { spacing } from '@/theme/tokens';

const LESSON_NUMBERS = Array.from(
  { length: LESSON_COUNT },
  (_, index) => index + 1,
);
/** How many lessons show above the suggested one when the screen opens. */
const CONTEXT_LESSON_COUNT = 2;

export function CourseScreen() {
  const navigation = useNavigation();
  return (
    <WithProgress title="Lessons">
      {(progress) => (
        <Screen title="Lessons">
          <AppText variant="caption" color="textMuted" style={styles.note}>
            Move on at about {PASS_PERCENT} %, or open any lesson.
          </AppText>
          <FlashList
            data={LESSON_NUMBERS}
            extraData={progress}
            initialScrollIndex={Math.max(
              0,
              progress.suggestedLessonNumber - 1 - CONTEXT_LESSON_COUNT,
            )}
            renderItem={({ item: lessonNumber }) => (
              <LessonRow
                lessonNumber={lessonNumber}
                progress={progress}
                onPress={() => navigation.navigate('Lesson', { lessonNumber })}
              />
            )}
            contentContainerStyle={styles.list}
          />
        </Screen>
      )}
    </WithProgress>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    textAlign: 'center',
  },
  list: { paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
});
