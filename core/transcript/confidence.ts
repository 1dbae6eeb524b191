import type { DecodedCharacter } from '@/core/decoder/types';

import type { TranscriptWord } from './types';

export type ConfidenceShade = 'certain' | 'likely' | 'doubtful' | 'uncertain';

/** Characters below this posterior probability are mostly wrong. */
export const MIN_READABLE_CONFIDENCE = 0.4;
/** The eye tells only a few shades apart, so the rest has three. */
const MIN_LIKELY_CONFIDENCE = 0.65;
const MIN_CERTAIN_CONFIDENCE = 0.9;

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

function getAppearanceKey({ characters, isOverStart }: TranscriptWord): string {
  const symbols = characters.map(getDisplayedSymbol);
  return [isOverStart, ...symbols, ...characters.map(getShade)].join();
}
