import { createSine } from '@/test/decoderFixtures';

import { GoertzelBank } from './GoertzelBank';
import { Resampler } from './Resampler';

const INPUT_RATES_HZ = [8000, 8800, 11025, 16000, 22050, 44100, 48000, 96000];

/** Returns the output's amplitude in each multiple of 25 Hz, once it has settled. */
function resampleTone(toneHz, rateHz) {
  const output = new Resampler(rateHz).process(
    createSine(toneHz, rateHz, rateHz / 5),
  );
  const powers = new Float64Array(160);
  new GoertzelBank(0, 160, 320).measurePowers(
    output.subarray(800, 1120),
    powers,
  );
  return [...powers].map((power, bin) => ({
    toneHz: 25 * bin,
    amplitude: Math.sqrt(Math.abs(power)),
  }));
}

function findMaxAmplitude(components) {
  return Math.max(...components.map(({ amplitude }) => amplitude));
}

describe.each([
  ...INPUT_RATES_HZ.flatMap((rateHz) => [
    [700, rateHz],
    [3600, rateHz],
  ]),
  [700, 2000],
  [900, 2000],
  [1200, 3000],
  [2400, 5512],
  [3100, 7000],
])('a tone of %d Hz sampled at %d Hz', (toneHz, rateHz) => {
  test('keeps its level', () => {
    const tone = resampleTone(toneHz, rateHz).find(
      (component) => component.toneHz === toneHz,
    );

    expect(tone.amplitude).toBeCloseTo(1, 1.5);
  });

  test('gains no image above -58 dB', () => {
    const others = resampleTone(toneHz, rateHz).filter(
      (component) => Math.abs(component.toneHz - toneHz) > 25,
    );

    expect(findMaxAmplitude(others)).toBeLessThan(0.00126);
  });
});

test.each([4400, 4500, 6800, 7300, 8700, 15300])(
  'suppresses %d Hz, which aliases into the passband, by 60 dB',
  (toneHz) => {
    expect(findMaxAmplitude(resampleTone(toneHz, 48000))).toBeLessThan(0.001);
  },
);

test('recovers from a sample that is not a number', () => {
  const input = createSine(700, 48000, 4800).fill(NaN, 100, 101);

  expect(new Resampler(48000).process(input).every(Number.isFinite)).toBe(true);
});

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

test.each([1999, 0, NaN])('rejects an input rate of %d Hz', (rateHz) => {
  expect(() => new Resampler(rateHz)).toThrow('inputRateHz');
});
