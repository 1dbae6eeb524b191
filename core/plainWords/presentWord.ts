import { isCallsign } from '@/core/callsign/classifyToken';
import type { DecodedCharacter } from '@/core/decoder/types';
import { transliterate } from '@/core/morse/alphabets/transliterate';
import type { Alphabet } from '@/core/settings/settings';
import { getDisplayedText, getWordText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';

import { hasReportForm } from './tokenRoles';

type WordContent = Pick<TranscriptWord, 'characters' | 'direction'>;

/** Call signs, reports and our own text are Latin in every alphabet. */
export function getShownCharacters(
  word: WordContent,
  alphabet: Alphabet,
): DecodedCharacter[] {
  const isLatin =
    alphabet === 'latin' ||
    word.direction === 'tx' ||
    isCallsignOrReport(word.characters);
  return isLatin ? word.characters : transliterate(word.characters, alphabet);
}

/** Returns `words` on one line, as they are drawn in `alphabet`. */
export function getShownText(
  words: readonly WordContent[],
  alphabet: Alphabet,
): string {
  return getDisplayedText(
    words.map((word) => ({ characters: getShownCharacters(word, alphabet) })),
  );
}

export function isCallsignOrReport(characters: DecodedCharacter[]): boolean {
  const token = getWordText({ characters }).replace(/[.,?]+$/, '');
  return isCallsign(token) || hasReportForm(token);
}
