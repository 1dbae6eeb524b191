import { HISTORY_MASK } from '@/core/decoder/frames';

import type { Baseband } from './Baseband';

const RADIUS_FRAMES = 28;
/** One edge or click is not rough: the energy counts this many peak frames more. */
const PRIOR_PEAK_FRAMES = 5;

/**
 * Returns the energy of the envelope's curvature around `centerFrame`, over that
 * of the envelope. For keying it is about the rate of edges per frame of mark, over 5.
 */
export function measureRoughness(
  { power }: Baseband,
  centerFrame: number,
  peakPower: number,
): number {
  const startFrame = centerFrame - RADIUS_FRAMES;
  let curvatureEnergy = 0;
  let energy = PRIOR_PEAK_FRAMES * peakPower;
  let previous = Math.sqrt(power[(startFrame - 1) & HISTORY_MASK]);
  let current = Math.sqrt(power[startFrame & HISTORY_MASK]);
  for (let frame = startFrame; frame < centerFrame + RADIUS_FRAMES; frame++) {
    const next = Math.sqrt(power[(frame + 1) & HISTORY_MASK]);
    const curvature = current - (previous + next) / 2;
    curvatureEnergy += curvature * curvature;
    energy += current * current;
    previous = current;
    current = next;
  }
  return curvatureEnergy / energy;
}
