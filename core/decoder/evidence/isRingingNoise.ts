import type { Baseband } from './Baseband';
import { BLOCK_SAMPLES } from './KeyEvidence';

const WINDOW_BLOCKS = 7;
/** Its autocorrelation is at least this at a lag of one sample... */
const MIN_ADJACENT_CORRELATION = 0.42;
/** ...and has fallen to this share of that at a lag where a carrier's has not. */
const MAX_DISTANT_SHARE = 0.5;
const DISTANT_LAG = 3;
/** Flutter loses its phase as fast, but has gaps below this share of the mean power. */
const MIN_BLOCK_POWER_SHARE = 0.25;

/**
 * True if the samples before `endSample` are noise behind a narrow filter. With
 * a fast AGC, a few samples of it are as steady as a mark.
 */
export function isRingingNoise(baseband: Baseband, endSample: number): boolean {
  const startSample = endSample - WINDOW_BLOCKS * BLOCK_SAMPLES;
  const energy = baseband.sumPower(startSample, endSample);
  for (let sample = startSample; sample < endSample; sample += BLOCK_SAMPLES) {
    const blockEnergy = baseband.sumPower(sample, sample + BLOCK_SAMPLES);
    if (blockEnergy * WINDOW_BLOCKS <= MIN_BLOCK_POWER_SHARE * energy)
      return false;
  }
  const correlate = (lag: number) =>
    baseband.measureCorrelation([[startSample, endSample]], lag);
  const adjacent = correlate(1);
  return (
    adjacent * (endSample - startSample) > MIN_ADJACENT_CORRELATION * energy &&
    correlate(DISTANT_LAG) < MAX_DISTANT_SHARE * adjacent
  );
}
