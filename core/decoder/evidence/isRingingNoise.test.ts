import { computeMean } from '@/core/dsp/statistics';
import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import { demodulateSamples } from '@/test/decoderFixtures';

import { isRingingNoise } from './isRingingNoise';

const TONE_HZ = 700;
const OVER = { text: 'CQ DE K1ABC', wpm: 20, toneHz: TONE_HZ };

function measureRingingShare({ samples }) {
  const baseband = demodulateSamples(samples, TONE_HZ);
  return computeMean(
    Array.from({ length: 50 }, (_, block) =>
      Number(isRingingNoise(baseband, 150 + 10 * block)),
    ),
  );
}

test('finds noise behind a 40 Hz filter', () => {
  const noise = simulateNoise({
    durationMs: 7000,
    filter: { centerHz: TONE_HZ, bandwidthHz: 40 },
  });

  expect(measureRingingShare(noise)).toBeGreaterThan(0.6);
});

test.each([
  ['a weak signal', { snrDb: -12 }],
  ['flutter', { snrDb: 6, fading: { rateHz: 20 } }],
])('seldom takes %s for it', (_, channel) => {
  expect(
    measureRingingShare(simulateSignal({ ...OVER, ...channel })),
  ).toBeLessThan(0.15);
});
