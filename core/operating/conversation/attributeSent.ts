import { isNearCopy } from '@/core/operating/isNearCopy';
import { OWN_STATION, type ConversationOver } from '@/core/operating/types';

import {
  getPartner,
  type ConversationState,
  type Parties,
} from './ConversationState';
import type { ParsedStatement } from './parseOver';
import { isOnTone, MAX_CALLER_OFFSET_HZ } from './StationRoster';

/** Decides whom a statement of ours is for, and updates the roster. */
export function attributeSent(
  state: ConversationState,
  over: ConversationOver,
  parsed: ParsedStatement,
): Parties {
  const { roster } = state;
  if (over.direction === 'rx') {
    roster.touchEntry(OWN_STATION, over.atMs).toneHz = over.toneHz;
  }
  const addressee =
    parsed.kind === 'cq'
      ? null
      : (findNamedAddressee(state, parsed) ??
        inferAddressee(state, over, parsed));

  roster.clearAddressees();
  if (parsed.kind === 'cq') {
    takeFrequency(state, over.toneHz);
  }
  if (addressee !== null) {
    applyCallCorrection(state, addressee);
    const entry = roster.touchEntry(addressee, over.atMs);
    entry.addressee = OWN_STATION;
    const isCaller = state.received.some(
      ({ sender, kind }) => sender === addressee && kind === 'call',
    );
    state.isRunning =
      !entry.isRunning &&
      (state.isRunning || (isCaller && parsed.kind !== 'call'));
  }
  return { sender: OWN_STATION, addressee, signature: null };
}

/** A station that called CQ where we now do has left, or may call us. */
function takeFrequency(state: ConversationState, toneHz: number | null): void {
  state.isRunning = true;
  for (const entry of state.roster.listEntries()) {
    entry.isRunning &&= !isOnTone(entry, toneHz, MAX_CALLER_OFFSET_HZ);
  }
}

function findNamedAddressee(
  state: ConversationState,
  { calledSign, leadingCalls, fragment, trailingCall }: ParsedStatement,
): string | null {
  // `MA?` asks our partner about a value.
  const isQuestion = isContactOpen(state) && !/\d/.test(fragment ?? '');
  const homeCall = [
    calledSign,
    ...leadingCalls,
    isQuestion ? null : fragment,
    trailingCall,
  ]
    .filter((call) => call !== null)
    .map((call) => state.roster.identifySender(call))
    .find((call) => call !== OWN_STATION);
  return homeCall ?? null;
}

/** True until we sign off with our partner, or it calls CQ. */
function isContactOpen({ lastSent, received }: ConversationState): boolean {
  return (
    lastSent !== null &&
    lastSent.addressee !== null &&
    lastSent.kind !== 'signOff' &&
    !received.some(
      ({ sender, kind }) => sender === lastSent.addressee && kind === 'cq',
    )
  );
}

/** Without a name, we continue the contact or answer a station that is waiting. */
function inferAddressee(
  state: ConversationState,
  { toneHz }: ConversationOver,
  { kind }: ParsedStatement,
): string | null {
  const partner = getPartner(state);
  const isPartnerWaiting = state.received.some(
    (statement) =>
      statement.sender === partner?.homeCall &&
      statement.addressee === OWN_STATION &&
      statement.kind !== 'signOff',
  );
  const isContinuation =
    kind === 'signOff' ||
    (isContactOpen(state) && (kind !== 'call' || isPartnerWaiting));
  if (partner && isContinuation) {
    return partner.homeCall;
  }
  const heard = state.roster
    .listEntries()
    .filter(({ homeCall }) =>
      state.received.some(({ sender }) => sender === homeCall),
    );
  const callers = heard.filter(({ addressee }) => addressee === OWN_STATION);
  const runners = heard.filter(({ isRunning }) => isRunning);
  const groups = kind === 'call' ? [runners, callers] : [callers, runners];
  const candidates = groups.find((group) => group.length > 0) ?? heard;
  const entry =
    candidates.find((candidate) => isOnTone(candidate, toneHz)) ??
    candidates[0] ??
    partner;
  return entry?.homeCall ?? null;
}

/** If we answered `K1A` or `K1ABD` and only K1ABC replied, we answered K1ABC. */
function applyCallCorrection(
  { lastSent, received }: ConversationState,
  homeCall: string,
): void {
  const senders = received.map(({ sender }) => sender);
  if (
    lastSent?.kind === 'message' &&
    lastSent.addressee !== null &&
    !senders.includes(lastSent.addressee) &&
    senders.includes(homeCall) &&
    (homeCall.includes(lastSent.addressee) ||
      isNearCopy(homeCall, lastSent.addressee))
  ) {
    lastSent.addressee = homeCall;
  }
}
