import type { DecodedWord } from '@/core/decoder/types';
import { computeQuantile } from '@/core/dsp/statistics';
import { convertDitMsToWpm } from '@/core/morse/timing';

import { computeEndUnits } from './search/nominalTiming';
import type { DecidedSymbol } from './search/trace';

const OVER_PAUSE_MS = 4000;
const OVER_TONE_CHANGE_HZ = 20;

/** Adds speed, tone and the start of an over to a word from the search. */
export function describeWord(
  symbols: DecidedSymbol[],
  previous: DecodedWord | undefined,
): DecodedWord {
  const { startMs } = symbols[0];
  const { endMs } = symbols[symbols.length - 1];
  const unitCount = computeEndUnits(symbols)[symbols.length - 1];
  const toneHz = computeQuantile(
    symbols.map((symbol) => symbol.toneHz),
    0.5,
  );
  return {
    characters: symbols.map(({ symbol, confidence }) => ({
      symbol,
      confidence,
    })),
    startMs,
    endMs,
    startsOver:
      !previous ||
      startMs - previous.endMs > OVER_PAUSE_MS ||
      Math.abs(toneHz - previous.toneHz) > OVER_TONE_CHANGE_HZ,
    wpm: convertDitMsToWpm((endMs - startMs) / unitCount),
    toneHz,
  };
}
