import { convertDbToAmplitude } from '@/core/dsp/decibels';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { clamp } from '@/core/dsp/statistics';

/** 30 dB lifts input at -60 dBFS into the range where µ-law is most precise. */
const MAX_GAIN = 32;
/** Between these two peaks the gain holds, so that fading is recorded as heard. */
const MIN_OUTPUT_PEAK = 0.25;
const MAX_OUTPUT_PEAK = 0.95;
/** Slow enough that noise does not swell between words. */
const RISE_DB_PER_S = 0.5;
/** 5 ms: a step in the gain would click. */
const RAMP_SAMPLE_COUNT = 40;

/** Raises quiet input before it is quantized to 8 bits, without clipping. */
export class SlowGain {
  private gain: number | null = null;

  /** Scales `block` in place, by a gain that suits its peak. */
  amplifyBlock(block: Float32Array): void {
    const gain = this.chooseGain(block);
    const previousGain = this.gain ?? gain;
    const rampLength = Math.min(RAMP_SAMPLE_COUNT, block.length);
    for (let index = 0; index < rampLength; index++) {
      block[index] *=
        previousGain + ((gain - previousGain) * index) / rampLength;
    }
    for (let index = rampLength; index < block.length; index++) {
      block[index] *= gain;
    }
    this.gain = gain;
  }

  private chooseGain(block: Float32Array): number {
    const peak = findPeak(block);
    const targetGain = clamp(MIN_OUTPUT_PEAK / peak, 1, MAX_GAIN);
    const currentGain = this.gain ?? targetGain;
    const maxRiseDb = (RISE_DB_PER_S * block.length) / SAMPLE_RATE_HZ;
    const raisedGain = Math.min(
      targetGain,
      currentGain * convertDbToAmplitude(maxRiseDb),
    );
    return Math.min(Math.max(currentGain, raisedGain), MAX_OUTPUT_PEAK / peak);
  }
}

function findPeak(samples: Float32Array): number {
  let peakPower = 0;
  for (let index = 0; index < samples.length; index++) {
    const power = samples[index] * samples[index];
    if (power > peakPower) {
      peakPower = power;
    }
  }
  return Math.sqrt(peakPower);
}
