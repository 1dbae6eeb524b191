import { getProgramme, parseReference, parseReferences } from './references';

test.each([
  ['us1234', 'US-1234', 'POTA'],
  [' US – 12345 ', 'US-12345', 'POTA'],
  ['k 0001', 'K-0001', 'POTA'],
  ['s5-0001', 'S5-0001', 'POTA'],
  ['w7y/tt172', 'W7Y/TT-172', 'SOTA'],
  ['w7ytt172', 'W7Y/TT-172', 'SOTA'],
  ['g ld 008', 'G/LD-008', 'SOTA'],
  ['WØC/FR-Ø63', 'W0C/FR-063', 'SOTA'],
  ['kff1234', 'KFF-1234', 'WWFF'],
  ['9aff-0012', '9AFF-0012', 'WWFF'],
])('reads "%s" as %s of %s', (text, expected, programme) => {
  expect(parseReference(text)).toBe(expected);
  expect(getProgramme(expected)).toBe(programme);
});

test.each(['', 'US-123', 'KFF-123', 'K1ABC', '599', '2027-0108', 'FT817'])(
  '"%s" is no reference',
  (text) => {
    expect(parseReference(text)).toBeNull();
  },
);

test.each([
  [
    'us1234 us 5678,w7y / tt 172; US-1234',
    ['US-1234', 'US-5678', 'W7Y/TT-172'],
  ],
  [' ', []],
  ['US-1234, 5678', null],
])('reads the list "%s"', (text, expected) => {
  expect(parseReferences(text)).toEqual(expected);
});
