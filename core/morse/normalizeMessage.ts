import { normalizeTypedText } from '@/core/text/normalizeTypedText';

import { MORSE_PATTERNS, SENDABLE_CHARACTERS, splitSymbols } from './alphabet';

/** Other names of a prosign, with the symbol that has its pattern. */
export const PROSIGN_ALIASES: Readonly<Record<string, string>> = {
  '<AR>': '+',
  '<BT>': '=',
  '<CT>': '<KA>',
  '<VA>': '<SK>',
  '<VE>': '<SN>',
};

export const SENDABLE_PROSIGNS = Object.keys({
  ...MORSE_PATTERNS,
  ...PROSIGN_ALIASES,
}).filter((symbol) => symbol.startsWith('<'));

const SENDABLE_SYMBOLS = new Set([
  ' ',
  ...SENDABLE_CHARACTERS,
  ...SENDABLE_PROSIGNS,
]);

/** Soft hyphens and emoji variation selectors, which have no glyph to name. */
const FORMATTING_CHARACTERS = /\u00AD|\uFE0F/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;
const FRACTION_SLASHES = /[\u2044\u2215]/g;
/** Operators write a zero as Ø. */
const SLASHED_ZEROS = /[Ø∅]/g;

export interface NormalizedMessage {
  text: string;
  /** Each character or prosign that was left out, once. */
  rejectedSymbols: string[];
}

/** Upper-cases `text`, with dashes, slashes, zeros and spaces in ASCII. */
export function replaceTypography(text: string): string {
  return text
    .normalize('NFC')
    .replace(FORMATTING_CHARACTERS, '')
    .replace(/\S+/g, normalizeTypedText)
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replace(FRACTION_SLASHES, '/')
    .replace(SLASHED_ZEROS, '0')
    .replace(/\s+/g, ' ');
}

function isSendable(symbol: string): boolean {
  return SENDABLE_SYMBOLS.has(symbol);
}

/** Converts typed or pasted text to the upper-case symbols that Send accepts. */
export function normalizeMessage(input: string): NormalizedMessage {
  const symbols = splitSymbols(replaceTypography(input));
  return {
    text: symbols.filter(isSendable).join(''),
    rejectedSymbols: [...new Set(symbols)].filter(
      (symbol) => !isSendable(symbol),
    ),
  };
}
