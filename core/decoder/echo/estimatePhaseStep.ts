import { type ComplexArray, createComplexArray } from '@/core/dsp/complexArray';

/** Frames on each side over which the tone must be steady. */
const HALF_WINDOW_FRAMES = 2;
/** Keeps frames 17 dB below the marks from counting as a steady tone. */
const POWER_FLOOR = 0.02;
/** Limits the weight of the steadiest frames. */
const VARIANCE_FLOOR = 0.005;

/**
 * Returns the carrier's radians per frame, for marks of about unit amplitude.
 * A room can move the spectrum's peak several hertz from the carrier, so this
 * relies on the frames where the echo has settled, at the ends of dahs.
 */
export function estimatePhaseStep(heard: ComplexArray): number {
  const { real, imaginary } = divideByPreviousFrame(heard);
  const windowLength = 2 * HALF_WINDOW_FRAMES + 1;
  let totalReal = 0;
  let totalImaginary = 0;
  for (let start = 0; start + windowLength <= real.length; start++) {
    let sumReal = 0;
    let sumImaginary = 0;
    let sumPower = 0;
    for (let index = start; index < start + windowLength; index++) {
      sumReal += real[index];
      sumImaginary += imaginary[index];
      sumPower +=
        real[index] * real[index] + imaginary[index] * imaginary[index];
    }
    // Mean squared distance of the ratios from the nearest pure rotation.
    const variance =
      1 +
      (sumPower -
        2 * Math.sqrt(sumReal * sumReal + sumImaginary * sumImaginary)) /
        windowLength;
    const weight = (variance + VARIANCE_FLOOR) ** -3;
    totalReal += weight * sumReal;
    totalImaginary += weight * sumImaginary;
  }
  return Math.atan2(totalImaginary, totalReal);
}

function divideByPreviousFrame({
  real,
  imaginary,
}: ComplexArray): ComplexArray {
  const ratios = createComplexArray(real.length - 1);
  for (let before = 0, now = 1; now < real.length; before++, now++) {
    const power =
      real[before] * real[before] +
      imaginary[before] * imaginary[before] +
      POWER_FLOOR;
    ratios.real[before] =
      (real[now] * real[before] + imaginary[now] * imaginary[before]) / power;
    ratios.imaginary[before] =
      (imaginary[now] * real[before] - real[now] * imaginary[before]) / power;
  }
  return ratios;
}
