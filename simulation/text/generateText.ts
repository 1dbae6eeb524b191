import { DIGITS, LETTERS, MORSE_PATTERNS } from '@/core/morse/alphabet';
import type { Random } from '@/simulation/Random';

import { drawCharacters } from './characters';
import { expandRule } from './expandRule';

export const TEXT_KINDS = [
  'calling',
  'contest',
  'conversation',
  'english',
  'groups',
] as const;

export type TextKind = (typeof TEXT_KINDS)[number] | keyof typeof RANDOM_TEXTS;

const GROUP_LENGTH = 5;
const GROUP_COUNT = 10;
const ALPHANUMERICS = [...LETTERS, ...DIGITS];
const GROUP_ALPHABETS = [
  LETTERS,
  ALPHANUMERICS,
  ALPHANUMERICS,
  [...ALPHANUMERICS, ...'.,?/='],
];

const MAX_RANDOM_WORD_LENGTH = 7;

function drawWords(
  symbols: readonly string[],
  drawLength: () => number,
  random: Random,
): string {
  return Array.from({ length: GROUP_COUNT }, () =>
    drawCharacters(symbols, drawLength(), random),
  ).join(' ');
}

const drawUnequalWords = (symbols: readonly string[], random: Random) =>
  drawWords(symbols, () => random.integer(1, MAX_RANDOM_WORD_LENGTH), random);

/** Texts that no language model can predict. */
const RANDOM_TEXTS = {
  groups: (random: Random) =>
    drawWords(random.pick(GROUP_ALPHABETS), () => GROUP_LENGTH, random),
  drill: (random: Random) => drawWords(ALPHANUMERICS, () => 1, random),
  letters: (random: Random) => drawUnequalWords(LETTERS, random),
  symbols: (random: Random) =>
    drawUnequalWords(Object.keys(MORSE_PATTERNS), random),
};

const isRandomKind = (kind: TextKind): kind is keyof typeof RANDOM_TEXTS =>
  kind in RANDOM_TEXTS;

/** Generates one over: upper case, words separated by single spaces. */
export function generateText(kind: TextKind, random: Random): string {
  return isRandomKind(kind)
    ? RANDOM_TEXTS[kind](random)
    : expandRule(kind, random);
}
