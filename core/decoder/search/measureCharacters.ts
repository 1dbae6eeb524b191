import { mapPacked } from '@/core/collections/mapPacked';
import { computeMean } from '@/core/dsp/statistics';

import type { WordPath } from './readWords';
import {
  type Segment,
  type SegmentHypothesis,
  sumWeights,
} from './SegmentHypothesis';
import { DAH, ELEMENT_GAP, WORD_GAP } from './segmentKinds';
import { estimateUnitFrames } from './timingPriors';

/** What is known about the reliability of one character. */
export interface CharacterMeasures {
  /** Of the beam's agreement on the character. */
  logOdds: number;
  /** The same, with the word's boundaries beside the character included. */
  boundaryLogOdds: number;
  /** Most units of one mark or gap in which the audio alone has the key the other way. */
  mismatchUnits: number;
  /** Largest error of one duration's logarithm. */
  timingError: number;
  /** Largest difference, in nats, of a mark's log power from the word's mean. */
  levelError: number;
}

/** Two hypotheses mean the same character if it ends within this many units. */
const ALIGNMENT_TOLERANCE_UNITS = 1.5;
/** Stands for the alternatives that were pruned. */
const PRUNED_SHARE = 0.0001;
/** Even a clean edge leaves the key in doubt for this long. */
const EDGE_MISMATCH_FRAMES = 0.3;

/** Larger values say no more. */
const MAX_MISMATCH_UNITS = 1.5;
const MAX_TIMING_ERROR = 1;

export function measureCharacters(
  path: WordPath,
  hypotheses: readonly SegmentHypothesis[],
): CharacterMeasures[] {
  const { segments, finalMarks } = path;
  const { timing } = segments[segments.length - 1];
  const unitFrames = estimateUnitFrames(timing);
  const totalWeight = sumWeights(hypotheses) * (1 + PRUNED_SHARE);
  const convertToLogOdds = (weight: number) =>
    Math.log(weight / (totalWeight - weight));
  const measures = mapPacked(
    sumAgreement(finalMarks, hypotheses, unitFrames),
    (agreement) => ({
      logOdds: convertToLogOdds(agreement.symbolWeight),
      boundaryLogOdds: convertToLogOdds(agreement.boundaryWeight),
      mismatchUnits: 0,
      timingError: 0,
      levelError: 0,
    }),
  );

  const logPowers = mapPacked(segments, ({ endEdge }) =>
    Math.log(endEdge.markPower),
  );
  const meanLogPower = computeMean(logPowers);
  let characterIndex = 0;
  for (let index = 1; index < segments.length; index++) {
    const { kind, endEdge } = segments[index];
    const startEdge = segments[index - 1].endEdge;
    const frameCount = endEdge.frame - startEdge.frame;
    const downCount = endEdge.downFrameCount - startEdge.downFrameCount;
    const mismatch =
      (kind <= DAH ? frameCount - downCount : downCount) - EDGE_MISMATCH_FRAMES;
    const character = measures[characterIndex];
    character.mismatchUnits = Math.max(
      character.mismatchUnits,
      Math.min(mismatch / unitFrames, MAX_MISMATCH_UNITS),
    );
    const error =
      Math.log(Math.max(frameCount, EDGE_MISMATCH_FRAMES)) - timing.means[kind];
    character.timingError = Math.max(
      character.timingError,
      Math.min(Math.abs(error), MAX_TIMING_ERROR),
    );
    character.levelError = Math.max(
      character.levelError,
      Math.abs(logPowers[index] - meanLogPower),
    );
    if (segments[index] === finalMarks[characterIndex]) characterIndex++;
  }
  return measures;
}

/** Sums, for each character, the weights of the hypotheses that have it too. */
function sumAgreement(
  finalMarks: readonly Segment[],
  hypotheses: readonly SegmentHypothesis[],
  unitFrames: number,
) {
  const tolerance = ALIGNMENT_TOLERANCE_UNITS * unitFrames;
  const lastIndex = finalMarks.length - 1;
  const agreements = mapPacked(finalMarks, () => ({
    symbolWeight: 0,
    boundaryWeight: Number.MIN_VALUE,
  }));
  hypotheses.forEach(({ label, lastSegment, weight }) => {
    let index = lastIndex;
    let nextKind = label.kind;
    for (
      let segment: Segment | null = lastSegment;
      segment;
      segment = segment.previous
    ) {
      const { kind, code } = segment;
      if (kind <= DAH && nextKind !== ELEMENT_GAP) {
        const { frame } = segment.endEdge;
        while (
          index >= 0 &&
          finalMarks[index].endEdge.frame > frame + tolerance
        )
          index--;
        if (index < 0) return;
        const mark = finalMarks[index];
        if (
          mark.code.symbol === code.symbol &&
          mark.endEdge.frame >= frame - tolerance
        ) {
          agreements[index].symbolWeight += weight;
          const isUndecided = segment === lastSegment;
          if (
            isUndecided ||
            (nextKind === WORD_GAP) === (index === lastIndex)
          ) {
            agreements[index].boundaryWeight += weight;
          }
          index--;
        }
      }
      nextKind = kind;
    }
  });
  return agreements;
}
