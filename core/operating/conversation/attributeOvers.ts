import { normalizeCallsign } from '@/core/callsign/parseCallsign';
import { parseSerial } from '@/core/operating/cutNumbers';
import { isRepeatRequest } from '@/core/operating/exchange/splitPassages';
import {
  OWN_STATION,
  type ConversationOver,
  type Statement,
} from '@/core/operating/types';

import { attributeReceived } from './attributeReceived';
import { attributeSent } from './attributeSent';
import type { ConversationState } from './ConversationState';
import { parseOver, type ParsedStatement } from './parseOver';
import { StationRoster } from './StationRoster';

/** A live transcript replaces only the over that gains a word. */
const parsedOvers = new WeakMap<ConversationOver, ParsedStatement[]>();

/**
 * Splits `overs`, oldest first, into statements, and decides from their text
 * and order who sent each to whom.
 */
export function attributeOvers(
  overs: readonly ConversationOver[],
  ownCall: string,
): Statement[] {
  const state: ConversationState = {
    roster: new StationRoster(normalizeCallsign(ownCall)),
    lastSent: null,
    answeredToneHz: null,
    received: [],
    isRunning: false,
  };
  const statements = overs.flatMap((over, index) => {
    state.roster.removeStaleEntries(over.atMs);
    if (over.pauseCount !== overs[index - 1]?.pauseCount) {
      state.roster.clearAddressees();
    }
    const parts = parsedOvers.get(over) ?? parseOver(over.text);
    parsedOvers.set(over, parts);
    return parts.map((parsed) =>
      addStatement(state, over, reparseRepeatedSerial(state, parsed)),
    );
  });
  for (const statement of statements) {
    statement.sender = state.roster.getHomeCall(statement.sender);
    statement.addressee = state.roster.getHomeCall(statement.addressee);
  }
  return statements;
}

/** After `NR?`, A2AA is the number 1211 and not a call from Botswana. */
function reparseRepeatedSerial(
  { lastSent, received, roster }: ConversationState,
  parsed: ParsedStatement,
): ParsedStatement {
  const isSerial =
    lastSent?.addressee &&
    parsed.text
      .split(' ')
      .every((word) => parseSerial(word) && !roster.getEntry(word)) &&
    isRepeatRequest((received.at(-1) ?? lastSent).text);
  return isSerial
    ? { ...parsed, kind: 'message', leadingCalls: [], fragment: null }
    : parsed;
}

function addStatement(
  state: ConversationState,
  over: ConversationOver,
  parsed: ParsedStatement,
): Statement {
  const isOurs =
    over.direction === 'tx' || isSidetone(state.roster, over, parsed);
  const parties = (isOurs ? attributeSent : attributeReceived)(
    state,
    over,
    parsed,
  );
  const statement = { over, text: parsed.text, kind: parsed.kind, ...parties };
  if (isOurs) {
    state.lastSent = statement;
    state.answeredToneHz =
      state.received.pop()?.over.toneHz ?? state.answeredToneHz;
    state.received = [];
  } else {
    state.received.push(statement);
  }
  return statement;
}

/** An operator who sends with a key hears it through the radio. */
function isSidetone(
  roster: StationRoster,
  { toneHz }: ConversationOver,
  { kind, signatures }: ParsedStatement,
): boolean {
  if (signatures.length > 0) {
    return roster.identifySender(signatures[0]) === OWN_STATION;
  }
  if (kind === 'call' || roster.getEntry(OWN_STATION) === null) {
    return false;
  }
  const [entry, otherEntry] = roster.listEntriesOnTone(toneHz);
  return entry?.homeCall === OWN_STATION && otherEntry === undefined;
}
