import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { NoiseEstimator } from './NoiseEstimator';

const KEY = keyFrames({ text: '0000 5555 0000', wpm: 40 });

function measureLevels(amplitude, noisePower, burstPower = 0) {
  const baseband = createBaseband(
    KEY.slice(0, 340).map((key) => key * amplitude),
    { noisePower },
  );
  return new NoiseEstimator(baseband, () => burstPower).measureLevels(300);
}

test.each([0, 1, 10])(
  'measures the noise within 2 dB under marks of amplitude %d',
  (amplitude) => {
    expect(
      Math.abs(10 * Math.log10(measureLevels(amplitude, 1).noisePower)),
    ).toBeLessThan(2);
  },
);

test('the noise of digital silence is not zero', () => {
  expect(measureLevels(0, 0).noisePower).toBeGreaterThan(0);
});

test('static does not count as the peak', () => {
  expect(measureLevels(10, 0).peakPower).toBe(100);
  expect(measureLevels(10, 0, 100).peakPower).toBeCloseTo(0);
});
