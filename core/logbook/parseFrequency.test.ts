import { formatFrequency, parseFrequency } from './parseFrequency';

test.each([
  '14.025',
  '14,025',
  '14025',
  '14025.0',
  '14025000',
  '14.025.00',
  '14.025.000',
  '14 025',
  "14'025",
  ' 14.025 MHz ',
  '14.025mhz',
  '14025k',
  '14,025 kHz',
  '14 025 000 Hz',
  '١٤٫٠٢٥',
])('reads "%s" as 14.025 MHz', (text) => {
  expect(parseFrequency(text)).toBe(14.025);
});

test.each([
  ['7', 7],
  ['1.8', 1.8],
  ['450', 450],
  ['1830', 1.83],
  ['144050', 144.05],
  ['7030,5', 7.0305],
  ['14,025.5', 14.0255],
  ['14.025.50', 14.0255],
])('reads "%s" as %d MHz', (text, expected) => {
  expect(parseFrequency(text)).toBe(expected);
});

test.each([
  '',
  '.',
  '0',
  '1.799',
  '450.001',
  '1296.1',
  '-14.025',
  '1e1',
  '20m',
  '14.0.25',
  '14025 MHz',
  '137 kHz',
])('rejects "%s"', (text) => {
  expect(parseFrequency(text)).toBeNull();
});

test.each([
  [7, '7.000'],
  [14.025, '14.025'],
  [14.031065, '14.031065'],
])('writes %d MHz as %s', (freqMHz, expected) => {
  expect(formatFrequency(freqMHz)).toBe(expected);
});
