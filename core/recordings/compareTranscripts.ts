import { groupIntoLines } from '@/core/transcript/lines';
import { parseTranscript } from '@/core/transcript/text';
import type { TranscriptLine, TranscriptWord } from '@/core/transcript/types';

import { alignCorrection, type AlignedWord } from './alignCorrection';
import { convertToAudioMs, type AudioTimeline } from './audioTimeline';

/** The same passage in both transcripts. At least one side is present. */
export interface TranscriptRow {
  original: TranscriptLine | null;
  corrected: TranscriptLine | null;
}

export interface Comparison {
  rows: TranscriptRow[];
  /** With the sent words among them. Each has the time of its original. */
  correctedWords: TranscriptWord[];
  /** Words of either transcript that the other lacks. */
  changedWords: Set<TranscriptWord>;
}

/**
 * Lays the corrected text out beside `lines`. Sent words and words whose audio
 * was not saved are absent from any correction, so they are not changes.
 */
export function compareTranscripts(
  lines: TranscriptLine[],
  correctedText: string,
  timeline: AudioTimeline,
): Comparison {
  const recordedWords = lines
    .flatMap((line) => line.words)
    .filter(
      (word) =>
        word.direction === 'rx' &&
        convertToAudioMs(timeline, word.atMs) !== null,
    );
  const audioStartMs = timeline.segments[0]?.sessionStartMs ?? 0;
  const aligned = alignCorrection(
    recordedWords,
    parseTranscript(correctedText),
  );
  aligned.forEach((entry) => copyPosition(entry, audioStartMs));
  const rows = arrangeRows(lines, aligned);
  return {
    rows,
    correctedWords: rows.flatMap(
      (row) => (isSentRow(row) ? row.original : row.corrected)?.words ?? [],
    ),
    changedWords: findChangedWords(recordedWords, aligned),
  };
}

export function isSentRow({ original }: TranscriptRow): boolean {
  return original?.words[0].direction === 'tx';
}

/** Gives a corrected word the time of its original, and no other line break. */
function copyPosition(
  { word, original, edit }: AlignedWord,
  audioStartMs: number,
): void {
  word.atMs = original?.atMs ?? audioStartMs;
  word.isOverStart &&= edit === 'insertion' || original?.isOverStart === true;
}

function findChangedWords(
  originals: TranscriptWord[],
  aligned: AlignedWord[],
): Set<TranscriptWord> {
  const changedWords = new Set(originals);
  for (const { word, original, edit } of aligned) {
    if (original && edit === 'none') {
      changedWords.delete(original);
    } else {
      changedWords.add(word);
    }
  }
  return changedWords;
}

function arrangeRows(
  lines: TranscriptLine[],
  aligned: AlignedWord[],
): TranscriptRow[] {
  let nextIndex = 0;

  function takeWordsAt(original: TranscriptWord | undefined): TranscriptWord[] {
    const words: TranscriptWord[] = [];
    while (
      nextIndex < aligned.length &&
      aligned[nextIndex].original === original
    ) {
      words.push(aligned[nextIndex++].word);
    }
    return words;
  }

  const leadingRows = groupIntoLines(takeWordsAt(undefined)).map(
    createAddedRow,
  );
  return leadingRows.concat(
    lines.flatMap((original) =>
      pairWithLongestLine(
        original,
        groupIntoLines(original.words.flatMap(takeWordsAt)),
      ),
    ),
  );
}

/** The correction may divide one original line into several. */
function pairWithLongestLine(
  original: TranscriptLine,
  correctedLines: TranscriptLine[],
): TranscriptRow[] {
  if (correctedLines.length === 0) {
    return [{ original, corrected: null }];
  }
  const longestLine = correctedLines.reduce((longest, line) =>
    line.words.length > longest.words.length ? line : longest,
  );
  return correctedLines.map((corrected) => ({
    original: corrected === longestLine ? original : null,
    corrected,
  }));
}

function createAddedRow(corrected: TranscriptLine): TranscriptRow {
  return { original: null, corrected };
}
