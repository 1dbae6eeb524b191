import type { Random } from '@/simulation/Random';

export const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
export const DIGITS = [...'0123456789'];

export function drawCharacters(
  alphabet: readonly string[],
  count: number,
  random: Random,
): string {
  return Array.from({ length: count }, () => random.pick(alphabet)).join('');
}
