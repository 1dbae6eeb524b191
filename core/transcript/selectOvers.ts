import type { Over, Transcript } from './types';

/**
 * Returns the overs that the transcript shows. With `stationId` these are all
 * of that station's, those of the operators whom it has answered, and ours.
 */
export function selectOvers(
  { overs }: Pick<Transcript, 'overs'>,
  stationId: number | null,
): Over[] {
  if (stationId === null) {
    return overs.filter((over) => over.isSelected);
  }
  const answeredCalls = new Set<string | null>(
    overs
      .filter((over) => over.stationId === stationId)
      .flatMap((over) => over.callsigns),
  );
  return overs.filter(
    (over) =>
      over.stationId === stationId ||
      (over.direction === 'tx' && over.isSelected) ||
      answeredCalls.has(over.sender),
  );
}
