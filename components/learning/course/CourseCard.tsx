import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { LinkRow } from '@/components/LinkRow';
import { Touchable } from '@/components/Touchable';
import { clamp } from '@/core/dsp/statistics';
import {
  getNewSymbols,
  isPassing,
  LESSON_COUNT,
  PASS_PERCENT,
} from '@/core/learning/course';
import type { Progress } from '@/core/learning/Progress';
import { getSymbolName } from '@/core/learning/symbolNames';

import { LessonCoin } from './LessonCoin';
import { PathLink } from './PathLink';

const COIN_DIAMETERS = { suggested: 88, other: 48 };

/** The suggested lesson between its neighbours on the path. */
export function CourseCard({ progress }: { progress: Progress }) {
  const navigation = useNavigation();
  const { bestPercents, suggestedLessonNumber } = progress;
  const middleNumber = clamp(suggestedLessonNumber, 2, LESSON_COUNT - 1);
  const passedCount = [...bestPercents.values()].filter(isPassing).length;

  return (
    <Card glow="accent">
      <View style={styles.path}>
        {[middleNumber - 1, middleNumber, middleNumber + 1].map(
          (lessonNumber, index) => (
            <Fragment key={lessonNumber}>
              {index > 0 && (
                <PathLink
                  direction="row"
                  isHighlighted={isPassing(bestPercents.get(lessonNumber - 1))}
                />
              )}
              <Touchable
                aria-label={`Lesson ${lessonNumber}`}
                onPress={() => navigation.navigate('Lesson', { lessonNumber })}
              >
                <LessonCoin
                  lessonNumber={lessonNumber}
                  progress={progress}
                  diameter={
                    lessonNumber === suggestedLessonNumber
                      ? COIN_DIAMETERS.suggested
                      : COIN_DIAMETERS.other
                  }
                />
              </Touchable>
            </Fragment>
          ),
        )}
      </View>
      <AppText color="textSecondary" style={styles.advice}>
        {getAdvice(progress)}
      </AppText>
      <Divider />
      <LinkRow
        title="All lessons"
        description={`${passedCount} of ${LESSON_COUNT} passed`}
        onPress={() => navigation.navigate('Course')}
      />
    </Card>
  );
}

function getAdvice({ bestPercents, suggestedLessonNumber }: Progress): string {
  const percent = bestPercents.get(suggestedLessonNumber);
  const names = getNewSymbols(suggestedLessonNumber).map(getSymbolName);
  if (isPassing(percent)) {
    return 'You have finished the course. Now raise the overall speed in Options.';
  }
  if (percent !== undefined) {
    return `Your best is ${percent} %. At ${PASS_PERCENT} % you are ready for the next character.`;
  }
  return bestPercents.size === 0
    ? `Learn Morse by ear, starting with ${names.join(' and ')}. Turn the sound up, and tap what you hear.`
    : `Lesson ${suggestedLessonNumber} adds one new sound: ${names[0]}.`;
}

const styles = StyleSheet.create({
  path: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  advice: { textAlign: 'center' },
});
