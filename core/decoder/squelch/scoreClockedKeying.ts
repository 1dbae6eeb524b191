import { computeSum } from '@/core/dsp/statistics';

import {
  evaluateNormalDensity,
  isInsideWord,
  isMark,
  type KeyedInterval,
} from './KeyedInterval';

/** Symbol lengths that are tried, in Morse units. */
const MIN_CLOCK_UNITS = 0.35;
const MAX_CLOCK_UNITS = 1.3;
const CLOCK_STEP_RATIO = 1.04;
const CLOCK_FIT_INTERVALS = 32;
/** Share of durations that are off the clock. */
const OFF_CLOCK_PROBABILITY = 0.05;
const HALF_SYMBOL_PROBABILITY = 0.2;
/** Of a run of at least five spaces, which ends the word. */
const LOG_WORD_GAP_PROBABILITY = -4 * Math.LN2;
/** Data slower than 30 baud is rare: nats for each squared nat of a longer symbol. */
const SLOW_CLOCK_FRAMES = 3.3;
const SLOW_CLOCK_PENALTY = 2;
/** As much as exact Morse is allowed, so that precision favours neither. */
const CLOCK_JITTER = 0.025;
/** Nats that fitting the clock gains by chance, over all fitted intervals. */
const CLOCK_FIT_PENALTY = 4;

/** Returns the symbol length that best divides the times between alternate edges. */
function findClock(
  intervals: readonly KeyedInterval[],
  unitFrames: number,
): number {
  const periods: number[] = [];
  for (let index = 1; index < intervals.length; index++) {
    if (isInsideWord(intervals[index - 1]) && isInsideWord(intervals[index])) {
      periods.push(
        intervals[index - 1].frameCount + intervals[index].frameCount,
      );
    }
  }
  let bestClock = unitFrames;
  let bestSum = 0;
  for (
    let units = MAX_CLOCK_UNITS;
    units > MIN_CLOCK_UNITS;
    units /= CLOCK_STEP_RATIO
  ) {
    const angleStep = (2 * Math.PI) / (units * unitFrames);
    let sum = 0;
    for (let index = 0; index < periods.length; index++) {
      sum += Math.cos(angleStep * periods[index]);
    }
    // The factor prefers a clock to its half.
    if (sum * Math.sqrt(units) <= bestSum) continue;
    bestSum = sum * Math.sqrt(units);
    bestClock = units * unitFrames;
  }
  const symbolCount = computeSum(
    periods.map((period) => Math.round(period / bestClock)),
  );
  return symbolCount > 0 ? computeSum(periods) / symbolCount : bestClock;
}

/**
 * Teleprinters and other data: random bits on a fixed symbol clock. Returns the
 * log density of the durations inside `word`.
 */
export function scoreClockedKeying(
  history: readonly KeyedInterval[],
  word: readonly KeyedInterval[],
  unitFrames: number,
): number {
  const clock = findClock(
    [...history, ...word].slice(-CLOCK_FIT_INTERVALS),
    unitFrames,
  );
  return (
    LOG_WORD_GAP_PROBABILITY -
    SLOW_CLOCK_PENALTY *
      Math.max(0, Math.log(unitFrames / SLOW_CLOCK_FRAMES)) ** 2 +
    Math.max(
      scoreClock(history, word, clock, 1),
      scoreClock(history, word, clock, 2),
    )
  );
}

/** With two `ticksPerSymbol`, some runs include half a symbol, as 1.5 stop bits do. */
function scoreClock(
  history: readonly KeyedInterval[],
  word: readonly KeyedInterval[],
  clock: number,
  ticksPerSymbol: 1 | 2,
): number {
  const countTicks = ({ frameCount }: KeyedInterval) =>
    Math.max(ticksPerSymbol, Math.round(frameCount / clock));
  const computeRunProbability = (tickCount: number) => {
    if (ticksPerSymbol === 1) return 2 ** -tickCount;
    return (
      2 ** -Math.floor(tickCount / 2) *
      (tickCount % 2 ? HALF_SYMBOL_PROBABILITY : 1 - HALF_SYMBOL_PROBABILITY)
    );
  };
  // Positive if marks are long and gaps are short.
  const measureBias = (interval: KeyedInterval) =>
    (isMark(interval) ? 1 : -1) *
    (interval.frameCount - clock * countTicks(interval));
  const biases = [...history, ...word].filter(isInsideWord).map(measureBias);
  const meanBias = computeSum(biases) / biases.length;
  const meanError =
    computeSum(biases.map((bias) => Math.abs(bias - meanBias))) / biases.length;

  return computeSum(
    word.filter(isInsideWord).map((interval) => {
      const onClock = evaluateNormalDensity(
        measureBias(interval) - meanBias,
        Math.max(meanError * meanError, interval.variance) +
          (CLOCK_JITTER * interval.frameCount) ** 2,
      );
      return (
        Math.log(
          (1 - OFF_CLOCK_PROBABILITY) * onClock + OFF_CLOCK_PROBABILITY / clock,
        ) +
        Math.log(computeRunProbability(countTicks(interval))) -
        CLOCK_FIT_PENALTY / biases.length
      );
    }),
  );
}
