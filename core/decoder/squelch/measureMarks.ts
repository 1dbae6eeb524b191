import type { BasebandSource } from '@/core/decoder/BasebandSource';
import type { Baseband } from '@/core/decoder/evidence/Baseband';
import {
  FRAME_MS,
  type FrameRange,
  HISTORY_MASK,
  MIN_POWER,
} from '@/core/decoder/frames';
import type { SearchWord } from '@/core/decoder/search/readWords';
import { computeSum } from '@/core/dsp/statistics';
import { convertWpmToDitMs } from '@/core/morse/timing';

export interface WordMeasures {
  markPower: number;
  ditSnr: number;
  companionRatio: number;
}

const MAX_MEASURED_FRAMES = 400;
const TRAILING_GAP_FRAMES = 20;
const NEUTRAL_COMPANION_RATIO = 0.08;

export function measureMarks(
  word: SearchWord,
  baseband: Baseband,
  source: BasebandSource,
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
    companionRatio:
      NEUTRAL_COMPANION_RATIO /
      Math.exp(source.scoreSpectrum(markRanges, gapRanges) * 1.001),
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
