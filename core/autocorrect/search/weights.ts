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
  /** Factor on all of the above where the signal is clear. */
  clearLanguageScale: number;
  /** Factor on -ln(1 - confidence) of the live decoder's equal symbol. */
  liveSymbol: number;
  /** For ending, or not ending, a word as the live decoder does. */
  liveBoundaryBonus: number;
  /** For a word that is sent again shortly afterwards. */
  repetitionBonus: number;
}

/** Fitted on simulated clips and on the training recordings. */
export const SEARCH_WEIGHTS: SearchWeights = {
  symbol: 0.9,
  boundary: 0.9,
  elementBonus: 0.6,
  symbolBonus: 1.2,
  wordBonus: 0.9,
  clearLanguageScale: 0.45,
  liveSymbol: 0.6,
  liveBoundaryBonus: 1,
  repetitionBonus: 3,
};
