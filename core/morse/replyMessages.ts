import {
  SEND_TONE_HZ_RANGE,
  SEND_WPM_RANGE,
  type NumericRange,
} from '@/constants/limits';
import { clamp } from '@/core/dsp/statistics';

const CALLSIGN_FIELD = '{callsign}';
const OWN_CALL_FIELD = '{ownCall}';
const BOTH_CALLS = `${CALLSIGN_FIELD} DE ${OWN_CALL_FIELD}`;

const DEFAULT_TEMPLATES = {
  answer: `${BOTH_CALLS} ${OWN_CALL_FIELD} K`,
  exchange: `${BOTH_CALLS} R TNX UR RST 599 599 <KN>`,
  signOff: `${BOTH_CALLS} TNX QSO 73 <SK>`,
  repeatRequest: `${BOTH_CALLS} AGN? <KN>`,
  slowDownRequest: `${BOTH_CALLS} PSE QRS <KN>`,
};

export type ReplyKind = keyof typeof DEFAULT_TEMPLATES;

/** The order of a contact. A request leaves the contact where it was. */
const FOLLOWING_KINDS: Partial<Record<ReplyKind, ReplyKind | null>> = {
  answer: 'exchange',
  exchange: 'signOff',
  signOff: null,
};

/** A station as it was received. */
export interface ReplyStation {
  callsign: string;
  wpm: number;
  toneHz: number;
}

/** Our side of a contact with one station. */
export interface Conversation {
  station: ReplyStation;
  /** Differs from `station.callsign` if the user has corrected it. */
  callsign: string;
  templates: Record<ReplyKind, string>;
  usesReceivedSpeed: boolean;
  hasStarted: boolean;
  /** Whether the user has opened the Contact Editor for it. */
  isLogged: boolean;
  /** Null after the sign-off. */
  nextKind: ReplyKind | null;
}

export function createConversation(station: ReplyStation): Conversation {
  return {
    station,
    callsign: station.callsign,
    templates: DEFAULT_TEMPLATES,
    usesReceivedSpeed: true,
    hasStarted: false,
    isLogged: false,
    nextKind: 'answer',
  };
}

/** Returns null if nothing is left to send or to log. */
export function advanceConversation(
  conversation: Conversation,
  sentKind: ReplyKind,
): Conversation | null {
  if (sentKind === 'signOff' && conversation.isLogged) {
    return null;
  }
  const nextKind = FOLLOWING_KINDS[sentKind];
  return nextKind === undefined ? conversation : { ...conversation, nextKind };
}

export function getReplyText(
  { templates, callsign }: Conversation,
  kind: ReplyKind,
  ownCall: string,
): string {
  return templates[kind]
    .replaceAll(CALLSIGN_FIELD, callsign)
    .replaceAll(OWN_CALL_FIELD, ownCall);
}

/** Stores `text` so that a later correction of the call sign still applies. */
export function setReplyText(
  conversation: Conversation,
  kind: ReplyKind,
  text: string,
): Conversation {
  const template = text
    .split(' ')
    .map((word) => (word === conversation.callsign ? CALLSIGN_FIELD : word))
    .join(' ');
  return {
    ...conversation,
    templates: { ...conversation.templates, [kind]: template },
  };
}

function roundIntoRange(value: number, { min, max }: NumericRange): number {
  return clamp(Math.round(value), min, max);
}

/** On a sideband radio the tone sets the frequency, so it matches theirs. */
export function getReplyToneHz(station: ReplyStation): number {
  return roundIntoRange(station.toneHz, SEND_TONE_HZ_RANGE);
}

export function getReceivedWpm(station: ReplyStation): number {
  return roundIntoRange(station.wpm, SEND_WPM_RANGE);
}
