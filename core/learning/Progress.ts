import { COURSE_SYMBOLS, getLessonSymbols, type Score } from './course';
import type { LearningSettings } from './learningSettings';
import type { PracticeKind } from './practiceText';
import type { Answer } from './skills';

export interface ExerciseResult extends Score {
  kind: 'lesson' | PracticeKind;
  /** Null unless `kind` is `lesson`. */
  lessonNumber: number | null;
  completedAtMs: number;
  characterWpm: number;
  overallWpm: number;
  /** Median over the timed answers, or null if there were none. */
  responseMs: number | null;
}

/** One exercise, or all exercises of one day. */
export type HistoryPoint = Score &
  Pick<ExerciseResult, 'completedAtMs' | 'overallWpm' | 'responseMs'>;

export type HistoryInterval = 'exercise' | 'day';

export interface Progress {
  /** By the number of each lesson that was finished. */
  bestPercents: Map<number, number>;
  suggestedLessonNumber: number;
  /** The latest answers to each symbol, oldest first. */
  answers: Answer[];
}

/** Returns the symbols that practice texts and prompts are made of. */
export function getPracticeSymbols(
  { bestPercents, suggestedLessonNumber }: Progress,
  { usesLearnedSymbolsOnly }: LearningSettings,
): string[] {
  if (!usesLearnedSymbolsOnly || bestPercents.size === 0) {
    return COURSE_SYMBOLS;
  }
  const isIntroduced = bestPercents.has(suggestedLessonNumber);
  return getLessonSymbols(suggestedLessonNumber - (isIntroduced ? 0 : 1));
}
