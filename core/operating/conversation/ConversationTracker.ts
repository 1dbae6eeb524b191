import { isNearCopy } from '@/core/operating/isNearCopy';
import {
  OWN_STATION,
  type ConversationOver,
  type Statement,
} from '@/core/operating/types';

import { findNamedParties } from './findNamedParties';
import type { ParsedStatement } from './parseOver';
import { isOnTone, StationRoster, type RosterEntry } from './StationRoster';

/** How far our partner may have moved, if no other station is there. */
const MAX_DRIFT_HZ = 50;
/** The same for an over that names us, after either station has retuned. */
const MAX_RETUNE_HZ = 120;

/** Decides who sent each statement to whom, from the order of a conversation. */
export class ConversationTracker {
  readonly statements: Statement[] = [];
  private readonly roster: StationRoster;
  /** The station that we last addressed, until we call CQ. */
  private partnerCall: string | null = null;
  /** The stations heard since our last over. */
  private readonly heardCalls = new Set<string>();
  private pauseCount = 0;

  constructor(ownCall: string) {
    this.roster = new StationRoster(ownCall);
  }

  addStatement(over: ConversationOver, parsed: ParsedStatement): void {
    const { roster } = this;
    roster.removeStaleEntries(over.atMs);
    if ((over.pauseCount ?? 0) > this.pauseCount) {
      this.pauseCount = over.pauseCount ?? 0;
      roster.clearAddressees();
    }
    const parties =
      over.direction === 'tx' || this.isSidetone(over, parsed)
        ? this.attributeSent(over, parsed)
        : this.attributeReceived(over, parsed);
    const { text, kind } = parsed;
    this.statements.push({ over, text, kind, ...parties });
  }

  /** An operator who sends with a key hears it through the radio. */
  private isSidetone(over: ConversationOver, parsed: ParsedStatement): boolean {
    const { roster } = this;
    const [signature] = parsed.signatures;
    if (signature !== undefined || parsed.kind === 'call') {
      return roster.identifySender(signature ?? '?') === OWN_STATION;
    }
    const entries = roster.listEntriesOnTone(over.toneHz);
    return entries.length === 1 && entries[0].homeCall === OWN_STATION;
  }

  private attributeSent(over: ConversationOver, parsed: ParsedStatement) {
    const { roster } = this;
    if (over.direction === 'rx') {
      roster.touchEntry(OWN_STATION, over.atMs).toneHz = over.toneHz;
    }
    const addressee =
      parsed.kind === 'cq'
        ? null
        : (this.findNamedAddressee(parsed) ?? this.inferAddressee(over, parsed));
    roster.clearAddressees();
    if (addressee !== null) {
      this.applyCallCorrection(addressee);
      roster.touchEntry(addressee, over.atMs).addressee = OWN_STATION;
    }
    this.partnerCall = addressee;
    this.heardCalls.clear();
    return { sender: OWN_STATION, addressee, signature: null };
  }

  private findNamedAddressee(parsed: ParsedStatement): string | null {
    const { calledSign, leadingCalls, fragment, trailingCall } = parsed;
    const homeCall = [calledSign, ...leadingCalls, fragment, trailingCall]
      .map((call) => call && this.roster.identifySender(call))
      .find((call) => call !== null && call !== OWN_STATION);
    // `MA?` asks our partner about a value.
    const isQuestion = homeCall === fragment && !/\d/.test(fragment ?? '');
    return isQuestion && this.isContactOpen() ? null : (homeCall ?? null);
  }

  /** An over of ours that names nobody continues the contact, or answers the last station. */
  private inferAddressee(
    over: ConversationOver,
    { kind }: ParsedStatement,
  ): string | null {
    const { partnerCall, heardCalls } = this;
    const heardEntries = this.roster
      .listEntries()
      .filter(({ homeCall }) => heardCalls.has(homeCall));
    const waitingEntries = heardEntries.filter(
      (entry) => entry.isRunning || entry.addressee === OWN_STATION,
    );
    const isContinuation =
      kind === 'call'
        ? waitingEntries.some(({ homeCall }) => homeCall === partnerCall) &&
          this.isContactOpen()
        : kind === 'signOff' || this.isContactOpen();
    if (isContinuation && partnerCall !== null) {
      return partnerCall;
    }
    const candidates = waitingEntries.length > 0 ? waitingEntries : heardEntries;
    const entry =
      candidates.find((candidate) => isOnTone(candidate, over.toneHz)) ??
      candidates[0];
    return entry?.homeCall ?? partnerCall;
  }

  /** True until we sign off with our partner, or it calls CQ. */
  private isContactOpen(): boolean {
    const latest = this.statements.findLast(
      ({ sender, kind }) =>
        sender === OWN_STATION || (sender === this.partnerCall && kind === 'cq'),
    );
    return (
      this.partnerCall !== null &&
      latest?.kind !== 'signOff' &&
      latest?.kind !== 'cq'
    );
  }

  /** If we answered `K1A` or `K1ABD` and only K1ABC replied, we answered K1ABC. */
  private applyCallCorrection(homeCall: string): void {
    const { partnerCall, heardCalls } = this;
    if (
      partnerCall !== null &&
      !heardCalls.has(partnerCall) &&
      heardCalls.has(homeCall) &&
      (homeCall.includes(partnerCall) || isNearCopy(homeCall, partnerCall))
    ) {
      const answer = this.statements.findLast(
        ({ sender }) => sender === OWN_STATION,
      );
      if (answer?.kind === 'message') {
        answer.addressee = homeCall;
      }
    }
  }

  private attributeReceived(over: ConversationOver, parsed: ParsedStatement) {
    const { roster } = this;
    const partner = roster.getEntry(this.partnerCall);
    const named = findNamedParties(parsed, over.toneHz, roster, partner);
    const sender = named.signature
      ? roster.identifySender(named.signature)
      : this.inferSender(over, named.addressee);
    const entry = sender === null ? null : roster.touchEntry(sender, over.atMs);
    const addressee =
      parsed.kind === 'cq'
        ? null
        : (named.addressee ?? this.inferReceivedAddressee(over, parsed, entry));

    this.releaseTone(over, parsed, sender, addressee);
    if (entry !== null) {
      // A lone TU may be the start of an exchange, cut off by a pause.
      const hasFinished = parsed.kind === 'signOff' && parsed.text !== 'TU';
      entry.toneHz = over.toneHz;
      entry.addressee = hasFinished ? null : addressee;
      if (parsed.kind === 'cq' || (hasFinished && addressee === null)) {
        entry.isRunning = true;
      }
      this.heardCalls.add(entry.homeCall);
    }
    return { sender, addressee, signature: named.signature };
  }

  /** What follows our call to a station, on its tone, is that station's. */
  private inferSender(
    over: ConversationOver,
    addressee: string | null,
  ): string | null {
    const { toneHz } = over;
    const partner = this.roster.getEntry(this.partnerCall);
    const entries = this.roster
      .listEntriesOnTone(toneHz)
      .filter(({ homeCall }) => homeCall !== addressee);
    const isForUs = addressee === OWN_STATION;
    const isPartnerDue =
      partner !== null &&
      partner.homeCall !== addressee &&
      (isForUs || partner.addressee === OWN_STATION);
    if (isPartnerDue) {
      const mayBeSidetone =
        entries.some(({ homeCall }) => homeCall === OWN_STATION) &&
        this.heardCalls.has(partner.homeCall);
      const isOnPartnerTone =
        partner.toneHz === null
          ? this.isOnAnsweredTone(over)
          : isOnTone(partner, toneHz) ||
            (entries.length === 0 &&
              isOnTone(partner, toneHz, isForUs ? MAX_RETUNE_HZ : MAX_DRIFT_HZ));
      if (isOnPartnerTone) {
        return mayBeSidetone ? null : partner.homeCall;
      }
    }
    const [latest] = entries;
    // The two stations of a contact on one tone cannot be told apart.
    const isAmbiguous = entries.some(
      ({ homeCall }) => homeCall === latest.addressee || homeCall === OWN_STATION,
    );
    return latest && !isAmbiguous ? latest.homeCall : null;
  }

  /** A partner whose call was never copied is where we last heard anything. */
  private isOnAnsweredTone({ toneHz }: ConversationOver): boolean {
    const { statements } = this;
    const sentIndex = statements.findLastIndex(
      ({ sender }) => sender === OWN_STATION,
    );
    const answeredToneHz = statements.findLast(
      ({ sender }, index) => index < sentIndex && sender !== OWN_STATION,
    )?.over.toneHz;
    return (
      toneHz === null ||
      [answeredToneHz ?? toneHz, statements[sentIndex].over.toneHz].some(
        (otherHz) => otherHz !== null && Math.abs(otherHz - toneHz) <= MAX_DRIFT_HZ,
      )
    );
  }

  private inferReceivedAddressee(
    { toneHz }: ConversationOver,
    { kind }: ParsedStatement,
    entry: RosterEntry | null,
  ): string | null {
    if (entry === null || entry.addressee !== null) {
      return entry?.addressee ?? null;
    }
    const isNewcomer = kind === 'call' || entry.toneHz === null;
    if (!isNewcomer || entry.isRunning) {
      return null;
    }
    // A station that gives only its own call answers whoever called CQ there.
    const runner = this.roster
      .listEntries()
      .find((other) => other.isRunning && isOnTone(other, toneHz, MAX_RETUNE_HZ));
    return runner?.homeCall ?? (this.hasCalledCq() ? OWN_STATION : null);
  }

  private hasCalledCq(): boolean {
    return (
      !this.roster.getEntry(this.partnerCall)?.isRunning &&
      this.statements.some(
        ({ sender, kind }) => sender === OWN_STATION && kind === 'cq',
      )
    );
  }

  /** Once a third station is spoken to on a tone, what follows there is not for us. */
  private releaseTone(
    over: ConversationOver,
    { kind }: ParsedStatement,
    sender: string | null,
    addressee: string | null,
  ): void {
    const { partnerCall } = this;
    const isRival = kind === 'call' && sender !== partnerCall;
    // A rival's call does not interrupt a partner that has answered us.
    const isHarmless =
      addressee === OWN_STATION ||
      (sender === null && addressee === null && kind !== 'cq') ||
      (isRival && addressee === partnerCall && this.hasPartnerAnswered());
    if (!isHarmless) {
      for (const entry of this.roster.listEntriesOnTone(over.toneHz)) {
        if (entry.addressee === OWN_STATION) {
          entry.addressee = null;
        }
      }
    }
  }

  private hasPartnerAnswered(): boolean {
    return (
      this.statements.findLast(({ sender }) => sender === this.partnerCall)
        ?.addressee === OWN_STATION
    );
  }
}
