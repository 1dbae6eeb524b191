export const CALLSIGN_CLASS = '<CALL>';
export const NUMBER_CLASS = '<NUMBER>';

/** Only the shape counts here, so that a miscopied prefix still matches. */
const CALLSIGN_SHAPE = /^(\w+\/)?\d?[A-Z]{1,2}\d{1,4}[A-Z]{1,5}(\/\w+)?$/;
const FIXED_NUMBERS = /^(5NN|599|73|72|88)$/;

/** Returns the class that stands for `word` in word pairs, or the word itself. */
export function classifyWord(word: string): string {
  if (!/\d/.test(word) || FIXED_NUMBERS.test(word)) return word;
  return CALLSIGN_SHAPE.test(word) ? CALLSIGN_CLASS : NUMBER_CLASS;
}
