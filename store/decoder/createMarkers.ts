import { shallow } from 'zustand/vanilla/shallow';

import { roundTone } from '@/core/transcript/labels';
import { isCallingUser } from '@/core/transcript/stationOrder';
import type { Station } from '@/core/transcript/types';

/** What the waterfall shows of one station. */
export interface StationMarker {
  stationId: number;
  toneHz: number;
  callsign: string | null;
  isFollowed: boolean;
  /** True if it is followed, or has sent the last line of the transcript. */
  isShown: boolean;
  isCallingUser: boolean;
}

interface MarkerOptions {
  followedStationId: number | null;
  lastStationId: number | null;
  ownCall: string;
}

/**
 * Returns the markers in the order in which they get room for a label, or
 * `previous` if they are equal, as they are after most words.
 */
export function createMarkers(
  stations: readonly Station[],
  { followedStationId, lastStationId, ownCall }: MarkerOptions,
  previous: StationMarker[],
): StationMarker[] {
  const markers = stations
    .map((station) => ({
      stationId: station.id,
      toneHz: roundTone(station.toneHz),
      callsign: station.callsign,
      isFollowed: station.id === followedStationId,
      isShown: station.id === (followedStationId ?? lastStationId),
      isCallingUser: isCallingUser(station, ownCall),
    }))
    .sort((first, second) => getPriority(second) - getPriority(first));
  const isUnchanged =
    markers.length === previous.length &&
    markers.every((marker, index) => shallow(marker, previous[index]));
  return isUnchanged ? previous : markers;
}

function getPriority(marker: StationMarker): number {
  return 2 * Number(marker.isFollowed) + Number(marker.isCallingUser);
}
