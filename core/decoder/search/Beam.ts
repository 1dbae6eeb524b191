import {
  EDGE_PRIOR,
  type KeyEvidence,
} from '@/core/decoder/evidence/KeyEvidence';
import type { LanguageState } from '@/core/decoder/language/LanguageState';
import { clamp } from '@/core/dsp/statistics';

import { evaluateSurvival, listBetweenWordOutcomes } from './durations';
import type { Hypothesis } from './Hypothesis';
import { createInitialLabel, type Label } from './Label';
import { STRAY_MARK, WORD_GAP } from './segmentKinds';
import type { Timing } from './Timing';
import { TIMING_PRIORS } from './timingPriors';

export const DEFAULT_BEAM_WIDTH = 200;
/** Hypotheses this far below the best are dropped even from a beam with room. */
const MIN_WEIGHT_RATIO = 1e-7;
/** No frame is certain: its evidence rests on a model of the channel. */
const MIN_STAY_EVIDENCE = 1e-2;
/** An edge less probable than this is not tried. */
const MIN_EDGE_PROBABILITY = 0.002;

/** Beliefs from different priors are merged after this many segments. */
const SETTLING_SEGMENT_COUNT = 20;
const SETTLED = -1;

/** The hypotheses that end the same label in the current frame, merged. */
interface Ending {
  /** The most probable of them. */
  source: Hypothesis;
  sourceWeight: number;
  weight: number;
  /** The belief to go on with, or null to let `source` learn from its duration. */
  timing: Timing | null;
  group: number;
}

/**
 * Frame-synchronous beam search over texts and their timings. Weights are
 * probabilities relative to the best hypothesis.
 */
export class Beam {
  hypotheses: Hypothesis[];
  width = DEFAULT_BEAM_WIDTH;
  private minWeight = MIN_WEIGHT_RATIO;
  private bestWeight = 1;
  private readonly endings = new Map<Label, Ending[]>();

  constructor(
    public frame: number,
    language: LanguageState,
    timing = TIMING_PRIORS[0].timing,
  ) {
    this.hypotheses = [
      {
        label: createInitialLabel(language),
        precedingKind: STRAY_MARK,
        startFrame: frame,
        dueFrame: frame,
        timing,
        pathWeight: 1,
        weight: 1,
        lastMark: null,
      },
    ];
  }

  advance({ rise, fall }: KeyEvidence): void {
    const scale = 1 / this.bestWeight;
    const staysUp =
      (scale * Math.max(1 - rise, MIN_STAY_EVIDENCE)) / (1 - EDGE_PRIOR);
    const staysDown =
      (scale * Math.max(1 - fall, MIN_STAY_EVIDENCE)) / (1 - EDGE_PRIOR);
    const rises = rise < MIN_EDGE_PROBABILITY ? 0 : (scale * rise) / EDGE_PRIOR;
    const falls = fall < MIN_EDGE_PROBABILITY ? 0 : (scale * fall) / EDGE_PRIOR;

    const { hypotheses, frame, minWeight } = this;
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      const { isMark } = hypothesis.label;
      const edge = isMark ? falls : rises;
      if (hypothesis.weight * edge > minWeight)
        this.endSegment(hypothesis, hypothesis.pathWeight * edge);
      const pathWeight = hypothesis.pathWeight * (isMark ? staysDown : staysUp);
      hypothesis.pathWeight = pathWeight;
      hypothesis.weight =
        frame < hypothesis.dueFrame
          ? pathWeight
          : pathWeight * evaluateSurvival(hypothesis, frame);
    }
    if (this.endings.size > 0) {
      this.endings.forEach((endings) =>
        endings.forEach((ending) => this.startSegments(ending)),
      );
      this.endings.clear();
    }
    this.prune();
    this.frame++;
  }

  private endSegment(hypothesis: Hypothesis, weight: number): void {
    const { label, timing, startFrame } = hypothesis;
    if (label.kind < WORD_GAP) {
      this.addEnding(
        hypothesis,
        weight * timing.evaluateDensity(label.kind, this.frame - startFrame),
        null,
      );
      return;
    }
    for (const outcome of listBetweenWordOutcomes(hypothesis, this.frame)) {
      this.addEnding(hypothesis, weight * outcome.probability, outcome.timing);
    }
  }

  private addEnding(
    source: Hypothesis,
    weight: number,
    timing: Timing | null,
  ): void {
    if (weight < this.minWeight) return;
    const { segmentCount, origin } = timing ?? source.timing;
    const group = segmentCount < SETTLING_SEGMENT_COUNT ? origin : SETTLED;
    let endings = this.endings.get(source.label);
    if (!endings) this.endings.set(source.label, (endings = []));
    const ending = endings.find((candidate) => candidate.group === group);
    if (!ending) {
      endings.push({ source, sourceWeight: weight, weight, timing, group });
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
    const { label, startFrame, precedingKind } = ending.source;
    const timing =
      ending.timing ??
      ending.source.timing.observe(label.kind, frame - startFrame);
    const previous = ending.source.lastMark;
    const lastMark =
      label.isMark && label.kind !== STRAY_MARK
        ? {
            kind: label.kind,
            startFrame,
            endFrame: frame,
            precedingKind,
            symbol: label.code.symbol,
            timing,
            previous,
          }
        : previous;
    for (const transition of label.getTransitions()) {
      const weight = ending.weight * transition.probability;
      if (weight < this.minWeight) continue;
      const { kind } = transition.label;
      this.hypotheses.push({
        label: transition.label,
        precedingKind: label.kind,
        startFrame: frame,
        dueFrame:
          kind === STRAY_MARK
            ? frame
            : frame + Math.floor(Math.exp(timing.means[kind])),
        timing,
        pathWeight: weight,
        weight,
        lastMark,
      });
    }
  }

  /** Drops the improbable hypotheses, and steers `minWeight` towards a full beam. */
  prune(): void {
    const { hypotheses } = this;
    let bestWeight = 0;
    for (let index = 0; index < hypotheses.length; index++) {
      const { weight } = hypotheses[index];
      if (weight > bestWeight) bestWeight = weight;
    }
    const minWeight = bestWeight * this.minWeight;
    let keptCount = 0;
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index];
      if (hypothesis.weight >= minWeight) hypotheses[keptCount++] = hypothesis;
    }
    hypotheses.length = keptCount;
    this.bestWeight = bestWeight;
    const fill = keptCount / this.width;
    this.minWeight = clamp(
      this.minWeight * clamp(fill * fill, 0.7, 4),
      MIN_WEIGHT_RATIO,
      0.05,
    );
  }
}
