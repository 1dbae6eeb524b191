import {
  EDGE_PRIOR,
  type KeyEvidence,
} from '@/core/decoder/evidence/KeyEvidence';
import { clamp } from '@/core/dsp/statistics';

import type { Hypothesis } from './Hypothesis';
import { createInitialLabel, type Label } from './Label';
import { STRAY_MARK, WORD_GAP } from './segmentKinds';
import type { Timing } from './Timing';
import { allowSpeedChange, TIMING_PRIORS } from './timingPriors';

export const DEFAULT_BEAM_WIDTH = 200;
/** Hypotheses this far below the best are dropped even from a beam with room. */
const MIN_WEIGHT_RATIO = 1e-7;
/** No frame is certain: its evidence rests on a model of the channel. */
const MIN_STAY_EVIDENCE = 1e-2;
/** An edge less probable than this is not tried. */
const MIN_EDGE_PROBABILITY = 0.002;

/** Share of word gaps that are pauses of any length. */
const PAUSE_PROBABILITY = 0.15;
const SPEED_CHANGE_PROBABILITY = 0.02;
/** Probability that another operator sends after a pause. */
const NEW_STATION_PROBABILITY = 0.2;
/** A pause ends with at least this probability per frame. */
const MIN_PAUSE_HAZARD = 0.003;
/** Beliefs from different priors are merged after this many segments. */
const SETTLING_SEGMENT_COUNT = 20;
const SETTLED = -1;
const STRAY_DENSITY = 0.2;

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
    label = createInitialLabel(),
    timing = TIMING_PRIORS[0].timing,
  ) {
    this.hypotheses = [
      {
        label,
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
    const { label, timing } = hypothesis;
    const frameCount = this.frame - hypothesis.startFrame;
    if (label.kind === STRAY_MARK) {
      this.addEnding(hypothesis, (weight * STRAY_DENSITY) / frameCount, timing);
      return;
    }
    if (hypothesis.precedingKind === STRAY_MARK) {
      this.endPause(
        hypothesis,
        weight * Math.max(MIN_PAUSE_HAZARD, 1 / (50 + frameCount)),
      );
      return;
    }
    const regularWeight =
      weight * timing.evaluateDensity(label.kind, frameCount);
    this.addEnding(hypothesis, regularWeight, null);
    if (label.kind !== WORD_GAP) return;
    if (regularWeight * SPEED_CHANGE_PROBABILITY > this.minWeight) {
      this.addEnding(
        hypothesis,
        regularWeight * SPEED_CHANGE_PROBABILITY,
        allowSpeedChange(timing),
      );
    }
    if (this.frame >= hypothesis.dueFrame) {
      const expectedCount = hypothesis.dueFrame - hypothesis.startFrame;
      const density = Math.max(
        expectedCount / frameCount ** 2,
        MIN_PAUSE_HAZARD,
      );
      this.endPause(hypothesis, weight * PAUSE_PROBABILITY * density);
    }
  }

  private endPause(hypothesis: Hypothesis, weight: number): void {
    const newStation =
      hypothesis.timing.segmentCount === 0 ? 1 : NEW_STATION_PROBABILITY;
    this.addEnding(hypothesis, weight * (1 - newStation), hypothesis.timing);
    for (const { probability, timing } of TIMING_PRIORS) {
      this.addEnding(hypothesis, weight * newStation * probability, timing);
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

function evaluateSurvival(hypothesis: Hypothesis, frame: number): number {
  const { kind } = hypothesis.label;
  if (kind === STRAY_MARK || hypothesis.precedingKind === STRAY_MARK) return 1;
  const survival = hypothesis.timing.evaluateSurvival(
    kind,
    frame + 1 - hypothesis.startFrame,
  );
  return kind === WORD_GAP && survival < PAUSE_PROBABILITY
    ? PAUSE_PROBABILITY
    : survival;
}
