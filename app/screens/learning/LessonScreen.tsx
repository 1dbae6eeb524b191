import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import type { RootStackParamList } from '@/app/routes';
import { LessonView } from '@/components/learning/lesson/LessonView';
import { WithProgress } from '@/components/learning/WithProgress';
import { usePlayer } from '@/hooks/learning/usePlayer';

export function LessonScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Lesson'>) {
  // One player for all rounds, so that headphones are confirmed only once.
  const player = usePlayer();
  const [round, setRound] = useState({ ...route.params, index: 0 });
  return (
    <WithProgress title={`Lesson ${round.lessonNumber}`}>
      {({ answers }) => (
        <LessonView
          key={round.index}
          lessonNumber={round.lessonNumber}
          history={answers}
          player={player}
          onStartLesson={(lessonNumber) =>
            setRound({ lessonNumber, index: round.index + 1 })
          }
        />
      )}
    </WithProgress>
  );
}
