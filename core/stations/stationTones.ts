/** Half the spacing of the closest stations that are decoded separately. */
export const SAME_STATION_HZ = 22;

/** On a busy band, an answer comes from no further than this. */
const REPLY_RANGE_HZ = 250;

/** A station is a keyed tone: operators who share the tone share the station. */
export function isSameStation(firstHz: number, secondHz: number): boolean {
  return Math.abs(firstHz - secondHz) <= SAME_STATION_HZ;
}

export function isWithinReplyRange(firstHz: number, secondHz: number): boolean {
  return Math.abs(firstHz - secondHz) <= REPLY_RANGE_HZ;
}

/** Returns the item nearest to `toneHz`, if one is within `toleranceHz`. */
export function findNearestTone<Item extends { toneHz: number }>(
  items: Iterable<Item>,
  toneHz: number,
  toleranceHz = SAME_STATION_HZ,
): Item | undefined {
  let nearest: Item | undefined;
  let nearestDistanceHz = toleranceHz;
  for (const item of items) {
    const distanceHz = Math.abs(item.toneHz - toneHz);
    if (distanceHz <= nearestDistanceHz) {
      nearest = item;
      nearestDistanceHz = distanceHz;
    }
  }
  return nearest;
}
