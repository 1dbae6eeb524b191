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
  /** For a symbol that the live decoder is sure of at the same time. */
  liveSymbolBonus: number;
  /** For ending, or not ending, a word as the live decoder does. */
  liveBoundaryBonus: number;
  /** For a word that is sent again shortly afterwards. */
  repetitionBonus: number;
}

/** Fitted on simulated clips and on the training recordings. */
export const SEARCH_WEIGHTS: SearchWeights = {
  symbol: 0.8,
  boundary: 0.7,
  elementBonus: 0.8,
  symbolBonus: 0.6,
  wordBonus: 0.9,
  liveSymbolBonus: 0.5,
  liveBoundaryBonus: 0,
  repetitionBonus: 2,
};
