import { keyText } from './keyText';
import { Random } from './Random';
import { simulateContact } from './simulateContact';
import { type NoiseOptions, simulateNoise } from './simulateNoise';
import { generateText, type TextKind } from './text/generateText';
import type { Channel, Filter, SimulatedSignal, Transmission } from './types';

export type Station = Omit<Transmission, 'text'>;

/** What distinguishes a clip from a clean one at an ordinary speed. */
interface SignalSettings extends Partial<Station>, Channel {
  textKind?: TextKind;
  /** Takes turns with the first station. */
  partner?: Station;
  /** Sends at the same time; its text is not part of the reference. */
  neighbor?: Station;
}

/** Draws the settings of one clip whose first station is on `toneHz`. */
type Condition = (
  random: Random,
  toneHz: number,
) => SignalSettings | { noise: Omit<NoiseOptions, 'durationMs'> };

const TRAFFIC_KINDS: TextKind[] = [
  'calling',
  'contest',
  'conversation',
  'conversation',
  'english',
];

const drawWpm = (random: Random) => random.uniform(16, 28);
const drawSign = (random: Random) => random.pick([-1, 1]);
const drawFading = (random: Random) => ({
  rateHz: random.uniform(0.1, 0.5),
  steadyFraction: random.uniform(0.3, 0.8),
});
const drawFilter = (random: Random, toneHz: number): Filter => ({
  centerHz: toneHz + random.uniform(-50, 50),
  bandwidthHz: random.uniform(250, 500),
});

const CONDITIONS = {
  clean: () => ({}),
  slow: (random) => ({ wpm: random.uniform(5, 10), snrDb: 10 }),
  fast: (random) => ({ wpm: random.uniform(35, 50), snrDb: 10 }),
  farnsworth: (random) => ({
    wpm: random.uniform(15, 25),
    farnsworthWpm: random.uniform(6, 12),
    snrDb: 10,
  }),
  'noise-0db': () => ({ snrDb: 0 }),
  'noise-minus-6db': () => ({ snrDb: -6 }),
  'noise-minus-9db': () => ({ snrDb: -9 }),
  'noise-minus-12db': (random) => ({ wpm: random.uniform(16, 24), snrDb: -12 }),
  'random-groups-minus-6db': () => ({ textKind: 'groups', snrDb: -6 }),
  'restarting-phase-minus-6db': () => ({ phase: 'restarting', snrDb: -6 }),
  'fading-6db': (random) => ({ fading: drawFading(random), snrDb: 6 }),
  'fading-minus-3db': (random) => ({ fading: drawFading(random), snrDb: -3 }),
  'deep-fading-6db': (random) => ({
    fading: { rateHz: random.uniform(0.2, 1) },
    snrDb: 6,
  }),
  'flutter-6db': (random) => ({
    fading: { rateHz: random.uniform(5, 20) },
    snrDb: 6,
  }),
  'weighted-paddle': (random) => ({
    key: 'paddle',
    weightUnits: random.uniform(-0.3, 0.4),
    snrDb: 6,
  }),
  'straight-key': (random) => ({
    key: 'straight',
    wpm: random.uniform(10, 20),
    snrDb: 10,
  }),
  'straight-key-fading-3db': (random) => ({
    key: 'straight',
    wpm: random.uniform(10, 20),
    fading: drawFading(random),
    snrDb: 3,
  }),
  'bug-key': (random) => ({
    key: 'bug',
    wpm: random.uniform(20, 32),
    snrDb: 10,
  }),
  interference: (random, toneHz) => ({
    neighbor: {
      wpm: drawWpm(random),
      toneHz: toneHz + drawSign(random) * random.uniform(100, 250),
      levelDb: random.uniform(-10, -3),
    },
    snrDb: 10,
  }),
  'steady-carrier': (random, toneHz) => ({
    carrier: {
      toneHz: toneHz + drawSign(random) * random.uniform(100, 250),
      levelDb: random.uniform(-3, 10),
    },
    snrDb: 6,
  }),
  'static-crashes': (random) => ({
    staticCrashesPerS: random.uniform(0.5, 3),
    snrDb: 6,
  }),
  'drift-chirp': (random) => ({
    driftHzPerS: random.uniform(-1.5, 1.5),
    chirpHz: random.uniform(-40, 40),
    snrDb: 6,
  }),
  'two-stations': (random, toneHz) => ({
    partner: {
      wpm: drawWpm(random),
      toneHz: toneHz + drawSign(random) * random.uniform(20, 150),
      levelDb: random.uniform(-10, 0),
    },
    snrDb: 12,
  }),
  'room-echo': (random) => ({
    room: {
      reverberationTimeS: random.uniform(0.2, 0.7),
      directToReverberantDb: random.uniform(-6, 8),
      snrDb: random.uniform(10, 25),
    },
  }),
  'narrow-filter-agc': (random, toneHz) => ({
    filter: drawFilter(random, toneHz),
    agcDecayMs: random.logUniform(100, 1000),
    snrDb: random.uniform(-3, 10),
  }),
  'no-signal-white': () => ({ noise: {} }),
  'no-signal-filtered': (random, toneHz) => ({
    noise: {
      filter: drawFilter(random, toneHz),
      agcDecayMs: random.logUniform(100, 1000),
    },
  }),
  'no-signal-carrier': (random, toneHz) => ({
    noise: { carrier: { toneHz, levelDb: random.uniform(-20, 5) } },
  }),
  'no-signal-static': (random) => ({
    noise: { staticCrashesPerS: random.uniform(0.5, 4), snrDb: 6 },
  }),
  'no-signal-speech': () => ({ noise: { program: 'speech' } }),
  'no-signal-music': () => ({ noise: { program: 'music' } }),
} satisfies Record<string, Condition>;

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
  return simulateContact({
    snrDb: 30,
    ...settings,
    leadMs: random.uniform(300, 2000),
    pauseMs: random.uniform(800, 2500),
    overs: stations.map((station) =>
      fillOver(station, durationMs / stations.length, drawText, random),
    ),
    interference: neighbor && [
      {
        ...fillOver(neighbor, durationMs, drawText, random),
        startMs: random.uniform(2000, 6000),
      },
    ],
  });
}
