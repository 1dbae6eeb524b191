import fc from 'fast-check';

import { DEFAULT_TONE_RANGE, fitToneRange, getAxisTones } from './toneRange';

test.each([
  ['a contact keeps the default', [620, 700], DEFAULT_TONE_RANGE],
  ['a pile-up is magnified', [600, 645, 690], { minHz: 300, maxHz: 900 }],
  ['a buzzer moves the range', [2750], { minHz: 2500, maxHz: 3000 }],
  ['a contest band widens it', [450, 1200, 2600], { minHz: 300, maxHz: 2700 }],
])('%s', (_name, tonesHz, expectedRange) => {
  expect(fitToneRange(DEFAULT_TONE_RANGE, tonesHz)).toEqual(expectedRange);
});

test('a fitted range shows every tone, has a label, and does not change again', () => {
  const tones = fc.array(fc.integer({ min: 200, max: 3600 }), { minLength: 1 });
  fc.assert(
    fc.property(tones, (tonesHz) => {
      const range = fitToneRange(DEFAULT_TONE_RANGE, tonesHz);
      expect(range.minHz).toBeLessThan(Math.min(...tonesHz));
      expect(range.maxHz).toBeGreaterThan(Math.max(...tonesHz));
      expect(getAxisTones(range)).not.toEqual([]);
      expect(fitToneRange(range, tonesHz)).toBe(range);
    }),
    { seed: 1 },
  );
});
