import { MORSE_PATTERNS } from './alphabet';

/** The prosigns that Send accepts. Most overs end with one of them. */
export const SENDABLE_PROSIGNS = ['<KN>', '<SK>'];

/** Soft hyphen, zero-width and direction marks, variation selectors, BOM. */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u2060\uFEFF]|[\uFE00-\uFE0F]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;
/** The ellipsis, and the full-width ASCII of East Asian keyboards. */
const COMPATIBILITY_FORMS = /[\u2026\uFF01-\uFF5E]/g;
/** Operators write a zero as Ø. */
const SLASHED_ZEROS = /[Øø]/g;
const PROSIGN_OR_CHARACTER = /<[A-Za-z]{2,3}>|[^]/gu;

export interface NormalizedMessage {
  text: string;
  /** Each character or prosign that was left out, once, as it was typed. */
  rejectedSymbols: string[];
}

function replaceTypography(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replace(COMPATIBILITY_FORMS, (form) => form.normalize('NFKC'))
    .replace(SLASHED_ZEROS, '0')
    .replace(/\s+/g, ' ');
}

function isSendable(symbol: string): boolean {
  return symbol.length === 1
    ? symbol === ' ' || symbol in MORSE_PATTERNS
    : SENDABLE_PROSIGNS.includes(symbol);
}

/** Converts typed or pasted text to the upper-case symbols that Send accepts. */
export function normalizeMessage(input: string): NormalizedMessage {
  const typedSymbols = replaceTypography(input).match(PROSIGN_OR_CHARACTER);
  const rejectedSymbols = new Set<string>();
  let text = '';
  for (const typedSymbol of typedSymbols ?? []) {
    const symbol = typedSymbol.toUpperCase();
    if (isSendable(symbol)) {
      text += symbol;
    } else {
      rejectedSymbols.add(typedSymbol);
    }
  }
  return { text, rejectedSymbols: [...rejectedSymbols] };
}
