import {
  generatePracticeText,
  suggestPracticeKind,
  type PracticeKind,
  type PracticeText,
} from '@/core/learning/practiceText';
import { getPracticeSymbols, type Progress } from '@/core/learning/Progress';
import { summarizeAnswers } from '@/core/learning/skills';
import type { StoreContext } from '@/store/StoreContext';

/** Returns a new text that suits this learner's lessons and weak symbols. */
export function createPracticeText(
  { learningSettings }: StoreContext,
  progress: Progress,
  kind: PracticeKind | null,
  minLength: number,
): PracticeText {
  const symbols = getPracticeSymbols(
    progress,
    learningSettings.getState().values,
  );
  return generatePracticeText(kind ?? suggestPracticeKind(symbols), {
    minLength,
    symbols,
    skills: summarizeAnswers(progress.answers),
    random: Math.random,
  });
}
