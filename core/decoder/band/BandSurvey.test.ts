import { findNearestBin } from '@/core/decoder/passband';
import { simulateSignal } from '@/simulation/simulateSignal';
import { surveyBand } from '@/test/decoderFixtures';

import { pickPeakTone } from './pickPeakTone';

const { band, survey } = surveyBand(
  simulateSignal({
    text: 'CQ CQ DE K1ABC',
    wpm: 20,
    toneHz: 712,
    snrDb: 10,
    carrier: { toneHz: 1500, levelDb: 10 },
    interference: [{ text: 'TEST G4XYZ', wpm: 24, toneHz: 3000, levelDb: -6 }],
  }).samples.subarray(0, 40_000),
);

test('lists keyed tones by strength, ahead of a stronger carrier', () => {
  expect(survey.peaks.slice(0, 2)).toMatchObject([
    { toneHz: expect.closeTo(712, -1) },
    { toneHz: expect.closeTo(3000, -1) },
  ]);
});

test.each([
  [1500, true],
  [712, false],
])('hasCarrier at %d Hz is %s', (toneHz, expected) => {
  expect(survey.hasCarrier(findNearestBin(toneHz))).toBe(expected);
});

test('the Goertzel bank picks the peak tone within half a hertz', () => {
  expect(pickPeakTone(band, 705, 0)).toBeCloseTo(712, 0);
});
