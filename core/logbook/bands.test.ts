import { findBandName } from './bands';

test.each([
  [1.8, '160m'],
  [7, '40m'],
  [14.35, '20m'],
  [54, '6m'],
  [450, '70cm'],
])('includes the band edge %d MHz in %s', (freqMHz, expected) => {
  expect(findBandName(freqMHz)).toBe(expected);
});

test.each([6.999, 9.5, 14.350001])('finds no band at %d MHz', (freqMHz) => {
  expect(findBandName(freqMHz)).toBeNull();
});
