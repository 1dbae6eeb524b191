import { computeMean, computeSum } from '@/core/dsp/statistics';

import { EXTRA_INTERVAL } from './alignIntervals';
import { estimateFist } from './fist';
import { collectSamples, type KeyingFit } from './fitKeying';
import { DIT, INTERVAL_KINDS, type IntervalKind } from './intervalKinds';

/** An outlier's relative deviation exceeds both of these. */
const OUTLIER_SPREAD_COUNT = 5;
const MIN_OUTLIER_DEVIATION = 0.6;
/** A dropped element can leave a long gap, and a bouncing contact a short mark. */
const BESIDE_EDIT_SPREAD_COUNT = 3;

export interface FistMeasurement {
  /** The mean of each kind, or null if it was not sent. */
  lengthsMs: (number | null)[];
  /** Standard deviation of an interval over the mean of its kind. */
  variation: number;
}

/** Averages each kind of interval, without outliers. */
export function measureFist(
  logLengths: readonly number[],
  fit: KeyingFit,
): FistMeasurement {
  const referenceIndices = new Set(
    INTERVAL_KINDS.flatMap((kind) => findReferenceIndices(fit, kind)),
  );
  const { centers, spreads } = estimateFist(
    collectSamples(logLengths, fit, (index) => referenceIndices.has(index)),
  );
  const samples = collectSamples(logLengths, fit, (index) => {
    const kind = fit.measuredKinds[index];
    const spread = Math.max(spreads[DIT], spreads[kind]);
    const maxDeviation = referenceIndices.has(index)
      ? Math.max(OUTLIER_SPREAD_COUNT * spread, MIN_OUTLIER_DEVIATION)
      : BESIDE_EDIT_SPREAD_COUNT * spread;
    const deviation = Math.expm1(logLengths[index] - centers[kind]);
    return Math.abs(deviation) <= maxDeviation;
  });
  return {
    lengthsMs: samples.map((values) =>
      values.length === 0 ? null : computeMean(values.map(Math.exp)),
    ),
    variation: computeVariation(samples),
  };
}

/** Returns the matched intervals of `kind`; only those beside no edit, if any. */
function findReferenceIndices(
  { promptIndices, measuredKinds }: KeyingFit,
  kind: IntervalKind,
): number[] {
  const isAfterEdit = (index: number) =>
    index > 0 &&
    index < promptIndices.length &&
    promptIndices[index] !== promptIndices[index - 1] + 1;
  const indices = [...measuredKinds.keys()].filter(
    (index) =>
      measuredKinds[index] === kind && promptIndices[index] !== EXTRA_INTERVAL,
  );
  const intactIndices = indices.filter(
    (index) => !isAfterEdit(index) && !isAfterEdit(index + 1),
  );
  return intactIndices.length > 0 ? intactIndices : indices;
}

/** Returns the pooled standard deviation of the log lengths of each kind. */
function computeVariation(samples: number[][]): number {
  const groups = samples.filter((values) => values.length > 1);
  const squares = groups.flatMap((values) => {
    const mean = computeMean(values);
    return values.map((value) => (value - mean) ** 2);
  });
  const degreeCount = Math.max(1, squares.length - groups.length);
  return Math.sqrt(computeSum(squares) / degreeCount);
}
