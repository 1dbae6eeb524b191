import { mapPacked } from '@/core/collections/mapPacked';
import { correlateAmplitudes } from '@/core/dsp/correlateAmplitudes';

import type { Envelope } from './EnvelopeReader';

/** Three seconds. */
const MAX_SPECTRUM_COUNT = 120;
/** Either tone is on while the two together have this share of their peak power. */
const ON_POWER_RATIO = 0.1;
/** Two stations that take turns change over less often than this. */
const MIN_CHANGE_COUNT = 6;
/** Tones that change over this often per spectrum may be data that is sent in bursts... */
const MIN_DATA_CHANGE_RATE = 0.2;
/** ...so silences of this many spectra are left out. Fast Morse has shorter ones too. */
const MIN_BURST_GAP_SPECTRA = 6;
/** Two independent stations' amplitudes seldom correlate as strongly. */
const MAX_CORRELATION = -0.65;

/** Returns whether two tones were keyed against each other when they were last on. */
export function isFskPair(first: Envelope, second: Envelope): boolean {
  const onOffsets = listOnOffsets(first, second);
  const isFirstStronger = mapPacked(
    onOffsets,
    (offset) => first.powers[offset] > second.powers[offset],
  );
  const changeCount = isFirstStronger
    .slice(1)
    .filter(
      (isStronger, index) => isStronger !== isFirstStronger[index],
    ).length;
  if (changeCount < MIN_CHANGE_COUNT) return false;

  const isDataRate = changeCount > MIN_DATA_CHANGE_RATE * onOffsets.length;
  const offsets = Float64Array.from(
    fillGaps(onOffsets, isDataRate ? MIN_BURST_GAP_SPECTRA : Infinity),
  );
  const selectPowers = ({ powers }: Envelope) =>
    offsets.map((offset) => powers[offset]);
  return (
    correlateAmplitudes(selectPowers(first), selectPowers(second)) <
    MAX_CORRELATION
  );
}

function listOnOffsets(first: Envelope, second: Envelope): number[] {
  const minPower = ON_POWER_RATIO * Math.max(first.peakPower, second.peakPower);
  const offsets: number[] = [];
  for (let offset = 0; offset < first.powers.length; offset++) {
    if (first.powers[offset] + second.powers[offset] > minPower)
      offsets.push(offset);
  }
  const startOffset = offsets[offsets.length - 1] - MAX_SPECTRUM_COUNT;
  return offsets.filter((offset) => offset > startOffset);
}

/** Adds the missing offsets of every gap that is shorter than `maxLength`. */
function fillGaps(offsets: number[], maxLength: number): number[] {
  const filled = offsets.slice(0, 1);
  for (let index = 1; index < offsets.length; index++) {
    const gapLength = offsets[index] - offsets[index - 1] - 1;
    const firstOffset =
      offsets[index] - (gapLength < maxLength ? gapLength : 0);
    for (let offset = firstOffset; offset <= offsets[index]; offset++)
      filled.push(offset);
  }
  return filled;
}
