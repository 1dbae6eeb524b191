import {
  CHARACTER_GAP_UNITS,
  DAH_UNITS,
  WORD_GAP_RATIO,
} from '@/core/morse/timing';

/**
 * A way of sending. A deviation is between operators and a jitter is between one
 * operator's segments. Both are of logarithms, so 0.1 is about 10 %.
 */
export interface SendingStyle {
  probability: number;
  wpm: number;
  speedDeviation: number;
  /** In units that each mark gains and the gap after it loses. */
  weightUnits: number;
  weightDeviation: number;
  dahUnits: number;
  dahDeviation: number;
  elementGapDeviation: number;
  characterGapUnits: number;
  /** Of character and word gaps together. */
  spacingDeviation: number;
  /** Whether character and word gaps scale with the speed of the characters. */
  scalesSpaces: readonly [characterGap: boolean, wordGap: boolean];
  /** Word gap over character gap. */
  wordGapRatio: number;
  wordGapDeviation: number;
  elementJitter: number;
  characterGapJitter: number;
  wordGapJitter: number;
}

/** A program that keeps to the standard. */
const EXACT_STYLE: SendingStyle = {
  probability: 0.25,
  wpm: 19,
  speedDeviation: 0.6,
  weightUnits: 0,
  weightDeviation: 0.09,
  dahUnits: DAH_UNITS,
  dahDeviation: 0.015,
  elementGapDeviation: 0.03,
  characterGapUnits: CHARACTER_GAP_UNITS,
  spacingDeviation: 0.01,
  scalesSpaces: [true, true],
  wordGapRatio: WORD_GAP_RATIO,
  wordGapDeviation: 0.01,
  elementJitter: 0.025,
  characterGapJitter: 0.025,
  wordGapJitter: 0.015,
};

/** The same so fast that the ramps of a mark take a large part of it. */
const FAST_STYLE: SendingStyle = {
  ...EXACT_STYLE,
  probability: 0.03,
  wpm: 62,
  speedDeviation: 0.3,
  weightUnits: -0.12,
  weightDeviation: 0.2,
  elementGapDeviation: 0.06,
};

/** A contest logger or memory keyer, with its own lengths of the spaces. */
const MEMORY_KEYER_STYLE: SendingStyle = {
  ...EXACT_STYLE,
  probability: 0.19,
  wpm: 27,
  speedDeviation: 0.4,
  weightDeviation: 0.18,
  dahDeviation: 0.03,
  characterGapUnits: 3.1,
  spacingDeviation: 0.08,
  wordGapDeviation: 0.16,
  elementJitter: 0.05,
  characterGapJitter: 0.1,
  wordGapJitter: 0.14,
};

/** A keyer times the elements, and the operator the spaces. */
const PADDLE_STYLE: SendingStyle = {
  ...MEMORY_KEYER_STYLE,
  probability: 0.2,
  wpm: 22,
  speedDeviation: 0.35,
  dahDeviation: 0.06,
  characterGapUnits: 3.6,
  spacingDeviation: 0.22,
  characterGapJitter: 0.22,
  wordGapJitter: 0.24,
};

/** The same with a learner's wide spaces. */
const SPACED_PADDLE_STYLE: SendingStyle = {
  ...PADDLE_STYLE,
  probability: 0.03,
  characterGapUnits: 6,
  spacingDeviation: 0.3,
  elementJitter: 0.08,
};

/** A straight key or a bug. */
const HAND_STYLE: SendingStyle = {
  ...PADDLE_STYLE,
  probability: 0.15,
  wpm: 18,
  speedDeviation: 0.4,
  dahUnits: 3.3,
  dahDeviation: 0.18,
  elementGapDeviation: 0.08,
  characterGapUnits: 3.3,
  elementJitter: 0.14,
  characterGapJitter: 0.17,
  wordGapJitter: 0.2,
};

/** A beginner or a badly adjusted key: any ratios that a listener can still separate. */
const IRREGULAR_STYLE: SendingStyle = {
  ...HAND_STYLE,
  probability: 0.02,
  wpm: 16,
  speedDeviation: 0.55,
  weightDeviation: 0.25,
  dahDeviation: 0.35,
  elementGapDeviation: 0.25,
  spacingDeviation: 0.4,
  wordGapDeviation: 0.35,
  elementJitter: 0.2,
  characterGapJitter: 0.22,
  wordGapJitter: 0.22,
};

const FARNSWORTH_STYLE: SendingStyle = {
  ...EXACT_STYLE,
  probability: 0.05,
  wpm: 21,
  speedDeviation: 0.27,
  characterGapUnits: 7.5,
  spacingDeviation: 0.62,
  scalesSpaces: [false, false],
  wordGapDeviation: 0.03,
};

/** A drill: characters or words at standard timing, with time to answer between them. */
const DRILL_STYLE: SendingStyle = {
  ...EXACT_STYLE,
  probability: 0.06,
  wpm: 20,
  speedDeviation: 0.35,
  scalesSpaces: [true, false],
  wordGapRatio: 10,
  wordGapDeviation: 0.6,
};

/** The same at a pace that varies. */
const UNEVEN_DRILL_STYLE: SendingStyle = {
  ...DRILL_STYLE,
  probability: 0.03,
  wordGapJitter: 0.3,
};

export const SENDING_STYLES = [
  EXACT_STYLE,
  FAST_STYLE,
  MEMORY_KEYER_STYLE,
  PADDLE_STYLE,
  SPACED_PADDLE_STYLE,
  HAND_STYLE,
  IRREGULAR_STYLE,
  FARNSWORTH_STYLE,
  DRILL_STYLE,
  UNEVEN_DRILL_STYLE,
];
