import { createSine, demodulateSamples } from '@/test/decoderFixtures';

const demodulateTone = (toneHz) =>
  demodulateSamples(createSine(toneHz, 8000, 4000), 700);

test('the baseband has the power of the tone', () => {
  expect(demodulateTone(700).power[20]).toBeCloseTo(1, 1);
});

test('an offset of 5 Hz turns the phase by a twentieth of a turn per frame', () => {
  const { real, imaginary } = demodulateTone(705);

  const sine = imaginary[21] * real[20] - real[21] * imaginary[20];

  expect(sine).toBeCloseTo(Math.sin(Math.PI / 10), 1);
});

test.each([600, 800, 850])('a neighbour at %d Hz is 40 dB down', (toneHz) => {
  expect(demodulateTone(toneHz).power[20]).toBeLessThan(1e-4);
});
