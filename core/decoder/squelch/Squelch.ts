import type { Mark } from '@/core/decoder/search/Hypothesis';
import type { SearchWord } from '@/core/decoder/search/readWords';
import { clamp } from '@/core/dsp/statistics';

import type { WordMeasures } from './measureMarks';
import { scoreWord } from './scoreWord';

/** Level and time of the last word that passed. */
export interface LastCopy {
  markPower: number;
  endFrame: number;
}

interface SquelchState {
  /** Running sum of the words' scores, in nats. */
  score: number;
  scoredEndFrame: number;
  heldWords: readonly SearchWord[];
  lastCopy: LastCopy;
}

/** Words pass while the running score is above this. */
const OPEN_SCORE = 1.5;
/** The score is bounded, so that it can turn within a word or two. */
const MAX_SCORE = 8;
const MIN_SCORE = -5;
/** One word lost in a fade does not close the squelch. */
const MIN_WORD_SCORE = -6;
/** Time constant with which a pause returns the score to 0. */
const SCORE_DECAY_FRAMES = 200;
/**
 * A doubtful word waits through a pause this long for the next one to vouch for
 * it...
 */
const MAX_HOLD_FRAMES = 200;
/** ...unless it scores below this, or this many later ones wait too. */
const MIN_HOLD_SCORE = -1.5;
const MAX_HELD_WORD_COUNT = 4;
/** Time constant with which a silent station's level is forgotten. */
const STATION_MEMORY_FRAMES = 1500;

/** Passes words for as long as they look like readable Morse on a pure tone. */
export class Squelch {
  isLocked = false;
  private readonly state: SquelchState;
  /** The same provisional word is previewed in many blocks. */
  private readonly measuresByLastMark = new WeakMap<Mark, WordMeasures>();

  constructor(
    private readonly measureWord: (word: SearchWord) => WordMeasures,
    lastCopy: LastCopy = { markPower: 0, endFrame: 0 },
  ) {
    this.state = { score: 0, scoredEndFrame: 0, heldWords: [], lastCopy };
  }

  getScore(): number {
    return this.state.score;
  }

  getLastCopy(): LastCopy {
    return this.state.lastCopy;
  }

  /** Returns the words that pass, with any held back earlier that now do. */
  filterWords(words: readonly SearchWord[]): SearchWord[] {
    return words.flatMap((word) => this.filterWord(word, this.state));
  }

  /** Returns what `filterWords` would, without changing the squelch. */
  previewWords(words: readonly SearchWord[]): SearchWord[] {
    const state = { ...this.state };
    return words.flatMap((word) => this.filterWord(word, state));
  }

  dropHeldWords(): void {
    this.state.heldWords = [];
  }

  private filterWord(
    word: SearchWord,
    state: SquelchState,
  ): readonly SearchWord[] {
    const lastMark = word.marks[word.marks.length - 1];
    const measures =
      this.measuresByLastMark.get(lastMark) ?? this.measureWord(word);
    this.measuresByLastMark.set(lastMark, measures);

    const { markPower, endFrame } = state.lastCopy;
    const stationPower =
      markPower * Math.exp((endFrame - word.endFrame) / STATION_MEMORY_FRAMES);
    const { readability, likeness } = scoreWord(word, measures, {
      stationPower,
      isLocked: this.isLocked,
    });
    const wordScore = Math.max(MIN_WORD_SCORE, Math.min(readability, likeness));
    const pauseFrames = Math.max(
      0,
      word.startFrame - state.scoredEndFrame - word.wordGapFrames,
    );
    const score = state.score * Math.exp(-pauseFrames / SCORE_DECAY_FRAMES);
    // Speech counts against the words after it. A fade does not.
    const minScore = likeness < 0 ? MIN_SCORE : Math.min(score, 0);
    state.score = clamp(score + wordScore, minScore, MAX_SCORE);
    state.scoredEndFrame = word.endFrame;

    const candidates =
      pauseFrames > MAX_HOLD_FRAMES ? [word] : [...state.heldWords, word];
    const isOpen = state.score >= OPEN_SCORE;
    // An unreadable word is a fade if the station goes on, and noise if it has stopped.
    if (!isOpen || readability < 0) {
      state.heldWords =
        isOpen || wordScore > MIN_HOLD_SCORE
          ? candidates.slice(-MAX_HELD_WORD_COUNT)
          : [];
      return [];
    }
    state.heldWords = [];
    state.lastCopy = { markPower: measures.markPower, endFrame: word.endFrame };
    return candidates;
  }
}
