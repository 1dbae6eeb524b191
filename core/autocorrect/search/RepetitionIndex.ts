import type { DecodedWord } from '@/core/decoder/types';
import { getWordText } from '@/core/transcript/text';

/** Shorter words recur by chance. */
const MIN_WORD_LENGTH = 3;
const MAX_DELAY_MS = 60_000;

/** Shows the search which words the live decoder reads later. */
export class RepetitionIndex {
  private readonly copiesByText = new Map<
    string,
    { startMs: number; confidence: number }[]
  >();

  constructor(liveWords: readonly DecodedWord[]) {
    for (const word of liveWords) {
      if (word.characters.length < MIN_WORD_LENGTH) continue;
      const copies = this.copiesByText.get(getWordText(word)) ?? [];
      this.copiesByText.set(getWordText(word), copies);
      copies.push({
        startMs: word.startMs,
        confidence: word.characters.reduce(
          (product, { confidence }) => product * confidence,
          1,
        ),
      });
    }
  }

  /** Returns the confidence that the word `text` is sent shortly after `timeMs`. */
  getConfidence(text: string, timeMs: number): number {
    let maxConfidence = 0;
    for (const { startMs, confidence } of this.copiesByText.get(text) ?? []) {
      if (startMs > timeMs && startMs < timeMs + MAX_DELAY_MS) {
        maxConfidence = Math.max(maxConfidence, confidence);
      }
    }
    return maxConfidence;
  }
}
