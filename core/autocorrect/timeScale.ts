import { clamp, computeSum } from '@/core/dsp/statistics';
import { DAH_UNITS, ELEMENT_GAP_UNITS } from '@/core/morse/timing';

/** Frames scale with the speed, so the network sees all speeds alike. */
export const FRAMES_PER_DIT = 4;
/** 75 WPM. Shorter frames would only cost CPU time. */
const MIN_FRAME_MS = 4;
/** 9.4 WPM. Longer frames would make the band too narrow for an unstable tone. */
const MAX_FRAME_MS = 32;

/** A step is the interval of the network's output. */
export const FRAMES_PER_STEP = 2;
/** A block is the network's unit of input, and has one tone frequency. */
export const BLOCK_FRAME_COUNT = 32;
export const BLOCK_STEP_COUNT = BLOCK_FRAME_COUNT / FRAMES_PER_STEP;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** From the start of a character's first mark to the end of its last. */
export interface TimedPattern extends TimeRange {
  pattern: string;
}

export function computeFrameMs(ditMs: number): number {
  return clamp(ditMs / FRAMES_PER_DIT, MIN_FRAME_MS, MAX_FRAME_MS);
}

export function computeStepMs(ditMs: number): number {
  return FRAMES_PER_STEP * computeFrameMs(ditMs);
}

/** Returns the steps in a dit: half the distance between the ends of two Es. */
export function countToleranceSteps(ditMs: number): number {
  return Math.round(ditMs / computeStepMs(ditMs));
}

/** Returns the length of `pattern` with standard timing, in dits. */
export function countPatternUnits(pattern: string): number {
  let units = -ELEMENT_GAP_UNITS;
  for (const element of pattern) {
    units += ELEMENT_GAP_UNITS + (element === '.' ? 1 : DAH_UNITS);
  }
  return units;
}

/** Returns the dit with which standard timing gives `characters` their length. */
export function measureDitMs(characters: readonly TimedPattern[]): number {
  return (
    computeSum(characters.map(({ startMs, endMs }) => endMs - startMs)) /
    computeSum(characters.map(({ pattern }) => countPatternUnits(pattern)))
  );
}

export function compareStarts(first: TimeRange, second: TimeRange): number {
  return first.startMs - second.startMs;
}

/** Returns the time between two ranges, which is negative if they overlap. */
export function measureGapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(first.startMs - second.endMs, second.startMs - first.endMs);
}

/** Returns the item of `ranges`, which are in order of time, nearest to `target`. */
export function findNearestRange<Item extends TimeRange>(
  ranges: readonly Item[],
  target: TimeRange,
): Item {
  let low = 0;
  let high = ranges.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (ranges[middle].startMs > target.startMs) high = middle;
    else low = middle;
  }
  const isLowNearer =
    measureGapMs(ranges[low], target) <= measureGapMs(ranges[high], target);
  return ranges[isLowNearer ? low : high];
}
