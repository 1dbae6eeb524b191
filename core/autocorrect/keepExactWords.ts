import type { DecodedCharacter, LiveWord } from '@/core/decoder/types';
import { convertPowerToDb } from '@/core/dsp/decibels';
import {
  CHARACTER_GAP_UNITS,
  ELEMENT_GAP_UNITS,
  WORD_GAP_RATIO,
  WORD_GAP_UNITS,
} from '@/core/morse/timing';

import { listLiveCharacters } from './liveCopy';
import type { Passage } from './planPassages';
import { compareStarts, countPatternUnits, type TimeRange } from './timeScale';

/** Noise hides no mark from this SNR, at this dit length. Shorter dits need more. */
const MIN_SNR_DB = 3;
const REFERENCE_DIT_MS = 60;
/** Covers the error of the live decoder's edges, but not that of a hand key. */
const MAX_INTERVAL_ERROR_UNITS = 0.25;
/** A mark's length also depends on the keying weight. */
const MAX_MARK_ERROR_UNITS = 0.5;
const MAX_GAP_RATIO_ERROR = 0.2;
/** In a passage with fewer exact words, they are so by chance. */
const MIN_EXACT_FRACTION = 0.75;

export interface PassageWord extends TimeRange {
  characters: DecodedCharacter[];
}

/** Returns whether `gapUnits`, one of a passage's `allGapUnits`, can only end `word`. */
function isWordGap(
  word: LiveWord,
  gapUnits: number,
  allGapUnits: number[],
): boolean {
  const fitsFarnsworthSpacing =
    word.characters.length === 1 &&
    allGapUnits.some(
      (other) =>
        Math.abs(other / gapUnits - WORD_GAP_RATIO) < MAX_GAP_RATIO_ERROR,
    );
  return (
    gapUnits >= WORD_GAP_UNITS - MAX_MARK_ERROR_UNITS && !fitsFarnsworthSpacing
  );
}

function hasStandardTiming(word: LiveWord, ditMs: number): boolean {
  let expectedStartMs = word.marks[0].startMs;
  return listLiveCharacters(word).every(({ pattern, marks }) =>
    marks.every(({ startMs, endMs }, index) => {
      const units = countPatternUnits(pattern[index]);
      const startErrorUnits = (startMs - expectedStartMs) / ditMs;
      const nextGapUnits =
        index === marks.length - 1 ? CHARACTER_GAP_UNITS : ELEMENT_GAP_UNITS;
      expectedStartMs = startMs + (units + nextGapUnits) * ditMs;
      return (
        Math.abs(startErrorUnits) <= MAX_INTERVAL_ERROR_UNITS &&
        Math.abs((endMs - startMs) / ditMs - units) <= MAX_MARK_ERROR_UNITS
      );
    }),
  );
}

function listExactWords({ liveWords, ditMs }: Passage): LiveWord[] {
  const minSnrDb = MIN_SNR_DB - convertPowerToDb(ditMs / REFERENCE_DIT_MS);
  const gapUnits = liveWords.map(
    ({ endMs }, index) =>
      ((liveWords[index + 1]?.startMs ?? Infinity) - endMs) / ditMs,
  );
  return liveWords.filter(
    (word, index) =>
      word.snrDb >= minSnrDb &&
      hasStandardTiming(word, ditMs) &&
      isWordGap(word, gapUnits[index], gapUnits),
  );
}

/** Groups the words that overlap in time, directly or through others. */
function groupOverlaps(words: PassageWord[]): PassageWord[][] {
  const groups: PassageWord[][] = [];
  let endMs = -Infinity;
  for (const word of words.sort(compareStarts)) {
    if (word.startMs > endMs) groups.push([]);
    groups[groups.length - 1].push(word);
    endMs = Math.max(endMs, word.endMs);
  }
  return groups;
}

/**
 * Returns `searchedWords`, except where standard timing explains a strong live
 * word exactly and the network hears no mark beside it. Such a word cannot be
 * improved, however improbable its text.
 */
export function keepExactWords(
  passage: Passage,
  searchedWords: PassageWord[],
): PassageWord[] {
  const { liveWords, ditMs } = passage;
  const exactWords = new Set<PassageWord>(listExactWords(passage));
  if (exactWords.size < MIN_EXACT_FRACTION * liveWords.length) {
    return searchedWords;
  }

  return groupOverlaps([...liveWords, ...searchedWords]).flatMap((group) => {
    const searched = group.filter((word) => searchedWords.includes(word));
    const live = group.filter((word) => !searched.includes(word));
    const isExact =
      live.length > 0 &&
      live.every((word) => exactWords.has(word)) &&
      searched.every(
        ({ startMs, endMs }) =>
          startMs > live[0].startMs - ditMs &&
          endMs < live[live.length - 1].endMs + ditMs,
      );
    return isExact ? live : searched;
  });
}
