import { computeSum } from './statistics';

/** Hann window: 1 at `position` 0, falling to 0 at -1 and 1. */
export function evaluateHann(position: number): number {
  return Math.abs(position) < 1 ? 0.5 + 0.5 * Math.cos(Math.PI * position) : 0;
}

/** Blackman window: wider than Hann's, with lower sidelobes. */
export function evaluateBlackman(position: number): number {
  return evaluateHann(position) - 0.16 * Math.sin(Math.PI * position) ** 2;
}

export function createHannWindow(length: number, gain = 1): Float64Array {
  return new Float64Array(length).map(
    (_, index) => gain * evaluateHann((2 * index + 1) / length - 1),
  );
}

/**
 * Windowed sinc filter with unit gain at 0 Hz. `cutoff` is the -6 dB
 * frequency in cycles per sample, and `center` the fractional index of the peak.
 */
export function createLowPassKernel(
  tapCount: number,
  cutoff: number,
  center: number,
  evaluateWindow = evaluateHann,
): Float64Array {
  const kernel = new Float64Array(tapCount).map((_, index) => {
    const angle = 2 * Math.PI * cutoff * (index - center);
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * evaluateWindow((2 * (index - center)) / tapCount);
  });
  const gain = computeSum(kernel);
  return kernel.map((tap) => tap / gain);
}
