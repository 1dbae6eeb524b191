import { isCallsign } from '@/core/callsign/classifyToken';
import { areSimilarCallsigns } from '@/core/callsign/compareCallsigns';
import { splitCallsign } from '@/core/callsign/splitCallsign';

import type { Role } from './macros/defaultMacros';
import { OWN_STATION, type Statement } from './types';

/** A caller that we have not answered for this long has tuned away. */
const MAX_WAIT_MS = 2 * 60_000;

function listCallsigns(statement: Statement, ownCall: string): string[] {
  const { signature, kind, text } = statement;
  if (signature === null || kind === 'signOff') {
    return [];
  }
  // Callers on one tone run together: `K1ABC N4DEF`.
  const others = kind === 'call' ? text.split(' ').filter(isCallsign) : [];
  return [
    ...others.filter((call) =>
      [signature, ownCall].every((known) => !areSimilarCallsigns(call, known)),
    ),
    signature,
  ];
}

/**
 * Returns the stations that have called us and await an answer. Those that
 * called since our last over come first, in the order in which they did.
 */
export function findCallers(
  statements: readonly Statement[],
  ownCall: string,
): string[] {
  const callers = new Map<string, { callsign: string; round: number }>();
  const earliestMs = (statements.at(-1)?.over.atMs ?? 0) - MAX_WAIT_MS;
  let partnerCall: string | null = null;
  let round = 0;

  for (const statement of statements) {
    const { sender, addressee, kind, text, over } = statement;
    if (sender === OWN_STATION) {
      round++;
      partnerCall = addressee;
      const wasCaller = callers.delete(addressee ?? '');
      // Unlike the QRZ after a sign-off, a CQ of its own or a call gives up on them.
      if (
        (kind === 'cq' && over.text.startsWith(text)) ||
        (kind === 'call' && !wasCaller)
      ) {
        callers.clear();
      }
    } else if (addressee !== OWN_STATION) {
      if (statement.signature !== null) {
        callers.delete(sender ?? '');
      }
    } else if (sender !== partnerCall && over.atMs >= earliestMs) {
      for (const callsign of listCallsigns(statement, ownCall)) {
        callers.set(splitCallsign(callsign).homeCall, { callsign, round });
      }
    }
  }
  return [...callers.values()]
    .sort((first, second) => second.round - first.round)
    .map(({ callsign }) => callsign);
}

/** We are `running` if `callsign` came to our frequency and called us. */
export function findRole(
  statements: readonly Statement[],
  callsign: string,
): Role {
  const { homeCall } = splitCallsign(callsign);
  let role: Role = 'answering';
  let lastSent: Statement | null = null;
  for (const statement of statements) {
    const { sender, addressee, kind, text } = statement;
    if (sender === OWN_STATION) {
      lastSent = statement;
    } else if (sender === homeCall && kind === 'cq') {
      role = 'answering';
    } else if (
      addressee === OWN_STATION &&
      text.includes(homeCall) &&
      lastSent !== null &&
      lastSent.addressee !== homeCall
    ) {
      role = 'running';
    }
  }
  return role;
}
