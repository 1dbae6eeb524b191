import type { DecodedCharacter } from '@/core/decoder/types';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import type { Alphabet } from '@/core/settings/settings';

import { CYRILLIC_SYMBOLS } from './cyrillic';
import { WABUN_SYMBOLS } from './wabun';

/** The symbols, by pattern, in which each alphabet differs from Latin. */
export const ALPHABET_SYMBOLS: Record<
  Alphabet,
  Readonly<Record<string, string>>
> = { latin: {}, cyrillic: CYRILLIC_SYMBOLS, wabun: WABUN_SYMBOLS };

/** Wabun sends a voicing mark as a symbol of its own, after its kana. */
const COMBINING_MARKS: Record<string, string> = {
  '゛': '\u3099',
  '゜': '\u309A',
};

/** Reads the patterns of Latin or unknown `characters` in `alphabet`. */
export function transliterate(
  characters: readonly DecodedCharacter[],
  alphabet: Alphabet,
): DecodedCharacter[] {
  const result: DecodedCharacter[] = [];
  for (const character of characters) {
    const pattern = character.pattern ?? MORSE_PATTERNS[character.symbol];
    const symbol = ALPHABET_SYMBOLS[alphabet][pattern];
    appendCharacter(
      result,
      symbol ? { symbol, confidence: character.confidence } : character,
    );
  }
  return result;
}

function appendCharacter(
  characters: DecodedCharacter[],
  character: DecodedCharacter,
): void {
  const previous = characters[characters.length - 1];
  const mark = COMBINING_MARKS[character.symbol];
  const voicedKana = previous && mark && (previous.symbol + mark).normalize();
  if (voicedKana && voicedKana.length === 1) {
    characters[characters.length - 1] = {
      symbol: voicedKana,
      confidence: Math.min(previous.confidence, character.confidence),
    };
  } else {
    characters.push(character);
  }
}
