import type { TranscriptWord } from '@/core/transcript/types';

/** A call is certain once the weights of its copies add up to this. */
export const CERTAIN_WEIGHT = 1;
const GOOD_WEIGHT = 0.5;
/** Is scaled by the confidence, so that guesses never confirm each other. */
const POOR_WEIGHT = 0.3;
/** The number of a station's earlier words that `weighCopy` considers. */
export const CONTEXT_WORD_COUNT = 4;

const MIN_GOOD_CONFIDENCE = 0.9;
const MIN_CLEAR_CONFIDENCE = 0.98;
/** Above this SNR neither a fade nor a static crash hides an element. */
const STRONG_SNR_DB = 12;
/** Enough for the first word of an over, whose start nothing confirms. */
const MIN_OPENING_SNR_DB = 6;
/** Enough within a steady, well-copied passage. */
const MIN_STEADY_SNR_DB = -8;
/** Below this SNR a repeat is mostly the language model's memory of the first copy. */
const MIN_REPEAT_SNR_DB = -11;
const MAX_STEADY_SNR_RANGE_DB = 5;

/**
 * Returns the evidence that `word` gives for the call in it. Confidence covers
 * only the characters that were heard, while most wrong calls have lost some to
 * a fade or a crash. Its level, and that of `earlierWords`, show that risk.
 */
export function weighCopy(
  word: TranscriptWord,
  earlierWords: readonly TranscriptWord[],
): number {
  const confidence = getMinConfidence(word);
  const snrDb = word.snrDb ?? Infinity;
  if (confidence >= MIN_GOOD_CONFIDENCE && snrDb >= STRONG_SNR_DB) {
    return CERTAIN_WEIGHT;
  }
  const words = [...earlierWords, word];
  if (confidence < MIN_GOOD_CONFIDENCE || snrDb < MIN_REPEAT_SNR_DB) {
    return confidence * POOR_WEIGHT;
  }
  const isClear =
    confidence >= MIN_CLEAR_CONFIDENCE &&
    snrDb >= (isSteadyPassage(words) ? MIN_STEADY_SNR_DB : MIN_OPENING_SNR_DB);
  return isClear ? CERTAIN_WEIGHT : GOOD_WEIGHT;
}

function getMinConfidence({ characters }: TranscriptWord): number {
  return Math.min(...characters.map(({ confidence }) => confidence));
}

function isSteadyPassage(words: TranscriptWord[]): boolean {
  const snrsDb = words.flatMap(({ snrDb }) => snrDb ?? []);
  return (
    words.length > 1 &&
    Math.max(...snrsDb) - Math.min(...snrsDb) <= MAX_STEADY_SNR_RANGE_DB &&
    words.every((word) => getMinConfidence(word) >= MIN_GOOD_CONFIDENCE)
  );
}
