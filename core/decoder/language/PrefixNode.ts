import { computeSum } from '@/core/dsp/statistics';

import { type SymbolSet, WORD_END } from './symbols';

/** A sum over fewer branches is faster than its cache is small. */
const MIN_CACHED_BRANCH_COUNT = 5;

/** What one source of words predicts after the first symbols of a word. */
export class PrefixNode {
  /** Probability of each of `symbols`. */
  readonly probabilities: readonly number[];
  readonly endProbability: number;
  readonly totalWeight: number;
  private readonly children: (PrefixNode | undefined)[] = [];
  private readonly setProbabilities: (number | undefined)[] = [];

  /**
   * `symbols` are the indices that can follow, possibly with WORD_END.
   * `createChild` is called on the first visit of each branch.
   */
  constructor(
    readonly symbols: readonly number[],
    weights: readonly number[],
    private readonly createChild: (branch: number) => PrefixNode,
  ) {
    this.totalWeight = computeSum(weights);
    this.probabilities = weights.map((weight) => weight / this.totalWeight);
    const endBranch = symbols.indexOf(WORD_END);
    this.endProbability = endBranch < 0 ? 0 : this.probabilities[endBranch];
  }

  /** Returns the node after `symbols[branch]`. */
  getChild(branch: number): PrefixNode {
    return (this.children[branch] ??= this.createChild(branch));
  }

  sumProbabilities({ id, hasSymbol }: SymbolSet): number {
    const { symbols, probabilities } = this;
    const isCached = symbols.length >= MIN_CACHED_BRANCH_COUNT;
    let sum = isCached ? this.setProbabilities[id] : undefined;
    if (sum !== undefined) return sum;
    sum = 0;
    for (let branch = 0; branch < symbols.length; branch++) {
      if (hasSymbol[symbols[branch]]) sum += probabilities[branch];
    }
    if (isCached) this.setProbabilities[id] = sum;
    return sum;
  }
}
