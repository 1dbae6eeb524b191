import { buildTranscript } from '@/core/transcript/buildTranscript';
import type {
  Over,
  OverLine,
  Pause,
  SessionTimes,
  TranscriptWord,
} from '@/core/transcript/types';

/** The same passage in both transcripts. At least one side has words. */
export interface TranscriptRow {
  original: OverLine | null;
  /** Null if Autocorrect did not cover the passage. */
  corrected: TranscriptWord[] | null;
}

/** Returns the corrected words of a row, or the original ones without any. */
export function getRowWords({
  original,
  corrected,
}: TranscriptRow): readonly TranscriptWord[] {
  return corrected?.length ? corrected : (original?.words ?? []);
}

export function getRowStartMs({ original, corrected }: TranscriptRow): number {
  return (original?.words ?? corrected ?? [])[0].atMs;
}

/** Returns the pauses between the row at `index` and the next one. */
export function findPausesAfter(
  rows: readonly TranscriptRow[],
  index: number,
  pauses: readonly Pause[],
): Pause[] {
  const [startMs, endMs = startMs] = rows
    .slice(index, index + 2)
    .map(getRowStartMs);
  return pauses.filter(({ atMs }) => startMs < atMs && atMs <= endMs);
}

/** Returns the over that `row` starts, or null if it continues one. */
export function getStartedOver(
  { original, corrected }: TranscriptRow,
  times: SessionTimes,
): Over | null {
  if (original) {
    return original.isFirst ? original.over : null;
  }
  return buildTranscript(corrected ?? [], times).overs[0];
}

/** Returns `over` with the words that Autocorrect made of it, if it has any. */
export function getCorrectedOver(
  over: Over,
  rows: readonly TranscriptRow[],
): Over {
  const words = rows
    .filter(({ original }) => original?.over === over)
    .flatMap(getRowWords);
  return words.length > 0 ? { ...over, words } : over;
}
