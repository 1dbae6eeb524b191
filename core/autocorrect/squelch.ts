import type { DecidedSymbol } from './search/trace';
import { createWindowStage, type Stage } from './stage';

/** Speech can pass for a few symbols, but not for this many on one tone. */
const MIN_PASSAGE_SYMBOLS = 9;
const PASSAGE_RANGE_HZ = 15;
const PASSAGE_RANGE_MS = 20_000;

export const SQUELCH_RADIUS_SYMBOLS = MIN_PASSAGE_SYMBOLS + 3;

interface GatedSymbol {
  symbol: DecidedSymbol;
  isMorse: boolean;
}

/** Passes a station that only the network hears if it sends for long enough. */
export function createSquelchStage(): Stage<DecidedSymbol, GatedSymbol> {
  return createWindowStage(SQUELCH_RADIUS_SYMBOLS, (symbol, window) => {
    const passage = window.filter(
      (other) =>
        other &&
        Math.abs(other.toneHz - symbol.toneHz) < PASSAGE_RANGE_HZ &&
        Math.abs(other.endMs - symbol.endMs) < PASSAGE_RANGE_MS,
    );
    const isMorse = symbol.isConfirmed || passage.length >= MIN_PASSAGE_SYMBOLS;
    return { symbol, isMorse };
  });
}
