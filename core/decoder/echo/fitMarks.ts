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
  /** The carrier, with its frequency refined. */
  carrier: Carrier;
}

export interface Carrier {
  /** Radians per frame. */
  phaseStep: number;
  /** Whether all marks share one phase; otherwise each has its own. */
  isContinuous: boolean;
}

interface Run {
  start: number;
  end: number;
}

interface FittedMark extends Run {
  amplitude: number;
  cosine: number;
  sine: number;
}

/** Cost of an edge, in frames at full amplitude: it suppresses one-frame glitches. */
const EDGE_COST = 0.14;
/** Overshoot is no better evidence of a mark than full amplitude is. */
const MAX_AMPLITUDE = 1.2;
/**
 * A soft decision around half amplitude lets a wrong one recover in the next
 * iteration.
 */
const DECISION_SLOPE = 2;
/** How far a mark keeps its own amplitude, for fading, instead of the mean. */
const OWN_AMPLITUDE_SHARE = 0.5;
/**
 * Damps the frequency correction while there are only a few short marks, in
 * frames².
 */
const MIN_TIME_SPREAD = 50;

/** Fits marks of about unit amplitude to `signal`. */
export function fitMarks(signal: ComplexArray, carrier: Carrier): MarkFit {
  const steady = rotateComplex(signal, -carrier.phaseStep);
  const powers = computePowers(signal);
  const runs = findRuns(powers);
  const sums = runs.map((run) => sumRuns(steady, [run]));
  const meanAmplitude =
    computeSum(sums.map(({ magnitude }) => magnitude)) /
    computeSum(runs.map(({ start, end }) => end - start));
  const commonPhase = carrier.isContinuous ? sumRuns(steady, runs) : null;
  const marks = runs.map(({ start, end }, index): FittedMark => {
    const { cosine, sine } = commonPhase ?? sums[index];
    const ownAmplitude = sums[index].magnitude / (end - start);
    return {
      start,
      end,
      cosine,
      sine,
      amplitude:
        meanAmplitude + OWN_AMPLITUDE_SHARE * (ownAmplitude - meanAmplitude),
    };
  });

  const { keyed, explainedEnergy, phaseSlope } = renderMarks(steady, marks);
  return {
    keyed: rotateComplex(keyed, carrier.phaseStep),
    markCount: marks.length,
    amplitude: meanAmplitude || 1,
    misfit: 1 - explainedEnergy / (computeSum(powers) + Number.EPSILON),
    carrier: carrier.isContinuous
      ? carrier
      : { phaseStep: carrier.phaseStep + phaseSlope, isContinuous: false },
  };
}

function sumRuns({ real, imaginary }: ComplexArray, runs: Run[]) {
  let sumReal = 0;
  let sumImaginary = 0;
  runs.forEach(({ start, end }) => {
    for (let index = start; index < end; index++) {
      sumReal += real[index];
      sumImaginary += imaginary[index];
    }
  });
  const magnitude = Math.hypot(sumReal, sumImaginary) + Number.EPSILON;
  return {
    magnitude,
    cosine: sumReal / magnitude,
    sine: sumImaginary / magnitude,
  };
}

/** Also measures by how many radians a frame the phase drifts within the marks. */
function renderMarks({ real, imaginary }: ComplexArray, marks: FittedMark[]) {
  const keyed = createComplexArray(real.length);
  let explainedEnergy = 0;
  let phaseMoment = 0;
  let timeSpread = MIN_TIME_SPREAD;
  let index = 0;
  for (const { start, end, amplitude, cosine, sine } of marks) {
    // The frame on either side may hold part of an edge.
    const endIndex = Math.min(end + 1, real.length);
    for (index = Math.max(index, start - 1); index < endIndex; index++) {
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
  return { keyed, explainedEnergy, phaseSlope: phaseMoment / timeSpread };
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
    if (wasDown && !isDown) runs.unshift({ start: index, end: index + 1 });
    if (wasDown) runs[0].start = index;
    isDown = wasDown;
  }
  return runs;
}
