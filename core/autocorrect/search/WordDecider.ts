import { computeSum } from '@/core/dsp/statistics';

import type { Beam } from './Beam';
import {
  type DecidedSymbol,
  getFirstWord,
  listSymbols,
  type Trace,
} from './trace';

/** A word is decided once this many later words have begun... */
const LOOKAHEAD_WORD_COUNT = 4;
/** ...or this long after its end. */
const LOOKAHEAD_MS = 15_000;
/** Two hypotheses mean the same symbol if its ends are this close. */
const SAME_END_MS = 70;

/** Takes words from the best hypothesis, late enough for what follows to count. */
export class WordDecider {
  private decidedCount = 0;

  constructor(private readonly beam: Beam) {}

  /** Returns the symbols of all words that are due at `timeMs`. */
  decideWords(timeMs: number): DecidedSymbol[] {
    const decided: DecidedSymbol[] = [];
    const best = this.beam.getBest();
    for (;;) {
      const symbols = listSymbols(best.trace, this.decidedCount);
      const word = getFirstWord(symbols);
      if (word.length === 0) return decided;
      const isDue =
        symbols.filter((item) => item.startsWord).length >
          LOOKAHEAD_WORD_COUNT ||
        word[word.length - 1].endMs < timeMs - LOOKAHEAD_MS;
      if (!isDue) return decided;
      decided.push(...this.decideWord(word));
    }
  }

  /** Prunes the hypotheses that begin with another word. */
  private decideWord(word: Trace[]): DecidedSymbol[] {
    const { hypotheses } = this.beam;
    const readings = hypotheses.map(({ trace }) =>
      listSymbols(trace, this.decidedCount),
    );
    const probabilities = hypotheses.map(({ probability }) => probability);
    const decided = word.map((symbol) => {
      const agreeing = probabilities.filter((_, index) =>
        hasSymbol(readings[index], symbol),
      );
      const confidence = computeSum(agreeing) / computeSum(probabilities);
      return { ...symbol, confidence };
    });

    this.beam.retain((_, index) => beginsWithWord(readings[index], word));
    // Releases the words before this one.
    for (const [first] of readings) if (first) first.previous = null;
    this.decidedCount += word.length;
    return decided;
  }
}

function beginsWithWord(reading: Trace[], word: Trace[]): boolean {
  return (
    getFirstWord(reading).length === word.length &&
    word.every(({ symbol }, index) => symbol === reading[index].symbol)
  );
}

function hasSymbol(reading: Trace[], { symbol, endMs }: Trace): boolean {
  return reading.some(
    (item) =>
      item.symbol === symbol && Math.abs(item.endMs - endMs) < SAME_END_MS,
  );
}
