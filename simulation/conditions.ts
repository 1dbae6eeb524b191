import { type Condition, CONDITIONS, drawWpm } from './conditionTable';
import { keyText } from './keyText';
import { Random } from './Random';
import { simulateContact } from './simulateContact';
import { simulateNoise } from './simulateNoise';
import { generateText, type TextKind } from './text/generateText';
import type { SimulatedSignal, Transmission } from './types';

export type Station = Omit<Transmission, 'text'>;

const TRAFFIC_KINDS: TextKind[] = [
  'calling',
  'contest',
  'conversation',
  'conversation',
  'english',
];

export type ConditionName = keyof typeof CONDITIONS;

export const CONDITION_NAMES = Object.keys(CONDITIONS) as ConditionName[];

/** Gives `station` the words that it can begin within `durationMs`. */
export function fillOver(
  station: Station,
  durationMs: number,
  drawText: () => string,
  random: Random,
): Transmission {
  for (let text = drawText(); ; text += ` ${drawText()}`) {
    const words = keyText({ ...station, text }, 0, random);
    if (words[words.length - 1].endMs < durationMs) continue;
    const includedWords = words.filter((word) => word.startMs < durationMs);
    return {
      ...station,
      text: includedWords.map((word) => word.text).join(' '),
    };
  }
}

/** Keeps clips of different conditions with the same `seed` independent. */
function deriveSeed(conditionName: string, seed: number): number {
  return [...conditionName].reduce(
    (hash, character) => new Random(hash + character.charCodeAt(0)).nextSeed(),
    seed,
  );
}

/** Draws text, speed, tone and channel of a clip of about `durationMs`. */
export function simulateClip(
  conditionName: ConditionName,
  seed: number,
  options: { durationMs?: number; sampleRateHz?: number } = {},
): SimulatedSignal {
  const { durationMs = 30_000, sampleRateHz } = options;
  const random = new Random(deriveSeed(conditionName, seed));
  const toneHz = random.uniform(450, 950);
  const drawSettings: Condition = CONDITIONS[conditionName];
  const settings = {
    ...drawSettings(random, toneHz),
    sampleRateHz,
    seed: random.nextSeed(),
  };
  if ('noise' in settings) {
    return simulateNoise({ ...settings, ...settings.noise, durationMs });
  }

  const { partner, neighbor, textKind = random.pick(TRAFFIC_KINDS) } = settings;
  const drawText = () => generateText(textKind, random);
  const first = { wpm: drawWpm(random), toneHz, ...settings };
  const stations = partner ? [first, partner, first] : [first];
  const overMs =
    Math.min(durationMs, settings.maxDurationMs ?? Infinity) / stations.length;
  return simulateContact({
    snrDb: 30,
    leadMs: random.uniform(300, 2000),
    ...settings,
    pauseMs: random.uniform(800, 2500),
    overs: stations.map((station) =>
      fillOver(station, overMs, drawText, random),
    ),
    interference: neighbor && [
      {
        ...fillOver(neighbor, durationMs, drawText, random),
        startMs: random.uniform(2000, 6000),
      },
    ],
  });
}
