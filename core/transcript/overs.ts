import { splitCallsign } from '@/core/callsign/splitCallsign';

import { groupByTransmission } from './groupByTransmission';
import { getDisplayedText } from './text';
import type { MeasuredWord, SignalReading } from './types';

/** One transmission. Stations are named by home call, or null if unknown. */
export interface Over {
  text: string;
  signal: SignalReading | null;
  sender: string | null;
  addressee: string | null;
}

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
  const overs: Over[] = [];
  for (const group of groupByTransmission(words)) {
    const { namedSender, calls } = group;
    const recentOvers = overs
      .slice(-RECENT_OVER_COUNT)
      .filter((over) => over.sender !== null)
      .reverse();
    const signal = readSignal(group.words);
    const sender =
      group.words[0].direction === 'tx'
        ? ownHomeCall
        : (namedSender ?? findSenderBySignal(signal, recentOvers));
    const addressee =
      calls.find((call) => call !== sender && call !== namedSender) ??
      findPartner(sender, recentOvers);
    overs.push({
      text: getDisplayedText(group.words),
      signal,
      sender,
      addressee,
    });
  }
  return overs;
}

function readSignal(words: MeasuredWord[]): SignalReading | null {
  const { wpm, toneHz } = words[words.length - 1];
  return wpm === null || toneHz === null ? null : { wpm, toneHz };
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
