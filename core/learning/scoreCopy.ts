import { splitSymbols } from '@/core/morse/alphabet';
import {
  normalizeMessage,
  PROSIGN_ALIASES,
} from '@/core/morse/normalizeMessage';

import type { Score } from './course';
import type { Answer } from './skills';

/** One column of the alignment. `symbol` is null for an extra typed symbol. */
export interface SymbolPair {
  symbol: string | null;
  chosenSymbol: string | null;
}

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

export function isMatch({ symbol, chosenSymbol }: SymbolPair): boolean {
  return symbol === chosenSymbol;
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

/** Row i, column j holds the edit distance from `symbols[i:]` to `chosen[j:]`. */
function computeDistances(symbols: string[], chosen: string[]): number[][] {
  const distances = Array.from({ length: symbols.length + 1 }, (_, row) =>
    Array.from(
      { length: chosen.length + 1 },
      (_, column) => symbols.length - row + chosen.length - column,
    ),
  );
  for (let row = symbols.length - 1; row >= 0; row--) {
    for (let column = chosen.length - 1; column >= 0; column--) {
      distances[row][column] = Math.min(
        distances[row + 1][column + 1] +
          Number(symbols[row] !== chosen[column]),
        distances[row + 1][column] + 1,
        distances[row][column + 1] + 1,
      );
    }
  }
  return distances;
}

/** Of equally good paths, takes the one that blames the fewest confusions. */
function alignSymbols(symbols: string[], chosen: string[]): SymbolPair[] {
  const distances = computeDistances(symbols, chosen);
  const pairs: SymbolPair[] = [];
  let row = 0;
  let column = 0;
  while (row < symbols.length || column < chosen.length) {
    const isEqual = symbols[row] === chosen[column];
    const nextDistance = distances[row][column] - 1;
    if (!isEqual && distances[row + 1]?.[column] === nextDistance) {
      pairs.push({ symbol: symbols[row++], chosenSymbol: null });
    } else if (!isEqual && distances[row][column + 1] === nextDistance) {
      pairs.push({ symbol: null, chosenSymbol: chosen[column++] });
    } else {
      pairs.push({ symbol: symbols[row++], chosenSymbol: chosen[column++] });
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
