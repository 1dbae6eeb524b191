import { HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';

import type { Baseband } from './Baseband';

const WINDOW_FRAMES = 60;
/** One edge or click is not rough: the energy counts this many peak frames more. */
const PRIOR_PEAK_FRAMES = 5;

/**
 * Returns the energy of the envelope's curvature before `endFrame`, over that
 * of the envelope. For keying it is about the rate of edges per frame of mark, over 5.
 */
export function measureRoughness(
  { power }: Baseband,
  endFrame: number,
  peakPower: number,
): number {
  const startFrame = endFrame - WINDOW_FRAMES;
  let curvatureEnergy = 0;
  let energy = MIN_POWER;
  let previous = Math.sqrt(power[(startFrame - 1) & HISTORY_MASK]);
  let current = Math.sqrt(power[startFrame & HISTORY_MASK]);
  let peak = Math.max(Math.sqrt(peakPower), previous, current);
  for (let frame = startFrame; frame < endFrame; frame++) {
    const next = Math.sqrt(power[(frame + 1) & HISTORY_MASK]);
    const curvature = current - (previous + next) / 2;
    curvatureEnergy += curvature * curvature;
    energy += current * current;
    if (next > peak) peak = next;
    previous = current;
    current = next;
  }
  return curvatureEnergy / (energy + PRIOR_PEAK_FRAMES * peak * peak);
}
