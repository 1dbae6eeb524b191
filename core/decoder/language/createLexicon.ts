import { PrefixNode } from './PrefixNode';
import { readSymbolAt, SYMBOLS } from './symbols';
import type { WeightedWord } from './weightedWords';

/** Weight of a word with each suffix attached, relative to the bare word. */
const SUFFIX_WEIGHTS = Object.entries({
  ',': 0.025,
  '.': 0.025,
  '?': 0.015,
  '=': 0.003,
  "'S": 0.002,
  '!': 0.001,
  ':': 0.001,
});
const BARE_WORD = /^\w+$/;

/**
 * Returns a trie over `words`, which share their first `offset` characters. Its
 * nodes are built when first visited.
 */
export function createLexicon(
  words: readonly WeightedWord[],
  offset = 0,
): PrefixNode {
  const symbols: number[] = [];
  const weights: number[] = [];
  const branchWords: WeightedWord[][] = [];
  const addWord = (entry: WeightedWord) => {
    const symbol = readSymbolAt(entry[0], offset);
    const branch = symbols.indexOf(symbol);
    if (branch >= 0) {
      weights[branch] += entry[1];
      branchWords[branch].push(entry);
    } else {
      symbols.push(symbol);
      weights.push(entry[1]);
      branchWords.push([entry]);
    }
  };
  for (let index = 0; index < words.length; index++) {
    const entry = words[index];
    addWord(entry);
    if (entry[0].length === offset && BARE_WORD.test(entry[0])) {
      SUFFIX_WEIGHTS.forEach((suffix) =>
        addWord([entry[0] + suffix[0], entry[1] * suffix[1]]),
      );
    }
  }
  return new PrefixNode(symbols, weights, (branch) =>
    createLexicon(
      branchWords[branch],
      offset + SYMBOLS[symbols[branch]].length,
    ),
  );
}
