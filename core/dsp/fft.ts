import type { ComplexArray } from './complexArray';

/** In-place radix-2 Fourier transform. The length must be a power of two. */
export function applyFft({ real, imaginary }: ComplexArray): void {
  const { length } = real;
  permuteBitReversed(real);
  permuteBitReversed(imaginary);
  for (let span = 1; span < length; span *= 2) {
    const stepCosine = Math.cos(Math.PI / span);
    const stepSine = -Math.sin(Math.PI / span);
    let cosine = 1;
    let sine = 0;
    for (let offset = 0; offset < span; offset++) {
      for (let low = offset; low < length; low += 2 * span) {
        const high = low + span;
        const productReal = real[high] * cosine - imaginary[high] * sine;
        const productImaginary = real[high] * sine + imaginary[high] * cosine;
        real[high] = real[low] - productReal;
        imaginary[high] = imaginary[low] - productImaginary;
        real[low] += productReal;
        imaginary[low] += productImaginary;
      }
      const nextCosine = cosine * stepCosine - sine * stepSine;
      sine = cosine * stepSine + sine * stepCosine;
      cosine = nextCosine;
    }
  }
}

/** The inverse of `applyFft`, times the length. */
export function applyUnscaledInverseFft({
  real,
  imaginary,
}: ComplexArray): void {
  applyFft({ real: imaginary, imaginary: real });
}

function permuteBitReversed(values: Float64Array): void {
  const { length } = values;
  for (let index = 1, reversed = 0; index < length; index++) {
    let bit = length >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed ^= bit;
    if (index < reversed) {
      const value = values[index];
      values[index] = values[reversed];
      values[reversed] = value;
    }
  }
}
