import { MAX_SAMPLE } from './SampleHistory';

/** One second-order section: (1 + zero·z⁻¹ + z⁻²) / (1 + a1·z⁻¹ + a2·z⁻²). */
interface Section {
  zero: number;
  a1: number;
  a2: number;
}

const ORDER = 8;
const RIPPLE_DB = 0.1;
/** The theta series converge to double precision within this many terms. */
const SERIES_TERM_COUNT = 5;
/** Keeps the state out of the slow subnormal range, and rounds to 0 in 32 bits. */
const SUBNORMAL_GUARD = 1e-60;

/** Evaluates the ratio of theta series that gives Jacobi's elliptic sine. */
function evaluateThetaRatio(
  nome: number,
  angle: number,
  sine: (angle: number) => number,
  cosine: (angle: number) => number,
): number {
  let numerator = 0;
  let denominator = -1;
  for (let term = 0; term < SERIES_TERM_COUNT; term++) {
    const sign = (-1) ** term;
    numerator +=
      sign * nome ** (term * (term + 1)) * sine((2 * term + 1) * angle);
    denominator += 2 * sign * nome ** (term * term) * cosine(2 * term * angle);
  }
  return (2 * nome ** 0.25 * numerator) / denominator;
}

/** Designs the analog prototype, and applies the bilinear transform. */
function designSections(passEdge: number, stopEdge: number): Section[] {
  const passFrequency = Math.tan(Math.PI * passEdge);
  const stopFrequency = Math.tan(Math.PI * stopEdge);
  const selectivity = passFrequency / stopFrequency;
  const scale = Math.sqrt(passFrequency * stopFrequency);
  const root = (1 - selectivity ** 2) ** 0.25;
  const firstTerm = (0.5 * (1 - root)) / (1 + root);
  const nome = firstTerm + 2 * firstTerm ** 5 + 15 * firstTerm ** 9;
  const rippleAngle = Math.atanh(10 ** (-RIPPLE_DB / 20)) / ORDER;
  const sigma = evaluateThetaRatio(nome, rippleAngle, Math.sinh, Math.cosh);
  const computeRadical = (square: number) =>
    Math.sqrt((1 + selectivity * square) * (1 + square / selectivity));

  return Array.from({ length: ORDER / 2 }, (_, index) => {
    const omega = evaluateThetaRatio(
      nome,
      (Math.PI * (index + 0.5)) / ORDER,
      Math.sin,
      Math.cos,
    );
    const poleScale = scale / (1 + (sigma * omega) ** 2);
    const damping = poleScale * sigma * computeRadical(-(omega ** 2));
    const poleSquare =
      damping ** 2 + (poleScale * omega * computeRadical(sigma ** 2)) ** 2;
    const zeroSquare = (scale / omega) ** 2;
    const a0 = 1 + 2 * damping + poleSquare;
    return {
      zero: (2 * (zeroSquare - 1)) / (zeroSquare + 1),
      a1: (2 * (poleSquare - 1)) / a0,
      a2: (1 - 2 * damping + poleSquare) / a0,
    };
  });
}

/**
 * Streaming low-pass filter of order 8. Its state stays in local variables, so
 * on Hermes it costs a fraction of a FIR filter with the same transition.
 */
export class EllipticLowPass {
  private readonly sections: Section[];
  private readonly gain: number;
  private state: number[] = new Array(ORDER).fill(0);

  /** Both edges are in cycles per sample, below 0.5. */
  constructor(passEdge: number, stopEdge: number) {
    this.sections = designSections(passEdge, stopEdge);
    this.gain = this.sections.reduce(
      (gain, { zero, a1, a2 }) => (gain * (1 + a1 + a2)) / (2 + zero),
      1,
    );
  }

  /** Reads NaN or a corrupt sample as 0, since it would stay in the state. */
  filterSamples(input: Float32Array, output: Float32Array): void {
    const { gain } = this;
    const [
      { zero: zeroA, a1: a1A, a2: a2A },
      { zero: zeroB, a1: a1B, a2: a2B },
      { zero: zeroC, a1: a1C, a2: a2C },
      { zero: zeroD, a1: a1D, a2: a2D },
    ] = this.sections;
    let [lastA, olderA, lastB, olderB, lastC, olderC, lastD, olderD] =
      this.state;
    const { length } = input;
    const maxSquare = MAX_SAMPLE ** 2;
    const guard = SUBNORMAL_GUARD;
    for (let index = 0; index < length; index++) {
      const sample = input[index];
      const nextA =
        (sample * sample < maxSquare ? sample + guard : 0) -
        a1A * lastA -
        a2A * olderA;
      const nextB = nextA + zeroA * lastA + olderA - a1B * lastB - a2B * olderB;
      const nextC = nextB + zeroB * lastB + olderB - a1C * lastC - a2C * olderC;
      const nextD = nextC + zeroC * lastC + olderC - a1D * lastD - a2D * olderD;
      output[index] = gain * (nextD + zeroD * lastD + olderD);
      olderA = lastA;
      olderB = lastB;
      olderC = lastC;
      olderD = lastD;
      lastA = nextA;
      lastB = nextB;
      lastC = nextC;
      lastD = nextD;
    }
    this.state = [lastA, olderA, lastB, olderB, lastC, olderC, lastD, olderD];
  }
}
