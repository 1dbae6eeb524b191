/** The run of spectra with the most evidence for a keyed tone. */
interface KeyingEvidence {
  /** Noise alone exceeds a score s with a probability of about exp(-s / 2). */
  score: number;
  /** Offset of the run's last spectrum. */
  lastOffset: number;
}

/** Power over noise that counts neither way: half-way to a tone at -16 dB. */
const NEUTRAL_RATIO = 1.5;
/** One spectrum may be a chance peak in a crash of static. The shortest dit fills two. */
const MAX_SPECTRUM_SCORE = 16;
/** Makes the score of a strong signal count its marks, whatever their length. */
export const MAX_MARK_SCORE = 35;
/** A mark has ended when the power has fallen to this share of its peak. */
const MARK_END_RATIO = 0.4;

/** A mask holds noise too, which is not to be counted twice. */
const MASK_NOISE_RATIO = 2;

/** A spectrum with this share of a tone's peak power is part of a mark. */
const MARK_POWER_RATIO = 0.15;

/**
 * Runs a cumulative sum test on a tone's `powers`. Power up to the `mask` may
 * stem from other tones, so it counts neither for the tone nor against it.
 */
export function measureKeying(
  powers: Float64Array,
  noisePowers: Float64Array,
  mask = { powers, gain: 0 },
): KeyingEvidence {
  const { powers: maskPowers, gain: maskGain } = mask;
  const { length } = powers;
  let bestScore = 0;
  let lastOffset = 0;
  let score = 0;
  let markPower = 0;
  let markAllowance = MAX_MARK_SCORE;
  for (let offset = 0; offset < length; offset++) {
    const power = powers[offset];
    const noisePower = noisePowers[offset];
    const maskPower = maskPowers[offset] - MASK_NOISE_RATIO * noisePower;
    const expectedPower =
      maskPower > 0 ? noisePower + maskGain * maskPower : noisePower;
    if (power < MARK_END_RATIO * markPower) {
      markAllowance = MAX_MARK_SCORE;
      markPower = power;
    } else if (power > markPower) {
      markPower = power;
    }
    let excess = power / expectedPower - NEUTRAL_RATIO;
    if (excess < 0) {
      score += (excess * noisePower) / expectedPower;
      if (score < 0) score = 0;
      continue;
    }
    if (excess > MAX_SPECTRUM_SCORE) excess = MAX_SPECTRUM_SCORE;
    if (excess > markAllowance) excess = markAllowance;
    markAllowance -= excess;
    score += excess;
    if (score >= bestScore) {
      bestScore = score;
      lastOffset = offset;
    }
  }
  return { score: bestScore, lastOffset };
}

/**
 * Returns the offsets at which a tone is keyed down and clear of other tones'
 * sidebands; null unless a mark has ended, since a carrier has one long mark.
 */
export function findMarkOffsets(
  powers: Float64Array,
  sidebandPowers: Float64Array,
): { offsets: number[]; peakPower: number } | null {
  const ownPowers = powers.map(
    (power, offset) => power - sidebandPowers[offset],
  );
  const peakPower = ownPowers.reduce(
    (peak, power) => (power > peak ? power : peak),
    0,
  );
  const markPower = MARK_POWER_RATIO * peakPower;
  const offsets: number[] = [];
  let hasPeaked = false;
  let hasGap = false;
  for (let offset = 0; offset < powers.length; offset++) {
    if (ownPowers[offset] > markPower) offsets.push(offset);
    hasPeaked ||= ownPowers[offset] > MARK_END_RATIO * peakPower;
    hasGap ||= hasPeaked && powers[offset] < MARK_END_RATIO * peakPower;
  }
  return hasGap ? { offsets, peakPower } : null;
}
