import { estimateConfidences } from './confidence';

const CLEAR = {
  logOdds: 9,
  boundaryLogOdds: 9,
  mismatchUnits: 0,
  timingError: 0.03,
  levelError: 0.1,
};
/** The beam agrees, but the audio alone would read otherwise. */
const PREDICTED = { ...CLEAR, mismatchUnits: 0.5 };

const estimateWeakest = (spelling, measures, earlierConfidence) =>
  Math.min(
    ...estimateConfidences(
      spelling,
      [...spelling].map(() => measures),
      earlierConfidence,
    ),
  );

test('a clear call sign is certain', () => {
  expect(estimateWeakest('K1ABC', CLEAR)).toBeGreaterThan(0.99);
});

test('no character is surer than the beam', () => {
  expect(estimateWeakest('THE', { ...CLEAR, logOdds: 0 })).toBeLessThanOrEqual(
    0.5,
  );
});

test('a call sign whose end is uncertain is not certain', () => {
  expect(
    estimateWeakest('K1ABC', { ...CLEAR, boundaryLogOdds: 1 }),
  ).toBeLessThan(0.9);
});

test('a weak repeat does not confirm a guess', () => {
  expect(estimateWeakest('K1ABC', PREDICTED, 0.48)).toBeCloseTo(0.48);
});

test('a clear repeat does', () => {
  expect(estimateWeakest('K1ABC', CLEAR, 0.48)).toBeGreaterThan(0.99);
});
