import type { DecodedCharacter } from '@/core/decoder/types';
import { isUncertain } from '@/core/transcript/confidence';
import { getWordText } from '@/core/transcript/text';

import { findEntry } from './glossary';
import type { GlossaryTerm } from './types';

export interface WordSegment {
  characters: DecodedCharacter[];
  term: GlossaryTerm | null;
}

const TRAILING_PUNCTUATION = new Set(['.', ',', '?']);

/**
 * Splits a word at its prosigns, which are often sent without a gap, and
 * matches each segment whole against the glossary.
 */
export function splitTerms(
  characters: readonly DecodedCharacter[],
): WordSegment[] {
  const segments: DecodedCharacter[][] = [];
  characters.forEach((character, index) => {
    if (
      index === 0 ||
      isProsign(character) ||
      isProsign(characters[index - 1])
    ) {
      segments.push([]);
    }
    segments[segments.length - 1].push(character);
  });
  return segments.map((segment) => ({
    characters: segment,
    term: matchTerm(segment),
  }));
}

function isProsign({ symbol }: DecodedCharacter): boolean {
  return findEntry(symbol)?.category === 'prosign';
}

function matchTerm(characters: DecodedCharacter[]): GlossaryTerm | null {
  let tokenLength = characters.length;
  while (TRAILING_PUNCTUATION.has(characters[tokenLength - 1]?.symbol)) {
    tokenLength--;
  }
  const token = characters.slice(0, tokenLength);
  const entry = findEntry(getWordText({ characters: token }));
  if (!entry || token.some(isUncertain)) {
    return null;
  }
  const isQuestion = characters
    .slice(tokenLength)
    .some((character) => character.symbol === '?' && !isUncertain(character));
  return { entry, isQuestion };
}
