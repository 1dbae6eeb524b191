import type { Direction } from '@/core/transcript/types';

/** What the rules of a contact read from an Over. */
export interface ConversationOver {
  direction: Direction;
  text: string;
  toneHz: number | null;
  wpm: number | null;
  atMs: number;
  timeMs?: number | null;
  pauseCount?: number;
  stationId?: number | null;
}

/** Stands for the user among the home calls of other stations. */
export const OWN_STATION = '<OWN>';

/** An over, or the part of it that has one sender and one addressee. */
export interface Statement {
  over: ConversationOver;
  text: string;
  /** A home call or OWN_STATION, or null if unknown. */
  sender: string | null;
  /** As `sender`, or a fragment of a call. */
  addressee: string | null;
  /** The sender's call as it stands in the text, if it does. */
  signature: string | null;
  /**
   * - `cq`: invites any station.
   * - `call`: has only call signs and procedure.
   * - `signOff`: ends with thanks or regards.
   */
  kind: 'cq' | 'call' | 'signOff' | 'message';
}
