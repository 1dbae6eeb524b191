import { normalizeMessage } from './normalizeMessage';

test.each([
  ['keeps every allowed character', 'AZ 09 .,?/=+-', 'AZ 09 .,?/=+-'],
  ['upper-cases letters and prosigns', 'cq de k1abc <kn>', 'CQ DE K1ABC <KN>'],
  [
    'replaces line breaks and other white space',
    'A\r\n\r\nB\tC\u00A0D',
    'A B C D',
  ],
  ['replaces typographic dashes', 'A–B—C−D‑E', 'A-B-C-D-E'],
  ['replaces an ellipsis', 'HW…', 'HW...'],
  ['replaces full-width forms', 'ｃｑ　７３？', 'CQ 73?'],
  ['reads a slashed zero as 0', 'køabc', 'K0ABC'],
  ['drops invisible characters', 'C\u200BQ AN\u00ADT', 'CQ ANT'],
])('%s', (_, input, expectedText) => {
  expect(normalizeMessage(input)).toEqual({
    text: expectedText,
    rejectedSymbols: [],
  });
});

test.each([
  ['hi! #1!', 'HI 1', ['!', '#']],
  ['Jürgen', 'JRGEN', ['Ü']],
  ['Ju\u0308rgen', 'JRGEN', ['Ü']],
  ['73📻', '73', ['📻']],
  ['<XY>K', 'K', ['<XY>']],
  ['<K', 'K', ['<']],
])('names the rejected characters of %s', (input, text, rejectedSymbols) => {
  expect(normalizeMessage(input)).toEqual({ text, rejectedSymbols });
});
