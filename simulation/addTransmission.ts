import { convertDbToAmplitude } from '@/core/dsp/decibels';
import { clamp } from '@/core/dsp/statistics';

import { createFadingProcess } from './channel/fading';
import { listMarks } from './keyText';
import type { Random } from './Random';
import type { Interval, KeyedWord, Transmission, Waveform } from './types';

const DEFAULT_RAMP_MS = 5;
const CHIRP_DECAY_S = 0.025;
/** Gain and frequency are constant within a block, which keeps this fast. */
const BLOCK_S = 0.002;
/** A release is inaudible after this many time constants. */
const RELEASE_TIME_CONSTANTS = 7;
const NO_GLIDE = { startMs: 0, durationMs: 1, offsetHz: 0 };

interface CarrierState {
  amplitude: number;
  phase: number;
  frequencyHz: number;
}

type GetCarrierState = (timeS: number) => CarrierState;

/** Raised-cosine edge: 0 up to `position` -0.5, and 1 from 0.5. */
function computeRampGain(position: number): number {
  if (position >= 0.5) return 1;
  return position > -0.5 ? 0.5 + 0.5 * Math.sin(Math.PI * position) : 0;
}

/** Returns the tone `elapsedS` after the first mark, and its integral. */
export function computeTuning(
  { toneHz, driftHzPerS = 0, glide = NO_GLIDE }: Transmission,
  elapsedS: number,
): { frequencyHz: number; cycles: number } {
  const durationS = glide.durationMs / 1000;
  const sinceGlideS = Math.max(0, elapsedS - glide.startMs / 1000);
  const progress = clamp(sinceGlideS / durationS, 0, 1);
  const glideHz = progress * glide.offsetHz;
  return {
    frequencyHz: toneHz + driftHzPerS * elapsedS + glideHz,
    cycles:
      (toneHz + 0.5 * driftHzPerS * elapsedS) * elapsedS +
      glideHz * (sinceGlideS - 0.5 * progress * durationS),
  };
}

/** Returns a function that draws the carrier of the mark from `markStartS`. */
function createCarrier(
  transmission: Transmission,
  startS: number,
  random: Random,
): (markStartS: number) => GetCarrierState {
  const { chirpHz = 0, levelDb = 0, decayMs = Infinity, phase } = transmission;
  const getGain = createFadingProcess(transmission.fading, random);
  const drawError = (deviation = 0) =>
    deviation && deviation * random.gaussian();
  let initialCycles = random.next();

  return (markStartS) => {
    const errorHz = drawError(transmission.toneJitterHz);
    const amplitude = convertDbToAmplitude(
      levelDb + drawError(transmission.levelJitterDb),
    );
    if (phase === 'random') initialCycles = random.next();
    if (phase === 'restarting') {
      initialCycles = -computeTuning(transmission, markStartS - startS).cycles;
    }
    return (timeS) => {
      const { real, imaginary } = getGain(timeS);
      const tuning = computeTuning(transmission, timeS - startS);
      const markS = timeS - markStartS;
      const chirpFraction = Math.exp(-markS / CHIRP_DECAY_S);
      const cycles =
        initialCycles +
        tuning.cycles +
        errorHz * markS +
        chirpHz * CHIRP_DECAY_S * (1 - chirpFraction);
      return {
        amplitude:
          amplitude *
          Math.sqrt(real * real + imaginary * imaginary) *
          Math.exp((-1000 * markS) / decayMs),
        phase: 2 * Math.PI * (cycles % 1) + Math.atan2(imaginary, real),
        frequencyHz: tuning.frequencyHz + errorHz + chirpHz * chirpFraction,
      };
    };
  };
}

function addMark(
  { samples, sampleRateHz }: Waveform,
  { rampMs = DEFAULT_RAMP_MS, releaseMs }: Transmission,
  { startMs, endMs }: Interval,
  getState: GetCarrierState,
): void {
  const samplesPerMs = sampleRateHz / 1000;
  const rampLength = rampMs * samplesPerMs;
  const releaseLength = (releaseMs ?? 0) * samplesPerMs;
  const blockLength = Math.round(BLOCK_S * sampleRateHz);
  const keyDown = startMs * samplesPerMs;
  const keyUp = endMs * samplesPerMs;
  const rampDown = keyUp + RELEASE_TIME_CONSTANTS * releaseLength;
  const endIndex = Math.min(samples.length, rampDown + rampLength / 2);
  let index = Math.max(0, Math.floor(keyDown - rampLength / 2) + 1);
  while (index < endIndex) {
    const state = getState(index / sampleRateHz);
    const phaseStep = (2 * Math.PI * state.frequencyHz) / sampleRateHz;
    if (phaseStep >= Math.PI) return;
    const coefficient = 2 * Math.cos(phaseStep);
    let previous = state.amplitude * Math.sin(state.phase - phaseStep);
    let current = state.amplitude * Math.sin(state.phase);
    const blockEnd = Math.min(endIndex, index + blockLength);
    for (; index < blockEnd; index++) {
      const edgeDistance = Math.min(index - keyDown, rampDown - index);
      let gain = computeRampGain(edgeDistance / rampLength);
      if (releaseLength > 0 && index > keyUp) {
        gain *= Math.exp((keyUp - index) / releaseLength);
      }
      samples[index] += current * gain;
      const next = coefficient * current - previous;
      previous = current;
      current = next;
    }
  }
}

/** Adds the marks of `words` to `waveform`, with amplitude 1 at 0 dB. */
export function addTransmission(
  waveform: Waveform,
  transmission: Transmission,
  words: KeyedWord[],
  random: Random,
): void {
  if (words.length === 0) return;
  const drawCarrier = createCarrier(
    transmission,
    words[0].startMs / 1000,
    random,
  );
  const gains = [1, ...(transmission.harmonicGains ?? [])];
  for (const mark of listMarks(words)) {
    const getState = drawCarrier(mark.startMs / 1000);
    gains.forEach((gain, index) => {
      if (gain === 0) return;
      addMark(waveform, transmission, mark, (timeS) => {
        const { amplitude, phase, frequencyHz } = getState(timeS);
        return {
          amplitude: gain * amplitude,
          phase: (index + 1) * phase,
          frequencyHz: (index + 1) * frequencyHz,
        };
      });
    });
  }
}
