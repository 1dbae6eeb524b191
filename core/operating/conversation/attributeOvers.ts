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
import { isOnTone, MAX_CALLER_OFFSET_HZ, StationRoster } from './StationRoster';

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
      addStatement(state, over, reparseInContext(state, over, parsed)),
    );
  });
  for (const statement of statements) {
    statement.sender = state.roster.getHomeCall(statement.sender);
    statement.addressee = state.roster.getHomeCall(statement.addressee);
  }
  return statements;
}

/** Corrects two readings that only the previous statement shows to be wrong. */
function reparseInContext(
  { lastSent, received, roster }: ConversationState,
  { toneHz }: ConversationOver,
  parsed: ParsedStatement,
): ParsedStatement {
  const previous = received.at(-1);
  // A pause has separated a CQ from its call sign.
  if (
    parsed.kind === 'call' &&
    previous?.signature === null &&
    /^CQ( [A-Z]{2,})*$/.test(previous.text) &&
    isOnTone(previous.over, toneHz)
  ) {
    const signatures = [...parsed.leadingCalls, ...parsed.signatures];
    return { ...parsed, kind: 'cq', signatures };
  }
  // After `NR?`, A2AA is the number 1211 and not a call from Botswana.
  const isSerial =
    lastSent?.addressee &&
    parsed.text
      .split(' ')
      .every((word) => parseSerial(word) && !roster.getEntry(word)) &&
    isRepeatRequest((previous ?? lastSent).text);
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
    const answered = state.received.findLast((received) =>
      isOnTone(received.over, over.toneHz, MAX_CALLER_OFFSET_HZ),
    );
    state.answeredToneHz = answered?.over.toneHz ?? state.answeredToneHz;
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
