import { computeSum } from '@/core/dsp/statistics';
import { isMatch } from '@/core/text/alignSymbols';

import { getLessonSymbols, getNewSymbols, type Score } from './course';
import { pickItem, type RandomSource } from './sampling';
import { computeSymbolWeights, summarizeAnswers, type Answer } from './skills';

/** Single symbols first, then groups, which train the ear for running text. */
const QUESTION_LENGTHS = [...Array<number>(17).fill(1), 2, 2, 3, 3, 3];
export const LESSON_ANSWER_COUNT = computeSum(QUESTION_LENGTHS);

/** A new symbol has at least this share of the others' weight. */
const NEW_SYMBOL_ODDS = 1 / 3;
const MAX_RUN_LENGTH = 3;

export interface Question {
  symbols: string[];
  /** An introduction shows its symbol, and is not scored. */
  isIntroduction: boolean;
}

/**
 * Returns question `index` of the lesson. `answers` holds the learner's history,
 * followed by the answers of this lesson.
 */
export function createQuestion(
  lessonNumber: number,
  index: number,
  answers: readonly Answer[],
  random: RandomSource,
): Question {
  const newSymbols = getNewSymbols(lessonNumber);
  if (index < newSymbols.length) {
    return { symbols: [newSymbols[index]], isIntroduction: true };
  }
  const length = QUESTION_LENGTHS[index - newSymbols.length];
  const weights = computeLessonWeights(lessonNumber, answers);
  const symbols = Array.from(
    { length },
    () => pickItem([...weights], random, ([, weight]) => weight)[0],
  );
  return { symbols, isIntroduction: false };
}

export function scoreAnswers(answers: readonly Answer[]): Score {
  return {
    correctCount: answers.filter(isMatch).length,
    totalCount: answers.length,
  };
}

function computeLessonWeights(
  lessonNumber: number,
  answers: readonly Answer[],
): Map<string, number> {
  const weights = computeSymbolWeights(
    getLessonSymbols(lessonNumber),
    summarizeAnswers(answers),
  );
  const totalWeight = computeSum([...weights.values()]);
  for (const symbol of getNewSymbols(lessonNumber)) {
    const weight = weights.get(symbol) ?? 0;
    const minWeight = NEW_SYMBOL_ODDS * (totalWeight - weight);
    weights.set(symbol, Math.max(weight, minWeight));
  }
  const run = answers.slice(-MAX_RUN_LENGTH).map(({ symbol }) => symbol);
  if (run.length === MAX_RUN_LENGTH && new Set(run).size === 1) {
    weights.delete(run[0]);
  }
  return weights;
}
