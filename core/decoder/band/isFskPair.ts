import { correlateAmplitudes } from '@/core/dsp/correlateAmplitudes';

import type { Envelope } from './EnvelopeReader';

/** The last three seconds in which either tone is on are compared. */
const MAX_SPECTRUM_COUNT = 120;
/** Either tone is on while the two together have this share of their peak power. */
const ON_POWER_RATIO = 0.1;
/** Two stations that take turns change over less often than this. */
const MIN_CHANGE_COUNT = 6;
/** Two independent stations' amplitudes seldom correlate as strongly. */
const MAX_CORRELATION = -0.65;

/** Returns whether two tones are keyed against each other. */
export function isFskPair(first: Envelope, second: Envelope): boolean {
  const minPower = ON_POWER_RATIO * Math.max(first.peakPower, second.peakPower);
  const isOn = (offset: number) =>
    first.powers[offset] + second.powers[offset] > minPower;
  let endOffset = first.powers.length;
  while (endOffset > 0 && !isOn(endOffset - 1)) endOffset--;
  let startOffset = Math.max(0, endOffset - MAX_SPECTRUM_COUNT);
  while (startOffset < endOffset && !isOn(startOffset)) startOffset++;

  const firstPowers = first.powers.subarray(startOffset, endOffset);
  const secondPowers = second.powers.subarray(startOffset, endOffset);
  return (
    correlateAmplitudes(firstPowers, secondPowers) < MAX_CORRELATION &&
    countChanges(firstPowers, secondPowers) >= MIN_CHANGE_COUNT
  );
}

/** Counts how often the stronger of two tones changes. */
function countChanges(
  firstPowers: Float64Array,
  secondPowers: Float64Array,
): number {
  const signs = firstPowers.map((power, index) =>
    Math.sign(power - secondPowers[index]),
  );
  return signs.subarray(1).filter((sign, index) => sign !== signs[index])
    .length;
}
