import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import {
  CHARACTER_GAP_UNITS,
  DAH_UNITS,
  ELEMENT_GAP_UNITS,
} from '@/core/morse/timing';

/** Returns when each character of a word ends, in dits from the word's start. */
export function computeEndUnits(
  characters: readonly { symbol: string }[],
): number[] {
  let units = -CHARACTER_GAP_UNITS;
  return characters.map(({ symbol }) => {
    units += CHARACTER_GAP_UNITS - ELEMENT_GAP_UNITS;
    for (const element of MORSE_PATTERNS[symbol]) {
      units += ELEMENT_GAP_UNITS + (element === '.' ? 1 : DAH_UNITS);
    }
    return units;
  });
}
