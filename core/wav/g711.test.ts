import { A_LAW_SAMPLES, encodeMuLaw, MU_LAW_SAMPLES } from './g711';

test.each([
  [0xff, 0],
  [0xfe, 8],
  [0x80, 32124],
  [0x00, -32124],
])('µ-law byte %i is the 16-bit value %i', (byte, expected) => {
  expect(MU_LAW_SAMPLES[byte] * 32768).toBe(expected);
});

test.each([
  [0xd5, 8],
  [0xaa, 32256],
  [0x2a, -32256],
])('A-law byte %i is the 16-bit value %i', (byte, expected) => {
  expect(A_LAW_SAMPLES[byte] * 32768).toBe(expected);
});

test('every µ-law level survives encoding', () => {
  const decoded = Array.from(
    encodeMuLaw(MU_LAW_SAMPLES),
    (byte) => MU_LAW_SAMPLES[byte],
  );
  expect(decoded).toEqual(
    Array.from(MU_LAW_SAMPLES, (sample) => expect.closeTo(sample, 9)),
  );
});

test('encodeMuLaw clips samples beyond full scale', () => {
  expect([...encodeMuLaw(Float32Array.of(3, -3))]).toEqual([0x80, 0x00]);
});
