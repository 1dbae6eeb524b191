import type { DecodedCharacter } from '@/core/decoder/types';

export type Direction = 'rx' | 'tx';

/** One word of a session, received or sent. Stored as one TranscriptEvent. */
export interface TranscriptWord {
  direction: Direction;
  characters: DecodedCharacter[];
  /** Start of the word, from the start of the session. */
  atMs: number;
  /** True for the first word of an over, which begins a new line. */
  startsOver: boolean;
}
