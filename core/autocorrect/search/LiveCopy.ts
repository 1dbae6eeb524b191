import { BLOCK_MS } from '@/core/autocorrect/blocks';
import type { DecodedCharacter, DecodedWord } from '@/core/decoder/types';
import { getWordText } from '@/core/transcript/text';

import { computeEndUnits } from './nominalTiming';

/** Half the distance between the ends of two Es, the closest two symbols. */
const TIME_TOLERANCE_UNITS = 2;
/** A word vouches for a station within these distances. */
const STATION_RANGE_HZ = 40;
const STATION_RANGE_MS = 6000;
/** Shorter words recur by chance. */
const MIN_REPEATED_WORD_LENGTH = 3;
/** The live decoder's surest characters are wrong about this often. */
const MIN_ERROR_PROBABILITY = 1e-3;

interface LiveSymbol extends DecodedCharacter {
  /** -ln P(the symbol is wrong). */
  certainty: number;
  endMs: number;
  endsWord: boolean;
}

interface LiveWord {
  text: string;
  startMs: number;
  endMs: number;
  toneHz: number;
  toleranceMs: number;
  minConfidence: number;
  symbols: LiveSymbol[];
}

/**
 * The live decoder's reading, which runs some 25 s ahead of the search. It is
 * a second opinion on the present, and shows which words will be repeated.
 */
export class LiveCopy {
  private words: LiveWord[] = [];

  appendWords(words: DecodedWord[]): void {
    for (const word of words) {
      const { characters, startMs, endMs } = word;
      const endUnits = computeEndUnits(characters);
      const ditMs = (endMs - startMs) / endUnits[endUnits.length - 1];
      this.words.push({
        text: getWordText(word),
        startMs,
        endMs,
        toneHz: word.toneHz,
        toleranceMs: TIME_TOLERANCE_UNITS * ditMs,
        minConfidence: Math.min(...characters.map((item) => item.confidence)),
        symbols: characters.map(({ symbol, confidence }, index) => ({
          symbol,
          confidence,
          certainty: -Math.log(1 - confidence + MIN_ERROR_PROBABILITY),
          endMs: startMs + endUnits[index] * ditMs,
          endsWord: index === characters.length - 1,
        })),
      });
    }
  }

  /** Discards the words that the search at `timeMs` no longer needs. */
  discardOldWords(timeMs: number): void {
    this.words = this.words.filter(
      ({ endMs }) => endMs > timeMs - STATION_RANGE_MS,
    );
  }

  hasStation(toneHz: number, timeMs: number): boolean {
    return this.words.some(
      (word) =>
        Math.abs(word.toneHz - toneHz) < STATION_RANGE_HZ &&
        timeMs > word.startMs - STATION_RANGE_MS &&
        timeMs < word.endMs + STATION_RANGE_MS,
    );
  }

  getToneHz(timeMs: number): number | undefined {
    return this.words.find(
      ({ startMs, endMs }) =>
        timeMs > startMs - BLOCK_MS / 2 && timeMs < endMs + BLOCK_MS / 2,
    )?.toneHz;
  }

  /** Returns the live decoder's `symbol` that ends at about `timeMs`, if any. */
  findSymbol(symbol: string, timeMs: number): LiveSymbol | undefined {
    for (const { startMs, endMs, toleranceMs, symbols } of this.words) {
      if (startMs > timeMs) break;
      if (endMs + toleranceMs < timeMs) continue;
      for (const item of symbols) {
        const isSimultaneous = Math.abs(item.endMs - timeMs) <= toleranceMs;
        if (isSimultaneous && item.symbol === symbol) return item;
      }
    }
    return undefined;
  }

  /** Confidence that the word `text` is sent again after `timeMs`. */
  getRepetitionConfidence(text: string, timeMs: number): number {
    if (text.length < MIN_REPEATED_WORD_LENGTH) return 0;
    let confidence = 0;
    for (const word of this.words) {
      if (word.startMs > timeMs && word.text === text) {
        confidence = Math.max(confidence, word.minConfidence);
      }
    }
    return confidence;
  }
}
