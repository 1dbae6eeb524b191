import { normalizeCallsign } from '@/core/callsign/parseCallsign';
import { splitCallsign } from '@/core/callsign/splitCallsign';

import { attributeOvers } from './conversation/attributeOvers';
import { findLatestContact } from './conversation/findLatestContact';
import { selectNearbyOvers } from './conversation/selectNearbyOvers';
import { readExchange } from './exchange/readExchange';
import { getHomeStates } from './exchange/states';
import type { Exchange } from './exchange/types';
import { OWN_STATION, type ConversationOver, type Statement } from './types';

/** What the overs establish about a contact. What was not sent is null. */
export interface ContactDraft extends Omit<Exchange, 'report' | 'serial'> {
  rstSent: string | null;
  rstRcvd: string | null;
  serialSent: number | null;
  serialRcvd: number | null;
  /** What the station told others about itself, up to the end of the contact. */
  overheard: Pick<Exchange, 'name' | 'qth' | 'state'>;
  /** The start of the contact, or else of the station's first over, in session time. */
  atMs: number | null;
  /** The same in wall-clock time, if the overs have it. */
  timeMs: number | null;
  /** The last step that we have taken in the contact. */
  progress: 'none' | 'called' | 'exchanged' | 'signedOff';
  /** What the station has sent us since our last over. */
  unansweredText: string | null;
}

/** Drafts the latest contact with `callsign` from `overs`, oldest first. */
export function draftContact(
  overs: readonly ConversationOver[],
  callsign: string,
  ownCall?: string | null,
): ContactDraft {
  const { homeCall } = splitCallsign(normalizeCallsign(callsign));
  const statements = attributeOvers(
    selectNearbyOvers(overs, [homeCall]),
    ownCall ?? '',
  );
  return draftFromStatements(statements, [callsign]);
}

/** `callsigns` are the station's call and any miscopy that the user corrected. */
export function draftFromStatements(
  statements: readonly Statement[],
  callsigns: string[],
): ContactDraft {
  const calls = callsigns.map(normalizeCallsign);
  const homeCalls = calls.map((call) => splitCallsign(call).homeCall);
  const homeStates = getHomeStates(calls[0]);
  const { turns, openingTurn } = findLatestContact(statements, homeCalls);
  const sentTurns = turns.filter(({ isSent }) => isSent);
  const latestCq = statements.findLast(
    ({ kind, sender, over }) =>
      kind === 'cq' &&
      over.atMs <= (openingTurn?.statements[0].over.atMs ?? 0) &&
      [OWN_STATION, ...homeCalls].includes(sender ?? ''),
  );
  const isSerialDue = /\b(TEST|WPX)\b/.test(latestCq?.text ?? '');

  // Each side's values tell an echo, and the form of the exchange, in the other's.
  const { report, serial, ...received } = readExchange(
    turns.filter(({ isSent }) => !isSent),
    {
      counterpart: readExchange(sentTurns, { isSerialDue }),
      homeStates,
      isSerialDue,
    },
  );
  const sent = readExchange(sentTurns, {
    counterpart: { report, serial, ...received },
    isSerialDue,
  });

  const stationStatements = statements.filter(({ sender }) =>
    homeCalls.includes(sender ?? ''),
  );
  const lastTurn = turns.at(-1);
  const endMs = lastTurn?.statements[0].over.atMs ?? Infinity;
  const publicStatements = stationStatements.filter(
    ({ addressee, over }) => addressee !== OWN_STATION && over.atMs <= endMs,
  );
  const { name, qth, state } = readExchange(
    publicStatements.filter(
      ({ signature, kind }) => signature !== null && kind !== 'cq',
    ),
    { homeStates },
  );
  const announced = readExchange(
    publicStatements.filter(({ kind }) => kind === 'cq'),
  );
  const firstOver = (openingTurn?.statements ?? stationStatements)[0]?.over;

  return {
    ...received,
    reference: received.reference ?? announced.reference,
    rstSent: sent.report,
    rstRcvd: report,
    serialSent: sent.serial,
    serialRcvd: serial,
    overheard: { name, qth, state },
    atMs: firstOver?.atMs ?? null,
    timeMs: firstOver?.timeMs ?? null,
    unansweredText: lastTurn?.isSent === false ? lastTurn.text : null,
    progress: getProgress(
      sentTurns.flatMap((turn) => turn.statements),
      sent,
    ),
  };
}

function getProgress(
  sentStatements: Statement[],
  sent: Exchange,
): ContactDraft['progress'] {
  const lastKind = sentStatements.at(-1)?.kind;
  if (lastKind === undefined) {
    return 'none';
  }
  if (lastKind === 'signOff') {
    return 'signedOff';
  }
  return Object.values(sent).some((value) => value !== null)
    ? 'exchanged'
    : 'called';
}
