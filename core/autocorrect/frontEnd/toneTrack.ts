import { BLOCK_MS } from '@/core/autocorrect/blocks';
import { createWindowStage, type Stage } from '@/core/autocorrect/stage';

import {
  BIN_COUNT,
  convertBinToHz,
  type SpectrogramBlock,
} from './spectrogram';
import type { ScoredBlock } from './toneScores';

/** Costs are in units of one block of a clear signal. */
const DRIFT_COST = 0.25;
const JUMP_COST = 0.9;
/** Added for leaving a station, or joining one, in the middle of its over. */
const INTERRUPTION_COST = 6;
/** A station is in an over if it scores in the blocks at these distances. */
const ACTIVITY_DISTANCES = [2, 3, 4, 5];
const ACTIVITY_RADIUS_BLOCKS = Math.max(...ACTIVITY_DISTANCES);
/** The track of a block is decided after this much more audio: 7.7 s. */
const DECISION_DELAY_BLOCKS = 24;

/** Decides between rival stations, but does not hide one that is alone. */
const HINT_BONUS = 0.7;
const HINT_RANGE_HZ = 25;

/** Returns the tone that is known to carry text at `timeMs`, if any. */
export type GetToneHint = (timeMs: number) => number | undefined;

export interface TrackedBlock {
  spectrogram: SpectrogramBlock;
  bin: number;
}

interface TrellisBlock {
  spectrogram: SpectrogramBlock;
  previousBins: Uint8Array;
  bestBin: number;
}

/** Cost of a jump from (`direction` 1) or to (`direction` -1) `bin`. */
function computeInterruptionCost(
  window: readonly (ScoredBlock | null)[],
  bin: number,
  direction: 1 | -1,
): number {
  let activitySum = 0;
  // Beyond the recording, a station goes on as it was last seen.
  let block = window[ACTIVITY_RADIUS_BLOCKS];
  for (const distance of ACTIVITY_DISTANCES) {
    block = window[ACTIVITY_RADIUS_BLOCKS + direction * distance] ?? block;
    activitySum += block?.activities[bin] ?? 0;
  }
  return (INTERRUPTION_COST * activitySum) / ACTIVITY_DISTANCES.length;
}

function findMaxIndex(values: Float64Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return maxIndex;
}

function createTrellisStage(
  getToneHint?: GetToneHint,
): Stage<ScoredBlock, TrellisBlock> {
  let totals = new Float64Array(BIN_COUNT);
  let timeMs = BLOCK_MS / 2;

  return createWindowStage(ACTIVITY_RADIUS_BLOCKS, (center, window) => {
    const hintHz = getToneHint?.(timeMs) ?? Infinity;
    timeMs += BLOCK_MS;
    const exitTotals = totals.map(
      (total, bin) =>
        total - JUMP_COST - computeInterruptionCost(window, bin, 1),
    );
    const exitBin = findMaxIndex(exitTotals);
    const previousBins = new Uint8Array(BIN_COUNT).fill(exitBin);

    totals = totals.map((_, bin) => {
      let bestTotal =
        exitTotals[exitBin] - computeInterruptionCost(window, bin, -1);
      const lastBin = Math.min(BIN_COUNT - 1, bin + 1);
      for (let source = Math.max(0, bin - 1); source <= lastBin; source++) {
        const total = totals[source] - (source === bin ? 0 : DRIFT_COST);
        if (total < bestTotal) continue;
        bestTotal = total;
        previousBins[bin] = source;
      }
      const isHinted = Math.abs(convertBinToHz(bin) - hintHz) < HINT_RANGE_HZ;
      return bestTotal + center.scores[bin] + (isHinted ? HINT_BONUS : 0);
    });
    const { spectrogram } = center;
    return { spectrogram, previousBins, bestBin: findMaxIndex(totals) };
  });
}

function traceBack(
  center: TrellisBlock,
  window: readonly (TrellisBlock | null)[],
): TrackedBlock {
  let bin: number | undefined;
  for (let index = window.length - 1; index > DECISION_DELAY_BLOCKS; index--) {
    const block = window[index];
    if (block) bin = block.previousBins[bin ?? block.bestBin];
  }
  return { spectrogram: center.spectrogram, bin: bin ?? center.bestBin };
}

/** Finds the best path through the bins' scores, by the Viterbi algorithm. */
export function createToneTrackStage(
  getToneHint?: GetToneHint,
): Stage<ScoredBlock, TrackedBlock> {
  const extendTrellis = createTrellisStage(getToneHint);
  const decideBin = createWindowStage(DECISION_DELAY_BLOCKS, traceBack);
  return (block) => decideBin(extendTrellis(block));
}
