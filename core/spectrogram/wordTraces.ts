import {
  convertToAudioMs,
  convertToSessionMs,
} from '@/core/recordings/audioTimeline';
import { countWordsUpTo, getEndMs } from '@/core/recordings/wordTimes';
import type { TranscriptWord } from '@/core/transcript/types';

import { convertToneToY, POINTS_PER_MS, type PlotScale } from './plotScale';

/** A word that starts this long before the plot's edge can still reach into it. */
const MAX_WORD_DURATION_MS = 15_000;

/** The line along which a word was keyed. */
export interface WordTrace {
  word: TranscriptWord;
  left: number;
  right: number;
  y: number;
}

/** Returns the traces of the words between the positions `left` and `right`. */
export function findTraces(
  sortedWords: readonly TranscriptWord[],
  scale: PlotScale,
  left: number,
  right: number,
): WordTrace[] {
  const [startMs, endMs] = [left, right].map((x) =>
    convertToSessionMs(scale.timeline, x / POINTS_PER_MS),
  );
  return sortedWords
    .slice(
      countWordsUpTo(sortedWords, startMs - MAX_WORD_DURATION_MS),
      countWordsUpTo(sortedWords, endMs),
    )
    .flatMap((word) => {
      const audioMs = convertToAudioMs(scale.timeline, word.atMs);
      return audioMs === null
        ? []
        : {
            word,
            left: audioMs * POINTS_PER_MS,
            right: (audioMs + getEndMs(word) - word.atMs) * POINTS_PER_MS,
            y: convertToneToY(scale, word.toneHz ?? scale.defaultToneHz),
          };
    });
}

/** Returns the trace nearest to a point, if it is within `maxDistance`. */
export function findNearestTrace(
  traces: readonly WordTrace[],
  { x, y }: { x: number; y: number },
  maxDistance: number,
): WordTrace | undefined {
  const getDistance = (trace: WordTrace) =>
    Math.hypot(Math.max(0, trace.left - x, x - trace.right), trace.y - y);
  return traces
    .filter((trace) => getDistance(trace) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Leaves out each label that would cover an earlier one. */
export function removeOverlaps<Label extends { box: Box }>(
  labels: readonly Label[],
): Label[] {
  const keptLabels: Label[] = [];
  for (const label of labels) {
    if (!keptLabels.some(({ box }) => areOverlapping(box, label.box))) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}
