import type { Random } from '@/simulation/Random';

export function drawCharacters(
  alphabet: readonly string[],
  count: number,
  random: Random,
): string {
  return Array.from({ length: count }, () => random.pick(alphabet)).join('');
}
