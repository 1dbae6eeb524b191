import { decodePattern, MORSE_PATTERNS } from './alphabet';

test('every pattern decodes to its own symbol', () => {
  expect(Object.values(MORSE_PATTERNS).map(decodePattern)).toEqual(
    Object.keys(MORSE_PATTERNS),
  );
});

test.each([
  ['.....', '5'],
  ['......', '<HH>'],
  ['............', '<HH>'],
  ['------', '*'],
])('%s is %s', (pattern, expected) => {
  expect(decodePattern(pattern)).toBe(expected);
});
