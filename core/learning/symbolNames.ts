import { splitSymbols } from '@/core/morse/alphabet';

const PUNCTUATION_NAMES: Record<string, string> = {
  '.': 'period',
  ',': 'comma',
  '?': 'question mark',
  '/': 'slash',
  '=': 'equals sign',
  '+': 'plus sign',
  '-': 'hyphen',
  ':': 'colon',
  "'": 'apostrophe',
  ')': 'closing bracket',
  '"': 'quotation mark',
  '@': 'at sign',
  '!': 'exclamation mark',
  ';': 'semicolon',
  _: 'underscore',
  $: 'dollar sign',
  '*': 'unknown character',
};

/** Returns a name that reads well in a sentence and by a screen reader. */
export function getSymbolName(symbol: string): string {
  return PUNCTUATION_NAMES[symbol] ?? symbol.replace(/<(.+)>/, 'prosign $1');
}

/** Spells `text` for a screen reader, which would read `KMU` as a word. */
export function spellText(text: string): string {
  return text
    .split(' ')
    .map((word) => splitSymbols(word).map(getSymbolName).join(', '))
    .join('; ');
}

/** Returns "di-dah-dit" for `.-.`, as Morse is sounded out. */
export function voicePattern(pattern: string): string {
  const syllables = [...pattern].map((mark) => (mark === '-' ? 'dah' : 'di'));
  return syllables.join('-').replace(/di$/, 'dit');
}
