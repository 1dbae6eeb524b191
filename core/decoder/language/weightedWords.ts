export type WeightedWord = readonly [word: string, weight: number];

/** Weights are stored as costs of this many nats, so within 13 %. */
const COST_STEP = 0.25;

/** Writes `cost:WORD WORD|cost:WORD`, with the heaviest word at cost 0. */
export function formatWeightedWords(entries: readonly WeightedWord[]): string {
  const maxWeight = entries.reduce((max, entry) => Math.max(max, entry[1]), 0);
  const wordsByCost: string[][] = [];
  for (const [word, weight] of entries) {
    const cost = Math.round(Math.log(maxWeight / weight) / COST_STEP);
    (wordsByCost[cost] ??= []).push(word);
  }
  return wordsByCost
    .flatMap((words, cost) => `${cost}:${words.sort().join(' ')}`)
    .join('|');
}

export function parseWeightedWords(text: string): WeightedWord[] {
  if (text === '') return [];
  return text.split('|').flatMap((group) => {
    const [cost, words] = group.split(':');
    const weight = Math.exp(-COST_STEP * Number(cost));
    return words.split(' ').map((word): WeightedWord => [word, weight]);
  });
}
