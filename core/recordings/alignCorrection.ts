import { isUncertain } from '@/core/transcript/confidence';
import { getWordText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';

import { matchWords } from './matchWords';

export interface AlignedWord {
  word: TranscriptWord;
  /** The original word at its position; undefined before the first one. */
  original: TranscriptWord | undefined;
  edit: 'none' | 'replacement' | 'insertion';
}

/** The words between two matches. */
interface Difference {
  removed: TranscriptWord[];
  added: TranscriptWord[];
  previousOriginal: TranscriptWord | undefined;
  nextOriginal: TranscriptWord | undefined;
  nextCorrected: TranscriptWord | undefined;
}

/** Finds the position of each corrected word among the original words. */
export function alignCorrection(
  originals: TranscriptWord[],
  corrected: TranscriptWord[],
): AlignedWord[] {
  const matches = matchWords(
    originals.map(getWordText),
    corrected.map(getWordText),
  );
  const aligned: AlignedWord[] = [];
  let originalStart = 0;

  function alignUpTo(originalEnd: number, correctedEnd: number): void {
    if (correctedEnd > aligned.length) {
      alignDifference({
        removed: originals.slice(originalStart, originalEnd),
        added: corrected.slice(aligned.length, correctedEnd),
        previousOriginal: originals[originalStart - 1],
        nextOriginal: originals[originalEnd],
        nextCorrected: corrected[correctedEnd],
      }).forEach((word) => aligned.push(word));
    }
    originalStart = originalEnd + 1;
  }

  for (const [originalIndex, correctedIndex] of matches) {
    alignUpTo(originalIndex, correctedIndex);
    const original = originals[originalIndex];
    // The reader saw "?" there, even though the best guess was right.
    const edit = original.characters.some(isUncertain) ? 'replacement' : 'none';
    aligned.push({ word: corrected[correctedIndex], original, edit });
  }
  alignUpTo(originals.length, corrected.length);
  return aligned;
}

function alignDifference(difference: Difference): AlignedWord[] {
  const { removed, added } = difference;
  if (removed.length === 0) {
    return alignInsertion(difference);
  }
  return added.map((word, index) => ({
    word,
    original: removed[Math.floor((index * removed.length) / added.length)],
    edit: 'replacement',
  }));
}

/** Inserted words follow the previous word, unless they open the next one's over. */
function alignInsertion(difference: Difference): AlignedWord[] {
  const { added, previousOriginal, nextOriginal, nextCorrected } = difference;
  const overStartIndex =
    nextCorrected?.isOverStart === false
      ? added.findLastIndex((word) => word.isOverStart)
      : -1;
  return added.map((word, index) => ({
    word,
    original:
      overStartIndex >= 0 && index >= overStartIndex
        ? nextOriginal
        : previousOriginal,
    edit: 'insertion',
  }));
}
