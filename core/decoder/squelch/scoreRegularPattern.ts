import { isInsideWord, isMark, type KeyedInterval } from './KeyedInterval';

/** Longest repeating group of equal marks. */
const MAX_PERIOD_MARKS = 8;
/** Probability that a regular pattern is broken at one segment. */
const PATTERN_BREAK_PROBABILITY = 0.005;
/** A remote control's code has at least this many marks and gaps. */
const MIN_CODE_INTERVALS = 16;
/** Two durations are the same if they differ by at most this share of their sum. */
const REPEAT_TOLERANCE = 0.13;
const MIN_REPEAT_TOLERANCE_FRAMES = 1.2;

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
