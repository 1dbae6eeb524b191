import { findEntry } from '@/core/glossary/glossary';
import type { Alphabet } from '@/core/settings/settings';
import { isUncertain } from '@/core/transcript/confidence';
import { getWordText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';

import { getShownCharacters, isCallsignOrReport } from './presentWord';

/** A screen reader skips punctuation by default. */
const SYMBOL_NAMES: Record<string, string> = {
  '/': 'stroke',
  '?': 'question mark',
  '*': 'unknown',
  '=': 'break',
  '+': 'A R',
};

/** Returns `text` so that a screen reader speaks each character. */
export function spellText(text: string): string {
  return [...text.replace(/[<>]/g, '')]
    .map((character) => SYMBOL_NAMES[character] ?? character)
    .join(' ');
}

/**
 * Returns `words` for a screen reader. Call signs, reports, Q-codes, prosigns
 * and damaged words are spelled; lower case makes it pronounce the rest.
 */
export function getSpokenText(
  words: readonly TranscriptWord[],
  alphabet: Alphabet,
): string {
  return words.map((word) => getSpokenWord(word, alphabet)).join(' ');
}

function getSpokenWord(word: TranscriptWord, alphabet: Alphabet): string {
  const characters = getShownCharacters(word, alphabet).map((character) =>
    isUncertain(character) ? { ...character, symbol: '*' } : character,
  );
  const text = getWordText({ characters });
  const isSpelled =
    isCallsignOrReport(characters) ||
    findEntry(text.replace(/\?$/, ''))?.category === 'qCode' ||
    /[*=+<]|^\?/.test(text);
  return isSpelled ? `${spellText(text)},` : text.toLowerCase();
}
