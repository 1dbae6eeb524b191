import {
  MORSE_PATTERNS,
  splitSymbols,
  UNKNOWN_SYMBOL,
} from '@/core/morse/alphabet';

/** The language model and the search refer to a symbol by its index here. */
export const SYMBOLS: readonly string[] = [
  ' ',
  ...Object.keys(MORSE_PATTERNS),
  UNKNOWN_SYMBOL,
];

/** Index of the space, which ends a word. */
export const WORD_END = 0;

const SYMBOL_INDICES = new Map(SYMBOLS.map((symbol, index) => [symbol, index]));

export function getSymbolIndex(symbol: string): number {
  const index = SYMBOL_INDICES.get(symbol);
  if (index === undefined) {
    throw new RangeError(`symbol "${symbol}" has no Morse pattern`);
  }
  return index;
}

/** Returns the index of the symbol at `offset` in `word`, or WORD_END past it. */
export function readSymbolAt(word: string, offset: number): number {
  if (offset >= word.length) return WORD_END;
  const isProsign = word[offset] === '<';
  return getSymbolIndex(
    isProsign ? splitSymbols(word.slice(offset))[0] : word[offset],
  );
}

/** Symbols whose total probability is needed often. */
export interface SymbolSet {
  /** Index of that probability in a node's cache. */
  readonly id: number;
  /** Whether each index of SYMBOLS is in the set. */
  readonly hasSymbol: readonly boolean[];
}

let symbolSetCount = 0;

export function createSymbolSet(symbols: readonly number[]): SymbolSet {
  return {
    id: symbolSetCount++,
    hasSymbol: SYMBOLS.map((_, index) => symbols.includes(index)),
  };
}

export const EMPTY_SYMBOL_SET = createSymbolSet([]);
