import { splitCallsign } from '@/core/callsign/splitCallsign';
import { isNearCopy } from '@/core/operating/isNearCopy';
import { OWN_STATION } from '@/core/operating/types';
import { SAME_STATION_HZ } from '@/core/stations/stationTones';

/** A station that calls us is at most this far from our tone. */
export const MAX_CALLER_OFFSET_HZ = 300;
/** Longer than any over, so that a partner is not forgotten during ours. */
const MEMORY_DURATION_MS = 15 * 60_000;

/** A station that has named itself, or that we have addressed. */
export interface RosterEntry {
  homeCall: string;
  /** Null until the station has been heard. */
  toneHz: number | null;
  /** Whom its overs are for, until it names another station. */
  addressee: string | null;
  /** True if it last called CQ, and not us. */
  isRunning: boolean;
  /** True if its latest statement was for us. */
  hasAnsweredUs: boolean;
  lastAtMs: number;
}

export function isOnTone(
  entry: Pick<RosterEntry, 'toneHz'>,
  toneHz: number | null,
  maxDifferenceHz = SAME_STATION_HZ,
): boolean {
  // Rows of schema 1 have no tone.
  return (
    toneHz === null ||
    (entry.toneHz !== null &&
      Math.abs(entry.toneHz - toneHz) <= maxDifferenceHz)
  );
}

/** The stations of a conversation, from the least to the most recently active. */
export class StationRoster {
  private readonly entries = new Map<string, RosterEntry>();
  /** The home call of each station that spoke to us before naming itself. */
  private readonly callsByPlaceholder = new Map<string, string | null>();
  private readonly ownHomeCall: string;

  constructor(ownCall: string) {
    this.ownHomeCall = splitCallsign(ownCall).homeCall;
  }

  /** Returns the home call of a station that names itself, or OWN_STATION. */
  identifySender(callsign: string): string {
    const { homeCall } = splitCallsign(callsign);
    return homeCall === this.ownHomeCall ? OWN_STATION : homeCall;
  }

  /**
   * As identifySender, for a call that another station copied by ear. A part of
   * our call, or a near copy that is no known station, means us. Without an own
   * call, any call may.
   */
  identifyAddressee(callsign: string): string {
    const { homeCall } = splitCallsign(callsign);
    const { ownHomeCall } = this;
    const resemblesOwnCall =
      isNearCopy(homeCall, ownHomeCall) || ownHomeCall.includes(homeCall);
    return ownHomeCall === '' ||
      (resemblesOwnCall && !this.entries.has(homeCall))
      ? OWN_STATION
      : homeCall;
  }

  createPlaceholder(): string {
    const placeholder = `<${this.callsByPlaceholder.size}>`;
    this.callsByPlaceholder.set(placeholder, null);
    return placeholder;
  }

  /** A new station that signs on a placeholder's tone takes over its entry. */
  resolvePlaceholder(homeCall: string, toneHz: number | null): void {
    const [entry] = this.entries.has(homeCall)
      ? []
      : this.listEntriesOnTone(toneHz);
    if (entry && this.callsByPlaceholder.has(entry.homeCall)) {
      this.callsByPlaceholder.set(entry.homeCall, homeCall);
      this.entries.delete(entry.homeCall);
      this.entries.set(homeCall, { ...entry, homeCall });
    }
  }

  /** Returns `call` itself, unless it is a placeholder that has been resolved. */
  getHomeCall(call: string | null): string | null {
    return this.callsByPlaceholder.get(call ?? '') ?? call;
  }

  /** Adds the station if it is new, and makes it the most recent. */
  touchEntry(homeCall: string, atMs: number): RosterEntry {
    const entry = this.entries.get(homeCall) ?? {
      homeCall,
      toneHz: null,
      addressee: null,
      isRunning: false,
      hasAnsweredUs: false,
      lastAtMs: atMs,
    };
    entry.lastAtMs = atMs;
    this.entries.delete(homeCall);
    this.entries.set(homeCall, entry);
    return entry;
  }

  getEntry(homeCall: string | null): RosterEntry | null {
    return this.entries.get(this.getHomeCall(homeCall) ?? '') ?? null;
  }

  /** Returns the most recent first. */
  listEntries(): RosterEntry[] {
    return [...this.entries.values()].reverse();
  }

  listEntriesOnTone(toneHz: number | null): RosterEntry[] {
    return this.listEntries().filter((entry) => isOnTone(entry, toneHz));
  }

  removeStaleEntries(atMs: number): void {
    for (const { homeCall, lastAtMs } of this.entries.values()) {
      if (atMs - lastAtMs <= MEMORY_DURATION_MS) {
        return;
      }
      this.entries.delete(homeCall);
    }
  }

  clearAddressees(): void {
    this.entries.forEach((entry) => (entry.addressee = null));
  }
}
