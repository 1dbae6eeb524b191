import type { Task } from '@/core/autocorrect/task';
import { BLOCK_FRAME_COUNT } from '@/core/autocorrect/timeScale';
import type { ComplexArray } from '@/core/dsp/complexArray';
import { computeMean } from '@/core/dsp/statistics';

import { Periodogram } from './Periodogram';

/** A window of 40 dits resolves the weakest copyable carrier, and follows drift. */
const periodogram = new Periodogram(80, 512);

/** Costs are in units of a spectrum's mean power. A clear carrier has about 45. */
const DRIFT_COST_PER_BIN = 1;
const MAX_DRIFT_BINS = 12;
const JUMP_COST = 30;
/** For each block at the limit of the search range. Falls quadratically. */
const MAX_OFFSET_COST = 4;

interface TrellisColumn {
  firstBin: number;
  totals: Float64Array;
  previousBins: Int32Array;
  bestBin: number;
}

function extendTrellis(
  previous: TrellisColumn,
  scores: Float64Array,
  firstBin: number,
): TrellisColumn {
  const { length } = scores;
  const totals = new Float64Array(length);
  const previousBins = new Int32Array(length).fill(previous.bestBin);
  const jumpTotal =
    previous.totals[previous.bestBin - previous.firstBin] - JUMP_COST;
  let bestIndex = 0;
  for (let index = 0; index < length; index++) {
    const center = firstBin + index - previous.firstBin;
    const last = Math.min(length - 1, center + MAX_DRIFT_BINS);
    let bestTotal = jumpTotal;
    for (
      let source = Math.max(0, center - MAX_DRIFT_BINS);
      source <= last;
      source++
    ) {
      const driftBins = source < center ? center - source : source - center;
      const total = previous.totals[source] - DRIFT_COST_PER_BIN * driftBins;
      if (total <= bestTotal) continue;
      bestTotal = total;
      previousBins[index] = previous.firstBin + source;
    }
    totals[index] = bestTotal + scores[index];
    if (totals[index] > totals[bestIndex]) bestIndex = index;
  }
  return { firstBin, totals, previousBins, bestBin: firstBin + bestIndex };
}

/**
 * Returns the carrier's frequency in each block of `passband`, by the Viterbi
 * algorithm. It lies within `maxOffset` of `coarseFrequencies`. All frequencies
 * are in cycles per frame.
 */
export function* trackCarrier(
  passband: ComplexArray,
  coarseFrequencies: readonly number[],
  maxOffset: number,
): Task<number[]> {
  const { binCount } = periodogram;
  const radiusBins = Math.ceil(maxOffset * binCount);
  const scores = new Float64Array(2 * radiusBins + 1);
  let column: TrellisColumn = {
    firstBin: 0,
    totals: scores.slice(),
    previousBins: new Int32Array(0),
    bestBin: 0,
  };
  const columns: TrellisColumn[] = [];
  for (const [block, frequency] of coarseFrequencies.entries()) {
    const center = (block + 0.5) * BLOCK_FRAME_COUNT;
    const powers = periodogram.computeSpectrum(passband, center);
    const meanPower = computeMean(powers) || 1;
    const firstBin = Math.round(frequency * binCount) - radiusBins;
    for (let index = 0; index < scores.length; index++) {
      const offset = index / radiusBins - 1;
      scores[index] =
        powers[(firstBin + index) % binCount] / meanPower -
        MAX_OFFSET_COST * offset * offset;
    }
    column = extendTrellis(column, scores, firstBin);
    columns.push(column);
    yield;
  }

  const frequencies: number[] = [];
  let bin = column.bestBin;
  for (const { firstBin, previousBins } of columns.reverse()) {
    frequencies.push(bin / binCount);
    bin = previousBins[bin - firstBin];
  }
  return frequencies.reverse();
}
