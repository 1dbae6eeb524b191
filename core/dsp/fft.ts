import type { ComplexArray } from './complexArray';

interface FftTables {
  cosines: Float64Array;
  sines: Float64Array;
  reversedIndices: Uint32Array;
}

const tablesByLength = new Map<number, FftTables>();

function getTables(length: number): FftTables {
  let tables = tablesByLength.get(length);
  if (!tables) {
    const angles = new Float64Array(length / 2).map(
      (_, index) => (-2 * Math.PI * index) / length,
    );
    const reversedIndices = new Uint32Array(length);
    for (let index = 1; index < length; index++) {
      reversedIndices[index] =
        (reversedIndices[index >> 1] + (index & 1) * length) >> 1;
    }
    tables = {
      cosines: angles.map(Math.cos),
      sines: angles.map(Math.sin),
      reversedIndices,
    };
    tablesByLength.set(length, tables);
  }
  return tables;
}

/** In-place radix-2 Fourier transform. The length must be a power of two. */
export function applyFft({ real, imaginary }: ComplexArray): void {
  const { length } = real;
  const { cosines, sines, reversedIndices } = getTables(length);
  permuteValues(real, reversedIndices);
  permuteValues(imaginary, reversedIndices);
  for (
    let span = 1, stride = length >> 1;
    span < length;
    span *= 2, stride >>= 1
  ) {
    for (let start = 0; start < length; start += 2 * span) {
      for (let offset = 0; offset < span; offset++) {
        const low = start + offset;
        const high = low + span;
        const cosine = cosines[offset * stride];
        const sine = sines[offset * stride];
        const productReal = real[high] * cosine - imaginary[high] * sine;
        const productImaginary = real[high] * sine + imaginary[high] * cosine;
        real[high] = real[low] - productReal;
        imaginary[high] = imaginary[low] - productImaginary;
        real[low] += productReal;
        imaginary[low] += productImaginary;
      }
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

function permuteValues(
  values: Float64Array,
  reversedIndices: Uint32Array,
): void {
  for (let index = values.length - 1; index > 0; index--) {
    const reversed = reversedIndices[index];
    if (index >= reversed) continue;
    const value = values[index];
    values[index] = values[reversed];
    values[reversed] = value;
  }
}
