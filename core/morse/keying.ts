import { findUpperBound } from '@/core/collections/findUpperBound';

import { MORSE_PATTERNS, splitSymbols } from './alphabet';
import { PROSIGN_ALIASES } from './normalizeMessage';
import {
  CHARACTER_GAP_UNITS,
  convertWpmToDitMs,
  DAH_UNITS,
  ELEMENT_GAP_UNITS,
  WORD_GAP_UNITS,
} from './timing';

/** Dits of the standard word PARIS inside its characters, and between them. */
const PARIS_CHARACTER_UNITS = 31;
const PARIS_SPACING_UNITS = 19;

/** About the attack time of a VOX, so that little of it reaches the air. */
const LEAD_IN_TONE_MS = 50;
/** Separates the lead-in from the first word, within a usual VOX delay. */
const LEAD_IN_GAP_MS = 400;

/** A key-down interval, from the start of the transmission. */
export interface Mark {
  startMs: number;
  endMs: number;
}

/** A character from its first mark to its last, or a word gap (`' '`). */
export interface KeyedSymbol extends Mark {
  symbol: string;
}

export interface Keying {
  marks: Mark[];
  symbols: KeyedSymbol[];
  durationMs: number;
}

interface KeyingOptions {
  wpm: number;
  /** Overall speed, reached by stretching the gaps. Ignored above `wpm`. */
  farnsworthWpm?: number;
  hasLeadIn?: boolean;
}

/** Derives each time from whole counts of dits, so rounding cannot add up. */
class Keyer {
  readonly marks: Mark[] = [];
  private readonly originMs: number = 0;
  private readonly ditMs: number;
  private readonly spacingDitMs: number;
  private characterUnits = 0;
  private spacingUnits = 0;

  constructor({ wpm, farnsworthWpm = wpm, hasLeadIn }: KeyingOptions) {
    this.ditMs = convertWpmToDitMs(wpm);
    const extraMsPerWord =
      Math.max(0, convertWpmToDitMs(farnsworthWpm) - this.ditMs) *
      (PARIS_CHARACTER_UNITS + PARIS_SPACING_UNITS);
    this.spacingDitMs = this.ditMs + extraMsPerWord / PARIS_SPACING_UNITS;
    if (hasLeadIn) {
      this.marks.push({ startMs: 0, endMs: LEAD_IN_TONE_MS });
      this.originMs = LEAD_IN_TONE_MS + LEAD_IN_GAP_MS;
    }
  }

  keySymbol(symbol: string, previousSymbol = ' '): KeyedSymbol {
    if (symbol !== ' ' && previousSymbol !== ' ') {
      this.spacingUnits += CHARACTER_GAP_UNITS;
    }
    const startMs = this.getTimeMs();
    if (symbol === ' ') {
      this.spacingUnits += WORD_GAP_UNITS;
    } else {
      this.keyPattern(MORSE_PATTERNS[symbol]);
    }
    return { symbol, startMs, endMs: this.getTimeMs() };
  }

  private keyPattern(pattern: string): void {
    for (let index = 0; index < pattern.length; index++) {
      this.characterUnits += index === 0 ? 0 : ELEMENT_GAP_UNITS;
      const startMs = this.getTimeMs();
      this.characterUnits += pattern[index] === '-' ? DAH_UNITS : 1;
      this.marks.push({ startMs, endMs: this.getTimeMs() });
    }
  }

  private getTimeMs(): number {
    return (
      this.originMs +
      this.characterUnits * this.ditMs +
      this.spacingUnits * this.spacingDitMs
    );
  }
}

/** Returns the symbols that `text` is sent as: one space between words. */
function splitMessage(text: string): string[] {
  return splitSymbols(text.trim().replace(/ +/g, ' ')).map(
    (symbol) => PROSIGN_ALIASES[symbol] ?? symbol,
  );
}

/** `text` must consist of spaces, keys of MORSE_PATTERNS and prosigns. */
export function createKeying(text: string, options: KeyingOptions): Keying {
  const keyer = new Keyer(options);
  const symbols = splitMessage(text).map((symbol, index, allSymbols) =>
    keyer.keySymbol(symbol, allSymbols[index - 1]),
  );
  const durationMs = symbols[symbols.length - 1]?.endMs ?? 0;
  return { marks: keyer.marks, symbols, durationMs };
}

export function createSteadyKeying(durationMs: number): Keying {
  return {
    marks: [{ startMs: 0, endMs: durationMs }],
    symbols: [],
    durationMs,
  };
}

/** Counts the `intervals`, in ascending order, that have ended by `timeMs`. */
export function countEndedIntervals(
  intervals: readonly Mark[],
  timeMs: number,
): number {
  return findUpperBound(intervals, timeMs, (interval) => interval.endMs);
}

/** Returns the shortest start of `keying` that ends on a character after `timeMs`. */
export function truncateKeying(keying: Keying, timeMs: number): Keying {
  const { marks, symbols } = keying;
  const index = countEndedIntervals(symbols, timeMs);
  const lastIndex = symbols[index]?.symbol === ' ' ? index + 1 : index;
  if (lastIndex >= symbols.length) {
    return keying;
  }
  const durationMs = symbols[lastIndex].endMs;
  return {
    marks: marks.slice(0, countEndedIntervals(marks, durationMs)),
    symbols: symbols.slice(0, lastIndex + 1),
    durationMs,
  };
}

export function joinSymbols(symbols: readonly KeyedSymbol[]): string {
  return symbols.map(({ symbol }) => symbol).join('');
}

/** Returns the characters that were played whole in the first `playedMs`. */
export function getSentText({ symbols }: Keying, playedMs: number): string {
  const sentCount = countEndedIntervals(symbols, playedMs);
  return joinSymbols(symbols.slice(0, sentCount)).trimEnd();
}
