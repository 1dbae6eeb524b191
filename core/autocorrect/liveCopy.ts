import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import type { LiveWord } from '@/core/decoder/types';
import { convertSamplesToMs } from '@/core/dsp/sampleRate';
import { ERROR_SIGN, MORSE_PATTERNS } from '@/core/morse/alphabet';
import type { Alphabet } from '@/core/settings/settings';
import { selectTranscript } from '@/core/stations/selectTranscript';
import { findNearestTone, SAME_STATION_HZ } from '@/core/stations/stationTones';
import { TranscriptSelector } from '@/core/stations/TranscriptSelector';

import type { Task } from './task';
import {
  findNearestRange,
  measureGapMs,
  type TimedPattern,
  type TimeRange,
} from './timeScale';

/** A live word this close to a target word of its tone belongs to the same over. */
const MAX_TARGET_GAP_MS = 3000;

/** A stored word, timed from the start of the audio file. */
export interface TargetWord extends TimeRange {
  stationId: number;
  toneHz: number;
}

export interface CopyOptions {
  /**
   * The words of the chosen station or of the transcript, in order of time.
   * Their overs are corrected, and the result has their `stationId`. Omitted:
   * the overs that the selection policy chooses.
   */
  targetWords?: readonly TargetWord[];
  /** Corrects every station, if there are no `targetWords`. */
  includesAllStations?: boolean;
  /** Selects the language model. Omitted: Latin. */
  alphabet?: Alphabet;
}

/** The live decoder's reading of a whole recording. */
export interface LiveCopy {
  /** The words to correct, over by over. */
  selectedWords: LiveWord[];
  otherWords: TargetWord[];
}

export interface LiveCharacter extends TimedPattern {
  confidence: number;
  marks: TimeRange[];
  isWordEnd: boolean;
}

/** An error sign has any number of dits: the marks that no other symbol has. */
function listPatterns({ characters, marks }: LiveWord): string[] {
  const patterns = characters.map(({ symbol, pattern }) =>
    symbol === ERROR_SIGN ? '' : (pattern ?? MORSE_PATTERNS[symbol]),
  );
  const errorSignCount = patterns.filter((pattern) => pattern === '').length;
  const ditCount = marks.length - patterns.join('').length;
  return patterns.map(
    (pattern) => pattern || '.'.repeat(ditCount / errorSignCount),
  );
}

/** Divides the marks of `word` among its characters. */
export function listLiveCharacters(word: LiveWord): LiveCharacter[] {
  const patterns = listPatterns(word);
  const remainingMarks = [...word.marks];
  return word.characters.map(({ confidence }, index) => {
    const pattern = patterns[index];
    const marks = remainingMarks.splice(0, pattern.length);
    return {
      pattern,
      confidence,
      marks,
      startMs: marks[0].startMs,
      endMs: marks[marks.length - 1].endMs,
      isWordEnd: index === word.characters.length - 1,
    };
  });
}

export function groupByStation<Word extends TargetWord>(
  words: readonly Word[],
): Word[][] {
  const groups = new Map<number, Word[]>();
  for (const word of words) {
    if (!groups.has(word.stationId)) groups.set(word.stationId, []);
    groups.get(word.stationId)?.push(word);
  }
  return [...groups.values()];
}

/** Drops the text and the marks, which are most of a word's memory. */
function locateWord({
  stationId,
  toneHz,
  startMs,
  endMs,
}: LiveWord): TargetWord {
  return { stationId, toneHz, startMs, endMs };
}

function* copyTranscript(
  decoder: LiveDecoder,
  chunks: Iterable<Float32Array>,
  includesAllStations: boolean,
): Task<LiveCopy> {
  const selector = new TranscriptSelector();
  const words: LiveWord[] = [];
  for (const chunk of chunks) {
    const newWords = decoder.process(chunk);
    if (newWords.length > 0) {
      words.push(...newWords);
      selector.selectWords(newWords, decoder.getProvisionalWords());
      decoder.setPrimaryStation(selector.getStationId(), false);
    }
    yield;
  }
  words.push(...decoder.flush());
  const selectedWords = new Set(
    includesAllStations ? words : selectTranscript(words),
  );
  return {
    selectedWords: [...selectedWords],
    otherWords: words
      .filter((word) => !selectedWords.has(word))
      .map(locateWord),
  };
}

function* copyTargets(
  decoder: LiveDecoder,
  chunks: Iterable<Float32Array>,
  targetWords: readonly TargetWord[],
): Task<LiveCopy> {
  const targetStations = groupByStation(targetWords);
  const copy: LiveCopy = { selectedWords: [], otherWords: [] };

  function appendWord(word: LiveWord): void {
    const nearbyTargets = targetStations
      .map((targets) => findNearestRange(targets, word))
      .filter((target) => measureGapMs(target, word) < MAX_TARGET_GAP_MS);
    const target = findNearestTone(nearbyTargets, word.toneHz);
    if (target)
      copy.selectedWords.push({ ...word, stationId: target.stationId });
    else copy.otherWords.push(locateWord(word));
  }

  let timeMs = 0;
  let followedTarget: TargetWord | undefined;
  for (const chunk of chunks) {
    const target = findNearestRange(targetWords, {
      startMs: timeMs,
      endMs: timeMs,
    });
    if (target !== followedTarget) {
      followedTarget = target;
      decoder.setPrimaryStation(
        decoder.findStationNear(target.toneHz, SAME_STATION_HZ),
        true,
      );
    }
    decoder.process(chunk).forEach(appendWord);
    timeMs += convertSamplesToMs(chunk.length);
    yield;
  }
  decoder.flush().forEach(appendWord);
  return copy;
}

/** Runs the live decoder over 8 kHz `chunks`, and selects the words to correct. */
export function readLiveCopy(
  chunks: Iterable<Float32Array>,
  {
    targetWords = [],
    includesAllStations = false,
    alphabet = 'latin',
  }: CopyOptions,
): Task<LiveCopy> {
  const decoder = new LiveDecoder();
  decoder.setAlphabet(alphabet);
  return targetWords.length > 0
    ? copyTargets(decoder, chunks, targetWords)
    : copyTranscript(decoder, chunks, includesAllStations);
}
