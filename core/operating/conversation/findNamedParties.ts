import { areSimilarCallsigns } from '@/core/callsign/compareCallsigns';
import { isNearCopy } from '@/core/operating/isNearCopy';
import { OWN_STATION, type Statement } from '@/core/operating/types';

import type { ParsedStatement } from './parseOver';
import type { RosterEntry, StationRoster } from './StationRoster';

/**
 * Decides which of the calls in a received statement is its sender's and which
 * its addressee's. Either is null if the text does not name it.
 */
export function findNamedParties(
  parsed: ParsedStatement,
  toneHz: number | null,
  roster: StationRoster,
  partner: RosterEntry | null,
): Pick<Statement, 'signature' | 'addressee'> {
  const { kind, signatures, calledSign, leadingCalls, trailingCall } = parsed;
  const entriesOnTone = roster.listEntriesOnTone(toneHz);
  const findEntry = (call: string) =>
    entriesOnTone.find(
      ({ homeCall }) => homeCall === roster.identifySender(call),
    );
  const isOwnCall = (call: string) =>
    // Where nobody is answering us, a lone near copy is a station's real call.
    kind === 'call' && leadingCalls.length === 1 && !partner?.isRunning
      ? roster.identifySender(call) === OWN_STATION
      : roster.identifyAddressee(call) === OWN_STATION && !findEntry(call);

  /** A caller opens with its own call; a station that called CQ never does. */
  function isLeadingSignature(call: string): boolean {
    const homeCall = roster.identifySender(call);
    if (kind === 'call') {
      return leadingCalls.length === 1 || !roster.getEntry(homeCall)?.isRunning;
    }
    if (leadingCalls.some(isOwnCall)) {
      return true;
    }
    const entry = findEntry(call);
    if (entry) {
      // A caller that we did not pick may believe that we did.
      const isOurCaller = entry.hasAnsweredUs && !partner?.isRunning;
      return entry.addressee === OWN_STATION || isOurCaller
        ? !entry.isRunning
        : leadingCalls.length > 1;
    }
    // Our partner corrects the call that we answered it with.
    return (
      partner !== null &&
      !partner.isRunning &&
      homeCall !== partner.homeCall &&
      (homeCall.includes(partner.homeCall) ||
        isNearCopy(homeCall, partner.homeCall))
    );
  }

  const isTrailingSignature =
    trailingCall !== null &&
    !isOwnCall(trailingCall) &&
    !leadingCalls.includes(trailingCall) &&
    (findEntry(trailingCall)?.isRunning ||
      entriesOnTone.every(
        ({ addressee }) => addressee !== roster.identifySender(trailingCall),
      ));
  const signature =
    // Of two copies of a signature, the one that is already known is right.
    signatures.find(
      (call) =>
        findEntry(call) &&
        areSimilarCallsigns(call, signatures[signatures.length - 1]),
    ) ??
    signatures.at(-1) ??
    leadingCalls.findLast(
      (call) =>
        call !== calledSign && !isOwnCall(call) && isLeadingSignature(call),
    ) ??
    (isTrailingSignature ? trailingCall : null);

  const sender = signature && roster.identifySender(signature);
  const isCallerPair = kind === 'call' && signatures.length === 0;
  const addressees = [
    calledSign,
    ...leadingCalls,
    parsed.fragment,
    // A station that has not yet answered us does not know our name.
    partner?.isRunning && !partner.hasAnsweredUs
      ? parsed.possibleFragment
      : null,
    trailingCall,
  ]
    .filter((call) => call !== null)
    .filter((call) => roster.identifySender(call) !== sender)
    .map((call) => roster.identifyAddressee(call))
    // Two callers on one tone run together, as do two copies of one call.
    .filter(
      (call) =>
        !isCallerPair ||
        call === OWN_STATION ||
        roster.getEntry(call)?.isRunning,
    );
  return {
    signature,
    addressee: addressees.includes(OWN_STATION)
      ? OWN_STATION
      : (addressees[0] ?? null),
  };
}
