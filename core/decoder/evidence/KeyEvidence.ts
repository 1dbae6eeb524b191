/** What the audio says about the key in one frame: the input of the search. */
export interface KeyEvidence {
  /** Probability that the key is down, given that it was up in the frame before. */
  rise: number;
  /** Probability that the key is up, given that it was down in the frame before. */
  fall: number;
}

/**
 * `rise` and `fall` when the audio says nothing: a key that moves every 170 ms.
 * The search divides this prior out and puts Morse timing in its place.
 */
export const EDGE_PRIOR = 0.06;
