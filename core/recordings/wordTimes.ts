import { findUpperBound } from '@/core/collections/findUpperBound';
import type { TranscriptWord } from '@/core/transcript/types';

/** A word of schema 1 has no end, and counts as an instant. */
export function getEndMs(word: TranscriptWord): number {
  return word.endMs ?? word.atMs;
}

export function sortByTime(words: readonly TranscriptWord[]): TranscriptWord[] {
  return words.slice().sort((first, second) => first.atMs - second.atMs);
}

/** Returns how many of `sortedWords` start at or before `atMs`. */
export function countWordsUpTo(
  sortedWords: readonly TranscriptWord[],
  atMs: number,
): number {
  return findUpperBound(sortedWords, atMs, (word) => word.atMs);
}

/** Reaches past the words of another station that sends at the same time. */
const NEIGHBOR_COUNT = 3;

/** Returns the word that overlaps `word` in time and starts nearest to it. */
export function findSimultaneousWord(
  sortedWords: readonly TranscriptWord[],
  word: TranscriptWord,
): TranscriptWord | undefined {
  const index = countWordsUpTo(sortedWords, word.atMs);
  const getOffsetMs = ({ atMs }: TranscriptWord) => Math.abs(atMs - word.atMs);
  const overlapping = sortedWords
    .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT)
    .filter(
      (other) => other.atMs <= getEndMs(word) && word.atMs <= getEndMs(other),
    )
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  return (
    overlapping.find((other) => other.stationId === word.stationId) ??
    overlapping[0]
  );
}
