import type { TranscriptWord } from '@/core/transcript/types';

const MIN_SINGLE_COPY_CONFIDENCE = 0.9;
const MIN_REPEATED_COPY_CONFIDENCE = 0.65;

/** Returns the confidence of the weakest character of `word`. */
export function computeCopyConfidence({ characters }: TranscriptWord): number {
  return Math.min(...characters.map(({ confidence }) => confidence));
}

/** True if `copies`, which all contain one call, make that call certain. */
export function isConfirmedBy(copies: readonly TranscriptWord[]): boolean {
  const confidences = copies.map(computeCopyConfidence);
  return (
    confidences.some((value) => value >= MIN_SINGLE_COPY_CONFIDENCE) ||
    confidences.filter((value) => value >= MIN_REPEATED_COPY_CONFIDENCE)
      .length > 1
  );
}
