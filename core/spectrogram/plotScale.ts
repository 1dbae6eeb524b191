import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { clamp } from '@/core/dsp/statistics';
import type { AudioTimeline } from '@/core/recordings/audioTimeline';
import {
  convertToneToFraction,
  DEFAULT_TONE_RANGE,
  fitToneRange,
  type ToneRange,
} from '@/core/waterfall/toneRange';

import { TILE_DURATION_MS } from './tiles';

/** In points, about one for each column: five seconds fill a phone. */
export const TILE_WIDTH = 120;
export const POINTS_PER_MS = TILE_WIDTH / TILE_DURATION_MS;

/** The part of the plot's height that the highest station's words need. */
const LABEL_FRACTION = 0.15;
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
  if (tonesHz.length === 0) {
    return FULL_TONE_RANGE;
  }
  const { minHz, maxHz } = fitToneRange(DEFAULT_TONE_RANGE, tonesHz);
  const labelTopHz = Math.max(...tonesHz) + LABEL_FRACTION * (maxHz - minHz);
  return { minHz, maxHz: clamp(labelTopHz, maxHz, FULL_TONE_RANGE.maxHz) };
}

export function convertToneToY(
  { toneRange, height }: PlotScale,
  toneHz: number,
): number {
  return height * (1 - convertToneToFraction(toneRange, toneHz));
}
