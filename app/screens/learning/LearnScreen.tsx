import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { HeaderButton } from '@/components/HeaderButton';
import { ActivityTile } from '@/components/learning/ActivityTile';
import { CourseCard } from '@/components/learning/course/CourseCard';
import { OptionsButton } from '@/components/learning/OptionsButton';
import { WithProgress } from '@/components/learning/WithProgress';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import type { Progress } from '@/core/learning/Progress';
import { useHasLargeText } from '@/hooks/decode/useHasLargeText';
import { spacing } from '@/theme/tokens';

export function LearnScreen() {
  return (
    <WithProgress title="Learn">
      {(progress) => <LearnHome progress={progress} />}
    </WithProgress>
  );
}

function LearnHome({ progress }: { progress: Progress }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const lessonNumber = progress.suggestedLessonNumber;
  const verb = progress.bestPercents.has(lessonNumber) ? 'Repeat' : 'Start';

  return (
    <Screen
      title="Learn"
      isScrollable
      actions={
        <>
          <HeaderButton
            icon="trending-up-outline"
            label="Progress"
            onPress={() => navigation.navigate('Progress')}
          />
          <OptionsButton />
        </>
      }
      footer={
        <Button
          label={`${verb} lesson ${lessonNumber}`}
          icon="play-outline"
          size="large"
          onPress={() => navigation.navigate('Lesson', { lessonNumber })}
        />
      }
    >
      <CourseCard progress={progress} />
      <View style={[styles.activities, !hasLargeText && styles.row]}>
        <ActivityTile
          icon="ear-outline"
          color="accent"
          title="Copy practice"
          description="Words, calls, groups and on-air phrases"
          onPress={() => navigation.navigate('CopyPractice')}
        />
        <ActivityTile
          icon="finger-print-outline"
          color="gold"
          title="Key practice"
          description="Send, and learn what to mend"
          onPress={() => navigation.navigate('KeyPractice')}
        />
      </View>
      <Card>
        <LinkRow
          title="Alphabet"
          description="Hear every character"
          onPress={() => navigation.navigate('Alphabet')}
        />
        <Divider />
        <LinkRow
          title="Glossary"
          description="Q-codes, abbreviations and prosigns"
          onPress={() => navigation.navigate('Glossary')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  activities: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
