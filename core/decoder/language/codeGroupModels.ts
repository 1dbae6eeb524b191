import { computeSum } from '@/core/dsp/statistics';
import {
  ERROR_SIGN,
  MORSE_PATTERNS,
  SENDABLE_CHARACTERS,
  UNKNOWN_SYMBOL,
} from '@/core/morse/alphabet';
import type { Alphabet } from '@/core/settings/settings';

import { createLexicon } from './createLexicon';
import { PrefixNode } from './PrefixNode';
import { SYMBOLS, WORD_END } from './symbols';

/** Odds that a word ends after 0, 1, 2... symbols. Code groups mostly have five. */
const CODE_GROUP_END_ODDS = [0, 0.05, 0.08, 0.1, 0.15, 1.5, 0.4];
const FOREIGN_WORD_END_ODDS = [0, 0.15, 0.2, 0.25];

/** Weights relative to a letter or digit. */
const COMMON_PUNCTUATION_WEIGHT = 0.4;
const RARE_SYMBOL_WEIGHT = 0.08;
const ACCENTED_LETTER_WEIGHT = 0.02;
/** Wabun has about this many kana whose patterns have no Latin symbol. */
const WABUN_UNKNOWN_WEIGHT = 10;

/** Every pattern of up to this many elements is a letter or a digit. */
const MAX_CYRILLIC_ELEMENTS = 4;
const MAX_WABUN_ELEMENTS = 5;
/** The Latin symbols of Э and Ъ. */
const LONG_CYRILLIC_SYMBOLS = ['É', 'Ñ'];

function getLatinWeight(symbol: string): number {
  if (/^[A-Z\d]$/.test(symbol) || symbol === ERROR_SIGN) return 1;
  if (SENDABLE_CHARACTERS.includes(symbol)) return COMMON_PUNCTUATION_WEIGHT;
  return /^[!-~]/.test(symbol) ? RARE_SYMBOL_WEIGHT : ACCENTED_LETTER_WEIGHT;
}

function getCyrillicWeight(symbol: string): number {
  const isLetter =
    MORSE_PATTERNS[symbol]?.length <= MAX_CYRILLIC_ELEMENTS ||
    LONG_CYRILLIC_SYMBOLS.includes(symbol);
  return isLetter ? 1 : getLatinWeight(symbol);
}

function getWabunWeight(symbol: string): number {
  if (symbol === UNKNOWN_SYMBOL) return WABUN_UNKNOWN_WEIGHT;
  return MORSE_PATTERNS[symbol].length <= MAX_WABUN_ELEMENTS
    ? 1
    : getLatinWeight(symbol);
}

/** The last of `endOdds` holds for all longer words. */
function createCodeGroupModel(
  getWeight: (symbol: string) => number,
  [odds, ...laterOdds]: readonly number[],
): PrefixNode {
  const weights = SYMBOLS.map((symbol, index) =>
    index === WORD_END ? 0 : getWeight(symbol),
  );
  weights[WORD_END] = odds * computeSum(weights);
  const child =
    laterOdds.length > 0 ? createCodeGroupModel(getWeight, laterOdds) : null;
  const node: PrefixNode = new PrefixNode(
    SYMBOLS.map((_, index) => index),
    weights,
    () => child ?? node,
  );
  return node;
}

/** For each alphabet, a source of independent symbols that can produce any word. */
export const CODE_GROUP_MODELS: Record<Alphabet, PrefixNode> = {
  latin: createCodeGroupModel(getLatinWeight, CODE_GROUP_END_ODDS),
  cyrillic: createCodeGroupModel(getCyrillicWeight, FOREIGN_WORD_END_ODDS),
  wabun: createCodeGroupModel(getWabunWeight, FOREIGN_WORD_END_ODDS),
};

/** Words of one symbol, as in a drill. */
export const SINGLE_SYMBOL_MODEL = createLexicon(
  SYMBOLS.filter((_, index) => index !== WORD_END).map((symbol) => [
    symbol,
    getLatinWeight(symbol),
  ]),
);
