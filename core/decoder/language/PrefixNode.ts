/** What one source of words predicts after the first symbols of a word. */
export interface PrefixNode {
  /** Indices of the symbols that can follow, possibly with WORD_END. */
  readonly symbols: readonly number[];
  /** Probability of each of `symbols`; they sum to 1. */
  readonly probabilities: readonly number[];
  /** Returns the node after `symbols[branch]`. */
  getChild(branch: number): PrefixNode;
}
