import { computeSum } from '@/core/dsp/statistics';

import type { PrefixNode } from './PrefixNode';
import { readSymbolAt, SYMBOLS } from './symbols';
import type { WeightedWord } from './weightedWords';

/** Weight of a word with each mark attached, relative to the bare word. */
const PUNCTUATION_WEIGHTS = Object.entries({
  ',': 0.025,
  '.': 0.025,
  '?': 0.015,
  '=': 0.003,
});

/** A trie over a word list, whose nodes are built when first visited. */
export class LexiconNode implements PrefixNode {
  readonly symbols: number[] = [];
  readonly probabilities: number[];
  private readonly branchWords: WeightedWord[][] = [];
  private readonly children: (LexiconNode | undefined)[];

  /** All `words` share their first `offset` characters. */
  constructor(
    words: readonly WeightedWord[],
    private readonly offset = 0,
  ) {
    for (const entry of words) {
      this.addWord(entry);
      if (entry[0].length === offset) this.addPunctuatedForms(entry);
    }
    const weights = this.branchWords.map((branch) =>
      branch.reduce((sum, entry) => sum + entry[1], 0),
    );
    const totalWeight = computeSum(weights);
    this.probabilities = weights.map((weight) => weight / totalWeight);
    this.children = weights.map(() => undefined);
  }

  getChild(branch: number): PrefixNode {
    return (this.children[branch] ??= new LexiconNode(
      this.branchWords[branch],
      this.offset + SYMBOLS[this.symbols[branch]].length,
    ));
  }

  private addWord(entry: WeightedWord): void {
    const symbol = readSymbolAt(entry[0], this.offset);
    const branch = this.symbols.indexOf(symbol);
    if (branch >= 0) {
      this.branchWords[branch].push(entry);
    } else {
      this.symbols.push(symbol);
      this.branchWords.push([entry]);
    }
  }

  private addPunctuatedForms([word, weight]: WeightedWord): void {
    if (!/\w$/.test(word)) return;
    for (const [mark, ratio] of PUNCTUATION_WEIGHTS) {
      this.addWord([word + mark, weight * ratio]);
    }
  }
}
