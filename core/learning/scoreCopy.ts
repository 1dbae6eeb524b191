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
  const pairs = alignAnswer(symbols, answer);
  const errorCount = countErrors(pairs);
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

function countErrors(pairs: SymbolPair[]): number {
  return pairs.filter((pair) => !isMatch(pair)).length;
}

function resolveAlias(symbol: string): string {
  return PROSIGN_ALIASES[symbol] ?? symbol;
}

/** Two letters count as the prosign that they name wherever that saves errors. */
function alignAnswer(symbols: string[], answer: string): SymbolPair[] {
  const typedText = normalizeMessage(answer).text.replaceAll(' ', '');
  let typedSymbols = splitSymbols(typedText).map(resolveAlias);
  let pairs = alignSymbols(symbols, typedSymbols);
  for (let index = 0; index < typedSymbols.length - 1; index++) {
    const prosign = resolveAlias(
      `<${typedSymbols[index]}${typedSymbols[index + 1]}>`,
    );
    if (!symbols.includes(prosign)) continue;
    const mergedSymbols = [...typedSymbols];
    mergedSymbols.splice(index, 2, prosign);
    const mergedPairs = alignSymbols(symbols, mergedSymbols);
    if (countErrors(mergedPairs) < countErrors(pairs)) {
      typedSymbols = mergedSymbols;
      pairs = mergedPairs;
    }
  }
  return pairs;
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
