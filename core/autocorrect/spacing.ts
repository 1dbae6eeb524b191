import { computeQuantile } from '@/core/dsp/statistics';
import { CHARACTER_GAP_UNITS, WORD_GAP_UNITS } from '@/core/morse/timing';

import { computeEndUnits } from './search/nominalTiming';
import type { DecidedSymbol } from './search/trace';
import { createWindowStage, type Stage } from './stage';

/** More symbols than a word has, so a window of text includes a word gap. */
export const SPACING_RADIUS_SYMBOLS = 18;
const SAME_STATION_HZ = 20;
/** Spacing counts as stretched if the short gaps exceed this many dits... */
const MIN_STRETCHED_GAP_UNITS = 4.7;
/** ...and there are this many gaps to tell from. */
const MIN_GAP_COUNT = 8;
/** Relative to the short gaps. Between these, the search's choice stands. */
const MAX_CHARACTER_GAP_RATIO = 1.25;
const MIN_WORD_GAP_RATIO = 1.9;

export interface SpacedSymbol extends DecidedSymbol {
  /** The station's dit and word gap around this symbol. */
  ditMs: number;
  wordGapMs: number;
}

function respaceSymbol(
  center: DecidedSymbol,
  window: readonly (DecidedSymbol | null)[],
): SpacedSymbol {
  const symbols = window
    .filter((symbol) => symbol !== null)
    .filter(({ toneHz }) => Math.abs(toneHz - center.toneHz) < SAME_STATION_HZ);
  const gapsMs = symbols
    .slice(1)
    .map(({ startMs }, index) => startMs - symbols[index].endMs);
  const ditMs = computeQuantile(
    symbols.map(
      (item) => (item.endMs - item.startMs) / computeEndUnits([item])[0],
    ),
    0.5,
  );
  const shortGapMs =
    gapsMs.length < MIN_GAP_COUNT
      ? CHARACTER_GAP_UNITS * ditMs
      : computeQuantile(gapsMs, 0.15);

  let { startsWord } = center;
  const gapMs = gapsMs[symbols.indexOf(center) - 1] ?? Infinity;
  if (shortGapMs > MIN_STRETCHED_GAP_UNITS * ditMs) {
    const isWordGap = (lengthMs: number) =>
      lengthMs > MIN_WORD_GAP_RATIO * shortGapMs;
    if (!gapsMs.some(isWordGap)) {
      // Evenly spaced single symbols, as in a drill.
      startsWord ||= gapsMs.length >= SPACING_RADIUS_SYMBOLS;
    } else if (
      isWordGap(gapMs) ||
      gapMs < MAX_CHARACTER_GAP_RATIO * shortGapMs
    ) {
      startsWord = isWordGap(gapMs);
    }
  }
  const wordGapMs = (shortGapMs * WORD_GAP_UNITS) / CHARACTER_GAP_UNITS;
  return { ...center, startsWord, ditMs, wordGapMs };
}

/**
 * Settles the word boundaries of Farnsworth text. Its gaps last seconds, so
 * the network sees too few of them at once to tell the two kinds apart.
 */
export function createSpacingStage(): Stage<DecidedSymbol, SpacedSymbol> {
  return createWindowStage(SPACING_RADIUS_SYMBOLS, respaceSymbol);
}
