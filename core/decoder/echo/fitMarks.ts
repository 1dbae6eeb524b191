import {
  type ComplexArray,
  computePowers,
  createComplexArray,
  rotateComplex,
} from '@/core/dsp/complexArray';
import { clamp, computeSum } from '@/core/dsp/statistics';

/** The nearest thing to a signal that a keyed carrier could have produced. */
export interface MarkFit {
  keyed: ComplexArray;
  markCount: number;
  /** Mean amplitude of the marks. */
  amplitude: number;
  /** Share of the signal's energy that `keyed` does not explain. */
  misfit: number;
  /** A better estimate of the carrier's radians per frame. */
  phaseStep: number;
}

type Run = [start: number, end: number];

/** Cost of an edge, in frames at full amplitude: it suppresses one-frame glitches. */
const EDGE_COST = 0.125;
/** Overshoot is no better evidence of a mark than full amplitude is. */
const MAX_AMPLITUDE = 1.2;
/** A soft decision around half amplitude lets a wrong one recover in the next iteration. */
const DECISION_SLOPE = 2;
/** How far a mark keeps its own amplitude, for fading, instead of the mean. */
const OWN_AMPLITUDE_SHARE = 0.5;
/** Damps the frequency correction while there are only a few short marks, in frames². */
const MIN_TIME_SPREAD = 50;

/** Fits marks of about unit amplitude, each with its own phase, to `signal`. */
export function fitMarks(signal: ComplexArray, phaseStep: number): MarkFit {
  const { real, imaginary } = rotateComplex(signal, -phaseStep);
  const powers = computePowers(signal);
  const marks = findRuns(powers).map(([start, end]) => {
    const sumReal = computeSum(real.subarray(start, end));
    const sumImaginary = computeSum(imaginary.subarray(start, end));
    const sum =
      Math.sqrt(sumReal * sumReal + sumImaginary * sumImaginary) +
      Number.EPSILON;
    return { start, end, sum, cosine: sumReal / sum, sine: sumImaginary / sum };
  });
  const meanAmplitude =
    computeSum(marks.map(({ sum }) => sum)) /
    computeSum(marks.map(({ start, end }) => end - start));

  const keyed = createComplexArray(real.length);
  let explainedEnergy = 0;
  let phaseMoment = 0;
  let timeSpread = MIN_TIME_SPREAD;
  let index = 0;
  for (const { start, end, sum, cosine, sine } of marks) {
    const amplitude =
      meanAmplitude +
      OWN_AMPLITUDE_SHARE * (sum / (end - start) - meanAmplitude);
    // The frame on either side may hold part of an edge.
    for (
      index = Math.max(index, start - 1);
      index <= end && index < real.length;
      index++
    ) {
      const inPhase = real[index] * cosine + imaginary[index] * sine;
      const quadrature = imaginary[index] * cosine - real[index] * sine;
      const value =
        amplitude *
        clamp(0.5 + DECISION_SLOPE * (inPhase / amplitude - 0.5), 0, 1);
      keyed.real[index] = value * cosine;
      keyed.imaginary[index] = value * sine;
      explainedEnergy += value * (2 * inPhase - value);
      const moment = value * (index - (start + end - 1) / 2);
      phaseMoment += moment * quadrature;
      timeSpread += moment * moment;
    }
  }
  return {
    keyed: rotateComplex(keyed, phaseStep),
    markCount: marks.length,
    amplitude: meanAmplitude || 1,
    misfit: 1 - explainedEnergy / (computeSum(powers) + Number.EPSILON),
    phaseStep: phaseStep + phaseMoment / timeSpread,
  };
}

/** Two-state Viterbi segmentation at half amplitude. */
function findRuns(powers: Float64Array): Run[] {
  // The lead of the best path that ends key-down over the best that ends key-up.
  const leads = new Float64Array(powers.length);
  for (let index = 0, lead = 0; index < powers.length; index++) {
    const amplitude = Math.sqrt(powers[index]);
    lead =
      clamp(lead, -EDGE_COST, EDGE_COST) +
      (amplitude < MAX_AMPLITUDE ? amplitude : MAX_AMPLITUDE) -
      0.5;
    leads[index] = lead;
  }
  const runs: Run[] = [];
  let isDown = false;
  for (let index = powers.length - 1; index >= 0; index--) {
    const wasDown: boolean = leads[index] > (isDown ? -EDGE_COST : EDGE_COST);
    if (wasDown && !isDown) runs.unshift([index, index + 1]);
    if (wasDown) runs[0][0] = index;
    isDown = wasDown;
  }
  return runs;
}
