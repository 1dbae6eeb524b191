import { convertDbToAmplitude } from '@/core/dsp/decibels';
import type { Filter, Waveform } from '@/simulation/types';

/** Quality factors of the two sections of a 4th-order Butterworth filter. */
const BUTTERWORTH_QUALITY_FACTORS = [0.5412, 1.3066];
const AGC_ATTACK_MS = 2;
/** Limits the gain to 60 dB, so that digital silence stays finite. */
const AGC_MIN_LEVEL = 1e-3;
const GATE_RESPONSE_MS = 6;
const GATE_CLOSED_GAIN = convertDbToAmplitude(-30);

function applyLowPass(values: Float32Array, cutoffRadians: number): void {
  const cosine = Math.cos(cutoffRadians);
  for (const qualityFactor of BUTTERWORTH_QUALITY_FACTORS) {
    const alpha = Math.sin(cutoffRadians) / (2 * qualityFactor);
    const gain = (1 - cosine) / 2 / (1 + alpha);
    const feedback1 = (2 * cosine) / (1 + alpha);
    const feedback2 = (alpha - 1) / (1 + alpha);
    let delayed1 = 0;
    let delayed2 = 0;
    for (let index = 0; index < values.length; index++) {
      const state = values[index] + feedback1 * delayed1 + feedback2 * delayed2;
      values[index] = gain * (state + 2 * delayed1 + delayed2);
      delayed2 = delayed1;
      delayed1 = state;
    }
  }
}

/** An 8-pole CW filter: a low-pass filter shifted to `centerHz`. */
export function applyFilter(
  { samples, sampleRateHz }: Waveform,
  { centerHz, bandwidthHz }: Filter,
): void {
  const phaseStep = (2 * Math.PI * centerHz) / sampleRateHz;
  const coefficient = 2 * Math.cos(phaseStep);
  const input = samples.slice();
  const oscillator = new Float64Array(samples.length + 2);
  const mixed = new Float32Array(samples.length);
  samples.fill(0);
  for (const phase of [0, Math.PI / 2]) {
    oscillator.set([Math.sin(phase), Math.sin(phase + phaseStep)]);
    for (let index = 0; index < samples.length; index++) {
      oscillator[index + 2] =
        coefficient * oscillator[index + 1] - oscillator[index];
      mixed[index] = input[index] * oscillator[index];
    }
    applyLowPass(mixed, (Math.PI * bandwidthHz) / sampleRateHz);
    for (let index = 0; index < samples.length; index++) {
      samples[index] += 2 * mixed[index] * oscillator[index];
    }
  }
}

/** Fast attack and slow recovery: the noise swells in every pause. */
export function applyAgc(
  { samples, sampleRateHz }: Waveform,
  decayMs: number,
): void {
  const attack = 1000 / (AGC_ATTACK_MS * sampleRateHz);
  const decay = 1000 / (decayMs * sampleRateHz);
  let level = AGC_MIN_LEVEL;
  const updateLevel = (sample: number) => {
    const excess = Math.abs(sample) - level;
    level += excess > 0 ? attack * excess : decay * (AGC_MIN_LEVEL - level);
  };
  // The receiver was on before the clip began.
  samples.subarray(0, sampleRateHz / 10).forEach(updateLevel);
  for (let index = 0; index < samples.length; index++) {
    updateLevel(samples[index]);
    samples[index] /= level;
  }
}

/** Attenuates the audio while it is weaker than a tone of `levelDb`. */
export function applyNoiseGate(
  { samples, sampleRateHz }: Waveform,
  levelDb: number,
): void {
  const thresholdPower = convertDbToAmplitude(levelDb) ** 2 / 2;
  const smoothing = 1000 / (GATE_RESPONSE_MS * sampleRateHz);
  let power = 0;
  let gain = GATE_CLOSED_GAIN;
  for (let index = 0; index < samples.length; index++) {
    power += smoothing * (samples[index] * samples[index] - power);
    gain +=
      smoothing * ((power > thresholdPower ? 1 : GATE_CLOSED_GAIN) - gain);
    samples[index] *= gain;
  }
}
