import { isUncertain } from '@/core/transcript/confidence';
import { MAX_LINE_WORD_COUNT } from '@/core/transcript/overLines';
import { getWordText } from '@/core/transcript/text';
import type { OverLine, TranscriptWord } from '@/core/transcript/types';

import { getRowStartMs, type TranscriptRow } from './TranscriptRow';
import { countWordsUpTo, findSimultaneousWord, sortByTime } from './wordTimes';

interface Comparison {
  rows: TranscriptRow[];
  /** Words of either transcript that the other lacks at that time. */
  changedWords: ReadonlySet<TranscriptWord>;
}

/** Lays each of `correctedWords` out beside the line that was heard at its time. */
export function compareTranscripts(
  lines: readonly OverLine[],
  correctedWords: readonly TranscriptWord[],
  isCovered: (word: TranscriptWord) => boolean,
): Comparison {
  const passagesByWord = new Map<
    TranscriptWord | undefined,
    TranscriptWord[]
  >();
  const pairedRows = lines.map((original): TranscriptRow => {
    const corrected: TranscriptWord[] = [];
    const coveredWords = original.words.filter(isCovered);
    coveredWords.forEach((word) => passagesByWord.set(word, corrected));
    return { original, corrected: coveredWords.length > 0 ? corrected : null };
  });
  const originals = sortByTime(
    lines.flatMap((line) => line.words).filter(isCovered),
  );
  const counterparts = correctedWords.map((word) =>
    findSimultaneousWord(originals, word),
  );

  function findSurroundingPassage({ atMs }: TranscriptWord) {
    const nextIndex = countWordsUpTo(originals, atMs);
    const passage = passagesByWord.get(originals[nextIndex]);
    return passage === passagesByWord.get(originals[nextIndex - 1])
      ? passage
      : undefined;
  }

  const addedPassages = distributeWords(
    correctedWords,
    correctedWords.map(
      (word, index) =>
        passagesByWord.get(counterparts[index]) ?? findSurroundingPassage(word),
    ),
  );

  const changedWords = new Set([...originals, ...correctedWords]);
  counterparts.forEach((original, index) => {
    if (original && isUnchanged(original, correctedWords[index])) {
      changedWords.delete(original);
      changedWords.delete(correctedWords[index]);
    }
  });
  return { rows: mergeRows(pairedRows, addedPassages), changedWords };
}

/** A "?" that becomes a letter is a change, even if the best guess was right. */
function isUnchanged(original: TranscriptWord, corrected: TranscriptWord) {
  return (
    getWordText(original) === getWordText(corrected) &&
    original.characters.some(isUncertain) ===
      corrected.characters.some(isUncertain)
  );
}

/**
 * Appends each word to its entry of `passages`. A word without one stays with
 * its over. Returns the new passages, which only Autocorrect heard.
 */
function distributeWords(
  words: readonly TranscriptWord[],
  passages: (TranscriptWord[] | undefined)[],
): TranscriptWord[][] {
  const addedPassages: TranscriptWord[][] = [];
  let current: TranscriptWord[] | undefined;
  words.forEach((word, index) => {
    const passage = passages[index];
    if (
      word.isOverStart ||
      (current && current.length >= MAX_LINE_WORD_COUNT)
    ) {
      current = undefined;
    }
    if (passage && current && current === addedPassages.at(-1)) {
      passage.push(...addedPassages.pop()!);
    }
    current = passage ?? current;
    if (current === undefined) {
      current = [];
      addedPassages.push(current);
    }
    current.push(word);
  });
  return addedPassages;
}

/** Keeps the order of `rows`, in which the lines of an over are together. */
function mergeRows(
  rows: TranscriptRow[],
  addedPassages: TranscriptWord[][],
): TranscriptRow[] {
  const addedRows = addedPassages.map((corrected) => ({
    original: null,
    corrected,
  }));
  const merged: TranscriptRow[] = [];
  let addedIndex = 0;
  for (const row of rows) {
    while (
      addedIndex < addedRows.length &&
      getRowStartMs(addedRows[addedIndex]) < getRowStartMs(row)
    ) {
      merged.push(addedRows[addedIndex++]);
    }
    merged.push(row);
  }
  return merged.concat(addedRows.slice(addedIndex));
}
