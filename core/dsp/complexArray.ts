export interface ComplexArray {
  real: Float64Array;
  imaginary: Float64Array;
}

export function createComplexArray(length: number): ComplexArray {
  // Allocating a buffer is the main cost, so both parts share one.
  const storage = new Float64Array(2 * length);
  return {
    real: storage.subarray(0, length),
    imaginary: storage.subarray(length),
  };
}

/** Returns `length` values from index `start`, with zeros past the end. */
export function sliceComplex(
  values: ComplexArray,
  start: number,
  length: number,
): ComplexArray {
  const output = createComplexArray(length);
  output.real.set(values.real.subarray(start, start + length));
  output.imaginary.set(values.imaginary.subarray(start, start + length));
  return output;
}

export function computePowers({ real, imaginary }: ComplexArray): Float64Array {
  const powers = new Float64Array(real.length);
  for (let index = 0; index < powers.length; index++) {
    powers[index] =
      real[index] * real[index] + imaginary[index] * imaginary[index];
  }
  return powers;
}

/** Returns value n multiplied by `gain` · exp(i · `phaseStep` · n). */
export function rotateComplex(
  { real, imaginary }: ComplexArray,
  phaseStep: number,
  gain = 1,
): ComplexArray {
  const output = createComplexArray(real.length);
  const stepCosine = Math.cos(phaseStep);
  const stepSine = Math.sin(phaseStep);
  let cosine = gain;
  let sine = 0;
  for (let index = 0; index < real.length; index++) {
    output.real[index] = real[index] * cosine - imaginary[index] * sine;
    output.imaginary[index] = real[index] * sine + imaginary[index] * cosine;
    const nextCosine = cosine * stepCosine - sine * stepSine;
    sine = cosine * stepSine + sine * stepCosine;
    cosine = nextCosine;
  }
  return output;
}
