import { MORSE_PATTERNS, splitSymbols } from '@/core/morse/alphabet';
import type { Station } from '@/simulation/conditions';
import type { Random } from '@/simulation/Random';
import { generateText, TEXT_KINDS } from '@/simulation/text/generateText';
import type { Fading, KeyProfile } from '@/simulation/types';

const SYMBOLS = Object.keys(MORSE_PATTERNS);

/**
 * Traffic with its symbols shuffled. The network must not learn words: the
 * search adds the language model, with a weight that it controls.
 */
export function drawShuffledText(random: Random): string {
  const symbols = splitSymbols(
    [0, 1].map(() => generateText(random.pick(TEXT_KINDS), random)).join(' '),
  );
  const pool = symbols.filter((symbol) => symbol !== ' ');
  return symbols
    .map((symbol) =>
      symbol === ' ' ? ' ' : random.pick(random.chance(0.02) ? SYMBOLS : pool),
    )
    .join('');
}

/** Wider than the named keys of the simulation. */
function drawKeyProfile(random: Random): KeyProfile {
  const computer: KeyProfile = {
    dahUnits: [3, 3],
    characterGapUnits: [3, 3],
    // Contest programs shorten the word gap to five or six dits.
    wordGapRatio: random.chance(0.75) ? [7 / 3, 7 / 3] : [1.6, 2.4],
    ditJitter: 0,
    dahJitter: 0,
    spaceJitter: 0,
    speedJitter: random.chance(0.1) ? 0.1 : 0,
  };
  const keyerJitter = random.uniform(0, 0.04);
  const paddle: KeyProfile = {
    dahUnits: [2.8, 3.3],
    characterGapUnits: random.chance(0.5) ? [2.8, 3.2] : [2.4, 4.6],
    wordGapRatio: [1.8, 3],
    ditJitter: keyerJitter,
    dahJitter: keyerJitter,
    spaceJitter: random.uniform(0.02, 0.22),
    speedJitter: 0,
  };
  const handJitter = random.uniform(0.06, 0.24);
  const straightKey: KeyProfile = {
    ...paddle,
    dahUnits: [2.4, 4.2],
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
  return random.chance(0.45)
    ? computer
    : random.pick([paddle, paddle, paddle, straightKey, straightKey, bug]);
}

function drawFading(random: Random): Fading | undefined {
  if (random.chance(0.55)) return undefined;
  return {
    rateHz: random.chance(0.65)
      ? random.logUniform(0.1, 2)
      : random.logUniform(2, 25),
    steadyFraction: random.chance(0.5) ? 0 : random.uniform(0, 0.9),
  };
}

export function drawStation(toneHz: number, random: Random): Station {
  const wpm = random.chance(0.7)
    ? random.uniform(14, 34)
    : random.pick([random.logUniform(4.5, 15), random.uniform(30, 54)]);
  const isFarnsworth = wpm > 12 && wpm < 30 && random.chance(0.1);
  return {
    toneHz,
    wpm,
    key: drawKeyProfile(random),
    weightUnits: random.chance(0.4) ? random.uniform(-0.3, 0.35) : 0,
    farnsworthWpm: isFarnsworth ? random.uniform(5, 0.85 * wpm) : wpm,
    phase: random.chance(0.15) ? 'restarting' : 'continuous',
    fading: drawFading(random),
    driftHzPerS: random.chance(0.15) ? random.gaussian() * 1.2 : 0,
    chirpHz: random.chance(0.1) ? random.gaussian() * 25 : 0,
    rampMs: random.uniform(2, 10),
  };
}
