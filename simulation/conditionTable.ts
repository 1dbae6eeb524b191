import type { Station } from './conditions';
import type { Random } from './Random';
import type { NoiseOptions } from './simulateNoise';
import type { TextKind } from './text/generateText';
import type { Channel, Filter, Padding } from './types';

/** What distinguishes a clip from a clean one at an ordinary speed. */
interface SignalSettings extends Partial<Station>, Channel, Padding {
  /** Limits the clip, to test a cold start. */
  maxDurationMs?: number;
  textKind?: TextKind;
  /** Takes turns with the first station. */
  partner?: Station;
  /** Sends at the same time; its text is not part of the reference. */
  neighbor?: Station;
}

/** Draws the settings of one clip whose first station is on `toneHz`. */
export type Condition = (
  random: Random,
  toneHz: number,
) => SignalSettings | { noise: Omit<NoiseOptions, 'durationMs'> };

export const drawWpm = (random: Random) => random.uniform(16, 28);
const drawSign = (random: Random) => random.pick([-1, 1]);
const drawFading = (random: Random) => ({
  rateHz: random.uniform(0.1, 0.5),
  steadyFraction: random.uniform(0.3, 0.8),
});
const drawFilter = (random: Random, toneHz: number): Filter => ({
  centerHz: toneHz + random.uniform(-50, 50),
  bandwidthHz: random.uniform(250, 500),
});

const drawProgram =
  (program: NoiseOptions['program']): Condition =>
  (random, programToneHz) => ({
    noise: { program, programToneHz, snrDb: random.uniform(-6, 30) },
  });

export const CONDITIONS = {
  clean: () => ({}),
  'any-symbol': (random) => ({
    textKind: 'symbols',
    wpm: random.logUniform(8, 45),
  }),
  'no-lead-in': (random) => ({
    wpm: random.logUniform(5, 40),
    leadMs: 0,
    tailMs: 0,
    snrDb: undefined,
    maxDurationMs: 3000,
  }),
  'letter-drill': (random) => ({
    textKind: 'drill',
    wpm: random.uniform(12, 25),
    farnsworthWpm: random.uniform(6, 12),
    maxDurationMs: 15_000,
  }),
  'very-slow': (random) => ({ wpm: random.uniform(3, 5), snrDb: 10 }),
  slow: (random) => ({ wpm: random.uniform(5, 10), snrDb: 10 }),
  fast: (random) => ({ wpm: random.uniform(35, 50), snrDb: 10 }),
  'very-fast': (random) => ({
    textKind: 'groups',
    wpm: random.uniform(50, 100),
    weightUnits: random.uniform(-0.3, 0.05),
    snrDb: random.uniform(8, 30),
    maxDurationMs: 4000,
  }),
  'farnsworth-groups': (random) => ({
    textKind: 'groups',
    wpm: random.uniform(15, 35),
    farnsworthWpm: random.uniform(5, 14),
  }),
  farnsworth: (random) => ({
    wpm: random.uniform(15, 25),
    farnsworthWpm: random.uniform(6, 12),
    snrDb: 10,
  }),
  'noise-0db': () => ({ snrDb: 0 }),
  'noise-minus-6db': () => ({ snrDb: -6 }),
  'noise-minus-9db': () => ({ snrDb: -9 }),
  'noise-minus-12db': (random) => ({ wpm: random.uniform(16, 24), snrDb: -12 }),
  'noise-minus-14db': (random) => ({ wpm: random.uniform(14, 34), snrDb: -14 }),
  'short-minus-12db': () => ({ snrDb: -12, maxDurationMs: 3500 }),
  'straight-key-minus-12db': (random) => ({
    key: random.pick(['straight', 'paddle'] as const),
    wpm: random.uniform(14, 22),
    snrDb: -12,
  }),
  'hand-key-minus-14db': (random) => ({
    key: 'paddle',
    wpm: random.uniform(18, 32),
    fading: { rateHz: 0.2, steadyFraction: 0.92 },
    snrDb: -14,
  }),
  'drift-minus-12db': (random) => ({
    driftHzPerS: random.uniform(-3.5, 3.5),
    snrDb: -12,
    maxDurationMs: 10_000,
  }),
  'fading-minus-10db': (random) => ({
    fading: { ...drawFading(random), steadyFraction: 0.85 },
    snrDb: -10,
  }),
  'static-minus-12db': (random) => ({
    staticCrashesPerS: random.uniform(0.5, 2),
    snrDb: -12,
  }),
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
  'erratic-key': (random) => ({
    key: 'erratic',
    textKind: random.pick(['letters', 'conversation'] as const),
    wpm: random.logUniform(8, 40),
    snrDb: 10,
  }),
  whistled: (random) => ({
    key: 'straight',
    wpm: random.uniform(7, 14),
    phase: 'random',
    toneJitterHz: random.uniform(3, 16),
    levelJitterDb: 2.5,
    rampMs: 25,
    snrDb: 20,
  }),
  'noise-suppression': (random) => ({
    decayMs: random.logUniform(100, 400),
    gateLevelDb: -25,
    snrDb: 25,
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
  'weak-reply-same-tone': (random, toneHz) => ({
    partner: {
      wpm: drawWpm(random),
      toneHz: toneHz + random.uniform(-10, 10),
      levelDb: random.uniform(-30, -10),
    },
    snrDb: 30,
    maxDurationMs: 12_000,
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
  'ringing-filter': (random, toneHz) => ({
    filter: { centerHz: toneHz, bandwidthHz: random.uniform(50, 100) },
    agcDecayMs: random.logUniform(100, 1000),
    snrDb: random.uniform(-6, 10),
    leadMs: 4000,
    tailMs: 4000,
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
  'no-signal-struck-notes': drawProgram('struck-notes'),
  'no-signal-birdsong': drawProgram('birdsong'),
  'no-signal-rtty': drawProgram('rtty'),
  'no-signal-fsk': drawProgram('fsk'),
  'no-signal-mfsk': drawProgram('mfsk'),
  'no-signal-psk': drawProgram('psk'),
  'no-signal-arq': drawProgram('arq'),
  'no-signal-on-off-data': drawProgram('on-off-data'),
  'no-signal-pulse-width-data': drawProgram('pulse-width-data'),
  'no-signal-time-pips': drawProgram('time-pips'),
  'no-signal-periodic-beeps': drawProgram('periodic-beeps'),
} satisfies Record<string, Condition>;
