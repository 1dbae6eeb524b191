import { MIN_POWER } from '@/core/decoder/frames';

import type { Baseband } from './Baseband';
import {
  EDGE_PRIOR,
  type KeyEdge,
  type KeyEvidence,
  type SampleEvidence,
} from './KeyEvidence';

/** An edge collects the likelihood of this many samples on each side of its peak. */
export const EDGE_RADIUS_SAMPLES = 5;
/** Bounds the evidence of one sample, which rests on a model of the channel. */
const MIN_STAY_PROBABILITY = 0.004;
/** A peak with less probability under random keying is no candidate. */
const MIN_EDGE_PROBABILITY = 0.0005;
/** Variance, in samples², of an edge's position within its sample. */
const POSITION_VARIANCE = 0.06;
const MARK_POWER_SAMPLES = 4;

/** One sample's likelihood ratios for the two directions of an edge. */
interface EdgeSample {
  staysUp: number;
  staysDown: number;
  rises: number;
  falls: number;
  /** Likelihood of the edge in this sample over that in the sample before. */
  riseSlope: number;
  fallSlope: number;
  /** Probability that the key was down before this sample. */
  downProbability: number;
}

const KEY_UP_SAMPLE: EdgeSample = {
  staysUp: 1,
  staysDown: 1,
  rises: Number.EPSILON,
  falls: Number.EPSILON,
  riseSlope: 1,
  fallSlope: 1,
  downProbability: 0,
};

/**
 * Reduces the evidence of every sample to a few candidate edges. The likelihood
 * of a keying is a product of one factor for each edge, so each local maximum of
 * that factor stands for the samples around it. A clear signal leaves one
 * candidate for each true edge, timed to a fraction of a sample.
 */
export class EdgeFinder {
  /** Centred on the sample to examine. */
  private readonly window = new Array<EdgeSample>(
    2 * EDGE_RADIUS_SAMPLES + 1,
  ).fill(KEY_UP_SAMPLE);
  private centerSample: number;
  private downProbability = 0;
  private downSampleCount = 0;

  constructor(
    private readonly baseband: Baseband,
    startSample: number,
    private readonly samplesPerFrame = 1,
  ) {
    this.centerSample = startSample - EDGE_RADIUS_SAMPLES - 1;
  }

  /** Returns the steps up to EDGE_RADIUS_SAMPLES before the end of `samples`. */
  findEdges(samples: readonly SampleEvidence[]): KeyEvidence[] {
    const steps: KeyEvidence[] = [];
    let staysUp = 1;
    let staysDown = 1;
    const endStep = (edge: KeyEdge | null) => {
      const endFrame = this.centerSample / this.samplesPerFrame;
      steps.push({ staysUp, staysDown, edge, endFrame });
      staysUp = 1;
      staysDown = 1;
    };
    for (let index = 0; index < samples.length; index++) {
      this.appendSample(samples[index]);
      const center = this.window[EDGE_RADIUS_SAMPLES];
      const next = this.window[EDGE_RADIUS_SAMPLES + 1];
      staysUp *= center.staysUp;
      staysDown *= center.staysDown;
      this.downSampleCount += center.downProbability;
      if (
        center.riseSlope > 1 &&
        next.riseSlope <= 1 &&
        (1 - center.downProbability) * center.rises * EDGE_PRIOR >
          MIN_EDGE_PROBABILITY
      ) {
        endStep(this.measureEdge(true));
      }
      if (
        center.fallSlope > 1 &&
        next.fallSlope <= 1 &&
        center.downProbability * center.falls * EDGE_PRIOR >
          MIN_EDGE_PROBABILITY
      ) {
        endStep(this.measureEdge(false));
      }
    }
    endStep(null);
    return steps;
  }

  private appendSample({ rise, fall, silence }: SampleEvidence): void {
    const { window, downProbability } = this;
    const previous = window[window.length - 1];
    // Random keying has no edges during silence, so there is no prior to divide out.
    const staysUp =
      Math.max(1 - rise - EDGE_PRIOR * silence, MIN_STAY_PROBABILITY) /
      (1 - EDGE_PRIOR);
    const staysDown =
      Math.max(1 - fall, MIN_STAY_PROBABILITY) / (1 - EDGE_PRIOR);
    const rises = rise / EDGE_PRIOR + Number.EPSILON;
    const falls = fall / EDGE_PRIOR + Number.EPSILON;
    window.shift();
    window.push({
      staysUp,
      staysDown,
      rises,
      falls,
      riseSlope: (previous.staysUp * rises) / (previous.rises * staysDown),
      fallSlope: (previous.staysDown * falls) / (previous.falls * staysUp),
      downProbability,
    });
    this.downProbability +=
      (1 - downProbability) * rise - downProbability * fall;
    this.centerSample++;
  }

  /** Returns the moments of the peak at the centre, down to the minimum on each side. */
  private measureEdge(isRise: boolean): KeyEdge {
    const { window, samplesPerFrame } = this;
    let mass = 1;
    let offsetSum = 0;
    let squareSum = 0;
    for (let direction = -1; direction <= 1; direction += 2) {
      let height = 1;
      for (let distance = 1; distance <= EDGE_RADIUS_SAMPLES; distance++) {
        const later =
          window[
            EDGE_RADIUS_SAMPLES + (direction > 0 ? distance : 1 - distance)
          ];
        const slope = isRise ? later.riseSlope : later.fallSlope;
        const ratio = direction > 0 ? slope : 1 / slope;
        if (ratio > 1) break;
        height *= ratio;
        mass += height;
        offsetSum += height * direction * distance;
        squareSum += height * distance * distance;
      }
    }
    const center = window[EDGE_RADIUS_SAMPLES];
    const offset = offsetSum / mass;
    const markStart = isRise
      ? this.centerSample
      : this.centerSample + 1 - MARK_POWER_SAMPLES;
    const peak = isRise
      ? center.rises / center.staysUp
      : center.falls / center.staysDown;
    return {
      isRise,
      frame: (this.centerSample + offset) / samplesPerFrame,
      variance:
        (squareSum / mass - offset * offset + POSITION_VARIANCE) /
        samplesPerFrame ** 2,
      weight: (peak * mass) / samplesPerFrame,
      markPower:
        this.baseband.sumPower(markStart, markStart + MARK_POWER_SAMPLES) /
          MARK_POWER_SAMPLES +
        MIN_POWER,
      downFrameCount: (this.downSampleCount + offset / 2) / samplesPerFrame,
    };
  }
}
