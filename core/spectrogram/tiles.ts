import { createComplexArray } from '@/core/dsp/complexArray';
import { applyFft } from '@/core/dsp/fft';
import { evaluateHann } from '@/core/dsp/kernels';
import { convertMsToSamples, SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { computeQuantile } from '@/core/dsp/statistics';
import type { ToneRange } from '@/core/waterfall/toneRange';
import type { AudioSource } from '@/core/wav/AudioSource';

export const TILE_DURATION_MS = 2000;
const TILE_LENGTH = convertMsToSamples(TILE_DURATION_MS);
/** Shows each dit up to 40 WPM. */
const COLUMN_LENGTH = convertMsToSamples(20);

const FFT_LENGTH = 512;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_LENGTH;
/** 36 ms keeps dits sharp, and 64 ms separates stations that are 45 Hz apart. */
const [SHORT_WINDOW, LONG_WINDOW] = [288, FFT_LENGTH].map((length) =>
  new Float64Array(FFT_LENGTH).map((_, index) =>
    evaluateHann((2 * index - FFT_LENGTH) / length),
  ),
);
/** A range is this narrow only to show stations that are close together. */
const MAX_ZOOMED_SPAN_HZ = 800;

/** Columns, spread over the recording, from which its levels are measured. */
const SURVEY_COLUMN_COUNT = 64;
/** A narrow receiver filter leaves only a part of the range with noise in it. */
const NOISE_QUANTILE = 0.7;
/** Noise alone stays dark, and key clicks stay out of a clean signal's picture. */
const MIN_CONTRAST_DB = 24;
const MAX_CONTRAST_DB = 36;
/** About the quantization noise of a recording; keeps silence finite. */
const MIN_POWER = 1e-6;
const MAX_INTENSITY = 255;

export interface SpectrogramTile {
  width: number;
  height: number;
  /** Row by row from the lowest tone; 0 is noise and 255 the strongest signal. */
  intensities: Uint8ClampedArray;
}

/** The levels that are drawn darkest and brightest. */
export interface LevelRange {
  minDb: number;
  maxDb: number;
}

/** Surveys an 8 kHz recording, so that all its tiles share one brightness. */
export function measureLevelRange(
  audio: AudioSource,
  toneRange: ToneRange,
): LevelRange {
  const intervalMs = audio.durationMs / SURVEY_COLUMN_COUNT;
  const levelsDb = Array.from({ length: SURVEY_COLUMN_COUNT }, (_, index) => [
    ...measureColumn(
      audio.readSamples(convertMsToSamples(index * intervalMs), FFT_LENGTH),
      toneRange,
    ),
  ]).flat();
  const peakDb = computeQuantile(levelsDb, 1);
  const minDb = Math.max(
    computeQuantile(levelsDb, NOISE_QUANTILE),
    peakDb - MAX_CONTRAST_DB,
  );
  return { minDb, maxDb: Math.max(peakDb, minDb + MIN_CONTRAST_DB) };
}

/** Draws the part of an 8 kHz recording from `tileIndex` × TILE_DURATION_MS. */
export function computeTile(
  audio: AudioSource,
  tileIndex: number,
  toneRange: ToneRange,
  { minDb, maxDb }: LevelRange,
): SpectrogramTile {
  // Each window is centred on its column.
  const start = tileIndex * TILE_LENGTH + (COLUMN_LENGTH - FFT_LENGTH) / 2;
  const samples = audio.readSamples(
    Math.max(0, start),
    TILE_LENGTH + FFT_LENGTH,
  );
  const columns = Array.from(
    { length: TILE_LENGTH / COLUMN_LENGTH },
    (_, index) =>
      measureColumn(samples.subarray(index * COLUMN_LENGTH), toneRange),
  );

  const [width, height] = [columns.length, columns[0].length];
  const scale = MAX_INTENSITY / (maxDb - minDb);
  const intensities = new Uint8ClampedArray(width * height);
  columns.forEach((levelsDb, column) => {
    for (let row = 0; row < height; row++) {
      intensities[row * width + column] = (levelsDb[row] - minDb) * scale;
    }
  });
  return { width, height, intensities };
}

/** Returns the level in dB of each bin in the range, at the start of `samples`. */
function measureColumn(
  samples: Float32Array,
  { minHz, maxHz }: ToneRange,
): Float32Array {
  const spectrum = createComplexArray(FFT_LENGTH);
  const { real, imaginary } = spectrum;
  const weights =
    maxHz - minHz <= MAX_ZOOMED_SPAN_HZ ? LONG_WINDOW : SHORT_WINDOW;
  const length = Math.min(samples.length, FFT_LENGTH);
  for (let index = 0; index < length; index++) {
    real[index] = samples[index] * weights[index];
  }
  applyFft(spectrum);

  const firstBin = Math.ceil(minHz / BIN_WIDTH_HZ);
  const levelsDb = new Float32Array(Math.ceil(maxHz / BIN_WIDTH_HZ) - firstBin);
  for (let row = 0; row < levelsDb.length; row++) {
    const bin = firstBin + row;
    const power = real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
    levelsDb[row] = 10 * Math.log10(power + MIN_POWER);
  }
  return levelsDb;
}
