import { splitSymbols } from '@/core/morse/alphabet';

import { getDisplayedSymbol, isUncertain } from './confidence';
import type { Direction, SentText, TranscriptWord } from './types';

/** Replaces a character that was not copied clearly; no call contains it. */
export const UNCERTAIN_SYMBOL = '*';

/** Returns the best guess for each character, whatever its confidence. */
export function getWordText(word: Pick<TranscriptWord, 'characters'>): string {
  return word.characters.map((character) => character.symbol).join('');
}

/** Returns the text for parsers, in which `?` is always a question mark. */
export function getParsableText(
  word: Pick<TranscriptWord, 'characters'>,
): string {
  return word.characters
    .map((character) =>
      isUncertain(character) ? UNCERTAIN_SYMBOL : character.symbol,
    )
    .join('');
}

/** Returns `words` on one line as they are drawn: uncertain characters as "?". */
export function getDisplayedText(
  words: readonly Pick<TranscriptWord, 'characters'>[],
): string {
  return words
    .map((word) => word.characters.map(getDisplayedSymbol).join(''))
    .join(' ');
}

/** Returns the text of `words`, one over a line. */
export function formatTranscript(
  words: readonly Pick<TranscriptWord, 'characters' | 'isOverStart'>[],
): string {
  return words
    .map((word) => (word.isOverStart ? '\n' : ' ') + getWordText(word))
    .join('')
    .trimStart();
}

/** Returns the words of `text`, which has one over a line, with confidence 1. */
export function parseTranscript(
  text: string,
  direction: Direction = 'rx',
  atMs = 0,
): TranscriptWord[] {
  return text.split('\n').flatMap((overText) =>
    (overText.match(/\S+/g) ?? []).map((wordText, wordIndex) => ({
      direction,
      characters: splitSymbols(wordText).map((symbol) => ({
        symbol,
        confidence: 1,
      })),
      atMs,
      endMs: null,
      isOverStart: wordIndex === 0,
      isCut: false,
      isSelected: true,
      stationId: null,
      toneHz: null,
      wpm: null,
      snrDb: null,
    })),
  );
}

/** Every word has the start and the end of the whole transmission. */
export function createSentWords(
  { text, toneHz, wpm }: SentText,
  atMs: number,
  endMs: number,
): TranscriptWord[] {
  return parseTranscript(text, 'tx', atMs).map((word) => ({
    ...word,
    endMs,
    toneHz: toneHz ?? null,
    wpm: wpm ?? null,
  }));
}
