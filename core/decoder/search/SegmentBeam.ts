import type { KeyEdge, KeyEvidence } from '@/core/decoder/evidence/KeyEvidence';
import type { LanguageState } from '@/core/decoder/language/LanguageState';
import { clamp } from '@/core/dsp/statistics';

import { evaluateDensity, evaluateSurvival } from './durations';
import { createWordGapLabel, getSuccessors, type Label } from './labels';
import {
  createHypothesis,
  type Segment,
  type SegmentHypothesis,
} from './SegmentHypothesis';
import { WORD_GAP } from './segmentKinds';
import { moveToEdge, type Timing, updateTiming } from './timing';
import { TIMING_PRIORS } from './timingPriors';
import { weighLevelRise } from './weighLevelRise';
import { listBetweenWordOutcomes } from './wordGapOutcomes';

export const DEFAULT_BEAM_WIDTH = 60;
/** Hypotheses this far below the best are dropped even from a beam that is not full. */
const MIN_WEIGHT_RATIO = 1e-6;
/**
 * The beam is wider for an operator's first segments: until dits and dahs have both been
 * heard, a common word at a wrong speed can far outweigh a rare one.
 */
const INITIAL_WEIGHT_RATIO = 1e-11;
const INITIAL_SEGMENT_COUNT = 30;
/** However full the beam, hypotheses this near the best mark or the best gap are kept. */
const MAX_WEIGHT_RATIO = 0.05;
/** Lighter hypotheses affect no provisional text and no timeout. */
const MIN_SIGNIFICANT_RATIO = 0.02;
/** Limits of the pruning threshold's change in one step. */
const MIN_THRESHOLD_STEP = 0.1;
const MAX_THRESHOLD_STEP = 4;
/** Timing estimates from different priors are merged after this many segments. */
const SETTLING_SEGMENT_COUNT = 60;
const SETTLED_GROUP = -1;
/** The search starts in a pause that is already longer than any word gap. */
const INITIAL_PAUSE_FRAMES = 10_000;

/** The hypotheses that end the same label at the current edge, merged. */
interface Ending {
  weight: number;
  /** The most probable of them, with its weight and its duration's density. */
  source: SegmentHypothesis;
  sourceWeight: number;
  density: number;
  /** The estimate to go on with, or null to update that of `source`. */
  timing: Timing | null;
  /** The estimate's origin, or SETTLED_GROUP. */
  group: number;
  /** The same label's ending for another group. */
  next: Ending | undefined;
}

/**
 * Beam search over texts and their timings, which advances from one candidate
 * edge to the next. Weights are probabilities, rescaled in each step so that the
 * best is near 1. Pruning is by weight, so a clear signal keeps few hypotheses.
 */
export class SegmentBeam {
  hypotheses: SegmentHypothesis[];
  best: SegmentHypothesis;
  width = DEFAULT_BEAM_WIDTH;
  /** Log-likelihood ratio of Morse against random keying, of the audio so far. */
  logEvidence = 0;
  private logScale = 0;
  private minWeightRatio = MIN_WEIGHT_RATIO;
  private readonly endings: Ending[] = [];
  private readonly endingsByLabel = new Map<Label, Ending>();

  constructor(
    public frame: number,
    language: LanguageState,
    timing = TIMING_PRIORS[0].timing,
  ) {
    const label = createWordGapLabel(language);
    const endEdge: KeyEdge = {
      isRise: false,
      frame: frame - INITIAL_PAUSE_FRAMES,
      variance: 0,
      weight: 1,
      downFrameCount: 0,
      markPower: 0,
    };
    const segment: Segment = {
      kind: label.kind,
      text: label.text,
      code: label.code,
      probability: label.probability,
      endEdge,
      timing: moveToEdge(timing, endEdge),
      density: 1,
      logEvidence: 0,
      previous: null,
    };
    this.best = createHypothesis(label, segment, 1);
    this.hypotheses = [this.best];
  }

  /** True during an operator's first segments. */
  isTimingUnknown(): boolean {
    const { segmentCount } = this.best.lastSegment.timing;
    return segmentCount > 0 && segmentCount < INITIAL_SEGMENT_COUNT;
  }

  listSignificantHypotheses(): SegmentHypothesis[] {
    const minWeight = MIN_SIGNIFICANT_RATIO * this.best.weight;
    return this.hypotheses.filter(({ weight }) => weight > minWeight);
  }

  advance(evidence: KeyEvidence): void {
    this.frame = evidence.endFrame;
    const bestWeight = this.extendSegments(evidence);
    const { edge } = evidence;
    if (edge) {
      const minWeight = this.endSegments(edge, bestWeight);
      const { endings } = this;
      for (let index = 0; index < endings.length; index++) {
        this.startSegments(endings[index], edge, minWeight);
      }
      endings.length = 0;
      this.endingsByLabel.clear();
    }
    this.prune();
  }

  /** Lets every segment last until `endFrame`, and returns the best weight. */
  private extendSegments({
    staysUp,
    staysDown,
    endFrame,
  }: KeyEvidence): number {
    const { hypotheses } = this;
    const gapFactor = staysUp / this.best.weight;
    const markFactor = staysDown / this.best.weight;
    this.logScale += Math.log(this.best.weight);
    let bestWeight = 0;
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      let weight = (hypothesis.pathWeight *= hypothesis.label.isMark
        ? markFactor
        : gapFactor);
      const frameCount = endFrame - hypothesis.startFrame;
      if (frameCount > hypothesis.expectedFrames) {
        weight *= evaluateSurvival(hypothesis, frameCount);
      }
      hypothesis.weight = weight;
      if (weight > bestWeight) bestWeight = weight;
    }
    return bestWeight;
  }

  /** Collects the endings at `edge`, and returns the least weight worth a hypothesis. */
  private endSegments(edge: KeyEdge, bestWeight: number): number {
    const { hypotheses, minWeightRatio } = this;
    let bestEndWeight = 0;
    let minWeight = 0;
    const endSegment = (
      source: SegmentHypothesis,
      density: number,
      timing: Timing | null,
    ) => {
      const weight = source.pathWeight * edge.weight * density;
      if (weight <= minWeight) return;
      this.addEnding(source, weight, density, timing);
      if (weight <= bestEndWeight) return;
      bestEndWeight = weight;
      minWeight = Math.min(
        minWeightRatio * Math.max(bestWeight, weight),
        MAX_WEIGHT_RATIO * weight,
      );
    };
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      if (hypothesis.label.isMark === edge.isRise) continue;
      if (hypothesis.weight * edge.weight <= minWeight) continue;
      if (hypothesis.label.kind < WORD_GAP) {
        endSegment(
          hypothesis,
          evaluateDensity(hypothesis, edge) * weighLevelRise(hypothesis, edge),
          null,
        );
        continue;
      }
      const minDensity = minWeight / (hypothesis.pathWeight * edge.weight);
      listBetweenWordOutcomes(hypothesis, edge, minDensity).forEach(
        ({ density, timing }) => endSegment(hypothesis, density, timing),
      );
    }
    return minWeight;
  }

  /** Summing the weights integrates over where the segment began. */
  private addEnding(
    source: SegmentHypothesis,
    weight: number,
    density: number,
    timing: Timing | null,
  ): void {
    const { segmentCount, origin } = timing ?? source.lastSegment.timing;
    const group =
      segmentCount < SETTLING_SEGMENT_COUNT ? origin : SETTLED_GROUP;
    const next = this.endingsByLabel.get(source.label);
    let ending = next;
    while (ending && ending.group !== group) ending = ending.next;
    if (!ending) {
      ending = {
        weight,
        source,
        sourceWeight: weight,
        density,
        timing,
        group,
        next,
      };
      this.endingsByLabel.set(source.label, ending);
      this.endings.push(ending);
      return;
    }
    ending.weight += weight;
    if (weight > ending.sourceWeight) {
      ending.source = source;
      ending.sourceWeight = weight;
      ending.density = density;
      ending.timing = timing;
    }
  }

  private startSegments(
    ending: Ending,
    edge: KeyEdge,
    minWeight: number,
  ): void {
    if (ending.weight <= minWeight) return;
    const successors = getSuccessors(ending.source.label);
    let segment: Segment | undefined;
    for (let index = 0; index < successors.length; index++) {
      const weight = ending.weight * successors[index].probability;
      if (weight <= minWeight) continue;
      segment ??= this.recordSegment(ending, edge);
      this.hypotheses.push(
        createHypothesis(successors[index], segment, weight),
      );
    }
  }

  private recordSegment(
    { source, timing, density }: Ending,
    edge: KeyEdge,
  ): Segment {
    const { label, lastSegment } = source;
    return {
      kind: label.kind,
      text: label.text,
      code: label.code,
      probability: label.probability,
      endEdge: edge,
      timing: timing
        ? moveToEdge(timing, edge)
        : updateTiming(lastSegment.timing, label.kind, edge),

      density,
      logEvidence: this.logEvidence,
      previous: lastSegment,
    };
  }

  /**
   * Drops the improbable hypotheses. Feedback on the threshold keeps the width
   * without sorting. The best marks and the best gaps always stay, because the
   * next evidence may rule out either position of the key.
   */
  private prune(): void {
    const { hypotheses } = this;
    let best = hypotheses[0];
    let bestMarkWeight = 0;
    let bestGapWeight = 0;
    let totalWeight = 0;
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      const { weight } = hypothesis;
      totalWeight += weight;
      if (weight > best.weight) best = hypothesis;
      if (hypothesis.label.isMark) {
        if (weight > bestMarkWeight) bestMarkWeight = weight;
      } else if (weight > bestGapWeight) bestGapWeight = weight;
    }
    this.best = best;
    this.logEvidence = this.logScale + Math.log(totalWeight);

    const minWeight = best.weight * this.minWeightRatio;
    const minMarkWeight = Math.min(
      minWeight,
      MAX_WEIGHT_RATIO * bestMarkWeight,
    );
    const minGapWeight = Math.min(minWeight, MAX_WEIGHT_RATIO * bestGapWeight);
    let keptCount = 0;
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      if (
        hypothesis.weight >
        (hypothesis.label.isMark ? minMarkWeight : minGapWeight)
      ) {
        hypotheses[keptCount++] = hypothesis;
      }
    }
    hypotheses.length = keptCount;
    const fill = keptCount / this.width;
    const step = clamp(fill * fill, MIN_THRESHOLD_STEP, MAX_THRESHOLD_STEP);
    this.minWeightRatio = clamp(
      this.minWeightRatio * step,
      this.isTimingUnknown() ? INITIAL_WEIGHT_RATIO : MIN_WEIGHT_RATIO,
      MAX_WEIGHT_RATIO,
    );
  }
}
