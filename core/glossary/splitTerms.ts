import type { DecodedCharacter } from '@/core/decoder/types';
import { isUncertain } from '@/core/transcript/confidence';
import { getWordText } from '@/core/transcript/text';

import { findEntry } from './glossary';
import type { TranscriptTerm } from './types';

export interface WordSegment {
  characters: DecodedCharacter[];
  term: TranscriptTerm | null;
}

const TRAILING_PUNCTUATION = new Set(['.', ',', '?']);

/** True if `characters` are a question mark sent as a word of its own. */
export function isQuestionMarkWord(
  characters: readonly DecodedCharacter[] = [],
): boolean {
  return characters.length > 0 && characters.every(isQuestionMark);
}

/**
 * Splits a word at its prosigns, which are often sent without a gap, and
 * matches each segment whole against the glossary. Each unknown pattern is a
 * segment too, and the text beside it is no term.
 */
export function splitTerms(
  characters: readonly DecodedCharacter[],
  isQuestionMarkNext = false,
): WordSegment[] {
  return splitAround(characters, isProsign).flatMap((segment, index, all) =>
    segment.some(isUnknownPattern)
      ? splitAround(segment, isUnknownPattern).map(createPatternSegment)
      : {
          characters: segment,
          term: matchTerm(
            segment,
            isQuestionMarkNext && index === all.length - 1,
          ),
        },
  );
}

/** Each separator becomes a segment of its own. */
function splitAround(
  characters: readonly DecodedCharacter[],
  isSeparator: (character: DecodedCharacter) => boolean,
): DecodedCharacter[][] {
  const segments: DecodedCharacter[][] = [];
  characters.forEach((character, index) => {
    if (
      index === 0 ||
      isSeparator(character) ||
      isSeparator(characters[index - 1])
    ) {
      segments.push([]);
    }
    segments[segments.length - 1].push(character);
  });
  return segments;
}

function isProsign({ symbol }: DecodedCharacter): boolean {
  return findEntry(symbol)?.category === 'prosign';
}

function isUnknownPattern({ pattern }: DecodedCharacter): boolean {
  return pattern !== undefined;
}

function isQuestionMark(character: DecodedCharacter): boolean {
  return character.symbol === '?' && !isUncertain(character);
}

function createPatternSegment(characters: DecodedCharacter[]): WordSegment {
  const [{ pattern }] = characters;
  return { characters, term: pattern === undefined ? null : { pattern } };
}

function matchTerm(
  characters: DecodedCharacter[],
  isQuestionMarkNext: boolean,
): TranscriptTerm | null {
  let tokenLength = characters.length;
  while (TRAILING_PUNCTUATION.has(characters[tokenLength - 1]?.symbol)) {
    tokenLength--;
  }
  const token = characters.slice(0, tokenLength);
  const entry = findEntry(getWordText({ characters: token }));
  if (!entry || token.some(isUncertain)) {
    return null;
  }
  const isQuestion =
    isQuestionMarkNext || characters.slice(tokenLength).some(isQuestionMark);
  return { entry, isQuestion };
}
