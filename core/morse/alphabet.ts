/**
 * Elements of each symbol, `.` for a dit and `-` for a dah. A symbol is one
 * character or a prosign in angle brackets. BT is written `=` and AR is `+`.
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

/** Splits `text` into characters, keeping each prosign such as `<KN>` whole. */
export function splitSymbols(text: string): string[] {
  return text.match(/<[A-Z]+>|[^]/gu) ?? [];
}
