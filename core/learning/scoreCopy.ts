import { splitSymbols } from '@/core/morse/alphabet';
import {
  normalizeMessage,
  PROSIGN_ALIASES,
} from '@/core/morse/normalizeMessage';
import {
  alignSymbols,
  isMatch,
  type SymbolPair,
} from '@/core/text/alignSymbols';

import type { Score } from './course';
import type { Answer } from './skills';

export interface CopyScore extends Score {
  /** The columns of each word of the text. */
  words: SymbolPair[][];
  errorCount: number;
}

/**
 * Aligns `answer` with `text`, so that each missed, wrong or extra symbol is
 * one error. Spaces and case do not count.
 */
export function scoreCopy(text: string, answer: string): CopyScore {
  const textWords = text.split(' ');
  const symbols = textWords.flatMap(splitSymbols);
  const pairs = alignSymbols(symbols, parseAnswer(answer, textWords));
  const errorCount = pairs.filter((pair) => !isMatch(pair)).length;
  return {
    words: groupByWord(pairs, textWords),
    errorCount,
    correctCount: Math.max(0, symbols.length - errorCount),
    totalCount: symbols.length,
  };
}

export function listAnswers({ words }: CopyScore): Answer[] {
  return words
    .flat()
    .flatMap(({ symbol, chosenSymbol }) =>
      symbol === null ? [] : [{ symbol, chosenSymbol, responseMs: null }],
    );
}

/** A prosign of the text may be typed by any of its names, with or without brackets. */
function parseAnswer(answer: string, textWords: string[]): string[] {
  const resolveAlias = (symbol: string) => PROSIGN_ALIASES[symbol] ?? symbol;
  return normalizeMessage(answer)
    .text.split(' ')
    .flatMap((word) => {
      const prosign = resolveAlias(`<${word}>`);
      return textWords.includes(prosign) ? [prosign] : splitSymbols(word);
    })
    .map(resolveAlias);
}

/** An extra symbol between two words goes to the first. */
function groupByWord(pairs: SymbolPair[], textWords: string[]): SymbolPair[][] {
  const wordIndices = textWords.flatMap((word, index) =>
    splitSymbols(word).map(() => index),
  );
  const words = textWords.map((): SymbolPair[] => []);
  let symbolIndex = -1;
  for (const pair of pairs) {
    symbolIndex += pair.symbol === null ? 0 : 1;
    words[wordIndices[symbolIndex] ?? 0].push(pair);
  }
  return words;
}
