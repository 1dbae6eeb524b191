import {
  type ComplexArray,
  computePowers,
  createComplexArray,
  rotateComplex,
} from '@/core/dsp/complexArray';
import { applyFft } from '@/core/dsp/fft';

/** Resolves the carrier to 0.05 Hz. */
const FFT_LENGTH = 1024;
/** 5 Hz each way: keying puts other lines from 8 Hz away. */
const SEARCH_BINS = 110;

/**
 * Returns the radians per frame of a carrier that the room cancels, near
 * `phaseStep`. What is left of the marks is their edges, of alternating sign,
 * so the squared difference of the frames has a line at twice the carrier.
 */
export function findCancelledCarrier(
  heard: ComplexArray,
  phaseStep: number,
): number {
  const { real, imaginary } = rotateComplex(heard, -phaseStep);
  const squares = createComplexArray(FFT_LENGTH);
  for (let index = 1; index < real.length; index++) {
    const edgeReal = real[index] - real[index - 1];
    const edgeImaginary = imaginary[index] - imaginary[index - 1];
    squares.real[index] = edgeReal * edgeReal - edgeImaginary * edgeImaginary;
    squares.imaginary[index] = 2 * edgeReal * edgeImaginary;
  }
  applyFft(squares);
  const powers = computePowers(squares);
  const getPower = (bin: number) => powers[(bin + FFT_LENGTH) % FFT_LENGTH];
  let peakBin = 0;
  for (let bin = -SEARCH_BINS; bin <= SEARCH_BINS; bin++) {
    if (getPower(bin) > getPower(peakBin)) peakBin = bin;
  }
  return phaseStep + (Math.PI * peakBin) / FFT_LENGTH;
}
