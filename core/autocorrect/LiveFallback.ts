import type { DecodedWord } from '@/core/decoder/types';

const MIN_CONFIDENCE = 0.8;

/**
 * Keeps the live decoder's confident words where the network hears nothing,
 * as on a kind of signal that it was not trained on.
 */
export class LiveFallback {
  private readonly liveWords: DecodedWord[] = [];
  private lastEndMs = -Infinity;

  constructor(private readonly onWord: (word: DecodedWord) => void) {}

  appendLiveWords(words: DecodedWord[]): void {
    for (const word of words) {
      const isConfident = word.characters.every(
        ({ confidence }) => confidence >= MIN_CONFIDENCE,
      );
      if (isConfident && word.characters.length > 1) this.liveWords.push(word);
    }
  }

  /** Passes `word` on, after the live words in the silence before it. */
  emitWord(word: DecodedWord): void {
    this.emitLiveWords(word.startMs);
    this.lastEndMs = word.endMs;
    this.onWord(word);
  }

  flush(): void {
    this.emitLiveWords(Infinity);
  }

  private emitLiveWords(untilMs: number): void {
    while (this.liveWords.length > 0 && this.liveWords[0].endMs < untilMs) {
      const [word] = this.liveWords.splice(0, 1);
      if (word.startMs > this.lastEndMs) this.onWord(word);
    }
  }
}
