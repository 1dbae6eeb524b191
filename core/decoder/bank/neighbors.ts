import type { Channel } from './Channel';
import { type Clearance, FULL_CLEARANCE_HZ } from './channelFilter';
import { type ClickSource, computeClickGain } from './InterferenceMeter';

/** A neighbour this much weaker does less harm than a narrower filter would. */
const MIN_NEIGHBOR_POWER_RATIO = 0.01;
/** Keeps the passband open when two stations drift together. */
const MIN_CLEARANCE_HZ = 40;
/** Clicks this far below a station's marks change nothing. */
const MIN_CLICK_POWER_RATIO = 0.01;
const MAX_CLICK_SOURCE_COUNT = 3;

export function measureClearance(
  channel: Channel,
  neighbors: readonly Channel[],
): Clearance {
  const clearance = { belowHz: FULL_CLEARANCE_HZ, aboveHz: FULL_CLEARANCE_HZ };
  for (const { toneHz, power } of neighbors) {
    if (power < MIN_NEIGHBOR_POWER_RATIO * channel.power) continue;
    const side = toneHz < channel.toneHz ? 'belowHz' : 'aboveHz';
    const distanceHz = Math.max(
      MIN_CLEARANCE_HZ,
      Math.abs(toneHz - channel.toneHz),
    );
    clearance[side] = Math.min(clearance[side], distanceHz);
  }
  return clearance;
}

/** Returns the neighbours whose key clicks are strongest in `channel`. */
export function findClickSources(
  channel: Channel,
  neighbors: readonly Channel[],
): ClickSource[] {
  return neighbors
    .filter((neighbor) => !neighbor.isIdle())
    .map((neighbor) => ({
      channel: neighbor,
      gain: computeClickGain(neighbor.toneHz - channel.toneHz),
    }))
    .filter(
      (source) =>
        source.gain * source.channel.power >
        MIN_CLICK_POWER_RATIO * channel.power,
    )
    .sort(
      (first, second) =>
        second.gain * second.channel.power - first.gain * first.channel.power,
    )
    .slice(0, MAX_CLICK_SOURCE_COUNT);
}
