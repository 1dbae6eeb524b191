import { FRAME_MS } from '@/core/decoder/frames';
import { computeSum } from '@/core/dsp/statistics';
import {
  convertDitMsToWpm,
  convertWpmToDitMs,
  WORD_GAP_RATIO,
} from '@/core/morse/timing';

import { CHARACTER_GAP, DIT, ELEMENT_GAP, WORD_GAP } from './segmentKinds';
import { SENDING_STYLES, type SendingStyle } from './sendingStyles';
import { NO_COVARIANCES, predictVariance, type Timing } from './timing';

/** Of the log speed: contest operators send reports about a third faster than calls. */
const SPEED_CHANGE_VARIANCE = 0.06;
/** Of a log duration that has been heard at least once. */
const MAX_KNOWN_VARIANCE = 0.2;

function createPrior(style: SendingStyle, origin: number): Timing {
  const { characterGapUnits, spacingDeviation, elementGapDeviation } = style;
  const units = [
    1,
    style.dahUnits,
    1,
    characterGapUnits,
    characterGapUnits * style.wordGapRatio,
  ];
  const weightSigns = units.map((_, kind) => (kind < ELEMENT_GAP ? 1 : -1));
  // Each row is an independent cause of variation, with its effect on each duration.
  const factors = [
    [true, true, true, ...style.scalesSpaces].map((scales) =>
      scales ? style.speedDeviation : 0,
    ),
    units.map(
      (unit, kind) => (weightSigns[kind] * style.weightDeviation) / unit,
    ),
    [0, style.dahDeviation, 0, 0, 0],
    [0, 0, elementGapDeviation, 0, 0],
    [0, 0, 0, spacingDeviation, spacingDeviation],
    [0, 0, 0, 0, style.wordGapDeviation],
  ];
  const unitFrames = convertWpmToDitMs(style.wpm) / FRAME_MS;
  return {
    means: units.map((unit, kind) =>
      Math.log((unit + weightSigns[kind] * style.weightUnits) * unitFrames),
    ),
    covariance: units.flatMap((_, row) =>
      units.map((__, column) =>
        computeSum(factors.map((factor) => factor[row] * factor[column])),
      ),
    ),
    edgeFrame: 0,
    edgeVariance: 0,
    edgeCovariances: NO_COVARIANCES,
    jitters: [
      style.elementJitter,
      style.elementJitter,
      style.elementJitter,
      style.characterGapJitter,
      style.wordGapJitter,
    ].map((deviation) => deviation ** 2),
    origin,
    segmentCount: 0,
  };
}

/** The estimates for a station that has not been heard yet. */
export const TIMING_PRIORS = SENDING_STYLES.map((style, index) => ({
  probability: style.probability,
  timing: createPrior(style, index),
}));

/** Returns the estimate for the same operator at an unknown new speed. */
export function allowSpeedChange(timing: Timing): Timing {
  return {
    ...timing,
    covariance: timing.covariance.map((value) => value + SPEED_CHANGE_VARIANCE),
    origin: TIMING_PRIORS.length,
    segmentCount: 1,
  };
}

/** A dit and its gap together do not depend on the keyer's weight. */
export function estimateUnitFrames({ means }: Timing): number {
  return (Math.exp(means[DIT]) + Math.exp(means[ELEMENT_GAP])) / 2;
}

export function estimateWpm(timing: Timing): number {
  return convertDitMsToWpm(estimateUnitFrames(timing) * FRAME_MS);
}

/** Until a word gap has been heard, this takes the standard one for granted. */
export function estimateWordGapFrames(timing: Timing): number {
  const { means, jitters } = timing;
  const isKnown =
    predictVariance(timing, WORD_GAP) - jitters[WORD_GAP] < MAX_KNOWN_VARIANCE;
  return isKnown
    ? Math.exp(means[WORD_GAP])
    : WORD_GAP_RATIO * Math.exp(means[CHARACTER_GAP]);
}
