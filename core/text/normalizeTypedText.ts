/**
 * The zero of each script whose digits a phone's number pad may type: Arabic,
 * Persian, Devanagari, Bengali, Thai and Burmese.
 */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
/** Zero-width and text-direction marks, which pasted text often carries. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const NON_ASCII_PATTERN = /[^ -~]/g;
/** Matches nearly every value of an imported log, which then needs no work. */
const NORMALIZED_PATTERN = /^[A-Z0-9/]*$/;

/** Trims and upper-cases `text`, with every digit and full-width form in ASCII. */
export function normalizeTypedText(text: string): string {
  if (NORMALIZED_PATTERN.test(text)) {
    return text;
  }
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(NON_ASCII_PATTERN, convertToAscii)
    .trim()
    .toUpperCase();
}

function convertToAscii(character: string): string {
  if (character === ARABIC_DECIMAL_SEPARATOR) {
    return '.';
  }
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CODES.find((zero) => zero <= code && code <= zero + 9);
  return zeroCode ? String(code - zeroCode) : character.normalize('NFKC');
}
