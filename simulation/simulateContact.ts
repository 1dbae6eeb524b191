import { addTransmission } from './addTransmission';
import { applyChannel } from './channel/applyChannel';
import { createSilence } from './createSilence';
import { formatKeyedWords, keyText } from './keyText';
import { Random } from './Random';
import type { Channel, Padding, SimulatedSignal, Transmission } from './types';

export interface ContactOptions extends Channel, Padding {
  overs: Transmission[];
  /** Silence between two overs. */
  pauseMs?: number;
}

/** Simulates stations that take turns, heard through one channel. */
export function simulateContact(options: ContactOptions): SimulatedSignal {
  const { overs, leadMs = 500, pauseMs = 1500, tailMs = 1000 } = options;
  const random = new Random(options.seed);

  let endMs = leadMs;
  const wordsByOver = overs.map((over, index) => {
    const words = keyText(over, index === 0 ? endMs : endMs + pauseMs, random);
    endMs = words[words.length - 1]?.endMs ?? endMs;
    return words;
  });

  const waveform = createSilence(endMs + tailMs, options.sampleRateHz);
  overs.forEach((over, index) =>
    addTransmission(waveform, over, wordsByOver[index], random),
  );
  applyChannel(waveform, options, random);
  return {
    ...waveform,
    text: wordsByOver.map(formatKeyedWords).join('\n'),
    words: wordsByOver.flat(),
  };
}
