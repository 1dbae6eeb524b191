import {
  createSymbolSet,
  EMPTY_SYMBOL_SET,
  getSymbolIndex,
  type SymbolSet,
} from '@/core/decoder/language/symbols';
import {
  decodePattern,
  ERROR_SIGN,
  MIN_ERROR_SIGN_DITS,
  MORSE_PATTERNS,
  UNKNOWN_SYMBOL,
} from '@/core/morse/alphabet';

/** Share of the unknown symbol's probability that each of its shortest patterns has... */
const SHORTEST_UNKNOWN_SHARE = 0.06;
const MIN_UNKNOWN_ELEMENTS = 5;
/** ...and the probability that an unknown pattern has one more element. */
const UNKNOWN_EXTENSION_PROBABILITY = 0.6;
/** Probability that an error sign has one more dit. */
const ERROR_SIGN_EXTENSION_PROBABILITY = 0.75;

/** Endless keying without a character gap must still be committed. */
export const MAX_ELEMENT_COUNT = 32;
/** Longer patterns are too many to keep. */
const MAX_CACHED_ELEMENTS = 9;

const FIXED_PATTERNS = Object.entries(MORSE_PATTERNS).filter(
  ([symbol]) => symbol !== ERROR_SIGN,
);

/**
 * The dits and dahs of a character so far. Every pattern has a node: the error
 * sign and the unknown symbol each spread their probability over many.
 */
export class CodeNode {
  /** Index in SYMBOLS of the symbol with this pattern... */
  readonly symbol: number;
  /** ...and the pattern's share of that symbol's probability. */
  readonly share: number;
  /** The symbols with one fixed pattern, which starts with this one. */
  readonly fixedSymbols: SymbolSet;
  /** Total share of the patterns that start with this one. */
  readonly unknownShare: number;
  readonly errorSignShare: number;
  private readonly children: Partial<Record<string, CodeNode>> = {};

  constructor(readonly pattern: string) {
    const symbols = FIXED_PATTERNS.filter(([, fixedPattern]) =>
      fixedPattern.startsWith(pattern),
    ).map(([symbol]) => getSymbolIndex(symbol));
    this.fixedSymbols =
      symbols.length > 0 ? createSymbolSet(symbols) : EMPTY_SYMBOL_SET;
    this.unknownShare =
      (SHORTEST_UNKNOWN_SHARE / (1 - UNKNOWN_EXTENSION_PROBABILITY)) *
      (UNKNOWN_EXTENSION_PROBABILITY / 2) **
        Math.max(0, pattern.length - MIN_UNKNOWN_ELEMENTS);
    this.errorSignShare = pattern.includes('-')
      ? 0
      : ERROR_SIGN_EXTENSION_PROBABILITY **
        Math.max(0, pattern.length - MIN_ERROR_SIGN_DITS);

    const symbol = decodePattern(pattern);
    this.symbol = getSymbolIndex(symbol);
    this.share =
      {
        [UNKNOWN_SYMBOL]:
          this.unknownShare * (1 - UNKNOWN_EXTENSION_PROBABILITY),
        [ERROR_SIGN]:
          this.errorSignShare * (1 - ERROR_SIGN_EXTENSION_PROBABILITY),
      }[symbol] ?? 1;
  }

  getChild(element: '.' | '-'): CodeNode {
    const child =
      this.children[element] ?? new CodeNode(this.pattern + element);
    if (this.pattern.length < MAX_CACHED_ELEMENTS)
      this.children[element] = child;
    return child;
  }
}

export const CODE_TREE = new CodeNode('');
