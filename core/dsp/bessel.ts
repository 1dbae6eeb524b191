/** Beyond this argument the asymptote is within 1 % of the series. */
const TABLE_LIMIT = 16;
const TABLE_STEPS_PER_UNIT = 64;
const SERIES_TERM_COUNT = 40;

const TABLE = new Float64Array(TABLE_LIMIT * TABLE_STEPS_PER_UNIT).map(
  (_, index) => {
    const x = (index + 0.5) / TABLE_STEPS_PER_UNIT;
    let term = Math.exp(-x);
    let sum = term;
    for (let order = 1; order < SERIES_TERM_COUNT; order++) {
      term *= (x / (2 * order)) ** 2;
      sum += term;
    }
    return sum;
  },
);

/** Returns exp(-x) · I₀(x) within 1 %, for x ≥ 0. */
export function evaluateScaledBesselI0(x: number): number {
  return x < TABLE_LIMIT
    ? TABLE[(x * TABLE_STEPS_PER_UNIT) | 0]
    : 1 / Math.sqrt(2 * Math.PI * x);
}
