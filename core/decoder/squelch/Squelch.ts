import type { Mark } from '@/core/decoder/search/Hypothesis';
import type { SearchWord } from '@/core/decoder/search/readWords';
import { clamp } from '@/core/dsp/statistics';

import type { WordMeasures } from './measureWord';

/** Scores are in nats for Morse. Words pass while their running sum is above this. */
const OPEN_SCORE = 1.5;
/** The sum is bounded, so that it can turn within a word or two. */
const MAX_SCORE = 7;
const MIN_SCORE = -5;
/** Time constant with which silence returns the sum to 0. */
const SCORE_DECAY_FRAMES = 300;
/** A doubtful word waits this long for the next one to vouch for it... */
const MAX_HOLD_FRAMES = 250;
/** ...unless it scores below this. */
const MIN_HOLD_SCORE = -1;

/** Below this most of a copy is the language model's invention. */
const MIN_DIT_SNR = 6;
/** A word this far below the station's level is from a distant one... */
const DISTANT_POWER_RATIO = 0.04;
/** ...and must be easier to read to be worth showing. */
const MIN_DISTANT_DIT_SNR = 20;
const READABILITY_SCORE_PER_MARK = 1;
/** Between what Morse (0.01) and speech or music (0.3 and more) show. */
const NEUTRAL_COMPANION_RATIO = 0.08;
const MAX_PURITY_SCORE = 2.5;
/** Between a straight key (0.11) and speech (0.22). */
const NEUTRAL_TIMING_ERROR = 0.14;
const TIMING_SCORE_PER_MARK = 6;
/** One or two marks fit some speed whatever their timing. */
const MIN_MARK_COUNT = 3;

function scoreWord(measures: WordMeasures, stationPower: number): number {
  const { markCount, markPower, ditSnr, timingError, companionRatio } =
    measures;
  const isDistant = markPower < DISTANT_POWER_RATIO * stationPower;
  const readability =
    READABILITY_SCORE_PER_MARK *
    markCount *
    Math.log(ditSnr / (isDistant ? MIN_DISTANT_DIT_SNR : MIN_DIT_SNR));
  const purity = clamp(
    Math.log(NEUTRAL_COMPANION_RATIO / companionRatio),
    -MAX_PURITY_SCORE,
    MAX_PURITY_SCORE,
  );
  if (markCount < MIN_MARK_COUNT) return Math.min(readability, purity, 0);
  const rhythm =
    TIMING_SCORE_PER_MARK *
    (markCount - 1) *
    (NEUTRAL_TIMING_ERROR - timingError);
  return Math.min(readability, purity + rhythm);
}

/** Passes words for as long as they look like readable Morse on a pure tone. */
export class Squelch {
  /** End of the last word passed; null before the first. */
  passedEndFrame: number | null = null;
  private score = 0;
  private scoredEndFrame = 0;
  private stationPower = 0;
  private heldWords: readonly SearchWord[] = [];
  /** The same provisional word is previewed in many blocks. */
  private readonly measuresByLastMark = new WeakMap<Mark, WordMeasures>();

  constructor(
    private readonly measureWord: (word: SearchWord) => WordMeasures,
  ) {}

  /** Returns the words that pass, with any held back earlier that now do. */
  filterWords(words: readonly SearchWord[]): SearchWord[] {
    return words.flatMap((word) => this.filterWord(word));
  }

  /** Returns what `filterWords` would, without changing the squelch. */
  previewWords(words: readonly SearchWord[]): SearchWord[] {
    return Object.assign(new Squelch(this.measureWord), this).filterWords(
      words,
    );
  }

  dropHeldWords(): void {
    this.heldWords = [];
  }

  private getMeasures(word: SearchWord): WordMeasures {
    const lastMark = word.marks[word.marks.length - 1];
    const measures =
      this.measuresByLastMark.get(lastMark) ?? this.measureWord(word);
    this.measuresByLastMark.set(lastMark, measures);
    return measures;
  }

  private filterWord(word: SearchWord): readonly SearchWord[] {
    const measures = this.getMeasures(word);
    const wordScore = scoreWord(measures, this.stationPower);
    const gapFrames = word.startFrame - this.scoredEndFrame;
    const decay = Math.exp(-gapFrames / SCORE_DECAY_FRAMES);
    this.score = clamp(this.score * decay + wordScore, MIN_SCORE, MAX_SCORE);
    this.scoredEndFrame = word.endFrame;

    const candidates =
      gapFrames > MAX_HOLD_FRAMES ? [word] : [...this.heldWords, word];
    if (this.score < OPEN_SCORE) {
      this.heldWords = wordScore < MIN_HOLD_SCORE ? [] : candidates.slice(-4);
      return [];
    }
    this.heldWords = [];
    this.passedEndFrame = word.endFrame;
    this.stationPower = measures.markPower;
    return candidates;
  }
}
