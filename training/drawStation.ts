import {
  DIGITS,
  LETTERS,
  MORSE_PATTERNS,
  splitSymbols,
} from '@/core/morse/alphabet';
import type { Station } from '@/simulation/conditions';
import type { Random } from '@/simulation/Random';
import { generateText, TEXT_KINDS } from '@/simulation/text/generateText';
import type { Fading, KeyProfile } from '@/simulation/types';

const SYMBOLS = Object.keys(MORSE_PATTERNS);
const ALPHANUMERICS = [...LETTERS, ...DIGITS];

/** Any symbol of the alphabet, or two letters that are run together. */
function drawRareSymbol(random: Random): string {
  return random.chance(0.85)
    ? random.pick(SYMBOLS)
    : `<${random.pick(LETTERS)}${random.pick(LETTERS)}>`;
}

/**
 * Traffic with its symbols shuffled. The network must not learn words: the
 * search adds the language model, with a weight that it controls.
 */
export function drawShuffledText(random: Random, isDrill = false): string {
  const symbols = splitSymbols(
    [0, 1].map(() => generateText(random.pick(TEXT_KINDS), random)).join(' '),
  );
  const pool = random.chance(0.1)
    ? ALPHANUMERICS
    : symbols.filter((symbol) => symbol !== ' ');
  const rareFraction = random.chance(0.05) ? 0.5 : 0.02;
  const drawSymbol = () =>
    random.chance(rareFraction) ? drawRareSymbol(random) : random.pick(pool);
  return symbols
    .map((symbol) => (symbol === ' ' ? ' ' : drawSymbol()))
    .join(isDrill ? ' ' : '');
}

/** Wider than the named keys of the simulation. */
function drawKeyProfile(random: Random): KeyProfile {
  const computer: KeyProfile = {
    dahUnits: [3, 3],
    characterGapUnits: [3, 3],
    // Contest programs shorten the word gap to five or six dits.
    wordGapRatio: random.chance(0.8) ? [7 / 3, 7 / 3] : [1.6, 2.4],
    ditJitter: 0,
    dahJitter: 0,
    spaceJitter: 0,
    speedJitter: random.chance(0.08) ? random.logUniform(0.01, 0.12) : 0,
  };
  const slightJitter = random.logUniform(0.015, 0.12);
  const steadyHand: KeyProfile = random.chance(0.4)
    ? { ...computer, additiveJitterUnits: 1.7 * slightJitter }
    : {
        ...computer,
        ditJitter: slightJitter,
        dahJitter: slightJitter,
        spaceJitter: slightJitter,
      };
  const keyerJitter = random.uniform(0, 0.04);
  const paddle: KeyProfile = {
    dahUnits: [2.8, 3.3],
    characterGapUnits: random.chance(0.4) ? [2.8, 3.2] : [2.2, 5],
    wordGapRatio: [1.7, 3],
    ditJitter: keyerJitter,
    dahJitter: keyerJitter,
    spaceJitter: random.uniform(0.02, 0.24),
    speedJitter: 0,
  };
  const handJitter = random.uniform(0.06, 0.25);
  const straightKey: KeyProfile = {
    ...paddle,
    dahUnits: [2.3, 4.2],
    ditJitter: handJitter,
    dahJitter: handJitter * random.uniform(0.6, 1),
    spaceJitter: handJitter * random.uniform(0.8, 1.3),
    speedJitter: random.uniform(0, 0.07),
  };
  const bug: KeyProfile = {
    ...straightKey,
    dahUnits: [3.2, 6],
    characterGapUnits: [2.8, 5],
    ditJitter: random.uniform(0.02, 0.12),
  };
  const erratic: KeyProfile = {
    ...random.pick([paddle, straightKey, straightKey, bug]),
    dahUnits: random.chance(0.7) ? [1.5, 4.5] : [4.5, 8],
    elementGapUnits: random.chance(0.85) ? [0.5, 2] : [2, 5],
    characterGapUnits: random.chance(0.4) ? [1.5, 2.6] : [2.6, 6.5],
    wordGapRatio: [1.45, 3.3],
    additiveJitterUnits: random.uniform(0, 0.12),
  };
  return random.pickWeighted([
    [30, computer],
    [14, steadyHand],
    [18, paddle],
    [14, straightKey],
    [6, bug],
    [18, erratic],
  ]);
}

function drawFading(random: Random): Fading | undefined {
  if (random.chance(0.6)) return undefined;
  return {
    rateHz: random.chance(0.75)
      ? random.logUniform(0.08, 2)
      : random.logUniform(2, 25),
    steadyFraction: random.chance(0.4) ? 0 : random.uniform(0, 0.95),
  };
}

/** The ways in which a tone differs from that of a stable transmitter. */
function drawToneSource(toneHz: number, random: Random): Partial<Station> {
  return random.pickWeighted<Partial<Station>>([
    [66, {}],
    [7, { phase: 'restarting' }],
    [5, { phase: 'random' }],
    [8, { chirpHz: random.gaussian() * random.pick([25, 25, 130]) }],
    [2, { phase: 'restarting', harmonicGains: [random.next(), random.next()] }],
    [2, { decayMs: random.logUniform(40, 600) }],
    [2, { releaseMs: random.logUniform(3, 30) }],
    [
      3,
      {
        phase: 'random',
        toneJitterHz: toneHz * random.uniform(0.003, 0.02),
        levelJitterDb: random.uniform(0, 3),
        rampMs: random.uniform(10, 30),
      },
    ],
    [
      2,
      {
        glide: {
          startMs: random.uniform(0, 8000),
          durationMs: random.logUniform(500, 5000),
          offsetHz: random.uniform(-0.15, 0.15) * Math.min(toneHz, 1000),
        },
      },
    ],
  ]);
}

export function drawWpm(random: Random): number {
  return random.pickWeighted([
    [10, random.logUniform(2.8, 14)],
    [76, random.uniform(14, 34)],
    [14, random.logUniform(34, 105)],
  ]);
}

export function drawStation(
  toneHz: number,
  wpm: number,
  random: Random,
): Station {
  const isFarnsworth = wpm > 10 && wpm < 45 && random.chance(0.1);
  return {
    toneHz,
    wpm,
    key: drawKeyProfile(random),
    weightUnits: random.chance(0.35) ? random.uniform(-0.35, 0.35) : 0,
    farnsworthWpm: isFarnsworth ? random.uniform(4.5, 0.9 * wpm) : wpm,
    fading: drawFading(random),
    driftHzPerS: random.chance(0.18)
      ? random.gaussian() * random.pick([0.3, 1.2])
      : 0,
    rampMs: Math.min(random.uniform(1, 10), 600 / wpm),
    ...drawToneSource(toneHz, random),
  };
}
