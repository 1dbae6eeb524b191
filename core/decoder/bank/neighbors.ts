import { mapPacked } from '@/core/collections/mapPacked';
import { FRAMES_PER_SECOND } from '@/core/decoder/frames';

import type { Channel } from './Channel';
import type { Clearance } from './ChannelFilter';
import { FULL_CLEARANCE } from './Demodulator';
import type { Interferer } from './InterferenceMeter';

/** A neighbour this much weaker does less harm than a narrower filter would. */
const MIN_NEIGHBOR_POWER_RATIO = 0.01;
/** Keeps the passband open when two stations drift together. */
const MIN_CLEARANCE_HZ = 40;
/** A smaller change of the clearance is not worth a new filter. */
const CLEARANCE_TOLERANCE_HZ = 4;
/** This far inside its stopband edge, a filter is only 30 dB down. */
const LEAKAGE_MARGIN_HZ = 10;
/** Leakage this far below a station's marks changes nothing. */
const MIN_LEAKAGE_RATIO = 1e-5;
const MAX_INTERFERER_COUNT = 3;
/** A step of 1 in a tone d Hz away makes a click of amplitude up to this / d. */
const CLICK_WIDTH_HZ = 20;
/** Distortion in a receiver or a speaker keeps harmonics 15 dB down. */
const MAX_HARMONIC_GAIN = 0.03;
/** Gain of the narrowest filter for a neighbour that is inside its clearance. */
const TRANSITION_GAIN = 0.1;
/** The passband of a channel's filter. */
const PASSBAND_HZ = 85;

export function measureClearance(
  channel: Channel,
  neighbors: readonly Channel[],
): Clearance {
  const clearance = { ...FULL_CLEARANCE };
  for (const { toneHz } of neighbors.filter((neighbor) =>
    isFilteredOut(channel, neighbor),
  )) {
    const side = toneHz < channel.toneHz ? 'belowHz' : 'aboveHz';
    const distanceHz = Math.max(
      MIN_CLEARANCE_HZ,
      Math.abs(toneHz - channel.toneHz),
    );
    clearance[side] = Math.min(clearance[side], distanceHz);
  }
  return clearance;
}

/** `leaking` means that a new neighbour lies well inside the earlier filter. */
export function compareClearances(
  earlier: Clearance,
  later: Clearance,
): 'same' | 'different' | 'leaking' {
  const sides = ['belowHz', 'aboveHz'] as const;
  if (
    sides.some(
      (side) =>
        later[side] <
        Math.min(earlier[side], FRAMES_PER_SECOND) - LEAKAGE_MARGIN_HZ,
    )
  ) {
    return 'leaking';
  }
  return sides.every(
    (side) => Math.abs(later[side] - earlier[side]) < CLEARANCE_TOLERANCE_HZ,
  )
    ? 'same'
    : 'different';
}

/** Returns the neighbours that leak the most power into `channel`. */
export function findInterferers(
  channel: Channel,
  neighbors: readonly Channel[],
): Interferer[] {
  return mapPacked(neighbors, (neighbor) => {
    const clickGain =
      (CLICK_WIDTH_HZ /
        Math.max(
          MIN_CLEARANCE_HZ,
          Math.abs(neighbor.toneHz - channel.toneHz),
        )) **
      2;
    const toneGain = estimateToneGain(channel, neighbor);
    return {
      channel: neighbor,
      clickGain,
      toneGain,
      power: (clickGain + toneGain) * neighbor.power,
    };
  })
    .filter(({ power }) => power > MIN_LEAKAGE_RATIO * channel.power)
    .sort((first, second) => second.power - first.power)
    .slice(0, MAX_INTERFERER_COUNT);
}

function isFilteredOut(channel: Channel, neighbor: Channel): boolean {
  return neighbor.power >= MIN_NEIGHBOR_POWER_RATIO * channel.power;
}

function estimateToneGain(channel: Channel, neighbor: Channel): number {
  const order = Math.round(channel.toneHz / neighbor.toneHz);
  if (Math.abs(channel.toneHz - order * neighbor.toneHz) > PASSBAND_HZ)
    return 0;
  if (order > 1) return MAX_HARMONIC_GAIN;
  if (!isFilteredOut(channel, neighbor)) return 1;
  return Math.abs(channel.toneHz - neighbor.toneHz) <
    MIN_CLEARANCE_HZ + CLEARANCE_TOLERANCE_HZ
    ? TRANSITION_GAIN
    : 0;
}
