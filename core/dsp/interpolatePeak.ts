import { clamp } from './statistics';

/**
 * Returns the fractional index of the spectral peak at `index`: the vertex of a
 * parabola through the logarithms of three powers or amplitudes.
 */
export function interpolatePeak(
  values: ArrayLike<number>,
  index: number,
): number {
  const below = Math.log(values[index - 1] / values[index]);
  const above = Math.log(values[index + 1] / values[index]);
  const offset = (0.5 * (below - above)) / (below + above);
  return index + clamp(offset || 0, -0.5, 0.5);
}
