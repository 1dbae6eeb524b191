export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** NaN for no values. */
export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

/** Nearest-rank quantile; NaN for no values. */
export function computeQuantile(values: number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.ceil(fraction * sorted.length) - 1] ?? NaN;
}
