import { createHannWindow } from './kernels';

/** Filters run three at a time, which shares the loop's cost on Hermes. */
const FILTERS_PER_PASS = 3;

/**
 * Measures the power of a Hann-windowed frame in consecutive DFT bins. Bin k
 * has k cycles in a frame. A sine of amplitude A has power A².
 */
export class GoertzelBank {
  private readonly coefficients: Float64Array;
  private readonly window: Float64Array;
  private readonly folded: Float64Array;
  private readonly powers: Float64Array;

  /** `frameLength` must be a multiple of 4. */
  constructor(
    private readonly firstBin: number,
    private readonly binCount: number,
    frameLength: number,
  ) {
    this.powers = new Float64Array(binCount + 2 * FILTERS_PER_PASS);
    this.coefficients = this.powers.map(
      (_, index) =>
        2 * Math.cos((2 * Math.PI * (firstBin + index)) / frameLength),
    );
    this.window = createHannWindow(frameLength, 4 / frameLength);
    this.folded = new Float64Array(frameLength / 2);
  }

  /** Writes one power per bin to `output`. */
  measurePowers(frame: Float32Array, output: Float64Array): void {
    const { binCount, powers } = this;
    for (let parity = 0; parity < 2; parity++) {
      this.foldFrame(frame, (this.firstBin + parity) % 2 === 0 ? 1 : -1);
      for (
        let index = parity;
        index < binCount;
        index += 2 * FILTERS_PER_PASS
      ) {
        this.runFilters(index);
      }
    }
    for (let index = 0; index < binCount; index++) {
      output[index] = powers[index];
    }
  }

  /**
   * Halves the work: even bins depend only on the sum of the frame's halves,
   * and odd bins on their difference.
   */
  private foldFrame(frame: Float32Array, sign: number): void {
    const { window, folded } = this;
    const { length } = folded;
    for (let early = 0, late = length; early < length; early++, late++) {
      folded[early] =
        window[early] * frame[early] + sign * window[late] * frame[late];
    }
  }

  private runFilters(index: number): void {
    const { coefficients, folded, powers } = this;
    const { length } = folded;
    const coefficientA = coefficients[index];
    const coefficientB = coefficients[index + 2];
    const coefficientC = coefficients[index + 4];
    // Each filter's state after an even and after an odd sample.
    let evenA = 0;
    let evenB = 0;
    let evenC = 0;
    let oddA = 0;
    let oddB = 0;
    let oddC = 0;
    for (let position = 0; position < length; position += 2) {
      const evenSample = folded[position];
      const oddSample = folded[position + 1];
      evenA = evenSample - evenA + coefficientA * oddA;
      evenB = evenSample - evenB + coefficientB * oddB;
      evenC = evenSample - evenC + coefficientC * oddC;
      oddA = oddSample - oddA + coefficientA * evenA;
      oddB = oddSample - oddB + coefficientB * evenB;
      oddC = oddSample - oddC + coefficientC * evenC;
    }
    powers[index] = evenA * (evenA - coefficientA * oddA) + oddA * oddA;
    powers[index + 2] = evenB * (evenB - coefficientB * oddB) + oddB * oddB;
    powers[index + 4] = evenC * (evenC - coefficientC * oddC) + oddC * oddC;
  }
}
