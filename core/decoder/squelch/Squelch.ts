import type { SearchWord } from '@/core/decoder/search/readWords';
import type { Segment } from '@/core/decoder/search/SegmentHypothesis';
import { clamp } from '@/core/dsp/statistics';

import type { KeyedInterval } from './keyingModels';
import type { ToneMeasures } from './measureTone';
import { type KeyingScores, scoreKeying } from './scoreKeying';

/** A word that is Morse. */
export interface PassedWord extends SearchWord {
  tone: ToneMeasures;
}

interface ScoredWord {
  word: PassedWord;
  scores: KeyingScores;
  /** Share of MAX_COUPLINGS that holds between this word and the one before. */
  coupling: number;
  /** The evidence of this word and of those before it. */
  totals: KeyingScores;
  history: readonly KeyedInterval[];
}

/** Evidence that Morse needs against each other source. */
const THRESHOLDS: KeyingScores = {
  random: 8,
  irregular: 4,
  clocked: 5,
  regular: 5,
};
/** The same for a few marks in long silence: data and beacons would have gone on. */
const ISOLATED_THRESHOLDS: KeyingScores = {
  random: 2,
  irregular: -1,
  clocked: -10,
  regular: -7,
};
const NO_EVIDENCE: KeyingScores = {
  random: 0,
  irregular: 0,
  clocked: 0,
  regular: 0,
};
const MODELS = Object.keys(NO_EVIDENCE) as (keyof KeyingScores)[];

/** A word that static has damaged still passes between two good ones. */
const MIN_WORD_SCORE = -11;
/** Most nats of evidence that carry over between adjacent words. The coupling... */
const MAX_COUPLINGS: KeyingScores = {
  random: 14,
  irregular: 22,
  clocked: 22,
  regular: 22,
};
/** ...is halved by a pause this long... */
const COUPLING_HALF_FRAMES = 500;
/** ...and falls by this much per dB of a change of level beyond fading's. */
const COUPLING_LOSS_PER_DB = 0.1;
const MAX_FADING_DB = 7;

/** Traces of distant stations fill the pauses of a strong one; a reply is clearer. */
const MAX_BACKGROUND_POWER_RATIO = 0.1;
const BACKGROUND_PENALTY = 10;

/** Held words are shown after this silence as if isolated, and passed after the second. */
const ISOLATED_PREVIEW_FRAMES = 120;
const ISOLATED_FRAMES = 550;
const MAX_HELD_WORD_COUNT = 12;

const UNMEASURED_TONE: ToneMeasures = {
  markPower: 1,
  gapPower: 1,
  envelopeScore: 0,
  spectrumScore: 0,
};

const mapScores = (
  getScore: (model: keyof KeyingScores) => number,
): KeyingScores => ({
  random: getScore('random'),
  irregular: getScore('irregular'),
  clocked: getScore('clocked'),
  regular: getScore('regular'),
});

/**
 * Passes the words that Morse explains better than every other source does. The
 * source seldom changes between words, so a word is judged on the evidence of its
 * neighbours too, and is held while later words may still decide for it.
 */
export class Squelch {
  private heldWords: ScoredWord[] = [];
  private lastPassedWord: ScoredWord | undefined;
  private lastWord: ScoredWord | undefined;
  /** The same provisional word is previewed in many blocks. */
  private readonly scoredByLastMark = new WeakMap<Segment, ScoredWord>();

  /** `measureTone` returns null if it cannot measure the word. */
  constructor(
    private readonly measureTone: (word: SearchWord) => ToneMeasures | null,
  ) {}

  /** Returns the log odds, in nats, that the last word was Morse; 0 before any. */
  getLogOdds(): number {
    const totals = this.lastWord?.totals ?? THRESHOLDS;
    return Math.min(
      ...MODELS.map((model) => totals[model] - THRESHOLDS[model]),
    );
  }

  /**
   * Returns the words that pass, with any held earlier that now do.
   * `silentFrames` is the time since the last mark; Infinity ends the input.
   */
  filterWords(
    words: readonly SearchWord[],
    silentFrames: number,
  ): PassedWord[] {
    const passedWords = words.flatMap((word) => {
      this.lastWord = this.scoreWord(word, this.lastWord);
      const candidates = [...this.heldWords, this.lastWord];
      const passed = selectWords(candidates, THRESHOLDS);
      this.heldWords = candidates
        .slice(candidates.indexOf(passed[passed.length - 1]) + 1)
        .slice(-MAX_HELD_WORD_COUNT);
      this.lastPassedWord = passed[passed.length - 1] ?? this.lastPassedWord;
      return passed;
    });
    if (silentFrames > ISOLATED_FRAMES) {
      passedWords.push(...selectWords(this.heldWords, ISOLATED_THRESHOLDS));
      this.heldWords = [];
    }
    return passedWords.map(({ word }) => word);
  }

  /** Returns the held words and `words` that would pass, without changing the squelch. */
  previewWords(
    words: readonly SearchWord[],
    silentFrames: number,
  ): PassedWord[] {
    let { lastWord } = this;
    // Scoring is costly, and the next word of an over in progress seldom fails.
    if (
      lastWord &&
      lastWord === this.lastPassedWord &&
      words.length > 0 &&
      isNextWord(lastWord.word, words[0])
    ) {
      const { tone } = lastWord.word;
      return words.map((word) => ({ ...word, tone }));
    }
    const scoredWords = words.map(
      (word) => (lastWord = this.scoreWord(word, lastWord)),
    );
    return selectWords(
      [...this.heldWords, ...scoredWords],
      silentFrames > ISOLATED_PREVIEW_FRAMES ? ISOLATED_THRESHOLDS : THRESHOLDS,
    ).map(({ word }) => word);
  }

  /** Forgets the held words from `frame` on, and returns the last word before them. */
  rewind(frame: number): SearchWord | undefined {
    this.heldWords = this.heldWords.filter(({ word }) => word.endFrame < frame);
    this.lastWord =
      this.heldWords[this.heldWords.length - 1] ?? this.lastPassedWord;
    return this.lastWord?.word;
  }

  private scoreWord(
    word: SearchWord,
    previous: ScoredWord | undefined,
  ): ScoredWord {
    const { lastMark } = word;
    const known = this.scoredByLastMark.get(lastMark);
    if (known) return { ...known, word: { ...word, tone: known.word.tone } };

    const tone =
      this.measureTone(word) ?? previous?.word.tone ?? UNMEASURED_TONE;
    const { scores, history } = scoreKeying(word, previous?.history ?? []);
    // Noise and data are pure tones too, so against them only an impure one counts.
    const impurity = Math.min(tone.spectrumScore, 0);
    scores.random +=
      tone.envelopeScore + impurity + scoreWordGap(previous?.word, word);
    scores.irregular += tone.envelopeScore + tone.spectrumScore;
    scores.clocked += impurity;
    if (this.isBackground(word, tone)) scores.random -= BACKGROUND_PENALTY;
    for (const model of MODELS)
      scores[model] = Math.max(scores[model], MIN_WORD_SCORE);

    const measuredWord = { ...word, tone };
    const coupling = previous
      ? computeCoupling(previous.word, measuredWord)
      : 0;
    const totals = addEvidence(
      scores,
      previous?.totals ?? NO_EVIDENCE,
      coupling,
    );
    const scored = { word: measuredWord, scores, coupling, totals, history };
    this.scoredByLastMark.set(lastMark, scored);
    return scored;
  }

  /** True for a word in a pause of a much stronger station. */
  private isBackground(word: SearchWord, { markPower }: ToneMeasures): boolean {
    const station = this.lastPassedWord?.word;
    return (
      station !== undefined &&
      markPower < MAX_BACKGROUND_POWER_RATIO * station.tone.markPower &&
      !isNextWord(station, word)
    );
  }
}

/** Only a gap of the expected length is evidence of Morse: a pause is not. */
function scoreWordGap(
  earlier: SearchWord | undefined,
  later: SearchWord,
): number {
  return earlier && isNextWord(earlier, later)
    ? later.segments[0].logEvidence - earlier.lastMark.logEvidence
    : 0;
}

/** True if the timing estimate took the gap between the words for a word gap. */
function isNextWord(earlier: SearchWord, later: SearchWord): boolean {
  return (
    later.segments[0].timing.segmentCount ===
    earlier.lastMark.timing.segmentCount + 1
  );
}

function addEvidence(
  own: KeyingScores,
  adjacent: KeyingScores,
  coupling: number,
): KeyingScores {
  return mapScores((model) => {
    const limit = coupling * MAX_COUPLINGS[model];
    return own[model] + clamp(adjacent[model], -limit, limit);
  });
}

function computeCoupling(earlier: PassedWord, later: PassedWord): number {
  const pauseFrames = Math.max(
    0,
    later.startFrame - earlier.endFrame - later.wordGapFrames,
  );
  const changeDb = Math.abs(
    10 * Math.log10(later.tone.markPower / earlier.tone.markPower),
  );
  return Math.max(
    0,
    1 / (1 + pauseFrames / COUPLING_HALF_FRAMES) -
      COUPLING_LOSS_PER_DB * Math.max(0, changeDb - MAX_FADING_DB),
  );
}

/** Returns the words whose evidence, with that of the later ones, reaches `thresholds`. */
function selectWords(
  words: readonly ScoredWord[],
  thresholds: KeyingScores,
): ScoredWord[] {
  const selected: ScoredWord[] = [];
  let later = NO_EVIDENCE;
  for (let index = words.length - 1; index >= 0; index--) {
    const coupling = words[index + 1]?.coupling ?? 0;
    const evidence = addEvidence(words[index].totals, later, coupling);
    if (MODELS.every((model) => evidence[model] > thresholds[model])) {
      selected.unshift(words[index]);
    }
    later = addEvidence(words[index].scores, later, coupling);
  }
  return selected;
}
