import type { Task } from '@/core/autocorrect/task';
import {
  BLOCK_FRAME_COUNT,
  computeFrameMs,
  findNearestRange,
  type TimeRange,
} from '@/core/autocorrect/timeScale';
import { type ComplexArray, createComplexArray } from '@/core/dsp/complexArray';
import { convertSamplesToMs } from '@/core/dsp/sampleRate';

import { demodulateAudio } from './demodulate';
import { computeFeatures } from './features';
import { removeCarriers } from './removeCarriers';
import { trackCarrier } from './trackCarrier';

/** Largest error of a tone in `Tuning.tones` that the tracker corrects. */
const MAX_TONE_ERROR_HZ = 10;

/** What is known of a station before the network reads it. */
export interface Tuning {
  /** Time of the first sample, on the scale of `tones`. */
  startMs: number;
  ditMs: number;
  /** At least one, in order of time. Each applies until another is nearer. */
  tones: readonly (TimeRange & { toneHz: number })[];
}

/** Shifts each block by its frequency, in cycles per frame, with continuous phase. */
function shiftBlocks(
  { real, imaginary }: ComplexArray,
  frequencies: readonly number[],
): ComplexArray {
  const output = createComplexArray(real.length);
  let cycles = 0;
  for (let frame = 0; frame < real.length; frame++) {
    const cosine = Math.cos(2 * Math.PI * cycles);
    const sine = Math.sin(2 * Math.PI * cycles);
    output.real[frame] = real[frame] * cosine - imaginary[frame] * sine;
    output.imaginary[frame] = real[frame] * sine + imaginary[frame] * cosine;
    cycles = (cycles + frequencies[Math.floor(frame / BLOCK_FRAME_COUNT)]) % 1;
  }
  return output;
}

/** Turns 8 kHz `samples` into the network's input, in whole blocks. */
export function* extractFeatures(
  samples: Float32Array,
  { startMs, ditMs, tones }: Tuning,
): Task<Float32Array> {
  const frameMs = computeFrameMs(ditMs);
  const blockMs = BLOCK_FRAME_COUNT * frameMs;
  const convertHzToCyclesPerFrame = (hertz: number) => (hertz * frameMs) / 1000;
  const tonesHz = Array.from(
    { length: Math.ceil(convertSamplesToMs(samples.length) / blockMs) },
    (_, block) =>
      findNearestRange(tones, {
        startMs: startMs + block * blockMs,
        endMs: startMs + (block + 1) * blockMs,
      }).toneHz,
  );
  const audio = yield* demodulateAudio(samples, frameMs, tonesHz);
  yield;

  // In the passband a line keeps its frequency, modulo 1, across retunings.
  const coarseFrequencies = tonesHz.map(convertHzToCyclesPerFrame);
  const passband = removeCarriers(
    shiftBlocks(audio.baseband, coarseFrequencies),
    coarseFrequencies,
  );
  const frequencies = yield* trackCarrier(
    passband,
    coarseFrequencies,
    convertHzToCyclesPerFrame(MAX_TONE_ERROR_HZ),
  );
  const baseband = shiftBlocks(
    passband,
    frequencies.map((frequency) => -frequency),
  );
  const retunings = baseband.real.map((_, frame) => {
    const block = Math.floor(frame / BLOCK_FRAME_COUNT);
    return frequencies[block] - frequencies[Math.max(0, block - 1)];
  });
  return yield* computeFeatures({
    ...audio,
    baseband,
    retunings,
    ditMs,
    frameMs,
  });
}
