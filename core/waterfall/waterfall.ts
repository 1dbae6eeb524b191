import {
  SPECTRUM_BIN_COUNT,
  SPECTRUM_BIN_WIDTH_HZ,
  SPECTRUM_MAX_HZ,
  SPECTRUM_MIN_HZ,
} from '@/core/dsp/spectrum';
import { clamp } from '@/core/dsp/statistics';

/** Ten redraws a second look continuous and leave the JS thread idle. */
export const ROW_DURATION_MS = 100;
/** Keeps a station visible through a word gap at 5 WPM. */
export const ROW_COUNT = 28;
/** Each layer is one path, which covers the cells of at least this value. */
export const LAYER_THRESHOLDS = [0.06, 0.2, 0.34, 0.48, 0.64, 0.88];

/**
 * One spectrum as an SVG path fragment for each layer. A fragment is relative
 * and ends at the start of the next row, so scrolling does not change it.
 */
export type WaterfallRow = readonly string[];

/** Returns `rows`, which are newest first, scrolled by one `spectrum`. */
export function addRow(
  rows: readonly WaterfallRow[],
  spectrum: Float32Array,
): WaterfallRow[] {
  const row = LAYER_THRESHOLDS.map((threshold) =>
    traceRuns(spectrum, threshold),
  );
  return [row, ...rows.slice(0, ROW_COUNT - 1)];
}

/** Returns path data with one unit a cell, to be stroked one unit wide. */
export function getLayerPath(
  rows: readonly WaterfallRow[],
  layerIndex: number,
): string {
  return `M0 0.5${rows.map((row) => row[layerIndex]).join('')}`;
}

/** Returns the position of `toneHz` as a fraction of the waterfall's width. */
export function convertToneToFraction(toneHz: number): number {
  const binIndex = (toneHz - SPECTRUM_MIN_HZ) / SPECTRUM_BIN_WIDTH_HZ;
  return (binIndex + 0.5) / SPECTRUM_BIN_COUNT;
}

export function convertFractionToTone(fraction: number): number {
  const binIndex = fraction * SPECTRUM_BIN_COUNT - 0.5;
  return clampTone(
    Math.round(SPECTRUM_MIN_HZ + binIndex * SPECTRUM_BIN_WIDTH_HZ),
  );
}

export function clampTone(toneHz: number): number {
  return clamp(toneHz, SPECTRUM_MIN_HZ, SPECTRUM_MAX_HZ);
}

/** Draws one horizontal line for each run of bins that reach `threshold`. */
function traceRuns(spectrum: Float32Array, threshold: number): string {
  let fragment = '';
  let penIndex = 0;
  for (let index = 0; index < spectrum.length; index++) {
    if (spectrum[index] >= threshold) {
      const startIndex = index;
      while (index < spectrum.length && spectrum[index] >= threshold) {
        index++;
      }
      fragment += `m${startIndex - penIndex} 0h${index - startIndex}`;
      penIndex = index;
    }
  }
  return `${fragment}m${-penIndex} 1`;
}
