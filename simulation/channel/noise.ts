import { convertDbToAmplitude } from '@/core/dsp/decibels';
import type { Random } from '@/simulation/Random';
import type { Waveform } from '@/simulation/types';

const SNR_BANDWIDTH_HZ = 2500;
/** Power of a tone of amplitude 1. */
const KEY_DOWN_POWER = 0.5;
const MAX_HUM_HZ = 1500;

function computeNoiseDeviation(snrDb: number, sampleRateHz: number): number {
  const bandwidthRatio = sampleRateHz / 2 / SNR_BANDWIDTH_HZ;
  return (
    Math.sqrt(KEY_DOWN_POWER * bandwidthRatio) * convertDbToAmplitude(-snrDb)
  );
}

export function addWhiteNoise(
  { samples, sampleRateHz }: Waveform,
  snrDb: number,
  random: Random,
): void {
  const deviation = computeNoiseDeviation(snrDb, sampleRateHz);
  for (let index = 0; index < samples.length; index++) {
    samples[index] += deviation * random.gaussian();
  }
}

/** Adds `noise`, repeated if it is shorter than the waveform. */
export function addBandNoise(
  { samples }: Waveform,
  snrDb: number,
  noise: Float32Array,
): void {
  let energy = 0;
  for (let index = 0; index < noise.length; index++) {
    energy += noise[index] * noise[index];
  }
  const gain =
    Math.sqrt((KEY_DOWN_POWER * noise.length) / energy) *
    convertDbToAmplitude(-snrDb);
  for (let index = 0; index < samples.length; index++) {
    samples[index] += gain * noise[index % noise.length];
  }
}

/** Adds lightning: noise bursts up to 25 dB above the signal that decay. */
export function addStaticCrashes(
  { samples, sampleRateHz }: Waveform,
  crashesPerS: number,
  random: Random,
): void {
  const drawInterval = () =>
    Math.ceil((-Math.log(1 - random.next()) * sampleRateHz) / crashesPerS);
  for (let start = drawInterval(); start < samples.length;) {
    const decayLength = random.logUniform(0.003, 0.08) * sampleRateHz;
    const decay = Math.exp(-1 / decayLength);
    const end = Math.min(samples.length, start + 6 * decayLength);
    let deviation = computeNoiseDeviation(
      random.uniform(-25, -5),
      sampleRateHz,
    );
    for (let index = start; index < end; index++) {
      samples[index] += deviation * random.gaussian();
      deviation *= decay;
    }
    start += drawInterval();
  }
}

export function addCarrier(
  { samples, sampleRateHz }: Waveform,
  toneHz: number,
  levelDb: number,
  phase = 0,
): void {
  const amplitude = convertDbToAmplitude(levelDb);
  const phaseStep = (2 * Math.PI * toneHz) / sampleRateHz;
  const coefficient = 2 * Math.cos(phaseStep);
  let previous = amplitude * Math.sin(phase - phaseStep);
  let current = amplitude * Math.sin(phase);
  for (let index = 0; index < samples.length; index++) {
    samples[index] += current;
    const next = coefficient * current - previous;
    previous = current;
    current = next;
  }
}

export function addHum(
  waveform: Waveform,
  toneHz: number,
  levelDb: number,
  random: Random,
): void {
  const slopeDbPerOctave = random.uniform(2, 6);
  for (let harmonic = 1; harmonic * toneHz < MAX_HUM_HZ; harmonic++) {
    addCarrier(
      waveform,
      harmonic * toneHz,
      levelDb - slopeDbPerOctave * Math.log2(harmonic),
      random.uniform(0, 2 * Math.PI),
    );
  }
}
