import { computeMean, computeSum } from '@/core/dsp/statistics';

import { EXTRA_INTERVAL } from './alignIntervals';
import { estimateFist, listDeviations, measureSpread } from './fist';
import type { KeyingFit } from './fitKeying';
import {
  INTERVAL_KINDS,
  isMarkIndex,
  isSpace,
  type IntervalKind,
} from './intervalKinds';

/** An interval is an accident, and no habit, beyond both of these. */
const OUTLIER_SPREAD_COUNT = 5;
const MIN_OUTLIER_DEVIATION = Math.log(1.2);
/** A dropped element can leave a long gap, and a bouncing contact a short mark. */
const BESIDE_EDIT_SPREAD_COUNT = 3;

export interface FistMeasurement {
  /** The mean of each kind, or null if it was not sent. */
  lengthsMs: (number | null)[];
  /** Standard deviation of an interval over the mean of its kind. */
  variation: number;
}

/** Averages each kind of interval, leaving out accidents. */
export function measureFist(
  logLengths: readonly number[],
  promptKinds: readonly IntervalKind[],
  fit: KeyingFit,
): FistMeasurement {
  const groups = INTERVAL_KINDS.map((kind) =>
    groupIntervals(kind, promptKinds, fit),
  );
  const getValues = (indices: number[]) =>
    indices.map((index) => logLengths[index]);
  const samples = groups.map(({ trusted }) => getValues(trusted));
  const { centers } = estimateFist(samples);
  const [elementSpread, spaceSpread] = listDeviations(samples, centers).map(
    measureSpread,
  );

  const lengthsMs = INTERVAL_KINDS.map((kind) => {
    const spread = Math.max(elementSpread, isSpace(kind) ? spaceSpread : 0);
    const selectWithin = (values: number[], maxDeviation: number) =>
      values.filter((value) => Math.abs(value - centers[kind]) <= maxDeviation);
    const values = [
      ...selectWithin(
        samples[kind],
        Math.max(OUTLIER_SPREAD_COUNT * spread, MIN_OUTLIER_DEVIATION),
      ),
      ...selectWithin(
        getValues(groups[kind].besideEdit),
        BESIDE_EDIT_SPREAD_COUNT * spread,
      ),
    ];
    return values.length === 0 ? null : computeMean(values.map(Math.exp));
  });
  return { lengthsMs, variation: computeVariation(samples) };
}

/** Returns the indices of the intervals that measure `kind`. */
function groupIntervals(
  kind: IntervalKind,
  promptKinds: readonly IntervalKind[],
  { promptIndices, sentKinds }: KeyingFit,
): { trusted: number[]; besideEdit: number[] } {
  const isOfKind = (index: number) =>
    kind ===
    (isMarkIndex(index) ? sentKinds[index] : promptKinds[promptIndices[index]]);
  const isAfterEdit = (index: number) =>
    index > 0 &&
    index < sentKinds.length &&
    promptIndices[index] !== promptIndices[index - 1] + 1;
  const isTrusted = (index: number) =>
    promptIndices[index] !== EXTRA_INTERVAL &&
    !isAfterEdit(index) &&
    !isAfterEdit(index + 1);

  const indices = [...sentKinds.keys()].filter(isOfKind);
  const trusted = indices.filter(isTrusted);
  return trusted.length === 0
    ? { trusted: indices, besideEdit: [] }
    : { trusted, besideEdit: indices.filter((index) => !isTrusted(index)) };
}

/** Pools the kinds. One hesitation counts as a deviation of 100 % at most. */
function computeVariation(samples: number[][]): number {
  const groups = samples.filter((values) => values.length > 1);
  const squares = groups.flatMap((values) => {
    const mean = computeMean(values);
    return values.map((value) => Math.min(1, (value - mean) ** 2));
  });
  const degreeCount = Math.max(1, squares.length - groups.length);
  return Math.sqrt(computeSum(squares) / degreeCount);
}
