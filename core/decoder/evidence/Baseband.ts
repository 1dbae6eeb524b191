import { HISTORY_FRAMES, HISTORY_MASK } from '@/core/decoder/frames';

/** The followed tone as one complex sample a frame, in ring buffers. */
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
}
