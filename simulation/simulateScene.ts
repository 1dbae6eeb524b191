import { computeMean } from '@/core/dsp/statistics';

import { addTransmission, computeTuning } from './addTransmission';
import { applyChannel } from './channel/applyChannel';
import { createSilence } from './createSilence';
import { formatKeyedWords, keyText } from './keyText';
import { Random } from './Random';
import type { Channel, KeyedWord, Transmission, Waveform } from './types';

export interface ScheduledOver extends Transmission {
  startMs: number;
}

interface SceneOptions extends Channel {
  /** In any order. Overs with equal `toneHz` belong to one station. */
  overs: ScheduledOver[];
  tailMs?: number;
}

export interface SimulatedScene extends Waveform {
  /** `toneHz` is the mean over a drift, and `text` holds one over a line. */
  stations: { toneHz: number; text: string; words: KeyedWord[] }[];
}

/** Simulates stations that send at any times, heard through one channel. */
export function simulateScene(options: SceneOptions): SimulatedScene {
  const { tailMs = 1000, seed, sampleRateHz } = options;
  const random = new Random(seed);
  const overs = [...options.overs]
    .sort((first, second) => first.startMs - second.startMs)
    .map((over) => ({ ...over, words: keyText(over, over.startMs, random) }));
  const endMs = Math.max(
    ...overs.map(({ words }) => words[words.length - 1].endMs),
  );
  const waveform = createSilence(endMs + tailMs, sampleRateHz);
  overs.forEach((over) => addTransmission(waveform, over, over.words, random));
  applyChannel(waveform, options, random);

  const tonesHz = [...new Set(overs.map(({ toneHz }) => toneHz))];
  const stations = tonesHz.map((toneHz) => {
    const stationOvers = overs.filter((over) => over.toneHz === toneHz);
    const wordsByOver = stationOvers.map(({ words }) => words);
    return {
      toneHz: computeMean(
        stationOvers.flatMap((over) =>
          over.words.map(
            ({ endMs }) =>
              computeTuning(over, (endMs - over.startMs) / 1000).frequencyHz,
          ),
        ),
      ),
      text: wordsByOver.map(formatKeyedWords).join('\n'),
      words: wordsByOver.flat(),
    };
  });
  return { ...waveform, stations };
}
