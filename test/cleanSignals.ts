import fc from 'fast-check';

import { MORSE_PATTERNS } from '@/core/morse/alphabet';

const SYMBOLS = Object.keys(MORSE_PATTERNS);

const createLogRange = (min, max) =>
  fc
    .integer({ min: 0, max: 100 })
    .map((percent) => min * (max / min) ** (percent / 100));

/**
 * Timing tells the speed only from a character with both dits and dahs, and word
 * gaps from Farnsworth spacing only beside a character gap.
 */
const isUnambiguous = (words) =>
  words.flat().some((symbol) => /\.-|-\./.test(MORSE_PATTERNS[symbol])) &&
  (words.length === 1 || words.some((word) => word.length > 1));

const text = fc
  .array(
    fc.array(fc.constantFrom(...SYMBOLS), { minLength: 1, maxLength: 4 }),
    { minLength: 1, maxLength: 3 },
  )
  .filter(isUnambiguous)
  .map((words) => words.map((word) => word.join('')).join(' '));

/** Options of `simulateSignal`: any text, sent cleanly at any tone and speed in range. */
export const cleanSignalOptions = fc.record({
  text,
  wpm: createLogRange(3, 100),
  toneHz: createLogRange(200, 3600),
  phase: fc.constantFrom('continuous', 'restarting'),
  leadMs: fc.constantFrom(0, 300, 2000),
  tailMs: fc.constantFrom(0, 300, 2000),
  snrDb: fc.constantFrom(undefined, 20, 30),
  seed: fc.nat(),
});
