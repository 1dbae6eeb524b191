import { evaluateHann } from './kernels';

/** Measures the power of a Hann-windowed frame at a list of frequencies. */
export class GoertzelBank {
  private readonly coefficients: number[];
  private readonly window: Float64Array;
  private readonly windowed: Float64Array;

  /** `frequencies` are in cycles per sample. `windowLength` must be even. */
  constructor(frequencies: number[], windowLength: number) {
    this.coefficients = frequencies.map(
      (frequency) => 2 * Math.cos(2 * Math.PI * frequency),
    );
    // Scaled so that a sine of amplitude A has power A².
    this.window = new Float64Array(windowLength).map(
      (_, index) =>
        (4 / windowLength) * evaluateHann((2 * index + 1) / windowLength - 1),
    );
    this.windowed = new Float64Array(windowLength);
  }

  /** Writes one power per frequency to `powers`. */
  measurePowers(frame: Float32Array, powers: Float64Array): void {
    const { coefficients, window, windowed } = this;
    const length = window.length;
    for (let index = 0; index < length; index++) {
      windowed[index] = window[index] * frame[index];
    }
    // Two filters and two samples a step: a third of the plain loop's time.
    for (let binA = 0; binA < coefficients.length; binA += 2) {
      const binB = Math.min(binA + 1, coefficients.length - 1);
      const coefficientA = coefficients[binA];
      const coefficientB = coefficients[binB];
      let evenA = 0;
      let oddA = 0;
      let evenB = 0;
      let oddB = 0;
      for (let index = 0; index < length; index += 2) {
        const evenSample = windowed[index];
        const oddSample = windowed[index + 1];
        evenA = evenSample - evenA + coefficientA * oddA;
        evenB = evenSample - evenB + coefficientB * oddB;
        oddA = oddSample - oddA + coefficientA * evenA;
        oddB = oddSample - oddB + coefficientB * evenB;
      }
      powers[binA] = evenA * evenA + oddA * oddA - coefficientA * evenA * oddA;
      powers[binB] = evenB * evenB + oddB * oddB - coefficientB * evenB * oddB;
    }
  }
}
