import { evaluateScaledBesselI0 } from '@/core/dsp/bessel';
import { evaluateDecay } from '@/core/dsp/decay';
import { clamp } from '@/core/dsp/statistics';

import { type ChannelState, RINGING_NOISE_MODE } from './channelStates';
import { EDGE_PRIOR } from './KeyEvidence';
import { type PhasePrior, WITHIN_MARK } from './PhaseReference';

/** One sample of baseband, with powers in units of the long-term noise power. */
export interface Observation {
  power: number;
  /** 1, or more during a static crash or while a receiver's AGC recovers. */
  noisePower: number;
  /** Decaying average of the preceding samples' power. */
  precedingPower: number;
  steadyPower: number;
  /** Highest power within about 0.25 s, static aside. */
  nearbyPeakPower: number;
  /** Whether the last half second as a whole is ringing noise. */
  isRinging: boolean;
  /** From each of PHASE_REFERENCES. */
  phases: readonly PhasePrior[];
}

/** Likelihood of one sample in one channel state, for each position of the key. */
export interface StateLikelihoods {
  readonly state: ChannelState;
  gap: number;
  mark: number;
  /** The key moves during the sample. */
  edge: number;
  readonly next: StateLikelihoods | null;
}

export interface SampleLikelihoods {
  /** A list in the order of CHANNEL_STATES. */
  readonly first: StateLikelihoods | null;
  /** Likelihood if no station is sending. */
  silence: number;
}

/** Share of samples that no state explains, which bounds one sample's evidence. */
const OUTLIER_PROBABILITY = 0.005;
/** A state explains a sample that it makes this many times likelier than an outlier. */
const MIN_EXPLAINED_TO_OUTLIER = 80;
/** The noise estimate is calibrated for a weak signal, and is this much too low without one. */
const SILENCE_NOISE_POWER = 1.2;
/** Share of gap samples that hold clicks or a weaker station... */
const LEAK_PROBABILITY = 0.1;
/** ...and their power over the key-down power. */
const LEAK_POWER_RATIO = 0.03;
/** A mark is this far above any steady tone in the gaps. */
const MIN_MARK_TO_STEADY = 6;
/** An edge sample has half the amplitude, with this variance over the key-down power. */
const EDGE_VARIANCE_RATIO = 0.15;

/** Variance of an echo's amplitude, over its expected power. */
const ECHO_VARIANCE_RATIO = 0.5;
/** A magnitude this many variances from a carrier's is an outlier at any phase. */
const MAX_SQUARED_ERROR = 12;
/** Keeps a square that rounds below zero from becoming NaN. */
const ROUNDING_MARGIN = 1e-9;

/**
 * Von Mises concentration of ringing noise's phase, per unit of its amplitude: the
 * narrower the filter, the steadier the phase and the less of it is measured as noise.
 */
const RINGING_CONCENTRATION = 0.5;
/** One sample's share of the evidence that only a longer window shows. */
const RINGING_GAIN = 1.6;

/** Nats of evidence from a sample at 0 or at twice a manual threshold. */
const MANUAL_EVIDENCE_NATS = 6;

/**
 * Density of a carrier of `amplitude` with a von Mises phase, in complex
 * Gaussian noise.
 */
function evaluateCarrierDensity(
  magnitude: number,
  { concentration, normalizer, alignment }: PhasePrior,
  amplitude: number,
  variance: number,
): number {
  const error = magnitude - amplitude;
  if (error * error > MAX_SQUARED_ERROR * variance) return 0;
  const evidence = (2 * amplitude * magnitude) / variance;
  const resultant = Math.sqrt(
    concentration * concentration +
      evidence * (evidence + 2 * concentration * alignment) +
      ROUNDING_MARGIN,
  );
  const decay = evaluateDecay(
    (magnitude * magnitude + amplitude * amplitude) / variance +
      concentration -
      resultant,
  );
  if (decay === 0) return 0;
  return (decay * evaluateScaledBesselI0(resultant)) / (normalizer * variance);
}

function evaluateNoiseDensity(power: number, variance: number): number {
  return evaluateDecay(power / variance) / variance;
}

/** Returns false if the sample is an outlier as a gap and as a mark in every state. */
export function computeLikelihoods(
  observation: Observation,
  output: SampleLikelihoods,
): boolean {
  const { power, noisePower, nearbyPeakPower } = observation;
  const magnitude = Math.sqrt(power);
  const outlier =
    (OUTLIER_PROBABILITY * noisePower) /
    ((noisePower + power) * (noisePower + power));
  output.silence =
    outlier +
    evaluateNoiseDensity(power, Math.max(noisePower, SILENCE_NOISE_POWER));

  const minMarkPower = MIN_MARK_TO_STEADY * observation.steadyPower;
  let emptyGap = 0;
  let echoRatio = NaN;
  let isExplained = false;
  for (let cell = output.first; cell; cell = cell.next) {
    const { mode, amplitude } = cell.state;
    if (mode.echoRatio !== echoRatio) {
      echoRatio = mode.echoRatio;
      emptyGap = evaluateEchoDensity(observation, echoRatio);
    }
    const markPower = amplitude * amplitude;
    if (mode === RINGING_NOISE_MODE) {
      // Without a station the key always stays up, so the prior of that is divided out.
      cell.gap =
        (outlier +
          (observation.isRinging ? RINGING_GAIN : 1) *
            evaluateRingingDensity(observation, amplitude)) /
        (1 - EDGE_PRIOR);
      cell.mark = 0;
      cell.edge = 0;
      continue;
    }
    if (
      markPower < minMarkPower ||
      markPower < mode.minPeakShare * nearbyPeakPower
    ) {
      cell.gap = outlier + emptyGap;
      cell.mark = 0;
      cell.edge = 0;
      continue;
    }
    const phase = observation.phases[mode.coherence];
    const leak = evaluateNoiseDensity(
      power,
      noisePower + LEAK_POWER_RATIO * markPower,
    );
    const markVariance = noisePower + mode.ripple * markPower;
    const edgeVariance = noisePower + EDGE_VARIANCE_RATIO * markPower;
    cell.gap = outlier + emptyGap + LEAK_PROBABILITY * (leak - emptyGap);
    cell.mark =
      outlier +
      evaluateCarrierDensity(magnitude, phase, amplitude, markVariance);
    cell.edge =
      outlier +
      evaluateCarrierDensity(magnitude, phase, amplitude / 2, edgeVariance);
    isExplained ||= emptyGap + cell.mark > MIN_EXPLAINED_TO_OUTLIER * outlier;
  }
  return isExplained;
}

function evaluateRingingDensity(
  { power, noisePower, phases }: Observation,
  amplitude: number,
): number {
  const concentration = RINGING_CONCENTRATION * amplitude;
  return (
    (evaluateNoiseDensity(power, noisePower + amplitude * amplitude) *
      evaluateDecay(
        concentration * Math.abs(1 - phases[WITHIN_MARK].alignment),
      )) /
    evaluateScaledBesselI0(concentration)
  );
}

/** Density of a gap that holds noise and the echo of the preceding samples. */
function evaluateEchoDensity(
  { power, noisePower, precedingPower, phases }: Observation,
  echoRatio: number,
): number {
  if (echoRatio === 0) return evaluateNoiseDensity(power, noisePower);
  const echoPower = echoRatio * precedingPower;
  const variance = noisePower + ECHO_VARIANCE_RATIO * echoPower;
  return evaluateCarrierDensity(
    Math.sqrt(power),
    phases[WITHIN_MARK],
    Math.sqrt(echoPower),
    variance,
  );
}

/** Likelihoods that turn from gap to mark where `levelOverThreshold` passes 1. */
export function computeManualLikelihoods(
  levelOverThreshold: number,
  output: SampleLikelihoods,
): void {
  const evidence = MANUAL_EVIDENCE_NATS * clamp(levelOverThreshold - 1, -1, 1);
  output.silence = Math.exp(-evidence / 2);
  for (let cell = output.first; cell; cell = cell.next) {
    cell.gap = output.silence;
    cell.mark = 1 / output.silence;
    cell.edge = 1;
  }
}
