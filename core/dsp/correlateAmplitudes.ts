/** Returns the correlation coefficient of the square roots of two power series. */
export function correlateAmplitudes(
  firstPowers: Float64Array,
  secondPowers: Float64Array,
): number {
  const { length } = firstPowers;
  const { sqrt } = Math;
  let firstSum = 0;
  let secondSum = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  let productSum = 0;
  for (let index = 0; index < length; index++) {
    const first = sqrt(firstPowers[index]);
    const second = sqrt(secondPowers[index]);
    firstSum += first;
    secondSum += second;
    firstEnergy += first * first;
    secondEnergy += second * second;
    productSum += first * second;
  }
  return (
    (length * productSum - firstSum * secondSum) /
    sqrt(
      (length * firstEnergy - firstSum ** 2) *
        (length * secondEnergy - secondSum ** 2),
    )
  );
}
