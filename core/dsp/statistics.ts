export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** Returns the value at rank `fraction` (0 to 1) of a non-empty list. */
export function computeQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.round(fraction * (sorted.length - 1))];
}

export function computeSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}
