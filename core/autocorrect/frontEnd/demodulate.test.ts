import { runTaskSync } from '@/core/autocorrect/task';
import { computePowers } from '@/core/dsp/complexArray';

import { demodulateAudio } from './demodulate';

const FRAME_MS = 14.7;
const FRAME = 32;
/** Of a tone of amplitude 1 in the baseband. */
const TONE_POWER = 0.25;

function demodulateTone(toneHz, tunedHz) {
  const samples = new Float32Array(8000).map((_, index) =>
    Math.sin((2 * Math.PI * toneHz * index) / 8000),
  );
  return runTaskSync(demodulateAudio(samples, FRAME_MS, [tunedHz, tunedHz]));
}

test.each([200, 700, 3600])(
  'a tone of %d Hz keeps its power across a block boundary',
  (toneHz) => {
    const { baseband } = demodulateTone(toneHz, toneHz);

    expect(computePowers(baseband)[FRAME]).toBeCloseTo(TONE_POWER);
  },
);

test.each([45, 100, 550])('a neighbor %d Hz away is 40 dB down', (offsetHz) => {
  const { baseband } = demodulateTone(700 + offsetHz, 700);

  expect(computePowers(baseband)[FRAME]).toBeLessThan(1e-4 * TONE_POWER);
});

test('a neighbor shows in the sideband on its side', () => {
  const { sidebandPowers } = demodulateTone(700 + 1000 / FRAME_MS, 700);

  expect(sidebandPowers[2][FRAME]).toBeCloseTo(0);
  expect(sidebandPowers[3][FRAME]).toBeCloseTo(TONE_POWER, 1);
});
