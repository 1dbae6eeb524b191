import { splitCallsign } from '@/core/callsign/splitCallsign';

import { splitOvers } from './overs';
import type { MeasuredWord, SignalReading } from './types';

/**
 * Returns the speed and tone of the latest over from `callsign`. A station
 * that was only called is assumed to be near the latest signal.
 */
export function findStationSignal(
  words: readonly MeasuredWord[],
  callsign: string,
  ownCall: string,
): SignalReading | null {
  const { homeCall } = splitCallsign(callsign);
  const overs = splitOvers(words, ownCall)
    .filter((over) => over.signal !== null)
    .reverse();
  return (
    (overs.find((over) => over.sender === homeCall) ?? overs[0])?.signal ?? null
  );
}
