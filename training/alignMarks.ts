import { extractFeatures } from '@/core/autocorrect/frontEnd/extractFeatures';
import { FEATURE_COUNT } from '@/core/autocorrect/frontEnd/features';
import { runTaskSync } from '@/core/autocorrect/task';
import { FRAMES_PER_DIT } from '@/core/autocorrect/timeScale';
import { computeQuantile } from '@/core/dsp/statistics';
import { keyText, listMarks } from '@/simulation/keyText';
import { Random } from '@/simulation/Random';
import type { Interval, KeyedWord } from '@/simulation/types';

import { createFixedTuning } from './fixedTuning';

const FRAME_MS = 10;
/** The magnitude over 20 ms, which is near 0 halfway up a mark's edge. */
const MAGNITUDE_FEATURE_INDEX = 1;
/** Shorter runs are noise, at any speed. */
const MIN_RUN_FRAMES = 2;
/** Largest ratio of a mark's length to its length at the clip's mean speed. */
const MAX_LENGTH_RATIO = 1.9;

/** A decoder takes the marks of about this rank by length for dits. */
const DIT_RANK = 0.25;

function computeEnvelope(samples: Float32Array, toneHz: number): number[] {
  const tuning = createFixedTuning(toneHz, FRAMES_PER_DIT * FRAME_MS);
  return [
    ...runTaskSync(extractFeatures(samples, tuning)).filter(
      (_, index) => index % FEATURE_COUNT === MAGNITUDE_FEATURE_INDEX,
    ),
  ];
}

/** Returns the length of the short marks on `toneHz`, whether or not they are Morse. */
export function measureShortMarkMs(
  samples: Float32Array,
  toneHz: number,
): number {
  const runLengths = [0];
  for (const value of computeEnvelope(samples, toneHz)) {
    if (value > 0) runLengths[runLengths.length - 1]++;
    else runLengths.push(0);
  }
  const markLengths = runLengths.filter((length) => length >= MIN_RUN_FRAMES);
  return FRAME_MS * computeQuantile(markLengths, DIT_RANK);
}

/** Returns the frames of the `edgeCount` key edges that best fit `envelope`. */
function findEdges(envelope: number[], edgeCount: number): number[] {
  const sums = [0];
  envelope.forEach((value, frame) => sums.push(sums[frame] + value));

  let totals = sums.map((sum) => -sum);
  const previousFrames: number[][] = [];
  for (let edge = 1; edge < edgeCount; edge++) {
    const sign = edge % 2 === 1 ? 1 : -1;
    const sources: number[] = [];
    let source = 0;
    totals = sums.map((sum, frame) => {
      const latest = frame - MIN_RUN_FRAMES;
      if (latest >= 0 && totals[latest] > totals[source]) source = latest;
      sources.push(source);
      return latest < 0 ? -Infinity : totals[source] + sign * sum;
    });
    previousFrames.unshift(sources);
  }
  const edges = [totals.indexOf(Math.max(...totals))];
  for (const sources of previousFrames) edges.unshift(sources[edges[0]]);
  return edges;
}

function measureLengthShares(marks: Interval[]): number[] {
  const lengthsMs = marks.map((mark) => mark.endMs - mark.startMs);
  const totalMs = lengthsMs.reduce((sum, lengthMs) => sum + lengthMs);
  return lengthsMs.map((lengthMs) => lengthMs / totalMs);
}

/**
 * Times the marks of a transcribed recording. Returns null unless the marks
 * found have the lengths that `text` calls for.
 */
export function alignMarks(
  text: string,
  samples: Float32Array,
  toneHz: number,
): KeyedWord[] | null {
  const words = keyText({ text, wpm: 20 }, 0, new Random());
  const marks = listMarks(words);
  const expectedShares = measureLengthShares(marks);
  const edges = findEdges(computeEnvelope(samples, toneHz), 2 * marks.length);
  marks.forEach((mark, index) => {
    mark.startMs = (edges[2 * index] - 0.5) * FRAME_MS;
    mark.endMs = (edges[2 * index + 1] - 0.5) * FRAME_MS;
  });
  const isConsistent = measureLengthShares(marks).every(
    (share, index) =>
      Math.abs(Math.log(share / expectedShares[index])) <
      Math.log(MAX_LENGTH_RATIO),
  );
  return isConsistent ? words : null;
}
