import { clamp, computeQuantile } from '@/core/dsp/statistics';

/** A symbol is judged on this many of its latest answers. */
export const RECENT_ANSWER_COUNT = 20;

/** Added to a symbol's weight of 1 if it is always missed. */
const MISS_WEIGHT = 8;
/** Added to the symbol that is always chosen in place of another. */
const CONFUSION_WEIGHT = 4;
/** Added if a symbol takes twice as long as the learner's usual answer. */
const SLOWNESS_WEIGHT = 2;
/** Of a symbol without answers, which a learner who skipped lessons has. */
const UNTESTED_WEIGHT = 2;

/** Below this, a difference in response time is the thumb's and not the ear's. */
const MIN_USUAL_RESPONSE_MS = 500;

const RELIABLE_ANSWER_COUNT = 3;
const WEAK_MISS_RATE = 0.15;
const WEAK_SLOWNESS = 0.5;

export interface Answer {
  symbol: string;
  /** Null if the symbol was left out. */
  chosenSymbol: string | null;
  /** From the end of the sound, or null if the answer was not timed. */
  responseMs: number | null;
}

export interface SymbolSkill {
  symbol: string;
  answerCount: number;
  missCount: number;
  /** The symbol chosen instead, for each miss that had one. */
  wrongChoices: string[];
  /** Median over the timed, correct answers. */
  responseMs: number | null;
  /** 0 at the learner's usual response time, up to 1 at twice that. */
  slowness: number;
}

export function getMedianResponseMs(answers: readonly Answer[]): number | null {
  const timesMs = answers.flatMap(({ symbol, chosenSymbol, responseMs }) =>
    symbol === chosenSymbol && responseMs !== null ? [responseMs] : [],
  );
  return timesMs.length === 0 ? null : computeQuantile(timesMs, 0.5);
}

/** Returns one skill for each symbol that has answers. */
export function summarizeAnswers(answers: readonly Answer[]): SymbolSkill[] {
  const usualMs = Math.max(
    MIN_USUAL_RESPONSE_MS,
    getMedianResponseMs(answers) ?? 0,
  );
  const answersBySymbol = new Map<string, Answer[]>();
  for (const answer of answers) {
    const symbolAnswers = answersBySymbol.get(answer.symbol) ?? [];
    symbolAnswers.push(answer);
    answersBySymbol.set(answer.symbol, symbolAnswers);
  }
  return [...answersBySymbol].map(([symbol, symbolAnswers]) => {
    const recentAnswers = symbolAnswers.slice(-RECENT_ANSWER_COUNT);
    const misses = recentAnswers.filter(
      ({ chosenSymbol }) => chosenSymbol !== symbol,
    );
    const responseMs = getMedianResponseMs(recentAnswers);
    return {
      symbol,
      answerCount: recentAnswers.length,
      missCount: misses.length,
      wrongChoices: misses.flatMap(({ chosenSymbol }) => chosenSymbol ?? []),
      responseMs,
      slowness: clamp((responseMs ?? 0) / usualMs - 1, 0, 1),
    };
  });
}

function getDifficulty(skill: SymbolSkill): number {
  return (
    (MISS_WEIGHT * skill.missCount) / skill.answerCount +
    SLOWNESS_WEIGHT * skill.slowness
  );
}

/** Returns how often each of `symbols` should be drilled; a known one has 1. */
export function computeSymbolWeights(
  symbols: readonly string[],
  skills: readonly SymbolSkill[],
): Map<string, number> {
  const weights = new Map(
    skills.map((skill) => [skill.symbol, 1 + getDifficulty(skill)]),
  );
  const getWeight = (symbol: string) => weights.get(symbol) ?? UNTESTED_WEIGHT;
  for (const { wrongChoices, answerCount } of skills) {
    for (const symbol of wrongChoices) {
      weights.set(symbol, getWeight(symbol) + CONFUSION_WEIGHT / answerCount);
    }
  }
  return new Map(symbols.map((symbol) => [symbol, getWeight(symbol)]));
}

function isWeak({ answerCount, missCount, slowness }: SymbolSkill): boolean {
  return (
    missCount / answerCount >= WEAK_MISS_RATE ||
    (slowness >= WEAK_SLOWNESS && answerCount >= RELIABLE_ANSWER_COUNT)
  );
}

/** Returns the skills that need work, the most certainly weak first. */
export function findWeakSkills(skills: readonly SymbolSkill[]): SymbolSkill[] {
  const getRank = (skill: SymbolSkill) =>
    (getDifficulty(skill) * skill.answerCount) /
    (skill.answerCount + RELIABLE_ANSWER_COUNT);
  return skills
    .filter(isWeak)
    .sort((first, second) => getRank(second) - getRank(first));
}

/** Returns the symbol that was most often chosen instead, if more than once. */
export function findConfusedSymbol({
  wrongChoices,
}: SymbolSkill): string | null {
  const countChoices = (symbol: string) =>
    wrongChoices.filter((choice) => choice === symbol).length;
  const [symbol = null] = wrongChoices
    .filter((choice) => countChoices(choice) > 1)
    .sort((first, second) => countChoices(second) - countChoices(first));
  return symbol;
}
