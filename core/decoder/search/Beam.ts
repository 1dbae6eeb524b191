import {
  EDGE_PRIOR,
  type KeyEvidence,
} from '@/core/decoder/evidence/KeyEvidence';
import type { LanguageState } from '@/core/decoder/language/LanguageState';
import { clamp } from '@/core/dsp/statistics';

import { evaluateDensity, evaluateSurvival } from './durations';
import { createHypothesis, type Hypothesis, recordSegment } from './Hypothesis';
import { createInitialLabel, getTransitions, type Label } from './labels';
import { STRAY_MARK, WORD_GAP } from './segmentKinds';
import { type Timing, updateTiming } from './timing';
import { TIMING_PRIORS } from './timingPriors';
import { listBetweenWordOutcomes } from './wordGapOutcomes';

export const DEFAULT_BEAM_WIDTH = 100;
/** Hypotheses this far below the best are dropped even from a beam with room. */
const MIN_WEIGHT_RATIO = 1e-5;
/** However full the beam, hypotheses this near the best are kept. */
const MAX_WEIGHT_RATIO = 0.05;
/** Limits of the pruning threshold's change in one frame. */
const MIN_THRESHOLD_STEP = 0.7;
const MAX_THRESHOLD_STEP = 4;
/**
 * No frame rules out that the key stays: its evidence rests on a model of the
 * channel.
 */
const MIN_STAY_PROBABILITY = 0.004;
/** An edge less probable than this is not tried. */
const MIN_EDGE_PROBABILITY = 0.002;
/** Beliefs from different priors are merged after this many segments. */
const SETTLING_SEGMENT_COUNT = 20;
const SETTLED_GROUP = -1;
/** The search starts in a pause that is already longer than any word gap. */
const INITIAL_PAUSE_FRAMES = 10_000;

/** The hypotheses that end the same label in the current frame, merged. */
interface Ending {
  /** The most probable of them. */
  source: Hypothesis;
  sourceWeight: number;
  weight: number;
  /** The belief to go on with, or null to let `source` learn from its duration. */
  timing: Timing | null;
  /** The belief's origin, or SETTLED_GROUP. */
  group: number;
  /** The same label's ending for another group. */
  next: Ending | undefined;
}

/**
 * Frame-synchronous beam search over texts and their timings. Weights are
 * probabilities, rescaled in each frame so that the best is near 1.
 */
export class Beam {
  hypotheses: Hypothesis[];
  best: Hypothesis;
  width = DEFAULT_BEAM_WIDTH;
  private minWeight = MIN_WEIGHT_RATIO;
  private readonly endings: Ending[] = [];
  private readonly endingsByLabel = new Map<Label, Ending>();

  constructor(
    public frame: number,
    language: LanguageState,
    timing = TIMING_PRIORS[0].timing,
  ) {
    const label = createInitialLabel(language);
    this.best = createHypothesis(
      label,
      STRAY_MARK,
      frame - INITIAL_PAUSE_FRAMES,
      timing,
      1,
      null,
    );
    this.hypotheses = [this.best];
  }

  advance(evidence: KeyEvidence): void {
    this.extendSegments(evidence);
    const { endings } = this;
    if (endings.length > 0) {
      for (let index = 0; index < endings.length; index++) {
        this.startSegments(endings[index]);
      }
      endings.length = 0;
      this.endingsByLabel.clear();
    }
    this.prune();
    this.frame++;
  }

  /**
   * Lets every segment last another frame, and collects the endings of those
   * that may not.
   */
  private extendSegments({ rise, fall }: KeyEvidence): void {
    const { hypotheses, frame, minWeight } = this;
    const scale = 1 / this.best.weight;
    const staysUp = scale * weighStay(rise);
    const staysDown = scale * weighStay(fall);
    const rises = scale * weighEdge(rise);
    const falls = scale * weighEdge(fall);
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      const { isMark } = hypothesis.label;
      const edge = isMark ? falls : rises;
      if (hypothesis.weight * edge > minWeight) {
        this.endSegment(hypothesis, hypothesis.pathWeight * edge);
      }
      const pathWeight = hypothesis.pathWeight * (isMark ? staysDown : staysUp);
      hypothesis.pathWeight = pathWeight;
      hypothesis.weight =
        frame < hypothesis.dueFrame
          ? pathWeight
          : pathWeight * evaluateSurvival(hypothesis, frame);
    }
  }

  private endSegment(hypothesis: Hypothesis, weight: number): void {
    if (hypothesis.label.kind < WORD_GAP) {
      this.addEnding(
        hypothesis,
        weight * evaluateDensity(hypothesis, this.frame),
        null,
      );
      return;
    }
    listBetweenWordOutcomes(
      hypothesis,
      this.frame,
      this.minWeight / weight,
    ).forEach((outcome) =>
      this.addEnding(hypothesis, weight * outcome.probability, outcome.timing),
    );
  }

  /** Summing the weights integrates over where the segment began. */
  private addEnding(
    source: Hypothesis,
    weight: number,
    timing: Timing | null,
  ): void {
    if (weight < this.minWeight) return;
    const { segmentCount, origin } = timing ?? source.timing;
    const group =
      segmentCount < SETTLING_SEGMENT_COUNT ? origin : SETTLED_GROUP;
    const first = this.endingsByLabel.get(source.label);
    let ending = first;
    while (ending && ending.group !== group) ending = ending.next;
    if (!ending) {
      ending = {
        source,
        sourceWeight: weight,
        weight,
        timing,
        group,
        next: first,
      };
      this.endingsByLabel.set(source.label, ending);
      this.endings.push(ending);
      return;
    }
    ending.weight += weight;
    if (weight > ending.sourceWeight) {
      ending.source = source;
      ending.sourceWeight = weight;
      ending.timing = timing;
    }
  }

  private startSegments(ending: Ending): void {
    const { frame } = this;
    const { source } = ending;
    const { kind } = source.label;
    const timing =
      ending.timing ??
      updateTiming(source.timing, kind, frame - source.startFrame);
    const lastMark = recordSegment(source, frame, timing);
    const transitions = getTransitions(source.label);
    for (let index = 0; index < transitions.length; index++) {
      const { label, probability } = transitions[index];
      const weight = ending.weight * probability;
      if (weight < this.minWeight) continue;
      this.hypotheses.push(
        createHypothesis(label, kind, frame, timing, weight, lastMark),
      );
    }
  }

  /**
   * Drops the improbable hypotheses. Feedback on the threshold keeps the width
   * without sorting.
   */
  private prune(): void {
    const { hypotheses } = this;
    this.best = findBest(hypotheses);
    const minWeight = this.best.weight * this.minWeight;
    let keptCount = 0;
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      if (hypothesis.weight >= minWeight) hypotheses[keptCount++] = hypothesis;
    }
    hypotheses.length = keptCount;
    const fill = keptCount / this.width;
    const step = clamp(fill * fill, MIN_THRESHOLD_STEP, MAX_THRESHOLD_STEP);
    this.minWeight = clamp(
      this.minWeight * step,
      MIN_WEIGHT_RATIO,
      MAX_WEIGHT_RATIO,
    );
  }
}

export function findBest(hypotheses: readonly Hypothesis[]): Hypothesis {
  let best = hypotheses[0];
  for (let index = 1; index < hypotheses.length; index++) {
    if (hypotheses[index].weight > best.weight) best = hypotheses[index];
  }
  return best;
}

function weighStay(edgeProbability: number): number {
  return Math.max(1 - edgeProbability, MIN_STAY_PROBABILITY) / (1 - EDGE_PRIOR);
}

function weighEdge(edgeProbability: number): number {
  return edgeProbability < MIN_EDGE_PROBABILITY
    ? 0
    : edgeProbability / EDGE_PRIOR;
}
