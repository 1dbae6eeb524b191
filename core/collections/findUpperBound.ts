/** Returns the index of the first of `sortedItems` whose key exceeds `value`. */
export function findUpperBound<Item>(
  sortedItems: readonly Item[],
  value: number,
  getKey: (item: Item) => number,
): number {
  let lowerBound = 0;
  let upperBound = sortedItems.length;
  while (lowerBound < upperBound) {
    const middleIndex = (lowerBound + upperBound) >> 1;
    if (getKey(sortedItems[middleIndex]) <= value) {
      lowerBound = middleIndex + 1;
    } else {
      upperBound = middleIndex;
    }
  }
  return lowerBound;
}
