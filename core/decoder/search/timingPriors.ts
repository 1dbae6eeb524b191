import { FRAME_MS } from '@/core/decoder/frames';
import { computeSum } from '@/core/dsp/statistics';
import {
  CHARACTER_GAP_UNITS,
  convertDitMsToWpm,
  convertWpmToDitMs,
  DAH_UNITS,
  WORD_GAP_RATIO,
} from '@/core/morse/timing';

import { CHARACTER_GAP, DIT, ELEMENT_GAP } from './segmentKinds';
import type { Timing } from './timing';

/** A way of sending. Deviations and jitters are of logarithms, so 0.1 is about 10 %. */
interface SendingStyle {
  probability: number;
  wpm: number;
  speedDeviation: number;
  dahUnits: number;
  dahDeviation: number;
  characterGapUnits: number;
  spacingDeviation: number;
  wordGapDeviation: number;
  elementJitter: number;
  spaceJitter: number;
  wordGapJitter: number;
}

/** A program that keeps to the standard. */
const EXACT_STYLE: SendingStyle = {
  probability: 0.3,
  wpm: 22,
  speedDeviation: 0.45,
  dahUnits: DAH_UNITS,
  dahDeviation: 0.03,
  characterGapUnits: CHARACTER_GAP_UNITS,
  spacingDeviation: 0.02,
  wordGapDeviation: 0.02,
  elementJitter: 0.04,
  spaceJitter: 0.05,
  wordGapJitter: 0,
};

/** A contest logger or memory keyer, with its own idea of the spaces. */
const MEMORY_KEYER_STYLE: SendingStyle = {
  ...EXACT_STYLE,
  probability: 0.25,
  wpm: 27,
  speedDeviation: 0.35,
  characterGapUnits: 3.1,
  spacingDeviation: 0.08,
  wordGapDeviation: 0.16,
  elementJitter: 0.05,
  spaceJitter: 0.1,
  wordGapJitter: 0.1,
};

/** A keyer times the elements, and the operator the spaces. */
const PADDLE_STYLE: SendingStyle = {
  ...MEMORY_KEYER_STYLE,
  probability: 0.22,
  wpm: 22,
  dahDeviation: 0.06,
  characterGapUnits: 3.6,
  spacingDeviation: 0.22,
  spaceJitter: 0.22,
};

/** A straight key or a bug. */
const HAND_STYLE: SendingStyle = {
  ...PADDLE_STYLE,
  probability: 0.17,
  wpm: 18,
  speedDeviation: 0.4,
  dahUnits: 3.5,
  dahDeviation: 0.2,
  characterGapUnits: 3.3,
  elementJitter: 0.14,
  spaceJitter: 0.17,
};

const FARNSWORTH_STYLE: SendingStyle = {
  ...EXACT_STYLE,
  probability: 0.06,
  wpm: 19,
  speedDeviation: 0.22,
  characterGapUnits: 10,
  spacingDeviation: 0.6,
  wordGapDeviation: 0.12,
  spaceJitter: 0.07,
};

/** A keyer's weight setting lengthens each mark at the cost of the gap after it. */
const WEIGHT_DEVIATION_UNITS = 0.15;
/** Of the log speed: contest operators send reports about a third faster than calls. */
const SPEED_CHANGE_VARIANCE = 0.06;

function createPrior(style: SendingStyle, origin: number): Timing {
  const { dahUnits, characterGapUnits, spacingDeviation } = style;
  const units = [
    1,
    dahUnits,
    1,
    characterGapUnits,
    characterGapUnits * WORD_GAP_RATIO,
  ];
  // Each row is an independent cause of variation, with its effect on each duration.
  const factors = [
    units.map(() => style.speedDeviation),
    units.map(
      (unit, kind) =>
        ((kind < ELEMENT_GAP ? 1 : -1) * WEIGHT_DEVIATION_UNITS) / unit,
    ),
    [0, style.dahDeviation, 0, 0, 0],
    [0, 0, 0, spacingDeviation, spacingDeviation],
    [0, 0, 0, 0, style.wordGapDeviation],
  ];
  const ditFrames = convertWpmToDitMs(style.wpm) / FRAME_MS;
  return {
    means: units.map((unit) => Math.log(unit * ditFrames)),
    covariance: units.flatMap((_, row) =>
      units.map((__, column) =>
        computeSum(factors.map((factor) => factor[row] * factor[column])),
      ),
    ),
    elementJitter: style.elementJitter ** 2,
    spaceJitter: style.spaceJitter ** 2,
    wordGapJitter: style.wordGapJitter ** 2,
    origin,
    segmentCount: 0,
  };
}

/** The beliefs about a station that has not been heard yet. */
export const TIMING_PRIORS = [
  EXACT_STYLE,
  MEMORY_KEYER_STYLE,
  PADDLE_STYLE,
  HAND_STYLE,
  FARNSWORTH_STYLE,
].map((style, index) => ({
  probability: style.probability,
  timing: createPrior(style, index),
}));

/** Returns the belief about the same operator at an unknown new speed. */
export function allowSpeedChange(timing: Timing): Timing {
  return {
    means: timing.means,
    covariance: timing.covariance.map((value) => value + SPEED_CHANGE_VARIANCE),
    elementJitter: timing.elementJitter,
    spaceJitter: timing.spaceJitter,
    wordGapJitter: MEMORY_KEYER_STYLE.wordGapJitter ** 2,
    origin: TIMING_PRIORS.length,
    segmentCount: 0,
  };
}

/**
 * Returns the belief that the same operator leaves `frameCount` frames between
 * characters.
 */
export function widenSpacing(timing: Timing, frameCount: number): Timing {
  const shift = Math.log(frameCount) - timing.means[CHARACTER_GAP];
  return {
    ...timing,
    means: timing.means.map((mean, kind) =>
      kind >= CHARACTER_GAP ? mean + shift : mean,
    ),
    origin: TIMING_PRIORS.length + 1,
    segmentCount: 0,
  };
}

/** A dit and its gap together do not depend on the keyer's weight. */
export function estimateUnitFrames({ means }: Timing): number {
  return (Math.exp(means[DIT]) + Math.exp(means[ELEMENT_GAP])) / 2;
}

export function estimateWpm(timing: Timing): number {
  return convertDitMsToWpm(estimateUnitFrames(timing) * FRAME_MS);
}
