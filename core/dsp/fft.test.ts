import {
  computePowers,
  createComplexArray,
  rotateComplex,
} from './complexArray';
import { applyFft, applyUnscaledInverseFft } from './fft';

const approximate = (values) => values.map((value) => expect.closeTo(value));

test('a complex tone falls into one bin', () => {
  const ones = createComplexArray(8);
  ones.real.fill(1);
  const tone = rotateComplex(ones, (2 * Math.PI * 3) / 8);

  applyFft(tone);

  expect([...computePowers(tone)]).toEqual(
    approximate([0, 0, 0, 64, 0, 0, 0, 0]),
  );
});

test('the inverse restores the input, times its length', () => {
  const values = {
    real: Float64Array.of(1, 2, 3, 5),
    imaginary: Float64Array.of(0, -1, 0, 2),
  };

  applyFft(values);
  applyUnscaledInverseFft(values);

  expect([...values.real, ...values.imaginary]).toEqual(
    approximate([4, 8, 12, 20, 0, -4, 0, 8]),
  );
});
