import {
  type FrameRange,
  HISTORY_FRAMES,
  HISTORY_MASK,
} from '@/core/decoder/frames';
import { type ComplexArray, createComplexArray } from '@/core/dsp/complexArray';

/** One tone as one complex sample a frame, in ring buffers. */
export class Baseband {
  readonly real = new Float64Array(HISTORY_FRAMES);
  readonly imaginary = new Float64Array(HISTORY_FRAMES);
  readonly power = new Float64Array(HISTORY_FRAMES);
  /** One past the latest frame. */
  endFrame: number;

  constructor(readonly startFrame: number) {
    this.endFrame = startFrame;
  }

  append(real: number, imaginary: number): void {
    const index = this.endFrame++ & HISTORY_MASK;
    this.real[index] = real;
    this.imaginary[index] = imaginary;
    this.power[index] = real * real + imaginary * imaginary;
  }

  /** Returns a copy of `length` frames; those before `startFrame` are 0. */
  readWindow(firstFrame: number, length: number): ComplexArray {
    const window = createComplexArray(length);
    for (let offset = 0; offset < length; offset++) {
      const index = (firstFrame + offset) & HISTORY_MASK;
      window.real[offset] = this.real[index];
      window.imaginary[offset] = this.imaginary[index];
    }
    return window;
  }

  /**
   * Returns the power that keeps its phase for `lag` samples within each of
   * `ranges`, at any frequency; Infinity if they are all too short.
   */
  measureCorrelation(ranges: readonly FrameRange[], lag: number): number {
    const { real, imaginary } = this;
    let sumReal = 0;
    let sumImaginary = 0;
    let pairCount = 0;
    ranges.forEach((range) => {
      for (let frame = range[0] + lag; frame < range[1]; frame++) {
        const now = frame & HISTORY_MASK;
        const then = (frame - lag) & HISTORY_MASK;
        sumReal += real[now] * real[then] + imaginary[now] * imaginary[then];
        sumImaginary +=
          imaginary[now] * real[then] - real[now] * imaginary[then];
        pairCount++;
      }
    });
    return pairCount > 0
      ? Math.hypot(sumReal, sumImaginary) / pairCount
      : Infinity;
  }

  sumPower(firstFrame: number, endFrame: number): number {
    const { power } = this;
    let sum = 0;
    for (let frame = firstFrame; frame < endFrame; frame++) {
      sum += power[frame & HISTORY_MASK];
    }
    return sum;
  }
}
