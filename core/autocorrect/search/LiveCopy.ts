import type { DecodedWord } from '@/core/decoder/types';
import { getWordText } from '@/core/transcript/text';

import { computeEndUnits } from './nominalTiming';
import type { SearchWeights } from './weights';

/** Half the distance between the ends of two Es, the closest two symbols. */
const TIME_TOLERANCE_UNITS = 2;
/** Shorter words recur by chance. */
const MIN_REPEATED_WORD_LENGTH = 3;

interface LiveWord {
  text: string;
  startMs: number;
  endMs: number;
  toleranceMs: number;
  minConfidence: number;
  characters: { symbol: string; confidence: number; endMs: number }[];
}

/**
 * The live decoder's reading, which runs some 25 s ahead of the search. It is
 * a second opinion on the present, and shows which words will be repeated.
 */
export class LiveCopy {
  private words: LiveWord[] = [];

  constructor(private readonly weights: SearchWeights) {}

  appendWords(words: DecodedWord[]): void {
    for (const word of words) {
      const { characters, startMs, endMs } = word;
      const endUnits = computeEndUnits(characters);
      const ditMs = (endMs - startMs) / endUnits[endUnits.length - 1];
      this.words.push({
        text: getWordText(word),
        startMs,
        endMs,
        toleranceMs: TIME_TOLERANCE_UNITS * ditMs,
        minConfidence: Math.min(...characters.map((item) => item.confidence)),
        characters: characters.map((character, index) => ({
          ...character,
          endMs: startMs + endUnits[index] * ditMs,
        })),
      });
    }
  }

  discardBefore(timeMs: number): void {
    this.words = this.words.filter(
      (word) => word.endMs + word.toleranceMs >= timeMs,
    );
  }

  /** Log-weight of reading `symbol` as ending at `timeMs`. */
  scoreSymbol(symbol: string, timeMs: number, endsWord: boolean): number {
    const { liveSymbolBonus, liveBoundaryBonus } = this.weights;
    for (const { startMs, toleranceMs, characters } of this.words) {
      if (startMs > timeMs) break;
      const index = characters.findIndex(
        (character) =>
          character.symbol === symbol &&
          Math.abs(character.endMs - timeMs) < toleranceMs,
      );
      if (index < 0) continue;
      const hasSameBoundary = endsWord === (index === characters.length - 1);
      return (
        characters[index].confidence *
        (liveSymbolBonus + (hasSameBoundary ? liveBoundaryBonus : 0))
      );
    }
    return 0;
  }

  /** Log-weight of reading the word `text` as ending at `timeMs`. */
  scoreWord(text: string, timeMs: number): number {
    if (text.length < MIN_REPEATED_WORD_LENGTH) return 0;
    let confidence = 0;
    for (const word of this.words) {
      if (word.startMs > timeMs && word.text === text) {
        confidence = Math.max(confidence, word.minConfidence);
      }
    }
    return confidence * this.weights.repetitionBonus;
  }
}
