import {
  BLOCK_LENGTH,
  FRAME_LENGTH,
  FRAMES_PER_BLOCK,
} from '@/core/autocorrect/blocks';
import { createWindowStage, type Stage } from '@/core/autocorrect/stage';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';

import { computePower } from './computePower';
import type { TunedBlock } from './fineTuning';
import { createHannWindow } from './spectrogram';

/**
 * The bands on both sides of the tone show interference, static and speech,
 * and the key clicks that mark an edge when an echo fills the gaps.
 */
const SIDEBAND_OFFSETS_HZ = [50, 100, 175];
export const SIDEBAND_COUNT = 2 * SIDEBAND_OFFSETS_HZ.length;

/** The sidebands are taken from an intermediate signal at 800 Hz. */
const DECIMATION = 10;
const DECIMATED_FRAME_LENGTH = FRAME_LENGTH / DECIMATION;
const DECIMATED_BLOCK_LENGTH = BLOCK_LENGTH / DECIMATION;
/** A Hann window of two frames has its first null 100 Hz from the tone. */
const WINDOW = createHannWindow(2 * DECIMATED_FRAME_LENGTH).map(
  (weight) => weight / FRAME_LENGTH,
);

const SIDEBAND_KERNELS = SIDEBAND_OFFSETS_HZ.map((offsetHz) => {
  const step = (2 * Math.PI * offsetHz * DECIMATION) / SAMPLE_RATE_HZ;
  return {
    cosines: WINDOW.map((weight, tap) => weight * Math.cos(step * tap)),
    sines: WINDOW.map((weight, tap) => weight * Math.sin(step * tap)),
  };
});

/** One value per frame; a frame is centered on its start time. */
export interface BasebandBlock {
  toneHz: number;
  real: Float32Array;
  imaginary: Float32Array;
  /** Indexed by `frame * SIDEBAND_COUNT + sideband`. */
  sidebandPowers: Float32Array;
  widebandPowers: Float32Array;
}

/** Shifts the tone to 0 Hz, with continuous phase, and decimates. */
class Mixer {
  /** One frame of the previous block, this block, and one partial sum. */
  readonly real = new Float64Array(
    DECIMATED_FRAME_LENGTH + DECIMATED_BLOCK_LENGTH + 1,
  );
  readonly imaginary = new Float64Array(this.real.length);
  private phase = 0;

  mixBlock({ samples, toneHz }: TunedBlock): void {
    const { real, imaginary } = this;
    for (const values of [real, imaginary]) {
      values.copyWithin(0, DECIMATED_BLOCK_LENGTH);
      values.fill(0, DECIMATED_FRAME_LENGTH + 1);
    }
    const phaseStep = (-2 * Math.PI * toneHz) / SAMPLE_RATE_HZ;
    const stepCosine = Math.cos(phaseStep);
    const stepSine = Math.sin(phaseStep);
    let cosine = Math.cos(this.phase);
    let sine = Math.sin(this.phase);
    let output = DECIMATED_FRAME_LENGTH;
    for (let start = 0; start < BLOCK_LENGTH; start += DECIMATION, output++) {
      let sumReal = 0;
      let sumImaginary = 0;
      let rampReal = 0;
      let rampImaginary = 0;
      for (let index = start; index < start + DECIMATION; index++) {
        sumReal += samples[index] * cosine;
        sumImaginary += samples[index] * sine;
        // The sum of running sums is the falling half of a triangular kernel.
        rampReal += sumReal;
        rampImaginary += sumImaginary;
        const nextCosine = cosine * stepCosine - sine * stepSine;
        sine = cosine * stepSine + sine * stepCosine;
        cosine = nextCosine;
      }
      real[output] += rampReal / DECIMATION;
      imaginary[output] += rampImaginary / DECIMATION;
      real[output + 1] = sumReal - rampReal / DECIMATION;
      imaginary[output + 1] = sumImaginary - rampImaginary / DECIMATION;
    }
    this.phase = (this.phase + phaseStep * BLOCK_LENGTH) % (2 * Math.PI);
  }
}

function filterFrames(values: Float64Array): Float32Array {
  const frames = new Float32Array(FRAMES_PER_BLOCK);
  for (let frame = 0; frame < FRAMES_PER_BLOCK; frame++) {
    const start = frame * DECIMATED_FRAME_LENGTH;
    let sum = 0;
    for (let tap = 0; tap < WINDOW.length; tap++) {
      sum += WINDOW[tap] * values[start + tap];
    }
    frames[frame] = sum;
  }
  return frames;
}

function measureSidebands({ real, imaginary }: Mixer): Float32Array {
  const powers = new Float32Array(FRAMES_PER_BLOCK * SIDEBAND_COUNT);
  for (let frame = 0, output = 0; frame < FRAMES_PER_BLOCK; frame++) {
    const start = frame * DECIMATED_FRAME_LENGTH;
    for (const { cosines, sines } of SIDEBAND_KERNELS) {
      let evenReal = 0;
      let evenImaginary = 0;
      let oddReal = 0;
      let oddImaginary = 0;
      for (let tap = 0; tap < cosines.length; tap++) {
        evenReal += cosines[tap] * real[start + tap];
        evenImaginary += cosines[tap] * imaginary[start + tap];
        oddReal -= sines[tap] * imaginary[start + tap];
        oddImaginary += sines[tap] * real[start + tap];
      }
      powers[output++] = computePower(
        evenReal + oddReal,
        evenImaginary + oddImaginary,
      );
      powers[output++] = computePower(
        evenReal - oddReal,
        evenImaginary - oddImaginary,
      );
    }
  }
  return powers;
}

/** The variance of each frame, which a DC offset does not change. */
function measureWideband(samples: Float32Array): Float32Array {
  const powers = new Float32Array(FRAMES_PER_BLOCK);
  for (let frame = 0; frame < FRAMES_PER_BLOCK; frame++) {
    const start = frame * FRAME_LENGTH;
    let sum = 0;
    let energy = 0;
    for (let index = start; index < start + FRAME_LENGTH; index++) {
      sum += samples[index];
      energy += samples[index] * samples[index];
    }
    const mean = sum / FRAME_LENGTH;
    powers[frame] = Math.max(0, energy / FRAME_LENGTH - mean * mean);
  }
  return powers;
}

export function createBasebandStage(): Stage<TunedBlock, BasebandBlock> {
  const mixer = new Mixer();
  return createWindowStage(0, (block) => {
    mixer.mixBlock(block);
    return {
      toneHz: block.toneHz,
      real: filterFrames(mixer.real),
      imaginary: filterFrames(mixer.imaginary),
      sidebandPowers: measureSidebands(mixer),
      widebandPowers: measureWideband(block.samples),
    };
  });
}
