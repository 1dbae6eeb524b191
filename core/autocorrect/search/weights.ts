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
  /** Factor on -ln(1 - confidence) of the live decoder's equal symbol. */
  liveSymbol: number;
  /** For ending, or not ending, a word as the live decoder does. */
  liveBoundaryBonus: number;
  /** Least score for following the live decoder away from the network's reading... */
  liveDeparture: number;
  /** ...and for each further edge, and each further step, on that path. */
  liveEdge: number;
  liveStay: number;
  /** For a word that ends where the live decoder has no symbol. */
  newWord: number;
  /** For a word that the live decoder copies with certainty shortly afterwards. */
  repetitionBonus: number;
}

/** Fitted on simulated clips and on the training recordings. */
export const SEARCH_WEIGHTS: SearchWeights = {
  symbol: 0.8,
  boundary: 0.8,
  elementBonus: 0.5,
  symbolBonus: 1.1,
  wordBonus: 0.8,
  minSymbolScore: -4,
  liveSymbol: 0.5,
  liveBoundaryBonus: 1,
  liveDeparture: -5,
  liveEdge: -0.2,
  liveStay: -0.02,
  newWord: -0.5,
  repetitionBonus: 3,
};
