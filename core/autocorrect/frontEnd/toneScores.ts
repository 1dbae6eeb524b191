import { createWindowStage, type Stage } from '@/core/autocorrect/stage';

import {
  BIN_COUNT,
  HOPS_PER_BLOCK,
  type SpectrogramBlock,
} from './spectrogram';

/** No dah lasts this long, so a tone that does is a steady carrier. */
const CARRIER_RADIUS_BLOCKS = 3;
/** ±78 Hz: wider than a keyed tone, but within a narrow receiver filter. */
const NOISE_RADIUS_BINS = 5;
/** Noise alone seldom exceeds its median power by this factor in a block. */
const NOISE_MARGIN = 1.5;
/** Keyed power over noise power at which a bin's activity is 0.5. */
const ACTIVE_SNR = 3;
/** A station counts as interference until 5 s after it was last masked. */
const DOMINANCE_RADIUS_BLOCKS = 16;
/** Bins that belong to the main lobe of one tone. */
const TONE_RADIUS_BINS = 2;

export interface ScoredBlock {
  spectrogram: SpectrogramBlock;
  /** For each bin, from 0 (noise) to 1 (clearly the strongest station). */
  scores: Float32Array;
  /** For each bin, from 0 (noise) to 1 (clearly a station, of any level). */
  activities: Float32Array;
}

interface PowerBlock {
  spectrogram: SpectrogramBlock;
  meanPowers: Float32Array;
  minPowers: Float32Array;
}

interface KeyedPowerBlock {
  spectrogram: SpectrogramBlock;
  keyedPowers: Float32Array;
  activities: Float32Array;
  strongestBin: number;
  noisePower: number;
}

function measurePowers(spectrogram: SpectrogramBlock): PowerBlock {
  const { real, imaginary } = spectrogram;
  const meanPowers = new Float32Array(BIN_COUNT);
  const minPowers = new Float32Array(BIN_COUNT).fill(Infinity);
  for (let bin = 0, index = 0; bin < BIN_COUNT; bin++) {
    for (let hop = 0; hop < HOPS_PER_BLOCK; hop++, index++) {
      const power =
        real[index] * real[index] + imaginary[index] * imaginary[index];
      meanPowers[bin] += power / HOPS_PER_BLOCK;
      if (power < minPowers[bin]) minPowers[bin] = power;
    }
  }
  return { spectrogram, meanPowers, minPowers };
}

const sortedPowers = new Float32Array(2 * NOISE_RADIUS_BINS + 1);

/** Sorts by insertion, since allocating for each bin costs more than sorting. */
function computeLocalMedian(powers: Float32Array, bin: number): number {
  const firstBin = Math.max(0, bin - NOISE_RADIUS_BINS);
  const count = Math.min(powers.length, bin + NOISE_RADIUS_BINS + 1) - firstBin;
  for (let length = 0; length < count; length++) {
    const power = powers[firstBin + length];
    let index = length;
    for (; index > 0 && sortedPowers[index - 1] > power; index--) {
      sortedPowers[index] = sortedPowers[index - 1];
    }
    sortedPowers[index] = power;
  }
  return sortedPowers[count >> 1];
}

function findMinPower(blocks: (PowerBlock | null)[], bin: number): number {
  let minPower = Infinity;
  for (const block of blocks) {
    minPower = Math.min(minPower, block ? block.minPowers[bin] : 0);
  }
  return minPower;
}

/** Removes steady carriers, noise and static from each bin's power. */
function measureKeyedPowers(
  { spectrogram, meanPowers }: PowerBlock,
  window: readonly (PowerBlock | null)[],
): KeyedPowerBlock {
  const past = window.slice(0, CARRIER_RADIUS_BLOCKS);
  const future = window.slice(CARRIER_RADIUS_BLOCKS + 1);
  const keyedPowers = new Float32Array(BIN_COUNT);
  const activities = new Float32Array(BIN_COUNT);
  let strongestBin = 0;
  let noisePower = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const steadyPower = Math.max(
      findMinPower(past, bin),
      findMinPower(future, bin),
    );
    const amplitude = Math.max(
      0,
      Math.sqrt(meanPowers[bin]) - Math.sqrt(steadyPower),
    );
    const medianPower = computeLocalMedian(meanPowers, bin);
    keyedPowers[bin] = Math.max(
      0,
      amplitude * amplitude - NOISE_MARGIN * medianPower,
    );
    if (keyedPowers[bin] > 0) {
      activities[bin] =
        keyedPowers[bin] / (keyedPowers[bin] + ACTIVE_SNR * medianPower);
    }
    if (keyedPowers[bin] > keyedPowers[strongestBin]) strongestBin = bin;
    noisePower = Math.max(noisePower, medianPower);
  }
  return { spectrogram, keyedPowers, activities, strongestBin, noisePower };
}

/** Fraction of the power of `bin` that no stronger station masks. */
function measureDominance(
  window: readonly (KeyedPowerBlock | null)[],
  bin: number,
): number {
  let totalPower = 0;
  let dominantPower = 0;
  for (const block of window) {
    if (!block) continue;
    totalPower += block.keyedPowers[bin];
    if (Math.abs(block.strongestBin - bin) <= TONE_RADIUS_BINS) {
      dominantPower += block.keyedPowers[bin];
    }
  }
  return dominantPower / totalPower;
}

function scoreBins(
  {
    spectrogram,
    keyedPowers,
    activities,
    strongestBin,
    noisePower,
  }: KeyedPowerBlock,
  window: readonly (KeyedPowerBlock | null)[],
): ScoredBlock {
  const referencePower = keyedPowers[strongestBin] + noisePower;
  const scores = keyedPowers.map((power, bin) =>
    power > 0 ? (power / referencePower) * measureDominance(window, bin) : 0,
  );
  return { spectrogram, scores, activities };
}

/** Scores each bin as the frequency of the station to follow. */
export function createToneScoreStage(): Stage<SpectrogramBlock, ScoredBlock> {
  const measure = createWindowStage(0, measurePowers);
  const isolate = createWindowStage(CARRIER_RADIUS_BLOCKS, measureKeyedPowers);
  const score = createWindowStage(DOMINANCE_RADIUS_BLOCKS, scoreBins);
  return (spectrogram) => score(isolate(measure(spectrogram)));
}
