/** How much each source of knowledge counts beside the network, in nats. */
export interface SearchWeights {
  /** Factor on the language model's log-probability of a symbol. */
  symbol: number;
  /** Factor on its log-probability that a word ends, or goes on. */
  boundary: number;
  /** These three cancel the prior that the network learned in training. */
  elementBonus: number;
  symbolBonus: number;
  wordBonus: number;
  /** Least score of a symbol, which lets a clear signal carry any text. */
  minSymbolScore: number;
  /** Factor on the log odds of the live decoder's equal symbol. */
  liveSymbol: number;
  /** For ending, or not ending, a word as the live decoder does. */
  liveBoundaryBonus: number;
  /** Least probability of a transition within a live word. */
  minLiveTransition: number;
  /** For a symbol where the live decoder has none: within a word, and at its end. */
  newSymbol: number;
  newWord: number;
}

/** Chosen on simulated clips and on the benchmark corpora. */
export const SEARCH_WEIGHTS: SearchWeights = {
  symbol: 0.85,
  boundary: 0.9,
  elementBonus: 0.5,
  symbolBonus: 1.15,
  wordBonus: 0.45,
  minSymbolScore: -3.5,
  liveSymbol: 0.3,
  liveBoundaryBonus: 1,
  minLiveTransition: 0.007,
  newSymbol: -1.5,
  newWord: -4,
};
