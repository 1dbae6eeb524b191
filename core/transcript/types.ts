import type { DecodedCharacter, DecodedWord } from '@/core/decoder/types';

export type Direction = 'rx' | 'tx';

/**
 * One word of a session, received or sent. Stored as one TranscriptEvent. A row
 * of schema 1 has none of the nullable fields, and a sent word has no station.
 */
export interface TranscriptWord {
  direction: Direction;
  characters: DecodedCharacter[];
  /** Start of the word in session time, which stands still during a Pause. */
  atMs: number;
  endMs: number | null;
  /** True for the first word of an over of its station. */
  isOverStart: boolean;
  /** True if Stop, a pause, our transmission or a kill truncated the word. */
  isCut: boolean;
  /** True if the selection policy chose the word for the transcript. */
  isSelected: boolean;
  stationId: number | null;
  toneHz: number | null;
  wpm: number | null;
  snrDb: number | null;
}

/** An interval without input, such as a phone call. */
export interface Pause {
  /** Position in session time. */
  atMs: number;
  /** Both are wall-clock times, in ms since the Unix epoch. */
  startTimeMs: number;
  endTimeMs: number;
}

/** One transmission of one station, or one of ours. It has at least one word. */
export interface Over {
  /** Unique in a session. */
  id: number;
  direction: Direction;
  words: readonly TranscriptWord[];
  /** For parsing: `*` replaces an uncertain character or a cut word. */
  text: string;
  atMs: number;
  /** Wall-clock time of `atMs`; null in an imported file. */
  timeMs: number | null;
  /** Pauses before the over. Where it differs, two overs are not consecutive. */
  pauseCount: number;
  /** That of the last word, which can add or withdraw the whole over. */
  isSelected: boolean;
  stationId: number | null;
  /** Both are those of the last word. */
  toneHz: number | null;
  wpm: number | null;
  /** The call that signed this over or its station's earlier one; null for ours. */
  sender: string | null;
  /** The distinct call signs in the text, the own call included. */
  callsigns: readonly string[];
}

/** One keyed tone. Operators who share the tone share the station. */
export interface Station {
  id: number;
  /** The latest call that signed on this tone. */
  callsign: string | null;
  isCallsignCertain: boolean;
  isCallingCq: boolean;
  /** The other calls in its latest over that has a call or a CQ. */
  calledCallsigns: readonly string[];
  toneHz: number;
  wpm: number;
  latestOver: Over;
}

/** A call sign that was received at least once. */
export interface DetectedCall {
  callsign: string;
  /** Start of the first word that contains it. */
  atMs: number;
  /** False until a clear copy or a repeat has confirmed it. */
  isCertain: boolean;
}

/** Relates session time to wall-clock time. */
export interface SessionTimes {
  /** Wall-clock time of session time 0; null for an imported file. */
  startTimeMs: number | null;
  pauses: readonly Pause[];
}

/** Everything that is derived from the words of a session, live or saved. */
export interface Transcript extends SessionTimes {
  /** Of every station, and ours, in order of `atMs`. */
  overs: readonly Over[];
  /** In order of first appearance. */
  stations: readonly Station[];
  /** In order of first appearance, the own call included. */
  calls: readonly DetectedCall[];
  /** Start of the latest over that was dropped to save memory, or -Infinity. */
  trimmedUntilMs: number;
}

/** An over, or one paragraph of a long over. It has at least one word. */
export interface OverLine {
  /** Unique in a session. */
  key: string;
  over: Over;
  words: readonly TranscriptWord[];
  isFirst: boolean;
}

export type SignalReading = Pick<DecodedWord, 'wpm' | 'toneHz'>;

/** What one of our transmissions has sent. */
export interface SentText extends Partial<SignalReading> {
  text: string;
}
