import { computeSum } from '@/core/dsp/statistics';

/** Returns a number in [0, 1), as Math.random does. */
export type RandomSource = () => number;

/** Picks one of `items`, with a probability proportional to its weight. */
export function pickItem<Item>(
  items: readonly Item[],
  random: RandomSource,
  getWeight: (item: Item) => number = () => 1,
): Item {
  const weights = items.map((item) => getWeight(item));
  let remainingWeight = random() * computeSum(weights);
  for (let index = 0; index < items.length; index++) {
    remainingWeight -= weights[index];
    if (remainingWeight < 0) {
      return items[index];
    }
  }
  return items[items.length - 1];
}
