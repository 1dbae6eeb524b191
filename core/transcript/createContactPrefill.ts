import { splitCallsign } from '@/core/callsign/splitCallsign';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { extractExchange } from '@/core/logbook/extractExchange';

import { splitOvers, type Over } from './overs';
import type { MeasuredWord } from './types';

/**
 * Returns what `words` establish about a contact with `callsign`, and leaves
 * out the rest. `copiedCallsign` is the call before the user corrected it.
 */
export function createContactPrefill(
  words: readonly MeasuredWord[],
  callsign: string,
  ownCall: string,
  copiedCallsign = callsign,
): ContactPrefill {
  const [ownHomeCall, ...stationCalls] = [
    ownCall,
    callsign,
    copiedCallsign,
  ].map((call) => splitCallsign(call).homeCall);
  const isStation = (call: string | null) =>
    call !== null && stationCalls.includes(call);
  // Without `ownCall`, any addressee may be the user.
  const isForThirdStation = ({ addressee }: Over) =>
    ownCall !== '' && addressee !== null && addressee !== ownHomeCall;

  const overs = splitOvers(words, ownCall);
  const receivedOvers = overs.filter((over) => isStation(over.sender));
  const oversForUser = receivedOvers.filter((over) => !isForThirdStation(over));
  const sentOvers = overs.filter(
    (over) => over.sender === ownHomeCall && isStation(over.addressee),
  );
  return {
    callsign,
    name: readExchange(receivedOvers).name ?? undefined,
    rstRcvd: readExchange(oversForUser).rstRcvd ?? undefined,
    rstSent: readExchange(sentOvers).rstRcvd ?? undefined,
  };
}

function readExchange(overs: Over[]) {
  return extractExchange(overs.map((over) => over.text).join('\n'));
}
