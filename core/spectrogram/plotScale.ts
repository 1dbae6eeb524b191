import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import type { AudioTimeline } from '@/core/recordings/audioTimeline';
import {
  convertToneToFraction,
  DEFAULT_TONE_RANGE,
  fitToneRange,
  type ToneRange,
} from '@/core/waterfall/toneRange';

import { TILE_DURATION_MS } from './tiles';

/** In points, about one for each column: seven seconds fill a phone. */
export const TILE_WIDTH = 96;
export const POINTS_PER_MS = TILE_WIDTH / TILE_DURATION_MS;

const FULL_TONE_RANGE: ToneRange = { minHz: 0, maxHz: SAMPLE_RATE_HZ / 2 };

/** Maps time and tone to points from the top left of a whole recording's plot. */
export interface PlotScale {
  timeline: AudioTimeline;
  toneRange: ToneRange;
  height: number;
  /** For the words of schema 1, which have no tone. */
  defaultToneHz: number;
}

/** Without a station, the whole band shows what the audio holds instead. */
export function chooseToneRange(tonesHz: readonly number[]): ToneRange {
  return tonesHz.length > 0
    ? fitToneRange(DEFAULT_TONE_RANGE, tonesHz)
    : FULL_TONE_RANGE;
}

export function convertToneToY(
  { toneRange, height }: PlotScale,
  toneHz: number,
): number {
  return height * (1 - convertToneToFraction(toneRange, toneHz));
}
