import { EDGE_PRIOR, type KeyEvidence } from './evidence/KeyEvidence';
import { FRAME_MS } from './frames';
import type { SearchWord } from './search/readWords';
import { WordSearch } from './search/WordSearch';
import type { DecodedCharacter } from './types';

interface MarkTimes {
  startMs: number;
  endMs: number;
}

interface MarkedWord extends MarkTimes {
  characters: DecodedCharacter[];
  wpm: number;
}

/** Standard deviation of the marks' times. */
const ERROR_MS = 3;
const BEAM_WIDTH = 150;
/** Likelihood ratio of a reading that ignores one of the marks or gaps. */
const CONTRADICTION_RATIO = 1e-12;
/** Random keying falls silent after this long, so a longer interval says no more. */
const MAX_INTERVAL_FRAMES = 150;
const FINAL_SILENCE_MS = 10_000;

/** Returns the search's input for `marks`, which are in order and do not overlap. */
export function convertMarksToEvidence(
  marks: readonly MarkTimes[],
): KeyEvidence[] {
  const steps: KeyEvidence[] = [];
  let endFrame = 0;
  let downFrameCount = 0;
  const addInterval = (endMs: number, isMark: boolean) => {
    const frameCount = endMs / FRAME_MS - endFrame;
    endFrame += frameCount;
    if (isMark) downFrameCount += frameCount;
    const stays =
      (1 - EDGE_PRIOR) ** -Math.min(frameCount, MAX_INTERVAL_FRAMES);
    steps.push({
      staysUp: isMark ? CONTRADICTION_RATIO : stays,
      staysDown: isMark ? stays : CONTRADICTION_RATIO,
      edge: null,
      endFrame,
    });
  };
  const addEdge = (isRise: boolean) => {
    const variance = (ERROR_MS / FRAME_MS) ** 2;
    const edge = {
      isRise,
      frame: endFrame,
      variance,
      weight: 1 / EDGE_PRIOR,
      markPower: 1,
      downFrameCount,
    };
    steps.push({ staysUp: 1, staysDown: 1, edge, endFrame });
  };

  for (const { startMs, endMs } of marks) {
    addInterval(startMs, false);
    addEdge(true);
    addInterval(endMs, true);
    addEdge(false);
  }
  addInterval(endFrame * FRAME_MS + FINAL_SILENCE_MS, false);
  return steps;
}

/** Reads marks whose times are known, whether or not they would pass as Morse. */
export function decodeMarks(marks: readonly MarkTimes[]): MarkedWord[] {
  const search = new WordSearch(0);
  search.setBeamWidth(BEAM_WIDTH);
  const words: SearchWord[] = [];
  for (const step of convertMarksToEvidence(marks)) {
    search.advance([step]);
    words.push(...search.commitWords());
  }
  words.push(...search.flush());

  return words.map(({ characters, startFrame, endFrame, wpm }) => ({
    characters,
    startMs: startFrame * FRAME_MS,
    endMs: endFrame * FRAME_MS,
    wpm,
  }));
}
