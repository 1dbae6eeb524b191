import type { DecodedCharacter, DecodedWord } from '@/core/decoder/types';

export type Direction = 'rx' | 'tx';

/** One word of a session, received or sent. Stored as one TranscriptEvent. */
export interface TranscriptWord {
  direction: Direction;
  characters: DecodedCharacter[];
  /** Start of the word, from the start of the session. */
  atMs: number;
  /** True for the first word of an over, which begins a new line. */
  isOverStart: boolean;
}

/** A received word that still carries the decoder's measurements. */
export interface ReceivedWord extends TranscriptWord, DecodedWord {}

/** One mention of a call sign. */
export interface DetectedCall {
  callsign: string;
  /** Start of the word that contains it. */
  atMs: number;
}

/** An over, or one paragraph of a long over. It has at least one word. */
export interface TranscriptLine {
  /** Increases by one from each line to the next. */
  id: number;
  words: TranscriptWord[];
}

export type SignalReading = Pick<DecodedWord, 'wpm' | 'toneHz'>;

/** Sent and stored words have no measurements. */
export type MeasuredWord = TranscriptWord & Partial<SignalReading>;
