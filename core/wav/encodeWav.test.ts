import { createMemorySource } from './ByteSource';
import { createWavHeader, encodePcm16Wav } from './encodeWav';
import { WavReader } from './WavReader';

test('a 16-bit file reads back, clipped to full scale', () => {
  const bytes = encodePcm16Wav(Float32Array.of(0.25, -2, 2), 48_000);
  const reader = new WavReader(createMemorySource(bytes));
  expect(reader.sampleRateHz).toBe(48_000);
  expect([...reader.readSamples(0, 3)]).toEqual(
    [0.25, -1, 1].map((sample) => expect.closeTo(sample, 4)),
  );
});

test('the µ-law header is the one that SoX writes', () => {
  expect(
    Buffer.from(createWavHeader('muLaw', 8000, 8000)).toString('hex'),
  ).toBe(
    '52494646721f000057415645666d74201200000007000100401f0000401f00000100080000006661637404000000401f000064617461401f0000',
  );
});
