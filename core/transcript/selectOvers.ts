import type { Over, Transcript } from './types';

/**
 * Returns the overs that the transcript shows. With `stationId` these are all
 * of that station's, those of the operators whom it has addressed, the answers
 * to it, and ours.
 */
export function selectOvers(
  { overs }: Pick<Transcript, 'overs'>,
  stationId: number | null,
): Over[] {
  if (stationId === null) {
    return overs.filter((over) => over.isSelected);
  }
  const addressedCalls = new Set<string | null>(
    overs
      .filter((over) => over.stationId === stationId)
      .flatMap((over) => over.callsigns),
  );
  const shownOvers: Over[] = [];
  let partnerOver: Over | undefined;
  let unansweredOver: Over | undefined;
  for (const over of overs) {
    if (over.stationId === stationId) {
      unansweredOver = over;
      shownOvers.push(over);
    } else if (over.direction === 'tx' && over.isSelected) {
      shownOvers.push(over);
    } else if (
      addressedCalls.has(over.sender) ||
      (unansweredOver && isAnswer(over, unansweredOver, partnerOver))
    ) {
      partnerOver = over;
      unansweredOver = undefined;
      shownOvers.push(over);
    }
  }
  return shownOvers;
}

/** An answer names the sender, or comes from the tone of the last partner. */
function isAnswer(
  over: Over,
  unansweredOver: Over,
  partnerOver: Over | undefined,
): boolean {
  return (
    over.callsigns[0] === unansweredOver.sender ||
    over.stationId === partnerOver?.stationId
  );
}
