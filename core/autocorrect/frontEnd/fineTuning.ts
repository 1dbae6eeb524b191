import { createWindowStage, type Stage } from '@/core/autocorrect/stage';
import { applyFft } from '@/core/dsp/fft';

import { computePower } from './computePower';
import {
  BIN_COUNT,
  convertBinToHz,
  createHannWindow,
  HOP_RATE_HZ,
  HOPS_PER_BLOCK,
} from './spectrogram';
import type { TrackedBlock } from './toneTrack';

/** 2.2 s resolve a carrier at -12 dB, and still follow a drifting one. */
const RADIUS_BLOCKS = 3;
const FFT_SIZE = 256;
/** 0.12 Hz. */
const STEP_HZ = HOP_RATE_HZ / FFT_SIZE;

/** An echo makes rival peaks; one takes over only if it is this much higher. */
const HOLD_RATIO = 2.5;
const HOLD_RANGE_HZ = 1.5;

const WINDOW = createHannWindow((2 * RADIUS_BLOCKS + 1) * HOPS_PER_BLOCK);

export interface TunedBlock {
  samples: Float32Array;
  toneHz: number;
}

const real = new Float64Array(FFT_SIZE);
const imaginary = new Float64Array(FFT_SIZE);

/** Finds the strongest carrier in `bin`, from the bin's own time series. */
function findCarrier(
  window: readonly (TrackedBlock | null)[],
  bin: number,
  previousHz: number,
) {
  real.fill(0);
  imaginary.fill(0);
  window.forEach((block, blockIndex) => {
    if (!block) return;
    for (let hop = 0; hop < HOPS_PER_BLOCK; hop++) {
      const source = bin * HOPS_PER_BLOCK + hop;
      const index = blockIndex * HOPS_PER_BLOCK + hop;
      real[index] = WINDOW[index] * block.spectrogram.real[source];
      imaginary[index] = WINDOW[index] * block.spectrogram.imaginary[source];
    }
  });
  applyFft({ real, imaginary });

  const peak = { power: 0, toneHz: convertBinToHz(bin) };
  const firstStep = Math.round(convertBinToHz(bin - 0.5) / STEP_HZ);
  const endStep = Math.round(convertBinToHz(bin + 0.5) / STEP_HZ);
  for (let step = firstStep; step < endStep; step++) {
    // The series shows a frequency modulo its own sample rate.
    const index = step % FFT_SIZE;
    const isHeld = Math.abs(step * STEP_HZ - previousHz) < HOLD_RANGE_HZ;
    const power =
      computePower(real[index], imaginary[index]) * (isHeld ? HOLD_RATIO : 1);
    if (power <= peak.power) continue;
    peak.power = power;
    peak.toneHz = step * STEP_HZ;
  }
  return peak;
}

/** Refines the tracked bin to a frequency that keeps the carrier's phase. */
export function createFineTuningStage(): Stage<TrackedBlock, TunedBlock> {
  let toneHz = 0;
  return createWindowStage(RADIUS_BLOCKS, ({ spectrogram, bin }, window) => {
    toneHz = [bin, bin - 1, bin + 1]
      .filter((candidate) => candidate >= 0 && candidate < BIN_COUNT)
      .map((candidate) => findCarrier(window, candidate, toneHz))
      .reduce((best, peak) => (peak.power > best.power ? peak : best)).toneHz;
    return { samples: spectrogram.samples, toneHz };
  });
}
