import fc from 'fast-check';

import { estimateWordTimes } from './estimateWordTimes';

/** The original words are at 10, 20, 30 … ms. */
function estimateTimes(originalTexts, texts) {
  const originals = originalTexts.map((text, index) => ({
    text,
    atMs: 10 * (index + 1),
  }));
  return estimateWordTimes(originals, texts, 10 * (originals.length + 1));
}

test.each([
  ['an unchanged word its own time', 'CQ DE', 'CQ DE', [10, 20]],
  [
    'a replacement the time of the original',
    'DE K1ABD K',
    'DE K1ABC K',
    [10, 20, 30],
  ],
  [
    'joined words the time of the first',
    'DE K1 ABC K',
    'DE K1ABC K',
    [10, 20, 40],
  ],
  [
    'an added word a time between its neighbours',
    'CQ K',
    'CQ DE K TU',
    [10, 15, 20, 25],
  ],
])('gives %s', (_, original, corrected, expected) => {
  expect(estimateTimes(original.split(' '), corrected.split(' '))).toEqual(
    expected,
  );
});

test('gives every word a time, in order', () => {
  const texts = fc.array(fc.nat(300).map(String), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, texts, (original, corrected) => {
      const timesMs = estimateTimes(original, corrected);
      expect(timesMs.filter(Number.isInteger)).toHaveLength(corrected.length);
      expect(timesMs).toEqual(
        timesMs.toSorted((first, second) => first - second),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
