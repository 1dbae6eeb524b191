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
  const shownOvers: Over[] = [];
  let partnerOver: Over | undefined;
  let isReplyDue = false;
  for (const over of overs) {
    if (over.stationId === stationId) {
      isReplyDue = true;
      shownOvers.push(over);
    } else if (over.direction === 'tx' && over.isSelected) {
      shownOvers.push(over);
    } else if (
      answeredCalls.has(over.sender) ||
      // The reply may be unsigned, or come from the next caller on that tone.
      (isReplyDue && over.stationId === partnerOver?.stationId)
    ) {
      partnerOver = over;
      isReplyDue = false;
      shownOvers.push(over);
    }
  }
  return shownOvers;
}
