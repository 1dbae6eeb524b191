/**
 * Elements of each symbol, `.` for a dit and `-` for a dah. A symbol is one
 * character or a prosign in angle brackets. BT is written `=` and AR is `+`.
 * No two symbols share a pattern, so `(` is `<KN>`, `&` is `<AS>` and `À` is `Å`.
 */
export const MORSE_PATTERNS: Readonly<Record<string, string>> = {
  A: '.-',
  B: '-...',
  C: '-.-.',
  D: '-..',
  E: '.',
  F: '..-.',
  G: '--.',
  H: '....',
  I: '..',
  J: '.---',
  K: '-.-',
  L: '.-..',
  M: '--',
  N: '-.',
  O: '---',
  P: '.--.',
  Q: '--.-',
  R: '.-.',
  S: '...',
  T: '-',
  U: '..-',
  V: '...-',
  W: '.--',
  X: '-..-',
  Y: '-.--',
  Z: '--..',
  '0': '-----',
  '1': '.----',
  '2': '..---',
  '3': '...--',
  '4': '....-',
  '5': '.....',
  '6': '-....',
  '7': '--...',
  '8': '---..',
  '9': '----.',
  '.': '.-.-.-',
  ',': '--..--',
  '?': '..--..',
  '/': '-..-.',
  '=': '-...-',
  '+': '.-.-.',
  '-': '-....-',
  ':': '---...',
  "'": '.----.',
  ')': '-.--.-',
  '"': '.-..-.',
  '@': '.--.-.',
  '!': '-.-.--',
  ';': '-.-.-.',
  _: '..--.-',
  $: '...-..-',
  Ä: '.-.-',
  Å: '.--.-',
  Ç: '-.-..',
  È: '.-..-',
  É: '..-..',
  Ñ: '--.--',
  Ö: '---.',
  Ü: '..--',
  Ĝ: '--.-.',
  Ĵ: '.---.',
  Ś: '...-...',
  Š: '----',
  Ź: '--..-.',
  Ż: '--..-',
  '<SK>': '...-.-',
  '<KN>': '-.--.',
  '<AS>': '.-...',
  '<BK>': '-...-.-',
  '<KA>': '-.-.-',
  '<SN>': '...-.',
  '<HH>': '........',
  '<SOS>': '...---...',
};

export const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
export const DIGITS = [...'0123456789'];
/** The single characters that Send accepts. */
export const SENDABLE_CHARACTERS = [...LETTERS, ...DIGITS, ...'.,?/=+-'];

/** Stands for any pattern that is not in MORSE_PATTERNS. */
export const UNKNOWN_SYMBOL = '*';
export const ERROR_SIGN = '<HH>';
/** The standard error sign has eight dits, but operators do not count them. */
export const MIN_ERROR_SIGN_DITS = 6;

const SYMBOLS_BY_PATTERN = new Map(
  Object.entries(MORSE_PATTERNS).map(([symbol, pattern]) => [pattern, symbol]),
);

/** Returns a key of MORSE_PATTERNS, or UNKNOWN_SYMBOL. */
export function decodePattern(pattern: string): string {
  if (pattern.length >= MIN_ERROR_SIGN_DITS && !pattern.includes('-')) {
    return ERROR_SIGN;
  }
  return SYMBOLS_BY_PATTERN.get(pattern) ?? UNKNOWN_SYMBOL;
}

/** Splits `text` into characters, keeping each prosign such as `<KN>` whole. */
export function splitSymbols(text: string): string[] {
  return text.match(/<[A-Z]+>|[^]/gu) ?? [];
}
