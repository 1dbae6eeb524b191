import type { SearchWord } from '@/core/decoder/search/readWords';
import { clamp, computeSum } from '@/core/dsp/statistics';

import type { WordMeasures } from './measureMarks';

interface ScoringContext {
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
const ERROR_COST = 2;

/** Between what Morse (0.01) and speech or music (0.3 and more) show. */
const NEUTRAL_COMPANION_RATIO = 0.08;
const MAX_PURITY_SCORE = 2.5;

/** Between a straight key (0.11) and speech (0.22). */
const NEUTRAL_TIMING_ERROR = 0.14;
/** On a pure tone, poor timing is a poor operator: tolerance per nat of purity. */
const PURE_TIMING_TOLERANCE = 0.025;
/**
 * In a weak signal the search puts edges where they suit it, so an impure tone
 * must fit better: by this over the dit SNR, per nat.
 */
const EDGE_FREEDOM = 1;
const RHYTHM_SCORE_PER_MARK = 6;
/** 0 dB at 30 WPM. A decaying note leaves more than that in its gaps. */
const CLEAR_DIT_SNR = 100;
/** The tone filter spreads a click over this many frames. */
const MAX_CLICK_FRAMES = 3;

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
  const isClear =
    purity === MAX_PURITY_SCORE && measures.ditSnr > CLEAR_DIT_SNR;
  if (!isDistinctive(word, isClear)) {
    return { readability, likeness: Math.min(purity, 0) };
  }

  return {
    readability,
    likeness: purity + scoreRhythm(word, measures.ditSnr, purity),
  };
}

function scoreRhythm(
  { marks, timingError }: SearchWord,
  ditSnr: number,
  purity: number,
): number {
  const tolerance = purity > 0 ? PURE_TIMING_TOLERANCE : EDGE_FREEDOM / ditSnr;
  const neutralError = NEUTRAL_TIMING_ERROR + tolerance * purity;
  return (
    RHYTHM_SCORE_PER_MARK * (marks.length - 1) * (neutralError - timingError)
  );
}

/** One mark may be any beep, two may be notes, and clicks read as fast dits. */
function isDistinctive({ marks }: SearchWord, isClear: boolean): boolean {
  const minMarkCount = isClear ? 2 : 3;
  const frameCount = computeSum(
    marks.map((mark) => mark.endFrame - mark.startFrame),
  );
  return (
    marks.length >= minMarkCount && frameCount > MAX_CLICK_FRAMES * marks.length
  );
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
