import { createSine } from '@/test/decoderFixtures';

import { Resampler } from './Resampler';

function findPeak(samples) {
  return Math.max(...samples.slice(20).map(Math.abs));
}

test.each([8000, 11025, 16000, 22050, 44100, 48000, 96000])(
  'keeps the level and phase of a tone sampled at %d Hz',
  (rateHz) => {
    const output = new Resampler(rateHz).process(
      createSine(700, rateHz, rateHz / 5),
    );
    const expected = createSine(700, 8000, output.length);

    expect(output.length).toBeGreaterThanOrEqual(1595);
    expect(
      findPeak(output.map((sample, index) => sample - expected[index])),
    ).toBeLessThan(0.02);
  },
);

test.each([6800, 7300, 8700, 15300])(
  'suppresses %d Hz, which aliases into the CW band',
  (toneHz) => {
    const input = createSine(toneHz, 48000, 4800);

    expect(findPeak(new Resampler(48000).process(input))).toBeLessThan(0.003);
  },
);

test.each([1, 7, 441, 1000])(
  'gives the same output from buffers of %d samples',
  (bufferLength) => {
    const input = createSine(700, 44100, 4410);
    const resampler = new Resampler(44100);
    const output = [];
    for (let start = 0; start < input.length; start += bufferLength) {
      output.push(
        ...resampler.process(input.subarray(start, start + bufferLength)),
      );
    }

    expect(output).toEqual([...new Resampler(44100).process(input)]);
  },
);

test.each([4000, 0, NaN])('rejects an input rate of %d Hz', (rateHz) => {
  expect(() => new Resampler(rateHz)).toThrow('inputRateHz');
});
