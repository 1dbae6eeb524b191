import { mapPacked } from '@/core/collections/mapPacked';
import {
  CALLSIGN_CLASS,
  classifyWord,
} from '@/core/decoder/language/wordClasses';
import { computeMean } from '@/core/dsp/statistics';

import type { CharacterMeasures } from './measureCharacters';

/**
 * The beam trusts its models, so its odds are too high. These weights are a
 * logistic regression of "the character is right" on hard clips.
 */
const CHARACTER_WEIGHTS = {
  intercept: 2.3,
  logOdds: 0.25,
  /** Of the word's weakest character: errors come in bursts. */
  minLogOdds: 0.24,
  meanMismatch: -2.5,
  timingError: -0.9,
};

/** The same for "the call sign is right from end to end", with a safety margin. */
const CALLSIGN_WEIGHTS = {
  intercept: 1.9,
  minBoundaryLogOdds: 0.48,
  maxMismatch: -2,
  maxTimingError: -1.3,
  /** A deep fade or a crash can hide a whole mark or gap. */
  maxLevelError: -1.5,
};

/** A perfectly clear repeat adds this many nats to the log odds of the earlier copy... */
const CLEAR_REPEAT_LOG_ODDS = 8;
/** ...and one with this mean mismatch adds none: it may be the model's prediction. */
const UNINFORMATIVE_MISMATCH = 0.6;

const convertToProbability = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

/**
 * Returns the probability that each character of the word `spelling` is right.
 * `earlierConfidence` is that of the weakest character of its last copy, if any.
 */
export function estimateConfidences(
  spelling: string,
  measures: readonly CharacterMeasures[],
  earlierConfidence?: number,
): number[] {
  const minLogOdds = Math.min(...mapPacked(measures, ({ logOdds }) => logOdds));
  const meanMismatch = Math.sqrt(
    computeMean(mapPacked(measures, ({ mismatchUnits }) => mismatchUnits)),
  );
  const logOdds = mapPacked(measures, (character) =>
    Math.min(
      character.logOdds,
      CHARACTER_WEIGHTS.intercept +
        CHARACTER_WEIGHTS.logOdds * character.logOdds +
        CHARACTER_WEIGHTS.minLogOdds * minLogOdds +
        CHARACTER_WEIGHTS.meanMismatch * meanMismatch +
        CHARACTER_WEIGHTS.timingError * character.timingError,
    ),
  );
  if (classifyWord(spelling) === CALLSIGN_CLASS) {
    // A call sign is only of use whole, so its weakest character stands for all of it.
    const weakestIndex = logOdds.lastIndexOf(Math.min(...logOdds));
    logOdds[weakestIndex] = Math.min(
      logOdds[weakestIndex],
      estimateCallsignLogOdds(measures),
      limitRepeatLogOdds(earlierConfidence, meanMismatch),
    );
  }
  return mapPacked(logOdds, convertToProbability);
}

function estimateCallsignLogOdds(
  measures: readonly CharacterMeasures[],
): number {
  const listValues = (key: keyof CharacterMeasures) =>
    mapPacked(measures, (character) => character[key]);
  return (
    CALLSIGN_WEIGHTS.intercept +
    CALLSIGN_WEIGHTS.maxLevelError * Math.max(...listValues('levelError')) +
    CALLSIGN_WEIGHTS.minBoundaryLogOdds *
      Math.min(...listValues('boundaryLogOdds')) +
    CALLSIGN_WEIGHTS.maxMismatch *
      Math.sqrt(Math.max(...listValues('mismatchUnits'))) +
    CALLSIGN_WEIGHTS.maxTimingError * Math.max(...listValues('timingError'))
  );
}

/** The language model expects a repeat, so the beam's agreement on one proves nothing. */
function limitRepeatLogOdds(
  earlierConfidence: number | undefined,
  meanMismatch: number,
): number {
  if (earlierConfidence === undefined) return Infinity;
  return (
    Math.log(earlierConfidence / (1 - earlierConfidence)) +
    CLEAR_REPEAT_LOG_ODDS *
      Math.max(0, 1 - meanMismatch / UNINFORMATIVE_MISMATCH)
  );
}
