import { convertDitMsToWpm, DAH_UNITS } from '@/core/morse/timing';

import { EXTRA_INTERVAL } from './keying/alignIntervals';
import { fitKeying } from './keying/fitKeying';
import { groupCharacters, type SentCharacter } from './keying/groupCharacters';
import { measureFist } from './keying/measureFist';
import { parsePrompt } from './keying/parsePrompt';

/** Keeps the logarithm of two touches with one timestamp finite. */
const MIN_DURATION_MS = 1;

/** A ratio is in measured dits, and null if no such interval was sent. */
export interface KeyingAnalysis {
  ditMs: number;
  wpm: number;
  dahRatio: number | null;
  elementGapRatio: number | null;
  characterGapRatio: number | null;
  wordGapRatio: number | null;
  /** 1 minus the relative deviation among intervals of a kind; 1 is a machine. */
  evenness: number;
  extraElementCount: number;
  missingElementCount: number;
  /** One for each symbol of the text. */
  characters: SentCharacter[];
}

/**
 * Aligns keying with the `text` that it was meant to be, and measures it.
 * `durationsMs` alternate mark and gap, from a mark; a final gap is ignored.
 * Throws RangeError without a mark or a symbol, or for an unknown symbol.
 */
export function analyzeKeying(
  durationsMs: ArrayLike<number>,
  text: string,
): KeyingAnalysis {
  const intervalsMs = readIntervals(durationsMs);
  const prompt = parsePrompt(text);
  const logLengths = intervalsMs.map((durationMs) =>
    Math.log(Math.max(MIN_DURATION_MS, durationMs)),
  );
  const fit = fitKeying(logLengths, prompt.kinds);
  const { lengthsMs, variation } = measureFist(logLengths, fit);

  const [sentDitMs, dahMs, elementGapMs, characterGapMs, wordGapMs] = lengthsMs;
  const unitMs = sentDitMs ?? elementGapMs;
  const ditMs = unitMs ?? (dahMs ?? NaN) / DAH_UNITS;
  const convertToDits = (lengthMs: number | null) =>
    lengthMs === null ? null : lengthMs / ditMs;
  const extraCount = fit.promptIndices.filter(
    (index) => index === EXTRA_INTERVAL,
  ).length;
  const matchedCount = intervalsMs.length - extraCount;
  return {
    ditMs,
    wpm: convertDitMsToWpm(ditMs),
    dahRatio: unitMs === null ? null : convertToDits(dahMs),
    elementGapRatio: convertToDits(elementGapMs),
    characterGapRatio: convertToDits(characterGapMs),
    wordGapRatio: convertToDits(wordGapMs),
    evenness: Math.max(0, 1 - variation),
    extraElementCount: extraCount / 2,
    missingElementCount: (prompt.kinds.length - matchedCount) / 2,
    characters: groupCharacters(intervalsMs, prompt, fit),
  };
}

function readIntervals(durationsMs: ArrayLike<number>): number[] {
  const intervalsMs = Array.from(durationsMs);
  if (intervalsMs.length === 0) {
    throw new RangeError('durationsMs must hold at least one mark');
  }
  if (intervalsMs.length % 2 === 0) {
    intervalsMs.pop();
  }
  const invalidMs = intervalsMs.find(
    (value) => !Number.isFinite(value) || value < 0,
  );
  if (invalidMs !== undefined) {
    throw new RangeError(
      `durationsMs must be finite and not negative, got ${invalidMs}`,
    );
  }
  return intervalsMs;
}
