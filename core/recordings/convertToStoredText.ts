import { decodePattern } from '@/core/morse/alphabet';
import { CYRILLIC_SYMBOLS } from '@/core/morse/alphabets/cyrillic';
import { WABUN_SYMBOLS } from '@/core/morse/alphabets/wabun';

const STORED_SYMBOLS = new Map([
  // Operators write the digit zero with a slash.
  ['Ø', '0'],
  ...[CYRILLIC_SYMBOLS, WABUN_SYMBOLS]
    .flatMap((symbols) => Object.entries(symbols))
    .map(([pattern, symbol]) => [symbol, decodePattern(pattern)] as const),
]);

/** Returns upper-case `text`, of any alphabet, as a transcript stores it: in Latin. */
export function convertToStoredText(text: string): string {
  return text
    .replace(/[\u30a0-\u30ff]/g, splitVoicedKana)
    .replace(/[^ -~]/g, (symbol) => STORED_SYMBOLS.get(symbol) ?? symbol);
}

function splitVoicedKana(kana: string): string {
  return kana.normalize('NFD').replace('\u3099', '゛').replace('\u309a', '゜');
}
