import { LanguageState } from '@/core/decoder/language/LanguageState';
import { getSymbolIndex } from '@/core/decoder/language/symbols';
import {
  DAH,
  DIT,
  ELEMENT_GAP,
  WORD_GAP,
} from '@/core/decoder/search/segmentKinds';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';

import type { SearchWeights } from './weights';

export const SYMBOLS_BY_PATTERN = new Map(
  Object.entries(MORSE_PATTERNS).map(([symbol, pattern]) => [pattern, symbol]),
);

/** Score of dropping a pattern that is no symbol: a sender's slip. */
const UNKNOWN_PATTERN_LOG_WEIGHT = -10;

/** The language model's predictions after some text, computed once. */
class Context {
  private symbolProbabilities?: ArrayLike<number>;
  private language?: LanguageState;
  private lastSuccessor?: Context;

  /** Most contexts are pruned unused, so `createLanguage` runs on demand. */
  constructor(
    private readonly createLanguage: () => LanguageState,
    /** The symbols of the current word. */
    readonly word = '',
  ) {}

  getSymbolProbability(symbol: string): number {
    this.symbolProbabilities ??= this.getLanguage().predictSymbols();
    return this.symbolProbabilities[getSymbolIndex(symbol)];
  }

  getEndProbability(): number {
    return this.getLanguage().getEndProbability();
  }

  appendSymbol(symbol: string): Context {
    // A symbol is followed by a character gap and then by a word gap.
    const word = this.word + symbol;
    if (this.lastSuccessor?.word !== word) {
      const language = this.getLanguage();
      this.lastSuccessor = new Context(
        () => language.appendSymbol(getSymbolIndex(symbol)),
        word,
      );
    }
    return this.lastSuccessor;
  }

  endWord(): Context {
    if (this.word === '') return this;
    const language = this.getLanguage();
    return new Context(() => language.endWord());
  }

  private getLanguage(): LanguageState {
    return (this.language ??= this.createLanguage());
  }
}

/** A sequence of marks and gaps, whatever their timing. */
export interface Prefix {
  /** The key state at the end of the sequence. */
  state: number;
  /** The elements of the unfinished symbol. */
  pattern: string;
  context: Context;
  /** The symbol that the last gap completed. */
  symbol?: string;
  /** The language model's score for the last mark or gap. */
  logWeight: number;
}

export function createEmptyPrefix(): Prefix {
  const context = new Context(() => new LanguageState());
  return { state: WORD_GAP, pattern: '', context, logWeight: 0 };
}

/** Appends a mark or gap of the kind `state` to `prefix`. */
export function extendPrefix(
  { pattern, context }: Prefix,
  state: number,
  weights: SearchWeights,
): Prefix {
  if (state === ELEMENT_GAP) return { state, pattern, context, logWeight: 0 };
  if (state === DIT || state === DAH) {
    const element = state === DIT ? '.' : '-';
    return { state, pattern: pattern + element, context, logWeight: 0 };
  }

  const endsWord = state === WORD_GAP;
  const symbol = SYMBOLS_BY_PATTERN.get(pattern);
  const next = symbol ? context.appendSymbol(symbol) : context;
  let logWeight = UNKNOWN_PATTERN_LOG_WEIGHT;
  if (symbol) {
    const endProbability = next.getEndProbability();
    logWeight =
      weights.symbol * Math.log(context.getSymbolProbability(symbol)) +
      weights.boundary *
        Math.log(endsWord ? endProbability : 1 - endProbability) +
      weights.elementBonus * pattern.length +
      weights.symbolBonus +
      (endsWord ? weights.wordBonus : 0);
  }
  return {
    state,
    pattern: '',
    context: endsWord ? next.endWord() : next,
    symbol,
    logWeight,
  };
}
