import { applyChannel } from './channel/applyChannel';
import { addProgram, type Program } from './channel/programs';
import { createSilence } from './createSilence';
import { Random } from './Random';
import type { Channel, SimulatedSignal } from './types';

export interface NoiseOptions extends Channel {
  durationMs: number;
  program?: Program;
  /** The lowest tone of a data mode. Omitted: random. */
  programToneHz?: number;
}

/** Puts a program or carrier of level 0 dB well above the noise. */
const DEFAULT_SNR_DB = 15;

/** Simulates a channel on which nobody sends Morse. */
export function simulateNoise(options: NoiseOptions): SimulatedSignal {
  const random = new Random(options.seed);
  const waveform = createSilence(options.durationMs, options.sampleRateHz);
  if (options.program) {
    addProgram(waveform, options.program, random, options.programToneHz);
  }
  applyChannel(waveform, { snrDb: DEFAULT_SNR_DB, ...options }, random);
  return { ...waveform, text: '', words: [] };
}
