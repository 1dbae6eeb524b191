import { getWordGapAfter } from '@/core/decoder/search/labels';
import type { SearchWord } from '@/core/decoder/search/readWords';
import { WORD_GAP } from '@/core/decoder/search/segmentKinds';
import { estimateUnitFrames } from '@/core/decoder/search/timingPriors';

import type { KeyedInterval } from './KeyedInterval';
import { scoreClockedKeying } from './scoreClockedKeying';
import { scoreIrregularKeying } from './scoreIrregularKeying';
import { scoreRegularPattern } from './scoreRegularPattern';

/** Log-likelihood ratios, in nats, of Morse against each source that is not Morse. */
export interface KeyingScores {
  /** Noise, or a key that moves at random. */
  random: number;
  irregular: number;
  clocked: number;
  regular: number;
}

/** The other models are fitted to this many intervals before a word. */
const HISTORY_INTERVAL_COUNT = 32;
/** Candidate edges that nearly coincide still bound an interval of this length. */
const MIN_INTERVAL_FRAMES = 0.3;

/**
 * Cost of a character against a regular pattern. It is fixed, because the
 * language model learns to expect a beacon's repeats.
 */
const NATS_PER_CHARACTER = 2;
const NATS_PER_MARK = 0.7;
/** The other models are cruder than Morse's, which must beat them by this many nats. */
const MARGIN_PER_INTERVAL = 0.12;
/** Data runs on without word gaps, so each interval of an overlong word needs more. */
const RUN_ON_MARGIN = 0.25;
const MAX_USUAL_INTERVALS = 100;

/** Compares the probability of a word's keying as Morse with that under other models. */
export function scoreKeying(
  { segments, lastMark, characters, marks }: SearchWord,
  precedingGapFrames: number,
  history: readonly KeyedInterval[],
): { scores: KeyingScores; history: KeyedInterval[] } {
  const intervals: KeyedInterval[] = [
    { kind: WORD_GAP, frameCount: precedingGapFrames, variance: 0 },
  ];
  let logText = Math.log(getWordGapAfter(lastMark).probability);
  let logDurations = 0;
  for (let index = 1; index < segments.length; index++) {
    const { kind, probability, endEdge, density } = segments[index];
    const startEdge = segments[index - 1].endEdge;
    intervals.push({
      kind,
      frameCount: Math.max(
        endEdge.frame - startEdge.frame,
        MIN_INTERVAL_FRAMES,
      ),
      variance: endEdge.variance + startEdge.variance,
    });
    logText += Math.log(probability);
    logDurations += Math.log(density);
  }

  const unitFrames = estimateUnitFrames(lastMark.timing);
  const logMorse =
    logText +
    logDurations -
    MARGIN_PER_INTERVAL * intervals.length -
    RUN_ON_MARGIN * Math.max(0, intervals.length - MAX_USUAL_INTERVALS);
  return {
    scores: {
      random: lastMark.logEvidence - segments[0].logEvidence,
      irregular:
        logMorse - scoreIrregularKeying(history, intervals, unitFrames),
      clocked: logMorse - scoreClockedKeying(history, intervals, unitFrames),
      regular:
        -Math.max(
          NATS_PER_CHARACTER * characters.length,
          NATS_PER_MARK * marks.length,
        ) - scoreRegularPattern(history, intervals),
    },
    history: [...history, ...intervals].slice(-HISTORY_INTERVAL_COUNT),
  };
}
