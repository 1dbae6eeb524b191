import { Baseband } from '@/core/decoder/evidence/Baseband';
import { FRAMES_PER_BLOCK } from '@/core/decoder/frames';
import {
  createComplexArray,
  rotateComplex,
  sliceComplex,
} from '@/core/dsp/complexArray';

import { fitMarks } from './fitMarks';
import { TAP_COUNT } from './RoomResponse';
import type { Room } from './identifyRoom';

/** With the response's taps this fills an FFT of 128. */
const WINDOW_FRAMES = 96;
/** A frame is output once most of its echo has arrived. */
export const CANCELLER_DELAY_FRAMES = 20;

/**
 * Below this share of a mark's amplitude the output is squared, which shrinks
 * what echo is left.
 */
const EXPANDER_KNEE = 0.7;
/**
 * Power of what is left even then, over a mark's. It is not white, so it cannot
 * be measured as noise.
 */
export const RESIDUAL_POWER = 0.05;

/**
 * Removes a known room's echo from a baseband. The window slides a block at a
 * time, so each frame's estimate is refined three times before it is output.
 */
export class EchoCanceller {
  readonly output: Baseband;
  private keyed = createComplexArray(WINDOW_FRAMES);
  private windowEndFrame: number;

  constructor(
    private readonly input: Baseband,
    startFrame: number,
  ) {
    this.output = new Baseband(startFrame);
    this.windowEndFrame = startFrame;
  }

  /** Extends `output` by up to `maxBlockCount` blocks. */
  update({ response, gain, carrier }: Room, maxBlockCount: number): void {
    const { input, output } = this;
    for (
      let count = 0;
      count < maxBlockCount &&
      this.windowEndFrame + FRAMES_PER_BLOCK <= input.endFrame;
      count++
    ) {
      this.windowEndFrame += FRAMES_PER_BLOCK;
      const startFrame = this.windowEndFrame - WINDOW_FRAMES;
      const { real, imaginary } = response.deconvolve(
        rotateComplex(input.readWindow(startFrame, WINDOW_FRAMES), 0, gain),
        sliceComplex(this.keyed, FRAMES_PER_BLOCK, WINDOW_FRAMES),
        TAP_COUNT,
      );
      this.keyed = fitMarks({ real, imaginary }, carrier).keyed;
      while (output.endFrame < this.windowEndFrame - CANCELLER_DELAY_FRAMES) {
        const index = output.endFrame - startFrame;
        const magnitude = Math.hypot(real[index], imaginary[index]);
        const scale = Math.min(1, magnitude / EXPANDER_KNEE) / gain;
        output.append(scale * real[index], scale * imaginary[index]);
      }
    }
  }
}
