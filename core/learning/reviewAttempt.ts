import { decodeMarks } from '@/core/decoder/decodeMarks';
import { clamp } from '@/core/dsp/statistics';
import { UNKNOWN_SYMBOL } from '@/core/morse/alphabet';
import type { Mark } from '@/core/morse/keying';
import { getWordText } from '@/core/transcript/text';

import { analyzeKeying, type KeyingAnalysis } from './analyzeKeying';
import { findMainFault, type KeyingFault } from './findMainFault';
import { listDurations } from './keying/marks';
import { parsePrompt } from './keying/parsePrompt';

export const MAX_ATTEMPT_MS = 120_000;

/** A silence this many times the sender's longest interval is no word gap. */
const END_SILENCE_FACTOR = 2.5;
const MIN_END_SILENCE_MS = { prompted: 1500, free: 3000 };
const MAX_END_SILENCE_MS = 5000;

export interface AttemptReview {
  marks: Mark[];
  /** What the decoder makes of the marks, without knowing the prompt. */
  copy: string;
  /** The prompt or, in free sending, the known symbols of `copy`. */
  text: string;
  isPrompted: boolean;
  /** Null if `text` is empty. */
  analysis: KeyingAnalysis | null;
  fault: KeyingFault | null;
}

/** `marks` must not be empty. `prompt` is null in free sending. */
export function reviewAttempt(
  marks: Mark[],
  prompt: string | null,
): AttemptReview {
  const copy = decodeMarks(marks).map(getWordText).join(' ');
  const text = prompt ?? copy.replaceAll(UNKNOWN_SYMBOL, '').trim();
  const analysis = text ? analyzeKeying(listDurations(marks), text) : null;
  const fault = analysis && findMainFault(analysis, copy === text);
  return { marks, copy, text, isPrompted: prompt !== null, analysis, fault };
}

/** Returns how long the key must rest before the attempt counts as finished. */
export function getEndSilenceMs(
  marks: readonly Mark[],
  prompt: string | null,
): number {
  const durationsMs = listDurations(marks);
  if (prompt && durationsMs.length < parsePrompt(prompt).kinds.length) {
    return MAX_END_SILENCE_MS;
  }
  return clamp(
    END_SILENCE_FACTOR * Math.max(...durationsMs),
    MIN_END_SILENCE_MS[prompt ? 'prompted' : 'free'],
    MAX_END_SILENCE_MS,
  );
}
