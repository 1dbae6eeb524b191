import type { LiveWord } from '@/core/decoder/types';
import { computeSum } from '@/core/dsp/statistics';
import { WORD_GAP_UNITS } from '@/core/morse/timing';

import {
  groupByStation,
  listLiveCharacters,
  type LiveCopy,
  type TargetWord,
} from './liveCopy';
import type { Task } from './task';
import {
  compareStarts,
  computeFrameMs,
  measureDitMs,
  type TimeRange,
} from './timeScale';

/** How far around a live word the network looks for more text: 18 s at 20 WPM. */
const MARGIN_FRAMES = 1200;
/** Bounds the memory of a passage: about a minute at 20 WPM. */
const MAX_PASSAGE_FRAMES = 4000;
/** In a station's pauses the network may copy another one within this offset. */
const CROSSTALK_RANGE_HZ = 45;
/** More words than a crowded band has within a margin. */
const NEARBY_WORD_COUNT = 100;
/**
 * In squared log speed errors, summed over marks: a change of speed by a quarter
 * pays for a split if 25 marks lie on each side. A long pause halves the cost.
 */
const SPLIT_COST = 0.6;

/** A part of the recording with one station at about one speed. */
export interface Passage extends TimeRange {
  ditMs: number;
  /** At least one, in order of time. */
  liveWords: LiveWord[];
}

/** A live word with its margins. */
interface WordRange extends TimeRange {
  word: LiveWord;
  ditMs: number;
  /** The marks that support `ditMs`, each weighted by its confidence. */
  markWeight: number;
}

function createWordRange(word: LiveWord): WordRange {
  const characters = listLiveCharacters(word);
  const ditMs = measureDitMs(characters);
  const marginMs = MARGIN_FRAMES * computeFrameMs(ditMs);
  return {
    word,
    ditMs,
    markWeight: computeSum(
      characters.map(
        ({ marks, confidence }) =>
          marks.length * confidence ** 2 + Number.EPSILON,
      ),
    ),
    startMs: word.startMs - marginMs,
    endMs: word.endMs + marginMs,
  };
}

/** Ends the margins of `range` at `other`, or halfway if both share a band. */
function limitMargins(
  range: WordRange,
  other: TargetWord,
  isOtherSelected: boolean,
): void {
  const { word } = range;
  const isInBand = Math.abs(other.toneHz - word.toneHz) < CROSSTALK_RANGE_HZ;
  const isLimit = isOtherSelected
    ? other.stationId !== word.stationId
    : isInBand;
  if (!isLimit) return;
  const share = isInBand ? 0.5 : 1;
  if (other.endMs <= word.startMs) {
    const marginMs = share * (word.startMs - other.endMs);
    range.startMs = Math.max(range.startMs, word.startMs - marginMs);
  } else if (other.startMs >= word.endMs) {
    const marginMs = share * (other.startMs - word.endMs);
    range.endMs = Math.min(range.endMs, word.endMs + marginMs);
  }
}

/** Splits one station's `ranges` wherever their margins do not meet. */
function splitAtPauses(ranges: WordRange[]): WordRange[][] {
  const runs: WordRange[][] = [];
  ranges.forEach((range, index) => {
    if (index === 0 || range.startMs > ranges[index - 1].endMs) runs.push([]);
    runs[runs.length - 1].push(range);
  });
  return runs;
}

function computeSplitCost(run: WordRange[], index: number): number {
  if (index === 0) return 0;
  const wordGapMs = WORD_GAP_UNITS * run[index].ditMs;
  const gapMs = run[index].word.startMs - run[index - 1].word.endMs;
  return (SPLIT_COST * (1 + wordGapMs / Math.max(gapMs, 1))) / 2;
}

/** Finds the cheapest division of `run` into passages, by dynamic programming. */
function splitBySpeed(run: WordRange[]): Passage[] {
  // Entry n describes the last passage of the best division of n words.
  const divisions = [{ cost: 0, first: 0, ditMs: 0 }];
  for (const { word: lastWord } of run) {
    let best = { cost: Infinity, first: 0, ditMs: 0 };
    let weightSum = 0;
    let logSum = 0;
    let squareSum = 0;
    for (let first = divisions.length - 1; first >= 0; first--) {
      const { word, ditMs, markWeight } = run[first];
      weightSum += markWeight;
      logSum += markWeight * Math.log(ditMs);
      squareSum += markWeight * Math.log(ditMs) ** 2;
      const meanDitMs = Math.exp(logSum / weightSum);
      const frameCount =
        (lastWord.endMs - word.startMs) / computeFrameMs(meanDitMs);
      if (frameCount > MAX_PASSAGE_FRAMES && word !== lastWord) break;
      const speedCost = squareSum - logSum ** 2 / weightSum;
      const cost =
        divisions[first].cost + computeSplitCost(run, first) + speedCost;
      if (cost < best.cost) best = { cost, first, ditMs: meanDitMs };
    }
    divisions.push(best);
  }

  const getBoundaryMs = (index: number) => {
    if (index === 0) return run[0].startMs;
    if (index === run.length) return run[index - 1].endMs;
    return (run[index - 1].word.endMs + run[index].word.startMs) / 2;
  };
  const passages: Passage[] = [];
  for (let end = run.length; end > 0; end = divisions[end].first) {
    const { first, ditMs } = divisions[end];
    passages.push({
      startMs: getBoundaryMs(first),
      endMs: getBoundaryMs(end),
      ditMs,
      liveWords: run.slice(first, end).map(({ word }) => word),
    });
  }
  return passages;
}

/** Returns the passages that cover the selected words, in order of their start. */
export function* planPassages(
  { selectedWords, otherWords }: LiveCopy,
  durationMs: number,
): Task<Passage[]> {
  const stations = groupByStation(selectedWords).map((words) =>
    words.sort(compareStarts).map(createWordRange),
  );
  const rangesByWord = new Map<TargetWord, WordRange>(
    stations.flat().map((range) => [range.word, range]),
  );
  const allWords = [...selectedWords, ...otherWords].sort(compareStarts);
  for (const [index, word] of allWords.entries()) {
    const range = rangesByWord.get(word);
    if (!range) continue;
    allWords
      .slice(Math.max(0, index - NEARBY_WORD_COUNT), index + NEARBY_WORD_COUNT)
      .forEach((other) => limitMargins(range, other, rangesByWord.has(other)));
    range.startMs = Math.max(0, range.startMs);
    range.endMs = Math.min(durationMs, range.endMs);
    yield;
  }
  return stations
    .flatMap(splitAtPauses)
    .flatMap(splitBySpeed)
    .sort(compareStarts);
}
