import { DIGITS, LETTERS } from '@/core/morse/alphabet';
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

export type TextKind = (typeof TEXT_KINDS)[number];

const GROUP_LENGTH = 5;
const GROUP_COUNT = 10;
const ALPHANUMERICS = [...LETTERS, ...DIGITS];
const GROUP_ALPHABETS = [
  LETTERS,
  ALPHANUMERICS,
  ALPHANUMERICS,
  [...ALPHANUMERICS, ...'.,?/='],
];

function generateCodeGroups(random: Random): string {
  const alphabet = random.pick(GROUP_ALPHABETS);
  return Array.from({ length: GROUP_COUNT }, () =>
    drawCharacters(alphabet, GROUP_LENGTH, random),
  ).join(' ');
}

/** Generates one over: upper case, words separated by single spaces. */
export function generateText(kind: TextKind, random: Random): string {
  return kind === 'groups'
    ? generateCodeGroups(random)
    : expandRule(kind, random);
}
