import { HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';
import { evaluateScaledBesselI0 } from '@/core/dsp/bessel';

import type { Baseband } from './Baseband';
import { BLOCK_SAMPLES } from './KeyEvidence';

interface PhaseReferenceOptions {
  /** Weight of a sample relative to its neighbour nearer the centre. */
  decay: number;
  /** Samples after a block that are included, where they exist. */
  lookaheadSamples: number;
  /** Von Mises concentration per unit of the sum's signal-to-noise ratio. */
  concentrationGain: number;
  /** How far the phase can be trusted, however strong the signal. */
  maxConcentration: number;
}

const LOCAL_REFERENCE: PhaseReferenceOptions = {
  decay: 0.6,
  lookaheadSamples: 6,
  concentrationGain: 0.6,
  maxConcentration: 8,
};
const COHERENT_REFERENCE: PhaseReferenceOptions = {
  decay: 0.964,
  lookaheadSamples: 50,
  concentrationGain: 1.5,
  maxConcentration: 30,
};
export const PHASE_REFERENCES = [LOCAL_REFERENCE, COHERENT_REFERENCE];
export const WITHIN_MARK = 0;
export const ACROSS_MARKS = 1;

/** What the other samples say about the carrier's phase in one sample. */
export interface PhasePrior {
  /** Von Mises concentration; 0 when the phase is unknown. */
  concentration: number;
  /** The scaled Bessel function of `concentration`, which every state needs. */
  normalizer: number;
  /** Cosine of the angle between the sample and the expected phase. */
  alignment: number;
}

/** Samples are limited to this power over the noise, so that no crash sets the phase. */
const LIMITER_POWER = 8;

/**
 * Estimates the carrier's phase in each sample from a two-sided exponential
 * average that leaves that sample out. Gaps only add noise to the average, so
 * it needs no decision about the keying.
 */
export class PhaseReference {
  private pastReal = 0;
  private pastImaginary = 0;
  private readonly futureReal = new Float64Array(BLOCK_SAMPLES);
  private readonly futureImaginary = new Float64Array(BLOCK_SAMPLES);

  constructor(
    private readonly baseband: Baseband,
    private readonly options: PhaseReferenceOptions,
  ) {}

  /** Returns the priors of the block at `startSample`. */
  estimateBlock(startSample: number, noisePower: number): PhasePrior[] {
    const { real, imaginary, power } = this.baseband;
    const { decay, concentrationGain, maxConcentration } = this.options;
    const gain = (concentrationGain * (1 - decay * decay)) / 2;
    this.sumFuture(startSample, noisePower);

    const priors: PhasePrior[] = [];
    for (let offset = 0; offset < BLOCK_SAMPLES; offset++) {
      const index = (startSample + offset) & HISTORY_MASK;
      const sumReal = this.pastReal + this.futureReal[offset];
      const sumImaginary = this.pastImaginary + this.futureImaginary[offset];
      const sumPower =
        sumReal * sumReal + sumImaginary * sumImaginary + Number.EPSILON;
      const concentration = 1 / (1 / (gain * sumPower) + 1 / maxConcentration);
      priors.push({
        concentration,
        normalizer: evaluateScaledBesselI0(concentration),
        alignment:
          (real[index] * sumReal + imaginary[index] * sumImaginary) /
          Math.sqrt(sumPower * (power[index] + MIN_POWER)),
      });
      const weight = computeWeight(power[index], noisePower);
      this.pastReal = decay * this.pastReal + weight * real[index];
      this.pastImaginary =
        decay * this.pastImaginary + weight * imaginary[index];
    }
    return priors;
  }

  private sumFuture(startSample: number, noisePower: number): void {
    const { real, imaginary, power } = this.baseband;
    const { decay, lookaheadSamples } = this.options;
    const endSample = Math.min(
      this.baseband.endFrame,
      startSample + BLOCK_SAMPLES + lookaheadSamples,
    );
    let sumReal = 0;
    let sumImaginary = 0;
    for (let offset = endSample - startSample - 1; offset >= 0; offset--) {
      if (offset < BLOCK_SAMPLES) {
        this.futureReal[offset] = sumReal;
        this.futureImaginary[offset] = sumImaginary;
      }
      const index = (startSample + offset) & HISTORY_MASK;
      const weight = computeWeight(power[index], noisePower);
      sumReal = decay * sumReal + weight * real[index];
      sumImaginary = decay * sumImaginary + weight * imaginary[index];
    }
  }
}

function computeWeight(power: number, noisePower: number): number {
  return (
    1 /
    Math.sqrt(
      power > LIMITER_POWER * noisePower ? power / LIMITER_POWER : noisePower,
    )
  );
}
