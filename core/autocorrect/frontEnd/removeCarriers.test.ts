import {
  createPassband,
  measureMaxDifference,
} from '@/test/autocorrectFixtures';

import { removeCarriers } from './removeCarriers';

const FRAME_COUNT = 640;
const STATION_FREQUENCY = 10.5;

const getStation = (frame) => [
  Number(frame % 44 < 12),
  STATION_FREQUENCY * frame,
];

test('a stronger carrier beside the station is subtracted', () => {
  const passband = createPassband(FRAME_COUNT, getStation, (frame) => [
    3,
    10.67 * frame,
  ]);

  const { real } = removeCarriers(passband, [STATION_FREQUENCY]);

  const expected = createPassband(FRAME_COUNT, getStation);
  expect(measureMaxDifference(real, expected.real)).toBeLessThan(0.15);
});

test('a keyed neighbor is left as it is', () => {
  const passband = createPassband(FRAME_COUNT, getStation, (frame) => [
    Number(frame % 30 < 14),
    10.67 * frame,
  ]);

  expect(removeCarriers(passband, [STATION_FREQUENCY])).toBe(passband);
});
