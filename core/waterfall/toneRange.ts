import { MAX_TONE_HZ, MIN_TONE_HZ } from '@/core/decoder/passband';
import { clamp } from '@/core/dsp/statistics';

/** The tones at the left and the right edge of the waterfall. */
export interface ToneRange {
  minHz: number;
  maxHz: number;
}

/** Where a CW receiver puts its signals. */
export const DEFAULT_TONE_RANGE: ToneRange = { minHz: 300, maxHz: 1200 };

/** With fewer tones than this the default range separates them well enough. */
const MIN_ZOOM_TONE_COUNT = 3;
const MIN_SPAN_HZ = 600;
const STEP_HZ = 100;
/** A range is kept until a tone is nearer to its edge than half of this. */
const MARGIN_HZ = 80;
/** A range is kept until it is this many times wider than necessary. */
const MAX_SPAN_RATIO = 1.4;

const AXIS_STEPS_HZ = [100, 200, 500, 1000];
const MAX_AXIS_STEP_COUNT = 5.5;
/** Leaves room for half a label on the left, and for the unit on the right. */
const AXIS_START_FRACTION = 0.06;
const AXIS_END_FRACTION = 0.8;

/** Returns a range that shows `tonesHz`: `current` itself while that suits. */
export function fitToneRange(
  current: ToneRange,
  tonesHz: readonly number[],
): ToneRange {
  if (tonesHz.length === 0) {
    return current;
  }
  const containsTones = ({ minHz, maxHz }: ToneRange) =>
    tonesHz.every(
      (toneHz) =>
        toneHz - MARGIN_HZ / 2 >= minHz && toneHz + MARGIN_HZ / 2 <= maxHz,
    );
  const target =
    tonesHz.length < MIN_ZOOM_TONE_COUNT && containsTones(DEFAULT_TONE_RANGE)
      ? DEFAULT_TONE_RANGE
      : encloseTones(tonesHz);
  return containsTones(current) &&
    getSpanHz(current) <= MAX_SPAN_RATIO * getSpanHz(target)
    ? current
    : target;
}

/** Returns the position of `toneHz` as a fraction of the waterfall's width. */
export function convertToneToFraction(range: ToneRange, toneHz: number) {
  return (toneHz - range.minHz) / getSpanHz(range);
}

export function convertFractionToTone(range: ToneRange, fraction: number) {
  return range.minHz + fraction * getSpanHz(range);
}

/** Returns the round tones that label the axis. */
export function getAxisTones(range: ToneRange): number[] {
  const stepHz =
    AXIS_STEPS_HZ.find((hz) => getSpanHz(range) <= MAX_AXIS_STEP_COUNT * hz) ??
    AXIS_STEPS_HZ[AXIS_STEPS_HZ.length - 1];
  const [firstIndex, lastIndex] = [
    Math.ceil(convertFractionToTone(range, AXIS_START_FRACTION) / stepHz),
    Math.floor(convertFractionToTone(range, AXIS_END_FRACTION) / stepHz),
  ];
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => (firstIndex + offset) * stepHz,
  );
}

function encloseTones(tonesHz: readonly number[]): ToneRange {
  const lowHz = Math.min(...tonesHz) - MARGIN_HZ;
  const highHz = Math.max(...tonesHz) + MARGIN_HZ;
  const paddingHz = Math.max(0, MIN_SPAN_HZ - STEP_HZ - (highHz - lowHz)) / 2;
  return {
    minHz: clampEdge(Math.floor((lowHz - paddingHz) / STEP_HZ) * STEP_HZ),
    maxHz: clampEdge(Math.ceil((highHz + paddingHz) / STEP_HZ) * STEP_HZ),
  };
}

function getSpanHz({ minHz, maxHz }: ToneRange): number {
  return maxHz - minHz;
}

function clampEdge(toneHz: number): number {
  return clamp(toneHz, MIN_TONE_HZ - STEP_HZ, MAX_TONE_HZ + STEP_HZ);
}
