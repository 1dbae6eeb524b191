import { findEntry } from '@/core/glossary/glossary';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import { ALPHABET_SYMBOLS } from '@/core/morse/alphabets/transliterate';
import type { Alphabet } from '@/core/settings/settings';

import { getSymbolName } from './symbolNames';

export type ChartPage = 'letters' | 'digits' | 'punctuation' | 'prosigns';

export interface ChartEntry {
  symbol: string;
  pattern: string;
  meaning?: string;
}

/** The letters begin with those of `alphabet`, if it is not Latin. */
export function listChartEntries(
  page: ChartPage,
  alphabet: Alphabet,
): ChartEntry[] {
  const ownSymbols = page === 'letters' ? ALPHABET_SYMBOLS[alphabet] : {};
  return [
    ...Object.entries(ownSymbols).map(([pattern, symbol]) => ({
      symbol,
      pattern,
    })),
    ...Object.entries(MORSE_PATTERNS)
      .filter(([symbol]) => getPage(symbol) === page)
      .map(([symbol, pattern]) => ({
        symbol,
        pattern,
        meaning: getMeaning(symbol, page),
      })),
  ];
}

function getPage(symbol: string): ChartPage {
  if (symbol.startsWith('<')) {
    return 'prosigns';
  }
  if (/\d/.test(symbol)) {
    return 'digits';
  }
  return symbol === symbol.toLowerCase() ? 'punctuation' : 'letters';
}

function getMeaning(symbol: string, page: ChartPage): string | undefined {
  if (page === 'punctuation') {
    return getSymbolName(symbol);
  }
  return page === 'prosigns' ? findEntry(symbol)?.meaning : undefined;
}
