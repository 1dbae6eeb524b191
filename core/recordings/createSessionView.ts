import { splitIntoLines } from '@/core/transcript/overLines';
import { selectOvers } from '@/core/transcript/selectOvers';
import type { Transcript, TranscriptWord } from '@/core/transcript/types';

import type { AudioTimeline } from './audioTimeline';
import { compareTranscripts } from './compareTranscripts';
import { isCorrectable, type Correction } from './Correction';
import { getRowWords, type TranscriptRow } from './TranscriptRow';
import { sortByTime } from './wordTimes';

export interface CorrectionText extends Correction {
  /** Of the corrected words alone. */
  transcript: Transcript;
}

export interface SessionText {
  transcript: Transcript;
  corrections: CorrectionText[];
  timeline: AudioTimeline;
}

/** What a saved session shows for one choice of station. */
export interface SessionView {
  /** Null for the transcript that the session showed live. */
  stationId: number | null;
  rows: TranscriptRow[];
  /** Both are in order of time. The best words are corrected where they can be. */
  originalWords: TranscriptWord[];
  bestWords: TranscriptWord[];
  /** Null until Autocorrect has run for this choice. */
  correction:
    (CorrectionText & { changedWords: ReadonlySet<TranscriptWord> }) | null;
}

export function createSessionView(
  { transcript, corrections, timeline }: SessionText,
  stationId: number | null,
): SessionView {
  const lines = splitIntoLines(selectOvers(transcript, stationId));
  const originalWords = sortByTime(lines.flatMap((line) => line.words));
  const correction = corrections.find((entry) => entry.stationId === stationId);
  if (correction === undefined) {
    const rows = lines.map((original) => ({ original, corrected: null }));
    return {
      stationId,
      rows,
      originalWords,
      bestWords: originalWords,
      correction: null,
    };
  }
  const { rows, changedWords } = compareTranscripts(
    lines,
    correction.words,
    (word) => isCorrectable(word, stationId, timeline),
  );
  return {
    stationId,
    rows,
    originalWords,
    bestWords: sortByTime(rows.flatMap(getRowWords)),
    correction: { ...correction, changedWords },
  };
}
