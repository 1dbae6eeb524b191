/** In-place radix-2 FFT; swapping `real` and `imaginary` inverts it. */
function transform(real: Float64Array, imaginary: Float64Array): void {
  const size = real.length;
  for (let index = 1, reversed = 0; index < size; index++) {
    let bit = size >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed ^= bit;
    if (index < reversed) {
      swapElements(real, index, reversed);
      swapElements(imaginary, index, reversed);
    }
  }
  for (let half = 1; half < size; half *= 2) {
    const stepReal = Math.cos(Math.PI / half);
    const stepImaginary = -Math.sin(Math.PI / half);
    for (let start = 0; start < size; start += 2 * half) {
      let cosine = 1;
      let sine = 0;
      for (let even = start; even < start + half; even++) {
        const odd = even + half;
        const oddReal = real[odd] * cosine - imaginary[odd] * sine;
        const oddImaginary = real[odd] * sine + imaginary[odd] * cosine;
        real[odd] = real[even] - oddReal;
        imaginary[odd] = imaginary[even] - oddImaginary;
        real[even] += oddReal;
        imaginary[even] += oddImaginary;
        const nextCosine = cosine * stepReal - sine * stepImaginary;
        sine = cosine * stepImaginary + sine * stepReal;
        cosine = nextCosine;
      }
    }
  }
}

function swapElements(values: Float64Array, first: number, second: number) {
  const value = values[first];
  values[first] = values[second];
  values[second] = value;
}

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
  transform(responseReal, responseImaginary);

  const output = new Float32Array(samples.length + 2 * size);
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  // `response` is real, so one complex transform filters two blocks.
  for (let start = 0; start < samples.length; start += 2 * blockLength) {
    const middle = start + blockLength;
    real.fill(0).set(samples.subarray(start, middle));
    imaginary.fill(0).set(samples.subarray(middle, middle + blockLength));
    transform(real, imaginary);
    for (let bin = 0; bin < size; bin++) {
      const productReal =
        real[bin] * responseReal[bin] - imaginary[bin] * responseImaginary[bin];
      imaginary[bin] =
        real[bin] * responseImaginary[bin] + imaginary[bin] * responseReal[bin];
      real[bin] = productReal;
    }
    transform(imaginary, real);
    for (let index = 0; index < size; index++) {
      output[start + index] += real[index] / size;
      output[middle + index] += imaginary[index] / size;
    }
  }
  return output.subarray(0, samples.length);
}
