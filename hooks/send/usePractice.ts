import { useState } from 'react';

import {
  generatePracticeText,
  type PracticeKind,
} from '@/core/morse/practiceText';

interface Exercise {
  kind: PracticeKind;
  text: string;
  isRevealed: boolean;
}

export interface Practice extends Exercise {
  startExercise(kind: PracticeKind): void;
  toggleRevealed(): void;
}

function createExercise(kind: PracticeKind): Exercise {
  return {
    kind,
    text: generatePracticeText(kind, Math.random),
    isRevealed: false,
  };
}

export function usePractice(): Practice {
  const [exercise, setExercise] = useState(() => createExercise('words'));
  return {
    ...exercise,
    startExercise: (kind) => setExercise(createExercise(kind)),
    toggleRevealed: () =>
      setExercise({ ...exercise, isRevealed: !exercise.isRevealed }),
  };
}
