/** Whole percents, so that a long task renders at most a hundred times. */
export function roundProgress(fraction: number): number {
  return Math.floor(fraction * 100) / 100;
}
