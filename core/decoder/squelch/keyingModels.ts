import {
  DAH,
  type SegmentKind,
  WORD_GAP,
} from '@/core/decoder/search/segmentKinds';
import { computeSum } from '@/core/dsp/statistics';

/** A mark or gap as measured, with the kind that the search gave it. */
export interface KeyedInterval {
  kind: SegmentKind;
  /** 0 for the gap before a channel's first word. */
  frameCount: number;
  /** Of `frameCount`. */
  variance: number;
}

const FULL_TURN = 2 * Math.PI;

/** Before any is heard, durations are about 100 ms within a factor of 2.5... */
const PRIOR_LOG_FRAMES = Math.log(10);
const PRIOR_LOG_VARIANCE = 0.8;
/** ...which counts as this many observations. */
const PRIOR_COUNT = 1.5;
/** More regular durations are the other models' to explain. */
const MIN_LOG_VARIANCE = 0.1;

/** Gaps this long separate bursts, and have a distribution of their own. */
const MIN_PAUSE_UNITS = 7;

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

/** Longest repeating group of equal marks. */
const MAX_PERIOD_MARKS = 8;
/** Probability that a regular pattern is broken at one segment. */
const PATTERN_BREAK_PROBABILITY = 0.005;
/** A remote control's code has at least this many marks and gaps. */
const MIN_CODE_INTERVALS = 16;
/** Two durations are the same if they differ by at most this share of their sum. */
const REPEAT_TOLERANCE = 0.13;
const MIN_REPEAT_TOLERANCE_FRAMES = 1.2;

const isMark = ({ kind }: KeyedInterval) => kind <= DAH;
const isInsideWord = ({ kind }: KeyedInterval) => kind !== WORD_GAP;

function evaluateNormalDensity(error: number, variance: number): number {
  return (
    Math.exp((-error * error) / (2 * variance)) /
    Math.sqrt(FULL_TURN * variance)
  );
}

/**
 * Speech, music, birds and static: marks and gaps each have one broad log-normal
 * distribution. Returns the log density of the durations inside `word`.
 */
export function scoreIrregularKeying(
  history: readonly KeyedInterval[],
  word: readonly KeyedInterval[],
  unitFrames: number,
): number {
  const [marks, gaps, pauses] = Array.from({ length: 3 }, () => ({
    count: PRIOR_COUNT,
    mean: PRIOR_LOG_FRAMES,
    variance: PRIOR_LOG_VARIANCE,
  }));
  const observeInterval = (interval: KeyedInterval) => {
    const isPause =
      !isMark(interval) && interval.frameCount > MIN_PAUSE_UNITS * unitFrames;
    const moments = isPause ? pauses : isMark(interval) ? marks : gaps;
    const logFrames = Math.log(interval.frameCount);
    const error = logFrames - moments.mean;
    const variance = Math.max(moments.variance, MIN_LOG_VARIANCE);
    moments.count++;
    moments.mean += error / (moments.count - 1);
    moments.variance +=
      (error * (logFrames - moments.mean) - moments.variance) / moments.count;
    return (
      Math.log(evaluateNormalDensity(error, variance)) -
      logFrames -
      (isPause ? Math.LN2 : 0)
    );
  };
  history.filter(isInsideWord).forEach(observeInterval);
  return computeSum(word.filter(isInsideWord).map(observeInterval));
}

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
    const angleStep = FULL_TURN / (units * unitFrames);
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

/** Returns the probability of the kind of `intervals[index]`, given those before it. */
type Pattern = (intervals: readonly KeyedInterval[], index: number) => number;

function predictRepeat(frameCount: number, earlierCount: number): number {
  const isRepeat =
    Math.abs(frameCount - earlierCount) <=
    Math.max(
      REPEAT_TOLERANCE * (frameCount + earlierCount),
      MIN_REPEAT_TOLERANCE_FRAMES,
    );
  return isRepeat ? 1 - PATTERN_BREAK_PROBABILITY : PATTERN_BREAK_PROBABILITY;
}

function createPipPattern(markCount: number): Pattern {
  return (intervals, index) => {
    const interval = intervals[index];
    const earlier = intervals[index - 2 * (isMark(interval) ? 1 : markCount)];
    return earlier?.frameCount
      ? predictRepeat(interval.frameCount, earlier.frameCount)
      : 1 / 2;
  };
}

function predictPeriod(
  intervals: readonly KeyedInterval[],
  gapIndex: number,
): number {
  if (gapIndex < 3) return 1 / 2;
  const getPeriod = (index: number) =>
    intervals[index - 1].frameCount + intervals[index].frameCount;
  return predictRepeat(getPeriod(gapIndex), getPeriod(gapIndex - 2));
}

/** A time code, like a remote control, mostly repeats, so its marks cost nothing. */
const timeCodePattern: Pattern = (intervals, index) =>
  isMark(intervals[index]) ? 1 : predictPeriod(intervals, index);

/** The same in bursts. */
const pulseWidthPattern: Pattern = (intervals, index) => {
  const isWithinCode = (length: number) =>
    intervals.slice(Math.max(0, index - length), index + 1).every(isInsideWord);
  if (!isMark(intervals[index]))
    return isWithinCode(2) ? predictPeriod(intervals, index) : 1 / 2;
  const endsCode = !intervals[index + 1] || !isInsideWord(intervals[index + 1]);
  return endsCode && !isWithinCode(MIN_CODE_INTERVALS)
    ? PATTERN_BREAK_PROBABILITY
    : 1;
};

const PATTERNS = [
  timeCodePattern,
  pulseWidthPattern,
  ...Array.from({ length: MAX_PERIOD_MARKS }, (_, index) =>
    createPipPattern(index + 1),
  ),
];

/**
 * Time signals, alarms and remote controls: repeating groups of equal marks, or
 * pulses of several widths at one rate. Their durations fit Morse, so this returns
 * the log probability of the kinds of `word`, to compare with that of its text.
 */
export function scoreRegularPattern(
  history: readonly KeyedInterval[],
  word: readonly KeyedInterval[],
): number {
  const intervals = [...history, ...word];
  let historyProbability = 0;
  let totalProbability = 0;
  for (const pattern of PATTERNS) {
    let probability = 1;
    for (let index = 0; index < intervals.length; index++) {
      if (index === history.length) historyProbability += probability;
      probability *= pattern(intervals, index);
    }
    totalProbability += probability;
  }
  return Math.log(totalProbability / historyProbability + Number.MIN_VALUE);
}
