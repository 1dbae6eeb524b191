import { MORSE_PATTERNS, splitSymbols } from '@/core/morse/alphabet';
import {
  PROSIGN_ALIASES,
  replaceTypography,
} from '@/core/morse/normalizeMessage';

import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  WORD_GAP,
  type IntervalKind,
} from './intervalKinds';

/** Other spellings of a pattern, with the symbol that MORSE_PATTERNS has. */
const SYMBOL_ALIASES: Readonly<Record<string, string>> = {
  ...PROSIGN_ALIASES,
  '(': '<KN>',
  '&': '<AS>',
  '×': 'X',
  À: 'Å',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

export interface Prompt {
  /** Without spaces. */
  symbols: string[];
  /** The marks and the gaps between them. */
  kinds: IntervalKind[];
  /** For each interval, its symbol. A space belongs to the symbol before it. */
  symbolIndices: number[];
}

export function parsePrompt(text: string): Prompt {
  const prompt: Prompt = { symbols: [], kinds: [], symbolIndices: [] };
  for (const word of replaceTypography(text).split(' ')) {
    splitSymbols(word).forEach((symbol, index, { length }) =>
      appendSymbol(
        prompt,
        SYMBOL_ALIASES[symbol] ?? symbol,
        index === length - 1 ? WORD_GAP : CHARACTER_GAP,
      ),
    );
  }
  if (prompt.symbols.length === 0) {
    throw new RangeError('text must hold at least one symbol');
  }
  prompt.kinds.pop();
  prompt.symbolIndices.pop();
  return prompt;
}

export function parsePattern(pattern: string): IntervalKind[] {
  return [...pattern].map((element) => (element === '-' ? DAH : DIT));
}

function appendSymbol(
  { symbols, kinds, symbolIndices }: Prompt,
  symbol: string,
  spaceKind: IntervalKind,
): void {
  const pattern = MORSE_PATTERNS[symbol];
  if (pattern === undefined) {
    throw new RangeError(`text contains "${symbol}", which has no pattern`);
  }
  parsePattern(pattern).forEach((markKind, index) => {
    const gapKind = index === pattern.length - 1 ? spaceKind : ELEMENT_GAP;
    kinds.push(markKind, gapKind);
    symbolIndices.push(symbols.length, symbols.length);
  });
  symbols.push(symbol);
}
