import {
  OWN_STATION,
  type ConversationOver,
  type Statement,
} from '@/core/operating/types';

import {
  getPartner,
  type ConversationState,
  type Parties,
} from './ConversationState';
import { findNamedParties } from './findNamedParties';
import type { ParsedStatement } from './parseOver';
import { isOnTone, type RosterEntry } from './StationRoster';

/** How far our partner may have moved, if no other station is there. */
const MAX_DRIFT_HZ = 50;
/** The same for an over that names us, and how far off a caller may be. */
const MAX_OFFSET_HZ = 120;

/** Decides who sent a received statement to whom, and updates the roster. */
export function attributeReceived(
  state: ConversationState,
  over: ConversationOver,
  parsed: ParsedStatement,
): Parties {
  const { roster } = state;
  const { kind } = parsed;
  const named = findNamedParties(
    parsed,
    over.toneHz,
    roster,
    getPartner(state),
  );
  const { signature } = named;
  const sender = signature
    ? roster.identifySender(signature)
    : (inferSender(state, over, parsed, named.addressee) ??
      (named.addressee === OWN_STATION ? roster.createPlaceholder() : null));
  if (signature && sender !== null && kind !== 'call') {
    roster.resolvePlaceholder(sender, over.toneHz);
  }
  const entry = sender === null ? null : roster.touchEntry(sender, over.atMs);
  const addressee =
    kind === 'cq'
      ? null
      : (named.addressee ?? inferAddressee(state, over, parsed, entry));
  const parties = { sender, addressee, signature };

  releaseTone(state, over, parsed, parties);
  if (entry !== null) {
    if (confirmsTone({ sender, text: parsed.text, over }, entry)) {
      retractDrift(state, entry);
    }
    // A lone TU may be the start of an exchange, cut off by a pause.
    const hasFinished = kind === 'signOff' && parsed.text !== 'TU';
    // A stray word nearby must not move the station.
    const isToneCertain =
      signature !== null ||
      named.addressee !== null ||
      isOnTone(entry, over.toneHz);
    entry.toneHz = isToneCertain ? over.toneHz : (entry.toneHz ?? over.toneHz);
    entry.addressee = hasFinished ? null : addressee;
    entry.hasAnsweredUs = addressee === OWN_STATION;
    entry.isRunning ||=
      kind === 'cq' ||
      (hasFinished && signature !== null && addressee === null);
    if (addressee === OWN_STATION) {
      claimOurCall(state, entry, parsed);
    }
  }
  return parties;
}

/** A station that addresses us answers our unaddressed call, or else our CQ. */
function claimOurCall(
  { lastSent, isRunning, received }: ConversationState,
  entry: RosterEntry,
  { kind }: ParsedStatement,
): void {
  const isUnclaimed =
    lastSent?.kind === 'call' &&
    !lastSent.text.includes(lastSent.addressee ?? OWN_STATION) &&
    received.every(({ addressee }) => addressee !== OWN_STATION);
  if (isUnclaimed && kind !== 'call') {
    lastSent.addressee = entry.homeCall;
    entry.isRunning = true;
  } else if (isRunning && kind === 'call') {
    entry.isRunning = false;
  }
}

/** What follows our call to a station, on its tone, is that station's. */
function inferSender(
  state: ConversationState,
  { toneHz }: ConversationOver,
  { kind }: ParsedStatement,
  addressee: string | null,
): string | null {
  const partner = getPartner(state);
  const entries = state.roster
    .listEntriesOnTone(toneHz)
    .filter(({ homeCall }) => homeCall !== addressee);
  const hasSidetone = entries.some(({ homeCall }) => homeCall === OWN_STATION);
  const isForUs = addressee === OWN_STATION;
  const isPartnerDue =
    partner !== null &&
    partner.homeCall !== addressee &&
    (isForUs || partner.addressee === OWN_STATION);
  if (
    isPartnerDue &&
    (isOnPartnerTone(state, partner, toneHz) ||
      (entries.length === 0 &&
        canHaveDrifted(state, partner, toneHz, addressee)))
  ) {
    return hasSidetone && state.received.length > 0 ? null : partner.homeCall;
  }

  const [latest] = entries;
  // Of the stations on one tone, the one that runs it calls and picks the others.
  if (kind === 'cq' || addressee !== null) {
    return (
      (entries.find(({ isRunning }) => isRunning) ?? latest)?.homeCall ?? null
    );
  }
  // Otherwise the two stations of a contact cannot be told apart.
  const isAmbiguous =
    hasSidetone ||
    entries.some(({ homeCall }) => homeCall === latest.addressee);
  return latest && !isAmbiguous ? latest.homeCall : null;
}

/** True if a statement for `addressee`, off the partner's tone, may be the partner's. */
function canHaveDrifted(
  { received }: ConversationState,
  partner: RosterEntry,
  toneHz: number | null,
  addressee: string | null,
): boolean {
  if (addressee === OWN_STATION) {
    return isOnTone(partner, toneHz, MAX_OFFSET_HZ);
  }
  return (
    // Only a partner that runs the frequency addresses a third station.
    (addressee === null || partner.isRunning) &&
    !received.some((statement) => confirmsTone(statement, partner)) &&
    isOnTone(partner, toneHz, MAX_DRIFT_HZ)
  );
}

/** True if the station of `entry` sent this on its tone. One word may be noise. */
function confirmsTone(
  { sender, text, over }: Pick<Statement, 'sender' | 'text' | 'over'>,
  entry: RosterEntry,
): boolean {
  return (
    sender === entry.homeCall &&
    text.includes(' ') &&
    isOnTone(entry, over.toneHz)
  );
}

/** Clears the parties of statements that were attributed to `entry` by drift alone. */
function retractDrift(
  { received }: ConversationState,
  entry: RosterEntry,
): void {
  const statements = received.filter(({ sender }) => sender === entry.homeCall);
  if (statements.every(({ over }) => !isOnTone(entry, over.toneHz))) {
    for (const statement of statements) {
      statement.sender = null;
      statement.addressee = null;
    }
  }
}

/** A partner whose call was never copied is near us, or where we last heard anything. */
function isOnPartnerTone(
  { answeredToneHz, lastSent }: ConversationState,
  partner: RosterEntry,
  toneHz: number | null,
): boolean {
  return partner.toneHz === null
    ? [answeredToneHz, lastSent?.over.toneHz ?? answeredToneHz ?? toneHz].some(
        (guessHz) => isOnTone({ toneHz: guessHz }, toneHz, MAX_OFFSET_HZ),
      )
    : isOnTone(partner, toneHz);
}

function inferAddressee(
  state: ConversationState,
  { toneHz }: ConversationOver,
  { kind, signatures }: ParsedStatement,
  entry: RosterEntry | null,
): string | null {
  if (entry === null || entry.addressee !== null) {
    return entry?.addressee ?? null;
  }
  const isCalling =
    kind === 'call' ||
    (kind === 'message' && (entry.toneHz === null || signatures.length > 0));
  if (!isCalling || entry.isRunning) {
    return null;
  }
  // A station that gives only its own call answers whoever calls CQ nearest.
  const runner = state.roster
    .listEntries()
    .find((other) => other.isRunning && isOnTone(other, toneHz, MAX_OFFSET_HZ));
  return runner?.homeCall ?? (state.isRunning ? OWN_STATION : null);
}

/** Once a third station has a turn on a tone, what follows is not our partner's. */
function releaseTone(
  state: ConversationState,
  { toneHz }: ConversationOver,
  { kind }: ParsedStatement,
  { sender, addressee }: Parties,
): void {
  const partner = getPartner(state);
  const isAnonymous = sender === null && addressee === null && kind !== 'cq';
  // Another caller's call does not interrupt a partner that has answered us.
  const isLateCaller =
    kind === 'call' && partner?.hasAnsweredUs && addressee === partner.homeCall;
  const isOurTraffic =
    addressee === OWN_STATION &&
    (kind === 'call' || sender === partner?.homeCall);
  if (isOurTraffic || isAnonymous || isLateCaller) {
    return;
  }
  for (const entry of state.roster.listEntriesOnTone(toneHz)) {
    if (entry.addressee === OWN_STATION) {
      entry.addressee = null;
    }
  }
}
