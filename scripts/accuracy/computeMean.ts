import { computeSum } from '@/core/dsp/statistics';

/** NaN for no values. */
export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}
