/**
 * As `items.map`, for code that runs in every block. V8's own `map` returns a
 * packed array until its caller is optimized and a holey one after that, so
 * every function that reads the result is deoptimized and compiled again.
 */
export function mapPacked<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item, index: number) => Result,
): Result[] {
  // Overwriting a copy is faster than growing an array.
  const results: unknown[] = items.slice();
  for (let index = 0; index < items.length; index++) {
    results[index] = convertItem(items[index], index);
  }
  return results as Result[];
}
