import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';

/** Every keyed tone in this range is decoded. */
export const MIN_TONE_HZ = 200;
export const MAX_TONE_HZ = 3600;

/** 64 ms: a Hann window of this length has its first null 31 Hz from a tone. */
export const SPECTRUM_WINDOW_SAMPLES = 512;
/** Bin n of a spectrum is centred on n × BIN_WIDTH_HZ. */
export const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / SPECTRUM_WINDOW_SAMPLES;
export const BIN_COUNT = SPECTRUM_WINDOW_SAMPLES / 2;
export const FIRST_TONE_BIN = findNearestBin(MIN_TONE_HZ);
export const LAST_TONE_BIN = findNearestBin(MAX_TONE_HZ);

export function findNearestBin(toneHz: number): number {
  return Math.round(toneHz / BIN_WIDTH_HZ);
}

export function isInToneRange(toneHz: number): boolean {
  return (
    toneHz > MIN_TONE_HZ - BIN_WIDTH_HZ && toneHz < MAX_TONE_HZ + BIN_WIDTH_HZ
  );
}
