import { splitCallsign } from '@/core/callsign/splitCallsign';
import { isNearCopy } from '@/core/operating/isNearCopy';

import type { Over, Station } from './types';

/** Longer than a partner's ordinary over, so that rows stay in place. */
const ACTIVE_DURATION_MS = 3 * 60_000;

/** One miscopied character still means the user. */
export function isCallingUser(station: Station, ownCall: string): boolean {
  const ownHomeCall = splitCallsign(ownCall).homeCall;
  return station.calledCallsigns.some((callsign) =>
    isNearCopy(splitCallsign(callsign).homeCall, ownHomeCall),
  );
}

/** Returns the followed station and those that sent shortly before the latest word, by tone. */
export function findActiveStations(
  stations: readonly Station[],
  followedStationId: number | null = null,
): Station[] {
  const latestMs = Math.max(...stations.map(getLastHeardMs));
  return stations
    .filter(
      (station) =>
        station.id === followedStationId ||
        latestMs - getLastHeardMs(station) < ACTIVE_DURATION_MS,
    )
    .sort((first, second) => first.toneHz - second.toneHz);
}

/**
 * Returns the active stations that call the user, the other active ones as the
 * waterfall shows them, and then the rest, newest first.
 */
export function sortStations(
  stations: readonly Station[],
  ownCall: string,
): Station[] {
  const activeStations = findActiveStations(stations);
  return [
    ...new Set([
      ...activeStations.filter((station) => isCallingUser(station, ownCall)),
      ...activeStations,
      ...[...stations].sort(
        (first, second) => getLastHeardMs(second) - getLastHeardMs(first),
      ),
    ]),
  ];
}

/** Returns the start of the last word of `over`. */
export function getLastWordMs({ words }: Pick<Over, 'words'>): number {
  return words[words.length - 1].atMs;
}

function getLastHeardMs(station: Station): number {
  return getLastWordMs(station.latestOver);
}
