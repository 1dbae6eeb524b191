import type { SearchWord } from '@/core/decoder/search/readWords';
import { DAH } from '@/core/decoder/search/segmentKinds';
import { clamp, computeSum } from '@/core/dsp/statistics';

import type { WordMeasures } from './measureWord';

export interface ScoringContext {
  /** Mark power of the station last copied; 0 if there is none. */
  stationPower: number;
  /** The user has pointed at this tone, so other tones are no reason to doubt it. */
  isLocked: boolean;
}

/** Below this most of a copy is the language model's invention. */
const MIN_DIT_SNR = 5.5;
/** A word this far below the station's level is from a distant one... */
const DISTANT_POWER_RATIO = 0.04;
/** ...and must be easier to read to be worth showing. */
const MIN_DISTANT_DIT_SNR = 25;
const READABILITY_SCORE_PER_MARK = 0.6;
/** Cost of each character that is expected to be wrong. */
const ERROR_COST = 3;

/** Between what Morse (0.01) and speech or music (0.3 and more) show. */
const NEUTRAL_COMPANION_RATIO = 0.08;
const MAX_PURITY_SCORE = 2.5;

/** Between a straight key (0.11) and speech (0.22). */
const NEUTRAL_TIMING_ERROR = 0.14;
/** On a pure tone, poor timing is a poor operator: tolerance per nat of purity. */
const PURITY_TIMING_TOLERANCE = 0.025;
const RHYTHM_SCORE_PER_MARK = 6;
/** Fewer marks fit some speed whatever their timing. */
const MIN_MARK_COUNT = 3;

/** Returns the evidence, in nats, that `word` can be read and that it is Morse. */
export function scoreWord(
  word: SearchWord,
  measures: WordMeasures,
  context: ScoringContext,
): { readability: number; likeness: number } {
  const readability = scoreReadability(word, measures, context);
  const purity = clamp(
    Math.log(NEUTRAL_COMPANION_RATIO / measures.companionRatio),
    context.isLocked ? 0 : -MAX_PURITY_SCORE,
    MAX_PURITY_SCORE,
  );
  // Any series of clicks reads as dits.
  const isDistinctive =
    word.marks.length >= MIN_MARK_COUNT &&
    word.marks.some(({ kind }) => kind === DAH);
  if (!isDistinctive) return { readability, likeness: Math.min(purity, 0) };

  const neutralError =
    NEUTRAL_TIMING_ERROR + PURITY_TIMING_TOLERANCE * Math.max(0, purity);
  const rhythm =
    RHYTHM_SCORE_PER_MARK *
    (word.marks.length - 1) *
    (neutralError - word.timingError);
  return { readability, likeness: purity + rhythm };
}

function scoreReadability(
  { marks, characters }: SearchWord,
  { markPower, ditSnr }: WordMeasures,
  { stationPower }: ScoringContext,
): number {
  const isDistant = markPower < DISTANT_POWER_RATIO * stationPower;
  const margin = Math.log(
    ditSnr / (isDistant ? MIN_DISTANT_DIT_SNR : MIN_DIT_SNR),
  );
  const expectedErrorCount = computeSum(
    characters.map(({ confidence }) => 1 - confidence),
  );
  return (
    READABILITY_SCORE_PER_MARK * marks.length * margin -
    ERROR_COST * expectedErrorCount
  );
}
