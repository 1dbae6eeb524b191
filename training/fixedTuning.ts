import type { Tuning } from '@/core/autocorrect/frontEnd/extractFeatures';
import { Periodogram } from '@/core/autocorrect/frontEnd/Periodogram';
import { createComplexArray } from '@/core/dsp/complexArray';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';

const MIN_TONE_HZ = 200;
const MAX_TONE_HZ = 3600;
const MAX_ANALYZED_LENGTH = 5 * SAMPLE_RATE_HZ;

const periodogram = new Periodogram(2048, 4096);

/** Returns the strongest tone in the first seconds of 8 kHz `samples`, in Hz. */
export function findStrongestTone(samples: Float32Array): number {
  const values = createComplexArray(
    Math.min(samples.length, MAX_ANALYZED_LENGTH),
  );
  values.real.set(samples.subarray(0, MAX_ANALYZED_LENGTH));
  const isInBand = (frequency: number) =>
    frequency * SAMPLE_RATE_HZ > MIN_TONE_HZ &&
    frequency * SAMPLE_RATE_HZ < MAX_TONE_HZ;
  return SAMPLE_RATE_HZ * periodogram.findPeakFrequency(values, isInBand);
}

export function createFixedTuning(toneHz: number, ditMs: number): Tuning {
  return { startMs: 0, ditMs, tones: [{ startMs: 0, endMs: 0, toneHz }] };
}
