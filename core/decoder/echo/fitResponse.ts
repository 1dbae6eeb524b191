import {
  type ComplexArray,
  createComplexArray,
  sliceComplex,
} from '@/core/dsp/complexArray';
import { solveHermitian } from '@/core/dsp/solveHermitian';

import { PRECURSOR_COUNT, RoomResponse, TAP_COUNT } from './RoomResponse';

/** Ridge penalty on the direct sound, in frames of unit amplitude... */
const RIDGE = 1;
/** ...growing by e over this many taps, as a room's echo power decays. */
const DECAY_TAPS = 7;

const RIDGES = Array.from(
  { length: TAP_COUNT },
  (_, tap) => RIDGE * Math.exp(Math.max(0, tap - PRECURSOR_COUNT) / DECAY_TAPS),
);

/** Workspace: allocating it took as long as solving it. */
const NORMAL_EQUATIONS = RIDGES.map(() => createComplexArray(TAP_COUNT + 1));

/** Returns the least-squares response that turns `source` into `heard`. */
export function fitResponse(
  heard: ComplexArray,
  source: ComplexArray,
): RoomResponse {
  const { length } = source.real;
  const { real, imaginary } = sliceComplex(source, 0, length + PRECURSOR_COUNT);
  const crossCorrelation = correlate(source, heard, -PRECURSOR_COUNT);
  const autocorrelation = correlate(source, source, 0);
  const rows = NORMAL_EQUATIONS;
  for (let column = 0; column < TAP_COUNT; column++) {
    rows[0].real[column] = autocorrelation.real[column];
    rows[0].imaginary[column] = -autocorrelation.imaginary[column];
  }

  // Each further row of the normal equations is the one above, without the
  // product that the longer delay shifts out of the window.
  for (let row = 1; row < TAP_COUNT; row++) {
    const above = rows[row - 1];
    const current = rows[row];
    const firstReal = real[real.length - row];
    const firstImaginary = imaginary[real.length - row];
    for (let column = row; column < TAP_COUNT; column++) {
      const secondReal = real[real.length - column];
      const secondImaginary = imaginary[real.length - column];
      current.real[column] =
        above.real[column - 1] -
        firstReal * secondReal -
        firstImaginary * secondImaginary;
      current.imaginary[column] =
        above.imaginary[column - 1] -
        firstReal * secondImaginary +
        firstImaginary * secondReal;
    }
  }
  rows.forEach((row, tap) => {
    row.real[tap] += RIDGES[tap];
    row.real[TAP_COUNT] = crossCorrelation.real[tap];
    row.imaginary[TAP_COUNT] = crossCorrelation.imaginary[tap];
  });
  return new RoomResponse(solveHermitian(rows));
}

/** Returns Σ conj(source[n]) · target[n + lag] for TAP_COUNT lags from `firstLag`. */
function correlate(
  source: ComplexArray,
  target: ComplexArray,
  firstLag: number,
): ComplexArray {
  const { real, imaginary } = createComplexArray(TAP_COUNT);
  const { real: targetReal, imaginary: targetImaginary } = target;
  const { length } = targetReal;
  for (let index = 0; index < length; index++) {
    const sourceReal = source.real[index];
    const sourceImaginary = source.imaginary[index];
    if (sourceReal === 0 && sourceImaginary === 0) continue;
    const origin = index + firstLag;
    const endTap = Math.min(TAP_COUNT, length - origin);
    for (let tap = Math.max(0, -origin); tap < endTap; tap++) {
      const valueReal = targetReal[origin + tap];
      const valueImaginary = targetImaginary[origin + tap];
      real[tap] += sourceReal * valueReal + sourceImaginary * valueImaginary;
      imaginary[tap] +=
        sourceReal * valueImaginary - sourceImaginary * valueReal;
    }
  }
  return { real, imaginary };
}
