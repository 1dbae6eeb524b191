import { convertDbToAmplitude } from '@/core/dsp/decibels';

import { createFadingProcess } from './channel/fading';
import { listMarks } from './keyText';
import type { Random } from './Random';
import type { KeyedWord, Transmission, Waveform } from './types';

const DEFAULT_RAMP_MS = 5;
const CHIRP_DECAY_S = 0.025;
/** Gain and frequency are constant within a block, which keeps this fast. */
const BLOCK_S = 0.002;

/** Raised-cosine edge: 0 up to `position` -0.5, and 1 from 0.5. */
function computeRampGain(position: number): number {
  if (position >= 0.5) return 1;
  return position <= -0.5 ? 0 : 0.5 + 0.5 * Math.sin(Math.PI * position);
}

/** Returns the carrier's state at `timeS`, in a mark from `markStartS`. */
function createCarrier(
  transmission: Transmission,
  startS: number,
  random: Random,
) {
  const { toneHz, driftHzPerS = 0, chirpHz = 0, levelDb = 0 } = transmission;
  const getGain = createFadingProcess(transmission.fading, random);
  const amplitude = convertDbToAmplitude(levelDb);
  const initialCycles = random.next();
  const countCycles = (timeS: number) =>
    (toneHz + 0.5 * driftHzPerS * (timeS - startS)) * (timeS - startS);

  return (timeS: number, markStartS: number) => {
    const { real, imaginary } = getGain(timeS);
    const chirpFraction = Math.exp((markStartS - timeS) / CHIRP_DECAY_S);
    const cycles =
      countCycles(timeS) +
      chirpHz * CHIRP_DECAY_S * (1 - chirpFraction) +
      (transmission.phase === 'restarting'
        ? -countCycles(markStartS)
        : initialCycles);
    return {
      amplitude: amplitude * Math.sqrt(real * real + imaginary * imaginary),
      phase: 2 * Math.PI * (cycles % 1) + Math.atan2(imaginary, real),
      frequencyHz:
        toneHz + driftHzPerS * (timeS - startS) + chirpHz * chirpFraction,
    };
  };
}

/** Adds the marks of `words` to `waveform`, with amplitude 1 at 0 dB. */
export function addTransmission(
  { samples, sampleRateHz }: Waveform,
  transmission: Transmission,
  words: KeyedWord[],
  random: Random,
): void {
  if (words.length === 0) return;
  const getState = createCarrier(transmission, words[0].startMs / 1000, random);
  const samplesPerMs = sampleRateHz / 1000;
  const rampLength = (transmission.rampMs ?? DEFAULT_RAMP_MS) * samplesPerMs;
  const blockLength = Math.round(BLOCK_S * sampleRateHz);

  for (const { startMs, endMs } of listMarks(words)) {
    const keyDown = startMs * samplesPerMs;
    const keyUp = endMs * samplesPerMs;
    const endIndex = Math.min(samples.length, keyUp + rampLength / 2);
    let index = Math.max(0, Math.floor(keyDown - rampLength / 2) + 1);
    while (index < endIndex) {
      const state = getState(index / sampleRateHz, startMs / 1000);
      const phaseStep = (2 * Math.PI * state.frequencyHz) / sampleRateHz;
      const coefficient = 2 * Math.cos(phaseStep);
      let previous = state.amplitude * Math.sin(state.phase - phaseStep);
      let current = state.amplitude * Math.sin(state.phase);
      const blockEnd = Math.min(endIndex, index + blockLength);
      for (; index < blockEnd; index++) {
        const edgeDistance = Math.min(index - keyDown, keyUp - index);
        samples[index] += current * computeRampGain(edgeDistance / rampLength);
        const next = coefficient * current - previous;
        previous = current;
        current = next;
      }
    }
  }
}
