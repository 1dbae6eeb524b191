import { applyFft, applyUnscaledInverseFft } from '@/core/dsp/fft';

/** Overlap-add convolution, truncated to the length of `samples`. */
export function convolve(
  samples: Float32Array,
  response: Float32Array,
): Float32Array {
  const size = 2 ** Math.ceil(Math.log2(3 * response.length));
  const blockLength = size - response.length;
  const responseReal = new Float64Array(size);
  const responseImaginary = new Float64Array(size);
  responseReal.set(response);
  applyFft({ real: responseReal, imaginary: responseImaginary });

  const output = new Float32Array(samples.length + 2 * size);
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  // `response` is real, so one complex transform filters two blocks.
  for (let start = 0; start < samples.length; start += 2 * blockLength) {
    const middle = start + blockLength;
    real.fill(0).set(samples.subarray(start, middle));
    imaginary.fill(0).set(samples.subarray(middle, middle + blockLength));
    applyFft({ real, imaginary });
    for (let bin = 0; bin < size; bin++) {
      const productReal =
        real[bin] * responseReal[bin] - imaginary[bin] * responseImaginary[bin];
      imaginary[bin] =
        real[bin] * responseImaginary[bin] + imaginary[bin] * responseReal[bin];
      real[bin] = productReal;
    }
    applyUnscaledInverseFft({ real, imaginary });
    for (let index = 0; index < size; index++) {
      output[start + index] += real[index] / size;
      output[middle + index] += imaginary[index] / size;
    }
  }
  return output.subarray(0, samples.length);
}
