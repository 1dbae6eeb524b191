import { computeQuantile } from '@/core/dsp/statistics';
import { CHARACTER_GAP_UNITS, WORD_GAP_UNITS } from '@/core/morse/timing';

import { computeEndUnits } from './search/nominalTiming';
import type { DecidedSymbol } from './search/trace';
import { createWindowStage, type Stage } from './stage';

/** More symbols than a word has, so a window of text includes a word gap. */
export const SPACING_RADIUS_SYMBOLS = 18;
const SAME_STATION_HZ = 20;
/** Even in text of short words, the gap of this rank is a character gap. */
const SHORT_GAP_RANK = 0.15;
/** Spacing counts as stretched if the short gaps exceed this many dits. */
const MIN_STRETCHED_GAP_UNITS = 4.7;
/** Gaps needed to tell two kinds apart, and to see that they are all alike. */
const MIN_GAP_COUNT = 8;
const MIN_DRILL_GAP_COUNT = 3;
/** Relative to the short gaps. Between these, the search's choice stands. */
const MAX_CHARACTER_GAP_RATIO = 1.25;
const MIN_WORD_GAP_RATIO = 1.9;
/** Error of a measured gap that was keyed as a standard word gap. */
const WORD_GAP_TOLERANCE_UNITS = 1.2;

export interface SpacedSymbol extends DecidedSymbol {
  /** The station's dit and word gap around this symbol. */
  ditMs: number;
  wordGapMs: number;
}

/** Returns whether `gapMs` separates words, or undefined if `gapsMs` cannot tell. */
function classifyGap(
  gapMs: number,
  gapsMs: number[],
  ditMs: number,
): boolean | undefined {
  if (gapsMs.length < MIN_DRILL_GAP_COUNT) return undefined;
  const shortGapMs = computeQuantile(gapsMs, SHORT_GAP_RANK);
  const shortGapUnits = shortGapMs / ditMs;
  if (shortGapUnits < MIN_STRETCHED_GAP_UNITS) return undefined;

  const minWordGapMs = MIN_WORD_GAP_RATIO * shortGapMs;
  if (gapMs > minWordGapMs) return true;
  if (Math.max(...gapsMs) > minWordGapMs) {
    const isCharacterGap =
      gapsMs.length >= MIN_GAP_COUNT &&
      gapMs < MAX_CHARACTER_GAP_RATIO * shortGapMs;
    return isCharacterGap ? false : undefined;
  }
  // Even gaps: single symbols as in a drill, or one Farnsworth word.
  const isDrill =
    gapsMs.length >= SPACING_RADIUS_SYMBOLS ||
    Math.abs(shortGapUnits - WORD_GAP_UNITS) < WORD_GAP_TOLERANCE_UNITS;
  return isDrill ? true : undefined;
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
  const gapMs = gapsMs[symbols.indexOf(center) - 1] ?? Infinity;
  const isLiveWordGap =
    Boolean(window[SPACING_RADIUS_SYMBOLS - 1]?.endsLiveWord) &&
    gapMs > (WORD_GAP_UNITS - WORD_GAP_TOLERANCE_UNITS) * ditMs;
  const startsWord =
    classifyGap(gapMs, gapsMs, ditMs) ?? (center.startsWord || isLiveWordGap);
  const characterGapMs =
    gapsMs.length < MIN_GAP_COUNT
      ? CHARACTER_GAP_UNITS * ditMs
      : computeQuantile(gapsMs, SHORT_GAP_RANK);
  const wordGapMs = (characterGapMs * WORD_GAP_UNITS) / CHARACTER_GAP_UNITS;
  return { ...center, startsWord, ditMs, wordGapMs };
}

/**
 * Settles the word boundaries of Farnsworth text. Its gaps last seconds, so
 * the network sees too few of them at once to tell the two kinds apart. Also
 * keeps each full-length word gap that the live decoder found.
 */
export function createSpacingStage(): Stage<DecidedSymbol, SpacedSymbol> {
  return createWindowStage(SPACING_RADIUS_SYMBOLS, respaceSymbol);
}
