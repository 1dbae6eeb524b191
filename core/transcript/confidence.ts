import type { DecodedCharacter } from '@/core/decoder/types';

import type { TranscriptWord } from './types';

export type ConfidenceShade = 'certain' | 'likely' | 'doubtful' | 'uncertain';

/** Characters below this posterior probability are mostly wrong. */
export const MIN_READABLE_CONFIDENCE = 0.4;
/** The eye tells only a few shades apart, so the rest has three. */
const MIN_LIKELY_CONFIDENCE = 0.65;
const MIN_CERTAIN_CONFIDENCE = 0.9;

/** The characters of a cut word are readable, but drawn as doubtful. */
const CUT_WORD_CONFIDENCE = 0.5;
const CUT_CHARACTER_CONFIDENCE = 0.3;

/** An uncertain character is stored as its best guess and drawn as a dimmed "?". */
export function isUncertain(character: DecodedCharacter): boolean {
  return character.confidence < MIN_READABLE_CONFIDENCE;
}

export function getDisplayedSymbol(character: DecodedCharacter): string {
  return isUncertain(character) ? '?' : character.symbol;
}

export function getShade(character: DecodedCharacter): ConfidenceShade {
  if (character.confidence >= MIN_CERTAIN_CONFIDENCE) {
    return 'certain';
  }
  if (character.confidence >= MIN_LIKELY_CONFIDENCE) {
    return 'likely';
  }
  return isUncertain(character) ? 'uncertain' : 'doubtful';
}

/** `isLastCharacterCut` is true if that character may lack elements. */
export function markAsCut(
  word: TranscriptWord,
  isLastCharacterCut: boolean,
): TranscriptWord {
  const cutIndex = isLastCharacterCut ? word.characters.length - 1 : -1;
  const characters = word.characters.map((character, index) => ({
    ...character,
    confidence: Math.min(
      character.confidence,
      index === cutIndex ? CUT_CHARACTER_CONFIDENCE : CUT_WORD_CONFIDENCE,
    ),
  }));
  return { ...word, characters, isCut: true };
}

/** True if replacing `first` with `second` would change nothing on the screen. */
export function areWordsDrawnAlike(
  first: readonly TranscriptWord[],
  second: readonly TranscriptWord[],
): boolean {
  return (
    first.map(getAppearanceKey).join(' ') ===
    second.map(getAppearanceKey).join(' ')
  );
}

function getAppearanceKey(word: TranscriptWord): string {
  const { characters, isOverStart, isSelected, stationId } = word;
  const symbols = characters.map(getDisplayedSymbol);
  return [
    stationId,
    isSelected,
    isOverStart,
    ...symbols,
    ...characters.map(getShade),
  ].join();
}
