import {
  decodePattern,
  MORSE_PATTERNS,
  splitSymbols,
} from '@/core/morse/alphabet';
import {
  CHARACTER_GAP_UNITS,
  convertWpmToDitMs,
  DAH_UNITS,
  ELEMENT_GAP_UNITS,
  WORD_GAP_RATIO,
} from '@/core/morse/timing';

import type { Random } from './Random';
import type { Interval, KeyedWord, Keying, KeyProfile, KeyType } from './types';

const KEY_PROFILES: Record<KeyType, KeyProfile> = {
  machine: {
    dahUnits: [DAH_UNITS, DAH_UNITS],
    characterGapUnits: [CHARACTER_GAP_UNITS, CHARACTER_GAP_UNITS],
    wordGapRatio: [WORD_GAP_RATIO, WORD_GAP_RATIO],
    ditJitter: 0,
    dahJitter: 0,
    spaceJitter: 0,
    speedJitter: 0,
  },
  paddle: {
    dahUnits: [2.8, 3.3],
    characterGapUnits: [2.7, 4],
    wordGapRatio: [1.9, 2.8],
    ditJitter: 0.02,
    dahJitter: 0.02,
    spaceJitter: 0.12,
    speedJitter: 0,
  },
  straight: {
    dahUnits: [2.6, 3.8],
    characterGapUnits: [2.7, 4],
    wordGapRatio: [2, 2.8],
    ditJitter: 0.16,
    dahJitter: 0.14,
    spaceJitter: 0.16,
    speedJitter: 0.04,
  },
  bug: {
    dahUnits: [3.5, 5.5],
    characterGapUnits: [3, 4.6],
    wordGapRatio: [2, 2.8],
    ditJitter: 0.04,
    dahJitter: 0.15,
    spaceJitter: 0.15,
    speedJitter: 0,
  },
  erratic: {
    dahUnits: [2, 6],
    elementGapUnits: [0.6, 2],
    characterGapUnits: [2.2, 6],
    wordGapRatio: [1.7, 3],
    ditJitter: 0.2,
    dahJitter: 0.17,
    spaceJitter: 0.2,
    speedJitter: 0.06,
  },
};

const MIN_CHARACTER_GAP_RATIO = 1.5;
/** Jitter shortens no mark or gap below this. */
const MIN_DURATION_UNITS = 0.25;

/** PARIS has 50 units, of which 19 are character and word gaps. */
const UNITS_PER_WORD = 50;
const SPACE_UNITS_PER_WORD = 19;
/** A hand-sent speed wanders, but returns towards its mean. */
const SPEED_CORRELATION = 0.8;

function computeSpaceScale({ wpm, farnsworthWpm = wpm }: Keying): number {
  const addedUnits = UNITS_PER_WORD * (wpm / farnsworthWpm - 1);
  return 1 + addedUnits / SPACE_UNITS_PER_WORD;
}

function getPattern(symbol: string): string {
  if (MORSE_PATTERNS[symbol]) return MORSE_PATTERNS[symbol];
  if (symbol.length === 1) {
    throw new Error(`symbol "${symbol}" has no Morse pattern`);
  }
  return [...symbol.slice(1, -1)].map(getPattern).join('');
}

/** Keys words one after another with one operator's timing. */
class Operator {
  private readonly profile: KeyProfile;
  private readonly dahUnits: number;
  private readonly elementGapUnits: number;
  private readonly characterGapUnits: number;
  private readonly wordGapUnits: number;
  private logSpeedError = 0;

  constructor(
    private readonly keying: Keying,
    private timeMs: number,
    private readonly random: Random,
  ) {
    const { key = 'machine' } = keying;
    this.profile = typeof key === 'string' ? KEY_PROFILES[key] : key;
    this.dahUnits = random.uniform(...this.profile.dahUnits);
    this.elementGapUnits = this.profile.elementGapUnits
      ? random.logUniform(...this.profile.elementGapUnits)
      : ELEMENT_GAP_UNITS;
    this.characterGapUnits = Math.max(
      random.uniform(...this.profile.characterGapUnits) *
        computeSpaceScale(keying),
      MIN_CHARACTER_GAP_RATIO * this.elementGapUnits,
    );
    this.wordGapUnits =
      this.characterGapUnits * random.uniform(...this.profile.wordGapRatio);
  }

  keyWord(text: string, isFirst: boolean): KeyedWord {
    const { spaceJitter, speedJitter } = this.profile;
    this.logSpeedError =
      SPEED_CORRELATION * this.logSpeedError +
      speedJitter * this.random.gaussian();
    if (!isFirst) this.keyGap(this.wordGapUnits, spaceJitter);
    const startMs = this.timeMs;
    const characters = splitSymbols(text).map((symbol, index) => {
      if (index > 0) this.keyGap(this.characterGapUnits, spaceJitter);
      const pattern = getPattern(symbol);
      const marks = this.keyPattern(pattern);
      return { symbol: decodePattern(pattern), pattern, marks };
    });
    return { text, startMs, endMs: this.timeMs, characters };
  }

  private keyPattern(pattern: string): Interval[] {
    const { ditJitter, dahJitter } = this.profile;
    return [...pattern].map((element, index) => {
      const jitter = element === '.' ? ditJitter : dahJitter;
      if (index > 0) this.keyGap(this.elementGapUnits, jitter);
      return this.keyMark(element === '.' ? 1 : this.dahUnits, jitter);
    });
  }

  private keyMark(units: number, jitter: number): Interval {
    const startMs = this.timeMs;
    this.advanceTime(units + (this.keying.weightUnits ?? 0), jitter);
    return { startMs, endMs: this.timeMs };
  }

  private keyGap(units: number, jitter: number): void {
    this.advanceTime(units - (this.keying.weightUnits ?? 0), jitter);
  }

  private advanceTime(units: number, jitter: number): void {
    const logError = this.logSpeedError + jitter * this.random.gaussian();
    const { additiveJitterUnits } = this.profile;
    const errorUnits = additiveJitterUnits
      ? additiveJitterUnits * this.random.gaussian()
      : 0;
    this.timeMs +=
      Math.max(MIN_DURATION_UNITS, units * Math.exp(logError) + errorUnits) *
      convertWpmToDitMs(this.keying.wpm);
  }
}

/** Times every mark of `keying.text`; the first mark begins at `startMs`. */
export function keyText(
  keying: Keying,
  startMs: number,
  random: Random,
): KeyedWord[] {
  const operator = new Operator(keying, startMs, random);
  const words = keying.text.match(/\S+/g) ?? [];
  return words.map((word, index) => operator.keyWord(word, index === 0));
}

export function listMarks(words: KeyedWord[]): Interval[] {
  return words
    .flatMap((word) => word.characters)
    .flatMap((character) => character.marks);
}

/** Returns the text that `words` decode to. */
export function formatKeyedWords(words: KeyedWord[]): string {
  return words
    .map(({ characters }) => characters.map(({ symbol }) => symbol).join(''))
    .join(' ');
}
