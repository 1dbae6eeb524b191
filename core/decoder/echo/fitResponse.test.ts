import { createComplexArray } from '@/core/dsp/complexArray';
import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { fitResponse } from './fitResponse';

test('the fitted response removes the reflection that it was fitted to', () => {
  const key = keyFrames(
    { text: 'CQ DE K1ABC K1ABC', wpm: 30 },
    { tailMs: 300 },
  );
  const reflected = key.map(
    (value, frame) => value + 0.7 * (key[frame - 6] ?? 0),
  );
  const [source, heard] = [key, reflected].map((values) =>
    createBaseband(values).readWindow(0, key.length),
  );

  const { real } = fitResponse(heard, source).deconvolve(
    heard,
    createComplexArray(key.length),
  );

  expect([...real].map((value) => Number(value > 0.5))).toEqual(key);
});
