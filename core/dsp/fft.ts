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
    const angles = new Float64Array(length).map(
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

/** In-place Fourier transform. The length must be a power of two. */
export function applyFft(values: ComplexArray): void {
  const reversedIndices = getBitReversedIndices(values.real.length);
  permuteValues(values.real, reversedIndices);
  permuteValues(values.imaginary, reversedIndices);
  applyFftToBitReversed(values);
}

export function getBitReversedIndices(length: number): Uint32Array {
  return getTables(length).reversedIndices;
}

/** As `applyFft`, for input that is already in bit-reversed order. */
export function applyFftToBitReversed(values: ComplexArray): void {
  const { real, imaginary } = values;
  const { length } = real;
  const tables = getTables(length);
  const hasOddStageCount = Math.clz32(length) % 2 === 0;
  if (hasOddStageCount) {
    applyRadix2Stage(real);
    applyRadix2Stage(imaginary);
  }
  for (let span = hasOddStageCount ? 2 : 1; span < length; span *= 4) {
    applyRadix4Stage(values, span, tables);
  }
}

function applyRadix2Stage(values: Float64Array): void {
  for (let index = values.length - 2; index >= 0; index -= 2) {
    const odd = values[index + 1];
    values[index + 1] = values[index] - odd;
    values[index] += odd;
  }
}

/**
 * Merges each four transforms of length `span`, called a to d, into one. This
 * needs half the array accesses of two radix-2 stages, which dominate on Hermes.
 */
function applyRadix4Stage(
  { real, imaginary }: ComplexArray,
  span: number,
  { cosines, sines }: FftTables,
): void {
  const { length } = real;
  const mergedSpan = 4 * span;
  const twiddleStride = (length / mergedSpan) | 0;
  for (let offset = 0; offset < span; offset++) {
    const twiddleIndex = offset * twiddleStride;
    // In bit-reversed order, b holds the samples that are two steps after a's.
    const cosineB = cosines[2 * twiddleIndex];
    const sineB = sines[2 * twiddleIndex];
    const cosineC = cosines[twiddleIndex];
    const sineC = sines[twiddleIndex];
    const cosineD = cosines[3 * twiddleIndex];
    const sineD = sines[3 * twiddleIndex];
    for (let a = offset; a < length; a += mergedSpan) {
      const b = a + span;
      const c = b + span;
      const d = c + span;
      let x = real[b];
      let y = imaginary[b];
      const realB = x * cosineB - y * sineB;
      const imaginaryB = x * sineB + y * cosineB;
      x = real[c];
      y = imaginary[c];
      const realC = x * cosineC - y * sineC;
      const imaginaryC = x * sineC + y * cosineC;
      x = real[d];
      y = imaginary[d];
      const realD = x * cosineD - y * sineD;
      const imaginaryD = x * sineD + y * cosineD;
      x = real[a];
      y = imaginary[a];
      real[a] = x + realB + (realC + realD);
      imaginary[a] = y + imaginaryB + (imaginaryC + imaginaryD);
      real[b] = x - realB + (imaginaryC - imaginaryD);
      imaginary[b] = y - imaginaryB - (realC - realD);
      real[c] = x + realB - (realC + realD);
      imaginary[c] = y + imaginaryB - (imaginaryC + imaginaryD);
      real[d] = x - realB - (imaginaryC - imaginaryD);
      imaginary[d] = y - imaginaryB + (realC - realD);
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
