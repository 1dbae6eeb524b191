import { parseCallsign } from './parseCallsign';

test.each([
  [' k1abc ', 'K1ABC'],
  ['KØABC', 'K0ABC'],
  ['ea8 / g4abc/p', 'EA8/G4ABC/P'],
  ['ＪＡ１ＸＹＺ', 'JA1XYZ'],
  ['\u200eA٦١XY\u00a0', 'A61XY'],
])('normalises "%s" to %s', (text, expected) => {
  expect(parseCallsign(text)).toBe(expected);
});

test.each([
  '',
  'K1',
  'K1ABCDEFGHIJKLMN',
  'K1ABC W1AW',
  'K1ABC/',
  'K1-ABC',
  '599',
])('rejects "%s"', (text) => {
  expect(parseCallsign(text)).toBeNull();
});
