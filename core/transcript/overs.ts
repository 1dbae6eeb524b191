import { CallsignDetector } from '@/core/callsign/CallsignDetector';
import { splitCallsign } from '@/core/callsign/splitCallsign';

import { getDisplayedText } from './text';
import type { SignalReading, TranscriptWord } from './types';

/** Sent and stored words have no measurements. */
export type MeasuredWord = TranscriptWord & Partial<SignalReading>;

/** One transmission. Stations are named by home call, or null if unknown. */
export interface Over {
  text: string;
  signal: SignalReading | null;
  sender: string | null;
  addressee: string | null;
}

/** Ends an over even if the reply has the same tone and follows at once. */
const INVITATION_PATTERN = /^(K|KN|BK)$|<(KN|BK|SK)>$/;
/** Drift and measurement error between two overs of one station. */
const MAX_TONE_DIFFERENCE_HZ = 25;
const MAX_WPM_RATIO = 1.25;
/** Reaches back over one contact, but not to an earlier user of the frequency. */
const RECENT_OVER_COUNT = 12;

/** Splits `words` into overs and determines who sent each one to whom. */
export function splitOvers(
  words: readonly MeasuredWord[],
  ownCall: string,
): Over[] {
  const ownHomeCall = splitCallsign(ownCall).homeCall;
  const detector = new CallsignDetector();
  const overs: Over[] = [];
  for (const overWords of groupWords(words)) {
    const recentOvers = overs
      .slice(-RECENT_OVER_COUNT)
      .filter((over) => over.sender !== null)
      .reverse();
    const { namedSender, calls } = readCalls(overWords, detector);
    const signal = readSignal(overWords);
    const sender =
      overWords[0].direction === 'tx'
        ? ownHomeCall
        : (namedSender ?? findSenderBySignal(signal, recentOvers));
    const addressee =
      calls.find((call) => call !== sender && call !== namedSender) ??
      findPartner(sender, recentOvers);
    overs.push({
      text: getDisplayedText(overWords),
      signal,
      sender,
      addressee,
    });
  }
  return overs;
}

function groupWords(words: readonly MeasuredWord[]): MeasuredWord[][] {
  const groups: MeasuredWord[][] = [];
  for (const word of words) {
    const group: MeasuredWord[] | undefined = groups[groups.length - 1];
    if (group && !word.startsOver && !isOverEnded(group, word)) {
      group.push(word);
    } else {
      groups.push([word]);
    }
  }
  return groups;
}

function isOverEnded(words: MeasuredWord[], nextWord: MeasuredWord): boolean {
  // As the first word, BK opens an over.
  const hasInvitation =
    words.length > 1 &&
    INVITATION_PATTERN.test(getDisplayedText(words.slice(-1)));
  return hasInvitation || nextWord.direction !== words[0].direction;
}

/** A station names itself after DE or CQ, or by sending only its call. */
function readCalls(words: MeasuredWord[], detector: CallsignDetector) {
  const mentions = words.flatMap((word, index) =>
    detector.addWord({ ...word, startsOver: index === 0 }, ''),
  );
  const calls = mentions.map(
    ({ callsign }) => splitCallsign(callsign).homeCall,
  );
  const senderIndex = mentions.findIndex(
    ({ callsign, isSender }) =>
      isSender || words.every((word) => getDisplayedText([word]) === callsign),
  );
  return { namedSender: senderIndex < 0 ? null : calls[senderIndex], calls };
}

function readSignal(words: MeasuredWord[]): SignalReading | null {
  const { wpm, toneHz } = words[words.length - 1];
  return wpm === undefined || toneHz === undefined ? null : { wpm, toneHz };
}

/** Returns null if the two stations of a contact sound alike. */
function findSenderBySignal(
  signal: SignalReading | null,
  recentOvers: Over[],
): string | null {
  const matches = recentOvers.filter(
    (over) => signal && over.signal && isSameSignal(signal, over.signal),
  );
  if (matches.length === 0) {
    return null;
  }
  const [{ sender, addressee }] = matches;
  return matches.some((over) => over.sender === addressee) ? null : sender;
}

function isSameSignal(first: SignalReading, second: SignalReading): boolean {
  return (
    Math.abs(first.toneHz - second.toneHz) <= MAX_TONE_DIFFERENCE_HZ &&
    Math.max(first.wpm / second.wpm, second.wpm / first.wpm) <= MAX_WPM_RATIO
  );
}

/** An over that names nobody continues the previous one, or answers it. */
function findPartner(
  sender: string | null,
  recentOvers: Over[],
): string | null {
  if (recentOvers.length === 0) {
    return null;
  }
  const [previous] = recentOvers;
  return previous.sender === sender ? previous.addressee : previous.sender;
}
