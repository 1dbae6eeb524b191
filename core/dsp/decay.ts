const TABLE_LIMIT = 12;
const TABLE_STEPS_PER_UNIT = 64;

const TABLE = new Float64Array(TABLE_LIMIT * TABLE_STEPS_PER_UNIT).map(
  (_, index) => Math.exp(-(index + 0.5) / TABLE_STEPS_PER_UNIT),
);

/** A fast exp(-x) for x ≥ 0: within 1 %, or 0 once that is below 1e-5. */
export function evaluateDecay(x: number): number {
  return x < TABLE_LIMIT ? TABLE[(x * TABLE_STEPS_PER_UNIT) | 0] : 0;
}
