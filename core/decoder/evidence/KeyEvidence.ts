/** The key detector works on this many samples of baseband at a time. */
export const BLOCK_SAMPLES = 10;

/** What the audio says about the key in one sample of baseband. */
export interface SampleEvidence {
  /** Probability that the key is down, given that it was up in the sample before. */
  rise: number;
  /** Probability that the key is up, given that it was down in the sample before. */
  fall: number;
  /** Probability that no station is sending, given that the key was up. */
  silence: number;
}

/**
 * `rise` and `fall` of a station when the audio says nothing: random keying
 * with an edge every 14 samples. The search substitutes Morse timing for it.
 */
export const EDGE_PRIOR = 0.07;

/** A time at which the key may have moved. */
export interface KeyEdge {
  isRise: boolean;
  /** Mean and variance of the time, in fractional frames. */
  frame: number;
  variance: number;
  /** Likelihood ratio against random keying, integrated over the time in frames. */
  weight: number;
  /** Expected number of key-down frames before the edge, under random keying. */
  downFrameCount: number;
  /** Mean power of the samples on the mark's side of the edge. */
  markPower: number;
}

/** One step of the search's input: an interval without an edge, then a possible edge. */
export interface KeyEvidence {
  /** Likelihood ratios, against random keying, of the key staying up and down. */
  staysUp: number;
  staysDown: number;
  /** `edge.weight` is relative to the key staying where it was. */
  edge: KeyEdge | null;
  endFrame: number;
}
