import type { Baseband } from '@/core/decoder/evidence/Baseband';
import { FRAME_MS, HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';
import type { SearchWord } from '@/core/decoder/search/readWords';
import type { BandHistory, FrameRange } from '@/core/decoder/tone/BandHistory';
import { BIN_COUNT, findNearestBin } from '@/core/decoder/tone/bins';
import { computeQuantile, computeSum } from '@/core/dsp/statistics';
import { convertWpmToDitMs } from '@/core/morse/timing';

/** What tells Morse from noise, speech and music. */
export interface WordMeasures {
  markPower: number;
  /** Energy of a dit over the noise density in the gaps. */
  ditSnr: number;
  /**
   * Power of the strongest other tone that moves with or against the key, over
   * ours.
   */
  companionRatio: number;
}

/** Only the end of a longer word is measured: its start may have left the history. */
const MAX_MEASURED_FRAMES = 400;
/** Frames after the last mark that count as its gap. */
const TRAILING_GAP_FRAMES = 20;
/** Bins on each side that a tone's own main lobe covers. */
const OWN_BIN_RADIUS = 2;
/**
 * An unrelated station's power differs by chance up to this much between marks
 * and gaps.
 */
const CHANCE_POWER_RATIO = 2;
/**
 * Static is in every bin, and in the highest this many times as strong as in
 * the median one.
 */
const STATIC_PEAK_TO_MEDIAN = 2;

export function measureWord(
  word: SearchWord,
  baseband: Baseband,
  band: BandHistory,
  toneHz: number,
): WordMeasures {
  const marks = word.marks.filter(
    (mark) => mark.endFrame > word.endFrame - MAX_MEASURED_FRAMES,
  );
  // The first frame of a mark or gap holds the edge.
  const markRanges = marks.map((mark): FrameRange => [
    Math.min(mark.startFrame + 1, mark.endFrame - 1),
    mark.endFrame,
  ]);
  const gapRanges = marks.map((mark, index): FrameRange => [
    mark.endFrame + 1,
    marks[index + 1]?.startFrame ?? mark.endFrame + TRAILING_GAP_FRAMES,
  ]);
  const markPower = averageOverRanges(markRanges, (range) =>
    measureCoherentEnergy(baseband, range),
  );
  const gapPower = averageOverRanges(gapRanges, (range) =>
    baseband.sumPower(...range),
  );
  return {
    markPower,
    ditSnr:
      (markPower / (gapPower + MIN_POWER)) *
      (convertWpmToDitMs(word.wpm) / FRAME_MS),
    companionRatio: measureCompanionRatio(
      band.averageSpectra(markRanges),
      band.averageSpectra(gapRanges),
      findNearestBin(toneHz),
    ),
  };
}

function averageOverRanges(
  ranges: FrameRange[],
  measureEnergy: (range: FrameRange) => number,
): number {
  return (
    computeSum(ranges.map(measureEnergy)) /
    computeSum(ranges.map((range) => range[1] - range[0]))
  );
}

function measureCoherentEnergy(
  { real, imaginary }: Baseband,
  [startFrame, endFrame]: FrameRange,
): number {
  let sumReal = 0;
  let sumImaginary = 0;
  for (let frame = startFrame; frame < endFrame; frame++) {
    sumReal += real[frame & HISTORY_MASK];
    sumImaginary += imaginary[frame & HISTORY_MASK];
  }
  return (
    (sumReal * sumReal + sumImaginary * sumImaginary) / (endFrame - startFrame)
  );
}

/** Speech has harmonics during the marks, and a melody has other notes in the gaps. */
function measureCompanionRatio(
  inMarks: Float64Array,
  inGaps: Float64Array,
  toneBin: number,
): number {
  const excesses: number[] = [];
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    if (Math.abs(bin - toneBin) <= OWN_BIN_RADIUS) continue;
    excesses.push(
      Math.max(
        0,
        inMarks[bin] - CHANCE_POWER_RATIO * inGaps[bin],
        inGaps[bin] - CHANCE_POWER_RATIO * inMarks[bin],
      ),
    );
  }
  const staticPower = STATIC_PEAK_TO_MEDIAN * computeQuantile(excesses, 0.5);
  return (
    Math.max(0, Math.max(...excesses) - staticPower) /
    (inMarks[toneBin] + MIN_POWER)
  );
}
