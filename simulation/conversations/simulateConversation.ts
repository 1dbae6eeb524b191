import { addTransmission } from '@/simulation/addTransmission';
import { applyChannel } from '@/simulation/channel/applyChannel';
import { createSilence } from '@/simulation/createSilence';
import { keyText } from '@/simulation/keyText';
import type { Random } from '@/simulation/Random';
import { expandRule } from '@/simulation/text/expandRule';
import type { Interval, Waveform } from '@/simulation/types';

import type { ScriptedOver } from './generateConversation';

const PADDING_MS = 3000;
const MIN_TURNAROUND_MS = 500;
const MAX_TURNAROUND_MS = 2000;
const NEIGHBOR_PROBABILITY = 0.3;

export interface SimulatedConversation extends Waveform {
  /** Every over with its time. Ours are not in the samples. */
  timedOvers: (ScriptedOver & Interval)[];
}

/** Simulates what the receiver hears, sometimes beside an unrelated contact. */
export function simulateConversation(
  overs: ScriptedOver[],
  snrDb: number,
  random: Random,
): SimulatedConversation {
  let startMs = 0;
  let latestEndMs = PADDING_MS;
  const timedOvers = overs.map((over) => {
    startMs =
      (over.isSimultaneous ? startMs - MIN_TURNAROUND_MS : latestEndMs) +
      random.uniform(MIN_TURNAROUND_MS, MAX_TURNAROUND_MS);
    const words = keyText(over, startMs, random);
    const endMs = words.at(-1)?.endMs ?? startMs;
    latestEndMs = Math.max(latestEndMs, endMs);
    return { ...over, words, startMs, endMs };
  });

  const waveform = createSilence(latestEndMs + PADDING_MS);
  for (const over of timedOvers.filter(({ isOurs }) => !isOurs)) {
    addTransmission(waveform, over, over.words, random);
  }
  const neighbor = {
    text: expandRule('introduction', random),
    toneHz: random.uniform(1250, 1600),
    wpm: random.integer(16, 28),
    startMs: random.uniform(0, latestEndMs / 2),
  };
  const interference = random.chance(NEIGHBOR_PROBABILITY) ? [neighbor] : [];
  applyChannel(waveform, { snrDb, interference }, random);
  return { ...waveform, timedOvers };
}
