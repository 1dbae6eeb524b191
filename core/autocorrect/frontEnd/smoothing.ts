import { type ComplexArray, rotateComplex } from '@/core/dsp/complexArray';

/**
 * Moving average whose weights fall linearly to zero at a distance of `radius`.
 * Values outside the array count as zero.
 */
export function smoothValues(
  values: Float64Array,
  radius: number,
): Float64Array {
  const { length } = values;
  const trailingSums = new Float64Array(length + radius);
  let sum = 0;
  for (let index = 0; index < trailingSums.length; index++) {
    if (index < length) sum += values[index];
    if (index >= radius) sum -= values[index - radius];
    trailingSums[index] = sum;
  }
  const averages = new Float64Array(length);
  sum = 0;
  for (let index = 0; index < radius; index++) sum += trailingSums[index];
  for (let index = 0; index < length; index++) {
    averages[index] = sum / (radius * radius);
    sum += trailingSums[index + radius] - trailingSums[index];
  }
  return averages;
}

export function smoothComplex(
  { real, imaginary }: ComplexArray,
  radius: number,
): ComplexArray {
  return {
    real: smoothValues(real, radius),
    imaginary: smoothValues(imaginary, radius),
  };
}

/** Returns the part of `values` near `frequency`, in cycles per sample. */
export function isolateFrequency(
  values: ComplexArray,
  frequency: number,
  radius: number,
): ComplexArray {
  const phaseStep = 2 * Math.PI * frequency;
  return rotateComplex(
    smoothComplex(rotateComplex(values, -phaseStep), radius),
    phaseStep,
  );
}
