import { HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';

import type { Baseband } from './Baseband';

interface Modulation {
  /**
   * Energy of the envelope's curvature over that of the envelope. For keying it is
   * about a fifth of the number of edges per frame of mark.
   */
  roughness: number;
  /** 1 for keying at any speed; less for flutter and a neighbour's beat; 0 for noise. */
  phaseConstancy: number;
}

const WINDOW_FRAMES = 50;
/** One edge or click is not rough: the energy counts this many peak frames more. */
const PRIOR_PEAK_FRAMES = 5;

/** Measures the half second before `endFrame`. */
export function measureModulation(
  baseband: Baseband,
  endFrame: number,
): Modulation {
  const { power } = baseband;
  const startFrame = endFrame - WINDOW_FRAMES;
  let curvatureEnergy = 0;
  let energy = MIN_POWER;
  let envelopeCorrelation = MIN_POWER;
  let previous = Math.sqrt(power[(startFrame - 1) & HISTORY_MASK]);
  let current = Math.sqrt(power[startFrame & HISTORY_MASK]);
  let peak = Math.max(previous, current);
  for (let frame = startFrame; frame < endFrame; frame++) {
    const next = Math.sqrt(power[(frame + 1) & HISTORY_MASK]);
    const curvature = current - (previous + next) / 2;
    curvatureEnergy += curvature * curvature;
    energy += current * current;
    envelopeCorrelation += current * previous;
    if (next > peak) peak = next;
    previous = current;
    current = next;
  }
  const correlation =
    WINDOW_FRAMES *
    baseband.measureCorrelation([[startFrame - 1, endFrame]], 1);
  return {
    roughness: curvatureEnergy / (energy + PRIOR_PEAK_FRAMES * peak * peak),
    phaseConstancy: correlation / envelopeCorrelation,
  };
}
