export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/**
 * Returns the value at rank `fraction` (0 to 1), by quickselect; 0 for an empty
 * list.
 */
export function computeQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  const { length } = values;
  const list = new Array<number>(length);
  for (let index = 0; index < length; index++) list[index] = values[index];
  const rank = Math.round(fraction * (list.length - 1));
  for (let first = 0, last = list.length - 1; first < last;) {
    const pivot = list[rank];
    let low = first;
    let high = last;
    while (low <= high) {
      while (list[low] < pivot) low++;
      while (list[high] > pivot) high--;
      if (low > high) break;
      const lowValue = list[low];
      list[low++] = list[high];
      list[high--] = lowValue;
    }
    if (high < rank) first = low;
    if (low > rank) last = high;
  }
  return list[rank] ?? 0;
}

export function computeSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

/** NaN for no values. */
export function computeMean(values: ArrayLike<number>): number {
  return computeSum(values) / values.length;
}
