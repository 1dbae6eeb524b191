import { TranscriptBuilder } from './TranscriptBuilder';
import type { SessionTimes, Transcript, TranscriptWord } from './types';

interface BuildOptions extends Partial<SessionTimes> {
  ownCall?: string;
}

/** Derives the overs, stations and call signs from all the words of a session. */
export function buildTranscript(
  words: readonly TranscriptWord[],
  { startTimeMs = null, pauses = [], ownCall }: BuildOptions = {},
): Transcript {
  const builder = new TranscriptBuilder(startTimeMs, ownCall);
  pauses.forEach((pause) => builder.addPause(pause));
  words.forEach((word) => builder.addWord(word));
  return builder.getTranscript();
}
